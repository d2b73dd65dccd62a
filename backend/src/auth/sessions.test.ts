import { JwtService } from '@nestjs/jwt';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { TestBackend, useBackend } from '../testing/test-backend';
import { TestUser } from '../testing/test-user';
import { ExpirySweeper } from './expiry.sweeper';

const backend = useBackend();

const refresh = ({ refresh_token }) => backend.anonymous.call('POST', '/auth/refresh', { refresh_token });
const profileWith = (access_token) => new TestUser(backend, { access_token }).outcome('GET', '/me');

test('a refresh token is good until its successor is used', async () => {
  const { tokens: first } = await backend.signIn();
  const second = await refresh(first);
  expect(second.refresh_token).not.toBe(first.refresh_token);
  expect(await profileWith(second.access_token)).toBe('200');

  const third = await refresh(second);
  await expect(refresh(first)).rejects.toThrow('session_expired');
  expect(await refresh(third)).toMatchObject({ user_id: first.user_id });
});

test('lost responses, and refreshes made at once, sign no one out', async () => {
  const { tokens } = await backend.signIn();
  const lost = await refresh(tokens);
  const repeats = await Promise.all([refresh(tokens), refresh(tokens), refresh(tokens)]);
  expect(repeats.map(({ refresh_token }) => refresh_token)).toEqual(Array(3).fill(lost.refresh_token));
  expect(await profileWith((await refresh(repeats[0])).access_token)).toBe('200');
});

test("signing out ends that device's tokens at once, and no other device's", async () => {
  const phone = await backend.signIn();
  const tablet = await backend.signIn(phone.email);
  const signOut = () => backend.anonymous.outcome('POST', '/auth/sign-out', phone.tokens);
  expect([await signOut(), await signOut()]).toEqual(['204', '204']);
  expect(await profileWith(phone.tokens.access_token)).toBe('401 unauthorized');
  await expect(refresh(phone.tokens)).rejects.toThrow('session_expired');
  expect(await profileWith(tablet.tokens.access_token)).toBe('200');
});

test('an access token lasts 15 minutes, and only this backend can make one', async () => {
  const { sub, sid, iat, exp } = decodeJwt((await backend.signIn()).tokens.access_token);
  expect(exp - iat).toBe(15 * 60);
  const refused = [
    backend.app.get(JwtService).sign({ sub, sid, iat: iat - 15 * 60 }),
    await new SignJWT({ sub, sid, exp }).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32)),
    new UnsecuredJWT({ sub, sid, exp }).encode(),
  ];
  for (const token of refused) expect(await profileWith(token)).toBe('401 unauthorized');
});

test('a session ends after 180 days without use, and is then swept away', async () => {
  const used = await backend.signIn();
  const idle = await backend.signIn();
  const pass = (days) => backend.query(`update sessions set expires_at = expires_at - interval '${days} days'`);
  await pass(179);
  const renewed = await refresh(used.tokens);
  await pass(2);
  await expect(refresh(idle.tokens)).rejects.toThrow('session_expired');

  await backend.app.get(ExpirySweeper).sweep();
  expect(await backend.query('select user_id from sessions')).toEqual([{ user_id: used.id }]);
  expect(await refresh(renewed)).toMatchObject({ user_id: used.id });
});

test('a backend checks tokens by its own key and database, whatever others have run in the process', async () => {
  const user = await backend.signIn();
  await (await TestBackend.start()).stop();
  expect(await user.outcome('GET', '/me')).toBe('200');
});

test('requests that arrive together each keep their own caller', async () => {
  const users = await Promise.all(Array.from({ length: 5 }, () => backend.signIn()));
  const profiles = await Promise.all(users.map((user) => user.call('GET', '/me')));
  expect(profiles.map(({ user_id }) => user_id)).toEqual(users.map(({ id }) => id));
});
