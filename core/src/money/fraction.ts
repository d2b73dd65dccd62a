/** An exact number. The denominator is always positive. */
export interface Fraction {
  n: bigint;
  d: bigint;
}

export const isDecimal = (value: unknown): value is string =>
  typeof value === 'string' && /^-?\d{1,24}(\.\d{1,12})?$/.test(value);

export const powerOfTen = (digits: number): bigint => BigInt('1'.padEnd(digits + 1, '0'));

export const abs = (value: bigint): bigint => (value < 0n ? -value : value);

export function fraction(decimal: string): Fraction {
  const [whole = '', part = ''] = decimal.split('.');
  return { n: BigInt(whole + part), d: powerOfTen(part.length) };
}

/** Whether two decimal strings are one number, however many zeros they end in. */
export function isSameDecimal(a: unknown, b: unknown): boolean {
  if (!isDecimal(a) || !isDecimal(b)) return false;
  const first = fraction(a);
  const second = fraction(b);
  return first.n * second.d === second.n * first.d;
}

export const plus = (a: Fraction, b: Fraction): Fraction => ({ n: a.n * b.d + b.n * a.d, d: a.d * b.d });

export const times = (a: Fraction, b: Fraction): Fraction => ({ n: a.n * b.n, d: a.d * b.d });

/** `b` must be positive. */
export const over = (a: Fraction, b: Fraction): Fraction => ({ n: a.n * b.d, d: a.d * b.n });

/** The value in units of 10^-digits, with a tie going away from zero. */
export function roundHalfUp({ n, d }: Fraction, digits: number): bigint {
  const size = (2n * abs(n) * powerOfTen(digits) + d) / (2n * d);
  return n < 0n ? -size : size;
}

/** Writes a count of 10^-digits units as a decimal string. */
export function scaledToDecimal(units: bigint, digits: number): string {
  if (digits === 0) return units.toString();
  const text = abs(units)
    .toString()
    .padStart(digits + 1, '0');
  return `${units < 0n ? '-' : ''}${text.slice(0, -digits)}.${text.slice(-digits)}`;
}
