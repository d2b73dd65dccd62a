import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The picker hands over a copy in the cache, which is deleted once it is read. */
export async function readPicked({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> {
  const copy = new File(uri);
  try {
    return await copy.arrayBuffer();
  } finally {
    copy.delete();
  }
}
