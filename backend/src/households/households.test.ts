import { DEFAULT_CATEGORIES, MAX_MEMBERS } from '@family-ledger/core';
import { LIMITS } from '../common/attempt-limiter';
import { useBackend } from '../testing/test-backend';
import { InviteCodes } from './invite-codes';

const backend = useBackend();
const NEW = { name: 'Home', home_currency: 'KRW', display_name: 'Mina' };
const joining = (invite_code) => ['POST', '/households/join', { invite_code, display_name: 'Jun' }];

test('a new household has its owner, the default categories and nothing else', async () => {
  const user = await backend.signIn();
  expect(await user.outcome('GET', '/sync')).toBe('403 no_household');
  const household = await user.createHousehold({ name: '  우리 집 ' });
  expect(household).toMatchObject({ name: '우리 집', home_currency: 'KRW', owner_id: user.id });
  expect(household.invite_code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  expect((await user.pull()).changes).toMatchObject([
    { entity: 'household', row: household },
    { entity: 'member', row: { id: user.id, display_name: 'Mina', role: 'owner', color: 'pink' } },
    ...DEFAULT_CATEGORIES.map((row) => ({ entity: 'category', row })),
  ]);
  expect(await user.call('GET', '/me')).toEqual({ user_id: user.id, email: user.email, household_id: household.id });
});

test.each([
  [{ name: ' ' }, '400 name_length'],
  [{ name: 'x'.repeat(41) }, '400 name_length'],
  [{ display_name: undefined }, '400 name_length'],
  [{ home_currency: 'XXX' }, '400 currency_unsupported'],
  [{ name: '🏠'.repeat(40) }, '201'],
])('creating with %j answers %s', async (fields, outcome) => {
  expect(await (await backend.signIn()).outcome('POST', '/households', { ...NEW, ...fields })).toBe(outcome);
});

test('months start on a whole day from 1 to 28', async () => {
  const { owner } = await backend.couple();
  const setting = (month_start_day) => owner.outcome('PATCH', '/households/current', { month_start_day });
  for (const day of [0, 29, 1.5, '25']) expect(await setting(day)).toBe('400 invalid_value');
  expect(await setting(28)).toBe('200');
});

test('a user has one household, even after two taps at once', async () => {
  const user = await backend.signIn();
  const { household } = await backend.couple();
  const outcomes = await Promise.all([1, 2].map(() => user.outcome('POST', '/households', NEW)));
  expect(outcomes.sort()).toEqual(['201', '409 already_in_household']);
  expect(await user.outcome(...joining(household.invite_code))).toBe('409 already_in_household');
});

test('an invite code is taken in any case or width, with spaces', async () => {
  const { household, owner } = await backend.couple();
  const wide = [...household.invite_code.toLowerCase()].map((c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
  expect(await (await backend.signIn()).join({ invite_code: ` ${wide.join(' ')}` }, 'Hana')).toEqual(household);
  expect((await owner.rows('member')).map(({ display_name, role, color }) => [display_name, role, color])).toEqual([
    ['Mina', 'owner', 'pink'],
    ['Jun', 'member', 'sky'],
    ['Hana', 'member', 'green'],
  ]);
});

test('past the limit of wrong codes, even the right one is refused', async () => {
  const { household } = await backend.couple();
  const guesser = await backend.signIn();
  for (let guess = 0; guess < LIMITS.joinByUser.attempts; guess++)
    expect(await guesser.outcome(...joining('000000'))).toBe('404 invite_not_found');
  expect(await guesser.outcome(...joining(household.invite_code))).toBe('429 too_many_attempts');
  expect(await (await backend.signIn()).outcome(...joining(household.invite_code))).toBe('200');
});

test('a full household takes no one more, however many ask at once', async () => {
  const { household, owner } = await backend.couple();
  const users = await Promise.all(Array.from({ length: MAX_MEMBERS }, () => backend.signIn()));
  const outcomes = await Promise.all(users.map((user) => user.outcome(...joining(household.invite_code))));
  expect(outcomes.filter((outcome) => outcome !== '200')).toEqual(['409 household_full', '409 household_full']);
  expect(await owner.rows('member')).toHaveLength(MAX_MEMBERS);
});

test('a replaced invite code stops working', async () => {
  const { household, owner } = await backend.couple();
  const user = await backend.signIn();
  const { invite_code } = await owner.call('POST', '/households/current/invite-code');
  expect(await user.outcome(...joining(household.invite_code))).toBe('404 invite_not_found');
  expect(await user.outcome(...joining(invite_code))).toBe('200');
});

test('a code that another household has is drawn again', async () => {
  const first = await backend.couple();
  const second = await backend.couple();
  const draw = jest.spyOn(backend.app.get(InviteCodes), 'draw');
  draw.mockReturnValueOnce(first.household.invite_code).mockReturnValueOnce('ABCDEF');
  expect(await second.owner.call('POST', '/households/current/invite-code')).toMatchObject({ invite_code: 'ABCDEF' });
});

test('only the owner administers, and members rename only themselves', async () => {
  const { owner, partner } = await backend.couple();
  const member = (user) => `/households/current/members/${user.id}`;
  expect(await partner.outcome('PATCH', '/households/current', { name: 'Mine' })).toBe('403 owner_only');
  expect(await partner.outcome('POST', '/households/current/invite-code')).toBe('403 owner_only');
  expect(await partner.outcome('DELETE', member(owner))).toBe('403 owner_only');
  expect(await partner.outcome('POST', `${member(partner)}/confirm`)).toBe('403 owner_only');
  expect(await owner.outcome('PATCH', member(partner), { display_name: 'J' })).toBe('403 forbidden');

  await partner.call('PATCH', member(partner), { display_name: ' ジュン ' });
  await owner.call('PATCH', '/households/current', { name: 'Ours', owner_id: partner.id });
  expect(await owner.rows('member')).toMatchObject([{ display_name: 'Mina' }, { display_name: 'ジュン' }]);
  expect(await partner.rows('household')).toMatchObject([{ name: 'Ours', home_currency: 'KRW', owner_id: owner.id }]);
});
