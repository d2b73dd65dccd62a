import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { PortalHost } from '@/components';
import { useColors, useScheme } from '@/theme';
import type { RootRoutes } from './routes';

/** React Navigation in the app's colours. A phone draws sheets at its PortalHost, where they can still navigate. */
export function Container({ children, ...container }: ComponentProps<typeof NavigationContainer<RootRoutes>>) {
  const { t } = useTranslation();
  const { page, card, ink, line, accent } = useColors();
  const dark = useScheme() === 'dark';
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { background: page, card, text: ink, border: line, primary: accent, notification: accent },
    }),
    [dark, page, card, ink, line, accent],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => t('common.appName') }} {...container}>
      <PortalHost>{children}</PortalHost>
    </NavigationContainer>
  );
}
