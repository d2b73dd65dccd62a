import { scaledToDecimal } from '@family-ledger/core';

/** Puts commas into the whole part of a plain decimal, and leaves the rest as it is. */
export const grouped = (decimal: string): string =>
  decimal.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** Writes a count of 10^-scale units, dropping trailing zeros down to `keptDecimals`. */
export function writeScaled(units: bigint, scale: number, keptDecimals = scale): string {
  const [whole = '', decimals = ''] = scaledToDecimal(units, scale).split('.');
  const kept = decimals.replace(/0+$/, '').padEnd(keptDecimals, '0');
  return grouped(kept ? `${whole}.${kept}` : whole);
}
