import {
  habitKey,
  homeMinor,
  isApproximate,
  isBetweenPeople,
  isFixedCost,
  isLive,
  monthOf,
  newRow,
  searchTextOf,
  type Transaction,
} from '@family-ledger/core';
import { type Database, insertRows, selectJson, type SqlValue } from './database';

/** The fields that are kept in a column instead of in `body`. Changing this list takes a step in `schema.ts`. */
const FIELD_COLUMNS = {
  day: 'occurred_on',
  id: 'id',
  type: 'type',
  member_id: 'member_id',
  category_id: 'category_id',
  card_id: 'card_id',
  trip_id: 'trip_id',
  purchase_id: 'installment_id',
  deleted_at: 'deleted_at',
} as const satisfies Record<string, keyof Transaction>;

function homeAmountInMinorUnits(entry: Transaction): number | null {
  const amount = homeMinor(entry, entry.home_currency);
  return amount === null ? null : Number(amount);
}

/** What queries need worked out from an entry. A phone whose table has other columns rebuilds it when it opens. */
const DERIVED_COLUMNS: Record<string, (entry: Transaction) => SqlValue> = {
  home_currency: (entry) => entry.home_currency,
  home_minor: homeAmountInMinorUnits,
  approximate: (entry) => Number(isLive(entry) && isApproximate(entry)),
  refund_of: (entry) => entry.refund_of,
  search_text: searchTextOf,
  habit_key: (entry) => (isLive(entry) ? habitKey(entry) : null),
  to_review: (entry) => Number(isLive(entry) && entry.to_review),
  owing: (entry) => Number(isLive(entry) && isBetweenPeople(entry)),
  month: (entry) => (isLive(entry) ? monthOf(entry.occurred_on) : null),
  refund: (entry) => Number(entry.refund),
  fixed: (entry) => Number(isFixedCost(entry)),
  merchant: (entry) => entry.merchant,
};

/** Raise this when a derived column keeps its name and changes its meaning. */
const DERIVED_REVISION = 2;

const COLUMNS = [...Object.keys(FIELD_COLUMNS), ...Object.keys(DERIVED_COLUMNS)];
const FIELDS = Object.values(FIELD_COLUMNS);
const DERIVERS = Object.values(DERIVED_COLUMNS);
const OUTSIDE_BODY = new Set<string>([...FIELDS, 'household_id']);
const DEFAULTS: Record<string, unknown> = { ...newRow('transaction', {}) };
const KNOWN_FIELDS = Object.keys(DEFAULTS);
const ROWS_PER_COPY = 5000;

/** Clustered by day, so a month is one run of pages however long the history is. */
export const CREATE_ENTRIES = `CREATE TABLE entries (${COLUMNS.join(', ')}, body TEXT NOT NULL,
  PRIMARY KEY (day, id) /* revision ${DERIVED_REVISION} */) WITHOUT ROWID`;

/** What the entries of one tally have in common. */
export const TALLIED_COLUMNS =
  'category_id, card_id, member_id, type, refund, trip_id, fixed, approximate, home_currency';

const CREATE_INDEXES = `
  CREATE UNIQUE INDEX entries_by_id ON entries (id);
  CREATE INDEX entries_by_trip ON entries (trip_id) WHERE trip_id IS NOT NULL;
  CREATE INDEX entries_by_purchase ON entries (purchase_id) WHERE purchase_id IS NOT NULL;
  CREATE INDEX entries_by_refunded ON entries (refund_of) WHERE refund_of IS NOT NULL;
  CREATE INDEX entries_by_habit ON entries (habit_key, day) WHERE habit_key IS NOT NULL;
  CREATE INDEX entries_to_review ON entries (to_review) WHERE to_review = 1;
  CREATE INDEX entries_owing ON entries (owing) WHERE owing = 1;
  CREATE INDEX entries_tallied ON entries (month, ${TALLIED_COLUMNS}, day, home_minor) WHERE month IS NOT NULL;
  CREATE INDEX entries_deleted ON entries (deleted_at) WHERE deleted_at IS NOT NULL;
  CREATE INDEX entries_approximate ON entries (approximate) WHERE approximate = 1;`;

/** SQL for a stored entry as one JSON object, less its household and the fields that have their default. */
export const ENTRY_OBJECT = `json_set(body, ${Object.entries(FIELD_COLUMNS)
  .map(([column, field]) => `'$.${field}', ${column}`)
  .join(', ')})`;

/** The same as `[field columns, body]`, which SQLite makes without parsing anything. */
const ENTRY_PAIR = `'[' || json_array(${Object.keys(FIELD_COLUMNS).join(', ')}) || ',' || body || ']'`;

/** Every other field, known to this version or not, unless it has its default. */
function bodyOf(entry: Transaction): object {
  const body: Record<string, unknown> = {};
  for (const field in entry) {
    const value = entry[field as keyof Transaction];
    if (value !== DEFAULTS[field] && !OUTSIDE_BODY.has(field)) body[field] = value;
  }
  return body;
}

export function insertEntries(db: Database, entries: Transaction[]): Promise<void> {
  const rows = entries.map((received) => {
    const entry = KNOWN_FIELDS.every((field) => field in received) ? received : newRow('transaction', received);
    return [...FIELDS.map((field) => entry[field]), ...DERIVERS.map((derive) => derive(entry)), bodyOf(entry)];
  });
  return insertRows(db, 'entries', rows);
}

/** `source` is the query from its FROM on. */
export async function selectEntries(
  db: Database,
  householdId: string,
  source: string,
  params: SqlValue[],
): Promise<Transaction[]> {
  const rows = await selectJson<[unknown[], object]>(db, `SELECT ${ENTRY_PAIR} AS item ${source}`, params);
  // A month names the same few members, categories and cards a thousand times: keep one copy of each value.
  const copies = new Map<unknown, unknown>();
  const oneCopyOf = (value: unknown) => copies.get(value) ?? copies.set(value, value).get(value);
  return rows.map(([values, body]) => {
    const entry = Object.assign({ ...DEFAULTS }, body);
    entry.household_id = householdId;
    FIELDS.forEach((field, index) => {
      const value = values[index];
      if (value !== null) entry[field] = field === 'id' ? value : oneCopyOf(value);
    });
    return entry as unknown as Transaction;
  });
}

/** Copies the entries into a table with today's derived columns. Call it inside a transaction. */
export async function rebuildEntries(db: Database): Promise<void> {
  await db.execAsync(`ALTER TABLE entries RENAME TO outdated_entries; ${CREATE_ENTRIES}`);
  const source = `FROM outdated_entries WHERE (day, id) > (?, ?) ORDER BY day, id LIMIT ${ROWS_PER_COPY}`;
  let after = ['', ''];
  for (;;) {
    const entries = await selectEntries(db, '', source, after);
    const last = entries.at(-1);
    if (!last) break;
    await insertEntries(db, entries);
    after = [last.occurred_on, last.id];
  }
  await db.execAsync(`DROP TABLE outdated_entries; ${CREATE_INDEXES}`);
}
