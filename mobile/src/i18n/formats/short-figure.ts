import { powerOfTen, roundHalfUp } from '@family-ledger/core';

import type { Language } from '../languages';
import { writeScaled } from './digits';

const UNITS: Record<Language, { digits: number; names: readonly string[] }> = {
  en: { digits: 3, names: ['', 'K', 'M', 'B', 'T'] },
  ko: { digits: 4, names: ['', '만', '억', '조'] },
  ja: { digits: 4, names: ['', '万', '億', '兆'] },
};

/** Rounds to three significant digits, but never coarser than one whole unit. The answer is in hundredths. */
function toHundredths(size: bigint, unit: bigint): bigint {
  const decimals = size < unit * 10n ? 2 : size < unit * 100n ? 1 : 0;
  return roundHalfUp({ n: size, d: unit }, decimals) * powerOfTen(2 - decimals);
}

/** A non-negative count of 10^-scale units, in the language's own large units: 1.5M, 150만, 12.5億. */
export function shortFigure(size: bigint, scale: number, language: Language): string {
  const { digits, names } = UNITS[language];
  const one = powerOfTen(scale);
  if (size < one * 100n) return writeScaled(size, scale, size % one === 0n ? 0 : scale);

  let rank = 0;
  let hundredths = toHundredths(size, one);
  // Judged after rounding, so that 999,950 is 1.0M and never 1,000K.
  while (hundredths >= powerOfTen(digits + 2) && rank < names.length - 1) {
    rank += 1;
    hundredths = toHundredths(size, powerOfTen(scale + digits * rank));
  }
  const keptDecimals = language === 'en' && hundredths < 1000n ? 1 : 0;
  return `${writeScaled(hundredths, 2, keptDecimals)}${names[rank]}`;
}
