import type { Transaction } from '@family-ledger/core';
import type { Client } from '../support';

// Home's figures for a household that counts in won, worked out from the backend's rows without any of core's code.

export const won = (amount: number, signed = false): string =>
  `${amount < 0 ? '−' : signed && amount > 0 ? '+' : ''}₩${Math.abs(amount).toLocaleString('en-US')}`;

const add = (amounts: number[]) => amounts.reduce((sum, amount) => sum + amount, 0);
export const isSpent = ({ type, refund }: Transaction): boolean => type === 'expense' || refund;
export const sum = (entries: Transaction[]): number =>
  add(entries.map((entry) => Number(entry.home_amount) * (entry.refund ? -1 : 1)));

/** That day of the month `offset` months after the date's, or that month's last day if it is shorter. */
export function dayIn(date: string, offset: number, day: number): string {
  const [year = 0, month = 0] = date.split('-').map(Number);
  const length = new Date(Date.UTC(year, month + offset, 0)).getUTCDate();
  return new Date(Date.UTC(year, month + offset - 1, Math.min(day, length))).toISOString().slice(0, 10);
}

export const between = (entries: Transaction[], from: string, to: string): Transaction[] =>
  entries.filter(({ occurred_on }) => occurred_on >= from && occurred_on <= to);

/** The last day of the cycle that holds the date, or of a cycle some months on. */
export const closingDay = (date: string, billingDay: number, later = 0): string =>
  dayIn(date, (date <= dayIn(date, 0, billingDay) ? 0 : 1) + later, billingDay);

export const inCycle = (entries: Transaction[], billingDay: number, closes: string): Transaction[] =>
  entries.filter(
    ({ purchased_on, occurred_on, share_number }) =>
      closingDay(purchased_on ?? occurred_on, billingDay, (share_number ?? 1) - 1) === closes,
  );

const latest = <Row>(rows: Row[], dateOf: (row: Row) => string, until: string) =>
  rows.filter((row) => dateOf(row) <= until).sort((a, b) => dateOf(b).localeCompare(dateOf(a)))[0];

export async function budgetLeft(client: Client, expenses: Transaction[], day: string): Promise<number> {
  const budgets = await client.rows('budget');
  const remainders = [...new Set(budgets.map((budget) => budget.category_id))].map((id) => {
    const own = budgets.filter((budget) => budget.category_id === id);
    const limit = latest(own, (budget) => budget.month, day)?.amount;
    return limit ? Number(limit) - sum(expenses.filter((entry) => entry.category_id === id)) : 0;
  });
  return add(remainders);
}

/** Of all accounts, or of one kind. */
export async function worthOn(client: Client, day: string, kind?: string): Promise<number> {
  const snapshots = await client.rows('asset_snapshot');
  const answer = await client.request<{ rates: Record<string, number> }>('GET', `/rates?on=${day}`);
  const { rates } = answer.body;
  const accounts = (await client.rows('asset_account')).filter((account) => !kind || account.kind === kind);
  const values = accounts.map(({ id, currency }) => {
    const own = snapshots.filter((snapshot) => snapshot.account_id === id);
    const balance = Number(latest(own, (snapshot) => snapshot.as_of, day)?.balance ?? 0);
    return currency === 'KRW' ? balance : Math.round((balance * Number(rates.KRW)) / Number(rates[currency]));
  });
  return add(values);
}
