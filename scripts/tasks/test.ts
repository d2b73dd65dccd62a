import { runJest } from '../lib/jest';
import { buildForTests } from './build';

/** Every test that needs no browser or database server. Arguments go to jest. */
export default async function test(args: string[]): Promise<void> {
  await buildForTests('backend');
  const filter = args.length > 0 ? ['--passWithNoTests', ...args] : [];
  for (const folder of ['core', 'scripts', 'backend', 'mobile'])
    await runJest(folder, filter, { DATABASE_URL: undefined });
}
