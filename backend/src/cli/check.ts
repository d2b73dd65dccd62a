import { resolve } from 'node:path';
import { daysBetween, localDay } from '@family-ledger/core';
import type { Checkup } from '../backup/backups.service';
import type { Damage } from '../backup/inspection';
import { counted, say } from '../common/terminal';
import type { Settings } from '../config/settings';
import { MEGABYTE, MIN_FREE_BYTES } from '../database/data-disk';
import { withProgress } from './progress';
import { markOf, upkeepJob } from './server-jobs';

const megabytes = (bytes: number) => `${Math.floor(bytes / MEGABYTE)} MB free`;
const age = (day: string) => counted(daysBetween(day, localDay(new Date())), 'day', 'days');

export const damageLines = (damaged: Damage[]): string[] =>
  damaged.map(({ household, table, id }) => `  ${household ? `household ${household}, ` : ''}table ${table}, id ${id}`);

function report(found: Checkup): string[] {
  const { freeForData, ratesAsOf, last_backup_at, damaged } = found;
  const low = freeForData !== null && freeForData < MIN_FREE_BYTES ? ', so writes are refused' : '';
  const backup = last_backup_at && `${last_backup_at}, ${age(localDay(new Date(last_backup_at)))} ago`;
  return [
    `Opened ${counted(found.rows, 'row', 'rows')} of ${counted(found.households, 'household', 'households')}.`,
    `Damaged rows: ${damaged.length || 'none'}`,
    ...damageLines(damaged),
    `Database disk: ${freeForData === null ? "PostgreSQL's own, not measured" : megabytes(freeForData) + low}`,
    `Backup disk: ${megabytes(found.freeForBackups)} in ${found.backupDir}`,
    `Last backup: ${backup ?? 'none'}${found.automatic ? '' : ' (AUTOMATIC_BACKUPS is off)'}`,
    `Exchange rates: ${ratesAsOf ? `of ${ratesAsOf}, ${age(ratesAsOf)} old` : 'none'}`,
    ...(damaged.length > 0 ? ['A phone that has these rows repairs them. So does "family-ledger repair FILE".'] : []),
  ];
}

/** Exits with 1 on damage, or when writes are refused for want of room. */
export async function check(settings: Settings): Promise<void> {
  const job = { check: true, keyMark: markOf(settings.masterKey) } as const;
  const found = await withProgress('Checking', (progress) => upkeepJob<Checkup>(settings, job, progress));
  say(report(found).join('\n'));
  if (found.damaged.length > 0 || (found.freeForData ?? Infinity) < MIN_FREE_BYTES) process.exitCode = 1;
}

export async function repair(settings: Settings, file: string, { older = false }): Promise<void> {
  const job = { repairFrom: resolve(file), older, keyMark: markOf(settings.masterKey) };
  const { found, left } = await withProgress('Checking', (progress) =>
    upkeepJob<{ found: number; left: Damage[] }>(settings, job, progress),
  );
  say(`Repaired ${found - left.length} of ${counted(found, 'damaged row', 'damaged rows')}.`);
  if (left.length === 0) return;
  const advice = older ? '' : ', or add --older to take a copy from before the last change';
  say([`This backup has no good copy of these. Try another${advice}:`, ...damageLines(left)].join('\n'));
  process.exitCode = 1;
}
