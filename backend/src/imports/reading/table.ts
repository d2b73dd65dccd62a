import { fold } from '../cells/words';
import type { Sheet, SheetRow } from '../file/sheet';

export const HEADER_WITHIN_ROWS = 50;

export interface Table {
  sheet: Sheet;
  /** The titles and the header. */
  above: SheetRow[];
  headings: string[];
  /** Where each meaning is, counted from 0. */
  columns: Map<string, number>;
  rows: SheetRow[];
}

/** For each meaning, its headings: folded, split by spaces, and the best first. A pattern is for those that vary. */
export type Headings<Column extends string = string> = Record<Column, string | RegExp>;

export function findColumns(headings: string[], known: Headings): Map<string, number> {
  const columns = new Map<string, number>();
  for (const [column, names] of Object.entries(known)) {
    const places =
      typeof names === 'string'
        ? names.split(' ').map((name) => headings.indexOf(name))
        : [headings.findIndex((heading) => names.test(heading))];
    const place = places.find((at) => at >= 0);
    if (place !== undefined) columns.set(column, place);
  }
  return columns;
}

/** `headerAt` is an index into the sheet's rows, or -1 for a table with no header. */
export function tableBelow(sheet: Sheet, headerAt: number, columns: Map<string, number>): Table {
  return {
    sheet,
    above: sheet.rows.slice(0, headerAt + 1),
    headings: sheet.rows[headerAt]?.cells.map(String) ?? [],
    columns,
    rows: sheet.rows.slice(headerAt + 1),
  };
}

const foldedTops = new WeakMap<Sheet, string[][]>();

/** The rows that could be a header, folded. Every source asks for them. */
export function topRows(sheet: Sheet): string[][] {
  const top = foldedTops.get(sheet) ?? sheet.rows.slice(0, HEADER_WITHIN_ROWS).map((row) => row.cells.map(fold));
  foldedTops.set(sheet, top);
  return top;
}

/** The table under the first row that names all the `needed` columns. */
export function findTable(sheet: Sheet, known: Headings, needed: string[]): Table | null {
  for (const [at, headings] of topRows(sheet).entries()) {
    const columns = findColumns(headings, known);
    if (needed.every((column) => columns.has(column))) return tableBelow(sheet, at, columns);
  }
  return null;
}

/** So many of a source's headings seldom meet by chance. */
const TELLING_COLUMNS = 6;

/** Whether a row would be that header, but for one of the `needed` columns. */
export const lacksOneColumn = (sheet: Sheet, known: Headings, needed: string[]): boolean =>
  topRows(sheet).some((headings) => {
    const columns = findColumns(headings, known);
    return columns.size >= TELLING_COLUMNS && needed.filter((column) => !columns.has(column)).length === 1;
  });
