import { codeAtHand } from '@/services/later-code';
import * as calendar from './MonthCalendar';

export const calendarCode = codeAtHand(() => calendar);
