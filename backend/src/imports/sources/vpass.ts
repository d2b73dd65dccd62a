import { readAmount } from '../cells/amounts';
import { readDay } from '../cells/dates';
import { fold, numbersIn, shopName } from '../cells/words';
import type { Cell, Sheet, SheetRow } from '../file/sheet';
import type { Source } from '../reading/source';
import { HEADER_WITHIN_ROWS, type Table } from '../reading/table';
import { inRound, shopOf } from './japanese-cards';

const COLUMNS = ['date', 'shop', 'amount', 'months', 'round', 'local', 'localCurrency', 'user', 'card'] as const;
const FOREIGN_NOTE = /^(\d[\d,]*(?:\.\d+)?) ([A-Z]{3})\b/;

const isCardLine = ([name = '', number = '']: Cell[]) => fold(name).endsWith('様') && /\*/.test(fold(number));
const holderAt = (cells: Cell[]) => cells.findIndex((cell, at) => at >= 2 && /^ご(本人|家族)$/.test(fold(cell)));
const isCount = (cell: Cell = '') => /^(\d{0,2}|[^\d]{1,4})$/.test(fold(cell));
const isDated = ([first = '']: Cell[]) => readDay(first, 'ymd') !== null;

// Commas in a shop's name are not quoted, and Excel pads rows, so neither end gives the columns. The figures do.
const amountAt = (cells: Cell[]) =>
  cells.findIndex((cell, at) => at >= 2 && readAmount(cell, '.') && isCount(cells[at + 1]) && isCount(cells[at + 2]));

const isSettledRow = (cells: Cell[]) =>
  isDated(cells) && /^[１-９]$/.test(String(cells[amountAt(cells) + 1])) && cells.length >= 6;

/** The row in the order of COLUMNS, from a month that is settled or still open. */
function inOrder(cells: Cell[], card: string): Cell[] {
  const [date = ''] = cells;
  const holder = holderAt(cells);
  if (holder >= 0) {
    const [user = '', method = '', count = '', , amount = '', , , local = '', currency = ''] = cells.slice(holder);
    return [date, cells.slice(1, holder).join(','), amount, count || method, '', local, currency, user, card];
  }
  const found = amountAt(cells);
  const at = found < 0 ? 2 : found;
  const [amount = '', months = '', round = '', , ...note] = cells.slice(at);
  const [, local = '', currency = ''] = FOREIGN_NOTE.exec(shopName(note.join(','))) ?? [];
  return [date, cells.slice(1, at).filter(Boolean).join(', '), amount, months, round, local, currency, '', card];
}

function findTable(sheet: Sheet): Table | null {
  const top = sheet.rows.slice(0, HEADER_WITHIN_ROWS);
  const isOwn = ({ cells }: SheetRow) =>
    isCardLine(cells) || (isDated(cells) && holderAt(cells) >= 0) || isSettledRow(cells);
  if (!top.some(isOwn)) return null;
  const columns = new Map(COLUMNS.map((column, at) => [column, at]));
  const table: Table = { sheet, above: [], headings: [], columns, rows: [] };
  let card = '';
  for (const row of sheet.rows) {
    if (isCardLine(row.cells)) {
      card = shopName(String(row.cells[2] ?? ''));
      table.above.push(row);
    } else table.rows.push({ number: row.number, cells: inOrder(row.cells, row.cells[0] === '' ? '' : card) });
  }
  return table;
}

/** SMBC's statement, which has no header. */
export const vpass: Source = {
  id: 'vpass',
  statement: true,
  currency: 'JPY',
  dateOrder: 'ymd',
  amountColumns: ['amount'],
  findTable,
  // Any header that another source knows is better proof.
  fit: () => 1,
  reader: () => ({
    dated(line) {
      const local = readAmount(line.cell('local'), '.');
      const draft = {
        ...shopOf(line.text('shop')),
        kind: 'expense' as const,
        amount: line.amount('amount'),
        original: local ? { amount: local.value, currency: line.text('localCurrency') } : undefined,
        account: line.text('card'),
        member: line.text('user'),
      };
      return inRound(draft, numbersIn(line.word('months'))[0], numbersIn(line.word('round'))[0]);
    },
  }),
};
