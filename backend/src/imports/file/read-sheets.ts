import { IMPORT_LIMITS } from '@family-ledger/core';
import { detect } from 'chardet';
import { decode, encodingExists } from 'iconv-lite';
import { isWorkbook, repackWorkbook } from './archive';
import { readSeparatedText } from './separated-text';
import { fileTooLarge, MAX_SHEET_ROWS, MEGABYTE, type Sheet, unreadableFile } from './sheet';
import { type Allowance, unpack } from './unpack';

export interface OpenedFile {
  sheets: Sheet[];
  /** Of a text file. */
  encoding?: string;
}

const SIGNATURES = { zip: '504b0304', compound: 'd0cf11e0', pdf: '25504446' };
const DETECTED_BYTES = 32 * 1024;

/** The detector names an encoding's older, narrower form. */
const USUAL_NAMES = new Map([
  ['ASCII', 'utf-8'],
  ['EUC-KR', 'cp949'],
  ['Shift_JIS', 'cp932'],
  ['ISO-8859-1', 'windows-1252'],
]);

const notATable = () =>
  unreadableFile('file_unsupported', 'This is not a CSV file or a spreadsheet. Export it as CSV or Excel.');

// The two large libraries load only for a file that needs them.
const readWorkbook = async (bytes: Uint8Array) => ({ sheets: (await import('./workbook.js')).readWorkbook(bytes) });
const readHtml = async (html: string) => (await import('./html-table.js')).readHtmlTables(html);

async function readText(bytes: Buffer, chosen?: string): Promise<OpenedFile> {
  const detected = chosen ?? detect(bytes.subarray(0, DETECTED_BYTES)) ?? '';
  const encoding = USUAL_NAMES.get(detected) ?? (encodingExists(detected) ? detected.toLowerCase() : 'utf-8');
  const text = decode(bytes, encoding);
  const start = text.trimStart().slice(0, 2000);
  // eslint-disable-next-line no-control-regex
  if (!chosen && (start.match(/[\u0000-\u0008]/g)?.length ?? 0) > start.length / 50) throw notATable();
  if (!start.startsWith('<')) return { sheets: [readSeparatedText(text)], encoding };
  if (/<Workbook\s/.test(start) && !/<html/i.test(start)) return readWorkbook(bytes);
  return { sheets: [await readHtml(text)], encoding };
}

async function readArchive(bytes: Buffer, encoding?: string, outer?: Allowance): Promise<OpenedFile> {
  const allowance = outer ?? { bytes: IMPORT_LIMITS.unpackedMegabytes * MEGABYTE };
  const files = await unpack(bytes, allowance);
  if (isWorkbook(files)) return readWorkbook(repackWorkbook(files));
  const tables = Object.entries(files).filter(([name]) => /\.(csv|tsv|txt|xlsx?)$/i.test(name));
  if (outer || tables.length === 0) throw notATable();
  const opened: OpenedFile = { sheets: [] };
  for (const [name, content] of tables) {
    const inner = await readSheets(Buffer.from(content), encoding, allowance);
    opened.sheets.push(...inner.sheets.map((sheet) => ({ ...sheet, name: sheet.name ?? name })));
    opened.encoding ??= inner.encoding;
    checkRowCount(opened);
  }
  return opened;
}

function checkRowCount(file: OpenedFile): OpenedFile {
  if (file.sheets.reduce((count, sheet) => count + sheet.rows.length, 0) > MAX_SHEET_ROWS) throw fileTooLarge();
  return file;
}

/** Opens a file by what its bytes are, whatever its name. `outer` is for a file that came out of a zip. */
export async function readSheets(bytes: Buffer, encoding?: string, outer?: Allowance): Promise<OpenedFile> {
  switch (bytes.toString('hex', 0, 4)) {
    case SIGNATURES.pdf:
      throw unreadableFile('file_pdf', 'A PDF cannot be read. Download the statement as CSV or Excel.');
    case SIGNATURES.zip:
      return checkRowCount(await readArchive(bytes, encoding, outer));
    case SIGNATURES.compound:
      return checkRowCount(await readWorkbook(bytes));
    default:
      return readText(bytes, encoding);
  }
}
