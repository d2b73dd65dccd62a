import { addMonths, type Card, cycleClosingIn, cycleOn } from '@family-ledger/core';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, FormAmountField, NumberPicker, PickerField, Segmented, Text, useField } from '@/components';
import { useToday } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { useFormat } from '@/i18n';
import { useCycleDates } from './cycle-dates';

/** `preview` is the card as it would be saved. */
export function BillingDayField({ control, preview }: { control: Control<Card>; preview: Card }) {
  const { t } = useTranslation();
  const format = useFormat();
  const datesOf = useCycleDates();
  const today = useToday();
  const { value: day, onChange, error } = useField({ control, name: 'billing_day' });
  const cycleLine = (label: string, later: number) => {
    const cycle = cycleClosingIn(addMonths(cycleOn(today, preview).month, later), preview);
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

export function GoalFields({ control }: { control: Control<Card> }) {
  const { t } = useTranslation();
  const [goal, currency] = useWatch({ control, name: ['goal', 'home_currency'] });
  const hasLimits = useServerSupports('card.goal_is_limit');
  const isLimit = useField({ control, name: 'goal_is_limit' });
  return (
    <>
      <FormAmountField
        control={control}
        name="goal"
        kind="home"
        whenEmpty="0"
        currency={currency}
        label={t('cards.goal')}
        hint={t('cards.goalHint')}
        testID="card-goal-amount"
      />
      {hasLimits && /[1-9]/.test(goal) && (
        <Field label={t('cards.goalKind')} hint={t(isLimit.value ? 'cards.limitHint' : 'cards.reachHint')}>
          <Segmented
            label={t('cards.goalKind')}
            options={[
              { value: false, label: t('cards.asGoal'), testID: 'card-as-goal' },
              { value: true, label: t('cards.asLimit'), testID: 'card-as-limit' },
            ]}
            value={isLimit.value}
            onChange={isLimit.onChange}
          />
        </Field>
      )}
    </>
  );
}
