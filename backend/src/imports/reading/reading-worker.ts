import { parentPort } from 'node:worker_threads';
import { ApiError } from '../../common/api-error';
import { readFile } from './read-file';
import type { ReadingJob, ReadingReply } from './reading-thread';

async function replyTo({ bytes, options }: ReadingJob): Promise<ReadingReply> {
  try {
    const reading = await readFile(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), options);
    // JSON crosses to the other thread several times faster than a structured clone does.
    return { reading: JSON.stringify(reading) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { status: error.status, code: error.code, message: error.message } };
  }
}

parentPort?.on('message', (job: ReadingJob) => void replyTo(job).then((reply) => parentPort?.postMessage(reply)));
