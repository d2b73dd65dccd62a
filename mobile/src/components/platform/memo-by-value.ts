import { replaceEqualDeep } from '@tanstack/react-query';
import { type FunctionComponent, memo } from 'react';

/** `memo` for figures that are computed anew after every change, though most of them come out the same. */
export const memoByValue = <Props extends object>(component: FunctionComponent<Props>) =>
  memo(component, (before, after) => replaceEqualDeep(before, after) === before);
