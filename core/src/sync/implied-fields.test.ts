import {
  checkedAgainstStatement,
  holdsRefunds,
  homeCurrencyEdit,
  manualRate,
  purchaseRows,
  restate,
  withRate,
} from '..';
import { CARD } from '../testing/arbitraries';
import { card, category, column, entry, id, NOW, rule, SPEC_RATES, trip } from '../testing/rows';
import { later, storedLedger } from '../testing/stored-ledger';

const OPTIONAL = (
  'home_currency rate statement_checked estimate as_set share_number share_count purchased_on ' +
  'budget cash_rate color translation_key resumed_on'
).split(' ');

/** The row as a client that knows none of the optional fields would send it. */
const bare = (row, edits = {}) =>
  Object.fromEntries(
    Object.entries({ ...row, updated_at: later(10), ...edits }).filter(([field]) => !OPTIONAL.includes(field)),
  );

const yen = (fields = {}) => entry({ amount: '1000', currency: 'JPY', ...fields });

function switchTo(ledger, home, minute) {
  Object.assign(ledger.household, homeCurrencyEdit(ledger.household, home, later(minute)));
  for (const { entity, row } of restate(ledger.items(), { home, rates: SPEC_RATES, today: '2027-03-20' }))
    ledger.put(entity, row);
}

describe('a row that names no home currency', () => {
  test('is priced in the one in force when it was written', async () => {
    const ledger = storedLedger();
    switchTo(ledger, 'EUR', 5);
    await ledger.save('transaction', bare(yen(), { updated_at: later(4) }));
    const queued = card();
    const fresh = card({ goal: '300' });
    await ledger.save('card', bare(queued, { updated_at: later(4) }));
    await ledger.save('card', bare(fresh));
    expect(column(ledger.live(), 'home_amount')).toEqual(['6.25']);
    expect([queued, fresh].map((row) => ledger.get('card', row.id).goal)).toEqual(['344.83', '300']);
    switchTo(ledger, 'KRW', 20);
    expect(column(ledger.live(), 'home_amount')).toEqual(['9063']);
  });

  test('is never converted 1:1 because its sender missed the change', async () => {
    const ledger = storedLedger();
    switchTo(ledger, 'JPY', 5);
    await ledger.save('transaction', bare(entry()));
    expect(ledger.live()).toMatchObject([{ amount: '12000', home_amount: '1324' }]);
  });
});

describe('an edit that leaves optional fields out', () => {
  test.each([
    ['recurring_rule', rule({ amount: '15', currency: 'USD', resumed_on: '2027-03-01' })],
    ['trip', trip({ budget: '900000', cash_rate: { currency: 'JPY', from: '55000', to: '500000' } })],
  ])('keeps those of a %s', async (entity, row) => {
    const ledger = storedLedger({ [entity]: row });
    await ledger.save(entity, bare(row, { name: 'Renamed', currency: undefined }));
    expect(ledger.get(entity, row.id)).toMatchObject({ ...row, name: 'Renamed', updated_at: later(10) });
  });

  test('differs from one that clears them', async () => {
    const tokyo = trip({ budget: '900000' });
    const { rows } = await storedLedger({ trip: tokyo }).save('trip', { ...bare(tokyo), budget: null });
    expect(rows).toMatchObject([{ row: { budget: null } }]);
  });

  test("keeps an entry's statement check, however its figures are spelled", async () => {
    const billed = checkedAgainstStatement(yen(), '9240');
    const ledger = storedLedger({ transaction: billed });
    await ledger.save('transaction', bare(billed, { note: 'Ramen', home_amount: '9240.00', rate_to_home: '9.24' }));
    expect(ledger.live()).toMatchObject([{ ...billed, note: 'Ramen', updated_at: later(10) }]);
  });

  test('still lets the home currency switch back exactly', async () => {
    const ledger = storedLedger({ transaction: yen({ amount: '1001' }) });
    switchTo(ledger, 'EUR', 5);
    await ledger.save('transaction', bare(ledger.live()[0], { note: 'Ramen' }));
    switchTo(ledger, 'KRW', 20);
    expect(ledger.live()).toMatchObject([{ note: 'Ramen', home_amount: '9072' }]);
  });

  test('keeps a default category translated until it is renamed', async () => {
    const food = category();
    const ledger = storedLedger({ category: food });
    await ledger.save('category', bare(food, { archived: true }));
    expect(ledger.get('category', food.id)).toMatchObject({ translation_key: 'food', color: 'red' });
    await ledger.save('category', { ...food, name: 'Eating out', updated_at: later(11) });
    expect(ledger.get('category', food.id)).toMatchObject({ translation_key: null, name: 'Eating out' });
  });

  test('keeps refunds as refunds when their default category is renamed, and renamed again', async () => {
    const refunds = category({ kind: 'income', name: 'Refund', translation_key: 'refund' });
    const ledger = storedLedger({ category: refunds });
    for (const [minutes, name] of [
      [11, 'Returns'],
      [12, 'Money back'],
    ]) {
      const { holds_refunds, ...known } = ledger.get('category', refunds.id);
      await ledger.save('category', { ...known, name, updated_at: later(minutes) });
      expect(ledger.get('category', refunds.id).name).toBe(name);
      expect(holdsRefunds(ledger.get('category', refunds.id))).toBe(true);
    }
  });
});

describe('an edit that leaves the home amount to the backend', () => {
  const byHand = withRate(yen(), manualRate('1', '10'));
  const unpriced = { home_amount: null, rate_to_home: null, updated_at: later(1) };

  test.each([
    ['a new currency', yen(), { currency: 'EUR' }, '1450000'],
    ['a new currency beside the old rate', yen(), { currency: 'EUR', rate_to_home: '9.06250000' }, '1450000'],
    ['a new rate', yen(), { rate_to_home: '10' }, '10000'],
    ['a new amount at a rate set by hand', byHand, { amount: '2000', rate: null }, '20000'],
  ])('prices %s', async (_, row, edits, home_amount) => {
    const ledger = storedLedger({ transaction: row });
    await ledger.save('transaction', { ...row, ...unpriced, ...edits });
    expect(ledger.live()).toMatchObject([{ home_amount }]);
  });

  test('keeps the price through a delete and its undoing', async () => {
    const ledger = storedLedger({ transaction: byHand });
    await ledger.save('transaction', bare(byHand, { ...unpriced, deleted_at: later(1) }));
    await ledger.save('transaction', bare(byHand, { ...unpriced, updated_at: later(2) }));
    expect(ledger.live()).toMatchObject([{ home_amount: '10000' }]);
  });
});

describe('a share that is sent without its purchase', () => {
  async function bought(months) {
    const ledger = storedLedger({ card: card({ id: CARD }) });
    const rows = purchaseRows(yen({ amount: '100000', card_id: CARD }), months, NOW);
    await ledger.apply({ rows });
    return { ledger, purchase: rows[0].row, shares: ledger.live() };
  }

  test('can be given a note, even when it is dated more than a year ahead', async () => {
    const { ledger, shares } = await bought(36);
    await ledger.save('transaction', bare(shares[19], { note: 'Sofa' }));
    expect(ledger.live()).toEqual(shares.with(19, { ...shares[19], note: 'Sofa', updated_at: later(10) }));
  });

  test.each([{ amount: '5' }, { id: id('a fourth share') }])('is refused with %p', async (edits) => {
    const { ledger, shares } = await bought(3);
    expect(await ledger.save('transaction', bare(shares[1], edits))).toMatchObject({ code: 'shares_mismatch' });
  });

  test('does not come back under a deleted purchase', async () => {
    const { ledger, purchase, shares } = await bought(3);
    await ledger.save('installment', { ...purchase, deleted_at: later(1), updated_at: later(1) });
    expect((await ledger.save('transaction', bare(shares[1]))).status).toBe(422);
    expect(ledger.live()).toEqual([]);
  });
});
