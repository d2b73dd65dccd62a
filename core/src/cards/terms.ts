import { addMonths, type Day, type Month } from '../calendar/days';
import { type Card, type CardTerms, MAX_EARLIER_TERMS } from '../entities/card';
import { isSameDecimal } from '../money/fraction';
import { cycleOn } from './cycle';

const termsOf = ({ billing_day, goal, goal_is_limit }: CardTerms): CardTerms => ({ billing_day, goal, goal_is_limit });

export const isSameTerms = (a: CardTerms, b: CardTerms): boolean =>
  a.billing_day === b.billing_day && a.goal_is_limit === b.goal_is_limit && isSameDecimal(a.goal, b.goal);

/** The billing day and goal of the cycle that closes in that month. */
export const termsIn = (card: Card, cycle: Month): CardTerms =>
  card.earlier_terms.find(({ last_cycle }) => cycle <= last_cycle) ?? card;

const lastClosedCycle = (card: Card, today: Day): Month => addMonths(cycleOn(today, card).month, -1);

/** The card after an edit. A new billing day or goal holds from the open cycle on, and closed cycles keep theirs. */
export function editedCard(before: Card, after: Card, today: Day): Card {
  const last_cycle = lastClosedCycle(before, today);
  const alreadyKept = before.earlier_terms.some((terms) => terms.last_cycle >= last_cycle);
  if (alreadyKept || isSameTerms(before, after)) return { ...after, earlier_terms: before.earlier_terms };
  const earlier_terms = [...before.earlier_terms, { ...termsOf(before), last_cycle }];
  return { ...after, earlier_terms: earlier_terms.slice(-MAX_EARLIER_TERMS) };
}

/** The card after a mistake is put right: its terms hold for the closed cycles too. */
export const correctedCard = (after: Card, today: Day): Card => ({
  ...after,
  earlier_terms: [{ ...termsOf(after), last_cycle: lastClosedCycle({ ...after, earlier_terms: [] }, today) }],
});
