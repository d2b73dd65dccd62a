import { run, TaskError } from '../lib/commands';
import { runExpo } from '../lib/expo';

interface ManifestNode {
  $: Record<string, string>;
}

/** The native projects' settings, as the config plugins would write them. */
interface NativeSettings {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: { manifest: { manifest: Record<'application' | 'uses-permission', ManifestNode[]> } };
}

const ANDROID_PERMISSIONS = /\.(INTERNET|VIBRATE|USE_BIOMETRIC|USE_FINGERPRINT)$/;

interface Introspected {
  ios: { usesAppleSignIn: boolean };
  android: { versionCode: number };
  _internal: { modResults: NativeSettings };
}

/** The classes that iOS will call at launch. */
async function launchSubscribers(): Promise<string> {
  const autolinking = require.resolve('expo/bin/autolinking');
  return run(process.execPath, [autolinking, 'resolve', '--platform', 'apple', '--json'], {
    cwd: 'mobile',
    quiet: true,
  });
}

function unmetNeeds(config: Introspected, subscribers: string): string[] {
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const application = manifest.application[0]?.$ ?? {};
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  const needs = {
    'iOS opens sign-in links': JSON.stringify(ios.infoPlist.CFBundleURLTypes).includes('"familyledger"'),
    'iOS adopts the scene life cycle': 'UIApplicationSceneManifest' in ios.infoPlist,
    'iOS asks for Apple sign-in only when told to':
      'com.apple.developer.applesignin' in ios.entitlements === config.ios.usesAppleSignIn,
    'iOS keeps the ledger out of backups': subscribers.includes('"BackupExclusionSubscriber"'),
    'iOS explains the home network': 'NSLocalNetworkUsageDescription' in ios.infoPlist,
    'Both have a build number': ios.infoPlist.CFBundleVersion === String(config.android.versionCode),
    'iOS explains Face ID': 'NSFaceIDUsageDescription' in ios.infoPlist,
    'iOS offers a per-app language': 'CFBundleLocalizations' in ios.infoPlist,
    'Android opens sign-in links': JSON.stringify(manifest).includes('"android:scheme":"familyledger"'),
    'Android offers a per-app language': 'android:localeConfig' in application,
    'Android keeps the ledger out of backups': application['android:allowBackup'] === 'false',
    'Android keeps the ledger out of device transfer': 'android:dataExtractionRules' in application,
    'Android reaches a server on the home network': application['android:usesCleartextTraffic'] === 'true',
    'Android asks for no unused permission': asked.every(({ $ }) => ANDROID_PERMISSIONS.test($['android:name'] ?? '')),
  };
  return Object.entries(needs).flatMap(([need, met]) => (met ? [] : [need]));
}

/** Checks the config plugins and bundles the app for both phones. Neither step needs a phone SDK. */
export default async function buildPhones(): Promise<void> {
  const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
  const unmet = unmetNeeds(config, await launchSubscribers());
  if (unmet.length > 0) throw new TaskError(`With this app config, these no longer hold: ${unmet.join('; ')}.`);
  console.log('The config plugins give iOS and Android the settings that the app needs.');

  // Hermes' compiler ships no binary for Linux on Arm, and a development build makes its own bytecode anyway.
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  const minify = process.env.TEST_FULL ? [] : ['--no-minify'];
  await runExpo(['export', ...platforms, ...minify, '--no-bytecode', '--output-dir', 'dist-phones']);
  console.log('The iOS and Android bundles are in mobile/dist-phones.');
}
