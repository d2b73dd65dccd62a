import { addMonths, Card, cycleClosingIn, cycleOn } from '@family-ledger/core';
import type { RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  confirm,
  FormAmountField,
  FormTextField,
  GoneScreen,
  Header,
  NumberPicker,
  PickerField,
  Screen,
  Text,
  useCommit,
  useDiscardGuard,
  useEntityForm,
  useField,
} from '@/components';
import { useHomeCurrency, useMe, useNewRow, useRowsById, useToday } from '@/hooks';
import { useMayEdit } from '@/hooks/keeper';
import { useFormat } from '@/i18n';
import type { RootRoutes } from '@/navigation/routes';
import { useCycleDates } from './cycle-dates';

function BillingDayField({ control }: { control: Control<Card> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const datesOf = useCycleDates();
  const today = useToday();
  const { value: day, onChange, error } = useField({ control, name: 'billing_day' });
  const cycleLine = (label: string, later: number) => {
    const cycle = cycleClosingIn(addMonths(cycleOn(today, day).month, later), day);
    return (
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="support">{label}</Text>
        <Text bold size="support">
          {datesOf(cycle)}
        </Text>
      </View>
    );
  };
  return (
    <>
      <PickerField
        label={t('cards.billingDay')}
        value={day ? format.dayOfMonth(day) : undefined}
        placeholder={t('cards.chooseDay')}
        hint={t('cards.billingDayHint')}
        error={error}
        testID="card-billing-day"
        picker={(sheet) => <NumberPicker {...sheet} max={31} value={day} onPick={onChange} />}
      />
      {day > 0 && (
        <View aria-live="polite" testID="card-preview" className="gap-1 rounded-input bg-accent-wash px-3.5 py-3">
          {cycleLine(t('cards.thisCycle'), 0)}
          {cycleLine(t('cards.nextCycle'), 1)}
        </View>
      )}
    </>
  );
}

function CardForm({ card }: { card: Card | undefined }) {
  const { t } = useTranslation();
  const blank = useNewRow();
  const me = useMe();
  const home = useHomeCurrency();
  const commit = useCommit();
  const [initial] = useState(() => card ?? { ...blank(), owner_id: me.id, home_currency: home });
  const { control, handleSubmit, formState } = useEntityForm(Card, initial, {
    current: card,
    linked: [['home_currency', 'goal']],
  });
  const leave = useDiscardGuard(formState.isDirty);
  const isArchived = card?.archived ?? false;

  const mayArchive = (name: string) =>
    confirm({
      title: t('cards.archiveTitle', { name }),
      message: t('cards.archiveMessage'),
      confirmLabel: t('common.archive'),
      danger: true,
    });
  const save = (archived: boolean) =>
    handleSubmit(async (typed) => {
      const row = { ...typed, name: typed.name.trim(), archived };
      const archiving = archived && !isArchived;
      if (archiving && !(await mayArchive(row.name))) return;
      if (await commit([{ entity: 'card', row }], archiving ? t('common.archived') : undefined)) leave();
    });

  return (
    <Screen
      header={<Header back title={t(card ? 'cards.edit' : 'cards.add')} />}
      footer={<Button label={t('common.save')} testID="card-save" onPress={save(isArchived)} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('cards.namePlaceholder')}
        testID="card-name"
      />
      <BillingDayField control={control} />
      <FormAmountField
        control={control}
        name="goal"
        kind="home"
        whenEmpty="0"
        currency={initial.home_currency}
        label={t('cards.goal')}
        hint={t('cards.goalHint')}
        testID="card-goal-amount"
      />
      {card && (
        <Button
          variant={isArchived ? 'secondary' : 'danger'}
          icon="archive-outline"
          label={t(isArchived ? 'common.restore' : 'common.archive')}
          testID="card-archive"
          className="mt-4"
          onPress={save(!isArchived)}
        />
      )}
    </Screen>
  );
}

export function CardFormScreen({ route }: { route: RouteProp<RootRoutes, 'CardForm'> }) {
  const id = route.params?.id;
  const card = useRowsById('card').get(id ?? '');
  const mayEdit = useMayEdit();
  if (id && !card) return <GoneScreen />;
  if (card && !mayEdit({ entity: 'card', row: card })) return <GoneScreen reason="keeper_only" />;
  return <CardForm key={id} card={card} />;
}
