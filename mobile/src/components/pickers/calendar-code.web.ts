import { codeToFetch } from '../platform/later-code';

export const calendarCode = codeToFetch(() => import('./MonthCalendar'));
