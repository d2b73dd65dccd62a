import type { Translation } from '../../translation';

export const currencies: Translation<'currencies'> = {};
