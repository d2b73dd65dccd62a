import {
  type CalculatorKey,
  type Day,
  entryErrors,
  type EntryType,
  type FieldError,
  hasOperator,
  newRow,
  pressKey,
  type Purchase,
  purchaseRows,
  type TripSegment,
  versionsOf,
  withVersions,
  typeKey,
} from '@family-ledger/core';
import { useCallback, useMemo, useState } from 'react';

import { useHomeCurrency, useMe, useNewRow, useNow, useRates, useRowsById, useToday } from '@/hooks';
import { useCommit } from '@/components/forms/use-commit';
import { type Choices, choicesOf, drafted } from './draft';
import { editedChoices, type Edits, withChoices } from './edits';

/** What a new entry starts with. */
export interface DraftStart {
  type?: EntryType;
  day?: Day;
  tripId?: string | null;
  segment?: TripSegment | null;
  /** What goes with a type and a segment. Each follows them until the member chooses it. */
  usual?: (
    type: EntryType,
    segment: TripSegment | null,
  ) => Partial<Pick<Choices, 'currency' | 'categoryId' | 'cardId'>>;
}

function useBlankEntry(start: DraftStart, today: Day) {
  const home = useHomeCurrency();
  const me = useMe();
  const freshRow = useNewRow();
  const [fields] = useState(() => ({
    ...freshRow(),
    member_id: me.id,
    type: start.type ?? 'expense',
    currency: home,
    trip_id: start.tripId ?? null,
    trip_segment: start.segment ?? null,
    ...(start.day && { occurred_on: start.day }),
  }));
  return useMemo(
    () => newRow('transaction', { occurred_on: today, ...fields, created_at: fields.updated_at, home_currency: home }),
    [fields, home, today],
  );
}

/**
 * An entry being written, or with `previous` edited. Only the member's edits are held, so whatever they left alone
 * follows the ledger: a partner's change to another field is not written over.
 */
export function useEntryDraft(start: DraftStart, previous?: Purchase) {
  const now = useNow();
  const commit = useCommit();
  const [today] = useState(useToday());
  const blank = useBlankEntry(start, today);
  const base = previous?.entry ?? blank;
  const [edits, setEdits] = useState<Edits>({});
  const [{ usual }] = useState(start);
  const { type = base.type, segment = base.trip_segment } = edits;
  const initial = useMemo(
    () => ({
      ...choicesOf(base, previous?.shares.length ?? 1),
      ...(type !== base.type && { categoryId: null }),
      ...usual?.(type, segment),
    }),
    [base, previous, usual, type, segment],
  );
  const choices = editedChoices(initial, edits);

  const rates = useRates(choices.currency === base.home_currency ? [] : [choices.day]);
  const trip = useRowsById('trip').get(choices.tripId ?? '');
  const around = { rates: rates.book, trip, cards: useRowsById('card'), categories: useRowsById('category'), previous };
  const { entry, months, amountError, suggested } = drafted(base, choices, around);
  const problem: FieldError | null =
    amountError ?? Object.values(entryErrors(entry, { today, months, trip, previous: previous?.entry }))[0] ?? null;

  const choose = useCallback(
    (chosen: Partial<Choices>) => setEdits((held) => withChoices(held, chosen, base.type)),
    [base.type],
  );
  const press = useCallback(
    (key: CalculatorKey, from?: 'keyboard') =>
      setEdits((held) => {
        const currency = held.currency ?? initial.currency;
        // A first digit replaces a saved amount; an operator or backspace works on it.
        const keyed = held.keyed ?? (hasOperator(key) || key === 'backspace' ? initial.keyed : '');
        return { ...held, currency, keyed: (from === 'keyboard' ? typeKey : pressKey)(keyed, key, currency) };
      }),
    [initial],
  );

  // The member may be typing over a field while a partner's change to it arrives, so that one counts as unseen.
  const [seenVersions] = useState(versionsOf(base));
  const [saved, setSaved] = useState(false);
  async function save(): Promise<boolean> {
    if (problem || saved) return false;
    const stamped = previous ? withVersions(entry, seenVersions) : { ...entry, created_at: now() };
    const written = await commit(purchaseRows(stamped, months, now(), previous));
    if (written) setSaved(true);
    return written;
  }

  const changed = (Object.keys(choices) as (keyof Choices)[]).some((field) => choices[field] !== initial[field]);
  return {
    choices,
    entry,
    months,
    trip,
    previous,
    suggested,
    amountError,
    problem,
    /** The day that the entry is judged by, so that midnight neither moves its date nor closes its trip. */
    openedOn: today,
    staleRates: rates.stale,
    /** Whether leaving would lose something. On a new entry that is only what was typed. */
    edited: previous ? changed : choices.keyed !== '' || choices.note !== '',
    saved,
    choose,
    press,
    save,
  };
}

export type EntryDraft = ReturnType<typeof useEntryDraft>;
