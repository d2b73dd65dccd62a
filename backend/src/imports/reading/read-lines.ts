import {
  addDays,
  type Currency,
  type DateOrder,
  type Day,
  type LeftOutReason,
  type LeftOutRow,
} from '@family-ledger/core';
import { readAmount } from '../cells/amounts';
import { readDay } from '../cells/dates';
import { cut, fold, shopName } from '../cells/words';
import type { Cell, Sheet, SheetRow } from '../file/sheet';
import { type FileEntry, fileEntry, giveKeys } from './file-entry';
import { type Line, UnreadableCell } from './line';
import type { Draft, Outcome, Source } from './source';

const TOTAL = /total|^sum$|합계|소계|총계|^총\d+건|^계$|合計|小計|総額/;
const SHOWN_LENGTH = 80;

export const leftOutRow = (sheet: Sheet, row: SheetRow, reason: LeftOutReason, text = ''): LeftOutRow => ({
  sheet: sheet.name,
  row: row.number,
  reason,
  text: shopName(cut(text || row.cells.filter((cell) => cell !== '').join(' '), SHOWN_LENGTH)),
});

export interface Spelling {
  dateOrder: DateOrder;
  currency: Currency;
  /** The furthest date that an entry may have. */
  latest: Day;
}

export interface ReadLines {
  entries: FileEntry[];
  leftOut: LeftOutRow[];
  /** The rows whose currency had to be assumed, with their amounts as written. */
  assumed: { row: number; amount: string }[];
}

/** A row with no date is a total or a title, unless it looks like an entry whose date was lost. */
function whyUndated(line: Line, source: Source): LeftOutReason {
  const words = line.row.cells.map(fold).filter(Boolean);
  const hasAmount = source.amountColumns.some((column) => readAmount(line.cell(column), null));
  const onlyFigures = line.cell('date') === '' && words.every((word) => !/\p{L}/u.test(word));
  if (words.some((word) => TOTAL.test(word)) || (hasAmount && onlyFigures)) return 'total';
  if (hasAmount) throw line.unreadable('date', 'date');
  return 'heading';
}

function isShifted({ table, row }: Line): boolean {
  const width = table.headings.length;
  return table.sheet.separated === true && width > 0 && row.cells.slice(width).some((cell) => cell !== '');
}

/** The incoming rows of transfers whose outgoing row is in the file too, on that day or the one beside it. */
function secondLegs(entries: FileEntry[]): Set<FileEntry> {
  const placeOf = (entry: FileEntry, day: Day) => `${entry.amount}/${entry.currency}/${day}`;
  const outgoing = new Map<string, number>();
  for (const entry of entries.filter(({ leg }) => leg === 'out'))
    outgoing.set(placeOf(entry, entry.day), (outgoing.get(placeOf(entry, entry.day)) ?? 0) + 1);
  const incoming = entries.filter(({ leg }) => leg === 'in');
  const paired = new Set<FileEntry>();
  for (const offset of [0, -1, 1]) {
    for (const entry of incoming) {
      const place = placeOf(entry, addDays(entry.day, offset));
      const waiting = outgoing.get(place) ?? 0;
      if (waiting === 0 || paired.has(entry)) continue;
      outgoing.set(place, waiting - 1);
      paired.add(entry);
    }
  }
  return paired;
}

/** Every line ends as an entry or as a row left out. */
export function readLines(lines: Line[], source: Source, spelling: Spelling): ReadLines {
  const result: ReadLines = { entries: [], leftOut: [], assumed: [] };
  const leaveOut = (line: Line, reason: LeftOutReason, text?: string) =>
    result.leftOut.push(leftOutRow(line.table.sheet, line.row, reason, text));
  const attempt = (line: Line, step: () => void) => {
    try {
      step();
    } catch (error) {
      if (!(error instanceof UnreadableCell)) throw error;
      leaveOut(line, error.reason, error.text);
    }
  };

  const days = new Map<Cell, Day | null>();
  const dayOf = (cell: Cell) => {
    if (!days.has(cell)) days.set(cell, readDay(cell, spelling.dateOrder));
    return days.get(cell) ?? null;
  };

  // A reader may add to a draft when it meets the row after it, so all rows are drafted first.
  const reader = source.reader(lines);
  const drafted: { line: Line; draft: Draft; day: Day }[] = [];
  let previous: Draft | undefined;
  for (const line of lines) {
    attempt(line, () => {
      const day = dayOf(line.cell('date'));
      if (day) previous = undefined;
      if (day && isShifted(line)) throw new UnreadableCell('extra_cells', '');
      const outcome: Outcome = day
        ? reader.dated(line)
        : (reader.undated?.(line, previous) ?? whyUndated(line, source));
      if (typeof outcome === 'string') return void leaveOut(line, outcome);
      const entryDay = day ?? outcome.day ?? drafted.at(-1)?.day;
      if (!entryDay || entryDay > spelling.latest) throw line.unreadable('date', 'date');
      drafted.push({ line, draft: outcome, day: entryDay });
      previous = outcome;
    });
  }

  const lineOf = new Map<FileEntry, Line>();
  for (const { line, draft, day } of drafted) {
    attempt(line, () => {
      const entry = fileEntry(draft, line, day, spelling.currency);
      if (!draft.currency && (!line.unit || /^[$¥]$/.test(line.unit)))
        result.assumed.push({ row: line.row.number, amount: line.unit ? '' : draft.amount });
      if (entry) lineOf.set(entry, line);
      else leaveOut(line, 'zero');
    });
  }

  const repeated = secondLegs([...lineOf.keys()]);
  for (const [entry, line] of lineOf) {
    if (repeated.has(entry)) leaveOut(line, 'second_leg');
    else result.entries.push(entry);
  }
  giveKeys(result.entries, source.id);
  return result;
}
