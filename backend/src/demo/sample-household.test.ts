import { DEFAULT_CATEGORIES, RateBook, tripsByStatus } from '@family-ledger/core';
import { v5 } from 'uuid';
import { STARTER_TABLE } from '../rates/starter-table';
import { sampleHousehold } from './sample-household';

const id = (name) => v5(name, v5.URL);

function sample(entries, today = '2027-03-01') {
  const batches = sampleHousehold({
    householdId: id('household'),
    ownerId: id('owner'),
    partnerId: id('partner'),
    categories: DEFAULT_CATEGORIES.map((category) => ({ ...category, id: id(category.name) })),
    today,
    now: `${today}T01:00:00.000Z`,
    entries,
    rates: new RateBook([STARTER_TABLE]),
  });
  const items = batches.flatMap(({ changes }) => changes.flatMap(({ rows }) => rows));
  return (wanted) => items.filter(({ entity }) => entity === wanted).map(({ row }) => row);
}

test.each([0, 1, 30, 1000])('a sample of %i entries has just that many', (entries) => {
  expect(new Set(sample(entries)('transaction').map((row) => row.id)).size).toBe(entries);
});

test('it is the same every time', () => expect(sample(300)('transaction')).toEqual(sample(300)('transaction')));

test.each(['2027-03-01', '2028-02-29'])(
  'on %s it spans three years, with a past, a current and a planned trip',
  (today) => {
    const rows = sample(1000, today);
    const months = new Set(
      rows('transaction').flatMap(({ occurred_on }) => (occurred_on <= today ? [occurred_on.slice(0, 7)] : [])),
    );
    expect(months.size).toBeGreaterThanOrEqual(36);
    expect(Object.values(tripsByStatus(rows('trip'), today)).map((trips) => trips.length)).toEqual([1, 1, 1]);
  },
);
