import { extname, join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { ApiError } from '../../common/api-error';
import { damagedFile, fileTooLarge } from '../file/sheet';
import type { FileReading, ReadingOptions } from './read-file';

const HEAP_MEGABYTES = 1024;
const PATIENCE_MS = 120_000;
const WORKER_FILE = join(__dirname, `reading-worker${extname(__filename)}`);

export interface ReadingJob {
  bytes: Uint8Array;
  options: ReadingOptions;
}

export type ReadingReply = { reading: string } | { refusal: Pick<ApiError, 'status' | 'code' | 'message'> };

function runWorker(job: ReadingJob): Promise<FileReading> {
  const worker = new Worker(WORKER_FILE, {
    workerData: job,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
    // SheetJS prints parts of a file that it does not understand.
    stdout: true,
    stderr: true,
  });
  let timer: NodeJS.Timeout;
  return new Promise<FileReading>((resolve, reject) => {
    timer = setTimeout(() => reject(damagedFile('reading it does not end')), PATIENCE_MS);
    worker.once('message', (reply: ReadingReply) => {
      if ('reading' in reply) resolve(JSON.parse(reply.reading) as FileReading);
      else reject(new ApiError(reply.refusal.status, reply.refusal.code, reply.refusal.message));
    });
    worker.once('error', (error: NodeJS.ErrnoException) =>
      reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? fileTooLarge() : error),
    );
  }).finally(async () => {
    clearTimeout(timer);
    await worker.terminate();
  });
}

let latest: Promise<unknown> = Promise.resolve();

/** Reads one file at a time, in a thread with its own memory cap, so that no file can stall or end the backend. */
export function readInThread(bytes: Buffer, options: ReadingOptions): Promise<FileReading> {
  const reading = latest.then(() => runWorker({ bytes, options }));
  latest = reading.then(
    () => undefined,
    () => undefined,
  );
  return reading;
}
