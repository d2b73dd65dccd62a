import { type Day, type DayRange, inRange, type Month, monthRange } from '../calendar/days';
import { type Billing, cycleClosingIn, cycleMonthOf, cycleSearchRange } from '../cards/cycle';
import { isLive } from '../entities/ledger-row';
import type { EntryType, Transaction } from '../entities/transaction';
import { effectOf } from './effect';
import { isUpcoming } from './entry-time';
import { isPending } from './pricing';

/** Stands for "no category" or "no card" in a filter. */
export const NONE = 'none';

/** Selects entries. It is flat so that it fits in a link; every field that is set must match. */
export interface EntryFilter {
  month?: Month;
  from?: Day;
  to?: Day;
  /** The total that the entries count in, so 'expense' selects refunds too. */
  type?: EntryType;
  /** Travel is whatever belongs to a trip. */
  scope?: 'everyday' | 'travel';
  member_id?: string;
  category_id?: string;
  card_id?: string;
  trip_id?: string;
  /** The card cycle that closes in this month on `billing_day`, in place of `month`. */
  cycle?: Month;
  billing_day?: number;
  /** The card's earlier billing days, each after the last cycle that had it: "2026-11.15_2027-02.5". */
  earlier_days?: string;
  pending?: boolean;
  /** What is still to come as of this day. */
  upcoming_on?: Day;
  text?: string;
}

export function billingOf({ billing_day = 31, earlier_days }: EntryFilter): Billing {
  const earlier = earlier_days?.split('_') ?? [];
  const earlier_terms = earlier.map((text) => ({ last_cycle: text.slice(0, 7), billing_day: Number(text.slice(8)) }));
  return { billing_day: Number(billing_day), earlier_terms };
}

/** The dates within which the filter's entries lie, or null for all time. */
export function filterRange({ cycle, month, from, to }: EntryFilter): DayRange | null {
  const outer = cycle ? cycleSearchRange(cycle) : month ? monthRange(month) : null;
  if (!outer && !from && !to) return null;
  const range = outer ?? { from: '1900-01-01', to: '2999-12-31' };
  return { from: from && from > range.from ? from : range.from, to: to && to < range.to ? to : range.to };
}

/** The day nearest to today on which a new entry falls in the filter's period. Undefined when today does. */
export function dayWithin(filter: EntryFilter, today: Day): Day | undefined {
  const range = filter.cycle ? cycleClosingIn(filter.cycle, billingOf(filter)) : filterRange(filter);
  if (!range || inRange(today, range)) return undefined;
  return today < range.from ? range.from : range.to;
}

/** Folds case, width, composed forms and katakana, so that text is found however it was typed. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 0x60));

/** `textOf` gives what a search looks through, which depends on the reader's language. */
export function matcherFor(
  filter: EntryFilter,
  textOf: (entry: Transaction) => string = (entry) => entry.note,
): (entry: Transaction) => boolean {
  const range = filterRange(filter);
  const billing = billingOf(filter);
  const words = foldText(filter.text ?? '')
    .split(/\s+/)
    .filter(Boolean);
  const hasWords = (text: string) => words.every((word) => text.includes(word));
  const is = (wanted: string | undefined, actual: string | null) => !wanted || wanted === (actual ?? NONE);
  return (entry) =>
    isLive(entry) &&
    is(filter.type, effectOf(entry).total) &&
    is(filter.scope, entry.trip_id ? 'travel' : 'everyday') &&
    is(filter.member_id, entry.member_id) &&
    is(filter.category_id, entry.category_id) &&
    is(filter.card_id, entry.card_id) &&
    is(filter.trip_id, entry.trip_id) &&
    (!filter.upcoming_on || isUpcoming(entry, filter.upcoming_on)) &&
    (!range || inRange(entry.occurred_on, range)) &&
    (!filter.cycle || cycleMonthOf(entry, billing) === filter.cycle) &&
    (!filter.pending || isPending(entry)) &&
    (words.length === 0 || hasWords(foldText(textOf(entry))));
}

/** By date, and within a day by when the entry was made. */
export function newestFirst(a: Transaction, b: Transaction): number {
  if (a.occurred_on !== b.occurred_on) return a.occurred_on < b.occurred_on ? 1 : -1;
  if (a.created_at !== b.created_at) return a.created_at < b.created_at ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}
