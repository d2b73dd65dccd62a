import { RateBook, recurringEntry, restate } from '..';
import { book, card, entry, NOW, rule, SPEC_RATES, trip } from '../testing/rows';
import { later, storedLedger } from '../testing/stored-ledger';

const STARTER = new RateBook([
  { base: 'EUR', asOf: '2026-05-28', rates: { KRW: 1745.84, JPY: 185.24 }, starter: true },
]);

function generate(ledger, stored, circumstances) {
  const row = recurringEntry(stored, '2027-02', { home: 'KRW', rates: SPEC_RATES, now: NOW });
  return ledger.apply({ if_absent: true, rows: [{ entity: 'transaction', row }] }, circumstances);
}

test("a recurring foreign entry takes its own day's rate, not the one that the phone had cached", async () => {
  const music = rule({ amount: '1000', currency: 'JPY' });
  const ledger = storedLedger({ recurring_rule: music });
  const rates = book({ '2027-02-25': { KRW: 1500, JPY: 150 }, '2027-03-19': { KRW: 1450, JPY: 160 } });
  await generate(ledger, music, { rates });
  expect(ledger.live()).toMatchObject([{ home_amount: '10000', rate: { as_of: '2027-02-25' } }]);
});

test.each([true, false])("a rule's entry lands on its card unless that is archived: %s", async (archived) => {
  const blue = card({ archived });
  const music = rule({ card_id: blue.id });
  const ledger = storedLedger({ card: blue, recurring_rule: music });
  await generate(ledger, music);
  expect(ledger.live()).toMatchObject([{ card_id: archived ? null : blue.id }]);
});

test('a starter price from a phone that was offline is replaced on arrival', async () => {
  const ledger = storedLedger();
  await ledger.save('transaction', entry({ amount: '1000', currency: 'JPY' }, STARTER));
  expect(ledger.live()).toMatchObject([{ home_amount: '9063', rate: { source: 'table' } }]);
});

test('a card sent whole with a new billing day keeps the old one for its closed cycles', async () => {
  const blue = card();
  const ledger = storedLedger({ card: blue });
  await ledger.save('card', { ...blue, earlier_terms: undefined, billing_day: 5, updated_at: later(1) });
  expect(ledger.get('card', blue.id)).toMatchObject({
    billing_day: 5,
    earlier_terms: [{ last_cycle: '2027-03', billing_day: 15, goal: '500000' }],
  });
});

test("a trip's cash rate returns after its budget was edited in the trip's own currency", async () => {
  const cash_rate = { currency: 'JPY', from: '55000', to: '500000' };
  const into = (home, row) =>
    restate([{ entity: 'trip', row }], { home, rates: SPEC_RATES, today: '2027-03-20' })[0].row;
  const inYen = into('JPY', trip({ budget: '777777', cash_rate }));
  const ledger = storedLedger({ trip: inYen });
  ledger.household.home_currency = 'JPY';
  await ledger.save('trip', { ...inYen, budget: '160000', updated_at: later(1) });
  expect(into('KRW', ledger.get('trip', inYen.id))).toMatchObject({ budget: '1450000', cash_rate });
});
