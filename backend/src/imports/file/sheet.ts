import { type ErrorCode, IMPORT_LIMITS } from '@family-ledger/core';
import { ApiError } from '../../common/api-error';

/** A spreadsheet's number, or text. A cell formatted as a date is text, year first. */
export type Cell = string | number;

export interface SheetRow {
  /** Counted from 1, blank rows included. */
  number: number;
  cells: Cell[];
}

/** The rows that hold something. */
export interface Sheet {
  name: string | null;
  rows: SheetRow[];
  /** Split at a separator, so that a stray one shifts the cells after it. */
  separated?: boolean;
}

export const MEGABYTE = 1024 * 1024;
export const MAX_COLUMNS = 256;
/** Excel's own limit, up to which it may pad a row with empty cells. */
const WIDEST_SHEET = 16_384;
/** Titles and totals do not count against the limit. */
export const MAX_SHEET_ROWS = IMPORT_LIMITS.rows + 1000;

export const unreadableFile = (code: ErrorCode, message: string) => new ApiError(422, code, message);

export const emptyFile = () => unreadableFile('file_empty', 'The file has no rows.');

export const damagedFile = (detail: string) => unreadableFile('file_damaged', `The file is damaged: ${detail}.`);

export const lockedFile = () =>
  unreadableFile('file_password', 'The file has a password. Open it, save it without one, and import that.');

export function fileTooLarge(): ApiError {
  const { megabytes, unpackedMegabytes, rows } = IMPORT_LIMITS;
  const limits = `${megabytes} MB, ${unpackedMegabytes} MB unpacked, ${rows} rows and ${MAX_COLUMNS} columns`;
  return new ApiError(413, 'file_too_large', `A file holds at most ${limits}. Export a shorter period.`);
}

// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\u0000-\u0008\u000b-\u001f\u007f\u200b\ufeff]/g;

const tidy = (cell: Cell): Cell => (typeof cell === 'string' ? cell.replace(INVISIBLE, '').trim() : cell);

/** Adds the row unless it is blank. */
export function addRow(sheet: Sheet, number: number, given: Cell[]): void {
  if (given.length > WIDEST_SHEET) throw fileTooLarge();
  const cells = given.map(tidy);
  const last = cells.findLastIndex((cell) => cell !== '');
  if (last < 0) return;
  if (last >= MAX_COLUMNS || sheet.rows.length >= MAX_SHEET_ROWS) throw fileTooLarge();
  sheet.rows.push({ number, cells: cells.slice(0, MAX_COLUMNS) });
}
