import { CATEGORY_KINDS, newRow, TONES, type Category, type CategoryKind } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CategoryDisc,
  EmptyState,
  FloatingButton,
  Header,
  inDisplayOrder,
  RowGroup,
  Screen,
  SectionTitle,
  Segmented,
  SettingsRow,
} from '@/components';
import { useCategories, useNewRow } from '@/hooks';
import { useFormat } from '@/i18n';
import { CategorySheet } from './CategorySheet';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const blank = useNewRow();
  const categories = useCategories();
  const [kind, setKind] = useState<CategoryKind>('expense');
  const [edited, setEdited] = useState<Category>();
  const shown = inDisplayOrder(categories, format).filter((category) => category.kind === kind);
  const inUse = shown.filter((row) => !row.archived);
  const archived = shown.filter((row) => row.archived);

  const add = () => setEdited(newRow('category', { ...blank(), kind, color: TONES[categories.length % TONES.length] }));
  const rows = (list: Category[]) => (
    <RowGroup>
      {list.map((category) => (
        <SettingsRow
          key={category.id}
          leading={<CategoryDisc category={category} />}
          label={format.categoryName(category)}
          testID="category-row"
          onPress={() => setEdited(category)}
        />
      ))}
    </RowGroup>
  );

  return (
    <Screen
      header={<Header back title={t('budgets.categories.title')} />}
      floating={<FloatingButton label={t('budgets.categories.add')} testID="category-add" onPress={add} />}
    >
      <Segmented
        label={t('common.type')}
        options={CATEGORY_KINDS.map((value) => ({ value, label: t(`common.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {inUse.length > 0 ? rows(inUse) : <EmptyState icon="pricetags-outline" message={t('budgets.categories.empty')} />}
      {archived.length > 0 && (
        <>
          <SectionTitle title={t('common.archived')} />
          {rows(archived)}
        </>
      )}
      {edited && <CategorySheet category={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
