import { Refusal } from '../errors';

export const UNKNOWN_FIELD_LIMITS = { count: 64, depth: 8, characters: 32_000 };

const FIELD_NAME = /^[a-z]\w{0,63}$/i;

/** A trip's status follows from its dates, and is never stored. */
const isStorable = (field: string) => FIELD_NAME.test(field) && !(field in Object.prototype) && field !== 'status';

const nestsWithin = (value: unknown, depth: number): boolean =>
  typeof value !== 'object' ||
  value === null ||
  (depth > 0 && Object.values(value).every((inner) => nestsWithin(inner, depth - 1)));

/** The fields of untrusted input that `known` does not have. Throws a Refusal when they are too large to keep. */
export function unknownFields(input: object, known: object): object {
  const names = Object.keys(input).filter((field) => !(field in known) && isStorable(field));
  if (names.length === 0) return {};
  const { count, depth, characters } = UNKNOWN_FIELD_LIMITS;
  const fields = Object.fromEntries(names.slice(0, count).map((field) => [field, Reflect.get(input, field)]));
  if (names.length > count || !nestsWithin(fields, depth) || JSON.stringify(fields).length > characters)
    throw new Refusal('too_large');
  return fields;
}
