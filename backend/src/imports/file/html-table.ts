import { Parser } from 'htmlparser2';
import { addRow, MAX_COLUMNS, type Sheet } from './sheet';

const isCell = (tag: string) => tag === 'td' || tag === 'th';

/** The rows of all of a page's tables, as one sheet. Card companies name such pages .xls. */
export function readHtmlTables(html: string): Sheet {
  const sheet: Sheet = { name: null, rows: [] };
  let number = 0;
  let cells: string[] = [];
  let text = '';
  let span = 1;
  new Parser({
    onopentag(tag, attributes) {
      if (tag === 'tr') cells = [];
      if (tag === 'br') text += ' ';
      if (!isCell(tag)) return;
      text = '';
      span = Math.min(Math.max(Number.parseInt(attributes.colspan ?? '', 10) || 1, 1), MAX_COLUMNS);
    },
    ontext(part) {
      text += part;
    },
    onclosetag(tag) {
      if (isCell(tag)) {
        cells.push(text.replace(/\s+/g, ' '), ...Array<string>(span - 1).fill(''));
        text = '';
      }
      if (tag !== 'tr') return;
      number += 1;
      addRow(sheet, number, cells);
      cells = [];
    },
  }).end(html);
  return sheet;
}
