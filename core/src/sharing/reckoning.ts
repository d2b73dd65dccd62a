import type { DayRange, Month } from '../calendar/days';
import { ascending } from '../collections';
import type { Member } from '../entities/household';
import { isLive } from '../entities/ledger-row';
import type { Ratio, Settlement } from '../entities/shared-costs';
import type { Transaction } from '../entities/transaction';
import { isSpending, spendingOf } from '../entries/effect';
import { homeMinor } from '../entries/pricing';
import type { Currency } from '../money/currencies';
import { largestFirst, type Minor } from '../money/money';
import { addTo, emptyTotal, type Total } from '../summary/totals';
import { ratioAmong, splitByRatio, wasMemberDuring } from './ratio';

/** What is settled: a trip, or a month without its trips, so that no entry is settled twice. */
export interface SettlingScope {
  tripId: string | null;
  /** For a trip, the month in which it starts. Its settlements count there if the trip is deleted. */
  month: Month;
  range: DayRange;
}

export interface Standing {
  memberId: string;
  /** Shared spending, less its refunds. */
  paid: Minor;
  part: Minor;
  /** What they have handed over in settlements, less what they have received. */
  settled: Minor;
  /** Above zero they are owed. */
  balance: Minor;
}

export interface Debt {
  from: string;
  to: string;
  amount: Minor;
}

export type SettlementEntry = Transaction & { settlement: Settlement };

export interface Reckoning {
  /** The home currency, or the earlier one in which everything was settled. */
  currency: Currency;
  shared: Total;
  /** The entries that are one member's own, and so left out. */
  own: Transaction[];
  ratio: Ratio;
  /** Whoever paid most is first. */
  standings: Standing[];
  debts: Debt[];
  settlements: SettlementEntry[];
  /** Entries and settlements that are left out until they have a rate. */
  pending: number;
}

export interface Sharers {
  home: Currency;
  ratio: Ratio;
  /** Former members too. */
  members: readonly Member[];
}

export const isSettlement = (entry: Transaction): entry is SettlementEntry =>
  entry.type === 'transfer' && entry.settlement !== null;

/** The largest debtor pays the largest creditor, until no one owes anything. */
function debtsOf(standings: readonly Standing[]): Debt[] {
  const open = standings.map(({ memberId, balance }) => ({ memberId, balance }));
  const debts: Debt[] = [];
  for (;;) {
    open.sort((a, b) => largestFirst(a.balance, b.balance));
    const creditor = open[0];
    const debtor = open.at(-1);
    if (!creditor || !debtor || creditor.balance === 0n) return debts;
    const amount = creditor.balance < -debtor.balance ? creditor.balance : -debtor.balance;
    debts.push({ from: debtor.memberId, to: creditor.memberId, amount });
    creditor.balance -= amount;
    debtor.balance += amount;
  }
}

function ratioFor(scope: SettlingScope, payers: string[], settlements: SettlementEntry[], sharers: Sharers): Ratio {
  const fixed = settlements[0]?.settlement.ratio ?? {};
  const present = sharers.members.filter((member) => wasMemberDuring(member, scope.range)).map(({ id }) => id);
  const isFixed = Object.keys(fixed).length > 0;
  const ids = new Set([...(isFixed ? Object.keys(fixed) : present), ...payers]);
  return ratioAmong(isFixed ? fixed : sharers.ratio, [...ids].sort());
}

function reckonIn(currency: Currency, scope: SettlingScope, rows: Transaction[], sharers: Sharers): Reckoning {
  const spending = rows.filter(isSpending);
  const settlements = rows.filter(isSettlement).sort(ascending((entry) => `${entry.created_at}${entry.id}`));
  const ownIds = new Set<string | null>(spending.filter(({ personal }) => personal).map(({ id }) => id));
  const isOwn = ({ personal, refund_of }: Transaction) => personal || ownIds.has(refund_of);
  const shared = emptyTotal();
  const paid = new Map<string, Minor>();
  const settled = new Map<string, Minor>();
  const add = (sums: Map<string, Minor>, id: string, amount: Minor) => sums.set(id, (sums.get(id) ?? 0n) + amount);
  for (const entry of spending.filter((one) => !isOwn(one))) {
    const cost = spendingOf(entry, currency);
    addTo(shared, cost);
    add(paid, entry.member_id, cost ?? 0n);
  }
  for (const entry of settlements) {
    const amount = homeMinor(entry, currency) ?? 0n;
    add(settled, entry.member_id, amount);
    add(settled, entry.settlement.to, -amount);
  }

  const ratio = ratioFor(scope, [...paid.keys(), ...settled.keys()], settlements, sharers);
  const ids = Object.keys(ratio).sort((a, b) => largestFirst(paid.get(a) ?? 0n, paid.get(b) ?? 0n));
  const parts = ids[0] === undefined ? undefined : splitByRatio(shared.amount, ratio, ids[0]);
  const standings = ids.map((memberId): Standing => {
    const sums = {
      paid: paid.get(memberId) ?? 0n,
      part: parts?.get(memberId) ?? 0n,
      settled: settled.get(memberId) ?? 0n,
    };
    return { memberId, ...sums, balance: sums.paid - sums.part + sums.settled };
  });
  return {
    currency,
    shared,
    ratio,
    standings,
    settlements,
    own: spending.filter(isOwn),
    debts: debtsOf(standings),
    pending: shared.pending + settlements.filter((entry) => homeMinor(entry, currency) === null).length,
  };
}

function isInScope(entry: Transaction, { tripId, month, range }: SettlingScope): boolean {
  if (!isLive(entry) || entry.trip_id !== tripId) return false;
  if (tripId !== null) return true;
  if (isSettlement(entry)) return entry.settlement.month === month;
  return entry.occurred_on >= range.from && entry.occurred_on <= range.to;
}

/** Who owes whom, and why. `entries` may hold others besides the scope's, but each only once. */
export function reckon(scope: SettlingScope, entries: readonly Transaction[], sharers: Sharers): Reckoning {
  const rows = entries.filter((entry) => isInScope(entry, scope));
  const reckoning = reckonIn(sharers.home, scope, rows, sharers);
  const earlier = reckoning.settlements[0]?.as_set?.home_currency;
  if (!earlier || reckoning.debts.length === 0) return reckoning;
  // A new home currency converts each entry at its own day's rate, which must not turn a settled month into a debt.
  const asSet = rows.map((entry) => ({ ...entry, ...entry.as_set }));
  const before = reckonIn(earlier, scope, asSet, sharers);
  if (before.debts.length > 0 || before.pending > 0) return reckoning;
  return { ...before, own: reckoning.own, settlements: reckoning.settlements };
}
