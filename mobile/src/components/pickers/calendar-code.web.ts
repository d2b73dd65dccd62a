import { codeToFetch } from '@/services/later-code';

export const calendarCode = codeToFetch(() => import('./MonthCalendar'));
