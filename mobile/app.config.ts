import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';

import app from './package.json';

// Expo compiles this file alone, not what it imports.
const { PALETTES } = requireTypeScript('./src/theme/tokens.ts', __filename) as typeof import('./src/theme/tokens');
const picture = (name: string) => `./assets/images/${name}.png`;

const applicationId = process.env.APP_ID ?? 'app.familyledger';
const regular = './assets/fonts/PretendardJP-Regular.otf';
const bold = './assets/fonts/PretendardJP-Bold.otf';

const systemText = (name: string, faceId: string) => ({
  ios: { CFBundleDisplayName: name, NSFaceIDUsageDescription: faceId },
  android: { app_name: name },
});

const locales = {
  en: systemText('Family Ledger', 'Face ID unlocks your ledger.'),
  ko: systemText('가족 가계부', 'Face ID로 가계부 잠금을 해제해요.'),
  ja: systemText('家族の家計簿', 'Face IDで家計簿のロックを解除します。'),
};
const faceIDPermission = locales.en.ios.NSFaceIDUsageDescription;

export default {
  name: 'Family Ledger',
  slug: 'family-ledger',
  scheme: 'familyledger',
  version: app.version,
  icon: picture('icon'),
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: applicationId,
    usesAppleSignIn: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: picture('adaptive-icon'),
      monochromeImage: picture('monochrome-icon'),
      backgroundColor: PALETTES.dark.accent,
    },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: picture('favicon') },
  plugins: [
    'expo-apple-authentication',
    'expo-sqlite',
    '@sentry/react-native/expo',
    [
      'expo-splash-screen',
      {
        image: picture('splash'),
        imageWidth: 112,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    [
      'expo-font',
      {
        ios: { fonts: [regular, bold] },
        android: {
          fonts: [
            {
              fontFamily: 'Pretendard JP',
              fontDefinitions: [
                { path: regular, weight: 400 },
                { path: bold, weight: 700 },
              ],
            },
          ],
        },
      },
    ],
  ],
} satisfies ExpoConfig;
