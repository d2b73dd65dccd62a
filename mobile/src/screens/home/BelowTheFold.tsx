import { monthOf } from '@family-ledger/core';
import { memo } from 'react';

import { AssetKinds } from './AssetKinds';
import { LatestEntries } from './LatestEntries';
import { StillToCome } from './StillToCome';
import { TopCategories } from './TopCategories';
import type { Overview } from './use-overview';
import { WhoSpent } from './WhoSpent';

/** Drawn after the figures above it, so that those never wait for it. A part with nothing to say is left out. */
export const BelowTheFold = memo(function BelowTheFold({ overview }: { overview: Overview }) {
  const { month, today, summary } = overview;
  const thisMonth = monthOf(today);
  return (
    <>
      {summary.byMember.size > 0 && (
        <>
          <WhoSpent overview={overview} />
          <TopCategories overview={overview} />
        </>
      )}
      {month >= thisMonth && <StillToCome overview={overview} />}
      <AssetKinds month={month < thisMonth ? month : thisMonth} />
      {month === thisMonth && <LatestEntries month={month} />}
    </>
  );
});
