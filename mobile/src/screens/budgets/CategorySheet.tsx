import { Category, foldText, havingSeen } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, closeUnlessEdited, confirm, FormTextField, Sheet, useCommit, useEntityForm } from '@/components';
import { useRunningRuleNames } from '@/features/recurring';
import { useBudgets, useHomeCurrency, useRowsById, useThisMonth, type Written } from '@/hooks';
import { useFormat } from '@/i18n';
import { clearedBudgets } from './archiving';
import { namesakeOf, renaming } from './category-names';
import { CategoryLook } from './CategoryLook';

/** Adds the category if the ledger does not have it yet. */
export function CategorySheet({ category: given, onClose }: { category: Category; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = useRowsById('category');
  const budgets = useBudgets();
  const home = useHomeCurrency();
  const thisMonth = useThisMonth();
  const commit = useCommit();
  const rules = useRunningRuleNames('category_id', given.id);
  const stored = categories.get(given.id);
  const category = stored ?? given;
  const shown = { ...category, name: format.categoryName(category) };
  const { control, handleSubmit, formState, setError, ...form } = useEntityForm(Category, shown);
  const opened = havingSeen(form.opened, stored, 'archived');

  async function write(rows: Written[], message?: string) {
    if (await commit(rows, message)) onClose();
  }

  function takenMessage(name: string): string | undefined {
    const namesake = namesakeOf(category, name, [...categories.values()]);
    if (!namesake) return undefined;
    const known = format.categoryName(namesake);
    return foldText(known) === foldText(name)
      ? t('budgets.categories.taken')
      : t('budgets.categories.takenAbroad', { name: known });
  }

  const save = (archived: boolean) =>
    handleSubmit(async ({ icon, color, name: typed }) => {
      const name = typed.trim();
      const renamed = name !== opened.name;
      const taken = renamed && takenMessage(name);
      if (taken) return setError('name', { type: 'text', message: taken });
      const row = { ...opened, icon, color, archived, ...(renamed && renaming(category, name, format)) };
      if (!archived || category.archived) return write([{ entity: 'category', row, opened }]);
      const agreed = await confirm({
        title: t('budgets.categories.archiveTitle', { name }),
        message: [
          t('budgets.categories.archiveMessage'),
          rules.length > 0 && t('budgets.categories.archiveRules', { names: rules.join(', ') }),
        ]
          .filter(Boolean)
          .join('\n\n'),
        confirmLabel: t('common.archive'),
        danger: true,
      });
      if (agreed)
        await write(
          [{ entity: 'category', row, opened }, ...clearedBudgets(row, budgets, thisMonth, home)],
          t('common.archived'),
        );
    });

  const footer = (
    <View className="flex-row gap-2.5">
      {stored && (
        <Button
          variant={category.archived ? 'secondary' : 'danger'}
          label={t(category.archived ? 'common.restore' : 'common.archive')}
          testID="category-archive"
          onPress={save(!category.archived)}
          className="flex-1"
        />
      )}
      <Button label={t('common.save')} testID="category-save" onPress={save(category.archived)} className="flex-1" />
    </View>
  );
  return (
    <Sheet
      title={t(stored ? 'budgets.categories.edit' : 'budgets.categories.add')}
      onClose={closeUnlessEdited(formState.isDirty, onClose)}
      footer={footer}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        testID="category-name"
        autoFocus={!stored}
      />
      <CategoryLook control={control} />
    </Sheet>
  );
}
