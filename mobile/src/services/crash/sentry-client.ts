import { captureException, getClient, init, reactNativeErrorHandlersIntegration } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { crashEvent } from './crash-event';

const parseStack = (stack: string) => getClient()?.getOptions().stackParser(stack) ?? [];

/** Starts Sentry with everything off but JavaScript crashes, and answers the function that reports one. */
export function startSentry(dsn: string): (thrown: unknown) => void {
  init({
    dsn,
    release: `family-ledger-${Platform.OS}@${Constants.expoConfig?.version}`,
    dist: Constants.expoConfig?.extra?.buildNumber,
    // Native reports bypass `beforeSend`, and carry an installation id and strings from memory.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [reactNativeErrorHandlersIntegration({ onunhandledrejection: false })],
    beforeSend: (event, hint) => crashEvent(event, hint.originalException, parseStack),
  });
  if (Platform.OS === 'web') window.addEventListener('error', (event) => captureException(event.error));
  return captureException;
}
