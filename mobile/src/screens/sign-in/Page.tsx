import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components';

/** The centred column that each step of signing in has. */
export function Page({ header, testID, children }: { header?: ReactNode; testID: string; children: ReactNode }) {
  return (
    <Screen header={header} testID={testID}>
      <View className="grow justify-center gap-3 px-2 pb-12">{children}</View>
    </Screen>
  );
}
