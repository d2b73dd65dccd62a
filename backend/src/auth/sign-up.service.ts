import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../common/api-error';
import { Settings } from '../config/settings';
import type { Db } from '../database/connection';
import { Database } from '../database/database';
import { InviteCodes } from '../households/invite-codes';
import { ledgers } from '../ledger/ledger.schema';
import { SystemLedgers } from '../ledger/system-ledgers';
import { users } from './auth.schema';

/** Decides who may get an account. */
@Injectable()
export class SignUpService {
  constructor(
    private readonly settings: Settings,
    private readonly database: Database,
    private readonly codes: InviteCodes,
    private readonly ledgers: SystemLedgers,
  ) {}

  /** Whether someone with no account may get one. The answer does not depend on who they are. */
  async welcomes(inviteCode?: string, db: Db = this.database.system): Promise<boolean> {
    if (this.settings.signUp === 'open') return true;
    if (inviteCode && (await db.$count(ledgers, eq(ledgers.inviteHash, this.codes.hash(inviteCode)))) > 0) return true;
    return (await db.select({ id: users.id }).from(users).limit(1)).length === 0;
  }

  /** Runs `create` if a newcomer is welcome. Newcomers take turns, so that only one can be the first account. */
  admit<T>(inviteCode: string | undefined, create: (tx: Db) => Promise<T>): Promise<T> {
    return this.database.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext('sign-up'))`);
      if (!(await this.welcomes(inviteCode, tx)))
        throw new ApiError(403, 'invitation_needed', 'A new account on this server needs a current invitation.');
      return create(tx);
    });
  }

  async invitingHousehold(inviteCode: string): Promise<{ name: string }> {
    const household = await this.database.transaction((tx) =>
      this.ledgers.writeByInvite(tx, this.codes.hash(inviteCode), (ledger) => ledger.household()),
    );
    if (!household) throw new ApiError(404, 'invite_not_found', 'No household has this invite code.');
    return { name: household.name };
  }
}
