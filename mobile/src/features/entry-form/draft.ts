import {
  calculate,
  type Currency,
  type Day,
  type EntryKind,
  type FieldError,
  fieldsOfKind,
  fitsLedger,
  kindOf,
  NO_TIME,
  type Owed,
  type Purchase,
  type Rate,
  type RateBook,
  suggestedRate,
  type Transaction,
  type Trip,
  type TripSegment,
  type Wallets,
  withAmount,
  withCard,
  withImpliedRefund,
  withRate,
  withSpender,
} from '@family-ledger/core';

/** A rate that a member picked. It lapses once either currency is another. */
interface ChosenRate {
  currency: Currency;
  home: Currency;
  /** Null asks for the rate that a new entry would take. */
  rate: Rate | null;
}

/** What a member sets on the form. */
export interface Choices {
  /** What the keypad holds, such as "1200+350". */
  keyed: string;
  type: EntryKind;
  currency: Currency;
  day: Day;
  categoryId: string | null;
  cardId: string | null;
  months: number;
  merchant: string | null;
  note: string;
  tripId: string | null;
  segment: TripSegment | null;
  rate: ChosenRate | null;
  memberId: string;
  personal: boolean;
  owed: Owed | null;
}

export const choicesOf = (entry: Transaction, months: number): Choices => ({
  keyed: entry.amount.replace(/\.0+$/, ''),
  type: kindOf(entry),
  currency: entry.currency,
  day: entry.occurred_on,
  categoryId: entry.category_id,
  cardId: entry.card_id,
  months: entry.message?.months ?? months,
  merchant: entry.merchant,
  note: entry.note,
  tripId: entry.trip_id,
  segment: entry.trip_segment,
  rate: null,
  memberId: entry.member_id,
  personal: entry.personal,
  owed: entry.owed,
});

export interface Drafted {
  /** The whole purchase, priced. Its amount is zero while the keypad holds none that can be saved. */
  entry: Transaction;
  months: number;
  amountError: FieldError | null;
  /** The rate that a new entry with these choices would take. */
  suggested: Rate | null;
}

interface Surroundings {
  rates: RateBook;
  /** Undefined with no trip, and once the chosen one has been deleted. */
  trip: Trip | undefined;
  /** The trip's cash, without this entry. */
  wallets?: Wallets;
  /** The ids that still exist. One that was chosen may have been undone since, here or on another phone. */
  cards: Pick<ReadonlySet<string>, 'has'>;
  categories: Pick<ReadonlySet<string>, 'has'>;
  /** The purchase being edited. */
  previous?: Purchase;
}

/** Lays the choices over `base`. A saved entry keeps its rate until its currency changes, a rate is chosen, or it moves from cash to a card. */
export function drafted(base: Transaction, choices: Choices, around: Surroundings): Drafted {
  const { rates, trip, wallets, cards, categories, previous } = around;
  const { type, currency } = choices;
  const cardId = cards.has(choices.cardId ?? '') ? choices.cardId : null;
  const { value: amount = '0', error } = calculate(choices.keyed, currency);
  const chosenFields: Transaction = {
    ...withSpender(base, choices.memberId),
    ...fieldsOfKind(type),
    currency,
    occurred_on: choices.day,
    occurred_time: choices.day === base.occurred_on ? base.occurred_time : NO_TIME,
    purchased_on: null,
    category_id: categories.has(choices.categoryId ?? '') ? choices.categoryId : null,
    card_id: cardId,
    merchant: choices.merchant,
    note: choices.note,
    personal: choices.personal,
    owed: type === 'expense' ? choices.owed : null,
    // The installments that a card message named are the form's once there is a card.
    message: cardId !== null && base.message?.months ? { ...base.message, months: null } : base.message,
    to_review: false,
    trip_id: trip?.id ?? null,
    trip_segment: trip ? choices.segment : null,
  };
  const described = withImpliedRefund(chosenFields, undefined);
  const suggested = suggestedRate(described, rates, wallets);
  const chosen = choices.rate?.currency === currency && choices.rate.home === base.home_currency ? choices.rate : null;
  const keepsRate = previous && !chosen && currency === base.currency && base.home_amount !== null;
  const entry = keepsRate
    ? withAmount(withCard({ ...described, card_id: base.card_id }, cardId, rates), amount, suggested)
    : withRate({ ...described, amount }, chosen?.rate ?? suggested);
  return {
    entry,
    months: cardId !== null && type === 'expense' ? choices.months : 1,
    amountError: error ?? (fitsLedger(entry) ? null : 'home_amount_too_large'),
    suggested,
  };
}

export const sameRate = (a: Rate | null, b: Rate | null): boolean =>
  a?.from === b?.from && a?.to === b?.to && a?.as_of === b?.as_of;
