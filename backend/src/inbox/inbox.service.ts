import { randomUUID } from 'node:crypto';
import { type Day, isLive, type MessageFacts, savingRows, toTimestamp, wholeEntries } from '@family-ledger/core';
import {
  type CardMessage,
  daysAround,
  factsOf,
  keptMessage,
  type MessageKind,
  messageKey,
  type MessagePlan,
  planMessages,
  type PlanningLedger,
  readMessages,
} from '@family-ledger/core/messages';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { habitsAmong, openEntries, readGlances } from '../ledger/entry-lookup';
import { dayNumber, FLAGS, type Glance, merchantMark, textMark } from '../ledger/glance';
import { isAnyOf } from '../ledger/ledger-tables';
import { MemberLedgers } from '../ledger/member-ledgers';
import type { OpenLedger } from '../ledger/open-ledger';
import { householdRates } from '../rates/household-rates';
import { RatesService } from '../rates/rates.service';
import { ChangesService } from '../sync/changes.service';
import type { Sender } from './inbox-keys.service';

/** All that a key is told: what its own text said, and nothing of the ledger. */
export interface Received extends Omit<MessageFacts, 'cancelled'> {
  kind: MessageKind;
  outcome: 'added' | 'kept' | 'repeated' | 'ignored';
}

const OUTCOMES = {
  new: 'added',
  matched: 'kept',
  unreadable: 'kept',
  repeated: 'repeated',
  ignored: 'ignored',
} as const;

/** Sweden writes dates as the ledger does. */
const dayIn = (timeZone: string | null): Day =>
  new Date().toLocaleDateString('sv', { timeZone: timeZone ?? undefined });

function received({ message, outcome }: MessagePlan): Received {
  const { amount, currency, day, time, merchant, card, months } = factsOf(message);
  return { kind: message.kind, outcome: OUTCOMES[outcome], amount, currency, day, time, merchant, card, months };
}

const keptRows = (plan: MessagePlan, ledger: PlanningLedger) => [
  { entity: 'kept_message', row: keptMessage(plan, ledger) },
];

/** A key changes no entry: a message that seems to be one is kept, and offered as that entry. */
function rowsFor(plan: MessagePlan, ledger: PlanningLedger): object[] {
  if (plan.outcome === 'new') return savingRows({ ...plan.entry, to_review: true }, ledger.now);
  return OUTCOMES[plan.outcome] === 'kept' ? keptRows(plan, ledger) : [];
}

@Injectable()
export class InboxService {
  constructor(
    private readonly ledgers: MemberLedgers,
    private readonly changes: ChangesService,
    private readonly rates: RatesService,
  ) {}

  async receive(sender: Sender, text: string): Promise<Received[]> {
    const today = dayIn(sender.timeZone);
    const now = toTimestamp(Date.now());
    const published = await this.rates.book();
    const { messages, ...tables } = await this.ledgers.read(sender, async (ledger) => {
      const home = (await ledger.household()).home_currency;
      const read = readMessages(text, { today, now, home });
      const keys = isAnyOf(
        'id',
        read.map((message) => messageKey(message, ledger.id, today)),
      );
      const spent = [...(await ledger.all('transaction', keys)), ...(await ledger.all('kept_message', keys))];
      return {
        messages: read,
        home,
        householdId: ledger.id,
        spentKeys: spent.map(({ id }) => id),
        rates: await householdRates(ledger, published),
        cards: await ledger.all('card'),
        categories: await ledger.all('category'),
        trips: await ledger.all('trip'),
        kept: (await ledger.all('kept_message')).filter(isLive),
      };
    });
    if (messages.length === 0) throw new ApiError(400, 'bad_request', 'The body holds no text.');

    const entries = await this.entriesFor(sender, messages, tables.householdId, today);
    const ledger: PlanningLedger = { ...tables, memberId: sender.userId, today, now, entries };
    const plans = planMessages(messages, ledger);
    const refused = await this.write(sender, plans, (plan) => rowsFor(plan, ledger));
    // An entry can be refused, as when its card has just been deleted. Its text must not be lost with it.
    const [lost] = await this.write(sender, refused, (plan) => keptRows(plan, ledger));
    if (lost) throw new ApiError(422, 'invalid_value', 'A message could be neither recorded nor kept.');
    return plans.map((plan) => ({ ...received(plan), ...(refused.includes(plan) && { outcome: 'kept' }) }));
  }

  /** The entries that the messages could repeat, match, cancel or learn from. */
  private async entriesFor(sender: Sender, messages: CardMessage[], householdId: string, today: Day) {
    if (messages.every(({ amount }) => amount === null)) return [];
    const open: OpenLedger = (work) => this.ledgers.read(sender, work);
    const glances = await readGlances(open);
    const keys = new Set(messages.map((message) => textMark(messageKey(message, householdId, today))));
    const days = daysAround(messages, today);
    const from = dayNumber(days.from);
    const to = dayNumber(days.to);
    // A purchase's other refunds may be of any later day.
    const cancels = messages.some(({ kind }) => kind === 'cancellation');
    const isNear = ({ purchaseDay, flags }: Glance) =>
      purchaseDay >= from && (purchaseDay <= to || (cancels && (flags & FLAGS.income) !== 0));
    const related = glances.filter((glance) => isNear(glance) || keys.has(glance.messageKey));
    const habits = habitsAmong(glances, new Set(messages.map(({ merchant }) => merchantMark(merchant))));
    return wholeEntries(await openEntries(open, [...related, ...habits]));
  }

  /** Gives the plans that were refused. A row's id is its message's key, so two requests at once make one row. */
  private async write(sender: Sender, plans: MessagePlan[], rowsOf: (plan: MessagePlan) => object[]) {
    const writing = plans.map((plan) => ({ plan, rows: rowsOf(plan) })).filter(({ rows }) => rows.length > 0);
    if (writing.length === 0) return [];
    const changes = writing.map(({ rows }) => ({ change_id: randomUUID(), if_absent: true, rows }));
    const results = await this.changes.apply(sender, changes);
    return writing.filter((_, index) => results[index]?.status !== 200).map(({ plan }) => plan);
  }
}
