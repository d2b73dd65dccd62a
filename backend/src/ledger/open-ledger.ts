import type { Db } from '../database/connection';
import type { Keyring } from '../database/keyring';
import { Ledger } from './ledger';
import { LedgerTables } from './ledger-tables';
import type { ledgers } from './ledger.schema';
import { RowSeal } from './row-seal';

export type LedgerHead = Omit<typeof ledgers.$inferSelect, 'sweptStamp'>;
export type LedgerWork<T> = (ledger: Ledger) => Promise<T>;
/** Runs the work in a transaction of its own. */
export type OpenLedger = <T>(work: LedgerWork<T>) => Promise<T>;

export async function runOnLedger<T>(tx: Db, keyring: Keyring, head: LedgerHead, work: LedgerWork<T>): Promise<T> {
  const { householdId, wrappedKey } = head;
  const seal = new RowSeal(householdId, keyring.wrapper.unwrap(householdId, wrappedKey));
  const ledger = new Ledger(new LedgerTables(tx, seal, head));
  const result = await work(ledger);
  await ledger.save();
  return result;
}
