import { codeToFetch } from '@/components';

export const screensCode = codeToFetch(() => import('./later-screens'));
