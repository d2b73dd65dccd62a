import { focusManager } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { wallTimeAt } from '@/services/clock/wall-clock';
import { BackendClock } from '@/services/sync/clock';
import { useTodayStore, watchToday } from './today';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(() => [{ timeZone: 'Asia/Seoul' }]) }));

afterEach(() => jest.useRealTimers());

// `Date` stays in the zone that the tests started in, as it does on Hermes.
test("after a flight the day and time are the new zone's, whatever Date believes", () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T04:05:00Z') });
  const stop = watchToday();
  expect(wallTimeAt()).toEqual({ day: '2027-03-01', time: '13:05' });

  focusManager.setFocused(false);
  getCalendars.mockReturnValue([{ timeZone: 'Pacific/Honolulu' }]);
  focusManager.setFocused(true);
  expect(wallTimeAt()).toEqual({ day: '2027-02-28', time: '18:05' });
  expect(useTodayStore.getState().today).toBe('2027-02-28');
  expect(new BackendClock(Date.now, 0).today()).toBe('2027-02-28');

  jest.advanceTimersByTime((5 * 60 + 55) * 60_000);
  expect(wallTimeAt()).toEqual({ day: '2027-03-01', time: '00:00' });
  expect(useTodayStore.getState().today).toBe('2027-03-01');
  stop();
});
