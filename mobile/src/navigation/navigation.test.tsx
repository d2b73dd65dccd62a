import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { createFamily } from '@test/family';
import { eventually, find, findText, press, pressText, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';
import { linking } from './linking';

test('the app starts on Home, and each tab opens its screen', async () => {
  await openApp('', createFamily());
  await find('home-expense');
  const handles = {
    ledger: 'ledger-expense',
    budgets: 'budgets-categories',
    assets: 'assets-add',
    settings: 'invite-code',
  };
  for (const [tab, handle] of Object.entries(handles)) {
    await press(`tab-${tab}`);
    await find(handle);
    expect(screen.getByTestId(`tab-${tab}`)).toBeSelected();
  }
  expect(screen.queryByTestId('home-expense')).toBeNull();
});

describe("the Ledger's tab", () => {
  async function openHome() {
    const family = createFamily();
    family.putEntry({ amount: '12000' });
    family.putEntry({ amount: '50000', type: 'income', member_id: family.partner.id });
    await openApp('', family);
  }

  test('drops the filter that came with a figure', async () => {
    await openHome();
    await press('home-income');
    await find('remove-type');
    await press('month-previous', 'tab-home', 'tab-ledger');
    await shows('ledger-net', '+₩38,000');
  });

  test('keeps a filter that was chosen there, until it is pressed a second time', async () => {
    await openHome();
    await press('home-income', 'tab-home', 'tab-ledger', 'filter-member_id');
    await pressText('Jun');
    await shows('ledger-net', '+₩50,000');
    await press('tab-home', 'tab-ledger', 'tab-home', 'tab-ledger');
    await find('remove-member_id');
    await press('tab-ledger');
    await shows('ledger-net', '+₩38,000');
  });
});

test('leaving an edited form asks first, and a linked screen has Home beneath it', async () => {
  await openApp('card-form', createFamily());
  await typeIn('card-name', 'Blue');
  await press('header-back');
  await findText('Discard your changes?');
  await press('dialog-cancel');
  await eventually(() => expect(screen.getByTestId('card-name')).toHaveDisplayValue('Blue'));
  await press('header-back', 'dialog-confirm');
  await find('home-expense');
});

test("a Ledger filter's number and flag survive a link", () => {
  const path = '/ledger?cycle=2026-11&billing_day=15&pending=true';
  const state = getStateFromPath(path, linking.config);
  expect(state.routes[0].state.routes[0].params).toEqual({ cycle: '2026-11', billing_day: 15, pending: true });
  expect(getPathFromState(state, linking.config)).toBe(path);
});
