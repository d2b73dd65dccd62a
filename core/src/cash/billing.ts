import type { Transaction } from '../entities/transaction';
import { roundHalfUp } from '../money/fraction';
import { fromMinor, sumOf, toMinor } from '../money/money';
import { cashMoveOf } from './moves';

// An ATM adds its fee to the withdrawal, so the statement has one line for both. They are checked as one.

/** The fee that the statement bills together with this withdrawal. */
export const feeBilledWith = (withdrawal: Transaction, entries: readonly Transaction[]): Transaction | undefined =>
  cashMoveOf(withdrawal) === 'withdrawal'
    ? entries.find(
        (fee) =>
          fee.cash_move_of === withdrawal.id &&
          cashMoveOf(fee) === 'fee' &&
          fee.currency === withdrawal.currency &&
          fee.card_id === withdrawal.card_id &&
          fee.statement_checked === withdrawal.statement_checked,
      )
    : undefined;

function joined(withdrawal: Transaction, fee: Transaction): Transaction {
  const { currency, home_currency: home, estimate } = withdrawal;
  const sum = (figures: (string | null | undefined)[], unit = home) =>
    figures.every((figure) => typeof figure === 'string')
      ? fromMinor(
          sumOf(figures, (figure) => toMinor(figure, unit)),
          unit,
        )
      : null;
  const estimated = sum([estimate?.home_amount, fee.estimate?.home_amount]);
  return {
    ...withdrawal,
    amount: sum([withdrawal.amount, fee.amount], currency) ?? withdrawal.amount,
    home_amount: sum([withdrawal.home_amount, fee.home_amount]),
    estimate: estimate && estimated !== null ? { ...estimate, home_amount: estimated } : null,
  };
}

/** The entries as a statement lists them: each withdrawal includes its fee. For reading only. */
export function asStatementLines(entries: readonly Transaction[]): Transaction[] {
  if (!entries.some((entry) => entry.cash_move === 'fee')) return [...entries];
  const fees = new Map(entries.map((entry) => [entry, feeBilledWith(entry, entries)]));
  const included = new Set(fees.values());
  return [...fees].flatMap(([entry, fee]) => (included.has(entry) ? [] : fee ? joined(entry, fee) : entry));
}

/** The entries that a line stands for: itself, or a withdrawal and its fee as `entries` hold them. */
export function partsOfLine(line: Transaction, entries: readonly Transaction[]): [Transaction, ...Transaction[]] {
  const fee = feeBilledWith(line, entries);
  return fee ? [entries.find(({ id }) => id === line.id) ?? line, fee] : [line];
}

/** What was billed for each part of a line, by id. They share it by their amounts, and each gets at least one unit. */
export function splitBilled([withdrawal, fee]: ReturnType<typeof partsOfLine>, billed: string): Map<string, string> {
  if (!fee) return new Map([[withdrawal.id, billed]]);
  const { currency, home_currency: home } = withdrawal;
  const total = toMinor(billed, home);
  const feeAmount = toMinor(fee.amount, currency);
  const feePart = roundHalfUp({ n: total * feeAmount, d: feeAmount + toMinor(withdrawal.amount, currency) }, 0) || 1n;
  return new Map([
    [withdrawal.id, fromMinor(total - feePart || 1n, home)],
    [fee.id, fromMinor(feePart, home)],
  ]);
}
