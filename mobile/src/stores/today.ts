import type { Day } from '@family-ledger/core';
import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { deviceZone } from '@/services/clock/device-zone';
import { setDeviceZone, wallTimeAt } from '@/services/clock/wall-clock';

/** Timers stop while a phone sleeps and know nothing of a new time zone, so the date is looked at this often. */
const TICK_MS = 30_000;

function readToday(): Day {
  setDeviceZone(deviceZone());
  return wallTimeAt().day;
}

export const useTodayStore = create<{ today: Day }>(() => ({ today: readToday() }));

/** Keeps the date current across midnight and returns to the foreground. Returns the function that stops it. */
export function watchToday(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = () => {
    useTodayStore.setState({ today: readToday() });
    clearTimeout(timer);
    // Ticks keep step with the clock, so one falls on midnight.
    timer = setTimeout(tick, TICK_MS - (Date.now() % TICK_MS));
  };
  tick();
  const unsubscribe = focusManager.subscribe(tick);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
