import type { Timestamp } from '../calendar/timestamps';
import { type Household, type Member, TONES } from '../entities/household';
import { isLive } from '../entities/ledger-row';
import type { RecurringRule } from '../entities/recurring-rule';

export const MAX_MEMBERS = 20;

/** `members` may hold former members too, here and below. */
export const isFull = (members: Member[]): boolean => members.filter(isLive).length >= MAX_MEMBERS;

/** The row of someone who joins now, in the first colour that no current member has. */
export function newMember(
  household: Household,
  members: Member[],
  { user_id, display_name }: Pick<Member, 'user_id' | 'display_name'>,
  now: Timestamp,
): Member {
  const others = members.filter(isLive);
  const isFree = (tone: string) => others.every(({ color }) => color !== tone);
  return {
    id: user_id,
    user_id,
    household_id: household.id,
    updated_at: now,
    deleted_at: null,
    display_name,
    color: TONES.find(isFree) ?? TONES[others.length % TONES.length] ?? 'gray',
    role: household.owner_id === user_id ? 'owner' : 'member',
    joined_at: now,
    awaiting_confirmation: false,
  };
}

/** The owner leaves last. */
export const mayLeave = (household: Household, members: Member[], userId: string): boolean =>
  household.owner_id !== userId || members.filter(isLive).length <= 1;

/** The edit that makes someone a former member. */
export const departureEdit = (now: Timestamp): Partial<Member> => ({ deleted_at: now, awaiting_confirmation: false });

/** The recurring rules that stop when this member goes. */
export const rulesToStop = (rules: RecurringRule[], userId: string): RecurringRule[] =>
  rules.filter((rule) => rule.member_id === userId && rule.active && isLive(rule));
