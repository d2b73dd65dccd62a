import {
  departureEdit,
  type Household,
  isFull,
  isLive,
  MAX_MEMBERS,
  mayLeave,
  type Member,
  newMember,
  rulesToStop,
  toTimestamp,
} from '@family-ledger/core';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { ApiError } from '../common/api-error';
import type { Ledger } from '../ledger/ledger';
import { memberships } from '../ledger/ledger.schema';
import { householdChanged } from '../ledger/named-household';
import type { InviteCodes } from './invite-codes';

// A member is two rows, which change together here: one that the household reads, and one that grants access.

const accessOf = (member: Member) =>
  and(eq(memberships.householdId, member.household_id), eq(memberships.userId, member.id));

export async function ownedHousehold(ledger: Ledger, { userId }: Caller): Promise<Household> {
  const household = await ledger.household();
  if (household.owner_id !== userId) throw new ApiError(403, 'owner_only', "Only the household's owner may do this.");
  return household;
}

export const currentMembers = async (ledger: Ledger): Promise<Member[]> => (await ledger.all('member')).filter(isLive);

export async function currentMember(ledger: Ledger, userId: string): Promise<Member> {
  const member = (await currentMembers(ledger)).find(({ id }) => id === userId);
  if (!member) throw new ApiError(404, 'not_found', 'The household has no such member.');
  return member;
}

export async function admit(ledger: Ledger, { userId }: Caller, display_name: string): Promise<void> {
  const others = await currentMembers(ledger);
  if (isFull(others)) throw new ApiError(409, 'household_full', `A household has at most ${MAX_MEMBERS} members.`);
  const row = newMember(await ledger.household(), others, { user_id: userId, display_name }, toTimestamp(Date.now()));
  ledger.put({ entity: 'member', row });
  await ledger.tables.tx.insert(memberships).values({ userId, householdId: ledger.id });
}

export async function setConfirmed(ledger: Ledger, member: Member, confirmed: boolean): Promise<Member> {
  await ledger.tables.tx.update(memberships).set({ confirmed }).where(accessOf(member));
  return ledger.edit('member', member, { awaiting_confirmation: !confirmed });
}

/** Their entries stay, their recurring rules stop, and the invite code that they know stops working. */
export async function dismiss(ledger: Ledger, member: Member, codes: InviteCodes): Promise<void> {
  ledger.edit('member', member, departureEdit(toTimestamp(Date.now())));
  for (const rule of rulesToStop(await ledger.all('recurring_rule'), member.id))
    ledger.edit('recurring_rule', rule, { active: false });
  await codes.replace(ledger);
  await ledger.tables.tx.delete(memberships).where(accessOf(member));
}

/** Someone who is leaving. With `keepHousehold` they were not warned that the household would go with them. */
export interface Leaver extends Caller {
  keepHousehold: boolean;
}

export async function checkMayLeave(ledger: Ledger, leaver: Leaver): Promise<void> {
  const household = await ledger.household();
  if (!mayLeave(household, await currentMembers(ledger), leaver.userId))
    throw new ApiError(409, 'owner_has_members', 'The owner cannot leave while other members remain.');
  if (leaver.keepHousehold && household.owner_id === leaver.userId)
    throw householdChanged('You are its only member now, so the household would be deleted.');
}

/** When the owner leaves, who must be the last, the household is deleted for good. */
export async function leave(ledger: Ledger, caller: Leaver, codes: InviteCodes): Promise<void> {
  await checkMayLeave(ledger, caller);
  const member = await ledger.find('member', caller.userId);
  if (member?.role === 'owner') await ledger.tables.erase();
  else if (member && isLive(member)) await dismiss(ledger, member, codes);
}
