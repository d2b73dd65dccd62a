import { addMonths, type Day, lastDay, type Month, monthOf, monthsOf } from '../calendar/days';
import { groupBy } from '../collections';
import { ASSET_KINDS, type AssetAccount, type AssetKind, type AssetSnapshot } from '../entities/asset';
import { snapshotId } from '../entities/derived-ids';
import { newRow } from '../entities/entities';
import { isLive } from '../entities/ledger-row';
import type { Currency } from '../money/currencies';
import { abs } from '../money/fraction';
import { fromMinor, type Minor, toMinor } from '../money/money';
import { convert, isFarFrom, type RateBook } from '../money/rates';
import { addTo, emptyTotal, type Total } from '../summary/totals';

export interface Holding {
  account: AssetAccount;
  /** The latest balance, or null when none has been recorded yet. */
  snapshot: AssetSnapshot | null;
  /** In the home currency, and null when it needs a rate. */
  value: Minor | null;
  /** Converted with a rate from after the day in question, or from more than a week before it. */
  approximate: boolean;
}

export interface NetWorth extends Total {
  month: Month;
  approximate: boolean;
  holdings: Holding[];
}

export interface Assets {
  accounts: readonly AssetAccount[];
  snapshots: readonly AssetSnapshot[];
  home: Currency;
  rates: RateBook;
}

/** The day whose rate values a month: its last, or today while it is still running. */
export const valuationDay = (month: Month, today: Day): Day => (month < monthOf(today) ? lastDay(month) : today);

/** The twelve months that end with this one. */
export const yearEndingIn = (month: Month): Month[] => monthsOf({ from: addMonths(month, -11), to: month });

type Histories = ReadonlyMap<string, readonly AssetSnapshot[]>;

const knownHistories = new WeakMap<readonly AssetSnapshot[], Histories>();

function latestFirst(a: AssetSnapshot, b: AssetSnapshot): number {
  if (a.as_of !== b.as_of) return a.as_of < b.as_of ? 1 : -1;
  return a.updated_at < b.updated_at ? 1 : -1;
}

/** Each account's snapshots, newest first. A list is sorted once, however many figures ask, so never change one in place. */
export function historiesOf(snapshots: readonly AssetSnapshot[]): Histories {
  const known = knownHistories.get(snapshots);
  if (known) return known;
  const histories = groupBy(snapshots.filter(isLive), (snapshot) => snapshot.account_id);
  for (const history of histories.values()) history.sort(latestFirst);
  knownHistories.set(snapshots, histories);
  return histories;
}

/** The latest snapshot on or before that day, found by halving. */
function snapshotOn(day: Day, history: readonly AssetSnapshot[] = []): AssetSnapshot | null {
  let low = 0;
  let high = history.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((history[middle]?.as_of ?? day) > day) low = middle + 1;
    else high = middle;
  }
  return history[low] ?? null;
}

function holdingOf(account: AssetAccount, snapshot: AssetSnapshot | null, day: Day, { home, rates }: Assets): Holding {
  const balance = snapshot ? toMinor(snapshot.balance, account.currency) : 0n;
  if (balance === 0n || account.currency === home) return { account, snapshot, value: balance, approximate: false };
  const rate = rates.rateOn(day, account.currency, home);
  const value = rate && convert(balance, account.currency, home, rate);
  return { account, snapshot, value, approximate: (rate?.as_of ?? day) > day || isFarFrom(day, rate) };
}

/** A debt counts as a loan whatever its account's kind, so it lowers no kind of asset. */
export const kindWith = (account: AssetAccount, snapshot: AssetSnapshot | null): AssetKind =>
  snapshot?.balance.startsWith('-') && toMinor(snapshot.balance, account.currency) < 0n ? 'loan' : account.kind;

export const kindHeld = ({ account, snapshot }: Holding): AssetKind => kindWith(account, snapshot);

const totalOf = (holdings: Holding[]) => holdings.reduce((total, { value }) => addTo(total, value), emptyTotal());

function worthOf(month: Month, holdings: Holding[]): NetWorth {
  return { month, holdings, ...totalOf(holdings), approximate: holdings.some((holding) => holding.approximate) };
}

/** Net worth at the end of each month. An archived account counts for as long as it has a balance. */
export function netWorthOver(months: Month[], today: Day, assets: Assets): NetWorth[] {
  const histories = historiesOf(assets.snapshots);
  return months.map((month) => {
    const end = lastDay(month);
    const holdings = assets.accounts.filter(isLive).map((account) => {
      const snapshot = snapshotOn(end, histories.get(account.id));
      return holdingOf(account, snapshot, valuationDay(month, today), assets);
    });
    return worthOf(month, holdings);
  });
}

export const worthOfKind = ({ month, holdings }: NetWorth, kind: AssetKind): NetWorth =>
  worthOf(
    month,
    holdings.filter((holding) => kindHeld(holding) === kind),
  );

/** Both are normally above zero, and net worth is their difference. */
export function assetsAndDebts(holdings: Holding[]): { assets: Minor; debts: Minor } {
  const debts = -totalOf(holdings.filter((holding) => kindHeld(holding) === 'loan')).amount;
  return { assets: totalOf(holdings).amount + debts, debts };
}

export interface WorthChange {
  /** How far the accounts that had a balance in both months moved. Null when none had one in the earlier month. */
  change: Minor | null;
  /** What the accounts that got their first balance hold. The household had it before, so it is no gain or loss. */
  newlyRecorded: Minor;
}

/** The two parts add up to the difference in net worth, or in one kind, apart from accounts that need a rate in either month. */
export function netWorthChange(before: NetWorth, after: NetWorth, kind?: AssetKind): WorthChange {
  const isOfKind = (holding: Holding) => !kind || kindHeld(holding) === kind;
  const valueOf = (holding: Holding) => (isOfKind(holding) ? holding.value : 0n);
  const earlier = new Map(before.holdings.filter(({ snapshot }) => snapshot).map((held) => [held.account.id, held]));
  let change = 0n;
  let newlyRecorded = 0n;
  for (const holding of after.holdings) {
    const value = valueOf(holding);
    const heldBefore = earlier.get(holding.account.id);
    const was = heldBefore && valueOf(heldBefore);
    if (value === null || was === null) continue;
    if (was === undefined) newlyRecorded += value;
    else change += value - was;
  }
  return { change: change !== 0n || [...earlier.values()].some(isOfKind) ? change : null, newlyRecorded };
}

export const balanceChange = (before: AssetSnapshot, after: AssetSnapshot, currency: Currency): Minor =>
  toMinor(after.balance, currency) - toMinor(before.balance, currency);

/** Whether the latest balance other than zero is a debt, as a loan's first will be. The history is newest first. */
export function isInDebt(
  history: readonly AssetSnapshot[],
  { currency, kind }: Pick<AssetAccount, 'currency' | 'kind'>,
): boolean {
  const latest = history.find(({ balance }) => toMinor(balance, currency) !== 0n);
  return latest ? toMinor(latest.balance, currency) < 0n : kind === 'loan';
}

/** The balance of an account that owes this much, whichever sign it was given with. */
export const debtOf = (owed: string, currency: Currency): string => fromMinor(-abs(toMinor(owed, currency)), currency);

/** False for an archived account that holds nothing, which lists put away. */
export const isHeld = ({ account, value }: Holding): boolean => !account.archived || value !== 0n;

export interface KindTotal extends Total {
  kind: AssetKind;
  holdings: Holding[];
}

/** The kinds that have an account, in their fixed order. */
export const totalsByKind = (all: Holding[]): KindTotal[] =>
  ASSET_KINDS.flatMap((kind) => {
    const holdings = all.filter((holding) => kindHeld(holding) === kind);
    return holdings.length > 0 ? [{ kind, holdings, ...totalOf(holdings) }] : [];
  });

/** An account has one snapshot a day, so a second balance for that day replaces the first. */
export const snapshotRow = (account: AssetAccount, day: Day, balance: string): AssetSnapshot =>
  newRow('asset_snapshot', {
    id: snapshotId(account.id, day),
    household_id: account.household_id,
    account_id: account.id,
    as_of: day,
    balance,
    currency: account.currency,
  });

// A member in a later time zone may already have recorded tomorrow's balance.
const newestDay = (latest: AssetSnapshot, today: Day) => (latest.as_of > today ? latest.as_of : today);

/** The zero that closes an account. It remembers the balance, which it replaces if that is from the same day. */
export const closingRow = (account: AssetAccount, latest: AssetSnapshot, today: Day): AssetSnapshot => ({
  ...snapshotRow(account, newestDay(latest, today), '0'),
  closed_from: latest.balance,
});

/** Gives a closed account its balance again from today, so the months in between stay at zero. Null if it was not closed. */
export const reopeningRow = (account: AssetAccount, latest: AssetSnapshot, today: Day): AssetSnapshot | null =>
  latest.closed_from === null ? null : snapshotRow(account, newestDay(latest, today), latest.closed_from);
