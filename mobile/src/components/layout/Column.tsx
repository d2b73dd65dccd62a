import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { COLUMN_WIDTH } from '@/theme';

/** The whole of a phone's window, and a centred column in a wider one. */
export function Column({ children }: { children: ReactNode }) {
  const wide = useWindowDimensions().width > COLUMN_WIDTH + 2;
  return (
    <View className="flex-1 bg-page">
      <View
        role="main"
        className={`w-full flex-1 self-center overflow-hidden border-line ${wide ? 'border-x' : ''}`}
        style={{ maxWidth: COLUMN_WIDTH + 2 }}
      >
        {children}
      </View>
    </View>
  );
}
