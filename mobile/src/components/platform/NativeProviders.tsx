import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useColors, useScheme } from '@/theme';

export function NativeProviders({ children }: { children: ReactNode }) {
  const { page } = useColors();
  useEffect(() => void setBackgroundColorAsync(page), [page]);
  return (
    <GestureHandlerRootView>
      <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
