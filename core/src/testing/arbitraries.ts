import fc from 'fast-check';
import { addDays, ENTRY_KINDS, fieldsOfKind, purchaseRows, TRIP_SEGMENTS } from '..';
import { entriesIn, entry, id, NOW, OWNER, PARTNER } from './rows';

export const CARD = id('card');
export const TRIP = id('trip');

export const anyDay = (from = '2023-01-01', days = 2500) => fc.nat(days).map((count) => addDays(from, count));

/** Purchases around March 2027: in won, in yen, and in dollars that have no rate; some refunds, some paid in shares. */
export const anyPurchase = fc
  .record({
    member_id: fc.constantFrom(OWNER, PARTNER),
    kind: fc.constantFrom('expense', 'expense', ...ENTRY_KINDS),
    amount: fc.integer({ min: 36, max: 999_999_999 }).map(String),
    currency: fc.constantFrom('KRW', 'KRW', 'JPY', 'USD'),
    occurred_on: anyDay('2027-01-25', 70),
    category_id: fc.constantFrom(null, id('food'), id('cafe')),
    segment: fc.constantFrom(null, null, null, ...TRIP_SEGMENTS),
    months: fc.constantFrom(1, 1, 1, 3, 7),
    deleted_at: fc.constantFrom(null, null, null, null, NOW),
  })
  .map(({ kind, segment, months, ...fields }) => ({
    months,
    whole: entry({ ...fields, ...fieldsOfKind(kind), card_id: CARD, trip_segment: segment, trip_id: segment && TRIP }),
  }));

export const rowsOf = (purchases) =>
  purchases.flatMap(({ whole, months }) => entriesIn(purchaseRows(whole, months, NOW)));

export const anyEntries = fc.array(anyPurchase, { maxLength: 30 }).map(rowsOf);
