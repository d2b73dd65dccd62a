import { abs, fraction, over } from './fraction';
import type { Rate } from './rates';

type Quote = Pick<Rate, 'from' | 'to'>;

/** Rates and fees explain up to 20% either way. Beyond that a slip of the finger is likelier. */
export const isFarOff = (figure: bigint, expected: bigint): boolean => abs(figure - expected) * 5n > expected;

/** Whether a typed rate or exchange is so far from the known rate that the member should be asked. */
export function isImplausibleRate(typed: Quote, known: Quote): boolean {
  const perUnit = ({ from, to }: Quote) => over(fraction(to), fraction(from));
  const ratio = over(perUnit(typed), perUnit(known));
  return isFarOff(ratio.n, ratio.d);
}
