import type { Day } from '../calendar/days';
import type { Timestamp } from '../calendar/timestamps';
import type { CategoryKind } from '../entities/category';
import type { Currency } from '../money/currencies';

export const IMPORT_LIMITS = { megabytes: 30, unpackedMegabytes: 200, rows: 200_000 } as const;

/** `columns` is any other table, read by the columns that a member chooses. */
export type ImportSource =
  | 'family_ledger'
  | 'money_manager'
  | 'banksalad'
  | 'weple'
  | 'money_forward'
  | 'zaim'
  | 'actual'
  | 'ynab'
  | 'splitwise'
  | 'spliit'
  | 'rakuten'
  | 'vpass'
  | 'jcb'
  | 'paypay'
  | 'shinhan'
  | 'samsung'
  | 'kb'
  | 'hyundai'
  | 'korean_card'
  | 'chase'
  | 'columns';

export type ImportedKind = 'expense' | 'refund' | 'income' | 'transfer';

export const IMPORT_ENCODINGS = ['utf-8', 'cp949', 'cp932', 'utf-16le', 'windows-1252'] as const;
export const DATE_ORDERS = ['ymd', 'dmy', 'mdy'] as const;
export const DECIMAL_MARKS = ['.', ','] as const;
export const SPENDING_SIGNS = ['negative', 'positive'] as const;
export const COLUMN_ROLES = [
  'date',
  'amount',
  'merchant',
  'category',
  'note',
  'type',
  'income',
  'currency',
  'account',
  'member',
] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];
export type DecimalMark = (typeof DECIMAL_MARKS)[number];
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Columns count from 0. */
export type ChosenColumns = Partial<Record<ColumnRole, number>>;

/** How a file is read. In a preview, each is present only where the file leaves room for another answer. */
export interface ReadingChoices {
  encoding?: string;
  date_order?: DateOrder;
  decimal_mark?: DecimalMark;
  /** For amounts whose currency the file does not name. */
  currency?: Currency;
  columns?: ChosenColumns;
  spending_sign?: (typeof SPENDING_SIGNS)[number];
}

export const NEW_ROW = 'new';

/** A name in the file, and the id that it stands for in the ledger: NEW_ROW makes one, and null leaves it empty. */
export interface NameMapping {
  name: string;
  /** For a category. */
  kind?: CategoryKind;
  to: string | null;
}

export type MappedEntity = 'categories' | 'cards' | 'members';

export interface ImportChoices extends ReadingChoices, Partial<Record<MappedEntity, NameMapping[]>> {
  /** The likely duplicates to add all the same, by their `index`. */
  add_anyway?: number[] | 'all';
  /** The trip whose statement check the file is for. */
  trip_id?: string;
}

/** What has no safe default, with a value from the file that shows why. */
export interface ImportQuestion {
  about: 'columns' | 'date_order' | 'decimal_mark' | 'currency';
  row: number | null;
  value: string;
}

/**
 * What a file cannot say because a column is missing or empty. With `layout`, a table is nearly a known source's, and is
 * not read as that. `exclusion` is which rows the other app kept out of its totals.
 */
export const IMPORT_GAPS = [
  'layout',
  'amount',
  'type',
  'currency',
  'cancellation',
  'installments',
  'exclusion',
] as const;
export type ImportGap = (typeof IMPORT_GAPS)[number];

/** Rows that should have been entries, and could not be read. */
export const UNREADABLE_REASONS = ['date', 'amount', 'currency', 'type', 'extra_cells'] as const;

export type LeftOutReason =
  | (typeof UNREADABLE_REASONS)[number]
  | 'heading'
  | 'total'
  | 'other_sheet'
  | 'continuation'
  | 'second_leg'
  | 'split_parent'
  | 'balance'
  | 'excluded'
  | 'card_bill'
  | 'later_installment'
  | 'voided'
  | 'zero'
  | 'imported_before';

export interface LeftOutRow {
  sheet: string | null;
  /** Counted from 1, as a spreadsheet shows it. Null for a whole sheet. */
  row: number | null;
  reason: LeftOutReason;
  /** The cell that could not be read, or else the start of the row. */
  text: string;
}

export interface PreviewedEntry {
  occurred_on: Day;
  title: string;
  amount: string;
  currency: Currency;
}

export interface LikelyDuplicate {
  index: number;
  row: PreviewedEntry;
  entry: PreviewedEntry & { id: string };
  /** The row gives this entry its billed amount. */
  bills: boolean;
  add_anyway: boolean;
}

export type ImportTotals = Partial<Record<Currency, Record<'expenses' | 'refunds' | 'income' | 'transfers', string>>>;

export interface ImportCounts {
  /** New entries. A purchase in installments counts once. */
  added: number;
  /** Rows that are entries which the ledger already has. */
  matched: number;
  /** How many of the matched entries take their billed amount from the file. */
  billed: number;
}

export interface ImportPreview extends ImportCounts, Record<MappedEntity, (NameMapping & { rows: number })[]> {
  id: string;
  name: string;
  source: ImportSource;
  /** How many entries the file holds, and their totals, whether or not the ledger has them. */
  entries: number;
  totals: ImportTotals;
  from: Day | null;
  to: Day | null;
  first_entries: (PreviewedEntry & { kind: ImportedKind })[];
  questions: ImportQuestion[];
  gaps: ImportGap[];
  reading: ReadingChoices;
  /** For `columns`: each column's heading and first value. */
  table: { heading: string; example: string }[];
  left_out: LeftOutRow[];
  duplicates: LikelyDuplicate[];
}

export interface PastImport extends ImportCounts {
  id: string;
  name: string;
  source: ImportSource;
  member_id: string;
  applied_at: Timestamp;
}
