import { isLive } from '../entities/ledger-row';
import { fillPending } from '../entries/pricing';
import { withStarterNamed } from '../entries/provisional';
import { priceAt } from '../money/price';
import type { MergeDraft } from './merge-draft';

/**
 * A phone generates a rule's month with whichever rate it has cached, and may not know that the card has been archived.
 * The entry takes its own day's rate, and leaves such a card.
 */
export async function settleGenerated(draft: MergeDraft): Promise<void> {
  for (const entry of draft.rowsOf('transaction')) {
    if (entry.recurring_id === null || !isLive(entry)) continue;
    const { currency, home_currency: home, occurred_on, card_id } = entry;
    const rate = entry.rate?.as_of ? draft.context.rates.rateOn(occurred_on, currency, home) : null;
    const card = card_id === null ? undefined : await draft.find('card', card_id);
    draft.put('transaction', {
      ...entry,
      ...(rate && priceAt(entry, home, rate)),
      card_id: card?.archived ? null : card_id,
    });
  }
}

/** A phone may still price from a starter table that the backend has since replaced. */
export function settleProvisional(draft: MergeDraft): void {
  const { rates } = draft.context;
  const entries = draft.rowsOf('transaction').map((entry) => withStarterNamed(entry, rates));
  for (const entry of [...entries, ...fillPending(entries, rates)]) draft.put('transaction', entry);
}
