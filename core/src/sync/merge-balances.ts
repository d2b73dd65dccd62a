import type { AssetSnapshot } from '../entities/asset';
import { isLive } from '../entities/ledger-row';
import { Refusal } from '../errors';
import { moneyError } from '../money/money';
import type { MergeDraft } from './merge-draft';

async function settleBalance(draft: MergeDraft, snapshot: AssetSnapshot): Promise<void> {
  const account = await draft.find('asset_account', snapshot.account_id);
  if (!account || !isLive(account)) throw new Refusal('balance_account_deleted');
  const { currency } = account;
  if ((snapshot.currency ?? currency) !== currency) throw new Refusal('account_currency_changed');
  const error = moneyError(snapshot.balance, 'balance', currency);
  if (error) throw new Refusal(error);
  draft.put('asset_snapshot', { ...snapshot, currency });
}

/** A balance never changes currency or vanishes with its account: whichever of the two changes arrives second is refused. */
export async function settleBalances(draft: MergeDraft): Promise<void> {
  for (const snapshot of draft.rowsOf('asset_snapshot').filter(isLive)) await settleBalance(draft, snapshot);
  for (const account of draft.rowsOf('asset_account')) {
    const stored = await draft.context.find('asset_account', account.id);
    if (!stored || !isLive(stored) || (isLive(account) && account.currency === stored.currency)) continue;
    const balances = await draft.context.balancesOf(account.id);
    if (balances.some((snapshot) => isLive(snapshot) && !draft.has('asset_snapshot', snapshot.id)))
      throw new Refusal('account_has_balances');
  }
}
