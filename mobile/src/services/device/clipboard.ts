import { getStringAsync } from 'expo-clipboard';

/** Empty when the clipboard holds no text, or the member or the browser does not allow reading it. */
export const readClipboard = (): Promise<string> => getStringAsync().catch(() => '');
