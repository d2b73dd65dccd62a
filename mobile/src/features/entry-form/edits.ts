import type { EntryKind, EntryType } from '@family-ledger/core';

import type { Choices } from './draft';

/** A refund takes an expense's categories. */
export const categoryKindOf = (kind: EntryKind): EntryType => (kind === 'refund' ? 'expense' : kind);

/** What a member has set on the form. A category belongs to one type, so each type keeps its own. */
export interface Edits extends Partial<Omit<Choices, 'categoryId'>> {
  categories?: Partial<Record<EntryType, string | null>>;
}

export function withChoices(edits: Edits, { categoryId, ...chosen }: Partial<Choices>, firstType: EntryKind): Edits {
  const next = { ...edits, ...chosen };
  if (categoryId === undefined) return next;
  return { ...next, categories: { ...edits.categories, [categoryKindOf(next.type ?? firstType)]: categoryId } };
}

/** Lays the edits over what the form holds without them. */
export function editedChoices(untouched: Choices, { categories, ...edits }: Edits): Choices {
  const categoryId = categories?.[categoryKindOf(edits.type ?? untouched.type)];
  return { ...untouched, ...edits, ...(categoryId !== undefined && { categoryId }) };
}
