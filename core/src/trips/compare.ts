import type { Day } from '../calendar/days';
import type { Trip } from '../entities/trip';
import { roundHalfUp } from '../money/fraction';
import type { Minor } from '../money/money';
import type { Total } from '../summary/totals';
import { tripDayNumber, tripLength } from './status';
import type { TripSummary } from './trip-summary';

export interface DailyCost {
  /** All its days once it is closed, and until then the days so far. */
  days: number;
  /** The whole total, flights and lodging included. */
  all: Total;
  onTrip: Total;
  byCategory: Map<string | null, Total>;
}

const perDay = (amount: Minor, days: number): Minor => roundHalfUp({ n: amount, d: BigInt(days) }, 0);

/**
 * What a trip cost per day, or null before its first. While it is under way, what was booked for the whole trip is
 * spread over all its days, and On-trip spending over those so far.
 */
export function dailyCost(trip: Trip, summary: TripSummary, today: Day): DailyCost | null {
  const length = tripLength(trip);
  const days = Math.min(length, tripDayNumber(trip, today));
  if (days < 1) return null;
  const daily = ({ amount, pending }: Total, onTrip: Minor = 0n): Total => ({
    amount: perDay(onTrip * BigInt(length) + (amount - onTrip) * BigInt(days), days * length),
    pending,
  });
  const { total, segments, byCategory, onTripByCategory } = summary;
  return {
    days,
    all: daily(total, segments.on_trip.amount),
    onTrip: daily(segments.on_trip, segments.on_trip.amount),
    byCategory: new Map([...byCategory].map(([id, spent]) => [id, daily(spent, onTripByCategory.get(id)?.amount)])),
  };
}
