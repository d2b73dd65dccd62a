import {
  type Category,
  DEFAULT_CATEGORIES,
  type DefaultCategoryKey,
  foldText,
  holdsRefunds,
} from '@family-ledger/core';

import type { Format } from '@/i18n';
import { categories as en } from '@/i18n/locales/en/categories';
import { categories as ja } from '@/i18n/locales/ja/categories';
import { categories as ko } from '@/i18n/locales/ko/categories';

const namesInEveryLanguage = (key: DefaultCategoryKey): string[] => [en, ko, ja].map(({ defaults }) => defaults[key]);

const siblingsOf = (category: Category, all: readonly Category[]) =>
  all.filter((other) => other.id !== category.id && other.kind === category.kind);

/** Another category of its kind that some member, in whichever language, reads under this name. */
export const namesakeOf = (category: Category, name: string, all: readonly Category[]): Category | undefined =>
  siblingsOf(category, all).find((other) => {
    const names = other.translation_key ? namesInEveryLanguage(other.translation_key) : [other.name];
    return names.some((each) => foldText(each) === foldText(name));
  });

/** What a new name sets. A default category's name, in the reader's language, brings its translations back. */
export function renaming(category: Category, name: string, format: Pick<Format, 'categoryName'>): Partial<Category> {
  const original = DEFAULT_CATEGORIES.find(
    (each) => each.kind === category.kind && foldText(format.categoryName(each)) === foldText(name),
  );
  if (!original || category.translation_key)
    return { name, translation_key: null, holds_refunds: holdsRefunds(category) };
  return { name: original.name, translation_key: original.translation_key };
}
