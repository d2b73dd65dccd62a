import { fireEvent, screen } from '@testing-library/react-native';

import { createFamily } from '@test/family';
import { eventually, find, keyIn, press, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';
import { createTravellers } from '@test/travellers';

const live = (family) => family.ledger.rows('transaction').filter((row) => row.deleted_at === null);

async function pressNth(testId, index) {
  await eventually(() => expect(screen.getAllByTestId(testId)[index]).toBeDefined());
  fireEvent.press(screen.getAllByTestId(testId)[index]);
}

test('a household that pools its money names a spender, and sees nothing of settling up', async () => {
  const family = createFamily();
  await openApp('', family);
  await press('home-add');
  await keyIn('12000');
  await press('entry-paid-by');
  await find('paid-by-friends');
  expect(screen.queryByTestId('paid-by-own')).toBeNull();
  fireEvent.press(screen.getByRole('radio', { name: /Jun/ }));
  await shows('entry-notice', 'Paid by: Jun');
  await press('entry-save');
  await shows(`home-member-${family.partner.id}`, /₩12,000/);
  await eventually(() =>
    expect(live(family)).toMatchObject([{ member_id: family.partner.id, typed_by: family.me.id }]),
  );
  expect(screen.queryByTestId('settling-open')).toBeNull();
  expect(screen.queryByTestId('owed-open')).toBeNull();

  await press('tab-ledger', 'ledger-row');
  await shows('entry-made-by', /Jun.*Typed by Mina/);
});

test('the owner turns on 60:40, and a month is settled, and again after a late entry', async () => {
  const family = createFamily();
  family.putEntry({ amount: '100000' });
  family.putEntry({ amount: '50001', member_id: family.partner.id });
  family.putEntry({ amount: '70000', member_id: family.partner.id, personal: true });
  await openApp('settle-up', family);
  fireEvent.press(await screen.findByText('Open its settings'));
  await press('settling-switch', 'settling-by-ratio');
  const weigh = (name, text) =>
    fireEvent.changeText(
      screen.getAllByTestId('settling-weight').find(({ props }) => props['aria-label'] === name),
      text,
    );
  weigh('Mina', '600');
  expect(screen.getByTestId('settling-save')).toBeDisabled();
  weigh('Mina', '60');
  weigh('Jun', '４０');
  await press('settling-save');

  await shows('settling-debt', 'Jun owes Mina ₩9,999');
  await find('own-row');
  await press('settling-record');
  await shows('settling-even', /All settled/);
  await shows('settlement-row', /Settled up with Mina/);

  family.putEntry({ amount: '1000' });
  await shows('settling-debt', 'Jun owes Mina ₩400');
  await press('settling-record');
  await eventually(() => expect(live(family).filter(({ settlement }) => settlement)).toHaveLength(2));
});

test("friends' parts are split evenly, never exceed the expense, and are repaid in local cash", async () => {
  const family = createTravellers();
  const sushi = family.spend('9000', { note: 'Sushi' });
  await openApp(`entry/${sushi.id}`, family);
  await press('entry-paid-by', 'paid-by-friends');
  await typeIn('friend-name', 'Aya');
  await press('friend-add', 'friends-amounts');
  await typeIn('friend-amount', '9001');
  await press('friends-done');
  await screen.findByText(/more than the expense/);
  await press('friends-even-1');
  await typeIn('friend-name', 'Ken');
  await press('friends-done');
  await shows('entry-notice', "2 friends' parts are ¥6,000");
  await press('entry-save');

  await shows('owed-open', /2 friends owe ₩54,376/);
  await press('owed-open');
  await pressNth('claim-repaid', 0);
  await press('repaid-local');
  await shows('claim', /Ken owes ¥3,000/);
  const repayment = { amount: '3000', currency: 'JPY', repaid_by: 'Aya', refund_of: sushi.id, trip_id: family.trip.id };
  await eventually(() => expect(live(family).filter(({ refund }) => refund)).toMatchObject([repayment]));
});
