import { type Category, holdsRefunds } from '../entities/category';
import type { EntryType, Transaction } from '../entities/transaction';
import type { Currency } from '../money/currencies';
import type { Minor } from '../money/money';
import { homeMinor } from './pricing';

/** An entry's type as members see it. A refund is stored as income. */
export const ENTRY_KINDS = ['expense', 'income', 'refund', 'transfer'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

type Typed = Pick<Transaction, 'type' | 'refund' | 'trip_id'>;

/** Income on a trip is a refund even where its row does not say so. */
export const isRefund = (entry: Typed): boolean => entry.type === 'income' && (entry.refund || entry.trip_id !== null);

export const kindOf = (entry: Typed): EntryKind => (isRefund(entry) ? 'refund' : entry.type);

export const fieldsOfKind = (kind: EntryKind): Pick<Transaction, 'type' | 'refund'> => ({
  type: kind === 'refund' ? 'income' : kind,
  refund: kind === 'refund',
});

/** An entry, or a tally of entries. */
export type Countable = Typed & Partial<Pick<Transaction, 'refund_of'>>;

/** Makes `refund` say what the entry is: income on a trip or in the default Refund category is one, and only income is. */
export function withImpliedRefund<Row extends Countable>(entry: Row, category: Category | undefined): Row {
  const refund = isRefund(entry) || (entry.type === 'income' && holdsRefunds(category));
  const refund_of = refund ? entry.refund_of : null;
  return refund === entry.refund && refund_of === entry.refund_of ? entry : { ...entry, refund, refund_of };
}

/** Takes an entry off its trip. A refund stays one, unless its category shows that only the trip made it so. */
export function withoutTrip<Row extends Countable>(entry: Row, category: Category | undefined): Row {
  const refund = isRefund(entry) && category?.kind !== 'income';
  return withImpliedRefund({ ...entry, refund, trip_id: null, trip_segment: null }, category);
}

export interface Effect {
  /** The total that the entry counts in. Transfers have one that nothing shows. */
  total: EntryType;
  /** What it does to spending. */
  sign: 1n | 0n | -1n;
}

const EFFECTS: Record<EntryKind, Effect> = {
  expense: { total: 'expense', sign: 1n },
  refund: { total: 'expense', sign: -1n },
  income: { total: 'income', sign: 0n },
  transfer: { total: 'transfer', sign: 0n },
};

/** The sign rule: a refund lowers spending wherever an expense raises it, and is never income. */
export const effectOf = (entry: Typed): Effect => EFFECTS[kindOf(entry)];

/** An expense or a refund. */
export const isSpending = (entry: Typed): boolean => effectOf(entry).total === 'expense';

/** What the entry adds to spending in the home currency, and null while that needs a rate. */
export function spendingOf(entry: Transaction, home: Currency): Minor | null {
  if (!isSpending(entry)) return 0n;
  const amount = homeMinor(entry, home);
  return amount === null ? null : amount * effectOf(entry).sign;
}
