import type { Translation } from '../../translation';

export const lock: Translation<'lock'> = {};
