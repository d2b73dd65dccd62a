import { billingOf, cycleClosingIn, type EntryFilter, inRange, type Transaction } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import { Text } from '@/components/base/Text';

/** Says why a card cycle lists a share that is dated outside it, as at the end of February. */
export function CycleNote({ entries, filter }: { entries: readonly Transaction[]; filter: EntryFilter }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cycle = filter.cycle && cycleClosingIn(filter.cycle, billingOf(filter));
  const outside = cycle && entries.find((entry) => !inRange(entry.occurred_on, cycle));
  if (!outside) return null;
  return (
    <Text size="caption" tone="muted" testID="cycle-note" className="px-1">
      {t('entry.installments.otherCycle', { date: format.date(outside.occurred_on) })}
    </Text>
  );
}
