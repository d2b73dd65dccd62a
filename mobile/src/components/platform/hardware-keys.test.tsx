import { render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { HardwareKeys } from './hardware-keys';

test('only iOS has a hidden field for an attached keyboard, since on Android it would raise the on-screen one', () => {
  render(<HardwareKeys onKey={() => true} />);
  expect(screen.UNSAFE_queryAllByType(TextInput)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
