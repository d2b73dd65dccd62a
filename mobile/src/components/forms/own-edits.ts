/** A field, then those that mean something only beside it: a currency and its amount, a start and its end. */
export type Linked<Row> = readonly [keyof Row, ...(keyof Row)[]];

interface Versions<Row> {
  /** The row when the form was opened. */
  opened: Row;
  typed: Row;
  /** The row as the ledger has it now. */
  current: Partial<Row>;
}

/**
 * Lays the fields that the member changed over the row as it is now. Once either side has changed the first of some
 * linked fields, an edit to one of them brings them all, as the member saw them.
 */
export function withOwnEdits<Row extends object>(
  { opened, typed, current }: Versions<Row>,
  linked: readonly Linked<Row>[] = [],
): Row {
  const differs = (row: Partial<Row>, key: keyof Row) => JSON.stringify(row[key]) !== JSON.stringify(opened[key]);
  const edited = (Object.keys(typed) as (keyof Row)[]).filter((key) => differs(typed, key));
  const brought = linked.filter(
    (keys) => (differs(typed, keys[0]) || differs(current, keys[0])) && keys.some((key) => edited.includes(key)),
  );
  const row = { ...typed, ...current };
  for (const key of [...edited, ...brought.flat()]) row[key] = typed[key];
  return row;
}
