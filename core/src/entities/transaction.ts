import { type ClockTime, isClockTime, NO_TIME } from '../calendar/clock-time';
import type { Day } from '../calendar/days';
import type { Timestamp } from '../calendar/timestamps';
import type { Currency } from '../money/currencies';
import { isDecimal } from '../money/fraction';
import type { Rate } from '../money/rates';
import { shareNumber } from './card';
import {
  Checked,
  currency,
  day,
  flag,
  label,
  money,
  must,
  name,
  note,
  oneOf,
  optional,
  rate,
  shape,
  textUpTo,
  timestamp,
  uuid,
} from './checks';
import { type AsSet, LedgerRow, NO_CURRENCY } from './ledger-row';
import { type Owed, owedCheck, type Settlement, settlementCheck } from './shared-costs';

export const ENTRY_TYPES = ['expense', 'income', 'transfer'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const TRIP_SEGMENTS = ['flight', 'lodging', 'on_trip', 'statement'] as const;
export type TripSegment = (typeof TRIP_SEGMENTS)[number];

/** What an entry can be to a trip's cash wallet. The last two are spending, and the rest are transfers. */
export const CASH_MOVES = [
  'exchange',
  'withdrawal',
  'change_back',
  'swap_in',
  'swap_out',
  'carry_in',
  'carry_out',
  'fee',
  'count',
] as const;
export type CashMove = (typeof CASH_MOVES)[number];

/** The price that an entry had before it was checked against a card statement. */
export interface Estimate {
  home_amount: string;
  rate: Rate | null;
}

/** The card message that an entry was made from, or found to be the same as. */
export interface MessageTrace {
  /** The same for the same message, so that it counts once. */
  key: string;
  /** How the message names its card. Later messages that name it so take this entry's card. */
  card: string | null;
  /** Installments that wait for the entry to be given a card. */
  months: number | null;
  /** The message lacked a shop or a date, so a fuller one of the same purchase may follow. */
  partial: boolean;
}

export const MERCHANT_LIMIT = 100;

/** An entry of the ledger. */
export class Transaction extends LedgerRow {
  @Checked(uuid) member_id: string = '';
  /** Who typed it, where that is not the member who spent it. */
  @Checked(optional(uuid)) typed_by: string | null = null;
  @Checked(oneOf(ENTRY_TYPES)) type: EntryType = '' as EntryType;
  @Checked(money('entry')) amount: string = '';
  @Checked(currency) currency: Currency = NO_CURRENCY;
  @Checked(day) occurred_on: Day = '';
  /** The clock time where it was spent, or `NO_TIME`. It is null on a row whose writer did not say. */
  @Checked(optional(must((value) => value === NO_TIME || isClockTime(value))))
  occurred_time: ClockTime | null = null;
  @Checked(note) note: string = '';
  @Checked(optional(textUpTo(MERCHANT_LIMIT))) merchant: string | null = null;
  @Checked(timestamp) created_at: Timestamp = '';

  /** The home currency that the figures below are in. */
  @Checked(currency) home_currency: Currency = NO_CURRENCY;
  @Checked(optional(money('home', 'home_currency'))) home_amount: string | null = null;
  @Checked(optional(must((value) => isDecimal(value) && /^\d{1,10}(\.|$)/.test(value), 'rate_invalid')))
  rate_to_home: string | null = null;
  @Checked(optional(rate)) rate: Rate | null = null;
  @Checked(flag) statement_checked: boolean = false;
  @Checked(optional(shape({ home_amount: money('home'), rate: optional(rate) }))) estimate: Estimate | null = null;
  as_set: AsSet<Transaction, 'home_amount' | 'rate_to_home' | 'rate' | 'estimate'> | null = null;

  @Checked(optional(uuid)) category_id: string | null = null;
  @Checked(optional(uuid)) card_id: string | null = null;
  @Checked(optional(uuid)) recurring_id: string | null = null;
  @Checked(optional(uuid)) trip_id: string | null = null;
  @Checked(optional(oneOf(TRIP_SEGMENTS))) trip_segment: TripSegment | null = null;

  /** Read it with `cashMoveOf`. On a transfer, the amount is the foreign cash and the home amount is what that cost. */
  @Checked(optional(oneOf(CASH_MOVES))) cash_move: CashMove | null = null;
  /** A fee's exchange, or the other half of a swap or a carry. */
  @Checked(optional(uuid)) cash_move_of: string | null = null;

  /** Marks income as money back for a purchase. `effectOf` says how it counts. */
  @Checked(flag) refund: boolean = false;
  /** The purchase that it refunds, by its first share. The refund counts whether or not that still exists. */
  @Checked(optional(uuid)) refund_of: string | null = null;
  /** On a refund: its purchase's date. Rates are judged by that day, so that a full refund leaves nothing. */
  @Checked(optional(day)) rate_day: Day | null = null;

  /** It is its member's own, and left out of settling up. */
  @Checked(flag) personal: boolean = false;
  @Checked(optional(settlementCheck)) settlement: Settlement | null = null;
  @Checked(optional(owedCheck)) owed: Owed | null = null;
  /** On a refund: the friend who paid back their part. */
  @Checked(optional(name)) repaid_by: string | null = null;

  @Checked(optional(shape({ key: uuid, card: optional(label), months: shareNumber, partial: flag })))
  message: MessageTrace | null = null;
  /** It came in through the inbox, and no member has looked at it yet. */
  @Checked(flag) to_review: boolean = false;

  @Checked(optional(uuid)) installment_id: string | null = null;
  /** On a share: it is number `share_number` of `share_count`, counted from 1, of a purchase made on `purchased_on`. */
  @Checked(shareNumber) share_number: number | null = null;
  @Checked(shareNumber) share_count: number | null = null;
  @Checked(optional(day)) purchased_on: Day | null = null;
}
