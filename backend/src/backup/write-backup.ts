import { readChunks, type WriteOptions, writeChunks } from './backup-file';
import type { ChunkSource } from './chunks';
import { type Findings, inspect } from './inspection';

/** Writes a new file, which gets its name only once it has been read back and every row in it tried. */
export function writeBackup(
  file: string,
  masterKey: Buffer,
  source: ChunkSource,
  options: WriteOptions = {},
): Promise<Findings> {
  const readBack = (draft: string) =>
    inspect(async (sink) => {
      for await (const chunk of readChunks(draft, masterKey)) await sink(chunk);
    }, masterKey);
  return writeChunks(file, masterKey, source, readBack, options);
}
