import { setStringAsync } from 'expo-clipboard';

export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await setStringAsync(message);
  return 'copied';
}

export function shareCsv(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}
