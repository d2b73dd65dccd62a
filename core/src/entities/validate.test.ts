import { budgetId, Card, fieldErrors, JoinRequest, readRow, recurringEntryId, shareId, snapshotId, Trip } from '..';
import { card, entry, trip } from '../testing/rows';

test('a name has 1 to 40 characters after trimming, however many code units they take', () => {
  const error = (name) => fieldErrors(Card, card({ name })).name;
  expect([` ${'🙂'.repeat(40)} `, '한'.normalize('NFD').repeat(40)].map(error)).toEqual([undefined, undefined]);
  expect(['   ', '\u200b', '\u3164', 'a'.repeat(41)].map(error)).toEqual(Array(4).fill('name_length'));
});

test.each([
  [{ note: 'a'.repeat(501) }, 'note_too_long'],
  [{ amount: 12000 }, 'amount_invalid'],
  [{ amount: '12000.5' }, 'amount_too_precise'],
  [{ currency: 'VND' }, 'currency_unsupported'],
  [{ occurred_on: '2027-02-30' }, 'date_invalid'],
  [{ home_amount: '1000000000000' }, 'home_amount_too_large'],
  [{ type: undefined }, 'required'],
  [{ card_id: 'card' }, 'invalid_value'],
])('an entry with %p is refused as %s', (fields, code) => {
  expect(() => readRow('transaction', { ...entry(), ...fields })).toThrow(code);
});

test('reading keeps unknown fields, and tidies ids, stamps and names', () => {
  const row = card();
  const sent = { ...row, id: row.id.toUpperCase(), name: ' Card ', updated_at: '2027-03-20T18:00:00+09:00', extra: 1 };
  expect(readRow('card', sent)).toEqual({ ...row, extra: 1 });
});

test('a trip ends on or after its start, within two years', () => {
  const error = (end_on) => fieldErrors(Trip, trip({ end_on })).end_on;
  expect(['2027-03-18', '2027-03-17', '2029-03-18'].map(error)).toEqual([
    undefined,
    'end_before_start',
    'trip_too_long',
  ]);
});

test('an invite code is taken in any case or width, with spaces', () => {
  const error = (invite_code) => fieldErrors(JoinRequest, { display_name: 'A', invite_code }).invite_code;
  expect([' ａｂｃ 234 ', 'ABC23'].map(error)).toEqual([undefined, 'invite_code_invalid']);
});

test('derived ids never change, since stored rows have them', () => {
  expect([
    budgetId('a', '2027-03'),
    snapshotId('a', '2027-03-01'),
    recurringEntryId('a', '2027-03'),
    shareId('a', 2),
  ]).toEqual([
    '5439e5aa-7081-590e-97bc-8cf8f1331524',
    '8ab60d55-0ce0-52ed-a9cb-b7b3e312271d',
    '191bc566-7093-55d0-a2f7-8e2c36260e5a',
    '2e845946-fa1f-5a6c-bc74-66510935130d',
  ]);
});
