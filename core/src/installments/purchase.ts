import { NO_TIME } from '../calendar/clock-time';
import { type Day, firstDay, monthOf, monthsLater } from '../calendar/days';
import type { Timestamp } from '../calendar/timestamps';
import type { Installment } from '../entities/card';
import { shareId } from '../entities/derived-ids';
import { type EntityRow, newRow } from '../entities/entities';
import type { Transaction } from '../entities/transaction';
import { toMinor } from '../money/money';
import { priceAt, sameAmount } from '../money/price';
import { convert, manualRate } from '../money/rates';
import { isRateFigure } from '../money/typed';
import { joinShares, type Shares, splitAmount, spreadPrice } from './shares';

/** What a member bought, however it is paid. Forms edit `entry`, and `purchaseRows` turns it back into rows. */
export interface Purchase {
  /** The whole purchase as one entry. */
  entry: Transaction;
  /** As many as the months that it is paid in. */
  shares: Shares;
  installment: Installment | null;
}

export type PurchaseRow = EntityRow<'transaction' | 'installment'>;

export const purchaseOf = (shares: Shares, installment: Installment | null = null): Purchase => ({
  entry: joinShares(shares),
  shares,
  installment,
});

const entryRows = (entries: Transaction[]) => entries.map((row): PurchaseRow => ({ entity: 'transaction', row }));
const installmentRows = (row: Installment | null | undefined): PurchaseRow[] =>
  row ? [{ entity: 'installment', row }] : [];
const deleted = (rows: PurchaseRow[], now: Timestamp) =>
  rows.map(({ entity, row }) => ({ entity, row: { ...row, deleted_at: now } }) as PurchaseRow);

/** Once its future shares are deleted a purchase is no longer an even split, and an edit of its note must not make it one. */
const keptSplit = (entry: Transaction, months: number, previous?: Purchase) =>
  previous?.installment && months === previous.shares.length && sameAmount(entry, previous.entry) ? previous : null;

/** What each month pays once `entry` is saved in place of `previous`. */
export const shareAmounts = (entry: Transaction, months: number, previous?: Purchase): string[] =>
  keptSplit(entry, months, previous)?.shares.map(({ amount }) => amount) ??
  splitAmount(entry.amount, entry.currency, months);

function splitPurchase(entry: Transaction, months: number, previous?: Purchase): PurchaseRow[] {
  const kept = keptSplit(entry, months, previous);
  const installment = newRow('installment', {
    id: previous?.installment?.id ?? entry.id,
    household_id: entry.household_id,
    updated_at: entry.updated_at,
    card_id: entry.card_id ?? '',
    total: kept?.installment?.total ?? entry.amount,
    months: kept?.installment?.months ?? months,
    first_month: firstDay(monthOf(entry.occurred_on)),
    description: entry.note,
  });
  const shares = shareAmounts(entry, months, previous).map((amount, index) => ({
    ...entry,
    id: previous?.shares[index]?.id ?? shareId(installment.id, index + 1),
    amount,
    occurred_on: monthsLater(entry.occurred_on, index),
    occurred_time: index === 0 ? entry.occurred_time : NO_TIME,
    installment_id: installment.id,
    share_number: index + 1,
    share_count: installment.months,
    purchased_on: entry.occurred_on,
  }));
  const priced = spreadPrice(entry, shares).map((share, index) => {
    const before = kept?.entry.home_amount === entry.home_amount ? kept.shares[index] : undefined;
    return before ? { ...share, home_amount: before.home_amount } : share;
  });
  return [...installmentRows(installment), ...entryRows(priced)];
}

/** What is left of a foreign purchase was split off a larger price, so its rate may miss its home amount by a little. */
function atItsOwnRate(entry: Transaction): Transaction {
  const { amount, home_amount, home_currency: home, rate } = entry;
  if (!rate || !isRateFigure(home_amount)) return entry;
  const exact = convert(toMinor(amount, entry.currency), entry.currency, home, rate) === toMinor(home_amount, home);
  return exact ? entry : { ...entry, ...priceAt(entry, home, manualRate(amount, home_amount)) };
}

/**
 * The rows of one change that saves `entry`, paid in `months` shares, in place of `previous`.
 * Rows that the purchase no longer has are deleted at `now`.
 */
export function purchaseRows(given: Transaction, months: number, now: Timestamp, previous?: Purchase): PurchaseRow[] {
  const recast = previous?.installment && (months === 1 || months !== previous.shares.length);
  const entry = recast ? atItsOwnRate(given) : given;
  const unsplit = { ...entry, installment_id: null, share_number: null, share_count: null, purchased_on: null };
  const rows = months > 1 ? splitPurchase(entry, months, previous) : entryRows([unsplit]);
  const dropped = [
    ...installmentRows(months > 1 ? null : previous?.installment),
    ...entryRows(previous?.shares.slice(months) ?? []),
  ];
  return [...rows, ...deleted(dropped, now)];
}

/** The rows that save an edit which leaves the number of months alone: attaching to a trip, repricing, checking. */
export const revisionRows = (purchase: Purchase, entry: Transaction, now: Timestamp): PurchaseRow[] =>
  purchaseRows(entry, purchase.shares.length, now, purchase);

/** The rows that save a new or edited entry. Installments that its card message named wait until it has a card. */
export function savingRows(entry: Transaction, now: Timestamp, previous?: Purchase): PurchaseRow[] {
  const { message, card_id, type, amount, currency } = entry;
  const months = message?.months ?? 1;
  const splits = months > 1 && card_id !== null && type === 'expense' && toMinor(amount, currency) >= months;
  if (!message || !splits) return purchaseRows(entry, previous?.shares.length ?? 1, now, previous);
  return purchaseRows({ ...entry, message: { ...message, months: null } }, months, now, previous);
}

/** The rows that bring a purchase back as it was, after a delete. */
export const rowsOfPurchase = ({ installment, shares }: Purchase): PurchaseRow[] => [
  ...installmentRows(installment),
  ...entryRows(shares),
];

/** The rows that delete a purchase, or with `after` only its shares dated after that day. */
export function deletionRows(purchase: Purchase, now: Timestamp, after?: Day): PurchaseRow[] {
  const paid = purchase.shares.filter((share) => after !== undefined && share.occurred_on <= after);
  if (paid.length === 0) return deleted(rowsOfPurchase(purchase), now);
  return [
    ...installmentRows(purchase.installment),
    ...entryRows(paid),
    ...deleted(entryRows(purchase.shares.slice(paid.length)), now),
  ];
}
