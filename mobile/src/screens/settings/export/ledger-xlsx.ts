import type { ExportColumn } from '@family-ledger/core';
import writeXlsxFile, { type Cell } from 'write-excel-file/universal-single-thread';

import type { LedgerTable } from './ledger-table';

const FIGURES: ReadonlySet<ExportColumn> = new Set([
  'amount',
  'rate',
  'homeAmount',
  'shareNumber',
  'shareCount',
  'estimate',
]);
const WIDE: ReadonlySet<ExportColumn> = new Set(['note', 'merchant']);

/** A spreadsheet's numbers hold 15 digits, which is more than any amount has. Text is marked so that it stays text when edited. */
function cellOf(column: ExportColumn | undefined, value: string | number | null | undefined): Cell {
  if (column === undefined || value === null || value === undefined || value === '') return null;
  if (column === 'date') return { type: Date, value: new Date(value), format: 'yyyy-mm-dd' };
  if (FIGURES.has(column)) return { type: Number, value: Number(value) };
  return { type: String, value: String(value), format: '@' };
}

export async function ledgerXlsx({ columns, headings, rows }: LedgerTable): Promise<Uint8Array<ArrayBuffer>> {
  const sheet: Cell[][] = [
    headings.map((value) => ({ value, fontWeight: 'bold' })),
    ...rows.map((row) => row.map((value, index) => cellOf(columns[index], value))),
  ];
  const layout = { stickyRowsCount: 1, columns: columns.map((column) => ({ width: WIDE.has(column) ? 30 : 14 })) };
  return new Uint8Array(await writeXlsxFile(sheet, layout).toArrayBuffer());
}
