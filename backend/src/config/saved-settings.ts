import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { isRecord } from '@family-ledger/core';
import { faultCode } from '../common/faults';
import { OperatorError } from '../common/operator-error';

/** Settings by the names of their environment variables. */
export type SavedSettings = Record<string, string | undefined>;

export const settingsFileIn = (dataDir: string): string => join(dataDir, 'settings.json');

export function readSavedSettings(dataDir: string): SavedSettings {
  const file = settingsFileIn(dataDir);
  try {
    const saved: unknown = JSON.parse(readFileSync(file, 'utf8'));
    if (isRecord(saved)) return Object.fromEntries(Object.entries(saved).map(([name, value]) => [name, String(value)]));
  } catch (error) {
    if (faultCode(error) === 'ENOENT' || faultCode(error) === 'ENOTDIR') return {};
  }
  throw new OperatorError(`Cannot read the settings in ${file}. Mend it, or delete it and run "family-ledger setup".`);
}

/** Only its owner can read the file, since SMTP_URL holds a password. */
export function saveSettings(dataDir: string, settings: SavedSettings): void {
  const file = settingsFileIn(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  writeFileSync(`${file}.draft`, `${JSON.stringify(settings, null, 2)}\n`, { mode: 0o600, flush: true });
  renameSync(`${file}.draft`, file);
}
