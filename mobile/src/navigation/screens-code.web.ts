import { codeToFetch } from '@/services/later-code';

export const screensCode = codeToFetch(() => import('./later-screens'));
