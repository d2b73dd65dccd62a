import { useEffect } from 'react';
import { create } from 'zustand';

import { Header, Screen } from '@/components';

type Code = typeof import('./screens');

const useCode = create<Partial<Code>>(() => ({}));

/** The readers and their screens are a file of their own on the web. If it cannot be fetched now, the next screen asks again. */
const load = (): void =>
  void import('./screens').then(
    (code) => useCode.setState({ ...code }),
    () => undefined,
  );

const AFTER_LAUNCH_MS = 2500;

/** Pasting must work once the connection has gone, so the file is not left until it is needed. */
export function usePreloadedMessages(): void {
  useEffect(() => {
    const timer = setTimeout(load, AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
}

const onceLoaded = (name: keyof Code) =>
  function MessagesScreen() {
    useEffect(load, []);
    const Loaded = useCode()[name];
    return Loaded ? <Loaded /> : <Screen header={<Header back />}>{null}</Screen>;
  };

export const InboxScreen = onceLoaded('InboxScreen');
export const PasteScreen = onceLoaded('PasteScreen');
export const ReviewScreen = onceLoaded('ReviewScreen');
