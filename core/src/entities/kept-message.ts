import { type ClockTime, isClockTime } from '../calendar/clock-time';
import type { Day } from '../calendar/days';
import type { Timestamp } from '../calendar/timestamps';
import type { Currency } from '../money/currencies';
import { shareNumber } from './card';
import { Checked, currency, day, flag, label, money, must, optional, shape, textUpTo, timestamp, uuid } from './checks';
import { LedgerRow } from './ledger-row';
import { MERCHANT_LIMIT } from './transaction';

export const KEPT_TEXT_LIMIT = 2000;

/** What a card message says of a purchase. Null stands for what it does not say. */
export interface MessageFacts {
  cancelled: boolean;
  amount: string | null;
  currency: Currency | null;
  day: Day | null;
  time: ClockTime | null;
  merchant: string | null;
  /** The card's name and last digits, as the message has them. */
  card: string | null;
  /** Null for a purchase that is paid at once. */
  months: number | null;
}

const facts = shape({
  cancelled: flag,
  amount: optional(money('entry')),
  currency: optional(currency),
  day: optional(day),
  time: optional(must(isClockTime)),
  merchant: optional(textUpTo(MERCHANT_LIMIT)),
  card: optional(label),
  months: shareNumber,
});

/** A card message that made no entry and waits for a member: it could not be read, or seems to be recorded already. */
export class KeptMessage extends LedgerRow {
  @Checked(uuid) member_id: string = '';
  @Checked(textUpTo(KEPT_TEXT_LIMIT)) text: string = '';
  @Checked(facts) facts = {} as MessageFacts;
  @Checked(day) received_on: Day = '';
  @Checked(timestamp) created_at: Timestamp = '';
  /** The entry that seems to record it, which may have been deleted since. */
  @Checked(optional(uuid)) entry_id: string | null = null;
}

/** What `POST /inbox/keys` and `GET /inbox/keys` tell of a key. Only the first has the key itself. */
export interface InboxKey {
  id: string;
  created_at: Timestamp;
  last_used_at: Timestamp | null;
}

export const MAX_INBOX_KEYS = 5;
