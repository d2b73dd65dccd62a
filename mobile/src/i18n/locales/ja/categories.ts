import type { Translation } from '../../translation';

export const categories: Translation<'categories'> = {};
