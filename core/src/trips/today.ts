import type { Day } from '../calendar/days';
import type { Minor } from '../money/money';
import { allowanceOf, emptyTotal, type Total } from '../summary/totals';
import type { TripSummary } from './trip-summary';

export interface TripToday {
  /** On-trip spending dated today. */
  spent: Total;
  /** Below zero once today's share is spent. Null without a budget, and when none of it was left this morning. */
  left: Minor | null;
}

/** Today's share is the budget that was left this morning, over the remaining days. Spending today does not move it. */
export function tripToday({ days, allowance, total }: TripSummary, today: Day): TripToday {
  const spent = days.find(({ day }) => day === today)?.total ?? emptyTotal();
  const share = allowance && allowanceOf(allowance.limit, total.amount - spent.amount, allowance.daysLeft).perDay;
  return { spent, left: share === null ? null : share - spent.amount };
}
