import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { FILE_KINDS, type FileContent, type FileKind } from './file-kinds';

/** Hands text to another app. Answers how, because a browser can only copy it. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message });
  return 'shared';
}

/** The file is left in the cache, as the receiving app may read it after the sheet has closed. */
export async function shareFile(name: string, kind: FileKind, content: FileContent): Promise<void> {
  const file = new File(Paths.cache, `${name}.${kind}`);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, FILE_KINDS[kind]);
}
