import { isRecord } from '@family-ledger/core';
import { type JsonLimits, passedLimit } from '../../common/json-shape';
import { type QuotedDay, RateFileError } from './quoted-day';

const LIMITS: JsonLimits = { depth: 8, containers: 100_000, values: 1_000_000 };
const EXAMPLE = '{"base":"EUR","asOf":"2025-01-10","rates":{"KRW":1450,"JPY":160}}';

/** One table as `GET /rates` gives it, or a list of them. */
export function readJson(text: string): QuotedDay[] {
  return [parse(text)].flat().map((table, index) => {
    const place = `table ${index + 1}`;
    if (!isRecord(table) || !isRecord(table.rates)) throw new RateFileError(`At ${place}: expected ${EXAMPLE}.`);
    if (table.base !== 'EUR')
      throw new RateFileError(`At ${place}: "base" must be "EUR", with rates in units per euro.`);
    const quotes = Object.entries(table.rates).map(([currency, rate]): [string, string] => [currency, spell(rate)]);
    return { place, date: spell(table.asOf ?? ''), quotes };
  });
}

const spell = (value: unknown): string => (typeof value === 'string' ? value : JSON.stringify(value));

function parse(text: string): unknown {
  const passed = passedLimit(Buffer.from(text), LIMITS);
  if (passed === 'depth')
    throw new RateFileError(`The JSON is nested more than ${LIMITS.depth} deep. Expected ${EXAMPLE}.`);
  if (passed) throw new RateFileError(`The JSON holds more than ${LIMITS[passed]} ${passed}.`);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new RateFileError(`The JSON is broken. ${(error as SyntaxError).message}`);
  }
}
