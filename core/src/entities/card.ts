import { type Day, isDay, type Month } from '../calendar/days';
import type { Currency } from '../money/currencies';
import {
  between,
  Checked,
  currency,
  day,
  dayOfMonth,
  flag,
  money,
  must,
  name,
  note,
  optional,
  shape,
  uuid,
} from './checks';
import { type EachAsSet, LedgerRow, NO_CURRENCY } from './ledger-row';

export const MAX_INSTALLMENT_MONTHS = 36;
export const MAX_EARLIER_TERMS = 120;

export type CardTerms = Pick<Card, 'billing_day' | 'goal' | 'goal_is_limit'>;

/** What held for the cycles up to the one that closed in `last_cycle`. */
export interface EarlierTerms extends CardTerms {
  last_cycle: Month;
}

const isEarlierTerms = (value: unknown, card: Record<string, unknown>) =>
  shape({
    billing_day: dayOfMonth,
    goal: (goal) => money('home', 'home_currency')(goal, card),
    goal_is_limit: flag,
    last_cycle: must((month) => typeof month === 'string' && isDay(`${month}-01`)),
  })(value, card) === null;

const earlierTerms = must(
  (list, card) =>
    Array.isArray(list) &&
    list.length <= MAX_EARLIER_TERMS &&
    list.every((terms) => isEarlierTerms(terms, card)) &&
    (list as EarlierTerms[]).every((terms, index, all) => (all[index - 1]?.last_cycle ?? '') < terms.last_cycle),
);

export class Card extends LedgerRow {
  @Checked(uuid) owner_id: string = '';
  @Checked(name) name: string = '';
  /** The day on which the cycle closes. */
  @Checked(dayOfMonth) billing_day: number = 0;
  @Checked(money('home', 'home_currency')) goal: string = '0';
  /** A goal is something to reach, unless this makes it something to stay under. */
  @Checked(flag) goal_is_limit: boolean = false;
  /** Oldest first. */
  @Checked(earlierTerms) earlier_terms: EarlierTerms[] = [];
  @Checked(flag) archived: boolean = false;
  @Checked(currency) home_currency: Currency = NO_CURRENCY;
  as_set: EachAsSet<Card, 'goal' | 'earlier_terms'> | null = null;
}

/** A card purchase that is paid in monthly shares. `total` is in its shares' currency. */
export class Installment extends LedgerRow {
  @Checked(uuid) card_id: string = '';
  @Checked(money('entry')) total: string = '';
  @Checked(between(2, MAX_INSTALLMENT_MONTHS, 'months_out_of_range')) months: number = 0;
  @Checked(day) first_month: Day = '';
  @Checked(note) description: string = '';
}

export const shareNumber = optional(between(1, MAX_INSTALLMENT_MONTHS, 'months_out_of_range'));
