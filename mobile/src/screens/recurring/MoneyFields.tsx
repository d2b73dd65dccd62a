import { ENTRY_TYPES, type EntryType, type RecurringRule } from '@family-ledger/core';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CardPicker,
  CategoryDisc,
  CategoryPicker,
  CurrencySheet,
  FormAmountField,
  FormTextField,
  PickerField,
  Pill,
  Segmented,
  useField,
} from '@/components';
import { useCards, useCategories, useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';

/** What a rule enters each month. */
export function MoneyFields({ control }: { control: Control<RecurringRule> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const categories = useCategories();
  const cards = useCards();
  const type = useField({ control, name: 'type' });
  const currency = useField({ control, name: 'currency' });
  const categoryId = useField({ control, name: 'category_id' });
  const cardId = useField({ control, name: 'card_id' });
  const [pickingCurrency, setPickingCurrency] = useState(false);
  const category = categories.find(({ id }) => id === categoryId.value);
  const card = cards.find(({ id }) => id === cardId.value);
  const archivedHint = (row?: { archived: boolean }) => (row?.archived ? t('common.archived') : undefined);
  const kind = type.value === 'transfer' ? undefined : type.value;

  function chooseType(next: EntryType) {
    type.onChange(next);
    if (category && category.kind !== next) categoryId.onChange(null);
    if (next === 'income') cardId.onChange(null);
  }

  return (
    <>
      <Segmented
        label={t('common.type')}
        options={ENTRY_TYPES.map((value) => ({ value, label: t(`common.${value}`), testID: `rule-${value}` }))}
        value={type.value}
        onChange={chooseType}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('recurring.namePlaceholder')}
        testID="rule-name"
      />
      <FormAmountField
        control={control}
        name="amount"
        currency={currency.value}
        label={t('common.amount')}
        testID="rule-amount"
        trailing={
          <Pill
            label={currency.value}
            aria-label={`${t('common.currency')}, ${currency.value}`}
            trailingIcon="chevron-down"
            testID="rule-currency"
            className="-mr-2"
            onPress={() => setPickingCurrency(true)}
          />
        }
      />
      {pickingCurrency && (
        <CurrencySheet
          pinned={[home]}
          value={currency.value}
          onPick={currency.onChange}
          onClose={() => setPickingCurrency(false)}
        />
      )}
      {kind && (
        <PickerField
          label={t('common.category')}
          value={category && format.categoryName(category)}
          placeholder={t('common.none')}
          leading={category && <CategoryDisc category={category} size={26} />}
          hint={archivedHint(category)}
          testID="rule-category"
          picker={(sheet) => (
            <CategoryPicker
              {...sheet}
              categories={categories}
              kind={kind}
              value={categoryId.value}
              onPick={categoryId.onChange}
            />
          )}
        />
      )}
      {type.value !== 'income' && (
        <PickerField
          label={t('common.card')}
          value={card?.name}
          hint={archivedHint(card)}
          placeholder={t('common.none')}
          testID="rule-card"
          picker={(sheet) => (
            <CardPicker
              {...sheet}
              cards={cards}
              noneLabel={t('common.none')}
              value={cardId.value}
              onPick={cardId.onChange}
            />
          )}
        />
      )}
    </>
  );
}
