import { monthsBetween } from '../calendar/days';
import { ascending } from '../collections';
import type { Installment } from '../entities/card';
import { isLive } from '../entities/ledger-row';
import type { Transaction } from '../entities/transaction';
import { Refusal } from '../errors';
import { sumOf, toMinor } from '../money/money';
import type { MergeDraft } from './merge-draft';

function checkShares({ total, months }: Installment, shares: Transaction[], first: Transaction): void {
  const { currency, home_currency } = first;
  const alike = shares.every((share) => share.currency === currency && share.home_currency === home_currency);
  const missing = toMinor(total, currency) - sumOf(shares, (share) => toMinor(share.amount, currency));
  // There are fewer shares than months once the future ones have been deleted.
  const addsUp = shares.length === months ? missing === 0n : shares.length < months && missing > 0n;
  if (!alike || !addsUp) throw new Refusal('shares_mismatch');
}

async function settlePurchase(draft: MergeDraft, purchase: Installment): Promise<void> {
  const sent = draft.rowsOf('transaction').filter((entry) => entry.installment_id === purchase.id && isLive(entry));
  const stored = await draft.context.sharesOf(purchase.id);
  const unsent = stored.filter((share) => isLive(share) && !draft.has('transaction', share.id));
  // Shares that come without their purchase replace no others, and must fit in with them.
  const whole = draft.has('installment', purchase.id);
  if (!whole && !isLive(purchase)) throw new Refusal('shares_mismatch');
  const replaced = !isLive(purchase) ? [...sent, ...unsent] : whole && sent.length > 0 ? unsent : [];
  const { updated_at } = purchase;
  for (const share of replaced)
    draft.put('transaction', { ...share, updated_at, deleted_at: purchase.deleted_at ?? updated_at });

  const shares = [...sent, ...unsent].filter((share) => !replaced.includes(share));
  const [first] = shares.sort(ascending((share) => share.occurred_on));
  if (!first) return;
  checkShares(purchase, shares, first);
  for (const share of sent) {
    const share_number = monthsBetween(first.occurred_on, share.occurred_on) + 1;
    if (share_number > purchase.months) throw new Refusal('shares_mismatch');
    draft.put('transaction', { ...share, share_number, share_count: purchase.months, purchased_on: first.occurred_on });
  }
}

/** The winning version of a purchase decides all its shares, also those that its sender never saw. */
export async function settlePurchases(draft: MergeDraft): Promise<void> {
  for (const entry of draft.rowsOf('transaction')) {
    if (entry.installment_id !== null) continue;
    draft.put('transaction', { ...entry, share_number: null, share_count: null, purchased_on: null });
    // An edit of the unsplit entry has won over someone's split of it.
    const wasSplit = (await draft.context.find('transaction', entry.id))?.installment_id === entry.id;
    const split = wasSplit && !draft.has('installment', entry.id) && (await draft.find('installment', entry.id));
    if (split) draft.put('installment', { ...split, updated_at: entry.updated_at, deleted_at: entry.updated_at });
  }
  const parents = draft
    .rowsOf('transaction')
    .filter(isLive)
    .flatMap((entry) => entry.installment_id ?? []);
  for (const id of new Set([...draft.rowsOf('installment').map((purchase) => purchase.id), ...parents])) {
    const purchase = await draft.find('installment', id);
    if (purchase) await settlePurchase(draft, purchase);
  }
}
