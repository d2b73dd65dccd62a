import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runTool } from './commands';

/** Stands for the settings that Expo writes into a bundle. */
export function bundledSettings(): string {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return createHash('sha256').update(JSON.stringify(settings.sort())).digest('hex').slice(0, 12);
}

/** Runs the Expo command line in mobile/, with no network use. */
export function runExpo(args: string[]): Promise<string> {
  // Metro caches in the temporary folder, and would reuse modules that have other settings written into them.
  const cache = join(ROOT, '.cache', `metro-${bundledSettings()}`);
  mkdirSync(cache, { recursive: true });
  return runTool('expo', args, {
    cwd: 'mobile',
    quiet: true,
    env: { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: cache, TEMP: cache },
  });
}
