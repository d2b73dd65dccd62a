import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { eq, type SQL, sql } from 'drizzle-orm';
import { users } from '../auth/auth.schema';
import type { Caller } from '../auth/caller';
import { ApiError } from '../common/api-error';
import type { Db } from '../database/connection';
import { Database } from '../database/database';
import { Keyring } from '../database/keyring';
import { StorageWatch } from '../health/storage-watch';
import { DamageReports } from './damage-reports';
import { checkHold } from './holds';
import { holds, ledgers, members, memberships, transactions } from './ledger.schema';
import { type LedgerWork, runOnLedger } from './open-ledger';

/**
 * The one path to ledgers that passes row-level security. It serves those who are not, or no longer, in a household
 * (creating, joining, leaving), and the backend's own work (filling, restoring, watching for changes).
 */
@Injectable()
export class SystemLedgers {
  private findStandings?: ReturnType<SystemLedgers['prepareFindStandings']>;

  constructor(
    private readonly database: Database,
    private readonly keyring: Keyring,
    private readonly storage: StorageWatch,
    private readonly damage: DamageReports,
  ) {}

  /** A transaction in which nothing else creates, joins, leaves or deletes for this user. */
  forUser<T>({ userId }: Caller, work: (tx: Db, householdId: string | undefined) => Promise<T>): Promise<T> {
    return this.database.transaction(async (tx) => {
      const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
      if (!user) throw new ApiError(401, 'unauthorized', 'The account has been deleted.');
      const [membership] = await tx.select().from(memberships).where(eq(memberships.userId, userId));
      return work(tx, membership?.householdId);
    });
  }

  async create<T>(tx: Db, work: LedgerWork<T>): Promise<T> {
    this.storage.checkRoom();
    const householdId = randomUUID();
    const head = {
      householdId,
      wrappedKey: this.keyring.wrapper.wrap(householdId),
      inviteHash: null,
      stamp: 0,
      rowCount: 0,
      damaged: [],
    };
    await tx.insert(ledgers).values(head);
    return runOnLedger(tx, this.keyring, head, work);
  }

  /** Holds the household's lock, and stores what `work` wrote. Undefined when there is no such household. */
  write<T>(tx: Db, householdId: string, work: LedgerWork<T>, holdId?: string): Promise<T | undefined> {
    return this.writeWhere(tx, eq(ledgers.householdId, householdId), work, holdId);
  }

  writeByInvite<T>(tx: Db, inviteHash: string, work: LedgerWork<T>): Promise<T | undefined> {
    return this.writeWhere(tx, eq(ledgers.inviteHash, inviteHash), work);
  }

  /** Where the user is or ever was a member, in the order to lock them in. */
  async householdsKnowing(tx: Db, { userId }: Caller): Promise<string[]> {
    const rows = await tx.select({ id: members.householdId }).from(members).where(eq(members.id, userId));
    return rows.map(({ id }) => id).sort();
  }

  async householdIds(): Promise<string[]> {
    const rows = await this.database.system.select({ id: ledgers.householdId }).from(ledgers);
    return rows.map(({ id }) => id);
  }

  async householdsWithPending(): Promise<string[]> {
    const rows = await this.database.system
      .selectDistinct({ id: transactions.householdId })
      .from(transactions)
      .where(sql`pending`);
    return rows.map(({ id }) => id);
  }

  /** For each of these users who has a household: which, and its latest stamp. Every held poll asks, so it is prepared. */
  standings(userIds: string[]) {
    this.findStandings ??= this.prepareFindStandings();
    return this.findStandings.execute({ userIds });
  }

  private prepareFindStandings() {
    const { userId, householdId, confirmed } = memberships;
    return this.database.system
      .select({ userId, householdId, confirmed, stamp: ledgers.stamp })
      .from(memberships)
      .innerJoin(ledgers, eq(ledgers.householdId, householdId))
      .where(sql`${userId} = any(${sql.placeholder('userIds')}::uuid[])`)
      .prepare('find_standings');
  }

  private async writeWhere<T>(tx: Db, condition: SQL, work: LedgerWork<T>, holdId?: string): Promise<T | undefined> {
    const [head] = await tx.select().from(ledgers).where(condition).for('update');
    if (!head) return undefined;
    const [hold] = await tx.select({ id: holds.id }).from(holds).where(eq(holds.householdId, head.householdId));
    checkHold(hold, holdId);
    return runOnLedger(tx, this.keyring, head, this.damage.watching(work));
  }
}
