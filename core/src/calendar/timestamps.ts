import { isDay } from './days';

/** ISO 8601 in UTC with milliseconds, so two of them compare as strings. */
export type Timestamp = string;

export const isTimestamp = (value: unknown): value is Timestamp =>
  typeof value === 'string' &&
  /^.{10}T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/.test(value) &&
  isDay(value.slice(0, 10)) &&
  !Number.isNaN(Date.parse(value));

export const toTimestamp = (moment: string | number): Timestamp => new Date(moment).toISOString();

/** The `updated_at` for an edit: the backend's time as the phone knows it, and always after the versions edited. */
export const editStamp = (backendNow: number, ...edited: (Timestamp | undefined)[]): Timestamp =>
  toTimestamp(Math.max(backendNow, ...edited.map((version) => (version ? Date.parse(version) + 1 : 0))));
