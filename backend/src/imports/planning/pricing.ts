import {
  type Currency,
  isRateFigure,
  manualRate,
  moneyError,
  priceAt,
  priceOn,
  type Spending,
  type Transaction,
} from '@family-ledger/core';
import type { FileEntry } from '../reading/file-entry';
import type { ImportContext } from './context';

type Priced = Spending & Partial<Transaction>;

function estimateOf({ estimate }: FileEntry, spent: Spending, home: Currency): Transaction['estimate'] {
  if (!isRateFigure(estimate) || moneyError(estimate, 'home', home)) return null;
  return { home_amount: estimate, rate: manualRate(spent.amount, estimate) };
}

/** Where a row gives both what was spent abroad and what that cost at home, the entry keeps both exactly. */
export function priceOf(row: FileEntry, { file, household, rates }: ImportContext): Priced {
  const home = household.home_currency;
  const abroad = row.original?.currency && { amount: row.original.amount, currency: row.original.currency };
  if (abroad && row.currency === home) {
    const estimate = estimateOf(row, abroad, home);
    const price = priceAt(abroad, home, manualRate(abroad.amount, row.amount));
    return { ...abroad, ...price, estimate, statement_checked: file.statement || estimate !== null };
  }
  // Our own export's home amounts mean nothing to a household with another home currency.
  const spent = abroad && file.source === 'family_ledger' ? abroad : { amount: row.amount, currency: row.currency };
  return { ...spent, ...priceOn(spent, home, row.day, rates) };
}

/** What was spent abroad, as text for the note, when the entry's own amount is another. */
export function unkeptOriginal({ original }: FileEntry, entry: Spending): string {
  if (!original?.label || original.currency === entry.currency) return '';
  return `${original.amount} ${original.currency ?? original.label}`;
}
