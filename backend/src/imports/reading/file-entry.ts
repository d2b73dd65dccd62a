import { hash } from 'node:crypto';
import {
  type Currency,
  type Day,
  decimalsOf,
  fraction,
  fromMinor,
  type ImportedKind,
  moneyError,
  roundHalfUp,
} from '@family-ledger/core';
import { isNegative, isZero, magnitude } from '../cells/amounts';
import { readCurrency } from '../cells/currencies';
import { readTime } from '../cells/dates';
import { fold } from '../cells/words';
import { type Line, UnreadableCell } from './line';
import type { Draft } from './source';

/** A row of the table that every source is read into. */
export interface FileEntry extends Omit<Draft, 'currency' | 'original'> {
  /** The same for this purchase in any file of its source, and different for each of several identical rows. */
  key: string;
  sheet: string | null;
  row: number;
  day: Day;
  time: string | null;
  /** Positive, in the currency's units. */
  amount: string;
  currency: Currency;
  /** `currency` is null where the file names none, or one that the ledger lacks; `label` is what it wrote. */
  original?: { amount: string; currency: Currency | null; label: string };
}

const REVERSED: Partial<Record<ImportedKind, ImportedKind>> = { expense: 'refund', income: 'expense' };

const inUnitsOf = (amount: string, currency: Currency) =>
  fromMinor(roundHalfUp(fraction(magnitude(amount)), decimalsOf(currency)), currency);

function originalOf({ original }: Draft, billedIn: Currency): FileEntry['original'] {
  if (!original || isZero(original.amount)) return undefined;
  const currency = readCurrency(original.currency, billedIn);
  if (currency === billedIn) return undefined;
  const amount = currency ? inUnitsOf(original.amount, currency) : magnitude(original.amount);
  const fits = moneyError(amount, 'entry', currency) === null;
  return { amount, currency: fits ? currency : null, label: original.currency };
}

/** Null for an amount of zero. `assumed` is the currency of a row that names none. */
export function fileEntry(draft: Draft, line: Line, day: Day, assumed: Currency): FileEntry | null {
  const named = draft.currency || line.unit;
  const currency = named ? readCurrency(named, assumed) : assumed;
  if (!currency) throw new UnreadableCell('currency', named);
  const amount = inUnitsOf(draft.amount, currency);
  if (isZero(amount)) return null;
  if (moneyError(amount, 'entry', currency)) throw new UnreadableCell('amount', draft.amount);
  const original = originalOf(draft, currency);
  return {
    ...draft,
    key: '',
    sheet: line.table.sheet.name,
    row: line.row.number,
    day,
    time: readTime(line.cell(line.has('time') ? 'time' : 'date')),
    kind: (isNegative(draft.amount) && REVERSED[draft.kind]) || draft.kind,
    amount,
    currency,
    original,
    abroad: draft.abroad || original !== undefined,
  };
}

const KEY_LENGTH = 16;

/** A key leaves out what saving in Excel, or sorting rows into other categories, would change. */
export function giveKeys(entries: FileEntry[], source: string): void {
  const seen = new Map<string, number>();
  for (const entry of entries) {
    const { id, day, kind, amount, currency, merchant, note = '', account } = entry;
    const facts = id ?? fold([day, kind, amount, currency, merchant || note, account].join('|'));
    const occurrence = (seen.get(facts) ?? 0) + 1;
    seen.set(facts, occurrence);
    entry.key = hash('sha256', `${source}|${facts}|${occurrence}`, 'base64url').slice(0, KEY_LENGTH);
  }
}
