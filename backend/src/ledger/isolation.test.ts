import { ENTITIES } from '@family-ledger/core';
import { eq, getTableName, sql } from 'drizzle-orm';
import { faultCode } from '../common/faults';
import { rowsOf } from '../database/connection';
import { entry, furnish } from '../testing/rows';
import { useBackend } from '../testing/test-backend';
import { change } from '../testing/test-user';
import { ENTITY_TABLES, ledgers } from './ledger.schema';
import { MemberLedgers } from './member-ledgers';

const backend = useBackend();
const DENIED = '42501';
let family, stranger, secret, stored;

beforeAll(async () => {
  family = await backend.couple();
  stranger = (await backend.couple()).owner;
  secret = await furnish(family.owner);
  stored = (await family.owner.pull()).changes;
});
afterEach(async () => {
  jest.restoreAllMocks();
  expect((await family.owner.pull()).changes).toEqual(stored);
});

/** Raw SQL on the handle that the user's requests get. A refusal gives its SQLSTATE. */
const queryAs = (user, statement) =>
  backend.app
    .get(MemberLedgers)
    .as({ userId: user.id }, (tx) => rowsOf(tx, sql.raw(statement)))
    .catch(faultCode);

test('anyone outside the household who asks for a known entry gets 404', async () => {
  for (const user of [stranger, await backend.signIn()])
    expect(await user.outcome('GET', `/transactions/${secret.row.id}`)).toBe('404 not_found');
  expect(await backend.anonymous.outcome('GET', `/transactions/${secret.row.id}`)).toBe('401 unauthorized');
});

test.each(ENTITIES)('a stranger can neither read nor overwrite a %s', async (entity) => {
  const { row } = stored.find((item) => item.entity === entity);
  expect(JSON.stringify(await stranger.pull())).not.toContain(row.id);
  expect(await stranger.push(change({ entity, row }))).toMatchObject([{ status: 403, rows: [] }]);

  const table = getTableName(ENTITY_TABLES[entity]);
  const theirs = `household_id = '${family.household.id}'`;
  expect(await queryAs(family.partner, `select id from ${table} where ${theirs}`)).toContainEqual({ id: row.id });
  expect(await queryAs(stranger, `select id from ${table} where ${theirs}`)).toEqual([]);
  expect(await queryAs(stranger, `update ${table} set sealed = '' where ${theirs} returning id`)).toEqual([]);
  expect(
    await queryAs(stranger, `insert into ${table} values ('${family.household.id}', '${stranger.id}', 1, '')`),
  ).toBe(DENIED);
});

test("a stranger's row cannot refer to the household's rows, and sharing an id with one changes nothing", async () => {
  const { row } = stored.find(({ entity }) => entity === 'card');
  const results = await stranger.push(change(entry(stranger, { card_id: row.id })), change(entry(family.owner)), {
    ...change(entry(stranger, { id: secret.row.id, amount: '7' })),
    if_absent: true,
  });
  expect(results).toMatchObject([
    { code: 'unknown_reference' },
    { code: 'unknown_reference' },
    { status: 200, rows: [{ row: { amount: '7' } }] },
  ]);
});

test("with the service's own check taken out, the database still gives a stranger nothing", async () => {
  const [head] = await backend.db.select().from(ledgers).where(eq(ledgers.householdId, family.household.id));
  const service = backend.app.get(MemberLedgers);
  jest.spyOn(service, 'headOf').mockResolvedValue(head);
  expect((await family.partner.pull()).changes).toEqual(stored);
  expect((await stranger.pull()).changes).toEqual([]);
  expect(await stranger.outcome('GET', `/transactions/${secret.row.id}`)).toBe('404 not_found');
  const write = service.write({ userId: stranger.id }, async (ledger) => ledger.put(secret));
  expect(await write.catch(faultCode)).toBe(DENIED);
});

test('every table is closed to members, or shows them only their own household', async () => {
  const { household_id } = await stranger.call('GET', '/me');
  for (const { tablename } of await backend.query(`select tablename from pg_tables where schemaname = 'public'`)) {
    const rows = await queryAs(stranger, `select * from ${tablename}`);
    const foreign = rows === DENIED ? [] : rows.filter((row) => row.household_id !== household_id);
    expect({ tablename, foreign }).toEqual({ tablename, foreign: [] });
  }
  expect(await queryAs(stranger, `update memberships set household_id = '${family.household.id}'`)).toBe(DENIED);
});

test('a member who awaits confirmation is a stranger to the database, and cannot confirm themselves', async () => {
  const { partner } = await backend.couple();
  await backend.query(`update memberships set confirmed = false where user_id = '${partner.id}'`);
  expect(await queryAs(partner, 'update memberships set confirmed = true returning user_id')).toEqual([]);
  expect(await queryAs(partner, 'select id from categories')).toEqual([]);
});
