import { HOUSEHOLD_HEADER, NO_HOUSEHOLD, PROTOCOL, PROTOCOL_HEADER } from '@family-ledger/core';
import { Database } from '../database/database';
import { installation } from '../database/installation.schema';
import { entry } from '../testing/rows';
import { useBackend } from '../testing/test-backend';
import { change } from '../testing/test-user';

const backend = useBackend();
const member = (user) => `/households/current/members/${user.id}`;

async function outcomeWith(headers, user, method, path, body?) {
  const answer = await user.request(method, path, body, headers);
  return `${answer.status} ${answer.body.code ?? ''}`.trim();
}

test('a request for a household that its sender has left touches nothing of the new one', async () => {
  const { partner, household } = await backend.couple();
  await partner.call('DELETE', member(partner));
  const { id } = await partner.createHousehold();
  const { changes } = await partner.pull();
  for (const named of [household.id, NO_HOUSEHOLD]) {
    for (const request of [
      ['DELETE', member(partner)],
      ['DELETE', '/me'],
      ['PATCH', '/households/current', { home_currency: 'JPY' }],
      ['POST', '/households/current/invite-code'],
      ['POST', '/changes', { changes: [change(entry(partner))] }],
      ['GET', '/sync'],
    ])
      expect(await outcomeWith({ [HOUSEHOLD_HEADER]: named }, partner, ...request)).toBe('409 household_changed');
  }
  expect((await partner.pull()).changes).toEqual(changes);
  expect(await outcomeWith({ [HOUSEHOLD_HEADER]: id }, partner, 'DELETE', member(partner))).toBe('204');
});

test('someone who was not warned that the household goes with them does not delete it', async () => {
  const { owner, partner } = await backend.couple();
  await owner.call('POST', `${member(partner)}/owner`);
  expect(await owner.outcome('DELETE', `${member(owner)}?keep_household=true`)).toBe('204');
  for (const path of [member(partner), '/me'])
    expect(await partner.outcome('DELETE', `${path}?keep_household=true`)).toBe('409 household_changed');
  expect(await partner.outcome('GET', '/sync')).toBe('200');
});

test('a device of a deleted account is told so, and one that was only signed out is not', async () => {
  const refresh = (user) => user.outcome('POST', '/auth/refresh', { refresh_token: user.tokens.refresh_token });
  const user = await backend.signIn();
  const other = await backend.signIn(user.email);
  await other.call('POST', '/auth/sign-out', { refresh_token: other.tokens.refresh_token });
  expect(await refresh(other)).toBe('401 session_expired');
  await user.call('DELETE', '/me');
  expect(await refresh(user)).toBe('401 account_deleted');

  await backend.close();
  await Database.use(backend.scratch.settings, {}, ({ system }) => system.update(installation).set({ epoch: user.id }));
  await backend.open();
  expect(await refresh(user)).toBe('401 session_expired');
});

test('an app that is too old can only sign in and out, and a current one is told what the backend supports', async () => {
  const { owner } = await backend.couple();
  const old = { [PROTOCOL_HEADER]: '1' };
  expect(await outcomeWith(old, owner, 'GET', '/sync')).toBe('426 app_outdated');
  expect(await outcomeWith(old, owner, 'POST', '/changes', { changes: [] })).toBe('426 app_outdated');
  expect(await outcomeWith(old, owner, 'POST', '/auth/refresh', owner.tokens)).toBe('200');
  const { body } = await owner.request('GET', '/sync', undefined, { [PROTOCOL_HEADER]: String(PROTOCOL + 1) });
  expect(body.capabilities).toEqual(expect.arrayContaining(['transaction.refund', 'typed_rate']));
  expect(await owner.pull()).not.toHaveProperty('capabilities');
});
