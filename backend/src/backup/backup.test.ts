import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { markOf, upkeepJob } from '../cli/server-jobs';
import { Database } from '../database/database';
import { DatabaseInUse } from '../database/database-in-use';
import { LongWork } from '../ledger/long-work';
import { entry, furnish } from '../testing/rows';
import { useScratch } from '../testing/scratch';
import { SPEC_RATES, TestBackend, useBackend } from '../testing/test-backend';
import { change } from '../testing/test-user';
import { BACKED_UP } from './backed-up-tables';
import { BackupsService } from './backups.service';
import { snapshotOf } from './chunks';
import { restoreBackup } from './restore';
import { writeBackup } from './write-backup';

const source = useBackend();
const newScratch = useScratch();
const withSourceKey = () => newScratch({ LEDGER_KEY: source.scratch.env.LEDGER_KEY });
const ledgerRows = ({ changes }) => changes.filter(({ entity }) => entity !== 'household' && entity !== 'member');
let family, before, file;

beforeAll(async () => {
  await source.loadRates(SPEC_RATES);
  family = await source.couple();
  await furnish(family.owner, { note: 'anniversary surprise' });
  for (let batch = 0; batch < 3; batch++)
    await family.owner.save(...Array.from({ length: 400 }, () => entry(family.owner)));
  before = await family.owner.pull();
  file = join(source.scratch.folder, 'family.backup');
  const contents = await source.app.get(BackupsService).backUp(file);
  expect(contents).toMatchObject({ households: 1, entries: 1204, damaged: [] });
});

test('a backup covers every table but those of sessions, keys, uploads and attempts, and shows nothing of them', async () => {
  const tables = await source.query(`select tablename from pg_tables where schemaname = 'public' order by 1`);
  const leftOut = tables.map(({ tablename }) => tablename).filter((name) => !BACKED_UP.has(name));
  expect(leftOut).toEqual(['attempts', 'import_files', 'inbox_keys', 'sessions', 'sign_in_links']);
  expect(readFileSync(file, 'utf8')).not.toMatch(new RegExp(`anniversary|transactions|${family.household.id}`));
});

test('a restore brings back the ledger, under a new epoch, with sessions ended and members to confirm', async () => {
  const target = await withSourceKey();
  expect(await restoreBackup(target.settings, file)).toMatchObject({ households: 1, entries: 1204, damaged: [] });
  await TestBackend.on(target, async (backend) => {
    expect(await family.owner.at(backend).outcome('GET', '/sync')).toBe('401 unauthorized');
    const owner = await backend.signIn(family.owner.email);
    const partner = await backend.signIn(family.partner.email);
    const after = await owner.pull();
    expect(ledgerRows(after)).toEqual(ledgerRows(before));
    expect(after.epoch).not.toBe(before.epoch);
    expect(await owner.call('GET', '/rates')).toEqual(SPEC_RATES);
    await expect((await backend.signIn()).join(family.household)).rejects.toThrow('invite_not_found');

    const confirm = `/households/current/members/${partner.id}/confirm`;
    expect((await owner.rows('member')).map((member) => member.awaiting_confirmation)).toEqual([false, true]);
    for (const request of [
      ['GET', '/sync?wait=3000'],
      ['POST', '/changes', { changes: [change(entry(partner))] }],
      ['POST', confirm],
    ])
      expect(await partner.outcome(...request)).toBe('403 awaiting_confirmation');
    expect(await owner.call('POST', confirm)).toMatchObject({ awaiting_confirmation: false });
    expect(ledgerRows(await partner.pull())).toEqual(ledgerRows(before));
  });
});

test('a database in use or with accounts is not replaced unasked, and no bad file changes it', async () => {
  const target = await withSourceKey();
  const restore = (from, options?, settings = target.settings) => restoreBackup(settings, from, options);
  const { owner } = await TestBackend.on(target, async (backend) => {
    await expect(restore(file, { replace: true })).rejects.toThrow(DatabaseInUse);
    return backend.couple();
  });
  await expect(restore(file)).rejects.toThrow('not empty');

  const otherKey = { ...target.settings, masterKey: randomBytes(32) };
  await expect(restore(file, { replace: true }, otherKey)).rejects.toThrow('another key');
  const lines = readFileSync(file, 'utf8').trimEnd().split('\n');
  const bad = join(target.folder, 'bad.backup');
  await expect(restore(bad, { replace: true })).rejects.toThrow('Cannot read');
  for (const [badLines, reason] of [
    [lines.slice(0, -1), 'damaged or incomplete'],
    [lines.toSpliced(-3, 1), 'damaged or incomplete'],
    [lines.with(0, lines[0].replace(' 1 ', ' 2 ')), 'newer'],
    [['date,amount'], 'is not a Family Ledger backup'],
  ]) {
    writeFileSync(bad, badLines.join('\n'));
    await expect(restore(bad, { replace: true })).rejects.toThrow(reason);
  }
  const outcome = () => TestBackend.on(target, (backend) => owner.at(backend).outcome('GET', '/sync'));
  expect(await outcome()).toBe('200');

  await restore(file, { replace: true });
  expect(await outcome()).toBe('401 unauthorized');
});

test('a backup never replaces a file, and is not written under a key that could not open the ledger', async () => {
  const target = await withSourceKey();
  await restoreBackup(target.settings, file);
  const backUp = (settings, backupFile) => upkeepJob(settings, { backupFile, keyMark: markOf(settings.masterKey) });
  await expect(backUp(target.settings, file)).rejects.toThrow('exists');
  const otherKey = { ...target.settings, masterKey: randomBytes(32) };
  await expect(backUp(otherKey, join(target.folder, 'a.backup'))).rejects.toThrow("not this database's key");
  await backUp(target.settings, join(target.folder, 'b.backup'));
  expect(readdirSync(target.folder).filter((name) => name.includes('backup'))).toEqual(['b.backup']);
});

test('a snapshot that catches long work half-way restores with all of it', async () => {
  const { owner } = await source.couple();
  await owner.save(entry(owner));
  const { settings, folder } = source.scratch;
  const longWork = source.app.get(LongWork);
  const halfWay = join(folder, 'half-way.backup');
  const snapshot = snapshotOf((work) => source.app.get(Database).transaction(work));
  await longWork.run({ userId: owner.id }, 'import', async (job) => {
    await job.finish(async (ledger) => {
      for (const row of await ledger.all('transaction')) ledger.edit('transaction', row, { note: 'Staged' });
    });
    await writeBackup(halfWay, settings.masterKey, snapshot);
  });
  const target = await withSourceKey();
  await restoreBackup(target.settings, halfWay);
  const rows = await TestBackend.on(target, async (backend) => (await backend.signIn(owner.email)).rows('transaction'));
  expect(rows).toMatchObject([{ note: 'Staged' }]);
});
