import fc from 'fast-check';
import { deletionRows, purchaseOf, purchaseRows } from '..';
import { CARD } from '../testing/arbitraries';
import { card, column, entry, liveEntriesIn, NOW } from '../testing/rows';
import { later, storedLedger } from '../testing/stored-ledger';

const sofa = entry({ amount: '100000', currency: 'JPY', card_id: CARD });
const at = (minute, rows) => ({
  rows: rows.map(({ entity, row }) => ({ entity, row: { ...row, updated_at: later(minute) } })),
});
const sum = (rows, field) => rows.reduce((total, row) => total + Number(row[field]), 0);

async function bought(months) {
  const ledger = storedLedger({ card: card({ id: CARD }) });
  const rows = purchaseRows(sofa, months, NOW);
  await ledger.apply({ rows });
  return { ledger, purchase: purchaseOf(liveEntriesIn(rows), months > 1 ? rows[0].row : null) };
}

test('after a split into 6 and a later offline split into 2, there are 2', async () => {
  const { ledger, purchase } = await bought(3);
  await ledger.apply(at(1, purchaseRows(purchase.entry, 6, NOW, purchase)));
  await ledger.apply(at(2, purchaseRows(purchase.entry, 2, NOW, purchase)));
  expect(column(ledger.live(), 'home_amount')).toEqual(['453125', '453125']);
});

test('shares that do not add up are refused', async () => {
  const rows = purchaseRows(sofa, 3, NOW);
  rows[2].row.amount = '1';
  expect(await storedLedger({ card: card({ id: CARD }) }).apply({ rows })).toMatchObject({
    code: 'shares_mismatch',
    writes: [],
  });
});

test('deleting the future shares keeps the paid ones as they were', async () => {
  const { ledger, purchase } = await bought(3);
  await ledger.apply(at(1, deletionRows(purchase, later(1), '2027-04-20')));
  expect(column(ledger.live(), 'home_amount')).toEqual(['302084', '302083']);
});

test('of any edits made apart, in any order, the latest decides the whole purchase', async () => {
  // 0 months stands for deleting it.
  const edits = fc.uniqueArray(fc.record({ minute: fc.integer({ min: 1, max: 99 }), months: fc.nat(6) }), {
    minLength: 1,
    maxLength: 5,
    selector: ({ minute }) => minute,
  });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 4 }), edits, async (first, made) => {
      const { ledger, purchase } = await bought(first);
      for (const { minute, months } of made) {
        const now = later(minute);
        await ledger.apply(
          at(minute, months ? purchaseRows(purchase.entry, months, now, purchase) : deletionRows(purchase, now)),
        );
      }
      const { months } = made.reduce((a, b) => (a.minute > b.minute ? a : b));
      const live = ledger.live();
      expect([live.length, sum(live, 'amount'), sum(live, 'home_amount')]).toEqual(
        months ? [months, 100000, 906250] : [0, 0, 0],
      );
    }),
    { numRuns: 1000 },
  );
});
