import { type Day, daysBetween } from '../calendar/days';
import { billedType } from '../cash/moves';
import { isLive } from '../entities/ledger-row';
import type { EntryType, Transaction } from '../entities/transaction';
import { merchantKey } from '../entries/search';
import type { Currency } from '../money/currencies';

export const MATCH_WITHIN_DAYS = 3;

/** A purchase as a file or a card message reports it. A refund has the type `income`. */
export interface Reported {
  type: EntryType;
  amount: string;
  currency: Currency;
  occurred_on: Day;
  /** Null when the card is not known, which contradicts none. */
  card_id: string | null;
  merchant?: string | null;
  /** What was paid abroad, when `amount` is what was billed for it. Some statements do not name the currency. */
  original?: { amount: string; currency: Currency | null } | null;
}

const ANY = '*';
const NO_CARD = '-';

const figure = (amount: string) => (amount.includes('.') ? amount.replace(/\.?0*$/, '') : amount);
const priceKey = (type: EntryType, amount: string, currency: string | null) =>
  `${type}/${figure(amount)}/${currency ?? ANY}`;

/** A ledger names the same days and merchants over and over. */
function remembering<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    const value = known.get(key) ?? work(key);
    known.set(key, value);
    return value;
  };
}

/** A home amount counts only where a member or a statement gave it: an estimate equals a row by chance. */
function pricesOfEntry(entry: Transaction): string[] {
  const { amount, currency, home_amount, home_currency } = entry;
  const type = billedType(entry);
  const prices = [priceKey(type, amount, currency)];
  if (currency === home_currency) return prices;
  prices.push(priceKey(type, amount, null));
  const isBilled = entry.statement_checked || entry.rate?.source === 'manual';
  if (isBilled && home_amount !== null) prices.push(priceKey(type, home_amount, home_currency));
  return prices;
}

const pricesOfReport = ({ type, amount, currency, original }: Reported): string[] => [
  ...(original ? [priceKey(type, original.amount, original.currency)] : []),
  priceKey(type, amount, currency),
];

/** Entries by price, then by day, then by card and merchant. Taking one costs the same however many look alike. */
class Candidates {
  private readonly byPrice = new Map<string, Map<number, Map<string, Transaction[]>>>();
  private readonly taken = new Set<Transaction>();

  add(entry: Transaction, price: string, day: number, merchant: string): void {
    const days = this.byPrice.get(price) ?? new Map<number, Map<string, Transaction[]>>();
    this.byPrice.set(price, days);
    const groups = days.get(day) ?? new Map<string, Transaction[]>();
    days.set(day, groups);
    for (const card of [entry.card_id ?? NO_CARD, ANY]) {
      for (const key of merchant ? [`${card}/`, `${card}/${merchant}`] : [`${card}/`]) {
        const group = groups.get(key);
        if (group) group.push(entry);
        else groups.set(key, [entry]);
      }
    }
  }

  has(price: string): boolean {
    return this.byPrice.has(price);
  }

  take(prices: string[], day: number, cardId: string | null, merchant: string): Transaction | undefined {
    for (const price of prices) {
      const groups = this.byPrice.get(price)?.get(day);
      if (!groups) continue;
      for (const card of cardId ? [cardId, NO_CARD] : [ANY]) {
        const entry = this.takeFrom(groups.get(`${card}/${merchant}`));
        if (entry) return entry;
      }
    }
    return undefined;
  }

  private takeFrom(group: Transaction[] = []): Transaction | undefined {
    let entry = group.pop();
    while (entry && this.taken.has(entry)) entry = group.pop();
    if (entry) this.taken.add(entry);
    return entry;
  }
}

/** The same day, then further away. A bill dates a purchase late more often than early, so the earlier day comes first. */
const DAY_OFFSETS = [0, ...Array.from({ length: MATCH_WITHIN_DAYS }, (_, index) => [-index - 1, index + 1]).flat()];

/**
 * For each report, the entry that already records it: the same type and amount, within three days, and no contradicting
 * card. No entry is given twice. The same merchant is preferred, then the nearest day. An installment purchase matches at
 * its full price when `entries` come from `wholeEntries`. Time is linear in both lists.
 */
export function matchEntries(
  reports: readonly Reported[],
  entries: readonly Transaction[],
): (Transaction | undefined)[] {
  const sought = reports.map((report, index) => ({ report, index, prices: pricesOfReport(report) }));
  const soughtPrices = new Set(sought.flatMap(({ prices }) => prices));
  const dayNumber = remembering((day: Day) => daysBetween('2000-01-01', day));
  const keyOf = remembering(merchantKey);
  const candidates = new Candidates();
  for (const entry of entries.filter(isLive).reverse()) {
    for (const price of pricesOfEntry(entry))
      if (soughtPrices.has(price)) candidates.add(entry, price, dayNumber(entry.occurred_on), keyOf(entry.merchant));
  }

  const possible = sought
    .filter(({ prices }) => prices.some((price) => candidates.has(price)))
    .map(({ report, index, prices }) => ({
      report,
      index,
      prices,
      day: dayNumber(report.occurred_on),
      merchant: keyOf(report.merchant),
    }));
  const matches = reports.map((): Transaction | undefined => undefined);
  for (const byMerchant of [true, false]) {
    for (const offset of DAY_OFFSETS) {
      for (const { report, index, prices, day, merchant } of possible) {
        if (matches[index] || (byMerchant && !merchant)) continue;
        matches[index] = candidates.take(prices, day + offset, report.card_id, byMerchant ? merchant : '');
      }
    }
  }
  return matches;
}
