import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { IdentitiesService } from '../auth/identities.service';
import { users } from '../auth/auth.schema';
import type { Caller } from '../auth/caller';
import { InviteCodes } from '../households/invite-codes';
import { checkMayLeave, leave, type Leaver } from '../households/membership';
import type { Ledger } from '../ledger/ledger';
import { checkNamedHousehold } from '../ledger/named-household';
import { SystemLedgers } from '../ledger/system-ledgers';

export interface Profile {
  user_id: string;
  email: string | null;
  household_id: string | null;
}

@Injectable()
export class MeService {
  constructor(
    private readonly identities: IdentitiesService,
    private readonly ledgers: SystemLedgers,
    private readonly codes: InviteCodes,
  ) {}

  async profile({ userId }: Caller): Promise<Profile> {
    const [email, [standing]] = await Promise.all([this.identities.emailOf(userId), this.ledgers.standings([userId])]);
    return { user_id: userId, email, household_id: standing?.householdId ?? null };
  }

  async deleteAccount(caller: Leaver): Promise<void> {
    // Apple's grant cannot be given back, so a deletion that will be refused is refused first.
    await this.ledgers.forUser(caller, async (tx, householdId) => {
      checkNamedHousehold(caller, householdId);
      if (householdId) await this.ledgers.write(tx, householdId, (ledger) => checkMayLeave(ledger, caller));
    });
    await this.identities.revokeSignIns(caller.userId);
    await this.ledgers.forUser(caller, async (tx, householdId) => {
      checkNamedHousehold(caller, householdId);
      for (const id of await this.ledgers.householdsKnowing(tx, caller))
        await this.ledgers.write(tx, id, (ledger) => leaveNameless(ledger, caller, this.codes));
      await tx.delete(users).where(eq(users.id, caller.userId));
    });
  }
}

async function leaveNameless(ledger: Ledger, caller: Leaver, codes: InviteCodes): Promise<void> {
  await leave(ledger, caller, codes);
  const member = await ledger.find('member', caller.userId);
  if (member?.role === 'member') ledger.edit('member', member, { display_name: null });
}
