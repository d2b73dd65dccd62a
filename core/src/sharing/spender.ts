import type { Transaction } from '../entities/transaction';

type People = Pick<Transaction, 'member_id' | 'typed_by'>;

export const typistOf = (entry: People): string => entry.typed_by ?? entry.member_id;

/** Names another member as the spender. Who typed the entry stays as it was. */
export function withSpender<Entry extends People>(entry: Entry, memberId: string): Entry {
  const typist = typistOf(entry);
  return { ...entry, member_id: memberId, typed_by: typist === memberId ? null : typist };
}

/** It is a settlement, or a friend has a part in it. */
export const isBetweenPeople = ({ settlement, owed }: Transaction): boolean => Boolean(settlement ?? owed);
