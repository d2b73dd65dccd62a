import { utils, write } from '@e965/xlsx';
import { readFile } from '../reading/read-file';

/** A CSV file from lines that are indented in a test. */
export const csv = (text: string): Buffer => Buffer.from(text.trim().replace(/\n +/g, '\n'));

export function workbook(sheets: Record<string, unknown[][]>, bookType: 'xlsx' | 'biff8' = 'xlsx'): Buffer {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return write(book, { type: 'buffer', bookType, bookSST: true });
}

export const read = (bytes: Buffer, choices = {}, home = 'KRW') =>
  readFile(bytes, { choices, home, latest: '2028-01-01', remembered: [] });

const entryText = ({ day, kind, amount, currency, original, months }) =>
  [day, kind, amount, currency, original && `for ${original.amount} ${original.currency}`, months > 1 && `in ${months}`]
    .filter(Boolean)
    .join(' ');

/** The source, then what each row became, in the file's order. Titles and headers are left out. */
export async function outcomes(bytes: Buffer, choices = {}, home = 'KRW'): Promise<string[]> {
  const { source, entries, leftOut, questions } = await read(bytes, choices, home);
  if (questions.length > 0) return questions.map(({ about, value }) => `${about}? ${value}`.trim());
  const rows = [...entries, ...leftOut.filter(({ reason }) => reason !== 'heading')];
  rows.sort((a, b) => (a.sheet ?? '').localeCompare(b.sheet ?? '') || a.row - b.row);
  return [source, ...rows.map((row) => ('reason' in row ? row.reason : entryText(row)))];
}
