import { IdentitiesService } from '../auth/identities.service';
import { card, entry, furnish, rule } from '../testing/rows';
import { useBackend } from '../testing/test-backend';
import { change, edited } from '../testing/test-user';

const backend = useBackend();
const member = (user) => `/households/current/members/${user.id}`;
const memberRow = async (reader, user) => (await reader.rows('member')).find(({ id }) => id === user.id);

async function rowCounts() {
  // The count of an account's writes is left to run out, under a hash.
  await backend.query('delete from attempts');
  const tables = await backend.query(`select tablename from pg_tables where schemaname = 'public' order by 1`);
  const counts = tables.map(({ tablename }) => `select '${tablename}' as name, count(*)::int from ${tablename}`);
  return backend.query(`${counts.join(' union all ')} order by 1`);
}

test('a removed member can neither read, write, nor rejoin with the old code', async () => {
  const { owner, partner, household } = await backend.couple();
  const { row } = await partner.save(entry(partner));
  expect(await owner.outcome('DELETE', member(partner))).toBe('204');

  expect(await partner.outcome('GET', '/sync')).toBe('403 no_household');
  expect(await partner.outcome('GET', `/transactions/${row.id}`)).toBe('404 not_found');
  expect(await partner.outcome('POST', '/changes', { changes: [change(entry(partner))] })).toBe('403 no_household');
  await expect(partner.join(household)).rejects.toThrow('invite_not_found');
  expect(await partner.call('GET', '/me')).toMatchObject({ household_id: null });
  expect(await owner.outcome('DELETE', member(partner))).toBe('404 not_found');
});

test('of writes that race with a removal, none lands after it', async () => {
  const { owner, partner } = await backend.couple();
  const write = () => partner.outcome('POST', '/changes', { changes: [change(entry(partner))] });
  const outcomes = await Promise.all([
    write(),
    owner.outcome('DELETE', member(partner)),
    ...[1, 2, 3, 4, 5].map(write),
  ]);
  expect(['200', '204', '403 no_household']).toEqual(expect.arrayContaining(outcomes));
  const entities = (await owner.pull()).changes.map(({ entity }) => entity);
  expect(entities.slice(entities.lastIndexOf('member'))).not.toContain('transaction');
});

test("a former member's entries stay under their name, and their recurring rules stop", async () => {
  const { owner, partner } = await backend.couple();
  const spent = await partner.save(entry(partner));
  const rent = await partner.save(rule(partner));
  await owner.save(rule(owner));
  expect(await partner.outcome('DELETE', member(partner))).toBe('204');

  expect(await memberRow(owner, partner)).toMatchObject({ display_name: 'Jun', deleted_at: expect.any(String) });
  expect(await owner.rows('transaction')).toEqual([spent.row]);
  expect(await owner.rows('recurring_rule')).toMatchObject([{ active: true }, { id: rent.row.id, active: false }]);
  expect((await owner.edit(spent, { note: 'still ours to edit' })).row.member_id).toBe(partner.id);
});

test('someone who left can join again with the new code, and keeps their cards', async () => {
  const { owner, partner, household } = await backend.couple();
  const blue = await partner.save(card(partner));
  await partner.call('DELETE', member(partner));
  await expect(partner.join(household)).rejects.toThrow('invite_not_found');
  await partner.join((await owner.rows('household'))[0], 'Jun again');
  expect(await memberRow(owner, partner)).toMatchObject({ display_name: 'Jun again', deleted_at: null });
  expect(await partner.push(change(edited(blue, { name: 'Red' })))).toMatchObject([{ status: 200 }]);
});

test('deleting an account replaces the code that its user knew', async () => {
  const { partner, household } = await backend.couple();
  await partner.call('DELETE', '/me');
  await expect((await backend.signIn(partner.email)).join(household)).rejects.toThrow('invite_not_found');
});

test('an owner who has handed the household over is a member, and may go without taking it along', async () => {
  const { owner, partner } = await backend.couple();
  const stranger = (await backend.couple()).partner;
  expect(await partner.outcome('POST', `${member(partner)}/owner`)).toBe('403 owner_only');
  expect(await owner.outcome('POST', `${member(stranger)}/owner`)).toBe('404 not_found');
  expect(await owner.call('POST', `${member(owner)}/owner`)).toMatchObject({ owner_id: owner.id });
  expect(await owner.call('POST', `${member(partner)}/owner`)).toMatchObject({ owner_id: partner.id });
  expect(await memberRow(owner, partner)).toMatchObject({ role: 'owner' });
  expect(await owner.outcome('DELETE', member(partner))).toBe('403 owner_only');

  expect(await owner.outcome('DELETE', '/me')).toBe('204');
  expect(await memberRow(partner, owner)).toMatchObject({ role: 'member', deleted_at: expect.any(String) });
});

test("only the owner sees current members' addresses", async () => {
  const { owner, partner } = await backend.couple();
  const path = '/households/current/members';
  expect(await partner.outcome('GET', path)).toBe('403 owner_only');
  expect(await owner.call('GET', path)).toContainEqual({ user_id: partner.id, email: partner.email });
  await partner.call('DELETE', member(partner));
  expect(await owner.call('GET', path)).toEqual([{ user_id: owner.id, email: owner.email }]);
});

test("an owner cannot remove another household's member", async () => {
  const { owner } = await backend.couple();
  const { partner } = await backend.couple();
  expect(await owner.outcome('DELETE', member(partner))).toBe('404 not_found');
  expect(await partner.outcome('GET', '/sync')).toBe('200');
});

test('an owner with other members can neither leave nor delete their account', async () => {
  const { owner } = await backend.couple();
  const revoke = jest.spyOn(backend.app.get(IdentitiesService), 'revokeSignIns');
  expect(await owner.outcome('DELETE', member(owner))).toBe('409 owner_has_members');
  expect(await owner.outcome('DELETE', '/me')).toBe('409 owner_has_members');
  expect(revoke).not.toHaveBeenCalled();
  expect(await owner.outcome('GET', '/sync')).toBe('200');
});

test('a deleted account has no name in its household, or in one that it left before', async () => {
  const { owner, partner } = await backend.couple();
  const later = await backend.couple();
  await partner.call('DELETE', member(partner));
  await partner.join(later.household);
  expect(await partner.outcome('DELETE', '/me')).toBe('204');
  for (const reader of [owner, later.owner])
    expect(await memberRow(reader, partner)).toMatchObject({ display_name: null, deleted_at: expect.any(String) });
  expect(await partner.outcome('GET', '/me')).toBe('401 unauthorized');
});

test('a sole owner who leaves deletes the household, and one who deletes their account leaves no row', async () => {
  const empty = await rowCounts();
  const owner = await backend.signIn();
  const signedIn = await rowCounts();
  for (const [path, left] of [
    [member(owner), signedIn],
    ['/me', empty],
  ]) {
    await owner.createHousehold();
    await furnish(owner);
    expect(await owner.outcome('DELETE', path)).toBe('204');
    expect(await rowCounts()).toEqual(left);
  }
});
