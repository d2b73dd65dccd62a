import { TaskError } from '../lib/commands';
import { runJest } from '../lib/jest';
import { buildForTests } from './build';

export default async function testPostgres(args: string[]): Promise<void> {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) throw new TaskError('Set DATABASE_URL to a PostgreSQL user that may create databases and roles.');
  await buildForTests('backend');
  await runJest('backend', args, { DATABASE_URL });
}
