import type { Translation } from '../../translation';

export const ledger: Translation<'ledger'> = {};
