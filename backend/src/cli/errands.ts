import type { RateTable } from '@family-ledger/core';
import type { INestApplicationContext } from '@nestjs/common';
import { backUp } from '../backup/backup';
import { Log } from '../common/log';
import { OperatorError } from '../common/operator-error';
import { Shutdown } from '../common/shutdown';
import { Settings } from '../config/settings';
import { Database } from '../database/database';
import { DatabaseInUse } from '../database/database-in-use';
import { deriveKey } from '../database/keyring';
import { RatesService } from '../rates/rates.service';
import { answerRequests, askServer } from './inbox';

/** What a running server does on a command's behalf. */
export type Errand = { rates: RateTable[] } | { backupFile: string; keyMark: string };

/** Tells master keys apart without giving one away. */
export const markOf = (masterKey: Buffer): string => deriveKey(masterKey, 'key mark').export().toString('hex');

async function runErrand(app: INestApplicationContext, errand: Errand): Promise<unknown> {
  if ('rates' in errand) return app.get(RatesService).load(errand.rates);
  const settings = app.get(Settings);
  if (errand.keyMark !== markOf(settings.masterKey))
    throw new OperatorError("The running server has another master key. Set LEDGER_KEY to the server's key.");
  return backUp(app.get(Database), settings, errand.backupFile);
}

/** Does the work here, or has the server do the same `errand` when it holds the embedded database. */
export async function hereOrByServer<T>(settings: Settings, here: () => Promise<T>, errand: Errand): Promise<T> {
  try {
    return await here();
  } catch (error) {
    if (settings.databaseUrl || !(error instanceof DatabaseInUse)) throw error;
    return (await askServer(settings.dataDir, errand)) as T;
  }
}

/** Resolves once the server is stopping and has finished the errand in hand. */
export async function takeErrands(app: INestApplicationContext): Promise<void> {
  const { databaseUrl, dataDir } = app.get(Settings);
  if (databaseUrl) return;
  const report = (error: unknown) => app.get(Log).failure('errand failed', error);
  await answerRequests<Errand>(dataDir, app.get(Shutdown).signal, (errand) => runErrand(app, errand), report);
}
