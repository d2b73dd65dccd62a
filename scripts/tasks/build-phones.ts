import { TaskError } from '../lib/commands';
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

function unmetNeeds({ ios, android }: NativeSettings): string[] {
  const { manifest } = android.manifest;
  const application = manifest.application[0]?.$ ?? {};
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  const needs = {
    'iOS opens sign-in links': JSON.stringify(ios.infoPlist.CFBundleURLTypes).includes('"familyledger"'),
    'iOS may use Apple sign-in': 'com.apple.developer.applesignin' in ios.entitlements,
    'iOS explains Face ID': 'NSFaceIDUsageDescription' in ios.infoPlist,
    'iOS offers a per-app language': 'CFBundleLocalizations' in ios.infoPlist,
    'Android opens sign-in links': JSON.stringify(manifest).includes('"android:scheme":"familyledger"'),
    'Android offers a per-app language': 'android:localeConfig' in application,
    'Android keeps the ledger out of backups': application['android:allowBackup'] === 'false',
    'Android asks for no unused permission': asked.every(({ $ }) => ANDROID_PERMISSIONS.test($['android:name'] ?? '')),
  };
  return Object.entries(needs).flatMap(([need, met]) => (met ? [] : [need]));
}

/** Checks the config plugins and bundles the app for both phones. Neither step needs a phone SDK. */
export default async function buildPhones(): Promise<void> {
  const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
  const unmet = unmetNeeds(config._internal.modResults);
  if (unmet.length > 0) throw new TaskError(`With this app config, these no longer hold: ${unmet.join('; ')}.`);
  console.log('The config plugins give iOS and Android the settings that the app needs.');

  // Hermes' compiler ships no binary for Linux on Arm, and a development build makes its own bytecode anyway.
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  const minify = process.env.TEST_FULL ? [] : ['--no-minify'];
  await runExpo(['export', ...platforms, ...minify, '--no-bytecode', '--output-dir', 'dist-phones']);
  console.log('The iOS and Android bundles are in mobile/dist-phones.');
}
