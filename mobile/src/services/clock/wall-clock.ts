// eslint-disable-next-line no-restricted-syntax -- This is the one place that may.
import { localWallTime, type WallTime } from '@family-ledger/core';

const FIELDS = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
} as const;

let zone: { name: string; format: Intl.DateTimeFormat } | null = null;

/** With null, `Date` is trusted to know the zone. */
export function setDeviceZone(name: string | null): void {
  if (name === (zone?.name ?? null)) return;
  zone = name === null ? null : { name, format: new Intl.DateTimeFormat('en-US', { ...FIELDS, timeZone: name }) };
}

/** The day and time on the device's own clock. Hermes keeps the offset that it started with, so after a flight `Date` is wrong. */
export function wallTimeAt(moment = new Date()): WallTime {
  if (!zone) return localWallTime(moment);
  const [month, day, year, hour, minute] = zone.format.format(moment).match(/\d+/g) ?? [];
  return { day: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour?.padStart(2, '0')}:${minute}` };
}
