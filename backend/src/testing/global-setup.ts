import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Database } from '../database/database';

/** Making an embedded database takes seconds, so tests copy one that is made here. */
export default async function setUp() {
  const folder = (process.env.TEST_FOLDER = mkdtempSync(join(tmpdir(), 'ledger-tests-')));
  if (!process.env.DATABASE_URL) await (await Database.open({ dataDir: join(folder, 'template') })).close();
}
