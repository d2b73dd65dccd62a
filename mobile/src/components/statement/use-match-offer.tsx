import { likelyMatches, type Transaction, wholeEntries } from '@family-ledger/core';
import { useState } from 'react';

import { useTripEntries } from '../../hooks';
import type { EntryDraft } from '../entry';
import { MatchSheet } from './MatchSheet';

interface Outcomes {
  /** Saves the draft as an entry of its own. */
  onAdd: () => unknown;
  /** The draft has become the bill for an earlier entry, and is not to be saved. */
  onMatched: () => void;
}

/** A form's Save, which first asks whether a new statement charge is an entry that is already logged. Draw `sheet`. */
export function useMatchOffer({ entry, previous }: EntryDraft, { onAdd, onMatched }: Outcomes) {
  const isCharge = !previous && entry.trip_segment === 'statement';
  const rows = useTripEntries(isCharge ? entry.trip_id : null);
  const [matches, setMatches] = useState<Transaction[]>([]);

  function save() {
    const found = likelyMatches(entry, wholeEntries(rows ?? []));
    return found.length > 0 ? setMatches(found) : onAdd();
  }
  const sheet = matches.length > 0 && (
    <MatchSheet
      charge={entry}
      matches={matches}
      onMatched={onMatched}
      onAddAnyway={onAdd}
      onClose={() => setMatches([])}
    />
  );
  return { save, sheet };
}
