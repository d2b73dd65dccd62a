import './global.css';

import { registerRootComponent } from 'expo';

import { App } from './App';
import { loadIconFonts } from './src/components';
import { startCrashReports } from './src/services/crash/crash-reports';
import { afterWarmUp } from './src/services/browser-tabs/warm-up';

// Keep all work out of the top level. react-native-web throws and catches errors as it loads, and for a stack trace
// that reaches this frame Chromium parses the whole bundle again.
afterWarmUp(() => {
  startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
  loadIconFonts();
  registerRootComponent(App);
});
