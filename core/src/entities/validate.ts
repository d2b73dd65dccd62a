import { validateSync } from 'class-validator';
import { toTimestamp } from '../calendar/timestamps';
import { type FieldError, Refusal } from '../errors';
import { isRecord } from './checks';
import { type Rows, WRITABLE, type WritableEntity } from './entities';
import { unknownFields } from './unknown-fields';

export type FieldErrors<Row> = Partial<Record<keyof Row & string, FieldError>>;

function errorsOf<Row extends object>(instance: Row): FieldErrors<Row> {
  const errors = validateSync(instance).map(({ property, constraints }) => [property, constraints?.checked]);
  return Object.fromEntries(errors) as FieldErrors<Row>;
}

/** The error of each field that fails its entity's checks. */
export const fieldErrors = <Row extends object>(model: new () => Row, fields: Partial<Row>): FieldErrors<Row> =>
  errorsOf(Object.assign(new model(), fields));

function tidy(field: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (field === 'id' || field.endsWith('_id')) return value.toLowerCase();
  if (field.endsWith('_at')) return toTimestamp(value);
  return field.endsWith('name') ? value.trim() : value;
}

/**
 * Reads untrusted input as a plain object of the model: unknown fields are dropped, and missing ones take `implied`
 * or their default. Throws a Refusal with the first error.
 */
export function readAs<Row extends object>(model: new () => Row, input: unknown, implied: object = {}): Row {
  if (!isRecord(input)) throw new Refusal('invalid_value');
  const instance = new model() as Record<string, unknown>;
  const fields = Object.keys(instance);
  for (const field of fields) instance[field] = input[field] ?? Reflect.get(implied, field) ?? instance[field];
  const [error] = Object.values(errorsOf(instance));
  if (error) throw new Refusal(error);
  return Object.fromEntries(fields.map((field) => [field, tidy(field, instance[field])])) as Row;
}

/** Like `readAs`, but it keeps the fields of a later release as they are. */
export function readRow<E extends WritableEntity>(entity: E, input: unknown, implied: object = {}): Rows[E] {
  const row = readAs<Rows[E]>(WRITABLE[entity].model, input, implied);
  return { ...row, ...unknownFields(input as object, row) };
}
