import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { reportCrash } from '@/services/crash/crash-reports';
import { CrashBoundary } from './CrashBoundary';

jest.mock('@/services/crash/crash-reports');
jest.mock('@/services/device/links');

test('a crash is reported, shows none of its message, and lets the member carry on', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const crash = new Error('Surprise party ₩987,654');
  let broken = true;
  function Screen() {
    if (broken) throw crash;
    return <Text>Home</Text>;
  }
  render(
    <CrashBoundary>
      <Screen />
    </CrashBoundary>,
    { wrapper: SafeAreaProvider },
  );
  expect(reportCrash).toHaveBeenCalledWith(crash);
  expect(screen.queryByText(/Surprise/)).toBeNull();

  broken = false;
  fireEvent.press(screen.getByText('Carry on'));
  expect(screen.getByText('Home')).toBeTruthy();
});
