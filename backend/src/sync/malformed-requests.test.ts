import { randomUUID } from 'node:crypto';
import { WRITABLE } from '@family-ledger/core';
import fc from 'fast-check';
import { furnish } from '../testing/rows';
import { useBackend } from '../testing/test-backend';
import { change } from '../testing/test-user';

const backend = useBackend();

const awkward = fc.constantFrom(
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '0',
    '-1',
    '1e309',
    '0.001',
    '9'.repeat(40),
    'x'.repeat(5000),
    'KRW',
    'JPY',
    '__proto__',
  ],
  ...['2025-02-30', '1900-01-01', '2999-12-31', '2999-12-31T23:59:59-23:59', '1900-01-01T00:00:00+23:59', randomUUID()],
  ...[null, true, 0, -1, 1.5, 36, 1e308, [], {}, [[]], [null], { length: 1e9 }, { toString: 1 }, { constructor: null }],
);
const value = fc.oneof({ arbitrary: awkward, weight: 3 }, fc.jsonValue({ maxDepth: 3 }), fc.string({ unit: 'binary' }));
const FIELDS = `email language token refresh_token identity_token authorization_code nonce name home_currency
  display_name invite_code changes since wait on constructor __proto__`.split(/\s+/);
const fields = fc.dictionary(fc.constantFrom(...FIELDS), value);
const body = fc.oneof(
  { arbitrary: fields.map((object) => JSON.stringify(object)), weight: 6 },
  fc.json(),
  fc.constantFrom(undefined, '', '{', '{"a":', '['.repeat(5000), `${'{"a":'.repeat(2000)}1${'}'.repeat(2000)}`),
);
const contentType = fc.oneof(
  { arbitrary: fc.constant('application/json'), weight: 8 },
  fc.constantFrom('text/plain', 'application/json; charset=latin9', 'application/x-www-form-urlencoded'),
);
const queryOf = (object) =>
  new URLSearchParams(
    Object.entries(object).map(([k, v]) => [k, typeof v === 'string' ? v.slice(0, 99) : JSON.stringify(v)]),
  );

test('no route answers a malformed request with a 500', async () => {
  const { paths } = await backend.anonymous.call('GET', '/docs-json');
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => [method, path]),
  );
  expect(routes.length).toBeGreaterThan(15);
  const id = fc.constantFrom(randomUUID(), 'x', '%00', '%E0%A4%A', "'%20or%201=1");

  for (const [method, path] of routes) {
    const { owner } = await backend.couple();
    const loner = await backend.signIn();
    const requests = fc.record({ signedInAlone: fc.boolean(), id, fields, body, contentType });
    const property = fc.asyncProperty(requests, async (sent) => {
      const url = `${path.replace(/{.*}/, sent.id)}?${queryOf(sent.fields)}`;
      const user = sent.signedInAlone ? loner : owner;
      const headers = { 'content-type': sent.contentType };
      const answer = await user.request(method.toUpperCase(), url, method === 'get' ? undefined : sent.body, headers);
      const isAppleOff = answer.body.code === 'apple_failed';
      expect({ path, failed: answer.status >= 500 && !isAppleOff }).toEqual({ path, failed: false });
      if (answer.status >= 400) expect(answer.body).toMatchObject({ status: answer.status, code: expect.any(String) });
    });
    await fc.assert(property, { numRuns: process.env.TEST_FULL ? 40 : 12 });
  }
});

test('a good row with any fields spoiled is refused or stored, and the ledger stays usable', async () => {
  const { owner } = await backend.couple();
  await furnish(owner, { amount: '1000', currency: 'JPY' });
  const good = (await owner.pull()).changes.filter(({ entity, row }) => entity in WRITABLE && !row.translation_key);
  const spoiled = fc.constantFrom(...good).chain(({ entity, row }) => {
    const others = fc.constantFrom(...good.flatMap((item) => Object.values(item.row)));
    const edits = fc.dictionary(fc.constantFrom(...Object.keys(row)), fc.oneof(value, others), { maxKeys: 2 });
    return edits.map((edit) => ({ entity, row: { ...row, updated_at: undefined, ...edit } }));
  });
  const changes = fc.oneof(
    { arbitrary: fc.array(spoiled, { minLength: 1, maxLength: 2 }).map((rows) => change(...rows)), weight: 8 },
    fc.record({ change_id: fc.oneof(fc.uuid(), value), if_absent: value, rows: fc.array(fc.oneof(spoiled, value)) }),
    value,
  );
  const statuses = new Set();
  const property = fc.asyncProperty(fc.array(changes, { minLength: 20, maxLength: 20 }), async (batch) => {
    const results = await owner.push(...batch);
    expect(results).toHaveLength(batch.length);
    for (const { status } of results) statuses.add(status);
  });
  // Chance alone seldom makes a row that is older than the stored one.
  const { entity, row } = good.find((item) => item.entity === 'trip');
  const stale = change({ entity, row: { ...row, name: 'Stale', updated_at: '2000-01-01T00:00:00.000Z' } });
  await fc.assert(property, { numRuns: process.env.TEST_FULL ? 100 : 40, examples: [[[stale]]] });

  expect([...statuses].sort()).toEqual([200, 403, 409, 422]);
  expect(await owner.outcome('PATCH', '/households/current', { home_currency: 'USD' })).toBe('200');
  expect(await owner.outcome('GET', '/sync')).toBe('200');
});
