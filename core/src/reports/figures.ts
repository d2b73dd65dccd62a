import { effectOf } from '../entries/effect';
import { merchantKey } from '../entries/search';
import type { Currency } from '../money/currencies';
import { largestFirst } from '../money/money';
import type { Tally } from '../summary/tally';
import { emptyTotal, type Flow, type Total } from '../summary/totals';

/** `everyday` and `travel` add up to `expense`, as do `fixed` and `variable`, and the members, cards and categories. */
export interface Figures extends Flow {
  everyday: Total;
  travel: Total;
  fixed: Total;
  variable: Total;
  byCategory: Map<string | null, Total>;
  byMember: Map<string, Total>;
  byCard: Map<string | null, Total>;
  /** Adds up to `travel`. */
  byTrip: Map<string, Total>;
  incomeByCategory: Map<string | null, Total>;
  /** How many entries count, which transfers do not. */
  count: number;
  approximate: boolean;
}

/** What a tally adds to the total that it counts in. */
function shareOf(tally: Tally, home: Currency): Total {
  if (tally.home_currency !== home) return { amount: 0n, pending: tally.count };
  const { total, sign } = effectOf(tally);
  return { amount: total === 'expense' ? tally.amount * sign : tally.amount, pending: tally.unpriced };
}

function add(total: Total, part: Total): void {
  total.amount += part.amount;
  total.pending += part.pending;
}

function addAt<Key>(totals: Map<Key, Total>, key: Key, part: Total): void {
  const total = totals.get(key);
  if (total) add(total, part);
  else totals.set(key, { ...part });
}

const noFigures = (): Figures => ({
  expense: emptyTotal(),
  income: emptyTotal(),
  net: emptyTotal(),
  everyday: emptyTotal(),
  travel: emptyTotal(),
  fixed: emptyTotal(),
  variable: emptyTotal(),
  byCategory: new Map(),
  byMember: new Map(),
  byCard: new Map(),
  byTrip: new Map(),
  incomeByCategory: new Map(),
  count: 0,
  approximate: false,
});

export function figuresOf(tallies: Iterable<Tally>, home: Currency): Figures {
  const figures = noFigures();
  for (const tally of tallies) {
    const { total } = effectOf(tally);
    if (total === 'transfer') continue;
    const share = shareOf(tally, home);
    figures.count += tally.count;
    figures.approximate ||= tally.approximate;
    add(figures[total], share);
    if (total === 'income') {
      addAt(figures.incomeByCategory, tally.category_id, share);
      continue;
    }
    add(tally.trip_id ? figures.travel : figures.everyday, share);
    add(tally.fixed ? figures.fixed : figures.variable, share);
    addAt(figures.byCategory, tally.category_id, share);
    addAt(figures.byMember, tally.member_id, share);
    addAt(figures.byCard, tally.card_id, share);
    if (tally.trip_id) addAt(figures.byTrip, tally.trip_id, share);
  }
  const { income, expense } = figures;
  figures.net = { amount: income.amount - expense.amount, pending: income.pending + expense.pending };
  return figures;
}

/** What was saved, as a whole percentage of income, rounded down. Null unless something was. */
export const savedPercent = ({ income, net }: Flow): number | null =>
  income.amount > 0n && net.amount > 0n && net.amount <= income.amount
    ? Number((net.amount * 100n) / income.amount)
    : null;

export interface MerchantTotal {
  /** One of its spellings. */
  name: string;
  total: Total;
  count: number;
}

/** Spending by merchant, the largest first. Spellings that differ in case, width or spaces are one merchant. */
export function merchantTotals(tallies: Iterable<Tally>, home: Currency): MerchantTotal[] {
  const merchants = new Map<string, MerchantTotal>();
  for (const tally of tallies) {
    const key = merchantKey(tally.merchant);
    if (!key || effectOf(tally).total !== 'expense') continue;
    const merchant = merchants.get(key) ?? { name: tally.merchant ?? '', total: emptyTotal(), count: 0 };
    add(merchant.total, shareOf(tally, home));
    merchant.count += tally.count;
    merchants.set(key, merchant);
  }
  return [...merchants.values()].sort((a, b) => largestFirst(a.total.amount, b.total.amount));
}
