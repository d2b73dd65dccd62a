import { getCalendars } from 'expo-localization';

export const deviceZone = (): string | null => getCalendars()[0].timeZone;
