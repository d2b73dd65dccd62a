import { joinedWithNext } from './join-pages';

const numbers = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

function pageOf(total, since, epoch = 'first') {
  const until = Math.min(since + 2500, total);
  return {
    changes: numbers(since, until),
    next_since: until,
    has_more: until < total,
    remaining: total - until,
    epoch,
  };
}

test('pages are joined in order, up to 10,000 rows, under the cursor of the last', async () => {
  expect(await joinedWithNext(pageOf(50_000, 0), async (since) => pageOf(50_000, since))).toMatchObject({
    changes: numbers(0, 10_000),
    next_since: 10_000,
    has_more: true,
    remaining: 40_000,
  });
});

test('the last page is left for a write of its own', async () => {
  const joined = await joinedWithNext(pageOf(7000, 0), async (since) => pageOf(7000, since));
  expect(joined).toMatchObject({ next_since: 5000, has_more: true });
});

test.each([
  ['a failure', () => Promise.reject(new Error('offline'))],
  ['a restore', async (since) => pageOf(50_000, since, 'second')],
])('%s ends the joining, and keeps the pages before it', async (_, third) => {
  const request = async (since) => (since < 5000 ? pageOf(50_000, since) : third(since));
  expect(await joinedWithNext(pageOf(50_000, 0), request)).toMatchObject({
    changes: numbers(0, 5000),
    next_since: 5000,
    epoch: 'first',
  });
});
