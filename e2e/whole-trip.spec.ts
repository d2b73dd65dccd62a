import { expect, test } from './support';
import { tap } from './support/entry-form';
import { expectFigures, fillQuickAdd, noonOn, quickAdd, wakeOn } from './support/travel';

/** ¥1 is ₩10. */
const BOOKING_RATES = { asOf: '2026-10-05', rates: { KRW: 1450, JPY: 145, USD: 1.16 } };
/** ¥1 is ₩9.0625, and $1 is ₩1,250. */
const DEPARTURE_RATES = { asOf: '2026-11-09', rates: { KRW: 1450, JPY: 160, USD: 1.16 } };
/** Published while both phones are offline. They must reprice nothing. */
const UNSEEN_RATES = { asOf: '2026-11-11', rates: { KRW: 1500, JPY: 150, USD: 1.2 } };

test('two members live a whole trip, and every figure is the one worked out beforehand', async ({
  startBackend,
  openPhone,
}) => {
  test.slow();
  const backend = await startBackend({ rates: [BOOKING_RATES] });
  const { owner, partner } = await backend.couple({ home_currency: 'KRW' });
  const food = await owner.categoryId('food');
  const card = await owner.add('card', { name: 'Miles', billing_day: 25, goal: '2000000' });
  await owner.add('budget', { category_id: food, month: '2026-11-01', amount: '300000' });
  await owner.spend({ amount: '50000', category_id: food, occurred_on: '2026-11-02' });
  const options = { now: noonOn('2026-10-05'), path: '/travel' };
  const mina = await openPhone(owner, options);
  const jun = await openPhone(partner, options);

  await test.step('planning: flights in three installments, and lodging in yen', async () => {
    await tap(mina.page, 'trip-new');
    await mina.page.getByTestId('trip-name').fill('Tokyo');
    await tap(mina.page, 'trip-start', 'calendar-next', 'day-2026-11-10', 'day-2026-11-12', 'range-done');
    await tap(mina.page, 'trip-currency', 'currency-JPY');
    await mina.page.getByTestId('trip-budget').fill('2,000,000');
    await tap(mina.page, 'trip-save');
    await quickAdd(mina.page, '1000000', { currency: 'KRW', paidBy: 'Miles', months: 3 });

    await expect(jun.page.getByTestId('trip-card')).toContainText('In 36 days');
    await tap(jun.page, 'trip-card', 'trip-tab-lodging');
    await quickAdd(jun.page, '60000');
    for (const { page } of [mina, jun]) {
      await expectFigures(page, {
        'trip-total': '₩1,600,000',
        'trip-total-flight': '₩1,000,000',
        'trip-total-lodging': '₩600,000',
        'trip-left': '₩400,000',
        'trip-perDay': '₩133,333',
      });
    }
  });

  await test.step('three days offline, in two currencies, with a refund', async () => {
    await backend.loadRates(DEPARTURE_RATES);
    await wakeOn('2026-11-10', mina, jun);
    for (const phone of [mina, jun]) {
      await tap(phone.page, 'trip-tab-on_trip', 'trip-quick-add');
      await expect(phone.page.getByTestId('entry-rate')).toContainText('rate as of Nov 9');
      await tap(phone.page, 'header-back');
      await phone.setOffline(true);
    }
    await quickAdd(mina.page, '10000', { category: 'food', paidBy: 'Miles' }); // ₩90,625
    await quickAdd(jun.page, '1000', { category: 'transport' }); // ₩9,063

    await backend.loadRates(UNSEEN_RATES);
    await wakeOn('2026-11-11', mina, jun);
    await quickAdd(mina.page, '22000', { category: 'shopping' }); // ₩199,375, on the remembered card
    await quickAdd(jun.page, '12.5', { category: 'food', currency: 'USD' }); // ₩15,625

    await wakeOn('2026-11-12', mina, jun);
    await quickAdd(mina.page, '2000', { refund: true, paidBy: 'Cash' }); // −₩18,125
    await fillQuickAdd(jun.page, '8+4', { category: 'food' }); // in the remembered dollars
    await expectFigures(jun.page, { 'entry-home-amount': '₩15,000' });
    await expect(jun.page.getByTestId('entry-rate')).toContainText('rate as of Nov 9');
    await tap(jun.page, 'entry-save');

    await tap(mina.page, 'trip-overview');
    await expectFigures(mina.page, { 'trip-total-on_trip': '₩271,875', 'trip-daily-average': '₩90,625' });
    await tap(mina.page, 'trip-tab-on_trip');
    await expectFigures(jun.page, { 'trip-total-on_trip': '₩39,688' });
  });

  await test.step('reconnecting a week after the trip has closed', async () => {
    await wakeOn('2026-11-19', mina, jun);
    for (const phone of [mina, jun]) await phone.setOffline(false);
    for (const { page } of [mina, jun]) {
      await expectFigures(page, { 'trip-total': '₩1,911,563', 'trip-total-on_trip': '₩311,563' });
      await expect(page.getByText('takes new entries only under Card statements')).toBeVisible();
    }
  });

  await test.step('the statement: one matched charge, one confirmed amount and one fee', async () => {
    await wakeOn('2026-11-24', mina, jun);
    await tap(mina.page, 'trip-tab-statement');
    await expect(mina.page.getByTestId('statement-unchecked')).toHaveCount(2);
    await fillQuickAdd(mina.page, '92400');
    await tap(mina.page, 'entry-save', 'match-accept');
    await expect(mina.page.getByTestId('statement-difference')).toHaveText('+₩1,775 vs. estimate');
    await tap(mina.page, 'statement-same');
    await expect(mina.page.getByTestId('statement-checked')).toHaveCount(2);
    await quickAdd(mina.page, '4500');
  });

  await test.step('the trip, Home, the budget and the card agree on both phones', async () => {
    for (const { page } of [mina, jun]) {
      await expectFigures(page, {
        'trip-total': '₩1,917,838',
        'trip-total-flight': '₩1,000,000',
        'trip-total-lodging': '₩600,000',
        'trip-total-on_trip': '₩313,338',
        'trip-total-statement': '₩4,500',
        'trip-under': '₩82,162',
        'trip-difference': '+₩1,775',
      });
      await tap(page, 'trip-overview');
      await expect(page.getByTestId('trip-member-total')).toHaveText(['₩1,278,150', '₩639,688']);
      await expect(page.getByTestId('trip-currency-total')).toHaveText(['₩1,004,500', '₩882,713', '₩30,625']);

      await tap(page, 'travel-exit');
      // November holds the second installment (₩333,333), the trip's own days less the refund, and the fee, but not the lodging.
      await expectFigures(page, {
        'home-expense': '₩701,171',
        'home-everyday': '₩50,000',
        'home-travel': '₩651,171',
        'home-budget-left': '₩126,975',
        'home-income': '₩0',
      });

      // 26 October to 25 November: ₩333,333 + ₩92,400 + ₩199,375 + ₩4,500.
      await page.goto(`/cards/${card.id}`);
      await expectFigures(page, { 'card-spent': '₩629,608' });
    }
    expect(await owner.rows('transaction')).toHaveLength(12);
  });
});
