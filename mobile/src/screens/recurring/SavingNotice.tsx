import { dueMonths, monthsAddedBy, type RecurringRule } from '@family-ledger/core';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components';
import { useToday } from '@/hooks';

interface SavingNoticeProps {
  control: Control<RecurringRule>;
  /** As it is stored, or blank while it is being added. */
  rule: RecurringRule;
  editing: boolean;
}

/** Warns of the months that saving enters at once, since each would have to be deleted by itself. */
export function SavingNotice({ control, rule, editing }: SavingNoticeProps) {
  const { t } = useTranslation();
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
  return (
    <Text
      size="support"
      tone={count > 0 ? 'nearText' : 'muted'}
      aria-live="polite"
      testID="rule-notice"
      className="text-center"
    >
      {count > 0 ? t('recurring.backfill', { count }) : t('recurring.futureOnly')}
    </Text>
  );
}
