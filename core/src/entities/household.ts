import { LATEST_START_DAY } from '../calendar/periods';
import type { Timestamp } from '../calendar/timestamps';
import type { Currency } from '../money/currencies';
import { between, Checked, currency, must, name } from './checks';
import { type LedgerRow, NO_CURRENCY } from './ledger-row';
import type { Ratio } from './shared-costs';

export interface Household extends LedgerRow {
  name: string;
  home_currency: Currency;
  invite_code: string;
  owner_id: string;
  created_at: Timestamp;
  /** Its last few home currencies, oldest first. Absent until the first change. */
  earlier_currencies?: { currency: Currency; until: Timestamp }[];
  /** Absent until it is first set. Read it with `startDayOf`. */
  month_start_day?: number;
  /** Its members keep their money apart, and are told who owes whom. */
  settling_up?: boolean;
  split_ratio?: Ratio;
}

/** The day on which the household's months start. */
export const startDayOf = (household: Household): number => household.month_start_day ?? 1;

export const startDayCheck = between(1, LATEST_START_DAY, 'invalid_value');

const REMEMBERED_CURRENCIES = 20;

/** The fields that give a household this home currency from `now` on. */
export function homeCurrencyEdit(household: Household, home_currency: Currency, now: Timestamp): Partial<Household> {
  if (home_currency === household.home_currency) return {};
  const earlier = [...(household.earlier_currencies ?? []), { currency: household.home_currency, until: now }];
  return { home_currency, earlier_currencies: earlier.slice(-REMEMBERED_CURRENCIES) };
}

/** `id` is the user's id. A former member is a tombstone, with no name once their account is deleted. */
export interface Member extends LedgerRow {
  user_id: string;
  display_name: string | null;
  color: Tone;
  role: 'owner' | 'member';
  joined_at: Timestamp;
  /** True from a restore until the owner confirms this member. */
  awaiting_confirmation: boolean;
}

/** The colours of avatars and category discs, by name. Members get them in this order; the theme gives the values. */
export const TONES = [
  'pink',
  'sky',
  'green',
  'purple',
  'amber',
  'teal',
  'red',
  'blue',
  'orange',
  'indigo',
  'gray',
] as const;
export type Tone = (typeof TONES)[number];

/** No 0, O, 1, I or L, which are easily mistaken for one another. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_LENGTH = 6;

export const normalizeInviteCode = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();

export const normalizeEmail = (typed: string): string => typed.normalize('NFKC').trim().toLowerCase();

export const isPin = (typed: string): boolean => /^\d{4,6}$/.test(typed);

const isInviteCode = (value: unknown) => typeof value === 'string' && /^[A-Z0-9]{6}$/.test(normalizeInviteCode(value));

const isEmail = (value: unknown) =>
  typeof value === 'string' &&
  value.length <= 254 &&
  /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/.test(normalizeEmail(value));

export class SignInRequest {
  @Checked(must(isEmail, 'email_invalid')) email: string = '';
}

export class MemberName {
  @Checked(name) display_name: string = '';
}

export class NewHousehold extends MemberName {
  @Checked(name) name: string = '';
  @Checked(currency) home_currency: Currency = NO_CURRENCY;
}

export class JoinRequest extends MemberName {
  @Checked(must(isInviteCode, 'invite_code_invalid')) invite_code: string = '';
}
