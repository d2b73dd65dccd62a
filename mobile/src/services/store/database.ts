export type SqlValue = string | number | null;

/** The part of expo-sqlite that the ledger store uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, params: SqlValue[]): Promise<Row | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** The rows of a query as one array. On the web each value crosses a worker boundary, so they come as one string. */
export async function selectJson<Item>(db: Database, sql: string, params: SqlValue[] = []): Promise<Item[]> {
  const row = await db.getFirstAsync<{ items: string | null }>(
    `SELECT group_concat(item) AS items FROM (${sql})`,
    params,
  );
  return JSON.parse(`[${row?.items ?? ''}]`) as Item[];
}

/** Each row is its plain columns followed by its body. They travel as one string, and SQLite takes them apart. */
export async function insertRows(db: Database, table: string, rows: unknown[][]): Promise<void> {
  const [first] = rows;
  if (!first) return;
  const columns = first.map((_, index) => `value ${index === first.length - 1 ? '->' : '->>'} ${index}`);
  // OFFSET keeps the subquery apart, so a row is parsed once and not once for each column.
  const parsed = 'SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0';
  const sql = `INSERT OR REPLACE INTO ${table} SELECT ${columns.join(', ')} FROM (${parsed})`;
  await db.runAsync(sql, [JSON.stringify(rows)]);
}
