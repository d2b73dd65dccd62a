import { createHash } from 'node:crypto';
import type { ChosenColumns, ColumnRole, ImportedKind, ImportPreview, ReadingChoices } from '@family-ledger/core';
import { isNegative, isZero, magnitude, negated, readAmount } from '../cells/amounts';
import { readDay } from '../cells/dates';
import { cut, fold } from '../cells/words';
import type { Cell, Sheet } from '../file/sheet';
import type { Line } from '../reading/line';
import type { Draft, Source } from '../reading/source';
import { findColumns, HEADER_WITHIN_ROWS, type Headings, tableBelow, topRows } from '../reading/table';

export interface RememberedLayout {
  layout: string;
  choices: ReadingChoices;
}

const LIKELY_HEADINGS: Headings<ColumnRole> = {
  date: 'date transactiondate datepaid day posteddate postingdate 날짜 일자 일시 거래일 거래일자 거래일시 사용일 기간 日付 利用日 取引日 年月日 日時',
  amount:
    /^(amount|cost|price|debit|outflow|withdrawals?|expenses?|spent|(거래|사용|이용)?금액|지출(금?액)?|출금(금?액)?|(利用)?金額|支出額?|出金額?)(\(.*\))?$/,
  income: /^(income|credit|inflow|deposits?|수입(금?액)?|입금(금?액)?|収入額?|入金額?)(\(.*\))?$/,
  merchant:
    'merchant payee shop store vendor description name 가맹점 사용처 거래처 내용 내역 적요 お店 店名 支払先 利用先 内容 摘要',
  category: 'category 카테고리 분류 대분류 항목 カテゴリ カテゴリー 分類 費目',
  note: 'note notes memo comment 메모 비고 メモ 備考',
  type: 'type transactiontype income/expense 구분 유형 타입 수입/지출 種類 種別 区分 収支 収入/支出',
  currency: 'currency localcurrency 통화 화폐 通貨',
  account: 'card account accounts paymentmethod 카드 결제수단 자산 カード 支払方法 口座 資産',
  member: 'member person paidby 구성원 사용자 メンバー 利用者',
};

const KIND_WORDS: [ImportedKind, RegExp][] = [
  ['expense', /^(expenses?|exp|debit|sale|purchase|withdrawal|지출|출금|支出|出金)$/],
  ['refund', /^(refund|return|환불|취소|返金|返品)$/],
  ['income', /^(income|credit|deposit|수입|입금|収入|入金)$/],
  ['transfer', /^(transfer|이체|振替)/],
];

const isDate = (cell: Cell) => /\D/.test(String(cell)) && Boolean(readDay(cell, 'dmy') ?? readDay(cell, 'mdy'));

/** The row that names the most columns, or else the one above the first date. -1 when the table starts at once. */
function headerOf(sheet: Sheet): number {
  const named = topRows(sheet).map((headings) => findColumns(headings, LIKELY_HEADINGS).size);
  const most = Math.max(...named);
  if (most >= 2) return named.indexOf(most);
  const isEntry = (cells: Cell[]) => cells.some(isDate) && cells.some((cell) => readAmount(cell, null));
  const first = sheet.rows.slice(0, HEADER_WITHIN_ROWS).findIndex(({ cells }) => isEntry(cells));
  return first < 0 ? 0 : first - 1;
}

function layoutOf(sheet: Sheet): string {
  const headings = topRows(sheet)[headerOf(sheet)] ?? [sheet.rows[0]?.cells.length];
  return createHash('sha256').update(headings.join('\n').trimEnd()).digest('base64url');
}

const kindOf = (line: Line<ColumnRole>) => KIND_WORDS.find(([, words]) => words.test(line.word('type')))?.[0];

/** `typed` is for a table whose type column says which way money went. */
function readRow(line: Line<ColumnRole>, spendingSign: ReadingChoices['spending_sign'], typed: boolean): Draft {
  const common = {
    currency: line.text('currency'),
    merchant: line.text('merchant'),
    category: line.text('category'),
    note: line.text('note'),
    account: line.text('account'),
    member: line.text('member'),
  };
  const received = line.optionalAmount('income');
  if (received && !isZero(received) && isZero(line.optionalAmount('amount') ?? ''))
    return { ...common, kind: 'income', amount: magnitude(received) };
  const amount = line.optionalAmount('amount') ?? received ?? line.amount('amount');
  const spent = spendingSign === 'negative' ? negated(amount) : amount;
  const kind = kindOf(line);
  if (!kind && typed && spendingSign === 'positive') throw line.unreadable('type', 'type');
  if (kind) return { ...common, kind, amount: kind === 'expense' ? spent : magnitude(amount) };
  // Where spending is negative, the table is an account's, and what comes in is income. Otherwise it is a refund.
  const isIncome = spendingSign === 'negative' && !isNegative(amount);
  return isIncome ? { ...common, kind: 'income', amount } : { ...common, kind: 'expense', amount: spent };
}

function commonerSign(cells: Cell[]): ReadingChoices['spending_sign'] {
  const amounts = cells.flatMap((cell) => readAmount(cell, null)?.value ?? []).filter((value) => !isZero(value));
  return amounts.filter(isNegative).length * 2 >= Math.max(amounts.length, 1) ? 'negative' : 'positive';
}

export interface AnyTable {
  /** Undefined until the date's and the amount's columns are known. */
  source?: Source;
  choices: ReadingChoices;
  columns: ImportPreview['table'];
  layout: string;
}

/** Reads the longest sheet, and those like it, by the columns that were chosen now, chosen before, or are likely. */
export function anyTable(sheets: Sheet[], given: ReadingChoices, remembered: RememberedLayout[]): AnyTable {
  const longest = sheets.reduce((best, sheet) => (sheet.rows.length > best.rows.length ? sheet : best));
  const layout = layoutOf(longest);
  const headerAt = headerOf(longest);
  const { headings, rows } = tableBelow(longest, headerAt, new Map());
  const before = remembered.find((earlier) => earlier.layout === layout)?.choices;
  const likely: ChosenColumns = Object.fromEntries(findColumns(headings.map(fold), LIKELY_HEADINGS));
  const columns = given.columns ?? before?.columns ?? likely;
  const amounts = rows.map(({ cells }) => cells[columns.amount ?? -1] ?? '');
  const choices = { spending_sign: commonerSign(amounts), ...before, ...given, columns };

  const top = rows.slice(0, HEADER_WITHIN_ROWS);
  const width = Math.max(headings.length, ...top.map(({ cells }) => cells.length));
  const shown = Array.from({ length: width }, (_, at) => ({
    heading: cut(headings[at] ?? '', 40),
    example: cut(String(top.map(({ cells }) => cells[at] ?? '').find((cell) => cell !== '') ?? ''), 40),
  }));
  const source: Source = {
    id: 'columns',
    statement: false,
    amountColumns: ['amount', 'income'],
    findTable: (sheet) =>
      layoutOf(sheet) === layout ? tableBelow(sheet, headerOf(sheet), new Map(Object.entries(columns))) : null,
    fit: () => 0,
    reader(lines) {
      const typed = lines.some((line) => kindOf(line) === 'income');
      return { dated: (line) => readRow(line, choices.spending_sign, typed) };
    },
  };
  const complete = columns.date !== undefined && columns.amount !== undefined;
  return { source: complete ? source : undefined, choices, columns: shown, layout };
}
