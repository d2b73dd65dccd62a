import { View } from 'react-native';

import type { AppearProps, EasedWidthProps } from './motion';

// CSS does the same here, which keeps Reanimated out of the first load.
const ENTRANCES = {
  rise: 'motion-safe:animate-rise',
  drop: 'motion-safe:animate-drop',
  fade: 'motion-safe:animate-fade',
};

export function Appear({ motion, ...view }: AppearProps) {
  return <View {...view} className={ENTRANCES[motion]} />;
}

export function EasedWidth({ percent, children }: EasedWidthProps) {
  return (
    <View className="duration-500 motion-safe:transition-[width]" style={{ width: `${percent}%` }}>
      {children}
    </View>
  );
}
