import { dueMonths, hasEnded, monthOf, monthsAddedBy, type RecurringRule } from '@family-ledger/core';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components';
import { useToday } from '@/hooks';
import { useFormat } from '@/i18n';

interface SavingNoticeProps {
  control: Control<RecurringRule>;
  /** As it is stored, or blank while it is being added. */
  rule: RecurringRule;
  editing: boolean;
}

/** Warns of the months that saving enters at once, since each would have to be deleted by itself, and of an end that is past. */
export function SavingNotice({ control, rule, editing }: SavingNoticeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [day_of_month, interval_months, start_month, end_month] = useWatch({
    control,
    name: ['day_of_month', 'interval_months', 'start_month', 'end_month'],
  });
  if (!day_of_month) return null;
  const schedule = { day_of_month, interval_months, start_month, end_month };
  const added = editing ? monthsAddedBy(rule, schedule, today) : dueMonths({ ...rule, ...schedule }, today);
  const count = added.length;
  if (count === 0 && !editing) return null;
  const ends = end_month && hasEnded(schedule, today) && !hasEnded(rule, today);
  const warning =
    count > 0
      ? t('recurring.backfill', { count })
      : ends && t('recurring.endsInPast', { month: format.month(monthOf(end_month)) });
  return (
    <Text
      size="support"
      tone={warning ? 'nearText' : 'muted'}
      aria-live="polite"
      testID="rule-notice"
      className="text-center"
    >
      {warning || t('recurring.futureOnly')}
    </Text>
  );
}
