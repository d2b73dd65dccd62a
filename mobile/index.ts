import './global.css';

import { registerRootComponent } from 'expo';

import { App } from './App';
import { loadIconFonts } from './src/components';
import { startCrashReports } from './src/services/crash/crash-reports';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
loadIconFonts();
registerRootComponent(App);
