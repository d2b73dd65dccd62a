import type { Translation } from '../../translation';

export const cards: Translation<'cards'> = {};
