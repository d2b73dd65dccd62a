import type { RateTable } from '@family-ledger/core';
import type { INestApplicationContext } from '@nestjs/common';
import { AuthService } from '../auth/auth.service';
import { backUp } from '../backup/backup';
import { Log } from '../common/log';
import { OperatorError } from '../common/operator-error';
import { Shutdown } from '../common/shutdown';
import { Settings } from '../config/settings';
import { Database } from '../database/database';
import { DatabaseInUse } from '../database/database-in-use';
import { deriveKey } from '../database/keyring';
import { RatesService } from '../rates/rates.service';
import { answerRequests, askServer } from './request-folder';

/** What a running server does on a command's behalf. */
export type ServerJob =
  { rates: RateTable[] } | { backupFile: string; keyMark: string } | { signIn: string; keyMark: string };

/** Tells master keys apart without giving one away. */
export const markOf = (masterKey: Buffer): string => deriveKey(masterKey, 'key mark').export().toString('hex');

async function runJob(app: INestApplicationContext, job: ServerJob): Promise<unknown> {
  if ('rates' in job) return app.get(RatesService).load(job.rates);
  const settings = app.get(Settings);
  if (job.keyMark !== markOf(settings.masterKey))
    throw new OperatorError("The running server has another master key. Set LEDGER_KEY to the server's key.");
  if ('signIn' in job) return app.get(AuthService).passFromOperator(job.signIn);
  return backUp(app.get(Database), settings, job.backupFile);
}

/** Does the work here, or has the server do the same `job` when it holds the embedded database. */
export async function hereOrByServer<T>(settings: Settings, here: () => Promise<T>, job: ServerJob): Promise<T> {
  try {
    return await here();
  } catch (error) {
    if (settings.databaseUrl || !(error instanceof DatabaseInUse)) throw error;
    return (await askServer(settings.dataDir, job)) as T;
  }
}

/** Resolves once the server is stopping and has finished the job in hand. */
export async function acceptJobs(app: INestApplicationContext): Promise<void> {
  const { databaseUrl, dataDir } = app.get(Settings);
  if (databaseUrl) return;
  const report = (error: unknown) => app.get(Log).failure('job failed', error);
  await answerRequests<ServerJob>(dataDir, app.get(Shutdown).signal, (job) => runJob(app, job), report);
}
