import { addDays } from '@family-ledger/core';
import { PhoneDisk } from '@test/phone-disk';
import { openSqlDatabase } from '@test/sql-database';
import { MAX_CACHED_TABLES, RateCache } from './rate-cache';

const FETCHED = '2026-03-10T09:00:00.000Z';
const table = (asOf, KRW = 1450) => ({ base: 'EUR', asOf, rates: { KRW, JPY: 160 } });
const rateOn = (cache, day) => cache.state.getState().book.rateOn(day, 'JPY', 'KRW');

async function openCache(disk) {
  const cache = new RateCache(disk.attach().storage);
  await cache.load();
  return cache;
}

let disk;
beforeEach(async () => (disk = new PhoneDisk(await openSqlDatabase())));

test('rates survive a restart, with the time they were fetched', async () => {
  await (await openCache(disk)).add(table('2026-03-09'), FETCHED);
  const cache = await openCache(disk);
  expect(rateOn(cache, '2026-03-12')).toMatchObject({ to: '1450', as_of: '2026-03-09' });
  expect(cache.state.getState().fetchedAt).toBe(FETCHED);
});

test('past its limit the cache forgets the table fetched longest ago, but never the newest', async () => {
  const cache = await openCache(disk);
  for (let back = 0; back <= MAX_CACHED_TABLES; back++) {
    const day = addDays('2026-03-09', -back);
    await cache.add(table(day), FETCHED, day);
  }
  expect(['2026-03-09', '2026-03-08', '2026-03-07'].map((day) => cache.has(day))).toEqual([true, false, true]);
});

test('a table that the backend no longer has is dropped', async () => {
  const cache = await openCache(disk);
  await cache.add(table('2026-05-28', 1745), FETCHED);
  await cache.add(table('2026-03-09'), FETCHED);
  expect(rateOn(cache, '2026-06-01')).toMatchObject({ to: '1450' });
});

test('with storage full or unreadable, fetched rates still serve', async () => {
  disk.items.set('rates.v1', '{broken');
  disk.full = 'items';
  const cache = await openCache(disk);
  await cache.add(table('2026-03-09'), FETCHED);
  expect(rateOn(cache, '2026-03-09')).toMatchObject({ to: '1450' });
});
