import { TestBackend, useBackend } from '../testing/test-backend';
import { AttemptLimiter, LIMITS } from './attempt-limiter';

const backend = useBackend({ TRUSTED_PROXIES: '1' });

async function useUp(server, limit, address) {
  await server.query('delete from attempts');
  await server.app.get(AttemptLimiter).spend(limit, address);
  await server.query(`update attempts set count = ${limit.attempts}`);
}

const statusFrom = async (server, address, path, body) =>
  (await server.anonymous.request('POST', path, body, { 'x-forwarded-for': address })).status;

test.each([
  ['/auth/magic-link', LIMITS.linkByAddress, { email: 'mina@example.com' }],
  ['/auth/magic-link/verify', LIMITS.signInByAddress, { token: 'guess' }],
  ['/auth/apple', LIMITS.signInByAddress, { identity_token: 'a', authorization_code: 'b', nonce: 'c' }],
])('%s refuses an address past its limit, and no other', async (path, limit, body) => {
  jest.spyOn(process.stdout, 'write').mockReturnValue(true);
  await useUp(backend, limit, '192.0.2.1');
  expect(await statusFrom(backend, '192.0.2.1', path, body)).toBe(429);
  expect(await statusFrom(backend, '192.0.2.9, 192.0.2.1', path, body)).toBe(429);
  expect(await statusFrom(backend, '192.0.2.2', path, body)).not.toBe(429);
  jest.restoreAllMocks();
});

test('attempts made at once are all counted, and the count survives a restart', async () => {
  const limit = { name: 'test', attempts: 5, minutes: 1 };
  const spend = () => backend.app.get(AttemptLimiter).spend(limit, 'subject');
  const outcomes = await Promise.allSettled(Array.from({ length: 12 }, spend));
  expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  await backend.close();
  await backend.open();
  await expect(spend()).rejects.toMatchObject({ code: 'too_many_attempts' });
});

test('with no trusted proxy, a forwarded address is ignored', async () => {
  const direct = await TestBackend.start();
  await useUp(direct, LIMITS.signInByAddress, '127.0.0.1');
  const status = await statusFrom(direct, '192.0.2.2', '/auth/magic-link/verify', { token: 'guess' });
  await direct.stop();
  expect(status).toBe(429);
});
