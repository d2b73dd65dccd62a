import fc from 'fast-check';
import { deletionRows, joinShares, purchaseOf, purchaseRows, revisionRows, shareAmounts } from '..';
import { anyPurchase, CARD } from '../testing/arbitraries';
import { card, column, entriesIn, entry, liveEntriesIn, NOW } from '../testing/rows';
import { later, storedLedger } from '../testing/stored-ledger';

const split = (fields, months) => purchaseRows(entry({ card_id: CARD, ...fields }), months, NOW);
const purchaseIn = (rows) => purchaseOf(liveEntriesIn(rows), rows[0].row);

test('100,000 over 3 months is 33,334, 33,333 and 33,333 in consecutive months', () => {
  const shares = entriesIn(split({ amount: '100000', occurred_on: '2028-01-30' }, 3));
  expect(column(shares, 'amount')).toEqual(['33334', '33333', '33333']);
  expect(column(shares, 'occurred_on')).toEqual(['2028-01-30', '2028-02-29', '2028-03-30']);
});

test('shares round down to the cent', () => {
  const shares = entriesIn(split({ amount: '100', currency: 'USD', home_currency: 'USD' }, 3));
  expect(column(shares, 'home_amount')).toEqual(['33.34', '33.33', '33.33']);
});

test('a foreign purchase converts once and then splits', () => {
  const shares = entriesIn(split({ amount: '100000', currency: 'JPY' }, 3));
  expect(column(shares, 'home_amount')).toEqual(['302084', '302083', '302083']);
});

test('shares add up to their purchase', () => {
  fc.assert(
    fc.property(anyPurchase, fc.integer({ min: 1, max: 36 }), ({ whole }, months) => {
      const shares = entriesIn(purchaseRows(whole, months, NOW));
      const joined = joinShares(shares);
      expect(new Set(column(shares, 'id')).size).toBe(months);
      expect([Number(joined.amount), joined.home_amount]).toEqual([Number(whole.amount), whole.home_amount]);
    }),
  );
});

test('fewer months split again and delete the rest', () => {
  const purchase = purchaseIn(split({ amount: '90000' }, 6));
  const rows = purchaseRows(purchase.entry, 2, NOW, purchase);
  expect(column(liveEntriesIn(rows), 'amount')).toEqual(['45000', '45000']);
  expect(entriesIn(rows)).toHaveLength(6);
  const unsplit = purchaseRows(purchase.entry, 1, NOW, purchase).filter(({ row }) => row.deleted_at === null);
  expect(unsplit).toMatchObject([{ row: { amount: '90000', installment_id: null } }]);
});

test('deleting future shares keeps today’s, and a later edit of the note keeps their amounts', () => {
  const purchase = purchaseIn(split({ amount: '100001' }, 3));
  expect(liveEntriesIn(deletionRows(purchase, NOW))).toEqual([]);
  const rest = purchaseIn(deletionRows(purchase, NOW, '2027-04-20'));
  const edited = liveEntriesIn(revisionRows(rest, { ...rest.entry, note: 'Sofa' }, NOW));
  expect(edited).toMatchObject([
    { home_amount: '33335', note: 'Sofa' },
    { home_amount: '33333', note: 'Sofa' },
  ]);
  expect(shareAmounts(rest.entry, 2, rest)).toEqual(['33335', '33333']);
  expect(shareAmounts({ ...rest.entry, amount: '70000' }, 2, rest)).toEqual(['35000', '35000']);
});

test.each([
  ['2027-03-20', 1, 302084],
  ['2027-04-20', 1, 604167],
  ['2027-04-20', 4, 604167],
])(
  'what was paid of a foreign purchase by %s can be saved over %i months at the same cost',
  async (day, months, cost) => {
    const ledger = storedLedger({ card: card({ id: CARD }) });
    const cut = deletionRows(purchaseIn(split({ amount: '100000', currency: 'JPY' }, 3)), NOW, day);
    const rest = purchaseIn(cut);
    await ledger.apply({ rows: cut });
    const edited = { ...rest.entry, note: 'Camera', updated_at: later(1) };
    await ledger.apply({ rows: purchaseRows(edited, months, NOW, rest) });
    expect(joinShares(ledger.live())).toMatchObject({ note: 'Camera', home_amount: String(cost) });
  },
);
