import type { Translation } from '../../translation';

export const assets: Translation<'assets'> = {};
