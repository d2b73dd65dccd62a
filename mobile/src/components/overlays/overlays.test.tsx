import { act, fireEvent, render, screen } from '@testing-library/react-native';

import '@/i18n/instance';
import { Text } from '../base/Text';
import { Keypad } from '../controls/Keypad';
import { PortalHost } from '../platform/portal';
import { choose, confirm } from './Dialog';
import { Concealed } from './layers';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';
import { toast } from './Toast';

const QUESTION = { title: 'Delete?', confirmLabel: 'Delete' };

function Page({ sheet = false, locked = false }) {
  return (
    <Concealed value={locked}>
      <OverlayHost>
        <PortalHost>
          <Text>Page</Text>
          {sheet && (
            <Sheet title="Sheet" onClose={jest.fn()}>
              <Text>Inside</Text>
            </Sheet>
          )}
        </PortalHost>
      </OverlayHost>
    </Concealed>
  );
}

function ask(question) {
  let answer;
  act(() => void (answer = question()));
  return answer;
}

test('a screen reader reaches only the top of page, sheet and dialog', async () => {
  const reachable = () => ['Page', 'Inside', 'Delete?'].filter((text) => screen.queryByText(text));
  const { rerender } = render(<Page sheet />);
  expect(reachable()).toEqual(['Inside']);
  const answer = ask(() => confirm(QUESTION));
  expect(reachable()).toEqual(['Delete?']);
  fireEvent.press(screen.getByTestId('dialog-cancel'));
  expect(await answer).toBe(false);
  rerender(<Page />);
  expect(reachable()).toEqual(['Page']);
});

test('a new question answers the one before it with no', async () => {
  render(<Page />);
  const first = ask(() => confirm(QUESTION));
  const second = ask(() =>
    choose({ title: 'Which?', options: ['All', 'Future'].map((label) => ({ label, value: label })) }),
  );
  fireEvent.press(screen.getByText('Future'));
  expect([await first, await second]).toEqual([false, 'Future']);
});

test('nothing shows above the lock, and the sheet is back after it', () => {
  const { rerender } = render(<Page sheet locked />);
  act(() => toast('Saved ₩12,000'));
  expect(screen.queryByText(/Inside|Saved/, { includeHiddenElements: true })).toBeNull();
  rerender(<Page sheet />);
  expect(screen.getByText('Inside')).toBeOnTheScreen();
});

test("a toast's Undo works once", () => {
  const undo = jest.fn();
  render(<Page />);
  act(() => toast('Saved', { undo }));
  fireEvent.press(screen.getByText('Undo'));
  expect(undo).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a keypad puts an Undo away, and a later toast shows above the keys', () => {
  const page = (keypad) => <OverlayHost>{keypad && <Keypad currency="KRW" onKey={jest.fn()} />}</OverlayHost>;
  const { rerender } = render(page(false));
  act(() => toast('Saved', { undo: jest.fn() }));
  expect(screen.getByTestId('toast-place')).toHaveStyle({ bottom: 136 });
  rerender(page(true));
  expect(screen.queryByTestId('toast')).toBeNull();
  act(() => toast('Saved', { undo: jest.fn() }));
  expect(screen.getByTestId('toast-place')).toHaveStyle({ top: 56 });
});
