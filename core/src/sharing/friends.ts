import type { Day } from '../calendar/days';
import { groupBy } from '../collections';
import { repaymentId } from '../entities/derived-ids';
import { isLive } from '../entities/ledger-row';
import type { Owed } from '../entities/shared-costs';
import type { Transaction } from '../entities/transaction';
import type { Trip } from '../entities/trip';
import { newestFirst } from '../entries/filter';
import { foldText } from '../entries/search';
import { homeMinor } from '../entries/pricing';
import { refundablePart, refundFields } from '../entries/refunds';
import { wholeEntries } from '../installments/shares';
import type { Currency } from '../money/currencies';
import { roundHalfUp } from '../money/fraction';
import { fromMinor, type Minor, sumOf, toMinor } from '../money/money';
import { addTo, emptyTotal, type Total } from '../summary/totals';

export interface FriendPart {
  name: string;
  /** In the purchase's currency. */
  amount: Minor;
}

/** What a friend has yet to pay back of one whole purchase. */
export interface Claim extends FriendPart {
  purchase: Transaction;
}

/** The same for one name however it is spelled: in either case, width or kana. */
export const friendKey = (name: string): string => foldText(name).trim();

const smaller = (a: Minor, b: Minor) => (a < b ? a : b);

/** Even parts round down, so the household takes the remainder. Together the parts never exceed the amount. */
export function friendParts({ friends, ours }: Owed, { amount, currency }: Pick<Transaction, 'amount' | 'currency'>) {
  let left = toMinor(amount, currency);
  const even = left / BigInt(friends.length + ours);
  return friends.map((friend): FriendPart => {
    const part = smaller(friend.amount === null ? even : toMinor(friend.amount, currency), left);
    left -= part;
    return { name: friend.name, amount: part };
  });
}

/** A repayment in another currency ends the debt, since no two rates agree to the last unit. */
function claimsOn(purchase: Transaction, refunds: Transaction[]): Claim[] {
  const { owed, currency } = purchase;
  if (!owed || purchase.type !== 'expense') return [];
  let unrefunded = refundablePart(purchase, refunds);
  return friendParts(owed, purchase).flatMap(({ name, amount: part }) => {
    const repayments = refunds.filter(
      ({ repaid_by }) => repaid_by !== null && friendKey(repaid_by) === friendKey(name),
    );
    const repaid = sumOf(repayments, (one) => (one.currency === currency ? toMinor(one.amount, currency) : part));
    const amount = smaller(part - repaid, unrefunded);
    if (amount <= 0n) return [];
    unrefunded -= amount;
    return [{ purchase, name, amount }];
  });
}

/** Who still owes what, newest first. `entries` must hold all the live shares of each purchase. */
export function openClaims(entries: readonly Transaction[], refunds: readonly Transaction[]): Claim[] {
  const byPurchase = groupBy(refunds.filter(isLive), (refund) => refund.refund_of);
  return wholeEntries(entries.filter((entry) => isLive(entry) && entry.owed !== null))
    .sort(newestFirst)
    .flatMap((purchase) => claimsOn(purchase, byPurchase.get(purchase.id) ?? []));
}

/** The claim in the purchase's home currency, at the price that was paid. Null while that needs a rate. */
export function claimAtHome({ purchase, amount }: Claim, home = purchase.home_currency): Minor | null {
  const price = homeMinor(purchase, home);
  return price === null ? null : roundHalfUp({ n: price * amount, d: toMinor(purchase.amount, purchase.currency) }, 0);
}

export const claimsTotal = (claims: readonly Claim[], home: Currency): Total =>
  claims.reduce((total, claim) => addTo(total, claimAtHome(claim, home)), emptyTotal());

/** Each name once, as it is first spelled. */
export const friendNames = (friends: readonly { name: string }[]): string[] =>
  [...groupBy(friends, ({ name }) => friendKey(name)).values()].map(([{ name }]) => name);

export const repaymentIdOf = ({ purchase, name }: Claim, round: number): string =>
  repaymentId(purchase.id, friendKey(name), round);

interface Repaying {
  today: Day;
  trip: Trip | undefined;
  /** The friend pays in the home currency, where its amount is known. */
  atHome: boolean;
}

/** The refund that a friend's repayment makes. It goes to whoever paid, and not to their card. */
export function repaymentFields(claim: Claim, { today, trip, atHome }: Repaying) {
  const { purchase, name, amount } = claim;
  const converted = atHome ? claimAtHome(claim) : null;
  const currency = converted ? purchase.home_currency : purchase.currency;
  return {
    ...refundFields(purchase, { today, trip, earlier: [] }),
    amount: fromMinor(converted || amount, currency),
    currency,
    rate: converted ? null : purchase.rate,
    card_id: null,
    repaid_by: name,
  } satisfies Partial<Transaction>;
}
