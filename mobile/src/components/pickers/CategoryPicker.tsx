import { DEFAULT_CATEGORIES, type Category, type CategoryKind } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useFormat, type Format } from '@/i18n';
import { CategoryDisc } from '../base/CategoryDisc';
import { GridPicker } from './GridPicker';
import type { PickerProps } from './OptionPicker';

const rankOf = ({ translation_key }: Category) => {
  const rank = DEFAULT_CATEGORIES.findIndex((category) => category.translation_key === translation_key);
  return rank < 0 ? DEFAULT_CATEGORIES.length : rank;
};

/** The default categories in their usual order, then the household's own by name. */
export const inDisplayOrder = (categories: readonly Category[], format: Format): Category[] =>
  [...categories].sort((a, b) => rankOf(a) - rankOf(b) || format.compareNames(a.name, b.name));

interface CategoryPickerProps extends PickerProps<string | null> {
  categories: readonly Category[];
  kind?: CategoryKind;
  /** What choosing no category is called. */
  noneLabel?: string;
}

/** An archived category is offered only while it is the chosen one. */
export function CategoryPicker({ categories, kind, noneLabel, ...picker }: CategoryPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const offered = categories.filter(
    (category) => category.id === picker.value || (!category.archived && (!kind || category.kind === kind)),
  );
  const cells = inDisplayOrder(offered, format).map((category) => ({
    value: category.id,
    label: format.categoryName(category),
    picture: <CategoryDisc category={category} size={42} />,
  }));
  const none = {
    value: null,
    label: noneLabel ?? t('common.none'),
    picture: <CategoryDisc category={{ icon: 'dots-horizontal', color: 'gray' }} size={42} />,
  };
  return <GridPicker {...picker} title={picker.title ?? t('common.category')} cells={[...cells, none]} columns={4} />;
}
