import { calendarCode } from '@/components';
import { languageCode } from '@/i18n/language-code';
import { screensCode } from './screens-code';

/** All that the web build leaves out of its first load. */
export const FETCHED_AHEAD = [screensCode, calendarCode, ...Object.values(languageCode)];
