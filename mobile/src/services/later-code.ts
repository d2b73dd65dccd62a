import { useEffect, useLayoutEffect } from 'react';
import { create } from 'zustand';

interface Arrival<Code> {
  code?: Code;
  failed?: boolean;
}

/** A module that the web build keeps in a file of its own, outside the first load. */
export interface LaterCode<Code> {
  load(): void;
  useCode(): Arrival<Code>;
}

/** For phones, which have all of the app's code already. The module is not evaluated until it is shown. */
export const codeAtHand = <Code>(getCode: () => Code): LaterCode<Code> => ({
  load() {},
  useCode: () => ({ code: getCode() }),
});

const RETRY_MS = 5000;

/** For a `.web.ts` twin. React's `lazy` holds back even a loaded component for 300 ms, and never retries a failure. */
export function codeToFetch<Code>(fetchCode: () => Promise<Code>): LaterCode<Code> {
  const useArrival = create<Arrival<Code>>(() => ({}));
  let retry: ReturnType<typeof setTimeout> | undefined;
  const fail = () => {
    useArrival.setState({ failed: true });
    clearTimeout(retry);
    retry = setTimeout(load, RETRY_MS);
  };
  const load = () => {
    if (!useArrival.getState().code) fetchCode().then((code) => useArrival.setState({ code }, true), fail);
  };
  return {
    load,
    useCode() {
      const arrival = useArrival();
      useLayoutEffect(() => (arrival.failed ? undefined : load()), [arrival]);
      return arrival;
    },
  };
}

const AFTER_LAUNCH_MS = 600;

/** Fetches code once the first screen has settled, so that it opens at once, also after the connection has gone. */
export function useFetchAhead(codes: readonly LaterCode<unknown>[]): void {
  useEffect(() => {
    const timer = setTimeout(() => codes.forEach(({ load }) => load()), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, [codes]);
}
