import { fireEvent, render, screen } from '@testing-library/react-native';

import '@/i18n/instance';
import { OverlayHost } from '../overlays/OverlayHost';
import { CurrencySheet } from './CurrencySheet';
import { DatePicker, RangePicker } from './DatePicker';

const today = '2026-03-01';
const tap = (...testIds) => testIds.forEach((testId) => fireEvent.press(screen.getByTestId(testId)));

function open(Picker, props) {
  const onPick = jest.fn();
  render(<Picker value={undefined} onPick={onPick} onClose={jest.fn()} {...props} />, { wrapper: OverlayHost });
  return onPick;
}

test('a date past the limit cannot be picked, and Yesterday crosses the month', () => {
  const onPick = open(DatePicker, { today, max: '2026-03-10' });
  tap('day-2026-03-11', 'day-2026-03-10');
  fireEvent.press(screen.getByText('Yesterday'));
  expect(onPick.mock.calls).toEqual([['2026-03-10'], ['2026-02-28']]);
  expect(screen.getByTestId('calendar-next')).toBeDisabled();
});

test('a range begins again from a tap before its start, and may end in another month', () => {
  const onPick = open(RangePicker, { today });
  tap('day-2026-03-30', 'day-2026-03-28', 'calendar-next', 'day-2026-04-02', 'range-done');
  expect(onPick.mock.calls).toEqual([[{ from: '2026-03-28', to: '2026-04-02' }]]);
});

test.each(['ｊｐｙ', ' Yen'])('a search for "%s" finds the yen alone', (typed) => {
  open(CurrencySheet, {});
  fireEvent.changeText(screen.getByLabelText('Search'), typed);
  expect(screen.getAllByRole('radio').map((option) => option.props.testID)).toEqual(['currency-JPY']);
});
