import {
  type Currency,
  type Day,
  decimalsOf,
  IMPORT_GAPS,
  type ImportGap,
  type ImportPreview,
  type ImportQuestion,
  type ImportSource,
  type LeftOutRow,
  type ReadingChoices,
} from '@family-ledger/core';
import { surveyAmounts } from '../cells/amounts';
import { surveyDates } from '../cells/dates';
import { readSheets } from '../file/read-sheets';
import { type Cell, emptyFile, type Sheet } from '../file/sheet';
import { SOURCES } from '../sources';
import { anyTable, type RememberedLayout } from '../sources/any-table';
import type { FileEntry } from './file-entry';
import { Line } from './line';
import { leftOutRow, readLines } from './read-lines';
import type { Source } from './source';
import type { Table } from './table';

export interface ReadingOptions {
  choices: ReadingChoices;
  home: Currency;
  /** The furthest date that an entry may have. */
  latest: Day;
  /** How the household read other tables before, latest first. */
  remembered: RememberedLayout[];
}

export interface FileReading {
  source: ImportSource;
  statement: boolean;
  entries: FileEntry[];
  leftOut: LeftOutRow[];
  questions: ImportQuestion[];
  gaps: ImportGap[];
  reading: ReadingChoices;
  table: ImportPreview['table'];
  /** Names the header of a table that was read by chosen columns. */
  layout?: string;
}

function knownSource(sheets: Sheet[]): Source | undefined {
  const fits = SOURCES.map((source) => {
    const tables = sheets.flatMap((sheet) => source.findTable(sheet) ?? []);
    return Math.max(0, ...tables.map((table) => source.fit(table)));
  });
  const best = Math.max(...fits);
  return best > 0 ? SOURCES[fits.indexOf(best)] : undefined;
}

function aroundTables(sheets: Sheet[], tables: Table[]): LeftOutRow[] {
  return sheets.flatMap((sheet): LeftOutRow[] => {
    const table = tables.find((found) => found.sheet === sheet);
    if (table) return table.above.map((row) => leftOutRow(sheet, row, 'heading'));
    return [{ sheet: sheet.name, row: null, reason: 'other_sheet', text: '' }];
  });
}

/** Settles how dates and amounts are spelled, from the whole file, and reads its rows. */
function readTables(source: Source, tables: Table[], { choices, home, latest }: ReadingOptions) {
  const lines = tables.flatMap((table) => table.rows.map((row) => new Line(table, row)));
  const reading: ReadingChoices = {};
  const questions: ImportQuestion[] = [];
  const ask = (about: ImportQuestion['about'], value: Cell) => {
    const row = lines.find((line) => line.row.cells.includes(value))?.row.number ?? null;
    questions.push({ about, row, value: String(value) });
  };

  const dateCells = lines.map((line) => line.cell('date'));
  const dates = surveyDates(dateCells, latest);
  const usual = dates.orders.find((order) => order === source.dateOrder);
  if (dates.doubtful !== undefined) {
    reading.date_order = choices.date_order ?? usual;
    if (!reading.date_order) ask('date_order', dates.doubtful);
  }

  const amounts = surveyAmounts(lines.flatMap((line) => source.amountColumns.map((column) => line.cell(column))));
  if (amounts.doubtful !== undefined) reading.decimal_mark = choices.decimal_mark;
  for (const line of lines) line.decimalMark = reading.decimal_mark ?? amounts.mark;

  const currency = source.currency ?? choices.currency ?? home;
  const dateOrder = reading.date_order ?? dates.orders[0] ?? 'ymd';
  const { entries, leftOut, assumed } = readLines(lines, source, { dateOrder, currency, latest });

  // 1.234 won can only be thousands.
  const hasCents = entries.some((entry) => decimalsOf(entry.currency) > 0);
  if (amounts.doubtful !== undefined && hasCents && !reading.decimal_mark) ask('decimal_mark', amounts.doubtful);
  if (!source.currency && assumed.length > 0) {
    const cents =
      !choices.currency && decimalsOf(currency) === 0 && assumed.find(({ amount }) => /\.\d*[1-9]/.test(amount));
    if (cents) questions.push({ about: 'currency', row: cents.row, value: cents.amount });
    else reading.currency = entries.find(({ row }) => row === assumed[0]?.row)?.currency ?? currency;
  }
  const lacking = lines.length > 0 ? source.gaps?.(lines) : undefined;
  return { entries, leftOut, questions, reading, gaps: IMPORT_GAPS.filter((gap) => lacking?.[gap]) };
}

/** Reads a file into the common table. It knows nothing of the ledger. */
export async function readFile(bytes: Buffer, options: ReadingOptions): Promise<FileReading> {
  const { sheets: all, encoding } = await readSheets(bytes, options.choices.encoding);
  const sheets = all.filter((sheet) => sheet.rows.length > 0);
  if (sheets.length === 0) throw emptyFile();

  const known = options.choices.columns ? undefined : knownSource(sheets);
  const other = known ? undefined : anyTable(sheets, options.choices, options.remembered);
  const source = known ?? other?.source;
  const about = { source: source?.id ?? 'columns', statement: source?.statement ?? false, table: other?.columns ?? [] };
  if (!source) {
    const questions: ImportQuestion[] = [{ about: 'columns', row: null, value: '' }];
    return {
      ...about,
      entries: [],
      leftOut: [],
      gaps: [],
      questions,
      reading: { encoding, columns: other?.choices.columns },
    };
  }

  const tables = sheets.flatMap((sheet) => source.findTable(sheet) ?? []);
  const read = readTables(source, tables, { ...options, choices: other?.choices ?? options.choices });
  const unknown = sheets.filter((sheet) => !known?.findTable(sheet));
  const nearlyKnown = unknown.some((sheet) => (known ? [known] : SOURCES).some((one) => one.resembles?.(sheet)));
  const { columns, spending_sign } = other?.choices ?? {};
  return {
    ...about,
    ...read,
    gaps: nearlyKnown ? ['layout', ...read.gaps] : read.gaps,
    leftOut: [...aroundTables(sheets, tables), ...read.leftOut],
    reading: { encoding, columns, spending_sign, ...read.reading },
    layout: other?.layout,
  };
}
