import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform, Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { eventually, findText } from '@test/gestures';
import { createFamily, preparePhone } from '@test/render-signed-in';
import { DataProvider } from '@/hooks';
import { writeLockSettings } from '@/services/lock/lock-settings';
import { hashPin } from '@/services/lock/pin-hash';
import { noteAppState } from '@/stores/lock';
import { LockGate } from './LockGate';

jest.mock('expo-local-authentication', () => ({ isEnrolledAsync: jest.fn(), authenticateAsync: jest.fn() }));
jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn(), allowScreenCaptureAsync: jest.fn() }));

const ledger = () => screen.queryByText('The ledger');

async function launch({ enrolled = true, biometrics = true, answer = async () => ({ success: false }) } = {}) {
  jest.clearAllMocks();
  isEnrolledAsync.mockResolvedValue(enrolled);
  authenticateAsync.mockImplementation(answer);
  const { backend, me } = createFamily();
  await preparePhone(backend, me);
  await writeLockSettings(me.id, { pin: await hashPin('1234'), biometrics, wrongTries: 0, lockedOutUntil: 0 });
  render(
    <DataProvider>
      <SafeAreaProvider>
        <LockGate>
          <Text>The ledger</Text>
        </LockGate>
      </SafeAreaProvider>
    </DataProvider>,
  );
}

async function openWithPin() {
  await findText('Enter your PIN');
  expect(ledger()).toBeNull();
  for (const digit of '1234') fireEvent.press(screen.getByTestId(`pin-${digit}`));
  await findText('The ledger');
}

test("biometrics are tried first, and never fall back to the phone's own passcode", async () => {
  await launch({ answer: async () => ({ success: true }) });
  await findText('The ledger');
  expect(authenticateAsync).toHaveBeenCalledWith(expect.objectContaining({ disableDeviceFallback: true }));
});

test.each([
  ['cancelled', async () => ({ success: false, error: 'user_cancel' })],
  ['failing', () => Promise.reject(new Error('sensor'))],
])('%s biometrics leave the PIN, and do not prompt again by themselves', async (_, answer) => {
  await launch({ answer });
  await eventually(() => expect(authenticateAsync).toHaveBeenCalled());
  act(() => noteAppState('inactive'));
  act(() => noteAppState('active'));
  await openWithPin();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test.each([{ enrolled: false }, { biometrics: false }])('with %j only the PIN is used', async (phone) => {
  await launch(phone);
  await openWithPin();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('the app switcher is shown a cover, and on Android a secure window', async () => {
  await launch({ enrolled: false });
  await openWithPin();
  act(() => noteAppState('inactive'));
  expect(screen.getByTestId('lock-cover')).toBeTruthy();
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
