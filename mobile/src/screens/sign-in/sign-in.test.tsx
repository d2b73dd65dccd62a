import { appLink } from '@family-ledger/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { eventually, find, findText, press, pressText, shows, typeIn } from '@test/gestures';
import { createFamily, ledgerIsReady, preparePhone } from '@test/render-signed-in';
import { OverlayHost } from '@/components';
import { DataProvider, useSession } from '@/hooks';
import { http } from '@/services/api/backend';
import { FakeBackend } from '@/services/fake/fake-backend';
import { newId } from '@/services/ids';
import { useLedgerLifecycle } from '@/stores/ledger-lifecycle';
import { OnboardingScreen } from '@/screens/onboarding';
import { LinkGate, SignInScreen } from '.';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: require('react-native').Pressable,
  isAvailableAsync: jest.fn(),
  signInAsync: jest.fn(),
}));

let family;

function Root() {
  const { status, userId, householdId } = useSession();
  if (status === 'signedIn' && !householdId) return <OnboardingScreen />;
  return status === 'signedOut' ? <SignInScreen /> : <Text>{userId}</Text>;
}

async function launch({ link = null, user = undefined, apple = false } = {}) {
  getLinkingURL.mockReturnValue(link);
  isAvailableAsync.mockResolvedValue(apple);
  await preparePhone(family.backend, user);
  render(
    <DataProvider>
      <SafeAreaProvider>
        <LinkGate>
          <OverlayHost>
            <NavigationContainer>
              <Root />
            </NavigationContainer>
          </OverlayHost>
        </LinkGate>
      </SafeAreaProvider>
    </DataProvider>,
  );
}

const appLinkFor = (token, server = null) => appLink({ kind: 'sign-in', token, server });
const opened = (url) => act(() => addEventListener.mock.lastCall[1]({ url }));
const linkFor = ({ email }) => appLinkFor(family.backend.accounts.links.get(email));
const signedInAs = ({ id }) => findText(id);

beforeEach(() => (family = createFamily()));
afterEach(() => jest.restoreAllMocks());

test('the link asked for signs in when it is opened while the app runs', async () => {
  await launch();
  fireEvent.changeText(await find('sign-in-email'), ' Mina@Example.com ');
  fireEvent.press(screen.getByTestId('sign-in-send'));
  await findText('Check your email');
  expect(screen.queryByTestId('sign-in-apple')).toBeNull();

  opened(linkFor(family.me));
  await signedInAs(family.me);
});

test('a spent link that starts the app says so, and leads to a new one', async () => {
  await launch({ link: appLinkFor('spent') });
  fireEvent.press(await findText('Get a new link'));
  expect(screen.getByTestId('sign-in-email')).toBeTruthy();
});

test("a link never replaces someone's session unasked", async () => {
  family.backend.accounts.mailLink(family.partner.email);
  await launch({ link: linkFor(family.partner), user: family.me });
  fireEvent.press(await findText('Cancel'));
  await signedInAs(family.me);
  expect(family.backend.accounts.links.has(family.partner.email)).toBe(true);
});

async function askFor(email) {
  await typeIn('sign-in-email', email);
  await press('sign-in-send');
  await find('sign-in-code');
}

test('with no mail server it says whom to ask, refuses a wrong code, and takes a pasted link', async () => {
  family.backend.options.delivery = 'operator';
  await launch();
  await askFor(family.me.email);
  await findText(/sends no email. Ask the person who runs localhost:3001/);
  expect(screen.queryByText('Check your email')).toBeNull();
  await typeIn('sign-in-code', '0000 0000');
  await findText(/This code is wrong/);
  await typeIn('sign-in-code', `Here it is: ${family.backend.accounts.mailLink(family.me.email).link}`);
  await signedInAs(family.me);
});

test('an invitation leads into its household with an address, a code and a name', async () => {
  await launch({ link: appLink({ kind: 'invitation', code: family.household.invite_code, server: null }) });
  await findText(`Join “${family.household.name}”`);
  await askFor('hana@example.com');
  await typeIn('sign-in-code', family.backend.accounts.codes.get('hana@example.com').code);
  await typeIn('onboarding-display-name', 'Hana');
  expect(screen.queryByTestId('onboarding-code')).toBeNull();
  await press('onboarding-submit');
  await ledgerIsReady();
  expect(family.ledger.rows('member').map((member) => member.display_name)).toContain('Hana');
});

describe('another server', () => {
  const OTHER = 'https://other.example';
  const HOME = 'http://localhost:3001';

  /** It claims the very same user and household, which is all that the queue's own key goes by. */
  function addOtherServer() {
    const other = new FakeBackend(newId);
    const ids = [family.household.id];
    other.households.newId = () => ids.pop() ?? newId();
    other.accounts.users.set(family.me.id, { ...family.me, householdId: null });
    other.households.create(other.accounts.users.get(family.me.id), {
      name: 'Other',
      home_currency: 'KRW',
      display_name: 'Mina',
    });
    http.defaults.adapter = (request) => (request.baseURL === OTHER ? other : family.backend).adapter(request);
    return other;
  }

  function openLinkOf(backend, server) {
    backend.accounts.mailLink(family.me.email);
    opened(appLinkFor(backend.accounts.links.get(family.me.email), server));
  }

  test('is sent nothing until its host is confirmed, and one that is silent signs no one out', async () => {
    await launch({ user: family.me });
    await ledgerIsReady();
    const other = addOtherServer();
    openLinkOf(other, OTHER);
    await shows('server-host', 'other.example');
    expect(other.requests).toEqual([]);
    other.offline = true;
    await press('server-confirm');
    await findText(/No Family Ledger server answers/);
    await pressText('Cancel');
    await signedInAs(family.me);
  });

  test('gets none of the queue or the rates, which wait for their own', async () => {
    await launch({ user: family.me });
    await ledgerIsReady();
    const other = addOtherServer();
    const ledger = () => useLedgerLifecycle.getState().ledger;
    family.backend.offline = true;
    const entry = family.buildEntry({ amount: '12000' });
    await act(() => ledger().writer.save([[{ entity: 'transaction', row: entry }]]));
    await act(() => ledger().rates.add({ base: 'EUR', asOf: '2025-01-10', rates: { KRW: 1450 } }, entry.updated_at));

    openLinkOf(other, OTHER);
    await press('server-confirm');
    await eventually(() => expect(other.requests).toContain('GET /sync'));
    await ledgerIsReady();
    await act(() => ledger().loop.syncNow());
    expect(other.requests).not.toContain('POST /changes');
    expect(ledger().rates.has('2025-01-10')).toBe(false);
    expect(await AsyncStorage.getItem('server.v1')).toContain(OTHER);

    family.backend.offline = false;
    openLinkOf(family.backend, HOME);
    await press('server-confirm');
    await eventually(() => expect(family.ledger.get('transaction', entry.id)).toBeDefined());
    expect(ledger().rates.has('2025-01-10')).toBe(true);
  });

  test('can be typed by its address', async () => {
    await launch();
    addOtherServer();
    await press('sign-in-paste');
    await typeIn('paste-text', 'Other.example');
    await press('paste-submit', 'server-confirm');
    await findText('Server: other.example');
  });
});

describe('Apple', () => {
  async function pressApple() {
    await launch({ apple: true });
    fireEvent.press(await find('sign-in-apple'));
  }

  test('sends its token and code with the nonce that Apple was given', async () => {
    const send = jest.spyOn(http, 'request');
    signInAsync.mockResolvedValue({ identityToken: family.me.email, authorizationCode: 'code' });
    await pressApple();
    await signedInAs(family.me);
    const [{ nonce }] = signInAsync.mock.lastCall;
    const data = { identity_token: family.me.email, authorization_code: 'code', nonce };
    expect(send).toHaveBeenCalledWith(expect.objectContaining({ url: '/auth/apple', data }));
  });

  test('is not offered by a server that cannot take it', async () => {
    family.backend.options.apple = false;
    await launch({ apple: true });
    await findText('Server: localhost:3001');
    await act(async () => undefined);
    expect(screen.queryByTestId('sign-in-apple')).toBeNull();
  });

  test('says nothing when cancelled, and why when it fails', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
    await pressApple();
    await act(async () => undefined);
    expect(screen.queryByTestId('toast')).toBeNull();

    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });
    fireEvent.press(screen.getByTestId('sign-in-apple'));
    await eventually(() => expect(screen.getByTestId('toast')).toHaveTextContent(/Apple couldn't confirm this/));
  });
});
