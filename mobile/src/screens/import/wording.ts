import type { ImportCounts, ImportSource, PreviewedEntry } from '@family-ledger/core';
import type { TFunction } from 'i18next';

import type { Format } from '@/i18n';

/** The names that are written the same in every language. */
const BRANDS = {
  zaim: 'Zaim',
  actual: 'Actual Budget',
  ynab: 'YNAB',
  splitwise: 'Splitwise',
  spliit: 'Spliit',
  jcb: 'JCB',
  paypay: 'PayPay Card',
  chase: 'Chase',
};

const isBrand = (source: ImportSource): source is keyof typeof BRANDS => source in BRANDS;

export const sourceName = (source: ImportSource, t: TFunction): string =>
  isBrand(source) ? BRANDS[source] : t(`imports.sources.${source}`);

/** A count for a plural key, with the figure grouped in thousands. */
export const counting = (count: number, format: Format) => ({ count, number: format.number(count) });

export function countsText({ added, matched, billed }: ImportCounts, t: TFunction, format: Format): string {
  const parts = [
    added > 0 && t('imports.done.added', counting(added, format)),
    billed > 0 && t('imports.done.billed', counting(billed, format)),
    matched > billed && t('imports.done.matched', counting(matched - billed, format)),
  ];
  return parts.filter(Boolean).join(' · ') || t('imports.preview.nothingNew');
}

export const entryText = ({ occurred_on, title, amount, currency }: PreviewedEntry, format: Format): string =>
  [format.date(occurred_on), title, format.money(amount, currency)].filter(Boolean).join(' · ');
