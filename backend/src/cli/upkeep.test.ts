import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { useScratch } from '../testing/scratch';
import { command, refusal, useServers } from './testing/processes';

const serve = useServers();
const newScratch = useScratch();

test('rates are imported whether or not the server is running', async () => {
  const { env, folder } = await newScratch();
  const importCsv = (rows) => {
    writeFileSync(join(folder, 'rates.csv'), `Date,KRW,JPY\n${rows}`);
    return command(env, 'rates', 'import', join(folder, 'rates.csv'));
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
  expect(await ratesOn('2025-01-10')).toEqual({ KRW: 1450, JPY: 160 });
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

test('a mistyped DATA_DIR gives no empty backup', async () => {
  const { env, folder } = await newScratch();
  const DATA_DIR = join(folder, 'mistyped');
  const file = join(folder, 'ledger.backup');
  expect(await command({ LEDGER_KEY: env.LEDGER_KEY, DATA_DIR }, 'backup', file)).toEqual(
    refusal('There is no database'),
  );
  expect([DATA_DIR, file].filter(existsSync)).toEqual([]);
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
