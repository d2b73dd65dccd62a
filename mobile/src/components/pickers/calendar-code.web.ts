import { useEffect } from 'react';
import { create } from 'zustand';

type Code = typeof import('./MonthCalendar');

const useCode = create<Partial<Code>>(() => ({}));

/** The calendar is a file of its own on the web. If it cannot be fetched now, the next date picker asks again. */
const load = (): void =>
  void import('./MonthCalendar').then(
    ({ MonthCalendar }) => useCode.setState({ MonthCalendar }),
    () => undefined,
  );

const AFTER_LAUNCH_MS = 1500;

export function usePreloadedCalendar(): void {
  useEffect(() => {
    const timer = setTimeout(load, AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
}

/** Not `lazy`, which holds back even a loaded component for 300 ms the first time. */
export function useCalendarCode(): Partial<Code> {
  useEffect(load, []);
  return useCode();
}
