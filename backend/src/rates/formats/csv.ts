import Papa from 'papaparse';
import { countOf, type QuotedDay, RateFileError } from './quoted-day';

// The ECB's whole history has about 7,000 lines and 300,000 cells.
const MAX_LINES = 100_000;
const MAX_CELLS = 1_000_000;

const HEADER = /^[^\S\n]*(?:"[^\S\n]*)?date(?:[^\S\n]*")?[^\S\t\n]*([,;\t|])/im;

/** The ECB's CSV: a Date column, then a column per currency. Lines above the header are passed over. */
export function readCsv(text: string): QuotedDay[] {
  if (['\n', '\r'].some((end) => countOf(end, text, MAX_LINES) === MAX_LINES))
    throw new RateFileError(`It has more than ${MAX_LINES} lines.`);
  const lines = text.replace(/\r\n?/g, '\n');
  const found = HEADER.exec(lines);
  if (!found) {
    throw new RateFileError(
      'Expected UTF-8 text: JSON, XML, or CSV whose header begins with Date and lists currencies.',
    );
  }
  if (countOf(found[1] ?? ',', lines, MAX_CELLS) === MAX_CELLS)
    throw new RateFileError(`It has more than ${MAX_CELLS} cells.`);
  const firstLine = countOf('\n', lines.slice(0, found.index)) + 1;
  const { data, errors } = Papa.parse<string[]>(lines.slice(found.index), { delimiter: found[1], newline: '\n' });
  if (errors[0]) throw new RateFileError(`At line ${firstLine + (errors[0].row ?? 0)}: ${errors[0].message}.`);

  const [header = [], ...rows] = data.map((cells) => cells.map((cell) => cell.trim()));
  const width = filledWidth(header);
  return rows.flatMap((cells, index): QuotedDay[] => {
    const place = `line ${firstLine + index + 1}`;
    if (filledWidth(cells) === 0 || cells.join() === header.join()) return [];
    // A row that lost or gained a cell would put rates under the wrong currency, and one that lacks the header's
    // closing comma may have been cut off in the middle of a number.
    if (cells.length < Math.min(header.length, width + 1) || filledWidth(cells) > width) {
      throw new RateFileError(
        `At ${place}: the row does not line up with the header's ${width} columns, or does not end as it does.`,
      );
    }
    const quotes = header.slice(1, width).map((name, column): [string, string] => [name, cells[column + 1] ?? '']);
    return [{ place, date: cells[0] ?? '', quotes: quotes.filter(([, rate]) => !/^(N\/A)?$/i.test(rate)) }];
  });
}

const filledWidth = (cells: string[]): number => cells.map(Boolean).lastIndexOf(true) + 1;
