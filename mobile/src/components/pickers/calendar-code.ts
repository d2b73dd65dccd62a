import { MonthCalendar } from './MonthCalendar';

/** A phone has all of the app's code already. */
export function usePreloadedCalendar(): void {}

export const useCalendarCode = (): { MonthCalendar?: typeof MonthCalendar } => ({ MonthCalendar });
