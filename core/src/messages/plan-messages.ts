import { v5 } from 'uuid';
import { addDays, type Day, type DayRange } from '../calendar/days';
import { newRow } from '../entities/entities';
import { KEPT_TEXT_LIMIT, type KeptMessage, type MessageFacts } from '../entities/kept-message';
import type { Transaction } from '../entities/transaction';
import { merchantKey } from '../entries/search';
import { MATCH_WITHIN_DAYS, matchEntries } from '../matching/match-entries';
import type { CardMessage } from './card-message';
import { asRefundOf, CANCELLED_WITHIN_DAYS, entryMaker, isPayment, type MessageLedger } from './message-entry';

const CARD_NAME_LIMIT = 56;

export function factsOf(message: CardMessage): MessageFacts {
  const { amount, currency, day, time, merchant, months } = message;
  const name = [...(message.cardName ?? '')].slice(0, CARD_NAME_LIMIT).join('');
  const card = `${name} ${message.cardDigits ?? ''}`.trim() || null;
  return { cancelled: message.kind === 'cancellation', amount, currency, day, time, merchant, card, months };
}

/**
 * The same for one message however its lines were broken, on every phone and on the backend. It is the id of the row
 * that the message makes, so changing its spelling would make twins. A message without a date counts once a day.
 */
export function messageKey(message: CardMessage, householdId: string, today: Day): string {
  const { kind, amount, currency, day, time, merchant, cardDigits, serial, text } = message;
  const said = kind === 'unreadable' ? [text.replace(/\s/g, '')] : [amount, currency, time, merchantKey(merchant)];
  return v5([kind, day ?? today, cardDigits, serial, ...said].join('/'), v5(householdId, v5.URL));
}

/** The dates of the entries that these messages could match or cancel. */
export function daysAround(messages: readonly Pick<CardMessage, 'day' | 'kind'>[], today: Day): DayRange {
  const days = messages.map(({ day }) => day ?? today).sort();
  const before = messages.some(({ kind }) => kind === 'cancellation') ? CANCELLED_WITHIN_DAYS : MATCH_WITHIN_DAYS;
  return { from: addDays(days[0] ?? today, -before), to: addDays(days.at(-1) ?? today, MATCH_WITHIN_DAYS) };
}

export type MessagePlan = { key: string; message: CardMessage } & (
  | { outcome: 'new'; entry: Transaction }
  /** `existing` seems to record it already. `entry` is what it makes if that is another purchase. */
  | { outcome: 'matched'; entry: Transaction; existing: Transaction }
  | { outcome: 'repeated' | 'unreadable' | 'ignored'; entry?: undefined }
);

export interface PlanningLedger extends MessageLedger {
  /** The messages that wait for a member. */
  kept: readonly KeptMessage[];
  /** Keys that have been seen besides those of `entries` and `kept`, such as those of deleted rows. */
  spentKeys?: readonly string[];
}

/**
 * An entry that came from a message is another purchase than any later message, with one exception: a brief notice
 * without a shop or a date, and the full message of the same day.
 */
function findExisting(reported: Transaction[], ledger: PlanningLedger): (Transaction | undefined)[] {
  const offered = new Set(ledger.kept.map(({ entry_id }) => entry_id));
  const free = ledger.entries.filter(({ id }) => !offered.has(id));
  const typed = matchEntries(
    reported,
    free.filter(({ message }) => message === null),
  );
  const earlier = free.filter(({ message }) => message !== null);
  return reported.map((entry, index) => {
    const otherHalves = earlier.filter(
      (one) => one.message?.partial !== entry.message?.partial && one.occurred_on === entry.occurred_on,
    );
    const found = typed[index] ?? matchEntries([entry], otherHalves)[0];
    if (!found) earlier.push(entry);
    else if (found.message) earlier.splice(earlier.indexOf(found), 1);
    return found;
  });
}

/** What each message would do to the ledger. */
export function planMessages(messages: readonly CardMessage[], ledger: PlanningLedger): MessagePlan[] {
  const makeEntry = entryMaker(ledger);
  const seen = new Set([
    ...ledger.entries.flatMap(({ id, message }) => (message ? [id, message.key] : [])),
    ...ledger.kept.map(({ id }) => id),
    ...(ledger.spentKeys ?? []),
  ]);
  const plans = messages.map((message): MessagePlan => {
    const key = messageKey(message, ledger.householdId, ledger.today);
    const facts = factsOf(message);
    if (message.kind === 'refused' || message.kind === 'not_a_payment') return { key, message, outcome: 'ignored' };
    if (seen.has(key)) return { key, message, outcome: 'repeated' };
    seen.add(key);
    if (message.kind === 'unreadable' || !isPayment(facts)) return { key, message, outcome: 'unreadable' };
    return { key, message, outcome: 'new', entry: makeEntry(key, facts) };
  });

  const reported = plans.flatMap(({ entry }) => entry ?? []);
  const existing = new Map(findExisting(reported, ledger).map((found, index) => [reported[index], found]));
  const entries = [...ledger.entries, ...reported.filter((entry) => !entry.refund && !existing.get(entry))];
  return plans.map((plan) => {
    if (!plan.entry) return plan;
    const found = existing.get(plan.entry);
    const entry = plan.entry.refund ? asRefundOf(plan.entry, entries, ledger.today, ledger.trips) : plan.entry;
    if (found) return { ...plan, outcome: 'matched', entry, existing: found };
    if (entry.refund) entries.push(entry);
    return { ...plan, outcome: 'new', entry };
  });
}

/** The row that keeps a message for a member to settle. */
export const keptMessage = (plan: MessagePlan, ledger: MessageLedger): KeptMessage =>
  newRow('kept_message', {
    id: plan.key,
    household_id: ledger.householdId,
    member_id: ledger.memberId,
    created_at: ledger.now,
    updated_at: ledger.now,
    received_on: ledger.today,
    text: [...plan.message.text].slice(0, KEPT_TEXT_LIMIT).join(''),
    facts: factsOf(plan.message),
    entry_id: plan.outcome === 'matched' ? plan.existing.id : null,
  });
