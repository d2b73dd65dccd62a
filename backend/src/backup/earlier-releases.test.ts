import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Database } from '../database/database';
import { entry } from '../testing/rows';
import { onPostgres, useScratch } from '../testing/scratch';
import { TestBackend } from '../testing/test-backend';
import { restoreBackup } from './restore';

// Each folder holds what one release stored, and the rows that it served. Never remake one: add a folder.
const FIXTURES = join(__dirname, 'fixtures');
const LEDGER_KEY = Buffer.alloc(32, 7).toString('base64');
const newScratch = useScratch();

describe.each(readdirSync(FIXTURES))('of release %s', (release) => {
  const path = (name) => join(FIXTURES, release, name);
  const rows = JSON.parse(readFileSync(path('rows.json'), 'utf8'));

  const readAndWrite = (scratch) =>
    TestBackend.on(scratch, async (backend) => {
      const owner = await backend.signIn('owner@example.com');
      const { changes } = await owner.pull();
      await owner.save(entry(owner));
      return changes;
    });

  test('the database is backed up, migrates and opens', async () => {
    const scratch = await newScratch({ LEDGER_KEY });
    const script = `drop schema public, drizzle cascade; create schema public; grant usage on schema public to public;
      ${readFileSync(path('database.sql'), 'utf8')}`;
    await Database.use(scratch.settings, {}, ({ system: { $client } }) =>
      onPostgres ? $client.query(script) : $client.exec(script),
    );
    const { backupDir } = scratch.settings;
    const nowhere = { ...scratch.settings, backupDir: join(path('rows.json'), 'backups') };
    await expect(Database.open(nowhere)).rejects.toThrow('The database was not upgraded');

    const printed = jest.spyOn(process.stdout, 'write').mockReturnValueOnce(true);
    expect(await readAndWrite(scratch)).toMatchObject(rows);
    expect(printed).toHaveBeenCalledWith(expect.stringContaining(`Backed up the database to ${backupDir}`));
    printed.mockRestore();
    const [backup, ...others] = readdirSync(backupDir);
    expect([backup, others]).toEqual([expect.stringContaining('before-upgrade'), []]);
    expect(await restoreBackup(scratch.settings, join(backupDir, backup), { replace: true })).toMatchObject({
      rows: rows.length,
      damaged: [],
    });
  });

  test('the backup restores', async () => {
    const scratch = await newScratch({ LEDGER_KEY });
    await restoreBackup(scratch.settings, path('ledger.backup'));
    const unchanged = ({ entity }) => entity !== 'household' && entity !== 'member';
    expect((await readAndWrite(scratch)).filter(unchanged)).toMatchObject(rows.filter(unchanged));
  });
});

(onPostgres ? test.skip : test)(
  "the embedded database's major version, which existing folders depend on, is 19",
  async () => {
    const { dataDir } = (await newScratch()).settings;
    expect(readFileSync(join(dataDir, 'database/PG_VERSION'), 'utf8').trim()).toBe('19');
  },
);
