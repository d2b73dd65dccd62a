import { addDays, localDay, priceOn, purchaseRows, RateBook, type Transaction, type Trip } from '@family-ledger/core';
import { usePreferences } from '@/stores/preferences';
import { createFamily, SPEC_RATES } from './family';
import { openApp } from './open-app';

beforeEach(() => usePreferences.setState({ lastCardId: null, travel: null }));

export const inDays = (count: number) => addDays(localDay(new Date()), count);
export const CLOSED = { start_on: inDays(-6), end_on: inDays(-2) };

/** A family with a card and a trip to Tokyo, by default on the third of its five days. ¥1 is ₩9.0625. */
export function createTravellers(dates: Partial<Trip> = {}) {
  const family = createFamily();
  const table = { ...SPEC_RATES, asOf: inDays(-6), rates: { ...SPEC_RATES.rates, USD: 1.16 } };
  family.backend.setRates(table);
  const card = family.put('card', { name: 'Miles', billing_day: 25 });
  const usual = { name: 'Tokyo', local_currency: 'JPY', start_on: inDays(-2), end_on: inDays(2) } as const;
  const trip = family.put('trip', { ...usual, ...dates });

  /** By default in yen, on the trip's first day. */
  function spend(amount: string, fields: Partial<Transaction> = {}, months = 1): Transaction {
    const place = { trip_id: trip.id, trip_segment: 'on_trip', occurred_on: trip.start_on, currency: 'JPY' } as const;
    const entry = family.buildEntry({ amount, ...place, ...fields });
    const priced = { ...entry, ...priceOn(entry, 'KRW', entry.occurred_on, new RateBook([table])) };
    family.ledger.put(...purchaseRows(priced, months, entry.updated_at));
    return priced;
  }
  const stored = () => family.ledger.rows('transaction').filter((entry) => entry.deleted_at === null);
  return { ...family, card, trip, spend, stored };
}

/** Starts the app on the family's trip, or on a path below it. */
export const openTrip = (family: ReturnType<typeof createTravellers>, below = '') =>
  openApp(`travel/trip/${family.trip.id}${below}`, family);
