import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { openApp } from '@test/open-app';
import { createFamily, preparePhone, SPEC_RATES } from '@test/render-signed-in';
import { RequestError } from '@/services/api/request-error';
import { useLedgerLifecycle } from '@/stores/ledger-lifecycle';
import { signIn } from '@/stores/session';
import { App } from '../../../App';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationButtonStyle: {},
  isAvailableAsync: async () => false,
}));

const ledger = () => useLedgerLifecycle.getState().ledger;
const tap = async (testID) => fireEvent.press(await screen.findByTestId(testID));
const elsewhere = { name: 'Elsewhere', home_currency: 'JPY', display_name: 'Jun' };

async function confirmWhenArmed() {
  await waitFor(() => expect(screen.getByTestId('dialog-confirm')).toBeEnabled());
  await tap('dialog-confirm');
}

async function goOffline({ backend }) {
  backend.offline = true;
  await act(() => ledger().loop.syncNow());
}

afterEach(() => act(() => onlineManager.setOnline(true)));

test('when the household cannot be checked after signing in, only a retry is offered', async () => {
  const { backend, me } = createFamily();
  await preparePhone(backend);
  render(<App />);
  await screen.findByTestId('sign-in-email');
  backend.offline = true;
  await act(() => signIn(backend.accounts.issue(me.id)));
  await screen.findByText("Couldn't check your household");
  expect(screen.queryByText('Delete account')).toBeNull();

  backend.offline = false;
  fireEvent.press(screen.getByText('Try again'));
  await screen.findByTestId('home-add');
});

test('Leave on a device that shows an earlier household spares the new one, and shows what was never sent', async () => {
  const family = createFamily();
  const { backend, partner } = family;
  await openApp('settings', family, partner);
  await goOffline(family);
  act(() => onlineManager.setOnline(false));
  await act(() => ledger().writer.save([[{ entity: 'transaction', row: family.buildEntry({ note: 'Lunch' }) }]]));
  await tap('settings-leave');
  await screen.findByText(/1 change hasn't been sent yet. The app will try to send it first/);
  backend.households.remove(partner, partner);
  const { id } = backend.households.create(partner, elsewhere);
  await waitFor(() => expect(screen.getByTestId('dialog-confirm')).toBeEnabled());
  backend.offline = false;
  await tap('dialog-confirm');

  await waitFor(() => expect(ledger()?.owner.householdId).toBe(id));
  expect([partner.householdId, backend.households.all.has(id)]).toEqual([id, true]);
  await tap('tab-home');
  await tap('sync-mark');
  expect(await screen.findByTestId('stranded-change')).toHaveTextContent(/Lunch.*₩12,000/);
  fireEvent.press(screen.getByText('Discard'));
  await confirmWhenArmed();
  await screen.findByText('Everything you saved has been sent.');
});

test('a change of home currency whose answer was lost is reported as made', async () => {
  const family = createFamily();
  const { households } = family.backend;
  family.backend.setRates(SPEC_RATES);
  const update = households.update.bind(households);
  households.update = (...request) => {
    update(...request);
    throw new RequestError(504, 'unavailable');
  };
  await openApp('settings', family);
  await tap('settings-home-currency');
  fireEvent.press(await screen.findByText('Japanese yen'));
  await tap('home-currency-confirm');
  await screen.findByText('Home currency changed.');
});

test('with no network a change is "Not sent yet", and with a backend that does not answer it "will retry"', async () => {
  const family = createFamily();
  await openApp('', family);
  await goOffline(family);
  await act(() => ledger().writer.save([[{ entity: 'transaction', row: family.buildEntry() }]]));
  await waitFor(() => expect(screen.getByTestId('sync-mark')).toHaveTextContent(/Couldn't save, will retry/));
  act(() => onlineManager.setOnline(false));
  expect(screen.getByTestId('sync-mark')).toHaveTextContent(/Not sent yet/);
  expect(screen.queryByLabelText(/will retry/)).toBeNull();
});
