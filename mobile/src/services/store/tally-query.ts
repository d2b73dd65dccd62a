import { type Day, type DayRange, inRange, isLive, type Tally, tallyOf, type Transaction } from '@family-ledger/core';
import { type Database, selectJson } from './database';
import { TALLIED_COLUMNS } from './entry-table';

export interface TallyQuery {
  /** They do not overlap. */
  spans: DayRange[];
  /** Only entries with a merchant, and each merchant apart. */
  byMerchant?: boolean;
}

type Row = [
  ...[Tally['category_id'], Tally['card_id'], Tally['member_id'], Tally['type'], refund: number, Tally['trip_id']],
  ...[fixed: number, approximate: number, Tally['home_currency'], Tally['merchant']],
  ...[Tally['day'], amount: string, count: number, priced: number],
];

/** OFFSET keeps the subquery apart, so a span is parsed once and not once for each entry. */
const SPANS = `SELECT value ->> 'from' AS first_day, value ->> 'to' AS last_day, substr(value ->> 'from', 1, 7) AS first_month
  FROM json_each(?2) LIMIT -1 OFFSET 0`;

const AMONG_LEFT_OUT = 'IN (SELECT value FROM json_each(?1))';
const NOT_LEFT_OUT = `id NOT IN (SELECT id FROM entries WHERE id ${AMONG_LEFT_OUT} OR purchase_id ${AMONG_LEFT_OUT})`;

/** SQLite adds integers exactly. A sum travels as text, since a JavaScript number could not hold every one. */
function talliesOfSpan(source: string, condition: string, byMerchant = false): string {
  const sums = 'CAST(ifnull(sum(home_minor), 0) AS TEXT), count(*), count(home_minor)';
  return `(SELECT group_concat(tally) FROM (
    SELECT json_array(${TALLIED_COLUMNS}, ${byMerchant ? 'merchant' : 'NULL'}, first_day, ${sums}) AS tally
    FROM ${source} WHERE day BETWEEN first_day AND last_day AND ${condition}
    GROUP BY ${byMerchant ? 'merchant, ' : ''}${TALLIED_COLUMNS}))`;
}

function talliesSql(byMerchant: boolean, kept: string): string {
  const live = `deleted_at IS NULL AND ${kept}`;
  if (byMerchant) return talliesOfSpan('entries', `merchant IS NOT NULL AND ${live}`, true);
  // The index has a month's entries in the order of their groups, so nothing is sorted. One day is quicker to sort.
  const fromIndex = talliesOfSpan('entries INDEXED BY entries_tallied', `month = first_month AND ${kept}`);
  return `CASE WHEN first_day < last_day AND last_day < first_month || '-32'
    THEN ${fromIndex} ELSE ${talliesOfSpan('entries', live)} END`;
}

export async function selectTallies(db: Database, query: TallyQuery, leftOut: string[]): Promise<Tally[]> {
  const tallies = talliesSql(query.byMerchant ?? false, leftOut.length > 0 ? NOT_LEFT_OUT : 'true');
  const params = [JSON.stringify(leftOut), JSON.stringify(query.spans)];
  const rows = await selectJson<Row>(db, `SELECT ${tallies} AS item FROM (${SPANS})`, params);
  return rows.map((row) => {
    const [category_id, card_id, member_id, type, refund, trip_id, fixed, approximate, home_currency, ...rest] = row;
    const [merchant, day, amount, count, priced] = rest;
    return {
      type,
      refund: refund === 1,
      member_id,
      category_id,
      card_id,
      trip_id,
      home_currency,
      merchant,
      day,
      fixed: fixed === 1,
      approximate: approximate === 1,
      amount: BigInt(amount),
      count,
      unpriced: count - priced,
    };
  });
}

/** The date of the earliest entry, if there is one. */
export function selectFirstDay(db: Database, leftOut: string[]): Promise<Day[]> {
  const sql = `SELECT json_quote(day) AS item FROM entries WHERE deleted_at IS NULL AND ${NOT_LEFT_OUT} ORDER BY day LIMIT 1`;
  return selectJson<Day>(db, sql, [JSON.stringify(leftOut)]);
}

/** What the query makes of entries that are not stored yet. */
export const tallyEntries = (entries: Transaction[], { spans, byMerchant }: TallyQuery): Tally[] =>
  entries.flatMap((entry) => {
    const span = spans.find((days) => inRange(entry.occurred_on, days));
    const counts = span && isLive(entry) && (!byMerchant || entry.merchant !== null);
    return counts ? [{ ...tallyOf(entry), day: span.from }] : [];
  });
