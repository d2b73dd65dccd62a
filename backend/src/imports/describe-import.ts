import {
  groupBy,
  type ImportCounts,
  type ImportGap,
  type ImportPreview,
  type LeftOutReason,
  NEW_ROW,
} from '@family-ledger/core';
import { counted } from '../common/terminal';

const REASONS: Record<LeftOutReason, string> = {
  date: 'the date cannot be read',
  amount: 'the amount cannot be read',
  currency: 'the currency is not supported',
  type: 'the type is unknown',
  extra_cells: 'it has more cells than the header',
  heading: 'a title or header',
  total: 'a total',
  other_sheet: 'a sheet with no entries',
  continuation: 'part of the row above',
  second_leg: "a transfer's second row",
  split_parent: 'the sum of a split, whose parts are entries',
  balance: 'an opening balance or a correction',
  excluded: 'kept out of totals in the other app',
  card_bill: 'a card bill, whose purchases are entries',
  later_installment: 'a later installment of an earlier purchase',
  voided: 'cancelled before it was charged',
  zero: 'the amount is zero',
  imported_before: 'imported before',
};

const GAPS: Record<ImportGap, string> = {
  layout: "a table is not read as its source's, and may be misread or left out",
  amount: 'some amounts may be wrong or left out',
  type: 'transfers, refunds and income may be mistaken',
  currency: 'all amounts are taken to be in one currency',
  cancellation: 'cancelled purchases may count as spending',
  installments: 'installments may count as single payments',
  exclusion: 'rows that the other app kept out of its totals are counted',
};

export const describeCounts = ({ added, matched, billed }: ImportCounts): string =>
  `${counted(added, 'entry', 'entries')} added, ${matched} already in the ledger` +
  (billed > 0 ? `, of which ${billed} with a billed amount filled in` : '');

/** A preview for the terminal. */
export function describePreview(preview: ImportPreview): string[] {
  const { source, entries, from, to, totals, left_out, duplicates } = preview;
  const period = from ? `, ${from} to ${to}` : '';
  const lines = [`Read as ${source}: ${counted(entries, 'entry', 'entries')}${period}.`];
  for (const [currency, sums] of Object.entries(totals)) {
    const figures = Object.entries(sums).map(([kind, sum]) => `${kind} ${sum}`);
    lines.push(`  ${currency}: ${figures.join(', ')}`);
  }
  for (const gap of preview.gaps) lines.push(`Warning: a column is missing or empty, so ${GAPS[gap]}.`);
  for (const sort of ['categories', 'cards'] as const) {
    const names = preview[sort].filter((mapping) => mapping.to === NEW_ROW).map(({ name }) => name);
    if (names.length > 0) lines.push(`New ${sort}: ${names.join(', ')}`);
  }
  for (const [reason, rows] of groupBy(left_out, (row) => row.reason)) {
    const places = rows.map(({ sheet, row }) => row ?? `sheet ${sheet}`);
    lines.push(`Left out (${REASONS[reason]}): ${places.join(', ')}`);
  }
  for (const { row, entry } of duplicates.filter(({ add_anyway }) => !add_anyway))
    lines.push(
      `Already in the ledger: ${row.occurred_on} ${row.title} ${row.amount}, as ${entry.occurred_on} ${entry.title}`,
    );
  // A file's text must not move the cursor or break a line.
  return lines.map((line) => line.replace(/\p{Cc}/gu, ' '));
}
