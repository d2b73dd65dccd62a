import { type Day, daysOf } from '../calendar/days';
import { asStatementLines } from '../cash/billing';
import { type Wallets, walletsOf } from '../cash/wallet';
import { isLive } from '../entities/ledger-row';
import type { Transaction, TripSegment } from '../entities/transaction';
import type { Trip } from '../entities/trip';
import { effectOf, isSpending, spendingOf } from '../entries/effect';
import { newestFirst } from '../entries/filter';
import { wholeEntries } from '../installments/shares';
import type { Currency } from '../money/currencies';
import { roundHalfUp } from '../money/fraction';
import { type Minor, sumOf, toMinor } from '../money/money';
import { addTo, addUnder, type Allowance, allowanceOf, emptyTotal, type Total } from '../summary/totals';
import { awaitsStatement, billedDifference } from './statement';
import { tripDaysLeft } from './status';

export interface TripSummary {
  /** Whole entries, newest first: a purchase in installments appears once, in full. */
  entries: Transaction[];
  total: Total;
  segments: Record<TripSegment, Total>;
  /** Null without a budget. */
  allowance: Allowance | null;
  /** On-trip spending on each day of the trip. */
  days: { day: Day; total: Total }[];
  /** Of the days so far, and null before the first. */
  dailyAverage: Minor | null;
  byCategory: Map<string | null, Total>;
  /** The part of `byCategory` that is under On-trip. */
  onTripByCategory: Map<string | null, Total>;
  byMember: Map<string, Total>;
  byCurrency: Map<Currency, Total>;
  /** The same entries as `byCurrency`, in the currency spent. */
  spentIn: Map<Currency, Minor>;
  wallets: Wallets;
  /** As a statement lists them. */
  unchecked: Transaction[];
  checked: Transaction[];
  /** How much more the statements billed than was estimated. */
  statementDifference: Minor;
}

export function tripSummary(trip: Trip, rows: readonly Transaction[], today: Day, home: Currency): TripSummary {
  const entries = wholeEntries(rows.filter((row) => isLive(row) && row.trip_id === trip.id)).sort(newestFirst);
  const total = emptyTotal();
  const segments = { flight: emptyTotal(), lodging: emptyTotal(), on_trip: emptyTotal(), statement: emptyTotal() };
  const byDay = new Map<Day, Total>();
  const parts: Pick<TripSummary, 'byCategory' | 'onTripByCategory' | 'byMember' | 'byCurrency' | 'spentIn'> = {
    byCategory: new Map(),
    onTripByCategory: new Map(),
    byMember: new Map(),
    byCurrency: new Map(),
    spentIn: new Map(),
  };
  for (const entry of entries) {
    if (!isSpending(entry)) continue;
    const { currency } = entry;
    const cost = spendingOf(entry, home);
    const segment = entry.trip_segment ?? 'on_trip';
    addTo(total, cost);
    addTo(segments[segment], cost);
    if (segment === 'on_trip') {
      addUnder(byDay, entry.occurred_on, cost);
      addUnder(parts.onTripByCategory, entry.category_id, cost);
    }
    addUnder(parts.byCategory, entry.category_id, cost);
    addUnder(parts.byMember, entry.member_id, cost);
    addUnder(parts.byCurrency, currency, cost);
    const spent = toMinor(entry.amount, currency) * effectOf(entry).sign;
    parts.spentIn.set(currency, (parts.spentIn.get(currency) ?? 0n) + spent);
  }

  const days = daysOf({ from: trip.start_on, to: trip.end_on }).map((day) => ({
    day,
    total: byDay.get(day) ?? emptyTotal(),
  }));
  const soFar = days.filter(({ day }) => day <= today);
  const spentSoFar = sumOf(soFar, (day) => day.total.amount);
  const checked = entries.filter((entry) => entry.statement_checked && entry.home_currency === home);
  const budget = trip.budget !== null && trip.home_currency === home ? toMinor(trip.budget, home) : null;
  return {
    entries,
    total,
    segments,
    days,
    wallets: walletsOf(trip, entries, home),
    checked: asStatementLines(checked),
    ...parts,
    allowance: budget === null ? null : allowanceOf(budget, total.amount, tripDaysLeft(trip, today)),
    dailyAverage: soFar.length > 0 ? roundHalfUp({ n: spentSoFar, d: BigInt(soFar.length) }, 0) : null,
    unchecked: asStatementLines(entries.filter(awaitsStatement)),
    statementDifference: sumOf(checked, (entry) => billedDifference(entry) * effectOf(entry).sign),
  };
}
