import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Column, NativeProviders, OverlayHost } from './src/components';
import { DataProvider } from './src/hooks';
import { LanguageProvider } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashBoundary } from './src/screens/crash';
import { LockGate } from './src/screens/lock';
import { AppTheme } from './src/theme';

export function App() {
  return (
    <DataProvider>
      <LanguageProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppTheme>
            <NativeProviders>
              <Column>
                <LockGate>
                  <CrashBoundary>
                    <OverlayHost>
                      <RootNavigator />
                    </OverlayHost>
                  </CrashBoundary>
                </LockGate>
              </Column>
            </NativeProviders>
          </AppTheme>
        </SafeAreaProvider>
      </LanguageProvider>
    </DataProvider>
  );
}
