import { randomUUID } from 'node:crypto';
import { DEFAULT_CATEGORIES, localDay, MAX_MEMBERS, newRow, purchaseRows, toTimestamp } from '@family-ledger/core';
import { Backend } from '../../../../e2e/support/backend';
import { SPEC_RATES } from '@test/family';
import { sendToFake } from '@test/test-phone';
import { FakeBackend } from '@/services/fake/fake-backend';
import { authorize } from './authorize';
import { createHttp, sendThrough } from './http';
import { memberRoutes, signInRoutes } from './routes';

async function fake() {
  const backend = new FakeBackend(randomUUID);
  backend.setRates(SPEC_RATES);
  const mailed = (email, ask) => ask().then(() => backend.accounts.links.get(email));
  return { send: sendToFake(backend), mailed, stop: () => undefined };
}

async function real() {
  const backend = await Backend.start({ rates: [SPEC_RATES] });
  const mailed = async (email, ask) => (await backend.linkPrintedFor(email, ask)).split('#token=')[1];
  return { send: sendThrough(createHttp(backend.url)), mailed, stop: () => backend.stop() };
}

const refused = (request, status, code) => expect(request).rejects.toMatchObject({ status, code });
const change = (rows, fields?) => ({ change_id: randomUUID(), rows, ...fields });
const entryChange = (row, fields?) => change([{ entity: 'transaction', row }], fields);
const rowsOf = (page, entity) => page.changes.filter((item) => item.entity === entity).map(({ row }) => row);

describe.each([
  ['fake', fake],
  ['real', real],
])('the %s backend', (_, start) => {
  let backend;
  beforeAll(async () => (backend = await start()), 180_000);
  afterAll(() => backend.stop());

  async function signIn() {
    const email = `${randomUUID()}@example.com`;
    const routes = signInRoutes(backend.send);
    const link = await backend.mailed(email, () => routes.sendLink({ email, language: 'en' }));
    const tokens = await routes.verifyLink(link);
    const keeper = { read: async () => tokens, write: async () => undefined, expire: async () => undefined };
    const send = authorize(backend.send, keeper);
    return { ...memberRoutes(send), send, email, link, tokens, id: tokens.user_id };
  }

  async function couple() {
    const owner = await signIn();
    const partner = await signIn();
    const household = await owner.createHousehold({ name: 'Home', home_currency: 'KRW', display_name: 'Mina' });
    await partner.joinHousehold({ invite_code: household.invite_code.toLowerCase(), display_name: 'Jun' });
    const now = toTimestamp(Date.now() - 1000);
    const base = () => ({ id: randomUUID(), household_id: household.id, updated_at: now, home_currency: 'KRW' });
    const spent = { type: 'expense', amount: '12000', currency: 'KRW', occurred_on: localDay(new Date()) };
    const entry = (fields?) =>
      newRow('transaction', { ...base(), ...spent, member_id: owner.id, created_at: now, ...fields });
    return {
      owner,
      partner,
      household,
      entry,
      rule: (member_id) =>
        newRow('recurring_rule', {
          ...base(),
          member_id,
          name: 'Rent',
          amount: '700000',
          currency: 'KRW',
          day_of_month: 25,
          start_month: '2025-01-01',
        }),
      card: newRow('card', { ...base(), owner_id: owner.id, name: 'Visa', billing_day: 15 }),
    };
  }

  test('a code signs in another device, which the first can end', async () => {
    const user = await signIn();
    const routes = signInRoutes(backend.send);
    const { code } = await user.devicePass();
    await refused(routes.verifyCode({ email: user.email, code: '00000000' }), 401, 'code_wrong');
    expect(await routes.verifyCode({ email: user.email, code })).toMatchObject({ user_id: user.id });
    await user.endDevice((await user.devices()).find(({ current }) => !current).id);
    expect(await user.devices()).toMatchObject([{ current: true }]);
  });

  test('the owner hands over and is removed, which ends the invitation', async () => {
    const { owner, partner, household } = await couple();
    const invitation = () => signInRoutes(backend.send).invitation(household.invite_code);
    expect(await invitation()).toEqual({ name: 'Home' });
    expect(await owner.memberAddresses()).toContainEqual({ user_id: partner.id, email: partner.email });
    expect(await owner.handOver(partner.id)).toMatchObject({ owner_id: partner.id });
    await refused(owner.handOver(owner.id), 403, 'owner_only');
    await partner.removeMember(owner.id);
    await refused(invitation(), 404, 'invite_not_found');
  });

  test('a link signs in once, and a refresh token works until sign-out', async () => {
    const user = await signIn();
    const { refresh_token } = user.tokens;
    const refresh = () => backend.send({ method: 'post', url: '/auth/refresh', data: { refresh_token } });
    expect(await user.profile()).toEqual({ user_id: user.id, email: user.email, household_id: null });
    await refused(signInRoutes(backend.send).verifyLink(user.link), 401, 'link_expired');
    await refused(backend.send({ url: '/me' }), 401, 'unauthorized');
    expect([await refresh(), await refresh()]).toMatchObject([{ user_id: user.id }, { user_id: user.id }]);
    await signInRoutes(backend.send).signOut(refresh_token);
    await refused(refresh(), 401, 'session_expired');
  });

  test('a new household has its members and the default categories, and a user has one household', async () => {
    const { partner, household } = await couple();
    const page = await partner.pull(null, 0);
    expect(
      rowsOf(page, 'member')
        .map(({ role, display_name }) => `${role} ${display_name}`)
        .sort(),
    ).toEqual(['member Jun', 'owner Mina']);
    expect([rowsOf(page, 'household'), rowsOf(page, 'category').length]).toEqual([
      [household],
      DEFAULT_CATEGORIES.length,
    ]);
    await refused(
      partner.joinHousehold({ invite_code: household.invite_code, display_name: 'J' }),
      409,
      'already_in_household',
    );
    await refused(
      (await signIn()).joinHousehold({ invite_code: '222223', display_name: 'J' }),
      404,
      'invite_not_found',
    );
  });

  test('a held pull answers with the priced entry, and the next has nothing', async () => {
    const { owner, partner, entry } = await couple();
    const { next_since, epoch } = await partner.pull(null, 0);
    const held = partner.pull(next_since, 3000);
    const [result] = await owner.push([entryChange(entry({ amount: '1000', currency: 'JPY' }))]);
    const page = await held.then((early) => (early.changes.length > 0 ? early : partner.pull(next_since, 0)));
    expect(page).toMatchObject({ epoch, has_more: false, changes: result.rows });
    expect(result).toMatchObject({ status: 200, rows: [{ row: { home_amount: '9063' } }] });
    expect(await partner.pull(page.next_since, 1)).toMatchObject({ changes: [], next_since: page.next_since });
  });

  test('each change gets its own answer, and a repeated or generated one changes nothing', async () => {
    const { owner, partner, entry, card } = await couple();
    const row = entry({ note: 'First' });
    const first = entryChange(row);
    await owner.push([first, change([{ entity: 'card', row: card }])]);
    const results = await partner.push([
      entryChange({ ...row, note: 'Older', updated_at: '2020-01-01T00:00:00.000Z' }),
      change([{ entity: 'card', row: { ...card, name: 'Taken' } }]),
      entryChange(entry({ amount: '0' })),
      entryChange({ ...row, note: 'Second' }),
      entryChange({ ...row, note: 'Generated' }, { if_absent: true }),
    ]);
    expect(results.map(({ status, code }) => code ?? status)).toEqual([
      'newer_edit',
      'keeper_only',
      'amount_not_positive',
      200,
      200,
    ]);
    expect(await owner.push([first])).toMatchObject([{ status: 200, rows: [{ row: { note: 'Second' } }] }]);
  });

  test('the winning split decides all the shares', async () => {
    const { owner, entry, card } = await couple();
    const whole = entry({ card_id: card.id });
    await owner.push([
      change([{ entity: 'card', row: card }]),
      ...[6, 2].map((months) => change(purchaseRows(whole, months, whole.updated_at))),
    ]);
    expect(rowsOf(await owner.pull(null, 0), 'transaction').filter((row) => !row.deleted_at)).toMatchObject([
      { amount: '6000' },
      { amount: '6000' },
    ]);
  });

  test('only the owner administers, and a removed member reads, writes and rejoins no more', async () => {
    const { owner, partner, household, entry } = await couple();
    const row = entry();
    await owner.push([entryChange(row)]);
    await refused(partner.regenerateInviteCode(), 403, 'owner_only');
    await refused(owner.removeMember(owner.id), 409, 'owner_has_members');
    await owner.removeMember(partner.id);
    await refused(partner.pull(null, 0), 403, 'no_household');
    await refused(partner.push([entryChange(entry())]), 403, 'no_household');
    await refused(partner.send({ url: `/transactions/${row.id}` }), 404, 'not_found');
    await refused(
      partner.joinHousehold({ invite_code: household.invite_code, display_name: 'J' }),
      404,
      'invite_not_found',
    );
  });

  test("a leaver's recurring rules stop, and no one else's", async () => {
    const { owner, partner, rule } = await couple();
    for (const user of [owner, partner]) await user.push([change([{ entity: 'recurring_rule', row: rule(user.id) }])]);
    await partner.removeMember(partner.id);
    const rules = rowsOf(await owner.pull(null, 0), 'recurring_rule');
    expect(Object.fromEntries(rules.map((row) => [row.member_id, row.active]))).toEqual({
      [owner.id]: true,
      [partner.id]: false,
    });
  });

  test('a full household admits no one until a member goes', async () => {
    const { owner, partner } = await couple();
    const join = async () => {
      const { invite_code } = await owner.regenerateInviteCode();
      return (await signIn()).joinHousehold({ invite_code, display_name: 'Guest' });
    };
    for (let members = 2; members < MAX_MEMBERS; members++) await join();
    await refused(join(), 409, 'household_full');
    await owner.removeMember(partner.id);
    await join();
  });

  test('a household remembers its earlier home currencies', async () => {
    const { owner } = await couple();
    for (const home_currency of ['JPY', 'JPY', 'EUR']) await owner.updateHousehold({ home_currency });
    expect(rowsOf(await owner.pull(null, 0), 'household')).toMatchObject([
      { home_currency: 'EUR', earlier_currencies: [{ currency: 'KRW' }, { currency: 'JPY' }] },
    ]);
  });

  test('the owner sets the day on which months start, and other edits keep it', async () => {
    const { owner, partner } = await couple();
    await refused(partner.updateHousehold({ month_start_day: 25 }), 403, 'owner_only');
    await owner.updateHousehold({ month_start_day: 25 });
    await owner.updateHousehold({ name: 'Ours' });
    expect(rowsOf(await partner.pull(null, 0), 'household')).toMatchObject([{ name: 'Ours', month_start_day: 25 }]);
  });

  test('a new home currency restates the entries, and rates come by day', async () => {
    const { owner, entry } = await couple();
    await owner.push([entryChange(entry())]);
    await owner.updateHousehold({ home_currency: 'JPY' });
    expect(rowsOf(await owner.pull(null, 0), 'transaction')).toMatchObject([{ amount: '12000', home_amount: '1324' }]);
    expect(await owner.rates()).toMatchObject(SPEC_RATES);
    await refused(owner.rates('2020-01-01'), 404, 'rates_missing');
  });
});
