import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Column, NativeProviders, OverlayHost } from './src/components';
import { DataProvider } from './src/hooks';
import { LanguageProvider } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashBoundary } from './src/screens/crash';
import { LockGate } from './src/screens/lock';
import { SignInLinkGate } from './src/screens/sign-in';
import { AppTheme } from './src/theme';

export function App() {
  return (
    <LanguageProvider>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppTheme>
          <NativeProviders>
            <Column>
              <CrashBoundary>
                <DataProvider>
                  <SignInLinkGate>
                    <LockGate>
                      <OverlayHost>
                        <RootNavigator />
                      </OverlayHost>
                    </LockGate>
                  </SignInLinkGate>
                </DataProvider>
              </CrashBoundary>
            </Column>
          </NativeProviders>
        </AppTheme>
      </SafeAreaProvider>
    </LanguageProvider>
  );
}
