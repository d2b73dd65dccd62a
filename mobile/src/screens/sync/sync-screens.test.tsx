import { toTimestamp } from '@family-ledger/core';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFamily, preparePhone, renderSignedIn } from '@test/render-signed-in';
import { syncedPhone } from '@test/test-phone';
import { OverlayHost } from '@/components';
import { SyncMark } from '@/features/sync';
import { DataProvider } from '@/hooks';
import { ClashesScreen } from '@/screens/clashes';
import { FakeHousehold } from '@/services/fake/fake-household';
import { phoneDatabase } from '@/services/store/phone-database';
import { useLedgerLifecycle } from '@/stores/ledger-lifecycle';
import { LedgerGate, UnsentChangesScreen } from '.';

const ledger = () => useLedgerLifecycle.getState().ledger;
const save = (row) => act(() => ledger().writer.save([[{ entity: 'transaction', row }]]));

async function launch(family, user = family.me, damage?) {
  await preparePhone(family.backend, user);
  await damage?.(await phoneDatabase());
  render(
    <DataProvider>
      <LedgerGate>
        <Text>Totals</Text>
      </LedgerGate>
    </DataProvider>,
  );
}

const besideMark = (content) => (
  <NavigationContainer>
    <OverlayHost>
      <SyncMark />
      {content}
    </OverlayHost>
  </NavigationContainer>
);
const unsentChanges = besideMark(<UnsentChangesScreen />);
const clashes = besideMark(<ClashesScreen />);

test('a first sync shows its progress, and no totals until it is whole', async () => {
  const family = createFamily();
  for (let count = 0; count < 11; count++) family.putEntry();
  family.backend.pageSize = 10;
  const pull = jest.spyOn(family.backend, 'pull');
  pull.mockImplementationOnce((...args) => {
    pull.mockImplementation(async () => void (family.backend.offline = true));
    return Object.getPrototypeOf(family.backend).pull.apply(family.backend, args);
  });
  await launch(family);
  await screen.findByText('Offline');
  expect(screen.getByText('10 of 30')).toBeTruthy();
  expect(screen.queryByText('Totals')).toBeNull();

  pull.mockRestore();
  family.backend.offline = false;
  fireEvent.press(screen.getByText('Try again'));
  await screen.findByText('Totals');
});

test('after a restore a member on a new phone waits for the owner', async () => {
  const family = createFamily();
  const confirm = (awaiting_confirmation) =>
    family.backend.households.editMember(family.ledger, family.partner.id, { awaiting_confirmation });
  confirm(true);
  await launch(family, family.partner);
  await screen.findByText("Waiting for the owner's confirmation");
  confirm(false);
  fireEvent.press(screen.getByText('Try again'));
  await screen.findByText('Totals');
});

test('a store that will not open can be downloaded again', async () => {
  const family = createFamily();
  await launch(family, family.me, (db) => db.execAsync('PRAGMA user_version = 999'));
  fireEvent.press(await screen.findByText('Download the ledger again'));
  await screen.findByText('Totals');
});

test('a failed save is marked and listed until it is sent', async () => {
  const { family } = await renderSignedIn(unsentChanges);
  family.backend.offline = true;
  await save(family.buildEntry({ note: 'Lunch' }));
  await screen.findByText("Couldn't save, will retry");
  expect(screen.getByTestId('waiting-change')).toHaveTextContent(/Lunch.*₩12,000/);

  family.backend.offline = false;
  fireEvent.press(screen.getByText('Send now'));
  await screen.findByText('Everything you saved has been sent.');
  await waitFor(() => expect(screen.queryByTestId('sync-mark')).toBeNull());
});

describe('a whole row that lost to a newer edit', () => {
  async function lostChange() {
    const family = createFamily();
    const entry = family.putEntry({ note: 'Original' });
    await renderSignedIn(unsentChanges, family);
    family.backend.offline = true;
    const rows = [{ entity: 'transaction', row: { ...entry, note: 'Mine' } }];
    await act(() => ledger().outbox.add([{ change_id: 'whole', rows }], entry.updated_at));
    family.putEntry({ ...entry, note: 'Theirs', updated_at: toTimestamp(Date.now() + 500) });
    family.backend.offline = false;
    await act(() => ledger().loop.syncNow());
    await screen.findByText("1 change wasn't saved");
    return () => family.ledger.get('transaction', entry.id).note;
  }

  test('still shows what was typed, and can be saved again', async () => {
    const storedNote = await lostChange();
    expect(screen.getByTestId('refused-change')).toHaveTextContent(/Mine.*A newer edit replaced this change/);
    await screen.findByText(/^In the ledger now: ₩[\d,]+ · Theirs$/);
    fireEvent.press(screen.getByText('Use my version'));
    await screen.findByText('Everything you saved has been sent.');
    expect(storedNote()).toBe('Mine');
  });

  test('is discarded only after a question', async () => {
    const storedNote = await lostChange();
    fireEvent.press(screen.getByText('Discard'));
    fireEvent.press(await screen.findByTestId('dialog-confirm'));
    await screen.findByText('Everything you saved has been sent.');
    expect(storedNote()).toBe('Theirs');
  });
});

describe('an edit that a partner replaced', () => {
  async function replacedBy(theirs) {
    const family = createFamily();
    const entry = family.putEntry({ amount: '52000', note: 'Dinner' });
    const partner = await syncedPhone(family, family.partner);
    await renderSignedIn(clashes, family);
    await save({ ...entry, amount: '7000', home_amount: '7000' });
    await act(() => ledger().loop.syncNow());
    await partner.saveEntry({ ...entry, ...theirs });
    await act(() => partner.sync());
    await screen.findByText('1 of your edits was replaced');
    return () => family.ledger.get('transaction', entry.id);
  }

  test('shows both values, and one tap restores only its own', async () => {
    const stored = await replacedBy({ amount: '8000', home_amount: '8000', note: 'Pasta' });
    expect(screen.getByTestId('clash')).toHaveTextContent(/Jun's change was kept.*Amount.*₩7,000.*₩8,000/);
    fireEvent.press(screen.getByText('Restore mine'));
    await screen.findByText('None of your edits has been replaced.');
    await waitFor(() => expect(stored()).toMatchObject({ amount: '7000', note: 'Pasta' }));
  });

  test('can be left as it is', async () => {
    const stored = await replacedBy({ deleted_at: toTimestamp(Date.now()) });
    expect(screen.getByTestId('clash')).toHaveTextContent(/Dinner.*₩7,000.*Jun deleted this/);
    fireEvent.press(screen.getByText('Leave it'));
    await screen.findByText('None of your edits has been replaced.');
    expect(stored().deleted_at).not.toBeNull();
  });
});

test('entries that a restore left out are marked, and count again once a member takes them', async () => {
  const family = createFamily();
  const backup = new FakeHousehold(family.household.id);
  backup.put(...family.ledger.all().filter(({ row }) => row.id !== family.partner.id));
  family.putEntry({ member_id: family.partner.id });
  await renderSignedIn(unsentChanges, family);
  family.backend.households.all.set(backup.id, backup);
  family.backend.epoch = 'restored';
  await act(() => ledger().loop.syncNow());

  expect(await screen.findByTestId('sync-mark')).toHaveTextContent(/1 record isn't in the restored ledger/);
  fireEvent.press(screen.getByText('Add in my name'));
  fireEvent.press(await screen.findByTestId('dialog-confirm'));
  await screen.findByText('Everything you saved has been sent.');
  expect(backup.rows('transaction')).toMatchObject([{ member_id: family.me.id }]);
});
