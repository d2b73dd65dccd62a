import { useEffect } from 'react';
import { create } from 'zustand';

import { readClipboard } from '@/services/device/clipboard';

/** Card messages on their way to the screen that reads them. As a route's params they would be in the address. */
const useStore = create(() => ({ text: '' }));

const setText = (text: string) => useStore.setState({ text });

/** Call it from the tap itself: browsers give the clipboard to nothing else. */
export const pasteFromClipboard = async (): Promise<void> => setText(await readClipboard());

/** The text is forgotten when the screen closes. */
export function usePastedText(): [text: string, setText: (text: string) => void] {
  useEffect(() => () => setText(''), []);
  return [useStore(({ text }) => text), setText];
}
