import { createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { newRow } from '@family-ledger/core';
import { furnish } from '../testing/rows';
import { onPostgres } from '../testing/scratch';
import { useBackend } from '../testing/test-backend';
import { RowSeal } from './row-seal';

const backend = useBackend();
const newKey = () => createSecretKey(randomBytes(32));

test('a sealed row opens only unchanged, in its own place, with its own key', () => {
  const household_id = randomUUID();
  const id = randomUUID();
  const key = newKey();
  const item = { entity: 'card', row: newRow('card', { id, household_id, name: 'Blue' }) };
  const seal = new RowSeal(household_id, key);
  const stored = { entity: 'card', id, sealed: seal.seal(item) };
  expect(seal.open(stored)).toEqual(item);
  expect(seal.seal(item)).not.toBe(stored.sealed);

  const flipped = Buffer.from(stored.sealed, 'base64').map((byte, index) => (index === 20 ? byte ^ 1 : byte));
  for (const moved of [{ id: randomUUID() }, { entity: 'trip' }, { sealed: flipped.toString('base64') }])
    expect(seal.open({ ...stored, ...moved })).toBeUndefined();
  for (const other of [new RowSeal(randomUUID(), key), new RowSeal(household_id, newKey())])
    expect(other.open(stored)).toBeUndefined();
});

/** A server's files may be on another machine, so it is asked for them. */
async function databaseFiles() {
  await backend.query('checkpoint');
  if (onPostgres) {
    const rows = await backend.query(`select pg_read_binary_file(pg_relation_filepath(oid)) as bytes from pg_class
      where relnamespace in ('public'::regnamespace, 'pg_toast'::regnamespace)`);
    return rows.map(({ bytes }) => bytes);
  }
  const { dataDir } = backend.scratch.settings;
  const paths = readdirSync(dataDir, { recursive: true }).map((name) => join(dataDir, name));
  return paths.filter((path) => statSync(path).isFile()).map((path) => readFileSync(path));
}

test("notes, names, amounts, dates, addresses, invite codes and the key are not in the database's files", async () => {
  const { owner, household } = await backend.couple({ name: 'The Marzipan House', display_name: 'Wilhelmina' });
  const fields = { note: 'anniversary surprise 결혼기념일', amount: '876543219', occurred_on: '2024-08-17' };
  const { row } = await furnish(owner, fields);
  const files = await databaseFiles();
  const isStored = (text) => files.some((bytes) => bytes.includes(text));

  expect(isStored(Buffer.from(row.id.replaceAll('-', ''), 'hex'))).toBe(true);
  const { masterKey } = backend.scratch.settings;
  const secrets = [...Object.values(fields), 'Marzipan', 'Wilhelmina', owner.email, household.invite_code];
  expect([...secrets, masterKey, masterKey.toString('base64')].filter(isStored)).toEqual([]);
});
