import type { Translation } from '../../translation';

export const kit: Translation<'kit'> = {};
