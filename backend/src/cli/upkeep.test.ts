import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { BackupsService } from '../backup/backups.service';
import { freePort } from '../common/testing/loopback';
import { entry } from '../testing/rows';
import { useScratch } from '../testing/scratch';
import { TestBackend } from '../testing/test-backend';
import { command, refusal, useServers } from './testing/processes';

const serve = useServers();
const newScratch = useScratch();

test('rates are imported whether or not the server is running', async () => {
  const { env, folder } = await newScratch();
  const importCsv = (rows, ...options) => {
    writeFileSync(join(folder, 'rates.csv'), `Date,KRW,JPY\n${rows}`);
    return command(env, 'rates', 'import', join(folder, 'rates.csv'), ...options);
  };
  expect((await importCsv('2025-01-09,1400,150')).stdout).toBe(
    'Loaded rates for 2 currencies against the euro: 2025-01-09.\n',
  );

  const { url } = await serve(env);
  const ratesOn = async (day) => (await (await fetch(`${url}/rates?on=${day}`)).json()).rates;
  expect(await ratesOn('2025-01-10')).toEqual({ KRW: 1400, JPY: 150 });
  expect((await importCsv('2025-01-13,1460,161\n2025-01-10,1450,160')).stdout).toContain(
    '2 days, 2025-01-10 to 2025-01-13',
  );
  expect(await importCsv('2025-01-10,9,9\n2025-01-14,oops,1')).toEqual(refusal('At line 3: KRW is "oops"'));
  expect(await importCsv('2025-01-14,1450,0.16')).toEqual(refusal('JPY is 0.16 on 2025-01-14, far from 161'));
  expect(await importCsv('2072-01-14,1450,160', '--allow-jumps')).toEqual(refusal('dated in the future'));
  expect(await ratesOn('2025-01-10')).toEqual({ KRW: 1450, JPY: 160 });

  await importCsv('2025-01-11,1450,400', '--allow-jumps');
  expect(await ratesOn('2025-01-11')).toEqual({ KRW: 1450, JPY: 400 });
  expect((await command(env, 'rates', 'remove', '2025-01-11')).stdout).toContain('Removed the rates of 2025-01-11');
  expect(await ratesOn('2025-01-11')).toEqual({ KRW: 1450, JPY: 160 });
  expect(await command(env, 'rates', 'remove', '2025-01-11')).toEqual(refusal('There are no rates of 2025-01-11'));
});

test('a backup made beside the running server restores elsewhere', async () => {
  const { env, folder } = await newScratch();
  const file = join(folder, 'ledger.backup');
  const owner = await (await serve(env)).owner();
  await owner.spend({ amount: '12000', note: 'Noodles' });
  expect((await command(env, 'backup', file)).stdout).toContain('Backed up 1 household and 1 entry');
  expect(await command(env, 'backup', file)).toEqual(refusal('a backup never replaces another'));
  expect(await command(env, 'restore', file, '--replace')).toEqual(refusal('Another process'));

  const other = await newScratch({ LEDGER_KEY: env.LEDGER_KEY });
  expect((await command(other.env, 'restore', file)).stdout).toContain('Restored 1 household and 1 entry');
  const again = await (await serve(other.env)).signIn(owner.email);
  expect(await again.rows('transaction')).toMatchObject([{ note: 'Noodles' }]);
});

test('a mistyped DATA_DIR is refused, and nothing is created', async () => {
  const { env, folder } = await newScratch();
  const DATA_DIR = join(folder, 'mistyped');
  const file = join(folder, 'ledger.backup');
  expect(await command({ LEDGER_KEY: env.LEDGER_KEY, DATA_DIR }, 'backup', file)).toEqual(
    refusal('There is no database'),
  );
  const LEDGER_KEY_FILE = join(folder, 'ledger.key');
  writeFileSync(join(folder, 'rates.csv'), 'Date,JPY\n2025-01-10,160');
  expect(await command({ LEDGER_KEY_FILE, DATA_DIR }, 'rates', 'import', join(folder, 'rates.csv'))).toEqual(
    refusal('There is no database'),
  );
  expect([DATA_DIR, file, LEDGER_KEY_FILE].filter(existsSync)).toEqual([]);
});

test('a database that no server has used gives no backup', async () => {
  const { env, folder } = await newScratch();
  const file = join(folder, 'ledger.backup');
  expect(await command(env, 'backup', file)).toEqual(refusal('There is no database'));
  expect(existsSync(file)).toBe(false);
});

test("a backup is refused to someone without the running server's key", async () => {
  const { env, folder } = await newScratch();
  const LEDGER_KEY_FILE = join(folder, 'ledger.key');
  const file = join(folder, 'ledger.backup');
  await serve(env);
  const otherKey = (await command({}, 'key', 'new')).stdout;
  for (const LEDGER_KEY of ['', otherKey])
    expect(await command({ ...env, LEDGER_KEY, LEDGER_KEY_FILE }, 'backup', file)).toEqual(refusal('Set LEDGER_KEY'));
  expect([LEDGER_KEY_FILE, file].filter(existsSync)).toEqual([]);
});

test('rotating a key file keeps the old key for earlier backups, and signs no one out', async () => {
  const { env, folder } = await newScratch({ LEDGER_KEY: '' });
  env.LEDGER_KEY_FILE = join(folder, 'ledger.key');
  const server = await serve(env);
  const owner = await server.owner();
  await server.kill('SIGTERM');
  const oldKey = readFileSync(env.LEDGER_KEY_FILE, 'utf8');

  expect(await command(env, 'key', 'rotate')).toEqual(refusal('NEW_LEDGER_KEY must hold 32 bytes'));
  const NEW_LEDGER_KEY = (await command({}, 'key', 'new')).stdout;
  const { stdout } = await command({ ...env, NEW_LEDGER_KEY }, 'key', 'rotate');
  expect(readFileSync(env.LEDGER_KEY_FILE, 'utf8')).toBe(NEW_LEDGER_KEY);
  expect(readFileSync(/the old one in (.*)\.$/m.exec(stdout)[1], 'utf8')).toBe(oldKey);

  await server.resume();
  expect(await owner.household()).toMatchObject({ name: 'Our home' });
});

test('a database without its key file does not start, and gets no new one', async () => {
  const scratch = await newScratch();
  await TestBackend.on(scratch, (backend) => backend.signIn());
  const LEDGER_KEY_FILE = join(scratch.folder, 'keys/ledger.key');
  const env = { ...scratch.env, LEDGER_KEY: '', LEDGER_KEY_FILE, PORT: await freePort() };
  expect(await command(env, 'serve')).toEqual(refusal('There is a database but no key in'));
  expect(existsSync(join(scratch.folder, 'keys'))).toBe(false);
});

test('check names a damaged row, a backup admits to it, and an earlier backup repairs it', async () => {
  const scratch = await newScratch({ LOG_LEVEL: 'silent', AUTOMATIC_BACKUPS: 'off' });
  const { env, folder } = scratch;
  const { row } = await TestBackend.on(scratch, async (backend) => {
    const { owner } = await backend.couple();
    const saved = await owner.save(entry(owner));
    await backend.app.get(BackupsService).backUp(join(folder, 'good.backup'));
    await backend.query(`update transactions set sealed = 'A' || sealed`);
    return saved;
  });
  const named = `household ${row.household_id}, table transactions, id ${row.id}`;
  expect(await command(env, 'check')).toMatchObject({ status: 1, stdout: expect.stringContaining(named) });

  await serve(env);
  expect((await command(env, 'backup', join(folder, 'bad.backup'))).stdout).toContain(`1 damaged row:\n  ${named}`);
  expect((await command(env, 'repair', join(folder, 'good.backup'))).stdout).toBe('Repaired 1 of 1 damaged row.\n');
  expect(await command(env, 'check')).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(
      /Damaged rows: none\n.*\nBackup disk: \d+ MB free.*\nLast backup: .*0 days ago.*\nExchange rates: of 2026-05-28, \d+ days old/,
    ),
  });
});
