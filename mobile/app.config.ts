import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';

import app from './package.json';

// Expo compiles this file alone, not what it imports.
const { PALETTES } = requireTypeScript('./src/theme/tokens.ts', __filename) as typeof import('./src/theme/tokens');
const picture = (name: string) => `./assets/images/${name}.png`;

const applicationId = process.env.APP_ID ?? 'app.familyledger';
const [major = 0, minor = 0, patch = 0] = app.version.split('.').map(Number);
/** A store, and Android itself, take an update only if this has risen. */
const buildNumber = process.env.BUILD_NUMBER ?? String(major * 10_000 + minor * 100 + patch);
const regular = './assets/fonts/PretendardJP-Regular.otf';
const bold = './assets/fonts/PretendardJP-Bold.otf';

const systemText = (name: string, faceId: string, localNetwork: string) => ({
  ios: { CFBundleDisplayName: name, NSFaceIDUsageDescription: faceId, NSLocalNetworkUsageDescription: localNetwork },
  android: { app_name: name },
});

const locales = {
  en: systemText('Family Ledger', 'Face ID unlocks your ledger.', "Reaches your family's server on the home network."),
  ko: systemText('가족 가계부', 'Face ID로 가계부 잠금을 해제해요.', '집 네트워크에 있는 가족 서버에 연결해요.'),
  ja: systemText(
    '家族の家計簿',
    'Face IDで家計簿のロックを解除します。',
    '自宅のネットワークにある家族のサーバーに接続します。',
  ),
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
    buildNumber,
    usesAppleSignIn: process.env.APPLE_SIGN_IN === 'true',
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocalNetworkUsageDescription: locales.en.ios.NSLocalNetworkUsageDescription,
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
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
  extra: { buildNumber },
  plugins: [
    // Android can allow plain http only for named hosts or for all. The app warns before it uses such an address.
    ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: true } }],
    './plugins/release-signing',
    './plugins/apple-sign-in',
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
    // Its backup rules leave out files and databases, also from the transfer to a new phone that `allowBackup` misses.
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: true }],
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
