import { buffer } from 'node:stream/consumers';
import { type Entry, fromBufferPromise } from 'yauzl';
import { ApiError } from '../../common/api-error';
import { damagedFile, fileTooLarge, lockedFile } from './sheet';

const MAX_FILES = 2000;

export type Unpacked = Record<string, Uint8Array>;

/** What a zip and the workbooks inside it may still unpack to, together. */
export interface Allowance {
  bytes: number;
}

async function readZip(bytes: Buffer, allowance: Allowance): Promise<Unpacked> {
  const zip = await fromBufferPromise(bytes, { validateEntrySizes: true });
  if (zip.entryCount > MAX_FILES) throw fileTooLarge();
  const listed: Entry[] = [];
  for await (const entry of zip.eachEntry()) listed.push(entry);
  const total = (size: 'compressedSize' | 'uncompressedSize') => listed.reduce((sum, entry) => sum + entry[size], 0);
  if (listed.some((entry) => entry.isEncrypted())) throw lockedFile();
  allowance.bytes -= total('uncompressedSize');
  if (allowance.bytes < 0) throw fileTooLarge();
  if (total('compressedSize') > bytes.length) throw damagedFile('its parts overlap');
  const files: [string, Buffer][] = [];
  for (const entry of listed.filter(({ fileName }) => !/^__MACOSX|\/$/.test(fileName)))
    files.push([entry.fileName, await buffer(await zip.openReadStreamPromise(entry))]);
  return Object.fromEntries(files);
}

/** A zip's files by name. Unpacking stops as soon as a file outgrows the size that the zip declares for it. */
export const unpack = (bytes: Buffer, allowance: Allowance): Promise<Unpacked> =>
  readZip(bytes, allowance).catch((error: unknown) => {
    throw error instanceof ApiError ? error : damagedFile('it does not unpack');
  });
