import { randomUUID } from 'node:crypto';
import { ENTITIES, MAX_CHANGES_PER_REQUEST, purchaseOf, purchaseRows } from '@family-ledger/core';
import { card, category, entry, furnish, now, purchase, rule, trip } from '../testing/rows';
import { useBackend } from '../testing/test-backend';
import { change, edited } from '../testing/test-user';
import { MAX_ROWS_PER_REQUEST } from './changes.service';

const backend = useBackend();
const HOUR = 3_600_000;
const outcomes = (results) => results.map(({ status, code }) => code ?? status);
const live = (rows) => rows.filter((row) => row.deleted_at === null);

test('a row of every entity reaches the partner exactly as it was stored', async () => {
  const { owner, partner } = await backend.couple();
  const note = '점심 🍜 \u0000 "quoted" \\ \ud800';
  const { row } = await furnish(owner, { note });
  const { changes } = await partner.pull();
  expect(new Set(changes.map(({ entity }) => entity))).toEqual(new Set(ENTITIES));
  expect(changes.at(-1).row).toEqual(row);
  expect(row).toMatchObject({ note, home_amount: '12000', member_id: owner.id, trip_id: null });
  expect(await partner.call('GET', `/transactions/${row.id.toUpperCase()}`)).toEqual(row);
  expect(await partner.rows('trip')).toMatchObject([{ status: 'closed' }]);
});

test('a change sent twice is applied once, and does not undo what came between', async () => {
  const { owner, partner } = await backend.couple();
  const first = change(entry(owner, { note: 'first' }));
  const [{ rows }, again] = await owner.push(first, first);
  expect(again).toEqual({ change_id: first.change_id, status: 200, rows });
  await partner.edit(rows[0], { note: 'second' });
  const { next_since } = await owner.pull();
  expect(await owner.push(first)).toMatchObject([{ status: 200, rows: [{ row: { note: 'second' } }] }]);
  expect((await owner.pull(next_since)).changes).toEqual([]);
});

test('two members may use the same id for their changes', async () => {
  const { owner, partner } = await backend.couple();
  for (const member of [owner, partner]) await member.push({ change_id: '1', rows: [entry(member)] });
  expect(await owner.rows('transaction')).toMatchObject([{ member_id: owner.id }, { member_id: partner.id }]);
});

test('the latest edit wins, whichever arrives last', async () => {
  const { owner, partner } = await backend.couple();
  const saved = await owner.save(entry(owner, { updated_at: now(-3 * HOUR) }));
  await partner.edit(saved, { note: 'later', updated_at: now(-HOUR), member_id: partner.id });
  expect(await owner.push(change(edited(saved, { note: 'earlier', updated_at: now(-2 * HOUR) })))).toMatchObject([
    { status: 409, code: 'newer_edit', rows: [{ row: { note: 'later', member_id: owner.id } }] },
  ]);
});

test('a phone a year ahead does not block the edits of others', async () => {
  const { owner, partner } = await backend.couple();
  const saved = await owner.save(entry(owner, { updated_at: now(365 * 24 * HOUR) }));
  expect((await partner.edit(saved, { note: 'mine', updated_at: now() })).row.note).toBe('mine');
});

test('an invalid change is refused alone, and no part of it is stored', async () => {
  const { owner, household } = await backend.couple();
  const pets = category();
  const lost = category({ name: 'Lost' });
  const results = await owner.push(
    change(pets),
    change(lost, entry(owner, { amount: '0' })),
    change(entry(owner, { category_id: lost.row.id })),
    change({ entity: 'household', row: { ...household, name: 'Taken' } }),
    { rows: [entry(owner)] },
    null,
    { ...change(entry(owner, { category_id: pets.row.id })), change_id: 'any text' },
  );
  const refusals = ['amount_not_positive', 'unknown_reference', 'read_only', 'invalid_value', 'invalid_value'];
  expect(outcomes(results)).toEqual([200, ...refusals, 200]);
  expect((await owner.rows('category')).at(-1).name).toBe('Pets');
  expect(await owner.rows('transaction')).toHaveLength(1);
});

test('a card is edited by its member or the owner, and anyone may pay with it', async () => {
  const { owner, partner } = await backend.couple();
  const owners = await owner.save(card(owner));
  const partners = await partner.save(card(partner));
  const results = await partner.push(
    change(edited(owners, { name: 'Mine' })),
    change(entry(partner, { card_id: owners.row.id })),
  );
  expect(results).toMatchObject([{ status: 403, code: 'keeper_only', rows: [owners] }, { status: 200 }]);
  expect((await owner.edit(partners, { name: 'Red' })).row.name).toBe('Red');
});

test.each(['one request', 'two requests'])(
  'a split into 6, then an offline split into 2, in %s, leaves 2',
  async (how) => {
    const { owner } = await backend.couple();
    const [installment, ...shares] = purchase(owner, await owner.save(card(owner)), 3, { updated_at: now(-HOUR) });
    await owner.save(installment, ...shares);
    const bought = purchaseOf(await owner.rows('transaction'), installment.row);
    const split = (months, updated_at) =>
      change(...purchaseRows({ ...bought.entry, updated_at }, months, now(), bought));
    const splits = [split(6, now(-2000)), split(2, now(-1000))];
    for (const batch of how === 'one request' ? [splits] : splits.map((one) => [one])) await owner.push(...batch);
    expect(live(await owner.rows('transaction')).map((row) => row.home_amount)).toEqual(['6000', '6000']);
  },
);

test('deleting a trip detaches its entries, those of the same request and those that arrive later', async () => {
  const { owner, partner } = await backend.couple();
  const tokyo = await owner.save(trip());
  const onTrip = () => entry(partner, { trip_id: tokyo.row.id, trip_segment: 'lodging', updated_at: now(-HOUR) });
  const before = await partner.save(onTrip());
  const { next_since } = await partner.pull();
  await owner.push(change(onTrip()), change(edited(tokyo, { deleted_at: now() })));
  await partner.save(onTrip());
  const entries = await partner.rows('transaction', next_since);
  expect(entries).toMatchObject(Array(3).fill({ trip_id: null, trip_segment: null, deleted_at: null }));
  expect(entries).toContainEqual({ ...before.row, trip_id: null, trip_segment: null });
});

test('two phones generate one entry for a month, and a deleted month stays deleted', async () => {
  const { owner, partner } = await backend.couple();
  const { row: rent } = await owner.save(rule(owner));
  const month = (occurred_on) => entry(owner, { recurring_id: rent.id, updated_at: rent.updated_at, occurred_on });
  const january = month('2025-01-25');
  const february = month('2025-02-25');
  const generate = (user, item) => user.push({ ...change(item), if_absent: true });
  const [[{ rows }]] = await Promise.all([generate(owner, february), generate(partner, february)]);
  await owner.edit(rows[0], { deleted_at: now() });
  await generate(partner, february);
  await generate(partner, january);
  expect(live(await owner.rows('transaction'))).toMatchObject([{ id: january.row.id }]);
  expect(await owner.rows('recurring_rule')).toEqual([{ ...rent, last_generated: '2025-02-01' }]);
});

test('a request past a limit is refused whole, and one at the limit is taken', async () => {
  const { owner } = await backend.couple();
  const many = (count, rows = 1) =>
    Array.from({ length: count }, () => change(...Array.from({ length: rows }, () => entry(owner))));
  const huge = [{ change_id: randomUUID(), padding: 'x'.repeat(9 << 20) }];
  for (const changes of [many(MAX_CHANGES_PER_REQUEST + 1), many(MAX_ROWS_PER_REQUEST / 100 + 1, 100), huge])
    expect(await owner.outcome('POST', '/changes', { changes })).toBe('413 too_large');
  expect(outcomes(await owner.push(...many(1, 501)))).toEqual(['too_large']);
  expect(await owner.rows('transaction')).toEqual([]);
  expect(new Set(outcomes(await owner.push(...many(MAX_CHANGES_PER_REQUEST))))).toEqual(new Set([200]));
});
