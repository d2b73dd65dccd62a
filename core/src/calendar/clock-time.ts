import { lightFormat } from 'date-fns/lightFormat';

/** What a wall clock shows, 'HH:mm'. Like a Day it has no time zone. */
export type ClockTime = string;

/** The `occurred_time` of an entry that is known to have none. */
export const NO_TIME = '';

export const isClockTime = (value: unknown): value is ClockTime =>
  typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

/** The time at that moment in the device's own zone. */
export const localTime = (moment: Date): ClockTime => lightFormat(moment, 'HH:mm');
