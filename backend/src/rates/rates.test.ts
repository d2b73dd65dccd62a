import { serveOnLoopback } from '../common/testing/loopback';
import { useScratch } from '../testing/scratch';
import { SPEC_RATES, TestBackend } from '../testing/test-backend';
import { RatesFeed } from './rates.feed';
import { STARTER_TABLE } from './starter-table';

const newScratch = useScratch();
const table = (asOf, rates) => ({ base: 'EUR', asOf, rates });
const ratesOf = (backend, query = '') => backend.anonymous.call('GET', `/rates${query}`);

test('a first run has the starter table, which real rates replace for good', async () => {
  const scratch = await newScratch();
  await TestBackend.on(scratch, async (backend) => {
    expect(await ratesOf(backend)).toEqual(STARTER_TABLE);
    expect(Object.keys(STARTER_TABLE.rates)).toHaveLength(16);
    await backend.loadRates(SPEC_RATES);
    expect(await ratesOf(backend)).toEqual(SPEC_RATES);
  });
  expect(await TestBackend.on(scratch, ratesOf)).toEqual(SPEC_RATES);
});

test('production never has the starter table, even on a database that was first tried outside it', async () => {
  const scratch = await newScratch();
  await TestBackend.on(scratch, ratesOf);
  Object.assign(scratch.env, {
    NODE_ENV: 'production',
    SMTP_URL: 'smtp://127.0.0.1:1',
    PUBLIC_URL: 'https://example.com',
  });
  expect(await TestBackend.on(scratch, ({ anonymous }) => anonymous.outcome('GET', '/rates'))).toBe(
    '404 rates_missing',
  );
});

test('every day is kept, and a date gets the latest table on or before it', async () => {
  await TestBackend.on(await newScratch(), async (backend) => {
    await backend.loadRates(table('2025-01-13', { KRW: 1460 }));
    await backend.loadRates(SPEC_RATES);
    expect(await ratesOf(backend, '?on=2025-01-12')).toEqual(SPEC_RATES);
    expect(await ratesOf(backend)).toMatchObject({ asOf: '2025-01-13' });
    expect(await backend.anonymous.outcome('GET', '/rates?on=2025-01-09')).toBe('404 rates_missing');
    for (const query of ['on=2025-02-30', 'on=today', 'on=2025-01-10&on=2025-01-11'])
      expect(await backend.anonymous.outcome('GET', `/rates?${query}`)).toBe('400 date_invalid');

    await backend.loadRates(table('2025-01-10', { JPY: 161 }));
    expect((await ratesOf(backend, '?on=2025-01-10')).rates).toEqual({ KRW: 1450, JPY: 161 });
  });
});

test('the feed refreshes rates, and a failing feed leaves the known ones in use', async () => {
  let answer = [200, 'Date,KRW,JPY\n2025-01-10,1450,160'];
  const feed = await serveOnLoopback((_, response) => response.writeHead(answer[0]).end(answer[1]));
  await TestBackend.on(await newScratch({ RATES_FEED_URL: feed.url }), async (backend) => {
    const refreshed = async (next = answer) => {
      answer = next;
      await backend.app.get(RatesFeed).refresh();
      return ratesOf(backend);
    };
    expect(await refreshed()).toEqual(SPEC_RATES);
    expect(await refreshed([500, 'Date,KRW\n2025-01-13,1'])).toEqual(SPEC_RATES);
    expect(await refreshed([200, '<html>Down for maintenance</html>'])).toEqual(SPEC_RATES);
    const monday = table('2025-01-13', { KRW: 1460 });
    expect(await refreshed([200, JSON.stringify(monday)])).toEqual(monday);
    await feed.close();
    expect(await refreshed()).toEqual(monday);
  });
});
