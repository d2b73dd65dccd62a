import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { isAvailableAsync, signInAsync } from 'expo-apple-authentication';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { eventually, find, findText } from '@test/gestures';
import { createFamily, preparePhone } from '@test/render-signed-in';
import { OverlayHost } from '@/components';
import { DataProvider, useSession } from '@/hooks';
import { signInApi } from '@/services/api/backend';
import { SignInLinkGate, SignInScreen } from '.';
import { appLinkFor } from './link-token';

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
  const { status, userId } = useSession();
  return status === 'signedOut' ? <SignInScreen /> : <Text>{userId}</Text>;
}

async function launch({ link = null, user = undefined, apple = false } = {}) {
  getLinkingURL.mockReturnValue(link);
  isAvailableAsync.mockResolvedValue(apple);
  await preparePhone(family.backend, user);
  render(
    <DataProvider>
      <SafeAreaProvider>
        <SignInLinkGate>
          <OverlayHost>
            <NavigationContainer>
              <Root />
            </NavigationContainer>
          </OverlayHost>
        </SignInLinkGate>
      </SafeAreaProvider>
    </DataProvider>,
  );
}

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

  act(() => addEventListener.mock.lastCall[1]({ url: linkFor(family.me) }));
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

describe('Apple', () => {
  async function pressApple() {
    await launch({ apple: true });
    fireEvent.press(await find('sign-in-apple'));
  }

  test('sends its token and code with the nonce that Apple was given', async () => {
    const send = jest.spyOn(signInApi, 'apple').mockResolvedValue(family.backend.accounts.issue(family.me.id));
    signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });
    await pressApple();
    await signedInAs(family.me);
    const [{ nonce }] = signInAsync.mock.lastCall;
    expect(send).toHaveBeenCalledWith({ identity_token: 'token', authorization_code: 'code', nonce });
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
