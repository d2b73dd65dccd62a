import { IMPORT_LIMITS, Refusal } from '@family-ledger/core';
import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from '../api/import-routes';
import { readPicked } from './read-picked';

const MAX_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;

/** Null when the member backs out. Any type is offered, since card companies misname their files. */
export async function pickFile(): Promise<PickedFile | null> {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked) return null;
  if ((picked.size ?? 0) > MAX_BYTES) throw new Refusal('file_too_large');
  return { name: picked.name, bytes: await readPicked(picked) };
}
