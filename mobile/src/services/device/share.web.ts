import { setStringAsync } from 'expo-clipboard';
import { FILE_KINDS, type FileContent, type FileKind } from './file-kinds';

/** A phone's browser has a share sheet. Elsewhere, or when the sheet is refused, the text is copied. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (matchMedia('(pointer: coarse)').matches && typeof navigator.share === 'function') {
    const shown = await navigator.share({ text: message }).then(
      () => true,
      ({ name }: DOMException) => name === 'AbortError',
    );
    if (shown) return 'shared';
  }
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
