import { lightFormat } from 'date-fns/lightFormat';
import { type Day, localDay } from './days';

/** What a wall clock shows, 'HH:mm'. Like a Day it has no time zone. */
export type ClockTime = string;

/** The `occurred_time` of an entry that is known to have none. */
export const NO_TIME = '';

export const isClockTime = (value: unknown): value is ClockTime =>
  typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

/** What the calendar and the clock on a wall show. */
export interface WallTime {
  day: Day;
  time: ClockTime;
}

/** In the zone that the JavaScript engine takes for its own. */
export const localWallTime = (moment: Date): WallTime => ({
  day: localDay(moment),
  time: lightFormat(moment, 'HH:mm'),
});
