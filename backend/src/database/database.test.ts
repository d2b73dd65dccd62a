import fs from 'node:fs';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../common/operator-error';
import { entry } from '../testing/rows';
import { onPostgres, useScratch } from '../testing/scratch';
import { TestBackend } from '../testing/test-backend';
import { Database } from './database';
import { DatabaseInUse } from './database-in-use';

const newScratch = useScratch();
const embeddedTest = onPostgres ? test.skip : test;

test('a wrong key is a clear refusal to start, and the right one still opens the ledger', async () => {
  const scratch = await newScratch();
  const { owner, saved } = await TestBackend.on(scratch, async (backend) => {
    const { owner } = await backend.couple();
    return { owner, saved: await owner.save(entry(owner)) };
  });
  const wrong = { settings: { ...scratch.settings, masterKey: randomBytes(32) } };
  await expect(new TestBackend().open(wrong)).rejects.toThrow("LEDGER_KEY is not this database's key");
  expect(await TestBackend.on(scratch, (backend) => owner.at(backend).rows('transaction'))).toEqual([saved.row]);
});

embeddedTest('the embedded database is opened by one backend at a time', async () => {
  const { settings } = await newScratch();
  await Database.use(settings, {}, () => expect(Database.open(settings)).rejects.toThrow(DatabaseInUse));
  await (await Database.open(settings)).close();
});

embeddedTest('every commit is flushed to disk', async () => {
  const { settings } = await newScratch();
  await Database.use(settings, {}, async ({ system }) => {
    const fsync = jest.spyOn(fs, 'fsyncSync');
    for (let commit = 1; commit <= 5; commit++) {
      await system.execute(sql`insert into users (id) values (gen_random_uuid())`);
      expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(commit);
    }
    fsync.mockRestore();
  });
});

embeddedTest('a first start that was killed half-way does not stop the next', async () => {
  const dataDir = join((await newScratch()).folder, 'fresh');
  fs.mkdirSync(join(dataDir, 'database.new'), { recursive: true });
  fs.writeFileSync(join(dataDir, 'database.new/PG_VERSION'), '19');
  await (await Database.open({ dataDir })).close();
  expect(fs.readdirSync(dataDir).sort()).toEqual(['ballast', 'database', 'database.lock']);
});

embeddedTest('a DATA_DIR that cannot be written is named', async () => {
  const dataDir = join((await newScratch()).folder, 'file');
  fs.writeFileSync(dataDir, '');
  await expect(Database.open({ dataDir })).rejects.toThrow(
    new OperatorError(`Cannot write to ${dataDir} (EEXIST). Check DATA_DIR.`),
  );
});
