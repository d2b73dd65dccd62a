import { type Month, yearOf } from '@family-ledger/core';

import { useFormat } from '@/i18n';
import { Axis } from './Axis';

const MOST_LABELS = 6;
/** Past this many, a month's name no longer says which year it is in. */
const MOST_NAMED_MONTHS = 13;

/** Names the months of about a year. Under more it marks where years begin. */
export function MonthAxis({ months }: { months: readonly Month[] }) {
  const format = useFormat();
  const count = months.length;
  if (count <= MOST_NAMED_MONTHS) {
    return <Axis count={count} atMost={MOST_LABELS} labelOf={(slot) => format.shortMonth(months[slot] ?? '')} />;
  }
  const everyYears = Math.ceil(count / 12 / MOST_LABELS);
  const yearAt = (slot: number) => {
    const month = months[slot] ?? '';
    return month.endsWith('-01') && yearOf(month) % everyYears === 0 ? String(yearOf(month)) : '';
  };
  return <Axis count={count} atMost={count} labelOf={yearAt} />;
}
