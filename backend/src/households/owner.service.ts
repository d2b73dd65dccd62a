import type { Household, MemberAddress } from '@family-ledger/core';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../auth/caller';
import { IdentitiesService } from '../auth/identities.service';
import { MemberLedgers } from '../ledger/member-ledgers';
import { currentMember, currentMembers, ownedHousehold, setConfirmed } from './membership';

@Injectable()
export class OwnerService {
  constructor(
    private readonly ledgers: MemberLedgers,
    private readonly identities: IdentitiesService,
  ) {}

  /** Anyone can type any name, so the owner tells members apart by these. */
  async addresses(caller: Caller): Promise<MemberAddress[]> {
    const members = await this.ledgers.read(caller, async (ledger) => {
      await ownedHousehold(ledger, caller);
      return currentMembers(ledger);
    });
    return Promise.all(members.map(async ({ id }) => ({ user_id: id, email: await this.identities.emailOf(id) })));
  }

  handOver(caller: Caller, userId: string): Promise<Household> {
    return this.ledgers.write(caller, async (ledger) => {
      const household = await ownedHousehold(ledger, caller);
      if (userId === caller.userId) return household;
      // After a restore only the owner confirms members, so an owner must not be waiting for that.
      const successor = await setConfirmed(ledger, await currentMember(ledger, userId), true);
      ledger.edit('member', successor, { role: 'owner' });
      ledger.edit('member', await currentMember(ledger, caller.userId), { role: 'member' });
      return ledger.edit('household', household, { owner_id: userId });
    });
  }
}
