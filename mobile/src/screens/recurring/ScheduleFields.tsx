import { firstDay, monthOf, type RecurringRule, RULE_INTERVALS } from '@family-ledger/core';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Field, MonthPicker, NumberPicker, OptionPicker, PickerField, Text, useField } from '@/components';
import { useToday } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { useFormat } from '@/i18n';

const DAYS_IN_EVERY_MONTH = 28;

/** When a rule runs. Once it has `begun`, an earlier start would add nothing and a later one remove nothing. */
export function ScheduleFields({ control, begun }: { control: Control<RecurringRule>; begun: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const day = useField({ control, name: 'day_of_month' });
  const interval = useField({ control, name: 'interval_months' });
  const hasIntervals = useServerSupports('recurring_rule.interval_months');
  const intervalName = (months: number) =>
    months === 1
      ? t('recurring.everyMonth')
      : months === 12
        ? t('recurring.everyYear')
        : t('recurring.every', { months });
  const intervals = RULE_INTERVALS.map((value) => ({
    value,
    label: intervalName(value),
    testID: `rule-every-${value}`,
  }));
  const start = useField({ control, name: 'start_month', rules: { deps: 'end_month' } });
  const end = useField({ control, name: 'end_month' });
  const thisMonth = monthOf(useToday());
  const first = monthOf(start.value);
  const last = end.value ? monthOf(end.value) : undefined;
  const noEnd = (close: () => void) => (
    <Button
      variant="secondary"
      label={t('recurring.noEnd')}
      testID="rule-no-end"
      onPress={() => {
        end.onChange(null);
        close();
      }}
    />
  );
  return (
    <>
      {hasIntervals && (
        <PickerField
          label={t('recurring.repeats')}
          value={intervalName(interval.value)}
          hint={interval.value > 1 ? t('recurring.fromStart') : undefined}
          testID="rule-interval"
          picker={(sheet) => (
            <OptionPicker {...sheet} options={intervals} value={interval.value} onPick={interval.onChange} />
          )}
        />
      )}
      <PickerField
        label={t('recurring.day')}
        value={day.value ? format.dayOfMonth(day.value) : undefined}
        placeholder={t('cards.chooseDay')}
        hint={day.value > DAYS_IN_EVERY_MONTH ? t('recurring.shortMonths') : undefined}
        error={day.error}
        testID="rule-day"
        picker={(sheet) => <NumberPicker {...sheet} max={31} value={day.value} onPick={day.onChange} />}
      />
      <View className="flex-row gap-2.5">
        <View className="flex-1">
          {begun ? (
            <Field label={t('recurring.start')} hint={t('recurring.startFixed')}>
              <View className="min-h-[50px] justify-center rounded-input border border-line px-3.5 py-2">
                <Text tone="muted">{format.month(first)}</Text>
              </View>
            </Field>
          ) : (
            <PickerField
              label={t('recurring.start')}
              value={format.month(first)}
              error={start.error}
              testID="rule-start"
              picker={(sheet) => (
                <MonthPicker
                  {...sheet}
                  near={first}
                  value={first}
                  onPick={(month) => start.onChange(firstDay(month))}
                />
              )}
            />
          )}
        </View>
        <View className="flex-1">
          <PickerField
            label={t('recurring.end')}
            value={last && format.month(last)}
            placeholder={t('recurring.noEnd')}
            error={end.error}
            testID="rule-end"
            picker={(sheet) => (
              <MonthPicker
                {...sheet}
                near={first > thisMonth ? first : thisMonth}
                value={last}
                onPick={(month) => end.onChange(firstDay(month))}
                footer={noEnd(sheet.onClose)}
              />
            )}
          />
        </View>
      </View>
    </>
  );
}
