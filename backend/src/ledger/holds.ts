import { and, eq, lt, sql } from 'drizzle-orm';
import { type Db, SKIP_FLUSH } from '../database/connection';
import { TryLater } from '../database/try-later';
import { announceStamp, upsertRecords } from './batches';
import { holds, stagedRows } from './ledger.schema';

export type Hold = typeof holds.$inferSelect;

/** Every step renews its hold. One that lapses belongs to a backend that has died. */
export const HOLD_EXPIRY = sql`now() + interval '60 seconds'`;

const thisHold = ({ householdId, id }: Pick<Hold, 'householdId' | 'id'>) =>
  and(eq(holds.householdId, householdId), eq(holds.id, id));

/** Lets a writer pass who has the household's hold, or who needs none because no one has it. Lock the ledger first. */
export function checkHold(hold: Pick<Hold, 'id'> | null | undefined, holdId: string | undefined): void {
  if (holdId === undefined && hold) throw new TryLater();
  if (holdId !== undefined && hold?.id !== holdId) throw new Error('Long work outlasted its hold.');
}

export async function renewHold(tx: Db, hold: Pick<Hold, 'householdId' | 'id'>, news: Partial<Hold>): Promise<void> {
  const renewed = await tx
    .update(holds)
    .set({ ...news, expiresAt: HOLD_EXPIRY })
    .where(thisHold(hold))
    .returning({ id: holds.id });
  checkHold(renewed[0], hold.id);
}

/** Takes over the holds that have lapsed, under new ids, so that a backend that was only paused cannot go on. */
export const takeLapsedHolds = (db: Db, { all = false } = {}): Promise<Hold[]> =>
  db
    .update(holds)
    .set({ id: sql`gen_random_uuid()`, expiresAt: HOLD_EXPIRY })
    .where(all ? undefined : lt(holds.expiresAt, sql`now()`))
    .returning();

/**
 * One step of ending long work: moves a batch of staged rows into the ledger if the work was decided, and otherwise
 * drops it. With none left, it ends the hold and gives true. Each step can be done by any backend, after any crash.
 */
export async function settleBatch(tx: Db, held: Pick<Hold, 'householdId' | 'id'>): Promise<boolean> {
  const { householdId } = held;
  const [hold] = await tx.update(holds).set({ expiresAt: HOLD_EXPIRY }).where(thisHold(held)).returning();
  if (!hold) return true;
  const [batch] = await tx
    .select({ firstStamp: stagedRows.firstStamp, entity: stagedRows.entity, rows: stagedRows.rows })
    .from(stagedRows)
    .where(eq(stagedRows.householdId, householdId))
    .orderBy(stagedRows.firstStamp)
    .limit(1);
  if (!batch) {
    await tx.delete(holds).where(thisHold(held));
    if (hold.decidedStamp !== null) await announceStamp(tx, householdId, hold.decidedStamp, hold.addedRows);
    return true;
  }

  await tx.execute(SKIP_FLUSH);
  const thisBatch = and(eq(stagedRows.householdId, householdId), eq(stagedRows.firstStamp, batch.firstStamp));
  if (hold.decidedStamp !== null) {
    const added = await upsertRecords(tx, batch.entity, sql`(select records from ${stagedRows} where ${thisBatch})`);
    await renewHold(tx, held, { done: hold.done + batch.rows, addedRows: hold.addedRows + added });
  }
  await tx.delete(stagedRows).where(thisBatch);
  return false;
}
