import {
  type EntryFilter,
  filterRange,
  habitKey,
  isApproximate,
  isBetweenPeople,
  matcherFor,
  merchantKey,
  newestFirst,
  NONE,
  searchable,
  searchTerms,
  type Transaction,
  withoutAccents,
} from '@family-ledger/core';
import type { SqlValue } from './database';

/** The entries that meet every given condition. An empty query is the whole ledger. */
export interface EntryQuery extends EntryFilter {
  id?: string;
  installment_id?: string;
  /** The refunds that name their purchase. */
  linked?: true;
  approximate?: true;
  to_review?: true;
  /** Settlements, and expenses that a friend has a part in. */
  owing?: true;
  /** At least the latest entry for each `habitKey`: every merchant, and every card that a message has named. */
  habits?: true;
  /** By id, in the reader's language. `text` is also looked for in the names of an entry's category and card. */
  names?: Record<string, string>;
  /** Only this many of the newest. */
  limit?: number;
}

export function matcherOf(query: EntryQuery) {
  const { id, installment_id, linked, approximate, to_review, owing, habits, names, ...filter } = query;
  const matchesFilter = matcherFor(filter, names);
  return (entry: Transaction): boolean =>
    (!id || entry.id === id) &&
    (!installment_id || entry.installment_id === installment_id) &&
    (!linked || entry.refund_of !== null) &&
    (!approximate || isApproximate(entry)) &&
    (!to_review || entry.to_review) &&
    (!owing || isBetweenPeople(entry)) &&
    (!habits || habitKey(entry) !== null) &&
    matchesFilter(entry);
}

type Condition = [sql: string, ...params: SqlValue[]];

const LATEST_OF_EACH_HABIT = `(habit_key, day) IN
  (SELECT habit_key, max(day) FROM entries WHERE habit_key IS NOT NULL GROUP BY habit_key) AND habit_key IS NOT NULL`;

function termCondition(forms: string[], names: Record<string, string>): Condition {
  const ids = Object.keys(names).filter((id) => forms.some((form) => searchable(names[id] ?? '').includes(form)));
  const tests = [...forms.map(() => 'instr(search_text, ?)'), ...ids.map(() => '? IN (category_id, card_id)')];
  return [`(${tests.join(' OR ')})`, ...forms, ...ids];
}

/** Narrows a read to a superset of the query's entries; `matcherOf` has the last word. */
export function whereOf(query: EntryQuery): { where: string; params: SqlValue[] } {
  const range = filterRange(query);
  const given = (sql: string, value?: string): Condition[] => (value && value !== NONE ? [[sql, value]] : []);
  const conditions: Condition[] = [
    [query.approximate ? 'approximate = 1' : 'deleted_at IS NULL'],
    ...given('day >= ?', range?.from),
    ...given('day <= ?', range?.to),
    ...given('id = ?', query.id),
    ...given('trip_id = ?', query.trip_id),
    ...given('purchase_id = ?', query.installment_id),
    // A refund is stored as income, and selected with the expenses.
    ...given(query.type === 'expense' ? "type IN (?, 'income')" : 'type = ?', query.type),
    ...(query.linked ? [["refund_of > ''"] satisfies Condition] : []),
    ...(query.to_review ? [['to_review = 1'] satisfies Condition] : []),
    ...(query.owing ? [['owing = 1'] satisfies Condition] : []),
    ...(query.habits ? [[LATEST_OF_EACH_HABIT] satisfies Condition] : []),
    ...given('card_id = ?', query.card_id),
    ...given('category_id = ?', query.category_id),
    ...given('member_id = ?', query.member_id),
    ...given("instr(replace(search_text, ' ', ''), ?)", withoutAccents(merchantKey(query.merchant))),
    ...searchTerms(query.text).map((forms) => termCondition(forms, query.names ?? {})),
  ];
  return { where: conditions.map(([sql]) => sql).join(' AND '), params: conditions.flatMap(([, ...params]) => params) };
}

/** The new version of each entry that changed, and null for one that is gone. */
export type EntryPatch = ReadonlyMap<string, Transaction | null>;

/** The query's result after a patch. Untouched entries keep their identity, and so does an untouched list. */
export function patchEntries(entries: Transaction[], query: EntryQuery, patch: EntryPatch): Transaction[] {
  const matches = matcherOf(query);
  const added = [...patch.values()].filter((entry): entry is Transaction => entry !== null && matches(entry));
  const kept = entries.filter((entry) => !patch.has(entry.id));
  if (added.length === 0 && kept.length === entries.length) return entries;
  return kept.concat(added).sort(newestFirst);
}
