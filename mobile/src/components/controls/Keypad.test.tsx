import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import '@/i18n/instance';
import { Concealed } from '../overlays/layers';
import { Keypad } from './Keypad';

test('a currency without decimals gets 00 in place of the point', () => {
  const { rerender } = render(<Keypad currency="USD" onKey={jest.fn()} />);
  expect(screen.getByLabelText('Decimal point')).toBeOnTheScreen();
  rerender(<Keypad currency="KRW" onKey={jest.fn()} />);
  expect(screen.queryByLabelText('Decimal point')).toBeNull();
  expect(screen.getByTestId('key-00')).toBeOnTheScreen();
});

test('holding backspace clears', () => {
  const onKey = jest.fn();
  render(<Keypad currency="KRW" onKey={onKey} />);
  fireEvent.press(screen.getByTestId('key-backspace'));
  fireEvent(screen.getByTestId('key-backspace'), 'longPress');
  expect(onKey.mock.calls).toEqual([['backspace'], ['clear']]);
});

test('it takes no hardware keys under the lock or another screen', () => {
  render(
    <Concealed value>
      <Keypad currency="KRW" onKey={jest.fn()} />
    </Concealed>,
  );
  expect(screen.UNSAFE_queryByType(TextInput)).toBeNull();
});
