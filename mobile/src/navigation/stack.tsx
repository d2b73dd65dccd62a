import type { ReactElement } from 'react';

import { Scene } from './Scene';

/** Every screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false, freezeOnBlur: true } as const;

/** A stack's `screenLayout`. */
export const sceneLayout = ({ children }: { children: ReactElement }) => <Scene pushed>{children}</Scene>;
