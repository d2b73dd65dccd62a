import { AxiosError } from 'axios';
import { createFamily } from '@test/family';
import { sendToFake, syncedPhone } from '@test/test-phone';
import { authorize } from './authorize';
import { RequestError, toRequestError } from './request-error';
import { memberRoutes } from './routes';

function signedIn(alter = (send) => send) {
  const { backend, me } = createFamily();
  const session = { tokens: backend.accounts.issue(me.id) };
  const keeper = {
    read: async () => session.tokens,
    write: async (tokens) => void (session.tokens = tokens),
    expire: async () => void (session.tokens = null),
  };
  return { backend, session, api: memberRoutes(authorize(alter(sendToFake(backend)), keeper)) };
}

test('a 401 starts one refresh for all waiting requests', async () => {
  const { backend, api } = signedIn();
  backend.accounts.expireAccessTokens();
  expect(await Promise.all([api.profile(), api.profile(), api.profile()])).toHaveLength(3);
  expect(backend.requests.filter((route) => route === 'POST /auth/refresh')).toHaveLength(1);
});

test('a refused refresh ends the session', async () => {
  const { backend, session, api } = signedIn();
  backend.accounts.endSessions();
  await expect(api.profile()).rejects.toMatchObject({ code: 'session_expired' });
  expect(session.tokens).toBeNull();
});

test.each([
  ['a lost answer', new RequestError(0, 'offline')],
  ['a failing backend', new RequestError(500, 'internal')],
  ["a hotel portal's 401", toRequestError(new AxiosError('', '', undefined, null, { status: 401, data: '<html>' }))],
])('%s during a refresh signs no one out', async (_, fault) => {
  const faults = [fault];
  const { backend, api } = signedIn((send) => async (request) => {
    const answer = await send(request);
    if (request.url === '/auth/refresh' && faults.length > 0) throw faults.pop();
    return answer;
  });
  backend.accounts.expireAccessTokens();
  await expect(api.profile()).rejects.toBe(fault);
  await expect(api.profile()).resolves.toMatchObject({ email: 'mina@example.com' });
});

test('the queue outlives an expired session, and is sent after the next sign-in', async () => {
  const family = createFamily();
  const phone = await syncedPhone(family);
  await phone.saveEntry(family.buildEntry({ note: 'Kept' }));
  family.backend.accounts.endSessions();
  await expect(phone.sync()).rejects.toMatchObject({ code: 'session_expired' });
  phone.tokens = family.backend.accounts.issue(family.me.id);
  await (await phone.launch()).sync();
  expect(family.ledger.rows('transaction')).toMatchObject([{ note: 'Kept' }]);
});
