import type { Category, Currency, Member } from '@family-ledger/core';
import type { TFunction } from 'i18next';

import type { Language } from '../languages';
import { errors } from '../locales/en/errors';

const isKnownError = (code: string): code is keyof typeof errors => Object.hasOwn(errors, code);

export function nameFormats(language: Language, t: TFunction) {
  // One look-up for the whole language, because every row of a list asks for its category's name.
  const defaultCategoryNames = t('categories.defaults', { returnObjects: true });
  const collator = new Intl.Collator(language, { numeric: true });

  return {
    currencyName: (currency: Currency): string => t(`currencies.${currency}`),
    categoryName(category: Pick<Category, 'name' | 'translation_key'> | null | undefined): string {
      if (!category) return t('common.uncategorized');
      return category.translation_key ? defaultCategoryNames[category.translation_key] : category.name;
    },
    memberName(member: Pick<Member, 'display_name' | 'deleted_at'> | null | undefined): string {
      if (!member?.display_name) return t('common.formerMember');
      return member.deleted_at ? t('common.formerMemberNamed', { name: member.display_name }) : member.display_name;
    },
    compareNames: (a: string, b: string): number => collator.compare(a, b),
    /** The sentence for a validation or API code. A code from a newer backend gets the general one. */
    error: (code: string | null | undefined): string => t(`errors.${code && isKnownError(code) ? code : 'internal'}`),
  };
}
