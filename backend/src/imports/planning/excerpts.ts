import { ENTITIES, isWritable, MATCH_WITHIN_DAYS } from '@family-ledger/core';
import { habitsAmong, readGlances } from '../../ledger/entry-lookup';
import { amountMark, dayNumber, FLAGS, type Glance, merchantMark } from '../../ledger/glance';
import type { OpenLedger } from '../../ledger/open-ledger';
import type { ImportRecord } from '../import-records';
import { LedgerExcerpt } from '../ledger-excerpt';
import type { FileReading } from '../reading/read-file';

const dayAndAmount = (day: number, amount: number) => day * 2 ** 16 + amount;

/** Whether `Matcher` could take an entry for one of the file's rows. A rule that is added there needs its case here. */
function couldMatch({ entries, source, statement }: FileReading): (glance: Glance) => boolean {
  const days = new Set<number>();
  const prices = new Set<number>();
  for (const { day, amount, original } of entries) {
    const marks = (original ? [amount, original.amount] : [amount]).map(amountMark);
    const own = dayNumber(day);
    for (let near = own - MATCH_WITHIN_DAYS; near <= own + MATCH_WITHIN_DAYS; near++) {
      days.add(near);
      for (const mark of marks) prices.add(dayAndAmount(near, mark));
    }
  }
  const exported = new Set(source === 'family_ledger' ? entries.map(({ id }) => id) : []);
  return ({ id, flags, day, purchaseDay, amount, homeAmount }) =>
    prices.has(dayAndAmount(day, amount)) ||
    prices.has(dayAndAmount(day, homeAmount)) ||
    // No share has its purchase's full price.
    ((flags & FLAGS.share) !== 0 && days.has(purchaseDay)) ||
    (statement && (flags & FLAGS.awaitsStatement) !== 0 && days.has(day)) ||
    // A withdrawal is billed together with its fee.
    (statement && (flags & FLAGS.cashMove) !== 0) ||
    exported.has(id);
}

/** What planning this file's import needs of the ledger. */
export function excerptForFile(open: OpenLedger, glances: Glance[], file: FileReading): Promise<LedgerExcerpt> {
  const merchants = [...new Set(file.entries.map(({ merchant }) => merchant))];
  const habits = new Set(habitsAmong(glances, new Set(merchants.map(merchantMark))));
  const matches = couldMatch(file);
  const entries = glances.filter((glance) => habits.has(glance) || matches(glance));
  return LedgerExcerpt.read(open, entries, ['member', 'category', 'card', 'trip', 'installment']);
}

/** An import's own entries, or all of them if it made something that another could have come to use. */
export async function excerptForUndo(open: OpenLedger, { trace }: ImportRecord): Promise<LedgerExcerpt> {
  const own = new Set(trace.rows.map(([, entryId]) => entryId));
  const entries = (await readGlances(open)).filter(({ id }) => trace.made.length > 0 || own.has(id));
  const others = ENTITIES.filter((entity) => isWritable(entity) && entity !== 'transaction');
  return LedgerExcerpt.read(open, entries, others);
}
