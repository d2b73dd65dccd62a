import type { Day } from '../calendar/days';
import type { Currency } from '../money/currencies';
import {
  Checked,
  currency,
  day,
  dayOfMonth,
  flag,
  money,
  must,
  name,
  notBefore,
  oneOf,
  optional,
  uuid,
} from './checks';
import { LedgerRow, NO_CURRENCY } from './ledger-row';
import { ENTRY_TYPES, type EntryType } from './transaction';

export const RULE_INTERVALS = [1, 2, 3, 6, 12] as const;

const interval = must((value) => RULE_INTERVALS.some((months) => months === value));

/** The month fields hold a month's first day. */
export class RecurringRule extends LedgerRow {
  @Checked(uuid) member_id: string = '';
  @Checked(name) name: string = '';
  @Checked(oneOf(ENTRY_TYPES)) type: EntryType = 'expense';
  @Checked(money('entry')) amount: string = '';
  @Checked(currency) currency: Currency = NO_CURRENCY;
  @Checked(optional(uuid)) category_id: string | null = null;
  @Checked(optional(uuid)) card_id: string | null = null;
  @Checked(dayOfMonth) day_of_month: number = 0;
  /** It repeats every so many months, counted from its start. */
  @Checked(interval) interval_months: number = 1;
  @Checked(day) start_month: Day = '';
  @Checked(optional(notBefore('start_month', day))) end_month: Day | null = null;
  /** Moved by the backend, forward only. */
  @Checked(optional(day)) last_generated: Day | null = null;
  @Checked(flag) active: boolean = true;
  /** The day on which the rule was started again, or given another interval. Nothing dated earlier is generated. */
  @Checked(optional(day)) resumed_on: Day | null = null;
}
