import type { Translation } from '../../translation';

export const recurring: Translation<'recurring'> = {};
