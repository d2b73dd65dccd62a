import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { ApiError } from '../common/api-error';
import type { Db } from '../database/connection';
import { Database } from '../database/database';
import { Keyring } from '../database/keyring';
import { TryLater } from '../database/try-later';
import { StorageWatch } from '../health/storage-watch';
import { DamageReports } from './damage-reports';
import { checkHold, type Hold } from './holds';
import { checkNamedHousehold } from './named-household';
import { type LedgerHead, type LedgerWork, runOnLedger } from './open-ledger';
import { holds, ledgers, MEMBER_ROLE, memberships } from './ledger.schema';

export const noHousehold = () => new ApiError(403, 'no_household', 'Create or join a household first.');

/** The way to a ledger for a request. Its transaction runs as the caller, under row-level security. */
@Injectable()
export class MemberLedgers {
  constructor(
    private readonly database: Database,
    private readonly keyring: Keyring,
    private readonly storage: StorageWatch,
    private readonly damage: DamageReports,
  ) {}

  read<T>(caller: Caller, work: LedgerWork<T>): Promise<T> {
    return this.as(caller, async (tx) => {
      const head = await this.headOf(tx, caller);
      // While long work moves its rows in, a reader would see only some of them.
      if (head.hold?.decidedStamp) throw new TryLater();
      return runOnLedger(tx, this.keyring, head, this.damage.watching(work));
    });
  }

  /** Holds the household's lock, and stores what `work` wrote. `holdId` is for the steps of long work. */
  write<T>(caller: Caller, work: LedgerWork<T>, holdId?: string): Promise<T> {
    return this.as(caller, async (tx) => {
      this.storage.checkRoom();
      // Membership is read once the lock is held, so a member who was removed while waiting for it is refused.
      await tx.execute(sql`select from ${ledgers} where household_id = (select caller_household()) for update`);
      const head = await this.headOf(tx, caller);
      checkHold(head.hold, holdId);
      return runOnLedger(tx, this.keyring, head, this.damage.watching(work));
    });
  }

  private as<T>({ userId }: Caller, work: (tx: Db) => Promise<T>): Promise<T> {
    return this.database.transaction(async (tx) => {
      await tx.execute(
        sql`select set_config('role', ${MEMBER_ROLE}, true), set_config('ledger.caller', ${userId}, true)`,
      );
      return work(tx);
    });
  }

  private async headOf(tx: Db, caller: Caller): Promise<LedgerHead & { hold: Hold | null }> {
    const [found] = await tx
      .select({ confirmed: memberships.confirmed, head: ledgers, hold: holds })
      .from(memberships)
      .leftJoin(ledgers, eq(ledgers.householdId, memberships.householdId))
      .leftJoin(holds, eq(holds.householdId, memberships.householdId))
      .where(eq(memberships.userId, caller.userId));
    checkNamedHousehold(caller, found?.head?.householdId);
    if (found && !found.confirmed)
      throw new ApiError(403, 'awaiting_confirmation', 'The ledger was restored. Its owner must confirm you first.');
    if (!found?.head) throw noHousehold();
    return { ...found.head, hold: found.hold };
  }
}
