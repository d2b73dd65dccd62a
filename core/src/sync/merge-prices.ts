import { isLive } from '../entities/ledger-row';
import type { Transaction } from '../entities/transaction';
import { fitsLedger, isPending } from '../entries/pricing';
import { Refusal } from '../errors';
import { groupShares, joinShares, purchaseDay, type Shares, spreadPrice } from '../installments/shares';
import { abs, isSameDecimal } from '../money/fraction';
import { toMinor } from '../money/money';
import { priceAt } from '../money/price';
import { convert, isPaidRate, manualRate, type Rate, type RateBook, unitRate } from '../money/rates';
import { isRateFigure } from '../money/typed';
import { isSameFigure, settleLimits } from '../restating/limits';
import { figuresOf, isPriced, restateShares } from '../restating/restate';
import type { MergeDraft } from './merge-draft';

/** Makes a priced entry's exact rate agree with its home amount, for a sender that gave only the rounded rate. */
function withExactRate(whole: Transaction, homeAmount: string): Transaction {
  const { currency, home_currency: home, rate_to_home: shown } = whole;
  const gapAt = (rate: { from: string; to: string }) =>
    abs(convert(toMinor(whole.amount, currency), currency, home, rate) - toMinor(homeAmount, home));
  if (whole.rate && gapAt(whole.rate) === 0n) return { ...whole, rate_to_home: unitRate(whole.rate) };
  if (isRateFigure(shown) && gapAt(manualRate('1', shown)) === 0n) return { ...whole, rate: manualRate('1', shown) };
  const slack = 1n + convert(toMinor(whole.amount, currency), currency, home, manualRate('1', '0.00000001'));
  if (!isRateFigure(homeAmount) || (shown !== null && gapAt(manualRate('1', shown)) > slack))
    throw new Refusal('home_amount_mismatch');
  const rate = manualRate(whole.amount, homeAmount);
  return { ...whole, rate, rate_to_home: shown ?? unitRate(rate) };
}

/** The rate for an entry that came with no home amount. Its `rate` may be left over from the version that was edited. */
function rateToPrice(whole: Transaction, before: Transaction | undefined, rates: RateBook): Rate | null {
  const { currency, home_currency: home, rate, rate_to_home: shown } = whole;
  const leftOver = (figure: string) =>
    before && before.currency !== currency && isSameDecimal(figure, before.rate_to_home);
  if (isRateFigure(shown) && !leftOver(shown))
    return rate && isSameDecimal(unitRate(rate), shown) ? rate : manualRate('1', shown);
  if (rate && !leftOver(unitRate(rate))) return rate;
  const kept = before?.currency === currency && before.home_currency === home ? before.rate : null;
  return kept && isPaidRate(kept) ? kept : rates.rateOn(purchaseDay(whole), currency, home);
}

function priceShares(shares: Shares, before: Transaction | undefined, rates: RateBook): Transaction[] {
  const whole = joinShares(shares);
  const { currency, home_currency: home, share_count } = whole;
  if (currency !== home && whole.home_amount !== null) {
    // Some of a purchase's shares were split off its price, so they do not convert exactly by themselves.
    if (whole.rate && shares.length < (share_count ?? 1)) return shares;
    const { rate, rate_to_home } = withExactRate(whole, whole.home_amount);
    return shares.map((share) => ({ ...share, rate, rate_to_home }));
  }
  return spreadPrice({ ...whole, ...priceAt(whole, home, rateToPrice(whole, before, rates)) }, shares);
}

/** The stored shares when the sender left their price alone, or still takes them for pending. */
async function storedPrices(draft: MergeDraft, shares: Shares): Promise<Transaction[] | null> {
  const stored: Transaction[] = [];
  for (const { id, amount, currency } of shares) {
    const row = await draft.context.find('transaction', id);
    if (
      !row ||
      isPending(row) ||
      row.currency !== currency ||
      toMinor(row.amount, currency) !== toMinor(amount, currency)
    )
      return null;
    stored.push(row);
  }
  const [first] = shares;
  if (isPending(first) && first.rate_to_home === null) return stored;
  const asSenderSaw = restateShares(stored as Shares, { ...draft.restatement, home: first.home_currency });
  const untouched = shares.every((share, index) => {
    const seen = asSenderSaw[index];
    return (
      seen?.statement_checked === share.statement_checked &&
      isSameFigure(figuresOf('transaction', seen), figuresOf('transaction', share))
    );
  });
  return untouched ? stored : null;
}

async function withStoredPrices(draft: MergeDraft, sent: Shares): Promise<Transaction[] | undefined> {
  return (await storedPrices(draft, sent))?.map((row, index) => {
    const { as_set, statement_checked } = row;
    return { ...sent[index], ...figuresOf('transaction', row), as_set, statement_checked } as Transaction;
  });
}

async function settleShares(draft: MergeDraft, sent: Shares): Promise<void> {
  const before = await draft.context.find('transaction', sent[0].id);
  const kept = draft.keptPrices.has(sent[0].id) ? sent : await withStoredPrices(draft, sent);
  const priced = kept ?? priceShares(sent, before, draft.context.rates);
  if (!fitsLedger(joinShares(priced as Shares))) throw new Refusal('home_amount_too_large');
  for (const share of restateShares(priced as Shares, draft.restatement)) draft.put('transaction', share);
}

/** Leaves every live row priced in the household's home currency, or pending when no rate is known. */
export async function settlePrices(draft: MergeDraft): Promise<void> {
  for (const shares of groupShares(draft.rowsOf('transaction').filter(isLive))) await settleShares(draft, shares);
  // A delete can be undone, so one that still says "pending" erases no price either.
  for (const deleted of draft.rowsOf('transaction').filter((entry) => !isLive(entry) && isPending(entry)))
    for (const priced of (await withStoredPrices(draft, [deleted])) ?? []) draft.put('transaction', priced);
  for (const item of draft.all()) {
    if (!isPriced(item) || item.entity === 'transaction' || !isLive(item.row)) continue;
    const stored = await draft.context.find(item.entity, item.row.id);
    draft.put(item.entity, settleLimits(item, stored, draft.restatement).row);
  }
}
