import { type CellObject, read, SSF, type WorkBook } from '@e965/xlsx';
import { addRow, type Cell, damagedFile, lockedFile, type Sheet } from './sheet';

const DAY_MS = 86_400_000;
const DAYS_TO_1970 = { from1900: 25_569, from1904: 24_107 };
const LAST_SERIAL = 400_000;

const formats = SSF as { is_date(format: string): boolean };

/** Serial dates are local time, so they are written out with no zone. */
function dateText(serial: number, from1904: boolean): string {
  const days = serial - (from1904 ? DAYS_TO_1970.from1904 : DAYS_TO_1970.from1900);
  const moment = new Date(Math.round((days * DAY_MS) / 1000) * 1000).toISOString();
  if (serial < 1) return moment.slice(11, 16);
  return Number.isInteger(serial) ? moment.slice(0, 10) : `${moment.slice(0, 10)} ${moment.slice(11, 16)}`;
}

function valueOf(cell: CellObject | undefined, from1904: boolean): Cell {
  if (cell?.v === undefined) return '';
  if (cell.t === 'e') return '#ERROR';
  if (typeof cell.v !== 'number') return String(cell.v);
  const isDate = typeof cell.z === 'string' && cell.z !== 'General' && formats.is_date(cell.z);
  return isDate && cell.v >= 0 && cell.v < LAST_SERIAL ? dateText(cell.v, from1904) : cell.v;
}

function open(bytes: Uint8Array): WorkBook {
  try {
    return read(bytes, { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false });
  } catch (error) {
    if (/password|encrypt/i.test(String(error))) throw lockedFile();
    throw damagedFile('it does not open as a spreadsheet');
  }
}

export function readWorkbook(bytes: Uint8Array): Sheet[] {
  const book = open(bytes);
  const from1904 = book.Workbook?.WBProps?.date1904 === true;
  return book.SheetNames.map((name) => {
    const sheet: Sheet = { name, rows: [] };
    const rows = (book.Sheets[name]?.['!data'] ?? []) as (CellObject[] | undefined)[];
    rows.forEach((cells, index) => {
      const values = Array.from(cells ?? [], (cell) => valueOf(cell, from1904));
      addRow(sheet, index + 1, values);
    });
    return sheet;
  });
}
