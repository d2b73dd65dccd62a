import type { Member } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../auth/caller';
import { ApiError } from '../common/api-error';
import { MemberLedgers, noHousehold } from '../ledger/member-ledgers';
import { checkNamedHousehold } from '../ledger/named-household';
import { SystemLedgers } from '../ledger/system-ledgers';
import { InviteCodes } from './invite-codes';
import { currentMember, dismiss, leave, type Leaver, ownedHousehold, setConfirmed } from './membership';

@Injectable()
export class MembersService {
  constructor(
    private readonly ledgers: MemberLedgers,
    private readonly system: SystemLedgers,
    private readonly codes: InviteCodes,
  ) {}

  rename(caller: Caller, userId: string, display_name: string): Promise<Member> {
    return this.ledgers.write(caller, async (ledger) => {
      if (userId !== caller.userId) throw new ApiError(403, 'forbidden', 'Members change only their own name.');
      return ledger.edit('member', await currentMember(ledger, userId), { display_name });
    });
  }

  confirm(caller: Caller, userId: string): Promise<Member> {
    return this.ledgers.write(caller, async (ledger) => {
      await ownedHousehold(ledger, caller);
      return setConfirmed(ledger, await currentMember(ledger, userId), true);
    });
  }

  remove(caller: Leaver, userId: string): Promise<void> {
    if (userId === caller.userId) return this.leave(caller);
    return this.ledgers.write(caller, async (ledger) => {
      await ownedHousehold(ledger, caller);
      await dismiss(ledger, await currentMember(ledger, userId), this.codes);
    });
  }

  /** A member who awaits confirmation may read nothing, and may still leave. */
  private leave(caller: Leaver): Promise<void> {
    return this.system.forUser(caller, async (tx, householdId) => {
      if (!householdId) throw noHousehold();
      checkNamedHousehold(caller, householdId);
      await this.system.write(tx, householdId, (ledger) => leave(ledger, caller, this.codes));
    });
  }
}
