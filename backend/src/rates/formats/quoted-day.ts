import { OperatorError } from '../../common/operator-error';

/** One day as a file spells it, before any value is checked. */
export interface QuotedDay {
  /** Where it stands in the file, such as "line 3". */
  place: string;
  date: string;
  quotes: [currency: string, rate: string][];
}

export class RateFileError extends OperatorError {}
