import type { Day, RateTable } from '@family-ledger/core';
import type { INestApplicationContext } from '@nestjs/common';
import { AuthService } from '../auth/auth.service';
import { BackupsService, type Progress } from '../backup/backups.service';
import { RepairsService } from '../backup/repairs.service';
import { ApiError } from '../common/api-error';
import { Log } from '../common/log';
import { OperatorError } from '../common/operator-error';
import { Shutdown } from '../common/shutdown';
import { Settings } from '../config/settings';
import { DatabaseInUse } from '../database/database-in-use';
import { deriveKey } from '../database/keyring';
import { type ImportJob, runImportJob } from '../imports/import-job';
import { RatesService } from '../rates/rates.service';
import { createApp, openServices } from '../server/create-app';
import { answerRequests, askServer } from './request-folder';

type KeyedImportJob = ImportJob & { keyMark: string };
type RatesJob = { rates: RateTable[]; allowJumps: boolean } | { removeRates: Day };
type UpkeepJob = { keyMark: string } & (
  { backupFile: string } | { check: true } | { repairFrom: string; older: boolean }
);

/** What a running server does on a command's behalf. */
export type ServerJob = RatesJob | UpkeepJob | { signIn: string; keyMark: string } | KeyedImportJob;

/** Tells master keys apart without giving one away. */
export const markOf = (masterKey: Buffer): string => deriveKey(masterKey, 'key mark').export().toString('hex');

async function runJob(app: INestApplicationContext, job: ServerJob, progress?: Progress): Promise<unknown> {
  if ('rates' in job) return app.get(RatesService).load(job.rates, job);
  if ('removeRates' in job) return app.get(RatesService).remove(job.removeRates);
  const settings = app.get(Settings);
  if (job.keyMark !== markOf(settings.masterKey))
    throw new OperatorError("The running server has another master key. Set LEDGER_KEY to the server's key.");
  if ('importFile' in job) return runImportJob(app, job);
  if ('signIn' in job) return app.get(AuthService).passFromOperator(job.signIn);
  const backups = app.get(BackupsService);
  if ('backupFile' in job) return backups.backUp(job.backupFile, { progress });
  if ('check' in job) return backups.check(progress);
  const { damaged } = await backups.inspect(progress);
  return { found: damaged.length, left: await app.get(RepairsService).repair(damaged, job.repairFrom, job) };
}

/** A full disk or a busy household is for the operator to see, as it is for a phone. */
function toOperator(error: unknown): never {
  throw error instanceof ApiError ? new OperatorError(error.message) : error;
}

async function runHere(opening: Promise<INestApplicationContext>, job: ServerJob, progress?: Progress) {
  const app = await opening;
  return runJob(app, job, progress)
    .catch(toOperator)
    .finally(() => app.close());
}

/** Through the whole backend, so that pending amounts are filled in too. */
export const ratesJob = (settings: Settings, job: RatesJob): Promise<unknown> =>
  hereOrByServer(settings, () => runHere(createApp(settings), job), job);

export const importJob = (settings: Settings, job: KeyedImportJob): Promise<string> =>
  hereOrByServer(settings, () => runHere(createApp(settings), job) as Promise<string>, job);

export const upkeepJob = <T>(settings: Settings, job: UpkeepJob, progress?: Progress): Promise<T> =>
  hereOrByServer(settings, () => runHere(openServices(settings), job, progress) as Promise<T>, job, progress);

/** Does the work here, or has the server do the same `job` when it holds the embedded database. */
export async function hereOrByServer<T>(
  settings: Settings,
  here: () => Promise<T>,
  job: ServerJob,
  progress?: Progress,
): Promise<T> {
  try {
    return await here();
  } catch (error) {
    if (settings.databaseUrl || !(error instanceof DatabaseInUse)) throw error;
    return (await askServer(settings.dataDir, job, progress)) as T;
  }
}

/** Resolves once the server is stopping and has finished the job in hand. */
export async function acceptJobs(app: INestApplicationContext): Promise<void> {
  const { databaseUrl, dataDir } = app.get(Settings);
  if (databaseUrl) return;
  const report = (error: unknown) => app.get(Log).failure('job failed', error);
  await answerRequests<ServerJob>(
    dataDir,
    app.get(Shutdown).signal,
    (job, progress) => runJob(app, job, progress).catch(toOperator),
    report,
  );
}
