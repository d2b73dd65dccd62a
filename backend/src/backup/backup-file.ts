import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { type FileHandle, open, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { faultCode } from '../common/faults';
import { OperatorError } from '../common/operator-error';
import { freeBytes, MEGABYTE } from '../database/data-disk';
import { publish } from '../database/durable-files';
import { deriveKey } from '../database/keyring';
import { seal, unseal } from '../database/sealing';
import type { Chunk, ChunkSource } from './chunks';

// A backup is a header line, then sealed lines. Each is bound to the header and to its place, and the last is an end
// mark, so a file that was cut, reordered or mixed with another does not open.

const TITLE = 'Family Ledger backup';
const FORMAT = 1;
const END = '';

export interface WriteOptions {
  /** Gives up, and leaves no file, sooner than leave less than this free on the disk. */
  spareBytes?: number;
}

const keyOf = (masterKey: Buffer) => deriveKey(masterKey, 'backups');

/** The file appears only once it is whole and on disk, and `readBack` has passed it. */
export async function writeChunks<T>(
  file: string,
  masterKey: Buffer,
  source: ChunkSource,
  readBack: (draft: string) => Promise<T>,
  { spareBytes = 0 }: WriteOptions,
): Promise<T> {
  if (existsSync(file)) throw new OperatorError(`${file} exists. Name a new file: a backup never replaces another.`);
  const key = keyOf(masterKey);
  const id = randomUUID();
  const header = `${TITLE} ${FORMAT} ${id}`;
  const draft = `${file}.${id}.partial`;
  const handle = await openFile(draft, 'wx', `Cannot write ${file}`);
  const write = async (line: string) => {
    if (freeBytes(dirname(file)) < spareBytes + line.length) {
      const spare = spareBytes > 0 ? `, with ${spareBytes / MEGABYTE} MB to spare` : '';
      throw new OperatorError(`The disk of ${dirname(file)} has no room for a backup${spare}.`);
    }
    await handle.appendFile(`${line}\n`).catch(refusal(`Cannot write ${file}`));
  };
  try {
    let place = 0;
    const append = (text: string) => write(seal(key, text, `${header} ${place++}`));
    await write(header);
    await source(({ table, records }) => append(`${table} ${records}`));
    await append(END);
    await handle.sync().catch(refusal(`Cannot write ${file}`));
    await handle.close();
    const result = await readBack(draft);
    publish(draft, file);
    return result;
  } finally {
    await handle.close();
    await rm(draft, { force: true });
  }
}

export async function* readChunks(file: string, masterKey: Buffer): AsyncGenerator<Chunk> {
  const key = keyOf(masterKey);
  const handle = await openFile(file, 'r', `Cannot read ${file}`);
  const damaged = new OperatorError(`${file} is damaged or incomplete.`);
  const wrongKey = new OperatorError(`${file} was made with another key. Set LEDGER_KEY to that key.`);
  try {
    const header = await readHeader(handle, file);
    let place = 0;
    for await (const line of handle.readLines({ start: header.length + 1, autoClose: false })) {
      let text: string;
      try {
        text = unseal(key, line, `${header} ${place++}`);
      } catch {
        throw place === 1 ? wrongKey : damaged;
      }
      if (text === END) return;
      const gap = text.indexOf(' ');
      yield { table: text.slice(0, gap), records: text.slice(gap + 1) };
    }
    throw damaged;
  } finally {
    await handle.close();
  }
}

async function readHeader(handle: FileHandle, file: string): Promise<string> {
  const start = Buffer.alloc(100);
  if ((await handle.stat()).isFile()) await handle.read(start, 0, start.length, 0);
  const [header = ''] = start.toString().split('\n');
  if (!header.startsWith(TITLE)) throw new OperatorError(`${file} is not a ${TITLE}.`);
  if (!header.startsWith(`${TITLE} ${FORMAT} `)) throw new OperatorError(`${file} needs a newer Family Ledger.`);
  return header;
}

const refusal =
  (failure: string) =>
  (error: unknown): never => {
    throw new OperatorError(`${failure} (${faultCode(error)}).`);
  };

const openFile = (file: string, flags: string, failure: string) => open(file, flags, 0o600).catch(refusal(failure));
