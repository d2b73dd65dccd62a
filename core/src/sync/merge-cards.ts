import { editedCard } from '../cards/terms';
import { isSameFigure, restateLimits } from '../restating/limits';
import type { MergeDraft } from './merge-draft';

/** Closed cycles keep their billing day and goal, also when the sender changes those and says nothing of the past. */
export async function settleCards(draft: MergeDraft): Promise<void> {
  for (const card of draft.rowsOf('card')) {
    const stored = await draft.context.find('card', card.id);
    if (!stored) continue;
    const seen = restateLimits({ entity: 'card', row: stored }, { ...draft.restatement, home: card.home_currency }).row;
    if (isSameFigure(seen.earlier_terms, card.earlier_terms)) draft.put('card', editedCard(seen, card, draft.today));
  }
}
