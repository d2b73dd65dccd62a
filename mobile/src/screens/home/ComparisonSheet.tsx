import { type Comparison, filterRange, flowOf, matcherFor } from '@family-ledger/core';

import { Sheet } from '../../components';
import { Breakdown } from '../../components/charts';
import { useFormat } from '../../i18n';
import { useLinks } from './use-links';
import type { Overview } from './use-overview';

interface ComparisonSheetProps {
  title: string;
  comparison: Comparison;
  overview: Overview;
  onClose: () => void;
}

/** The two sums behind the difference, each of which opens its entries. */
export function ComparisonSheet({ title, comparison, overview: { entries, home }, onClose }: ComparisonSheetProps) {
  const format = useFormat();
  const open = useLinks();
  const rows = (['current', 'previous'] as const).map((side) => {
    const filter = comparison[side];
    const range = filterRange(filter);
    return {
      key: side,
      label: range ? format.dateRange(range.from, range.to) : '',
      total: flowOf(entries.filter(matcherFor(filter)), home).expense,
      testID: `compared-${side}`,
      onPress() {
        onClose();
        open.ledger(filter);
      },
    };
  });
  const larger = rows[comparison.difference < 0n ? 1 : 0];
  return (
    <Sheet title={title} onClose={onClose}>
      <Breakdown rows={rows} currency={home} whole={larger?.total.amount} />
    </Sheet>
  );
}
