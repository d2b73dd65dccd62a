import {
  type FieldError,
  friendKey,
  MOST_FRIENDS,
  type Owed,
  parseAmount,
  sumOf,
  toMinor,
  type Transaction,
} from '@family-ledger/core';

/** The friends sheet as it is typed. */
export interface FriendsDraft {
  friends: { name: string; typed: string }[];
  ours: number;
  even: boolean;
}

export const friendsDraftOf = (owed: Owed | null): FriendsDraft => ({
  friends: owed?.friends.map(({ name, amount }) => ({ name, typed: amount ?? '' })) ?? [],
  ours: owed?.ours ?? 1,
  even: owed?.friends.every(({ amount }) => amount === null) ?? true,
});

export const hasFriend = ({ friends }: FriendsDraft, name: string): boolean =>
  friends.some((friend) => friendKey(friend.name) === friendKey(name));

export function withFriend(draft: FriendsDraft, name: string): FriendsDraft {
  if (name === '' || hasFriend(draft, name) || draft.friends.length >= MOST_FRIENDS) return draft;
  return { ...draft, friends: [...draft.friends, { name, typed: '' }] };
}

interface Read {
  owed: Owed | null;
  /** One for each friend. */
  errors: (FieldError | undefined)[];
  tooMuch: boolean;
}

/** An entry whose amount is still to be keyed in takes any parts. */
export function readFriends({ friends, ours, even }: FriendsDraft, { amount, currency }: Transaction): Read {
  const parsed = friends.map(({ typed }) => (even ? undefined : parseAmount(typed, currency)));
  const parts = sumOf(parsed, (part) => toMinor(part?.value ?? '0', currency));
  const total = toMinor(amount, currency);
  const named = friends.map(({ name }, index) => ({ name, amount: parsed[index]?.value ?? null }));
  return {
    owed: named.length > 0 ? { friends: named, ours } : null,
    errors: parsed.map((part) => part?.error),
    tooMuch: total > 0n && parts > total,
  };
}
