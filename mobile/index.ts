import './global.css';

import { registerRootComponent } from 'expo';

import { App } from './App';
import { loadIconFonts } from './src/components';
import { startCrashReports } from './src/services/crash/crash-reports';
import { afterWarmUp } from './src/services/ledger/warm-up';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
loadIconFonts();
afterWarmUp(() => registerRootComponent(App));
