import { type Day, localDay } from '@family-ledger/core';
import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';

/** Timers stop while a phone sleeps and know nothing of a new time zone, so the date is looked at this often too. */
const LONGEST_TICK_MS = 30_000;

export const useTodayStore = create<{ today: Day }>(() => ({ today: localDay(new Date()) }));

/** Keeps the date current across midnight and returns to the foreground. Returns the function that stops it. */
export function watchToday(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = () => {
    const now = new Date();
    useTodayStore.setState({ today: localDay(now) });
    const untilMidnight = new Date(now).setHours(24, 0, 0, 0) - now.getTime();
    clearTimeout(timer);
    timer = setTimeout(tick, Math.min(untilMidnight, LONGEST_TICK_MS));
  };
  tick();
  const unsubscribe = focusManager.subscribe(tick);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
