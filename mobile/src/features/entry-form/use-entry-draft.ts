import {
  type CalculatorKey,
  type Day,
  entryErrors,
  type EntryKind,
  type FieldError,
  fieldsOfKind,
  hasOperator,
  kindOf,
  newRow,
  pressKey,
  type Purchase,
  type Transaction,
  type TripSegment,
  typeKey,
  walletsOf,
  withSpender,
} from '@family-ledger/core';
import { useCallback, useMemo, useState } from 'react';

import {
  useHomeCurrency,
  useMe,
  useNewRow,
  useRates,
  useRowsById,
  useToday,
  useTripEntries,
  type Written,
} from '@/hooks';
import { type Choices, choicesOf, drafted } from './draft';
import { categoryKindOf, editedChoices, type Edits, withChoices } from './edits';
import { useSaveDraft } from './use-save-draft';

const TYPED = ['keyed', 'note', 'owed'] as const;

/** What a new entry starts with. */
export interface DraftStart {
  type?: EntryKind;
  day?: Day;
  tripId?: string | null;
  segment?: TripSegment | null;
  /** It was spent during a trip that has closed since, so it joins the trip as an attached entry would. */
  attached?: boolean;
  /** Whatever else is known already, as for a refund of a purchase. */
  fields?: Partial<Transaction>;
  /** What goes with a type and a segment. Each follows them until the member chooses it. */
  usual?: (
    type: EntryKind,
    segment: TripSegment | null,
  ) => Partial<Pick<Choices, 'currency' | 'categoryId' | 'cardId' | 'months'>>;
}

function useBlankEntry(start: DraftStart, today: Day) {
  const home = useHomeCurrency();
  const me = useMe();
  const freshRow = useNewRow();
  const [fields] = useState(() => ({
    ...freshRow(),
    ...fieldsOfKind(start.type ?? 'expense'),
    currency: home,
    trip_id: start.tripId ?? null,
    trip_segment: start.segment ?? null,
    ...(start.day && { occurred_on: start.day }),
    ...start.fields,
    ...withSpender({ member_id: me.id, typed_by: null }, start.fields?.member_id ?? me.id),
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
  const [today] = useState(useToday());
  const blank = useBlankEntry(start, today);
  const base = previous?.entry ?? blank;
  const [edits, setEdits] = useState<Edits>({});
  const [{ usual, attached }] = useState(start);
  const firstType = kindOf(base);
  const { type = firstType, segment = base.trip_segment } = edits;
  const [startingRate] = useState({ currency: base.currency, home: base.home_currency, rate: base.rate });
  const initial = useMemo(
    () => ({
      ...choicesOf(base, previous?.shares.length ?? 1),
      ...(!previous && base.rate && { rate: startingRate }),
      ...(categoryKindOf(type) !== categoryKindOf(firstType) && { categoryId: null }),
      ...usual?.(type, segment),
    }),
    [base, previous, startingRate, usual, type, firstType, segment],
  );
  const choices = editedChoices(initial, edits);

  const rates = useRates(choices.currency === base.home_currency ? [] : [choices.day]);
  const trip = useRowsById('trip').get(choices.tripId ?? '');
  const tripRows = useTripEntries(trip?.id);
  const wallets = useMemo(
    () => trip && walletsOf(trip, tripRows?.filter(({ id }) => id !== base.id) ?? [], base.home_currency),
    [trip, tripRows, base.id, base.home_currency],
  );
  const around = {
    rates: rates.book,
    trip,
    wallets,
    cards: useRowsById('card'),
    categories: useRowsById('category'),
    previous,
  };
  const { entry, months, amountError, suggested } = drafted(base, choices, around);
  const circumstances = { today, months, trip: attached ? null : trip, previous: previous?.entry };
  const problem: FieldError | null = amountError ?? Object.values(entryErrors(entry, circumstances))[0] ?? null;

  const choose = useCallback(
    (chosen: Partial<Choices>) => setEdits((held) => withChoices(held, chosen, firstType)),
    [firstType],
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

  const { saved, save } = useSaveDraft(entry, months, previous);

  const changed = (Object.keys(choices) as (keyof Choices)[]).some((field) => choices[field] !== initial[field]);
  return {
    choices,
    entry,
    months,
    trip,
    wallets,
    previous,
    suggested,
    amountError,
    problem,
    /** The day that the entry is judged by, so that midnight neither moves its date nor closes its trip. */
    openedOn: today,
    staleRates: rates.stale,
    /** Whether leaving would lose something. On a new entry that is only what was typed. */
    edited: previous ? changed : TYPED.some((field) => choices[field] !== initial[field]),
    saved,
    choose,
    press,
    save: async (alongside?: Written[]) => problem === null && save(alongside),
  };
}

export type EntryDraft = ReturnType<typeof useEntryDraft>;
