import { createHash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { rowsOf } from '../database/connection';
import { isAnyOf, type LedgerTables } from '../ledger/ledger-tables';
import { appliedChanges } from '../ledger/ledger.schema';

type Fingerprint = (changeId: string) => string;

/** A change's id may be any text, and counts for its sender alone. What is kept is a hash the size of a UUID. */
const fingerprintFor =
  (userId: string): Fingerprint =>
  (changeId) =>
    createHash('sha256').update(`${userId}/${changeId}`).digest('hex').slice(0, 32);

/** Which of a request's changes have been applied, so that one sent twice is applied once. */
export class AppliedChanges {
  private readonly added: string[] = [];

  private constructor(
    private readonly tables: LedgerTables,
    private readonly fingerprint: Fingerprint,
    private readonly applied: Set<string>,
  ) {}

  static async among(tables: LedgerTables, userId: string, changeIds: string[]): Promise<AppliedChanges> {
    const fingerprint = fingerprintFor(userId);
    const rows = await rowsOf<{ id: string }>(
      tables.tx,
      sql`select id from ${appliedChanges}
        where household_id = ${tables.householdId} and ${isAnyOf('id', changeIds.map(fingerprint))}`,
    );
    return new AppliedChanges(tables, fingerprint, new Set(rows.map(({ id }) => id.replaceAll('-', ''))));
  }

  has(changeId: string): boolean {
    return this.applied.has(this.fingerprint(changeId));
  }

  add(changeId: string): void {
    const id = this.fingerprint(changeId);
    this.applied.add(id);
    this.added.push(id);
  }

  async save(): Promise<void> {
    if (this.added.length === 0) return;
    const { tx, householdId } = this.tables;
    await tx.execute(
      sql`insert into ${appliedChanges} (household_id, id)
        select ${householdId}::uuid, unnest(${sql.param(this.added)}::uuid[])`,
    );
  }
}
