import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';

import { Concealed } from '@/components';
import { withdrawQuestion } from '@/components/overlays/Dialog';
import { Resting } from './Resting';

/** Wraps each screen. Behind another one, it shows no sheet, asks no question and takes no keys. */
export function Scene({ pushed, children }: { pushed?: boolean; children: ReactNode }) {
  const behind = !useIsFocused();
  const locked = useContext(Concealed);
  useEffect(() => (behind ? undefined : withdrawQuestion), [behind]);
  return (
    <Concealed value={behind || locked}>
      <Resting when={behind} pushed={pushed}>
        {children}
      </Resting>
    </Concealed>
  );
}
