import type { Minor } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { Breakdown, type BreakdownRow } from '@/features/charts';
import { useHomeCurrency } from '@/hooks';
import { ReportCard } from './ReportCard';

const FIRST_SHOWN = 5;
const MORE_AT_A_TIME = 20;

interface RankingProps {
  title: string;
  /** The largest first. */
  rows: readonly BreakdownRow[];
  /** What the shares are of. */
  whole: Minor;
  testID: string;
}

/** The top of a list, with the rest a tap away. With no rows it is left out. */
export function Ranking({ title, rows, whole, testID }: RankingProps) {
  const { t } = useTranslation();
  const home = useHomeCurrency();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (rows.length === 0) return null;
  const hasMore = shown < rows.length;
  return (
    <ReportCard title={title} testID={testID}>
      <Breakdown rows={rows.slice(0, shown)} currency={home} whole={whole} />
      {rows.length > FIRST_SHOWN && (
        <Button
          small
          variant="quiet"
          label={t(hasMore ? 'reports.showMore' : 'reports.showLess')}
          testID={`${testID}-more`}
          onPress={() => setShown(hasMore ? shown + MORE_AT_A_TIME : FIRST_SHOWN)}
        />
      )}
    </ReportCard>
  );
}
