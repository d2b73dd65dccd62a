import { type Day, monthOf } from '../calendar/days';
import type { RecurringRule } from '../entities/recurring-rule';
import type { Currency } from '../money/currencies';
import { roundHalfUp } from '../money/fraction';
import { type Minor, toMinor } from '../money/money';
import { priceOn } from '../money/price';
import type { RateBook } from '../money/rates';

export const hasEnded = ({ end_month }: Pick<RecurringRule, 'end_month'>, today: Day): boolean =>
  end_month !== null && monthOf(end_month) < monthOf(today);

/** Neither stopped nor past its last month. */
export const isRunning = (rule: RecurringRule, today: Day): boolean => rule.active && !hasEnded(rule, today);

/** What rules come to in an average month at today's rates, and how many are left out for want of a rate. */
export function monthlyAverage(rules: readonly RecurringRule[], home: Currency, today: Day, rates: RateBook) {
  let yearly: Minor = 0n;
  let pending = 0;
  for (const rule of rules) {
    const { home_amount } = priceOn(rule, home, today, rates);
    if (home_amount === null) pending++;
    else yearly += toMinor(home_amount, home) * BigInt(12 / rule.interval_months);
  }
  return { amount: roundHalfUp({ n: yearly, d: 12n }, 0), pending };
}
