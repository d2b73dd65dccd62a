import type { CashMove, Transaction } from '../entities/transaction';

const DIRECTIONS: Partial<Record<CashMove, 1n | -1n>> = {
  exchange: 1n,
  withdrawal: 1n,
  swap_in: 1n,
  carry_in: 1n,
  change_back: -1n,
  swap_out: -1n,
  carry_out: -1n,
};

type Marked = Pick<Transaction, 'type' | 'cash_move'>;

/** 1 for a transfer into a trip's wallet, -1 for one out of it, and 0 for any other entry. */
export const cashDirection = ({ type, cash_move }: Marked): 1n | 0n | -1n =>
  (type === 'transfer' && cash_move && DIRECTIONS[cash_move]) || 0n;

/** A transfer into or out of a trip's wallet. */
export const isExchange = (entry: Marked): boolean => cashDirection(entry) !== 0n;

/** What the entry is to a wallet. The mark lapses if the entry is given a type that it does not fit. */
export function cashMoveOf(entry: Marked): CashMove | null {
  const { type, cash_move } = entry;
  if (!cash_move || cash_move in DIRECTIONS) return isExchange(entry) ? cash_move : null;
  return type === 'transfer' ? null : cash_move;
}

/** The type that the entry has on a card statement, where a withdrawal is a charge like any other. */
export const billedType = (entry: Marked): Transaction['type'] =>
  cashMoveOf(entry) === 'withdrawal' ? 'expense' : entry.type;
