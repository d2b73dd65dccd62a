import {
  type EntryFilter,
  Budget,
  budgetKeptAfter,
  type BudgetLine,
  budgetRow,
  fromMinor,
  laterBudgets,
  type Month,
} from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  CategoryDisc,
  closeUnlessEdited,
  FormAmountField,
  RowGroup,
  SettingsRow,
  Sheet,
  useCommit,
  useEntityForm,
} from '@/components';
import { useBudgets, useHomeCurrency, useNow, useRowWithDeleted, type Written } from '@/hooks';
import { useFormat } from '@/i18n';
import { useLaterBudgets } from './use-later-budgets';

interface BudgetSheetProps {
  /** Narrows the Ledger to what counts in budgets. */
  scope: EntryFilter | undefined;
  line: BudgetLine;
  month: Month;
  onClose: () => void;
}

export function BudgetSheet({ line: { category, spent, allowance }, month, scope, onClose }: BudgetSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const home = useHomeCurrency();
  // What is typed stays in the currency that the sheet opened with, and the backend converts it.
  const [typedIn] = useState(home);
  const now = useNow();
  const commit = useCommit();
  const rowFor = (amount: string | null) => ({ ...budgetRow(category, month, amount, typedIn), updated_at: now() });
  const {
    control,
    handleSubmit,
    formState,
    opened: blank,
  } = useEntityForm(Budget, rowFor(allowance ? fromMinor(allowance.limit, home) : ''));
  const [opened] = useState(useRowWithDeleted('budget', blank.id) ?? { ...blank, amount: '' });
  const since = { month: format.month(month) };

  const budgets = useBudgets();
  const askAboutLater = useLaterBudgets(category, month);

  async function write(amount: string | null) {
    const dropped = await askAboutLater(amount);
    if (!dropped) return;
    const others = [
      ...budgetKeptAfter(budgets, category, month, home),
      ...dropped.map((row) => ({ ...row, deleted_at: now() })),
    ];
    const rows = others.map((row): Written => ({ entity: 'budget', row }));
    const resumes =
      dropped.length === 0 && (category.archived || laterBudgets(budgets, category, month, null).length > 0);
    const cleared = t(resumes ? 'budgets.clearedUntilNext' : 'budgets.cleared', since);
    if (
      await commit([{ entity: 'budget', row: rowFor(amount), opened }, ...rows], amount === null ? cleared : undefined)
    )
      onClose();
  }
  const save = handleSubmit(({ amount }) => (formState.isDirty ? write(amount) : onClose()));
  const openEntries = closeUnlessEdited(formState.isDirty, () => {
    onClose();
    navigation.navigate('Tabs', {
      screen: 'Ledger',
      params: { month, type: 'expense', category_id: category.id, ...scope },
    });
  });

  const footer = (
    <View className="flex-row gap-2.5">
      {allowance && (
        <Button
          variant="danger"
          label={t('budgets.clear')}
          testID="budget-clear"
          className="flex-1 px-2"
          onPress={() => write(null)}
        />
      )}
      <Button label={t('common.save')} testID="budget-save" className="flex-1" onPress={save} />
    </View>
  );
  return (
    <Sheet
      title={format.categoryName(category)}
      onClose={closeUnlessEdited(formState.isDirty, onClose)}
      footer={footer}
    >
      <FormAmountField
        control={control}
        name="amount"
        kind="budget"
        currency={typedIn}
        label={t('budgets.amount')}
        hint={t(category.archived ? 'budgets.thisMonthOnly' : 'budgets.carries', since)}
        testID="budget-amount"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void save()}
      />
      <RowGroup>
        <SettingsRow
          leading={<CategoryDisc category={category} size={32} />}
          label={format.money(spent.amount, home)}
          detail={t('budgets.seeEntries', since)}
          testID="budget-entries"
          onPress={openEntries}
        />
      </RowGroup>
    </Sheet>
  );
}
