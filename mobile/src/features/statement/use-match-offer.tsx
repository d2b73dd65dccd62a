import { alreadyCounted, asStatementLines, likelyMatches, wholeEntries } from '@family-ledger/core';
import { useState } from 'react';

import { useTripEntries } from '@/hooks';
import type { EntryDraft } from '@/features/entry-form';
import { type LookAlikes, MatchSheet } from './MatchSheet';

interface Outcomes {
  /** Saves the draft as an entry of its own. */
  onAdd: () => unknown;
  /** The draft is an earlier entry, or has become its bill, and is not to be saved. */
  onMatched: () => void;
}

/** A form's Save, which first asks whether a new statement charge is an entry that is already logged. Draw `sheet`. */
export function useMatchOffer({ entry, previous }: EntryDraft, { onAdd, onMatched }: Outcomes) {
  const isCharge = !previous && entry.trip_segment === 'statement';
  const rows = useTripEntries(isCharge ? entry.trip_id : null);
  const [alike, setAlike] = useState<LookAlikes | null>(null);

  function save() {
    const logged = asStatementLines(wholeEntries(rows ?? []).filter(({ id }) => id !== entry.id));
    const matches = likelyMatches(entry, logged);
    const counted = alreadyCounted(entry, logged);
    return matches.length > 0 || counted ? setAlike({ matches, counted }) : onAdd();
  }
  const sheet = alike && (
    <MatchSheet {...alike} charge={entry} onMatched={onMatched} onAddAnyway={onAdd} onClose={() => setAlike(null)} />
  );
  return { save, sheet };
}
