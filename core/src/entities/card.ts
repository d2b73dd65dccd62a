import type { Day } from '../calendar/days';
import type { Currency } from '../money/currencies';
import { between, Checked, currency, day, dayOfMonth, flag, money, name, note, optional, uuid } from './checks';
import { type AsSet, LedgerRow, NO_CURRENCY } from './ledger-row';

export const MAX_INSTALLMENT_MONTHS = 36;

export class Card extends LedgerRow {
  @Checked(uuid) owner_id: string = '';
  @Checked(name) name: string = '';
  /** The day on which the cycle closes. */
  @Checked(dayOfMonth) billing_day: number = 0;
  @Checked(money('home', 'home_currency')) goal: string = '0';
  @Checked(flag) archived: boolean = false;
  @Checked(currency) home_currency: Currency = NO_CURRENCY;
  as_set: AsSet<Card, 'goal'> | null = null;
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
