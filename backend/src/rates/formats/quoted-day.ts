import { OperatorError } from '../../common/operator-error';

/** One day as a file spells it, before any value is checked. */
export interface QuotedDay {
  /** Where it stands in the file, such as "line 3". */
  place: string;
  date: string;
  quotes: [currency: string, rate: string][];
}

export class RateFileError extends OperatorError {}

/** Counts without splitting the text, and stops at `limit`. */
export function countOf(character: string, text: string, limit = Infinity): number {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0 && count < limit; at = text.indexOf(character, at + 1)) count++;
  return count;
}
