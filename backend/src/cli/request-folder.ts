import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Progress } from '../backup/backups.service';
import { faultCode } from '../common/faults';
import { OperatorError } from '../common/operator-error';
import { dropBallastIfFull } from '../database/data-disk';

// Only one process may open the embedded database, so a command asks the running server through a folder beside it.
// The request is ID.asked. The server renames it ID.taken, and leaves its reply in ID.answered.
// Meanwhile ID.progress may hold the part that is done.

const LOOK_EVERY_MS = 250;
const TAKE_WITHIN_MS = 30_000;
const ANSWER_WITHIN_MS = 30 * 60_000;

interface Reply {
  result?: unknown;
  refusal?: string;
}

const requestFolderOf = (dataDir: string) => join(dataDir, 'inbox');

async function post(file: string, content: unknown): Promise<void> {
  await writeFile(`${file}.draft`, JSON.stringify(content));
  await rename(`${file}.draft`, file);
}

async function waitUntil(holds: () => boolean, patience: number, failure: string): Promise<void> {
  for (const deadline = Date.now() + patience; !holds(); await sleep(50)) {
    if (Date.now() > deadline) throw new OperatorError(`The process that holds the database ${failure}.`);
  }
}

export async function askServer(dataDir: string, request: unknown, progress?: Progress): Promise<unknown> {
  const path = join(requestFolderOf(dataDir), randomUUID());
  try {
    dropBallastIfFull(dataDir);
    await mkdir(requestFolderOf(dataDir), { recursive: true });
    await post(`${path}.asked`, request);
  } catch (error) {
    throw new OperatorError(`Cannot reach the running server through ${dataDir} (${faultCode(error)}).`);
  }
  try {
    await waitUntil(() => !existsSync(`${path}.asked`), TAKE_WITHIN_MS, 'does not answer. Stop it, and try again');
    const isAnswered = () => {
      const part = existsSync(`${path}.progress`) && Number(readFileSync(`${path}.progress`, 'utf8'));
      if (part) progress?.(part);
      return existsSync(`${path}.answered`);
    };
    await waitUntil(isAnswered, ANSWER_WITHIN_MS, 'did not finish. See its log');
    const { result, refusal } = JSON.parse(await readFile(`${path}.answered`, 'utf8')) as Reply;
    if (refusal) throw new OperatorError(refusal);
    return result;
  } finally {
    await Promise.all(
      ['asked', 'taken', 'progress', 'answered'].map((stage) => rm(`${path}.${stage}`, { force: true })),
    );
  }
}

/** Answers requests one at a time, until `stopping`. It never rejects: faults go to `report`. */
export async function answerRequests<Request>(
  dataDir: string,
  stopping: AbortSignal,
  handle: (request: Request, progress: Progress) => Promise<unknown>,
  report: (error: unknown) => void,
): Promise<void> {
  const refuse = (error: unknown): Reply => {
    if (error instanceof OperatorError) return { refusal: error.message };
    report(error);
    return { refusal: 'The running server failed to do this. See its log.' };
  };
  const answer = async (path: string) => {
    await rename(`${path}.asked`, `${path}.taken`);
    const request = JSON.parse(await readFile(`${path}.taken`, 'utf8')) as Request;
    const progress = (part: number) => writeFileSync(`${path}.progress`, part.toFixed(2));
    await post(`${path}.answered`, await handle(request, progress).then((result) => ({ result }), refuse));
  };
  while (!stopping.aborted) {
    const asked = (await readdir(requestFolderOf(dataDir)).catch(() => [])).find((name) => name.endsWith('.asked'));
    if (asked) await answer(join(requestFolderOf(dataDir), asked.replace('.asked', ''))).catch(report);
    await sleep(LOOK_EVERY_MS, undefined, { signal: stopping }).catch(() => undefined);
  }
}
