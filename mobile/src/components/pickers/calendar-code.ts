import { codeAtHand } from '../platform/later-code';
import * as calendar from './MonthCalendar';

export const calendarCode = codeAtHand(() => calendar);
