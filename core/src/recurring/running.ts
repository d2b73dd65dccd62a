import { type Day, monthOf } from '../calendar/days';
import type { RecurringRule } from '../entities/recurring-rule';

export const hasEnded = ({ end_month }: Pick<RecurringRule, 'end_month'>, today: Day): boolean =>
  end_month !== null && monthOf(end_month) < monthOf(today);

/** Neither stopped nor past its last month. */
export const isRunning = (rule: RecurringRule, today: Day): boolean => rule.active && !hasEnded(rule, today);
