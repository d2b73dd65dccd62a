import { addDays, type Day, type DayRange, daysBetween, daysOf, inRange, toLocalDate } from '../calendar/days';
import { ascending, groupBy } from '../collections';
import type { Transaction } from '../entities/transaction';
import type { Trip } from '../entities/trip';
import { isUpcoming } from '../entries/entry-time';
import { isApproximate } from '../entries/pricing';
import type { Currency } from '../money/currencies';
import { type Flow, flowOf } from './totals';

export interface CalendarDay extends Flow {
  day: Day;
  upcoming: boolean;
  approximate: boolean;
  /** The day is over, and nothing was bought. */
  noSpending: boolean;
}

interface Sources {
  /** With the entries that rules are expected to make. */
  entries: readonly Transaction[];
  home: Currency;
  /** Before this day nothing was recorded, so an empty day says nothing. Without it, no day counts as one of no spending. */
  recordedSince: Day | undefined;
}

export function calendarDays(range: DayRange, today: Day, { entries, home, recordedSince }: Sources): CalendarDay[] {
  const byDay = groupBy(entries, (entry) => entry.occurred_on);
  return daysOf(range).map((day) => {
    const own = byDay.get(day) ?? [];
    const isKnown = recordedSince !== undefined && day >= recordedSince && day < today;
    return {
      day,
      ...flowOf(own, home),
      upcoming: own.some((entry) => isUpcoming(entry, today)),
      approximate: own.some(isApproximate),
      noSpending: isKnown && !own.some((entry) => entry.type === 'expense'),
    };
  });
}

/** The whole weeks that cover the range. `firstWeekday` is 0 for Sunday. */
export function weeksOf({ from, to }: DayRange, firstWeekday: number): DayRange[] {
  const start = addDays(from, -((toLocalDate(from).getDay() - firstWeekday + 7) % 7));
  return Array.from({ length: Math.floor(daysBetween(start, to) / 7) + 1 }, (_, week) => ({
    from: addDays(start, week * 7),
    to: addDays(start, week * 7 + 6),
  }));
}

export const overlapOf = (a: DayRange, b: DayRange): DayRange => ({
  from: a.from > b.from ? a.from : b.from,
  to: a.to < b.to ? a.to : b.to,
});

export interface TripBand extends DayRange {
  trip: Trip;
  /** Trips that share a day lie in different lanes, from 0. */
  lane: number;
}

/** The part of each trip that falls within these days. */
export function tripBands(days: DayRange, trips: readonly Trip[]): TripBand[] {
  const bands: TripBand[] = [];
  for (const trip of [...trips].sort(ascending(({ start_on }) => start_on))) {
    const part = overlapOf(days, { from: trip.start_on, to: trip.end_on });
    if (part.from > part.to) continue;
    const taken = bands.filter((band) => inRange(part.from, band)).map(({ lane }) => lane);
    let lane = 0;
    while (taken.includes(lane)) lane += 1;
    bands.push({ ...part, trip, lane });
  }
  return bands;
}
