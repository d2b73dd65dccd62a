import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { baseOf } from '@family-ledger/core';
import { Log } from '../common/log';
import { ROWS_PER_PAGE } from '../sync/sync.service';
import { entry } from '../testing/rows';
import { SPEC_RATES, useBackend } from '../testing/test-backend';
import { change, edited } from '../testing/test-user';
import { BackupFolder } from './backup-folder';
import { BackupsService } from './backups.service';
import { DailyBackups } from './daily-backups';
import { RepairsService } from './repairs.service';

const backend = useBackend({ LOG_LEVEL: 'silent' });
const backups = () => backend.app.get(BackupsService);
let owner,
  household,
  good,
  bad,
  files = 0;

beforeAll(() => backend.loadRates(SPEC_RATES));
beforeEach(async () => {
  ({ owner, household } = await backend.couple());
  bad = await owner.save(entry(owner, { note: 'Noodles' }));
  good = await owner.save(entry(owner));
});
afterEach(async () => {
  jest.restoreAllMocks();
  await backend.query('delete from ledgers');
});

const spoil = (table = 'transactions', id = bad.row.id) =>
  backend.query(`update ${table} set sealed = overlay(sealed placing
    case substr(sealed, 30, 1) when 'A' then 'B' else 'A' end from 30) where id = '${id}'`);

async function backUp() {
  const file = join(backend.scratch.folder, `${files++}.backup`);
  return { file, ...(await backups().backUp(file)) };
}

const repairFrom = async ({ file }, options?) =>
  backend.app.get(RepairsService).repair((await backups().inspect()).damaged, file, options);

test('a damaged row is named in the log and to phones, the rest syncs, and a good copy repairs it', async () => {
  const logged = jest.spyOn(backend.app.get(Log), 'error');
  const { next_since } = await owner.pull();
  await spoil();
  expect(await owner.rows('transaction')).toEqual([good.row]);
  expect((await owner.pull(next_since)).damaged).toEqual([{ entity: 'transaction', id: bad.row.id }]);
  expect(logged.mock.calls).toEqual([
    ['damaged row', { household: household.id, table: 'transactions', id: bad.row.id }],
  ]);

  await owner.call('PATCH', '/households/current', { home_currency: 'JPY' });
  await owner.save(bad);
  expect(await owner.rows('transaction')).toMatchObject([
    { home_amount: '1324' },
    { home_amount: '1324', note: 'Noodles' },
  ]);
  expect((await owner.pull()).damaged).toBeUndefined();
});

test('an edit of a damaged row repairs it', async () => {
  await spoil();
  const [result] = await owner.push(
    change({ ...edited(bad, { note: 'Rice' }), fields: ['note'], base: baseOf(bad.row) }),
  );
  expect(result).toMatchObject({ status: 200, rows: [{ row: { note: 'Rice', amount: '12000' } }] });
  expect((await backups().inspect()).damaged).toEqual([]);
});

test('a damaged row in a full page does not end the sync', async () => {
  const changes = Array.from({ length: ROWS_PER_PAGE / 500 }, () =>
    change(...Array.from({ length: 500 }, () => entry(owner))),
  );
  await owner.push(...changes);
  await spoil();
  expect(await owner.rows('transaction')).toHaveLength(ROWS_PER_PAGE + 1);
});

test('a backup says that it holds a damaged row, and an earlier one repairs it in the new currency', async () => {
  const earlier = await backUp();
  await spoil();
  const later = await backUp();
  expect([earlier.damaged, later.damaged]).toEqual([
    [],
    [{ household: household.id, table: 'transactions', id: bad.row.id }],
  ]);
  await owner.call('PATCH', '/households/current', { home_currency: 'JPY' });
  expect(await repairFrom(later)).toEqual(later.damaged);
  expect(await repairFrom(earlier)).toEqual([]);
  expect((await owner.rows('transaction')).at(-1)).toMatchObject({ note: 'Noodles', home_amount: '1324' });
});

test("a copy from before the row's last change is taken only when asked for", async () => {
  const earlier = await backUp();
  await owner.edit(bad, { note: 'Rice' });
  await spoil();
  expect(await repairFrom(earlier)).toHaveLength(1);
  expect(await repairFrom(earlier, { older: true })).toEqual([]);
  expect((await owner.rows('transaction')).at(-1)).toMatchObject({ note: 'Noodles' });
});

test("the daily backup repairs from earlier ones, even the household's own row", async () => {
  const folder = new BackupFolder(backend.scratch.settings.backupDir);
  await backups().backUp(folder.newFile('daily', new Date(2020, 0, 1)));
  await spoil('households', household.id);
  expect(await owner.outcome('POST', '/changes', { changes: [change(entry(owner))] })).toBe('503 unavailable');
  await backend.app.get(DailyBackups).backUpIfDue();
  expect(await owner.rows('household')).toEqual([household]);
  await owner.save(entry(owner));
  rmSync(folder.path, { recursive: true });
});
