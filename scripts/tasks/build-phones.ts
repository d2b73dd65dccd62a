import { runExpo } from '../lib/expo';

/** Bundles the app for both phones and runs its config plugins. Neither step needs a phone SDK. */
export default async function buildPhones(): Promise<void> {
  await runExpo(['config', '--type', 'introspect', '--json']);
  console.log('The config plugins run for iOS and Android.');
  // Hermes' compiler ships no binary for Linux on Arm, and a development build makes its own bytecode anyway.
  await runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--no-bytecode',
    '--output-dir',
    'dist-phones',
  ]);
  console.log('The iOS and Android bundles are in mobile/dist-phones.');
}
