import { codeAtHand } from '@/components';
import * as screens from './later-screens';

export const screensCode = codeAtHand(() => screens);
