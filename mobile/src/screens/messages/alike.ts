import { merchantKey, type Transaction } from '@family-ledger/core';
import { isSameCard } from '@family-ledger/core/messages';

/** The entry, and those listed whose messages name the same card and that have the card it had. */
export function takingCardOf(entry: Transaction, listed: readonly Transaction[]): Transaction[] {
  const named = entry.message?.card;
  const isAlike = ({ message, card_id, member_id }: Transaction) =>
    named && isSameCard(named, message?.card ?? '') && card_id === entry.card_id && member_id === entry.member_id;
  return listed.filter((other) => other.id === entry.id || isAlike(other));
}

/** The entry, and those listed of the same merchant that have no category. */
export function takingCategoryOf(entry: Transaction, listed: readonly Transaction[]): Transaction[] {
  const key = merchantKey(entry.merchant);
  const isAlike = ({ merchant, category_id }: Transaction) => key && merchantKey(merchant) === key && !category_id;
  return listed.filter((other) => other.id === entry.id || isAlike(other));
}
