import type { KeyObject } from 'node:crypto';
import { giveWay } from '../common/give-way';
import { KeyWrapper, SYSTEM_KEY } from '../database/keyring';
import { unseal } from '../database/sealing';
import { RowSeal } from '../ledger/row-seal';
import { type Contents, ENTITY_OF_TABLE } from './backed-up-tables';
import type { Chunk, ChunkSource } from './chunks';

/** A sealed value that does not open. */
export interface Damage {
  /** Null for an account. */
  household: string | null;
  table: string;
  id: string;
}

export interface Findings extends Contents {
  /** Ledger rows of every kind. */
  rows: number;
  damaged: Damage[];
}

interface StoredRecord {
  household_id: string;
  id: string;
  sealed: string;
  wrapped_key: string;
  sealed_email: string | null;
  email_hash: string;
  sealed_apple_token: string | null;
  apple_hash: string;
}

function attempt<T>(open: () => T): T | undefined {
  try {
    return open();
  } catch {
    return undefined;
  }
}

/** Opens every sealed value in the chunks of a database or a backup. */
class Inspection {
  readonly findings: Findings = { households: 0, entries: 0, rows: 0, damaged: [] };
  private readonly wrapper: KeyWrapper;
  private readonly seals = new Map<string, RowSeal>();
  private systemKey?: KeyObject;

  constructor(masterKey: Buffer) {
    this.wrapper = new KeyWrapper(masterKey);
  }

  async take({ table, records }: Chunk): Promise<void> {
    await giveWay();
    for (const record of JSON.parse(records) as StoredRecord[]) {
      if (this.opens(table, record)) continue;
      const household = record.household_id ?? null;
      this.findings.damaged.push({ household, table, id: record.id ?? household });
    }
  }

  private opens(table: string, record: StoredRecord): boolean {
    if (table === 'installation') this.systemKey = this.wrapper.unwrap(SYSTEM_KEY, record.wrapped_key);
    if (table === 'users') return this.opensAccount(record);
    if (table === 'ledgers') return this.opensKey(record);
    const entity = ENTITY_OF_TABLE.get(table);
    if (!entity) return true;
    this.findings.rows++;
    if (entity === 'transaction') this.findings.entries++;
    const seal = this.seals.get(record.household_id);
    // A household whose key is damaged is reported once, and not for each row.
    return !seal || seal.open({ entity, ...record }) !== undefined;
  }

  private opensKey({ household_id, wrapped_key }: StoredRecord): boolean {
    this.findings.households++;
    const key = attempt(() => this.wrapper.unwrap(household_id, wrapped_key));
    if (key) this.seals.set(household_id, new RowSeal(household_id, key));
    return key !== undefined;
  }

  private opensAccount(user: StoredRecord): boolean {
    const opens = (sealed: string | null, context: string) =>
      sealed === null || attempt(() => this.systemKey && unseal(this.systemKey, sealed, context)) !== undefined;
    return opens(user.sealed_email, user.email_hash) && opens(user.sealed_apple_token, user.apple_hash);
  }
}

export async function inspect(source: ChunkSource, masterKey: Buffer): Promise<Findings> {
  const inspection = new Inspection(masterKey);
  await source((chunk) => inspection.take(chunk));
  return inspection.findings;
}
