import { parse } from 'papaparse';
import { addRow, damagedFile, type Sheet } from './sheet';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;

/** The one that splits the first rows most. Papa Parse's own guess wants rows of one length, which titles are not. */
function separatorOf(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const splits = SEPARATORS.map((delimiter) => {
    const { data } = parse<string[]>(sample, { delimiter, newline: '\n' });
    return data.reduce((count, cells) => count + cells.length - 1, 0);
  });
  return SEPARATORS[splits.indexOf(Math.max(...splits))] ?? ',';
}

export function readSeparatedText(given: string): Sheet {
  const text = given.replace(/\r\n?/g, '\n').replace(/([,;\t]) {1,8}"/g, '$1"');
  const sheet: Sheet = { name: null, rows: [], separated: true };
  let number = 0;
  parse<string[]>(text, {
    delimiter: separatorOf(text),
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      // An open quote swallows the rows after it, which would then vanish unlisted.
      const swallowedRows = errors.length > 0 && data.some((cell) => cell.trim().includes('\n'));
      if (swallowedRows) throw damagedFile(`a quotation mark in row ${number} is not closed`);
      addRow(sheet, number, data);
    },
  });
  return sheet;
}
