import { createReadStream } from 'node:fs';
import { type Day, isCurrency, isDay, isRateFigure, localDay, type RateTable } from '@family-ledger/core';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { faultCode } from '../common/faults';
import { readCsv } from './formats/csv';
import { readJson } from './formats/json';
import { type QuotedDay, RateFileError } from './formats/quoted-day';
import { readXml } from './formats/xml';

const MAX_MEGABYTES = 32;

// Only spellings that cannot be read two ways: the year comes first, or the month is a word.
const DATE_SPELLINGS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'yyyy. M. d.',
  'yyyy年M月d日',
  'd MMMM yyyy',
  'd-MMM-yyyy',
  'MMMM d, yyyy',
];

/** The rate tables in a file, oldest first. A file with any doubtful value is refused whole. */
export async function readRates(file: AsyncIterable<Uint8Array>): Promise<RateTable[]> {
  const tables = new Map<Day, RateTable>();
  for (const day of readDays(await readText(file))) {
    const asOf = readDate(day);
    const table = tables.get(asOf) ?? { base: 'EUR', asOf, rates: {} };
    addQuotes(table, day);
    if (Object.keys(table.rates).length > 0) tables.set(asOf, table);
  }
  if (tables.size === 0) throw new RateFileError('It holds no rate for any supported currency.');
  return [...tables.values()].sort((a, b) => a.asOf.localeCompare(b.asOf));
}

export async function readRateFile(path: string): Promise<RateTable[]> {
  try {
    return await readRates(createReadStream(path));
  } catch (error) {
    const reason =
      error instanceof RateFileError ? error.message : `It cannot be read (${faultCode(error) ?? String(error)}).`;
    throw new RateFileError(`No rates were loaded from ${path}. ${reason}`);
  }
}

async function readText(file: AsyncIterable<Uint8Array>): Promise<string> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of file) {
    size += chunk.length;
    if (size > MAX_MEGABYTES * 2 ** 20) throw new RateFileError(`It is larger than ${MAX_MEGABYTES} MB.`);
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

function readDays(text: string): QuotedDay[] {
  const content = text.trimStart();
  if (/^[{[]/.test(content)) return readJson(content);
  return content.startsWith('<') ? readXml(content) : readCsv(text);
}

function readDate({ place, date }: QuotedDay): Day {
  const text = date
    .normalize('NFKC')
    .trim()
    .replace(/[ T]00:00(:00)?$/, '');
  if (isDay(text)) return text;
  const moment = DATE_SPELLINGS.map((spelling) => parse(text, spelling, 0)).find(isValid);
  if (moment && isDay(localDay(moment))) return localDay(moment);
  throw new RateFileError(`At ${place}: cannot be sure of the date "${date.slice(0, 40)}". Write it as YYYY-MM-DD.`);
}

function addQuotes(table: RateTable, { place, quotes }: QuotedDay): void {
  const refuse = (reason: string) => new RateFileError(`At ${place}: ${reason}`);
  for (const [name, text] of quotes) {
    const currency = name.trim().toUpperCase();
    if (!/^[A-Z]{3}$/.test(currency)) throw refuse(`"${name.slice(0, 40)}" is not a three-letter currency code.`);
    // Other currencies are checked too: a stray spelling there shows that the whole file is written another way.
    const rate = Number(text);
    if (!/^\d+(\.\d+)?$/.test(text.trim()) || !isRateFigure(String(rate))) {
      throw refuse(`${currency} is "${text.slice(0, 40)}". Write a rate above zero as 1745.84, with no grouping.`);
    }
    if (currency === 'EUR' && rate !== 1) throw refuse(`EUR is ${rate}, so these rates are not in units per euro.`);
    if (currency === 'EUR' || !isCurrency(currency)) continue;
    if ((table.rates[currency] ?? rate) !== rate) throw refuse(`${currency} has two rates for ${table.asOf}.`);
    table.rates[currency] = rate;
  }
}
