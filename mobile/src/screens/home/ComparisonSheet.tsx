import {
  type Comparison,
  type EntryFilter,
  filterRange,
  flowOf,
  matcherFor,
  upcomingFilter,
} from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { Money, RowGroup, SettingsRow, Sheet } from '@/components';
import { Breakdown } from '@/features/charts';
import { useFormat } from '@/i18n';
import { useLinks } from './use-links';
import type { Overview } from './use-overview';

interface ComparisonSheetProps {
  title: string;
  comparison: Comparison;
  overview: Overview;
  onClose: () => void;
}

/** The two sums behind the difference, and what the month's total holds beyond them. Each opens its entries. */
export function ComparisonSheet({ title, comparison, overview, onClose }: ComparisonSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useLinks();
  const { month, startDay, today, entries, upcoming, home } = overview;
  const opening = (filter: EntryFilter) => () => {
    onClose();
    open.ledger(filter);
  };
  const rows = (['current', 'previous'] as const).map((side) => {
    const filter = comparison[side];
    const range = filterRange(filter);
    return {
      key: side,
      label: range ? format.dateRange(range.from, range.to) : '',
      total: flowOf(entries.filter(matcherFor(filter)), home).expense,
      testID: `compared-${side}`,
      onPress: opening(filter),
    };
  });
  const larger = rows[comparison.difference < 0n ? 1 : 0];
  return (
    <Sheet title={title} onClose={onClose}>
      <Breakdown rows={rows} currency={home} whole={larger?.total.amount} />
      {upcoming.expense.amount !== 0n && (
        <RowGroup>
          <SettingsRow
            label={t('common.upcoming')}
            detail={t('home.compared.upcoming')}
            value={<Money amount={upcoming.expense.amount} currency={home} share={0.34} testID="compared-upcoming" />}
            onPress={opening({ ...upcomingFilter(month, today, startDay), type: 'expense' })}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
