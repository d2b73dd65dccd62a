import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { EXPORT_CASH_MOVES, EXPORT_HEADINGS, EXPORT_TYPES, isLive, readRow } from '@family-ledger/core';
import { BackupsService } from '../backup/backups.service';
import { restoreBackup } from '../backup/restore';
import { Job } from '../ledger/job';
import { RowSeal } from '../ledger/row-seal';
import { card, entry, trip } from '../testing/rows';
import { useScratch } from '../testing/scratch';
import { SPEC_RATES, TestBackend, useBackend } from '../testing/test-backend';
import { csv } from './testing/files';

// A thread cannot load TypeScript. The command's test runs the built one.
jest.mock('./reading/reading-thread', () => ({
  ReadingThread: class {
    read = require('./reading/read-file').readFile;
    wake() {}
  },
}));

const backend = useBackend({ LOG_LEVEL: 'silent' });
const newScratch = useScratch();
beforeAll(() => backend.loadRates(SPEC_RATES));
afterEach(() => jest.restoreAllMocks());

const upload = async (user, file: Buffer, query = '') =>
  (
    await user.request('POST', `/imports?name=a.csv${query}`, String(file), {
      'content-type': 'application/octet-stream',
    })
  ).body;
const bringIn = async (user, file: Buffer, choices = {}) =>
  user.call('POST', `/imports/${(await upload(user, file)).id}/apply`, choices);
const live = async (user, entity = 'transaction') => (await user.rows(entity)).filter(isLive);
const amounts = async (user) => (await live(user)).map(({ amount }) => amount).sort();

const statement = (...rows: string[]) =>
  csv(['거래일,가맹점명,금액,매입구분,이용구분,거래통화,해외이용금액', ...rows].join('\n'));
const COFFEE = '2025-03-03,커피집,4000,승인,일시불,,';
const diary = csv(`
  기간,자산,분류,내용,KRW,수입/지출
  2025-03-01,초록카드,🍜 식비,국밥,9000,지출
  2025-03-02,현금,반려동물,사료,21000,지출
  2025-03-03,통장,월급,3월,2000000,수입`);

test('a preview changes nothing, its defaults map names, and undoing takes away all that it made', async () => {
  const { owner, partner } = await backend.couple();
  const before = (await owner.pull()).next_since;
  const preview = await upload(owner, diary);
  expect(preview).toMatchObject({ entries: 3, added: 3, totals: { KRW: { expenses: '30000', income: '2000000' } } });
  expect((await owner.pull(before)).changes).toEqual([]);
  expect(JSON.stringify(await backend.query('select * from import_files'))).not.toMatch(/국밥|a\.csv/);

  const done = await owner.call('POST', `/imports/${preview.id}/apply`, {});
  expect(await owner.call('POST', `/imports/${preview.id}/apply`, {})).toEqual(done);
  expect(await backend.query(`select id from import_files where id = '${preview.id}'`)).toEqual([]);
  const categories = await live(partner, 'category');
  const nameOf = (row) => categories.find(({ id }) => id === row.category_id).name;
  const entries = await live(partner);
  expect(entries.map((row) => [row.merchant, nameOf(row), row.card_id !== null])).toEqual([
    ['국밥', 'Food', true],
    ['사료', '반려동물', false],
    ['3월', 'Salary', false],
  ]);
  for (const row of entries) expect(readRow('transaction', row)).toMatchObject({ member_id: owner.id });
  expect(await partner.call('GET', '/imports')).toEqual({ imports: [done] });

  expect(await partner.outcome('DELETE', `/imports/${done.id}`)).toBe('204');
  expect([await live(owner), await live(owner, 'card')]).toEqual([[], []]);
  expect(await live(owner, 'category')).toHaveLength(categories.length - 1);
  expect(await bringIn(owner, diary)).toMatchObject({ added: 3 });
});

test('overlapping files add each purchase once, and a deleted one stays deleted', async () => {
  const { owner, partner } = await backend.couple();
  expect(await bringIn(owner, statement(COFFEE, COFFEE))).toMatchObject({ added: 2 });
  const [first] = await live(owner);
  await owner.edit({ entity: 'transaction', row: first }, { deleted_at: new Date().toISOString() });
  expect(await bringIn(partner, statement(COFFEE, COFFEE))).toMatchObject({ added: 0, matched: 0 });
  expect(await bringIn(owner, statement(COFFEE, COFFEE, COFFEE))).toMatchObject({ added: 1 });
  expect(await bringIn(owner, statement(COFFEE.replace('03-03', '03-04')))).toMatchObject({ added: 1 });
  expect(await live(owner)).toHaveLength(3);
});

test("the same row on a partner's own card of that issuer is another purchase", async () => {
  const { owner, partner } = await backend.couple();
  await bringIn(owner, statement(COFFEE));
  const cards = [{ name: '신한카드', to: 'new' }];
  expect(await bringIn(partner, statement(COFFEE), { cards })).toMatchObject({ added: 1 });
});

test('a statement matches typed entries one for one, learns their card, and can be told otherwise', async () => {
  const { owner } = await backend.couple();
  const mine = await owner.save(card(owner));
  await owner.save(entry(owner, { amount: '4000', occurred_on: '2025-03-01', card_id: mine.row.id }));
  const file = statement(COFFEE, COFFEE, '2025-03-05,가구점,100000,승인,할부(3개월),,');
  const preview = await upload(owner, file);
  expect(preview).toMatchObject({ added: 2, matched: 1, cards: [{ to: mine.row.id }], duplicates: [{ index: 0 }] });
  expect(await owner.call('POST', `/imports/${preview.id}/preview`, { add_anyway: [0] })).toMatchObject({ added: 3 });

  await owner.call('POST', `/imports/${preview.id}/apply`, {});
  expect(await amounts(owner)).toEqual(['33333', '33333', '33334', '4000', '4000']);
  await owner.call('DELETE', `/imports/${preview.id}`);
  expect([await amounts(owner), await live(owner, 'installment')]).toEqual([['4000'], []]);
});

test("a trip's statement fills in billed amounts, and undoing it brings the estimates back", async () => {
  const { owner } = await backend.couple();
  const mine = await owner.save(card(owner));
  const osaka = await owner.save(trip({ start_on: '2025-03-01', end_on: '2025-03-05', local_currency: 'JPY' }));
  const abroad = { currency: 'JPY', occurred_on: '2025-03-02', card_id: mine.row.id, trip_id: osaka.row.id };
  await owner.save(entry(owner, { ...abroad, amount: '10000' }));
  await owner.save(entry(owner, { ...abroad, amount: '2000' }));
  const file = statement(
    '2025-03-02,HOTEL,92400,승인,일시불,JPY,10000',
    '2025-03-03,RAMEN,18500,승인,일시불,,',
    '2025-03-03,커피집,18125,승인,일시불,,',
    '2025-03-04,TAXI,9300,승인,일시불,JPY,1000',
  );
  const done = await bringIn(owner, file, { trip_id: osaka.row.id });
  expect(done).toMatchObject({ added: 2, matched: 2, billed: 2 });
  const onTrip = async () =>
    (await live(owner))
      .filter((row) => row.trip_id)
      .map((row) => [row.amount, row.home_amount, row.estimate?.home_amount, row.trip_segment].join(' '))
      .sort();
  expect(await onTrip()).toEqual(['1000 9300  statement', '10000 92400 90625 on_trip', '2000 18500 18125 on_trip']);
  await owner.call('DELETE', `/imports/${done.id}`);
  expect(await onTrip()).toEqual(['10000 90625  on_trip', '2000 18125  on_trip']);
});

test('only the entries that a file could match or learn from are opened', async () => {
  const { owner } = await backend.couple();
  const cafe = (await live(owner, 'category')).find(({ translation_key }) => translation_key === 'cafe');
  await bringIn(owner, csv('이용일,이용가맹점,이용금액,할부개월\n2025-03-04,가구점,100000,3'));
  await owner.save(
    entry(owner, { amount: '4000', occurred_on: '2025-03-06' }),
    entry(owner, { merchant: '커피집', category_id: cafe.id, occurred_on: '2024-01-01' }),
    ...Array.from({ length: 20 }, () => entry(owner, { amount: '4000', occurred_on: '2025-03-07' })),
    ...Array.from({ length: 20 }, () => entry(owner, { amount: '4001', occurred_on: '2025-03-03' })),
  );
  const open = jest.spyOn(RowSeal.prototype, 'open');
  const preview = await upload(owner, statement(COFFEE, COFFEE, '2025-03-05,가구점,100000,승인,할부(3개월),,'));
  expect(open.mock.calls.filter(([{ entity }]) => entity === 'transaction').length).toBeLessThan(10);
  const cards = [{ name: '신한카드', to: (await live(owner, 'card'))[0].id }];
  expect(await owner.call('POST', `/imports/${preview.id}/apply`, { cards })).toMatchObject({ added: 1, matched: 2 });
  expect((await live(owner)).at(-1)).toMatchObject({ amount: '4000', category_id: cafe.id });
});

test('an import is known, and can be undone, after a backup is restored', async () => {
  const { owner } = await backend.couple();
  const done = await bringIn(owner, diary);
  const file = join(backend.scratch.folder, 'family.backup');
  await backend.app.get(BackupsService).backUp(file);
  const target = await newScratch({ LEDGER_KEY: backend.scratch.env.LEDGER_KEY });
  await restoreBackup(target.settings, file);
  await TestBackend.on(target, async (restored) => {
    const again = await restored.signIn(owner.email);
    expect(await again.call('GET', '/imports')).toEqual({ imports: [done] });
    expect(await upload(again, diary)).toMatchObject({ added: 0 });
    expect(await again.outcome('DELETE', `/imports/${done.id}`)).toBe('204');
    expect([await live(again), await live(again, 'card')]).toEqual([[], []]);
  });
});

test('undoing asks first when an entry was edited since', async () => {
  const { owner, partner } = await backend.couple();
  const { id } = await bringIn(owner, diary);
  await partner.edit({ entity: 'transaction', row: (await live(partner))[0] }, { note: 'with Jun' });
  expect(await owner.outcome('DELETE', `/imports/${id}`)).toBe('409 import_edited');
  expect(await live(owner)).toHaveLength(3);
  expect(await owner.outcome('DELETE', `/imports/${id}?edited=discard`)).toBe('204');
  expect(await live(owner)).toEqual([]);
});

test('a row that was matched to an entry comes in once that entry has been undone', async () => {
  const { owner } = await backend.couple();
  const { id } = await bringIn(owner, diary);
  const file = statement('2025-03-01,국밥,9000,승인,일시불,,');
  expect(await bringIn(owner, file)).toMatchObject({ added: 0, matched: 1 });
  await owner.call('DELETE', `/imports/${id}`);
  expect(await bringIn(owner, file)).toMatchObject({ added: 1 });
});

test('a statement checks a withdrawal with its fee, and adds no spending', async () => {
  const { owner } = await backend.couple();
  const paid = { card_id: (await owner.save(card(owner, { name: '신한카드' }))).row.id, occurred_on: '2025-03-03' };
  const abroad = { ...paid, currency: 'JPY', trip_id: (await owner.save(trip())).row.id };
  const withdrawal = entry(owner, { ...abroad, type: 'transfer', amount: '20000', cash_move: 'withdrawal' });
  await owner.save(withdrawal);
  await owner.save(entry(owner, { ...abroad, amount: '220', cash_move: 'fee', cash_move_of: withdrawal.row.id }));
  const file = statement('2025-03-03,SEVEN BANK,202200,승인,일시불,JPY,20220');
  expect(await bringIn(owner, file)).toMatchObject({ added: 0, billed: 1 });
  expect((await live(owner)).map((row) => row.home_amount).sort()).toEqual(['200000', '2200']);
});

test('a question must be answered, and a table is read the same way next time', async () => {
  const { owner } = await backend.couple();
  const { id, questions } = await upload(owner, csv('Wann,Wieviel\n03/04/2025,500'));
  expect(questions).toMatchObject([{ about: 'columns' }]);
  const columns = { date: 0, amount: 1 };
  expect(await owner.outcome('POST', `/imports/${id}/apply`, {})).toBe('422 import_question');
  expect(await owner.outcome('POST', `/imports/${id}/apply`, { columns })).toBe('422 import_question');
  expect(await owner.outcome('POST', `/imports/${id}/apply`, { columns, date_order: 'x' })).toBe('400 invalid_value');
  await owner.call('POST', `/imports/${id}/apply`, { columns, date_order: 'dmy' });
  await bringIn(owner, csv('Wann,Wieviel\n05/06/2025,700'));
  expect((await live(owner)).map((row) => row.occurred_on)).toEqual(['2025-04-03', '2025-06-05']);
});

test('a fault at the last step leaves nothing, and the file can be applied again', async () => {
  const { owner } = await backend.couple();
  const { id } = await upload(owner, diary);
  jest.spyOn(Job.prototype, 'finish').mockRejectedValueOnce(new Error('lost'));
  expect(await owner.outcome('POST', `/imports/${id}/apply`, {})).toBe('500 internal');
  expect([await live(owner), await live(owner, 'card')]).toEqual([[], []]);
  expect(await owner.call('POST', `/imports/${id}/apply`, {})).toMatchObject({ added: 3 });
});

test("a stranger gets nothing of an import, and no file can refer to another household's rows", async () => {
  const { owner } = await backend.couple();
  const stranger = (await backend.couple()).owner;
  const waiting = await upload(owner, statement(COFFEE));
  const { id } = await bringIn(owner, diary);
  expect(await stranger.outcome('POST', `/imports/${waiting.id}/apply`, {})).toBe('404 not_found');
  expect(await stranger.outcome('DELETE', `/imports/${id}`)).toBe('404 not_found');
  expect(await stranger.call('GET', '/imports')).toEqual({ imports: [] });
  const cards = [{ name: '신한카드', to: (await stranger.save(card(stranger))).row.id }];
  expect(await owner.outcome('POST', `/imports/${waiting.id}/apply`, { cards })).toBe('422 unknown_reference');
});

test.each(['en', 'ko', 'ja'])('our export in %s keeps its prices, shares, trips and refunds', async (language) => {
  const { owner, partner } = await backend.couple();
  const bought = randomUUID();
  const share = { amount: '5000', currency: 'JPY', card: 'Green', shareCount: 2, purchaseId: bought, trip: 'Osaka' };
  const cash = { amount: '30000', currency: 'JPY', homeAmount: '270000', trip: 'Osaka' };
  const rows = [
    { ...share, date: '2025-01-31', homeAmount: '45313', shareNumber: 1, id: bought, member: 'Jun' },
    { ...share, date: '2025-02-28', homeAmount: '45312', shareNumber: 2, id: randomUUID(), member: 'Jun' },
    { date: '2025-02-01', type: 'refund', amount: '300', currency: 'KRW', homeAmount: '300', refundOf: bought },
    { ...cash, date: '2025-03-01', type: 'transfer', cashMove: EXPORT_CASH_MOVES.exchange[language] },
  ].map(({ type = 'expense', ...row }) => ({ ...row, type: EXPORT_TYPES[type][language], homeCurrency: 'KRW' }));
  const header = Object.values(EXPORT_HEADINGS).map((heading) => heading[language]);
  const file = csv(
    [header, ...rows.map((row) => Object.keys(EXPORT_HEADINGS).map((column) => row[column]))].join('\n'),
  );

  expect(await bringIn(owner, file)).toMatchObject({ source: 'family_ledger', added: 4 });
  const [first, second, refund, exchange] = await live(owner);
  const [osaka] = await live(owner, 'trip');
  expect(first).toMatchObject({ home_amount: '45313', share_number: 1, member_id: partner.id, trip_id: osaka.id });
  expect(second).toMatchObject({ home_amount: '45312', installment_id: first.id, occurred_on: '2025-02-28' });
  expect(refund).toMatchObject({ type: 'income', refund: true, refund_of: first.id });
  expect(exchange).toMatchObject({ cash_move: 'exchange', home_amount: '270000', trip_id: osaka.id });
  expect(osaka).toMatchObject({ name: 'Osaka', local_currency: 'JPY' });
  expect(await live(owner, 'installment')).toMatchObject([{ id: first.id, total: '10000', months: 2 }]);
  expect(await bringIn(owner, file)).toMatchObject({ added: 0 });
});
