import { until } from '../testing/held-poll';
import { batchedLookup } from './batched-lookup';

test('keys asked for together share a query, and never one that has already begun', async () => {
  const queries = [];
  const exists = batchedLookup((keys) => new Promise((resolve, reject) => queries.push({ keys, resolve, reject })));
  const first = exists('a');
  await until(() => queries.length === 1);
  const later = Promise.all([exists('a'), exists('b')]);
  await until(() => queries.length === 2);
  queries[1].resolve(['b']);
  expect(await later).toEqual([false, true]);
  queries[0].reject(new Error('no answer'));
  await expect(first).rejects.toThrow('no answer');
  expect(queries.map(({ keys }) => keys)).toEqual([['a'], ['a', 'b']]);
});
