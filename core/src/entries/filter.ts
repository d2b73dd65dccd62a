import { type Day, type DayRange, inRange, type Month } from '../calendar/days';
import { periodRange } from '../calendar/periods';
import { type Billing, cycleClosingIn, cycleMonthOf, cycleSearchRange } from '../cards/cycle';
import { isLive } from '../entities/ledger-row';
import type { EntryType, Transaction } from '../entities/transaction';
import { effectOf } from './effect';
import { isUpcoming } from './entry-time';
import { isPending } from './pricing';
import { merchantKey, searchable, searchTerms, searchTextOf } from './search';

/** Stands for "no category" or "no card" in a filter. */
export const NONE = 'none';

/** Selects entries. It is flat so that it fits in a link; every field that is set must match. */
export interface EntryFilter {
  month?: Month;
  /** The day on which `month` starts: the 1st unless it is given. */
  start_day?: number;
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
  /** The ids of trips to leave out, joined by "_". */
  except_trips?: string;
  /** In any spelling that has the same `merchantKey`. */
  merchant?: string;
  fixed?: 'fixed' | 'variable';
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
export function filterRange({ cycle, month, start_day = 1, from, to }: EntryFilter): DayRange | null {
  const outer = cycle ? cycleSearchRange(cycle) : month ? periodRange(month, start_day) : null;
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

/** A fixed cost comes from a recurring rule or an installment purchase. */
export const isFixedCost = (entry: Pick<Transaction, 'recurring_id' | 'installment_id'>): boolean =>
  entry.recurring_id !== null || entry.installment_id !== null;

/** A search also looks through `names`: those of categories and cards by id, in the reader's language. */
export function matcherFor(filter: EntryFilter, names: Record<string, string> = {}): (entry: Transaction) => boolean {
  const range = filterRange(filter);
  const billing = billingOf(filter);
  const merchant = merchantKey(filter.merchant);
  const terms = searchTerms(filter.text);
  const nameById = new Map<string | null, string>(Object.entries(names).map(([id, name]) => [id, searchable(name)]));
  const isFound = (entry: Transaction) => {
    const text = [searchTextOf(entry), nameById.get(entry.category_id), nameById.get(entry.card_id)].join(' ');
    return terms.every((forms) => forms.some((form) => text.includes(form)));
  };
  const is = (wanted: string | undefined, actual: string | null) => !wanted || wanted === (actual ?? NONE);
  return (entry) =>
    isLive(entry) &&
    is(filter.type, effectOf(entry).total) &&
    is(filter.scope, entry.trip_id ? 'travel' : 'everyday') &&
    is(filter.member_id, entry.member_id) &&
    is(filter.category_id, entry.category_id) &&
    is(filter.card_id, entry.card_id) &&
    is(filter.trip_id, entry.trip_id) &&
    !(entry.trip_id && filter.except_trips?.includes(entry.trip_id)) &&
    is(filter.fixed, isFixedCost(entry) ? 'fixed' : 'variable') &&
    (!filter.upcoming_on || isUpcoming(entry, filter.upcoming_on)) &&
    (!range || inRange(entry.occurred_on, range)) &&
    (!filter.cycle || cycleMonthOf(entry, billing) === filter.cycle) &&
    (!filter.pending || isPending(entry)) &&
    (!merchant || merchantKey(entry.merchant) === merchant) &&
    (terms.length === 0 || isFound(entry));
}

/** By date, and within a day by when the entry was made. */
export function newestFirst(a: Transaction, b: Transaction): number {
  if (a.occurred_on !== b.occurred_on) return a.occurred_on < b.occurred_on ? 1 : -1;
  if (a.created_at !== b.created_at) return a.created_at < b.created_at ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}
