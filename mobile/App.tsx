import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Column, NativeProviders, OverlayHost } from './src/components';
import { DataProvider } from './src/hooks';
import { LanguageProvider } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { CrashBoundary } from './src/screens/crash';
import { LockGate } from './src/screens/lock';
import { LinkGate } from './src/screens/sign-in';
import { AppTheme } from './src/theme';

/** The data comes first, so that the database opens while the rest is being set up. */
export function App() {
  return (
    <DataProvider>
      <LanguageProvider>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppTheme>
            <NativeProviders>
              <Column>
                <CrashBoundary>
                  <LinkGate>
                    <LockGate>
                      <OverlayHost>
                        <RootNavigator />
                      </OverlayHost>
                    </LockGate>
                  </LinkGate>
                </CrashBoundary>
              </Column>
            </NativeProviders>
          </AppTheme>
        </SafeAreaProvider>
      </LanguageProvider>
    </DataProvider>
  );
}
