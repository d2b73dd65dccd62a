import { localDay, purchaseRows } from '@family-ledger/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFamily } from '@test/family';
import { eventually, find, findText, keyIn, press, pressText, shows, typeIn } from '@test/gestures';
import { openApp } from '@test/open-app';

const today = localDay(new Date());
const live = (family, entity = 'transaction') => family.ledger.rows(entity).filter((row) => row.deleted_at === null);
const stored = (family, rows: object[], entity?) => eventually(() => expect(live(family, entity)).toMatchObject(rows));
const sms = (amount: string, shop: string, time = '09:00') =>
  `[Web발신]\n삼성5150승인 이*솔\n${amount}\n${today.slice(5).replace('-', '/')} ${time} ${shop}\n`;
const keep = (family, facts: object, fields = {}) =>
  family.put('kept_message', {
    member_id: family.me.id,
    text: 'Something about lunch',
    facts: {
      cancelled: false,
      amount: null,
      currency: null,
      day: null,
      time: null,
      merchant: null,
      card: null,
      months: null,
      ...facts,
    },
    received_on: today,
    created_at: new Date().toISOString(),
    ...fields,
  });

test('a usual merchant brings its category and card, and one of long ago is found by typing', async () => {
  const family = createFamily();
  const usual = {
    category_id: family.category('cafe').id,
    card_id: family.put('card', { name: 'Blue', billing_day: 15 }).id,
  };
  const rare = { merchant: 'Old Forge', category_id: family.category('gifts').id, card_id: null };
  family.putEntry({ merchant: 'Mill Cafe', ...usual });
  family.putEntry({ ...rare, occurred_on: '2020-01-05' });
  await openApp('', family);
  await press('home-add', 'usual-merchant');
  await keyIn('45');
  await press('entry-save-and-add');
  await shows('entry-notice', 'Saved ₩45. Add the next one.');

  await press('entry-merchant');
  await typeIn('merchant-text', 'forg');
  await pressText('Old Forge');
  await keyIn('7');
  await press('entry-save');
  await stored(family, [{}, {}, { amount: '45', merchant: 'Mill Cafe', ...usual }, { amount: '7', ...rare }]);
});

test('a duplicate is a new entry of today, by whoever makes it', async () => {
  const family = createFamily();
  const first = family.putEntry({ merchant: 'Mill Cafe', occurred_on: '2020-01-05', member_id: family.partner.id });
  await openApp(`entry/${first.id}`, family);
  await press('entry-duplicate');
  await eventually(() => expect(screen.queryByTestId('entry-delete')).toBeNull());
  await press('entry-save');
  await stored(family, [
    first,
    { amount: '12000', merchant: 'Mill Cafe', occurred_on: today, member_id: family.me.id },
  ]);
});

test('pasting fills in a typed entry, splits installments on the chosen card, and keeps what it cannot read', async () => {
  const family = createFamily();
  const card_id = family.put('card', { name: 'Blue', billing_day: 15 }).id;
  const typed = family.putEntry({ amount: '4100', note: 'Bread' });
  await openApp('paste', family);
  await typeIn('paste-text', `${sms('4,100원', '언덕빵집')}${sms('100,000원 02개월', '밝은가전')}[Web발신]\n점심 먹자`);
  await findText('It looks like this entry:');
  await press('message-card');
  await pressText('Blue');
  await press('paste-save');
  await stored(family, [
    { id: typed.id, note: 'Bread', merchant: '언덕빵집', card_id },
    { amount: '50000', card_id, occurred_time: '09:00' },
    { amount: '50000', card_id },
  ]);
  await stored(family, [{ text: '점심 먹자' }], 'kept_message');
});

test('To review confirms an entry, settles a look-alike, and finishes an unreadable text', async () => {
  const family = createFamily();
  const added = family.putEntry({ amount: '900', to_review: true });
  const typed = family.putEntry({ amount: '4100' });
  keep(family, { amount: '4100', currency: 'KRW', merchant: 'Hill Bakery' }, { entry_id: typed.id });
  keep(family, { merchant: 'Pho Hoa' });
  await openApp('ledger', family);
  await shows('ledger-review', /3 card messages to review/);
  await press('ledger-review', 'review-ok');
  await eventually(() => expect(screen.queryByTestId('review-row')).toBeNull());
  await press('message-same', 'kept-finish');
  await keyIn('55');
  await press('entry-save');
  await findText(/Nothing to review/);
  await stored(family, [
    { id: added.id, to_review: false },
    { id: typed.id, merchant: 'Hill Bakery' },
    { amount: '55', merchant: 'Pho Hoa' },
  ]);
});

test('a selection is recategorised where the category fits, and deleted with all its installments', async () => {
  const family = createFamily();
  const card_id = family.put('card', { name: 'Blue', billing_day: 15 }).id;
  const sofa = family.buildEntry({ amount: '300000', card_id });
  const category_id = family.category('gifts').id;
  family.putEntry({ type: 'income' });
  family.ledger.put(...purchaseRows(sofa, 2, sofa.updated_at));
  await openApp('ledger', family);
  await press('ledger-select', 'select-all', 'select-category');
  await pressText('Gifts');
  await findText('Changed 1 entry. It does not apply to 1 more.');
  await stored(family, [{ category_id: null }, { category_id }, { category_id }]);

  fireEvent(screen.getAllByTestId('ledger-row')[0], 'longPress');
  await findText('1 selected');
  await press('select-all', 'select-delete', 'delete-all');
  await stored(family, []);
});

test('a selection moves to a card, a member, a trip and a day, and installments keep their dates', async () => {
  const family = createFamily();
  const blue = family.put('card', { name: 'Blue', billing_day: 15 });
  const card_id = family.put('card', { name: 'Green', billing_day: 15 }).id;
  const trip = family.put('trip', { name: 'Osaka', local_currency: 'JPY', start_on: today, end_on: today });
  const sofa = family.buildEntry({ amount: '300000', card_id: blue.id });
  family.putEntry();
  family.ledger.put(...purchaseRows(sofa, 2, sofa.updated_at));
  await openApp('ledger', family);
  const moveTo = (place: string) => press('ledger-select', 'select-all', 'select-move', `select-to-${place}`);

  for (const [place, name, moved] of [
    ['card', /Green/, { card_id }],
    ['member', /Jun/, { member_id: family.partner.id }],
    ['trip', /Osaka/, { trip_id: trip.id, trip_segment: 'on_trip' }],
  ] as const) {
    await moveTo(place);
    fireEvent.press(await screen.findByRole('radio', { name }));
    await stored(family, [moved, moved, moved]);
  }
  await stored(family, [{ card_id }], 'installment');

  const day = today.slice(0, 8) + (today.endsWith('-01') ? '02' : '01');
  await moveTo('date');
  await press(`day-${day}`);
  await findText('Changed 1 entry. It does not apply to 1 more.');
  const onThatDay = () => live(family).filter(({ occurred_on }) => occurred_on === day);
  await eventually(() => expect(onThatDay()).toMatchObject([{ amount: '12000' }]));
});

test('a key is shown once, and can be revoked', async () => {
  await openApp('settings', createFamily());
  await press('settings-inbox', 'inbox-create');
  expect(await find('inbox-key')).toHaveTextContent(/^Bearer inbox_/);
  await press('inbox-revoke', 'dialog-confirm');
  await eventually(() => expect(screen.queryByTestId('inbox-key')).toBeNull());
});
