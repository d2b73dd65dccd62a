import {
  addDays,
  deletionRows,
  flowOf,
  matcherFor,
  merchantKey,
  purchaseOf,
  purchaseRows,
  toTimestamp,
  yearRange,
} from '@family-ledger/core';
import { figuresOf, merchantTotals, planReport, reportOf, spansFor } from '@family-ledger/core/reports';
import { createFamily } from '@test/family';
import { syncedPhone } from '@test/test-phone';
import fc from 'fast-check';

const now = () => toTimestamp(Date.now());
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

const anyEntry = fc.record({
  day: fc.nat(800),
  amount: fc.integer({ min: 1, max: 999_999_999 }).map(String),
  kind: fc.constantFrom({}, {}, {}, { type: 'income' }, { type: 'income', refund: true }, { type: 'transfer' }),
  price: fc.constantFrom({}, {}, {}, { currency: 'USD' }, { home_currency: 'JPY' }),
  category: fc.constantFrom('food', 'cafe', 'refund', null),
  trip: fc.constantFrom(null, null, 0, 1),
  member: fc.constantFrom('me', 'partner'),
  merchant: fc.constantFrom(null, 'Mill Cafe', 'mill cafe', '"Harbor" Mart'),
  deleted: fc.constantFrom(false, false, false, true),
});

function randomFamily(seed) {
  const family = createFamily();
  const dates = { name: 'Trip', start_on: '2026-03-01', end_on: '2026-03-05', local_currency: 'JPY' };
  const trips = [family.put('trip', dates), family.put('trip', { ...dates, deleted_at: now() })];
  const drawn = fc.sample(anyEntry, { seed, numRuns: 300, unbiased: true });
  for (const { day, amount, kind, price, category, trip, member, merchant, deleted } of drawn) {
    family.putEntry({
      amount,
      merchant,
      ...kind,
      ...price,
      occurred_on: addDays('2024-12-01', day),
      category_id: family.category(category)?.id ?? null,
      trip_id: trips[trip]?.id ?? null,
      member_id: family[member].id,
      deleted_at: deleted ? now() : null,
    });
  }
  return family;
}

/** Every figure must equal the total of the entries that its filter opens. */
async function expectAgreement({ ledger: { view } }, range, startDay) {
  const entries = await view.readEntries({});
  const listed = (filter) => flowOf(entries.filter(matcherFor({ ...range, ...filter })), 'KRW');
  const plan = planReport(range, { today: '2026-03-20', startDay, firstEntry: await view.readFirstDay() });
  const { figures, points, comparisons } = reportOf(plan, await view.readTallies({ spans: spansFor(plan) }), 'KRW');
  expect(figures.count).toBeGreaterThan(0);
  expect(figures).toMatchObject(listed({}));
  expect(figures.travel).toEqual(listed({ scope: 'travel' }).expense);
  expect(figures.fixed).toEqual(listed({ fixed: 'fixed' }).expense);
  for (const [id, total] of figures.byCategory) expect(total).toEqual(listed({ category_id: id ?? 'none' }).expense);
  for (const [id, total] of figures.byMember) expect(total).toEqual(listed({ member_id: id }).expense);
  for (const { from, to, figures: own } of points) expect(own).toMatchObject(listed({ from, to }));
  for (const { earlier, then } of comparisons) expect(then).toMatchObject(listed(earlier));

  const merchants = merchantTotals(await view.readTallies({ spans: [range], byMerchant: true }), 'KRW');
  expect(new Set(merchants.map(({ name }) => merchantKey(name))).size).toBe(merchants.length);
  for (const { name, total } of merchants) expect(total).toEqual(listed({ merchant: name }).expense);
}

test.each([1, 13, 25, 28])('SQLite totals a random ledger as its entries add up, from day %d', async (startDay) => {
  const phone = await syncedPhone(randomFamily(startDay));
  await expectAgreement(phone, yearRange(2026, startDay), startDay);
  await expectAgreement(phone, MARCH, startDay);
  await expectAgreement(phone, { from: '2019-06-11', to: '2027-02-03' }, startDay);
});

test('unsent changes count in place of the rows that they replace', async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Visa', billing_day: 15, goal: '0' });
  const earliest = family.putEntry({ amount: '5000', occurred_on: '2026-01-02' });
  const phone = await syncedPhone(family);
  const { view, writer } = phone.ledger;
  const spent = async () => figuresOf(await view.readTallies({ spans: [MARCH] }), 'KRW').expense.amount;
  const whole = family.buildEntry({ amount: '90000', occurred_on: '2026-02-10', card_id: card.id });
  await writer.save([purchaseRows(whole, 3, now())]);
  expect(await spent()).toBe(30000n);
  await phone.sync();
  expect(await spent()).toBe(30000n);

  await phone.saveEntry({ ...earliest, amount: '7000', home_amount: '7000', occurred_on: '2026-03-31' });
  expect([await spent(), await view.readFirstDay()]).toEqual([37000n, '2026-02-10']);

  const shares = (await phone.entries()).filter((entry) => entry.installment_id).reverse();
  const purchase = purchaseOf(shares, view.tables.getState().installment.rows[0]);
  await writer.save([deletionRows(purchase, now())]);
  expect([await spent(), await view.readFirstDay()]).toEqual([7000n, '2026-03-31']);
});

test('a sum stays exact past what a float holds', async () => {
  const family = createFamily('USD');
  const large = { currency: 'EUR', home_amount: '999999999999.99', occurred_on: MARCH.from };
  for (let count = 0; count < 101; count++) family.putEntry(large);
  const { view } = (await syncedPhone(family)).ledger;
  expect(figuresOf(await view.readTallies({ spans: [MARCH] }), 'USD').expense.amount).toBe(10_099_999_999_999_899n);
});
