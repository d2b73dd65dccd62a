import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';

import { Concealed } from '../components';
import { Resting } from './Resting';

/** Wraps each screen. Behind another one, it shows no sheet and takes no keys. */
export function Scene({ pushed, children }: { pushed?: boolean; children: ReactNode }) {
  const behind = !useIsFocused();
  const locked = useContext(Concealed);
  return (
    <Concealed value={behind || locked}>
      <Resting when={behind} pushed={pushed}>
        {children}
      </Resting>
    </Concealed>
  );
}
