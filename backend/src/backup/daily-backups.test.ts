import fs from 'node:fs';
import { basename, join } from 'node:path';
import { eachDayOfInterval } from 'date-fns';
import { Log } from '../common/log';
import { MEGABYTE } from '../database/data-disk';
import { useBackend } from '../testing/test-backend';
import { BackupFolder } from './backup-folder';
import { DailyBackups } from './daily-backups';

const backend = useBackend({ LOG_LEVEL: 'silent' });
const backUpIfDue = () => backend.app.get(DailyBackups).backUpIfDue();
let folder;

const stored = () => folder.newestFirst().map((file) => basename(file).slice(7, 17));
const leave = (kind, day) => fs.writeFileSync(folder.newFile(kind, day), '');

beforeEach(() => {
  folder = new BackupFolder(backend.scratch.settings.backupDir);
  fs.rmSync(folder.path, { recursive: true, force: true });
  backend.app.get(DailyBackups).failedAt = -Infinity;
});
afterEach(() => jest.restoreAllMocks());

test('one backup a day is made from the first household on, and only the owner sees when', async () => {
  await backUpIfDue();
  expect(stored()).toEqual([]);
  const { owner, partner } = await backend.couple();
  expect(await owner.call('GET', '/households/current/backup')).toEqual({ last_backup_at: null, automatic: true });
  await backUpIfDue();
  await backUpIfDue();
  expect(stored()).toHaveLength(1);
  expect(await owner.call('GET', '/households/current/backup')).toMatchObject({ last_backup_at: expect.any(String) });
  expect(await partner.outcome('GET', '/households/current/backup')).toBe('403 owner_only');
});

test("seven days, the first of six months and three upgrades are kept, and no one else's file is touched", () => {
  for (const day of eachDayOfInterval({ start: new Date(2025, 0, 20), end: new Date(2025, 7, 3) })) leave('daily', day);
  for (const year of [2020, 2021, 2022, 2023]) leave('before-upgrade', new Date(year, 0, 1));
  fs.writeFileSync(join(folder.path, 'ledger-2019-01-01.backup'), '');
  folder.prune(folder.newestFirst()[0]);
  expect(stored().reverse()).toEqual([
    ...['2021-01-01', '2022-01-01', '2023-01-01'],
    ...['03', '04', '05', '06', '07'].map((month) => `2025-${month}-01`),
    ...['07-28', '07-29', '07-30', '07-31', '08-01', '08-02', '08-03'].map((day) => `2025-${day}`),
  ]);
  expect(fs.readdirSync(folder.path)).toContain('ledger-2019-01-01.backup');
});

test.each([
  [
    'would leave too little room',
    'no room',
    () => jest.spyOn(fs, 'statfsSync').mockReturnValue({ bavail: 99, bsize: MEGABYTE }),
  ],
  ['does not read back', 'damaged or incomplete', dropThirdLine],
])('a backup that %s leaves no file, and no older one goes', async (_, advice, fault) => {
  await backend.couple();
  for (let day = 1; day <= 20; day++) leave('daily', new Date(2025, 0, day));
  const failures = jest.spyOn(backend.app.get(Log), 'failure');
  await fault();
  await backUpIfDue();
  expect(failures.mock.calls.map(([, error]) => error.message)).toEqual([expect.stringContaining(advice)]);
  expect(fs.readdirSync(folder.path)).toHaveLength(20);
});

async function dropThirdLine() {
  const handle = await fs.promises.open(__filename);
  const { appendFile } = Object.getPrototypeOf(handle);
  let lines = 0;
  jest.spyOn(Object.getPrototypeOf(handle), 'appendFile').mockImplementation(async function (line) {
    if (++lines !== 3) await appendFile.call(this, line);
  });
  await handle.close();
}
