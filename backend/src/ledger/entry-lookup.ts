import { isLive, type Transaction } from '@family-ledger/core';
import { sql } from 'drizzle-orm';
import { giveWay } from '../common/give-way';
import { READ_IN_INDEX_ORDER, rowsOf } from '../database/connection';
import { FLAGS, type Glance, glanceOf, NO_MARK, SEALED_GLANCE_LENGTH } from './glance';
import type { Ledger } from './ledger';
import { ROWS_PER_STEP, withWholePurchases } from './ledger-pages';
import { isAnyOf } from './ledger-tables';
import { transactions } from './ledger.schema';
import type { OpenLedger } from './open-ledger';

const GLANCES_PER_STEP = 10_000;
const BLANK_GLANCE = 'A'.repeat(SEALED_GLANCE_LENGTH);

async function glancesAfter({ tables }: Ledger, since: number) {
  await tables.tx.execute(READ_IN_INDEX_ORDER);
  const [page] = await rowsOf<{ ids: string | null; glances: string | null; until: string | null }>(
    tables.tx,
    sql`select string_agg(id::text, ',') as ids, max(stamp) as until,
        string_agg(case when octet_length(glance) = ${SEALED_GLANCE_LENGTH} then glance else ${BLANK_GLANCE} end, '') as glances
      from (select id, stamp, glance from ${transactions} where household_id = ${tables.householdId} and stamp > ${since}
        order by stamp limit ${GLANCES_PER_STEP}) as page`,
  );
  const ids = page?.ids?.split(',') ?? [];
  return { ids, glances: tables.seal.glances.openAll(ids, page?.glances ?? ''), until: Number(page?.until) };
}

/** For entries that an earlier release stored. A row that is being written is skipped, and gets its glance from that. */
async function makeGlances(ledger: Ledger, ids: string[]): Promise<Glance[]> {
  const { tx, seal, householdId } = ledger.tables;
  const glances = (await ledger.all('transaction', isAnyOf('id', ids))).map(glanceOf);
  const sealed = JSON.stringify(Object.fromEntries(glances.map((glance) => [glance.id, seal.glances.seal(glance)])));
  await tx.execute(
    sql`update ${transactions} set glance = ${sealed}::text::jsonb ->> id::text where ctid = any(array(
      select ctid from ${transactions} where household_id = ${householdId} and ${isAnyOf('id', ids)} and glance is null
      for update skip locked))`,
  );
  return glances;
}

async function inSteps<T>(open: OpenLedger, ids: string[], step: (ledger: Ledger, some: string[]) => Promise<T[]>) {
  const results: T[] = [];
  for (let start = 0; start < ids.length; start += ROWS_PER_STEP) {
    await giveWay();
    results.push(...(await open((ledger) => step(ledger, ids.slice(start, start + ROWS_PER_STEP)))));
  }
  return results;
}

/** A glance at each live entry. It costs a small part of what opening them does. */
export async function readGlances(open: OpenLedger): Promise<Glance[]> {
  const found: Glance[] = [];
  const lacking: string[] = [];
  for (let since = 0, more = true; more; await giveWay()) {
    const { ids, glances, until } = await open((ledger) => glancesAfter(ledger, since));
    for (const [at, id] of ids.entries()) {
      const glance = glances[at];
      if (glance) found.push(glance);
      else lacking.push(id);
    }
    since = until;
    more = ids.length === GLANCES_PER_STEP;
  }
  return [...(await inSteps(open, lacking, makeGlances)), ...found].filter(({ flags }) => flags & FLAGS.live);
}

/** The live entries of these glances in their order, and all the shares of any purchase among them. */
export async function openEntries(open: OpenLedger, glances: Glance[]): Promise<Transaction[]> {
  const ids = [...new Set(glances.map(({ id }) => id))];
  const seenPurchases = new Set<string>();
  const entries = await inSteps(open, ids, async (ledger, some) =>
    withWholePurchases(ledger, await ledger.all('transaction', isAnyOf('id', some)), seenPurchases),
  );
  const places = new Map(ids.map((id, at) => [id, at]));
  const placeOf = ({ id }: Transaction) => places.get(id) ?? ids.length;
  return entries.filter(isLive).sort((a, b) => placeOf(a) - placeOf(b));
}

/** The entries of each group's latest day. */
function latestOfEach(glances: Glance[], groupOf: (glance: Glance) => number): Glance[] {
  const latest = new Map<number, number>();
  for (const glance of glances)
    latest.set(groupOf(glance), Math.max(glance.purchaseDay, latest.get(groupOf(glance)) ?? -Infinity));
  return glances.filter((glance) => glance.purchaseDay === latest.get(groupOf(glance)));
}

/** The entries that teach which card a message names, and which category and card go with these merchants. */
export function habitsAmong(glances: Glance[], merchantMarks: Set<number>): Glance[] {
  const lessons = glances.filter(({ cardLesson }) => cardLesson !== NO_MARK);
  const atMerchants = glances.filter(({ merchant }) => merchant !== NO_MARK && merchantMarks.has(merchant));
  return [
    ...latestOfEach(lessons, ({ cardLesson }) => cardLesson),
    ...latestOfEach(atMerchants, ({ merchant, flags }) => flags * 2 ** 32 + merchant),
  ];
}
