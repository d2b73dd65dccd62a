import { useBackend } from '../testing/test-backend';
import { administer, onPostgres } from '../testing/scratch';

const backend = useBackend({ LOG_LEVEL: 'silent' });

test('is healthy while the database answers', async () => {
  expect(await backend.anonymous.call('GET', '/health')).toEqual({ status: 'ok' });
});

test('a database that hangs is a 503, and the checks meanwhile share one query', async () => {
  let resume;
  const execute = jest.spyOn(backend.db, 'execute').mockReturnValueOnce(new Promise((resolve) => (resume = resolve)));
  const health = () => backend.anonymous.outcome('GET', '/health');
  expect(await Promise.all([health(), health()])).toEqual(['503 unavailable', '503 unavailable']);
  expect(execute).toHaveBeenCalledTimes(1);
  resume();
  expect(await health()).toBe('200');
  execute.mockRestore();
});

(onPostgres ? test : test.skip)('an outage is a 503 that signs no one out, and it heals by itself', async () => {
  const user = await backend.signIn();
  const { name } = backend.scratch;
  const outcomes = async () => [
    await user.outcome('GET', '/health'),
    await user.outcome('GET', '/me'),
    await user.outcome('POST', '/auth/refresh', user.tokens),
  ];
  await administer(`alter database ${name} allow_connections false`);
  await administer(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
  expect(await outcomes()).toEqual(Array(3).fill('503 unavailable'));

  await administer(`alter database ${name} allow_connections true`);
  expect(await outcomes()).toEqual(['200', '200', '200']);
});
