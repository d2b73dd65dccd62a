import { memo, startTransition, useEffect, useState } from 'react';

import { OwingCard } from '@/features/settling';
import { AssetKinds } from './AssetKinds';
import { LatestEntries } from './LatestEntries';
import { StillToCome } from './StillToCome';
import { TopCategories } from './TopCategories';
import type { Overview } from './use-overview';
import { WhoSpent } from './WhoSpent';

/** A part with nothing to say is left out. */
const Digests = memo(function Digests({ overview }: { overview: Overview }) {
  const { month, thisMonth, worthMonth, summary } = overview;
  return (
    <>
      {summary.byMember.size > 0 && (
        <>
          <WhoSpent overview={overview} />
          <TopCategories overview={overview} />
        </>
      )}
      <OwingCard month={month} />
      {month >= thisMonth && <StillToCome overview={overview} />}
      <AssetKinds month={worthMonth} />
      {month === thisMonth && <LatestEntries month={month} />}
    </>
  );
});

/**
 * Drawn after the figures above it, so that those never wait for it. `useDeferredValue` would not hold it back on the
 * return from a saved entry, since it defers nothing in a screen that is being revealed.
 */
export function BelowTheFold({ overview }: { overview: Overview }) {
  const [drawn, setDrawn] = useState<Overview>();
  useEffect(() => startTransition(() => setDrawn(overview)), [overview]);
  return drawn && <Digests overview={drawn} />;
}
