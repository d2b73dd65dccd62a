import type {
  CashMove,
  Currency,
  DateOrder,
  Day,
  ImportedKind,
  ImportGap,
  ImportSource,
  LeftOutReason,
  TripSegment,
} from '@family-ledger/core';
import type { Sheet } from '../file/sheet';
import type { Line } from './line';
import { findTable, type Headings, lacksOneColumn, type Table } from './table';

/** What a reader makes of one row. Dates and times are read for it, from the columns `date` and `time`. */
export interface Draft {
  /** A negative expense is a refund, and negative income is an expense. */
  kind: ImportedKind;
  amount: string;
  /** A code or a sign, where the row gives one. */
  currency?: string;
  /** What was paid on the spot, where `amount` is what that cost. Its currency may be unnamed. */
  original?: { amount: string; currency: string };
  /** On a transfer that may have a second row: whether money leaves or reaches `account`. */
  leg?: 'out' | 'in';
  merchant?: string;
  note?: string;
  category?: string;
  account?: string;
  /** The file says that `account` is a card. */
  byCard?: boolean;
  member?: string;
  trip?: string;
  segment?: TripSegment;
  /** A card purchase at its full price, paid over this many months. */
  months?: number;
  /** One month's part of a purchase, in our own export. The parts of one purchase have the same `purchase`. */
  share?: { purchase: string; number: number; count: number };
  /** The `id` of the purchase that it refunds. */
  refundOf?: string;
  cashMove?: CashMove;
  cashMoveOf?: string;
  /** The home amount that it had before it was checked against a statement. */
  estimate?: string;
  abroad?: boolean;
  /** The source's own lasting id for the row. */
  id?: string;
  /** For a row without a whole date. */
  day?: Day;
}

export type Outcome = Draft | LeftOutReason;

export interface Reader<Column extends string = string> {
  dated(line: Line<Column>): Outcome;
  /** For a row with no readable date. Undefined leaves it to be listed as a title, a total or a fault. */
  undated?(line: Line<Column>, previous: Draft | undefined): Outcome | undefined;
}

type Gaps = Partial<Record<ImportGap, boolean>>;

export interface Source {
  id: ImportSource;
  /** A card company's record, whose amounts are what was billed. */
  statement: boolean;
  /** Of amounts that name none. Without it, they are in the household's currency. */
  currency?: Currency;
  /** How this source writes dates, where they could be read two ways. */
  dateOrder?: DateOrder;
  amountColumns: string[];
  findTable(sheet: Sheet): Table | null;
  /** Of the sources that find a table in a file, the one that explains most of its columns is taken. */
  fit(table: Table): number;
  /** Whether a sheet would hold its table, but for a missing column. */
  resembles?(sheet: Sheet): boolean;
  /** What these rows cannot say, for want of a column that changes how they count. */
  gaps?(lines: Line[]): Gaps;
  reader(lines: Line[]): Reader;
}

interface Definition<Column extends string> extends Pick<Source, 'id' | 'currency' | 'dateOrder'> {
  statement?: boolean;
  headings: Headings<Column>;
  /** The columns without which a table is not this source's. */
  needs: NoInfer<Column>[];
  amountColumns: NoInfer<Column>[];
  gaps?(lines: Line<NoInfer<Column>>[]): Gaps;
  reader(lines: Line<NoInfer<Column>>[]): Reader<NoInfer<Column>>;
}

/** A source whose table has a header. */
export const defineSource = <Column extends string>({ headings, needs, ...rest }: Definition<Column>): Source => ({
  statement: false,
  findTable: (sheet) => findTable(sheet, headings, needs),
  resembles: (sheet) => lacksOneColumn(sheet, headings, needs),
  fit: (table) => new Set(table.columns.values()).size,
  ...rest,
});
