import { once } from 'node:events';
import { extname, join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { ApiError } from '../../common/api-error';
import { faultCode } from '../../common/faults';
import { damagedFile, fileTooLarge } from '../file/sheet';
import type { FileReading, ReadingOptions } from './read-file';

const HEAP_MEGABYTES = 1024;
const PATIENCE_MS = 120_000;
const IDLE_MS = 3 * 60_000;
const WORKER_FILE = join(__dirname, `reading-worker${extname(__filename)}`);

export interface ReadingJob {
  bytes: Uint8Array;
  options: ReadingOptions;
}

export type ReadingReply = { reading: string } | { refusal: Pick<ApiError, 'status' | 'code' | 'message'> };

function refusalFor(error: unknown): unknown {
  if (faultCode(error) === 'ERR_WORKER_OUT_OF_MEMORY') return fileTooLarge();
  return faultCode(error) === 'ABORT_ERR' ? damagedFile('reading it does not end') : error;
}

/**
 * Reads one file at a time, in a thread with its own memory cap, so that no file can stall or end the backend. The thread
 * stays for a few minutes, since previewing again and applying read the same file.
 */
@Injectable()
export class ReadingThread implements OnModuleDestroy {
  private worker?: Worker;
  private idle?: NodeJS.Timeout;
  private latest: Promise<unknown> = Promise.resolve();

  read(bytes: Buffer, options: ReadingOptions): Promise<FileReading> {
    const reading = this.latest.then(() => this.ask({ bytes, options }));
    this.latest = reading.then(
      () => undefined,
      () => undefined,
    );
    return reading;
  }

  /** Starts the thread if it is not running, and keeps it for a while longer. */
  wake(): Worker {
    clearTimeout(this.idle);
    this.idle = setTimeout(() => void this.stop(), IDLE_MS).unref();
    this.worker ??= this.start();
    return this.worker;
  }

  onModuleDestroy(): Promise<void> {
    return this.stop();
  }

  private start(): Worker {
    const worker = new Worker(WORKER_FILE, {
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
      stdout: true,
      stderr: true,
    });
    // SheetJS prints parts of a file that it does not understand, which must reach no log.
    worker.stdout.resume();
    worker.stderr.resume();
    // An error ends the thread. The file that was being read reports it, and the next one starts another.
    worker.on('error', () => {
      if (this.worker === worker) this.worker = undefined;
    });
    return worker;
  }

  private async stop(): Promise<void> {
    const { worker } = this;
    this.worker = undefined;
    clearTimeout(this.idle);
    await worker?.terminate();
  }

  private async ask(job: ReadingJob): Promise<FileReading> {
    const worker = this.wake();
    worker.postMessage(job);
    const [reply] = (await once(worker, 'message', { signal: AbortSignal.timeout(PATIENCE_MS) }).catch(
      async (error: unknown) => {
        await this.stop();
        throw refusalFor(error);
      },
    )) as [ReadingReply];
    if ('reading' in reply) return JSON.parse(reply.reading) as FileReading;
    throw new ApiError(reply.refusal.status, reply.refusal.code, reply.refusal.message);
  }
}
