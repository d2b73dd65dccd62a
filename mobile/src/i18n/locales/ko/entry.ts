import type { Translation } from '../../translation';

export const entry: Translation<'entry'> = {};
