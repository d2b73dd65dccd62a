import type { Translation } from '../../translation';

export const budgets: Translation<'budgets'> = {};
