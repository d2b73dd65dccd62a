import type { EntryType } from '@family-ledger/core';

import type { Choices } from './draft';

/** What a member has set on the form. A category belongs to one type, so each type keeps its own. */
export interface Edits extends Partial<Omit<Choices, 'categoryId'>> {
  categories?: Partial<Record<EntryType, string | null>>;
}

export function withChoices(edits: Edits, { categoryId, ...chosen }: Partial<Choices>, firstType: EntryType): Edits {
  const next = { ...edits, ...chosen };
  if (categoryId === undefined) return next;
  return { ...next, categories: { ...edits.categories, [next.type ?? firstType]: categoryId } };
}

/** Lays the edits over what the form holds without them. */
export function editedChoices(untouched: Choices, { categories, ...edits }: Edits): Choices {
  const categoryId = categories?.[edits.type ?? untouched.type];
  return { ...untouched, ...edits, ...(categoryId !== undefined && { categoryId }) };
}
