import { type Day, daysBetween } from '../calendar/days';
import { ascending } from '../collections';
import { isLive } from '../entities/ledger-row';
import type { TripSegment } from '../entities/transaction';
import type { Trip } from '../entities/trip';

export type TripStatus = 'planned' | 'active' | 'closed';
type Dates = Pick<Trip, 'start_on' | 'end_on'>;

/** For how long after a trip its card statements are still expected. */
const RECENT_DAYS = 90;

export const tripStatus = (trip: Dates, today: Day): TripStatus =>
  today < trip.start_on ? 'planned' : today <= trip.end_on ? 'active' : 'closed';

export const tripLength = (trip: Dates): number => daysBetween(trip.start_on, trip.end_on) + 1;

/** 1 on the first day. */
export const tripDayNumber = (trip: Dates, today: Day): number => daysBetween(trip.start_on, today) + 1;

/** Today included. All its days before it starts, and 0 once it is closed. */
export const tripDaysLeft = (trip: Dates, today: Day): number =>
  Math.max(0, Math.min(tripLength(trip), daysBetween(today, trip.end_on) + 1));

/** A closed trip takes new entries only under Card statements. */
export const tripTakes = (trip: Dates, segment: TripSegment | null, today: Day): boolean =>
  segment === 'statement' || tripStatus(trip, today) !== 'closed';

/** Where a new entry most likely belongs. */
export const likelySegment = (trip: Dates, today: Day): TripSegment =>
  (({ planned: 'flight', active: 'on_trip', closed: 'statement' }) as const)[tripStatus(trip, today)];

/** Where an entry that is already in the ledger most likely belongs. */
export const segmentToAttach = (trip: Dates, today: Day): TripSegment =>
  tripStatus(trip, today) === 'planned' ? 'flight' : 'on_trip';

/** Planned trips come soonest first; active and closed ones latest first. */
export function tripsByStatus(trips: readonly Trip[], today: Day): Record<TripStatus, Trip[]> {
  const sorted = trips.filter(isLive).sort(ascending((trip) => trip.start_on + trip.id));
  const having = (status: TripStatus) => sorted.filter((trip) => tripStatus(trip, today) === status);
  return { active: having('active').reverse(), planned: having('planned'), closed: having('closed').reverse() };
}

export const endedRecently = (trip: Dates, today: Day): boolean =>
  trip.end_on < today && daysBetween(trip.end_on, today) <= RECENT_DAYS;
