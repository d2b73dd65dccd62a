import { type AssetAccount, debtOf, parseAmount, type Parsed } from '@family-ledger/core';

export interface TypedBalance {
  /** As the member saw it when they typed. */
  account: AssetAccount;
  text: string;
  /** The text is an amount owed. */
  owed: boolean;
}

/** Null for a field that was left empty. */
export function readBalance(typed: TypedBalance | undefined): Parsed<string> | null {
  if (!typed?.text.trim()) return null;
  const { currency } = typed.account;
  const parsed = parseAmount(typed.text, currency, 'balance');
  return typed.owed && parsed.value ? { value: debtOf(parsed.value, currency) } : parsed;
}
