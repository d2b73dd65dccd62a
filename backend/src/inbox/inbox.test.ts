import { randomUUID } from 'node:crypto';
import { RowSeal } from '../ledger/row-seal';
import { card, entry } from '../testing/rows';
import { useBackend } from '../testing/test-backend';
import { TestUser } from '../testing/test-user';
import { INBOX_LIMIT } from './inbox-keys.service';

const backend = useBackend();

const mail = (shop, amount, method = '1回') =>
  `カード名称：テストカード\n■利用日: 2025/03/14\n■利用先: ${shop}\n■支払方法: ${method}\n■利用金額: ${amount} 円`;

async function withInbox() {
  const family = await backend.couple({ home_currency: 'JPY' });
  const { id, key } = await family.partner.call('POST', '/inbox/keys', {});
  const holder = new TestUser(backend, { access_token: key });
  const post = (text) => holder.request('POST', '/inbox', text, { 'content-type': 'text/plain' });
  const outcomes = async (text) => (await post(text)).body.messages.map(({ outcome }) => outcome);
  return { ...family, id, key, holder, post, outcomes };
}

test("a message becomes its member's entry at once, and counts once however often it is sent", async () => {
  const { owner, partner, post, outcomes } = await withInbox();
  const answers = await Promise.all([1, 2, 3].map(() => post(mail('みなと書房', '1,650'))));
  expect(answers[0].body.messages).toMatchObject([{ kind: 'purchase', amount: '1650', merchant: 'みなと書房' }]);
  const entries = await owner.rows('transaction');
  expect(entries).toMatchObject([
    { member_id: partner.id, home_amount: '1650', occurred_on: '2025-03-14', merchant: 'みなと書房', to_review: true },
  ]);

  await owner.edit({ entity: 'transaction', row: entries[0] }, { deleted_at: new Date().toISOString() });
  expect(await outcomes(mail('みなと書房', '1,650'))).toEqual(['repeated']);
});

test('once an entry is given a card, later messages take it, and their installments are split', async () => {
  const { partner, post } = await withInbox();
  const blue = await partner.save(card(partner));
  await post(mail('みなと書房', '1,650'));
  const [first] = await partner.rows('transaction');
  await partner.edit({ entity: 'transaction', row: first }, { card_id: blue.row.id });
  await post(mail('みなと電機', '30,001', '分割3回'));
  const shares = (await partner.rows('transaction')).filter(({ installment_id }) => installment_id);
  expect(shares.map(({ amount, card_id }) => [amount, card_id])).toEqual(
    ['10001', '10000', '10000'].map((amount) => [amount, blue.row.id]),
  );
});

test('a typed purchase is neither doubled nor changed, and an unreadable text is kept sealed', async () => {
  const { owner, outcomes } = await withInbox();
  const typed = await owner.save(entry(owner, { amount: '1650', currency: 'JPY' }));
  expect(await outcomes(mail('みなと書房', '1,650'))).toEqual(['kept']);
  expect(await outcomes('Meet me at the lighthouse')).toEqual(['kept']);
  expect(await outcomes('Meet me at the lighthouse')).toEqual(['repeated']);
  expect(await owner.rows('transaction')).toEqual([typed.row]);
  expect(await owner.rows('kept_message')).toMatchObject([
    { entry_id: typed.row.id, facts: { amount: '1650' } },
    { entry_id: null, text: 'Meet me at the lighthouse' },
  ]);
  expect(JSON.stringify(await backend.query('select * from kept_messages'))).not.toContain('lighthouse');
});

async function withHistory() {
  const inbox = await withInbox();
  const { partner } = inbox;
  const old = (fields) => entry(partner, { currency: 'JPY', occurred_on: '2024-01-05', ...fields });
  const [other, usual] = (await partner.rows('category')).filter(({ kind }) => kind === 'expense');
  const blue = await partner.save(card(partner));
  const message = { key: randomUUID(), card: 'テストカード', months: null, partial: false };
  await partner.save(
    ...Array.from({ length: 30 }, () => old({ merchant: 'みなと書房', category_id: other.id })),
    old({ merchant: 'みなと書房', category_id: usual.id, occurred_on: '2024-02-01' }),
    old({ merchant: 'みなと書房', category_id: null, occurred_on: '2024-03-01' }),
    old({ merchant: '花屋', card_id: blue.row.id, message }),
  );
  return { ...inbox, learned: { category_id: usual.id, card_id: blue.row.id } };
}

async function entriesOpenedBy(work) {
  const open = jest.spyOn(RowSeal.prototype, 'open');
  await work();
  const opened = open.mock.calls.filter(([{ entity }]) => entity === 'transaction').length;
  open.mockRestore();
  return opened;
}

test('a message opens only the entries that teach it, and the database cannot tell which entries are alike', async () => {
  const { partner, household, post, learned } = await withHistory();
  expect(await entriesOpenedBy(() => post(mail('みなと書房', '1,650')))).toBeLessThan(10);
  expect((await partner.rows('transaction')).at(-1)).toMatchObject({ amount: '1650', ...learned });
  const stored = await backend.query(`select glance from transactions where household_id = '${household.id}'`);
  const blocks = stored.flatMap(({ glance }) => Buffer.from(glance, 'base64').toString('hex').match(/.{32}/g));
  expect(new Set(blocks).size).toBe(3 * stored.length);
});

test.each([
  ['null', 0],
  [`repeat('!', 64)`, 33],
])('entries whose glance is %s are found all the same', async (glance, stillOpened) => {
  const { partner, household, post, learned } = await withHistory();
  await backend.query(`update transactions set glance = ${glance} where household_id = '${household.id}'`);
  await post(mail('みなと書房', '1,650'));
  expect((await partner.rows('transaction')).at(-1)).toMatchObject({ amount: '1650', ...learned });
  expect(await entriesOpenedBy(() => post(mail('みなと書房', '900')))).toBeLessThan(stillOpened + 10);
});

test('a key opens nothing else, is not stored, and is no access token', async () => {
  const { partner, key, holder } = await withInbox();
  for (const path of ['/sync', '/me', '/inbox/keys'])
    expect(await holder.outcome('GET', path)).toBe('401 unauthorized');
  expect(await partner.outcome('POST', '/inbox', {})).toBe('401 unauthorized');
  expect(JSON.stringify(await backend.query('select * from inbox_keys'))).not.toContain(key);
  expect(JSON.stringify(await partner.call('GET', '/inbox/keys'))).not.toContain(key);
});

test('a key ends when its member revokes it or leaves, and no one else can revoke it', async () => {
  const { owner, partner, id, post } = await withInbox();
  expect(await owner.outcome('DELETE', `/inbox/keys/${id}`)).toBe('404 not_found');
  await partner.call('DELETE', `/inbox/keys/${id}`);
  expect((await post(mail('店', '1'))).status).toBe(401);

  const other = await withInbox();
  await other.partner.call('DELETE', `/households/current/members/${other.partner.id}`);
  await other.partner.createHousehold();
  expect((await other.post(mail('店', '1'))).status).toBe(401);
});

test('empty, oversized and too frequent requests are refused', async () => {
  const { partner, holder, post } = await withInbox();
  expect((await post(' \n')).status).toBe(400);
  expect(await holder.outcome('POST', '/inbox', { text: 'a' })).toBe('400 bad_request');
  expect((await post('a'.repeat(50_001))).status).toBe(413);
  expect((await post('a'.repeat(200_000))).status).toBe(413);
  expect(await partner.outcome('POST', '/inbox/keys', { time_zone: 'Mars/Base' })).toMatch(/^4/);
  await backend.query(`update attempts set count = ${INBOX_LIMIT.attempts}`);
  expect((await post(mail('店', '1'))).status).toBe(429);
  expect(await partner.rows('transaction')).toEqual([]);
});
