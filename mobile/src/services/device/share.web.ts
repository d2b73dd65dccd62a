import { setStringAsync } from 'expo-clipboard';
import { FILE_KINDS, type FileContent, type FileKind } from './file-kinds';

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await setStringAsync(message);
  return 'copied';
}

export function shareFile(name: string, kind: FileKind, content: FileContent): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: FILE_KINDS[kind].mimeType }));
  link.download = `${name}.${kind}`;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}
