import { availableParallelism } from 'node:os';
import { sideBySide } from '../lib/commands';
import { runJest } from '../lib/jest';
import { buildForTests } from './build';

const EMBEDDED = { DATABASE_URL: undefined };

/** Every test that needs no browser or database server. Arguments go to jest. */
export default async function test(args: string[]): Promise<void> {
  await buildForTests('backend');
  const filter = args.length > 0 ? ['--passWithNoTests', ...args] : [];
  for (const folder of ['core', 'scripts']) await runJest(folder, filter, EMBEDDED);

  // Two at least, because only a worker that is restarted gives back the memory of its databases.
  const workers = `--maxWorkers=${Math.max(2, Math.floor(availableParallelism() / 2))}`;
  process.stderr.write('Testing the backend and the app…\n');
  await sideBySide(
    ['backend', 'mobile'].map((folder) => runJest(folder, [workers, ...filter], EMBEDDED, { atEnd: true })),
  );
}
