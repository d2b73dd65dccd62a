import type { Translation } from '../../translation';

export const travel: Translation<'travel'> = {};
