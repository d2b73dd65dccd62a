import { codeAtHand } from '@/services/later-code';
import * as screens from './later-screens';

export const screensCode = codeAtHand(() => screens);
