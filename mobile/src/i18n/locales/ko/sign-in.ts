import type { Translation } from '../../translation';

export const signIn: Translation<'signIn'> = {};
