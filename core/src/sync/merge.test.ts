import fc from 'fast-check';
import { restate, snapshotRow } from '..';
import { account, book, card, entry, id, NO_RATES, NOW, OWNER, PARTNER, SPEC_RATES, trip } from '../testing/rows';
import { later, storedLedger } from '../testing/stored-ledger';

const yen = (rates) => entry({ amount: '1000', currency: 'JPY' }, rates);

describe('who wins', () => {
  test('the latest edit, in whatever order they arrive', async () => {
    const minutes = fc.uniqueArray(fc.nat(500), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(minutes, async (edits) => {
        const ledger = storedLedger();
        const row = entry();
        for (const minute of edits)
          await ledger.save('transaction', { ...row, note: `${minute}`, updated_at: later(minute) });
        expect(ledger.live()).toMatchObject([{ note: `${Math.max(...edits)}` }]);
      }),
    );
  });

  test('the loser is told, and given the winner', async () => {
    const row = entry({ updated_at: later(5) });
    const outcome = await storedLedger({ transaction: row }).save('transaction', {
      ...row,
      updated_at: NOW,
      note: 'Old',
    });
    expect(outcome).toMatchObject({ status: 409, code: 'newer_edit', writes: [], rows: [{ row }] });
  });

  test('a stamp from next year is capped, so it blocks no one', async () => {
    const ledger = storedLedger();
    const row = entry({ updated_at: '2028-03-20T09:00:00.000Z' });
    await ledger.save('transaction', row, { now: NOW });
    expect((await ledger.save('transaction', { ...row, updated_at: later(1) })).status).toBe(200);
  });

  test('an edit never changes who spent, or when', async () => {
    const row = entry();
    const ledger = storedLedger({ transaction: row });
    await ledger.save('transaction', { ...row, member_id: PARTNER, created_at: later(9), updated_at: later(9) });
    expect(ledger.live()).toMatchObject([{ member_id: OWNER, created_at: NOW }]);
  });
});

describe('what is refused', () => {
  test.each([
    ['transaction', entry({ household_id: id('strangers') }), 403, 'forbidden'],
    ['member', { id: PARTNER }, 403, 'read_only'],
    ['transaction', entry({ card_id: id('their card') }), 422, 'unknown_reference'],
    ['transaction', entry({ occurred_on: '2028-03-22' }), 422, 'date_too_far'],
    ['transaction', { ...yen(), home_amount: '1' }, 422, 'home_amount_mismatch'],
    ['transaction', { ...entry({ amount: '999999999', currency: 'EUR' }, NO_RATES) }, 422, 'home_amount_too_large'],
  ])('a change with a bad %s (%#) stores none of its rows', async (entity, row, status, code) => {
    const rows = [
      { entity: 'transaction', row: entry() },
      { entity, row },
    ];
    expect(await storedLedger().apply({ rows })).toMatchObject({ status, code, writes: [] });
  });

  test('anything at all gets an answer', async () => {
    const spoiled = fc.tuple(fc.constantFrom(...Object.keys(yen())), fc.jsonValue({ maxDepth: 2 }));
    await fc.assert(
      fc.asyncProperty(spoiled, fc.jsonValue(), async ([field, value], junk) => {
        expect([200, 403, 422]).toContain(
          (await storedLedger().save('transaction', { ...yen(), [field]: value })).status,
        );
        expect((await storedLedger().apply(junk)).status).toBe(422);
      }),
    );
  });

  test('a card or account is edited by its member or the owner, but anyone may use it', async () => {
    const mine = card();
    const theirs = card({ owner_id: PARTNER });
    const savings = account();
    const ledger = storedLedger({ card: mine, asset_account: savings });
    ledger.put('card', theirs);
    const status = async (entity, row, userId) =>
      (await ledger.save(entity, { ...row, updated_at: later(1) }, { userId })).status;
    expect(await status('card', { ...mine, owner_id: PARTNER }, PARTNER)).toBe(403);
    expect(await status('card', theirs, OWNER)).toBe(200);
    expect(await status('transaction', entry({ card_id: mine.id }), PARTNER)).toBe(200);
    expect(await status('asset_snapshot', snapshotRow(savings, '2027-03-20', '-5'), PARTNER)).toBe(200);
  });
});

describe('prices', () => {
  test('a pending entry is filled on arrival, and stays pending with no rate', async () => {
    const filled = await storedLedger().save('transaction', yen(NO_RATES));
    const waiting = await storedLedger().save('transaction', yen(NO_RATES), { rates: NO_RATES });
    expect([...filled.rows, ...waiting.rows]).toMatchObject([
      { row: { home_amount: '9063' } },
      { row: { home_amount: null } },
    ]);
  });

  test('an edit that still says pending keeps the price, unless the amount changed', async () => {
    const pending = yen(NO_RATES);
    const ledger = storedLedger();
    const rates = book({ '2027-03-20': { KRW: 1500, JPY: 150 } });
    await ledger.save('transaction', pending);
    await ledger.save('transaction', { ...pending, note: 'Ramen', updated_at: later(1) }, { rates });
    expect(ledger.live()).toMatchObject([{ note: 'Ramen', home_amount: '9063' }]);
    await ledger.save('transaction', { ...pending, amount: '2000', updated_at: later(2) }, { rates });
    expect(ledger.live()).toMatchObject([{ home_amount: '20000' }]);
  });

  test('a sender may give only the data model’s rounded rate', async () => {
    const { rows } = await storedLedger().save('transaction', { ...yen(), rate: undefined, home_currency: undefined });
    expect(rows).toMatchObject([{ row: { home_amount: '9063', rate_to_home: '9.06250000' } }]);
  });

  test('a write queued in the old home currency is restated on arrival, and switches back exactly', async () => {
    const ledger = storedLedger();
    const row = entry();
    ledger.household.home_currency = 'JPY';
    await ledger.save('transaction', row);
    expect(ledger.live()).toMatchObject([{ amount: '12000', home_amount: '1324', home_currency: 'JPY' }]);
    await ledger.save('transaction', { ...ledger.live()[0], note: 'Lunch', updated_at: later(1) });
    const back = restate(ledger.items(), { home: 'KRW', rates: SPEC_RATES, today: '2027-03-20' });
    expect(back).toMatchObject([{ entity: 'transaction', row: { ...row, note: 'Lunch', updated_at: later(1) } }]);
  });
});

describe('trips', () => {
  const tokyo = trip();
  const meal = () => entry({ trip_id: tokyo.id, trip_segment: 'on_trip' });

  test('deleting one detaches its entries, and any that arrive later', async () => {
    const ledger = storedLedger({ trip: tokyo, transaction: meal() });
    await ledger.save('trip', { ...tokyo, deleted_at: later(1), updated_at: later(1) });
    await ledger.save('transaction', meal());
    const detached = { trip_id: null, trip_segment: null, updated_at: NOW };
    expect(ledger.live()).toMatchObject([detached, detached]);
  });

  test('an entry made offline on the last day is accepted a week later', async () => {
    const outcome = await storedLedger({ trip: tokyo }).save('transaction', meal(), {
      now: '2027-03-29T09:00:00.000Z',
    });
    expect(outcome.rows).toMatchObject([{ row: { trip_id: tokyo.id, trip_segment: 'on_trip' } }]);
  });
});
