import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { createFamily, ledgerIsReady, renderSignedIn } from '@test/render-signed-in';
import { phoneDatabase } from '@/services/store/phone-database';
import { restoreSession, signIn, signOut, useSessionStore } from './session';
import { useLedgerLifecycle } from './ledger-lifecycle';

const ledger = () => useLedgerLifecycle.getState().ledger;
const notesOn = (family) => family.ledger.rows('transaction').map(({ note }) => note);
const queued = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('queue'));
const storedEntries = async () =>
  (await (await phoneDatabase()).getFirstAsync('SELECT count(*) AS n FROM entries', [])).n;
const sessionBecomes = (fields) => waitFor(() => expect(useSessionStore.getState()).toMatchObject(fields));
const phoneHolds = (entries, changes) =>
  waitFor(async () => expect([await storedEntries(), (await queued()).length]).toEqual([entries, changes]));

/** The partner's phone, offline, with one entry pulled and one unsent. */
async function withUnsentEntry() {
  const family = createFamily();
  family.putEntry({ note: 'Pulled' });
  await renderSignedIn(<></>, family, family.partner);
  family.backend.offline = true;
  await act(() => ledger().writer.save([[{ entity: 'transaction', row: family.buildEntry({ note: 'Unsent' }) }]]));
  return family;
}

async function reconnect(family) {
  family.backend.offline = false;
  await act(() => ledger().loop.syncNow());
}

async function signInAs({ backend }, user) {
  backend.offline = false;
  await act(() => signIn(backend.accounts.issue(user.id)));
}

test("signing out clears the ledger and keeps unsent changes for that user's next sign-in", async () => {
  const family = await withUnsentEntry();
  await act(signOut);
  await phoneHolds(0, 1);

  await signInAs(family, family.me);
  await ledgerIsReady();
  expect(await ledger().view.readEntries({})).toMatchObject([{ note: 'Pulled' }]);
  await act(signOut);
  await signInAs(family, family.partner);
  await waitFor(() => expect(notesOn(family)).toEqual(['Pulled', 'Unsent']));
});

test('an expired session goes to Sign in and keeps both', async () => {
  const family = await withUnsentEntry();
  family.backend.accounts.endSessions();
  await reconnect(family);
  await sessionBecomes({ status: 'signedOut', notice: 'expired' });
  await phoneHolds(1, 1);
  await signInAs(family, family.partner);
  await waitFor(() => expect(notesOn(family)).toEqual(['Pulled', 'Unsent']));
});

test("a removed member's copy is cleared, and what was not sent and the notice outlast a restart", async () => {
  const family = await withUnsentEntry();
  family.backend.households.remove(family.me, family.partner);
  await reconnect(family);
  await sessionBecomes({ householdId: null, notice: 'removed' });
  await phoneHolds(0, 1);
  await act(restoreSession);
  await sessionBecomes({ householdId: null, notice: 'removed' });
});

test('so is the copy of a member who was removed while their session had expired', async () => {
  const family = await withUnsentEntry();
  family.backend.accounts.endSessions();
  await reconnect(family);
  family.backend.households.remove(family.me, family.partner);
  await signInAs(family, family.partner);
  await sessionBecomes({ householdId: null, notice: 'removed' });
  await phoneHolds(0, 1);
});

test('a member who moved to another household on another device follows it here', async () => {
  const family = await withUnsentEntry();
  const { households } = family.backend;
  households.remove(family.partner, family.partner);
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  const { id } = households.create(family.partner, { name: 'Elsewhere', home_currency: 'JPY', display_name: 'Jun' });
  await reconnect(family);
  await sessionBecomes({ householdId: id });
  await ledgerIsReady();
  await phoneHolds(0, 1);
  expect(households.all.get(id).rows('transaction')).toEqual([]);
});

test('an account that was deleted on another device is called deleted, and nothing of it stays', async () => {
  const family = await withUnsentEntry();
  family.backend.accounts.delete(family.partner);
  await reconnect(family);
  await sessionBecomes({ status: 'signedOut', notice: 'deleted' });
  await phoneHolds(0, 0);
});
