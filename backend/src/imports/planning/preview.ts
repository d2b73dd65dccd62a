import {
  type Currency,
  fromMinor,
  groupBy,
  type ImportedKind,
  type ImportPreview,
  type ImportTotals,
  type LeftOutRow,
  type PreviewedEntry,
  sumOf,
  toMinor,
} from '@family-ledger/core';
import { cut } from '../cells/words';
import type { FileEntry } from '../reading/file-entry';
import type { FileReading } from '../reading/read-file';
import { countsOf, type Plan } from './plan';

const FIRST_ENTRIES = 5;
const TITLE_LENGTH = 60;

const shown = ({ day, merchant, note, category, amount, currency }: FileEntry): PreviewedEntry => ({
  occurred_on: day,
  title: cut(merchant || note || category || '', TITLE_LENGTH),
  amount,
  currency,
});

function totalsOf(entries: FileEntry[]): ImportTotals {
  const totals: ImportTotals = {};
  for (const [currency, group] of groupBy(entries, (entry): Currency => entry.currency)) {
    const sum = (kind: ImportedKind) => {
      const ofKind = group.filter((entry) => entry.kind === kind);
      const minor = sumOf(ofKind, ({ amount }) => toMinor(amount, currency));
      return fromMinor(minor, currency);
    };
    totals[currency] = {
      expenses: sum('expense'),
      refunds: sum('refund'),
      income: sum('income'),
      transfers: sum('transfer'),
    };
  }
  return totals;
}

export function previewOf(file: FileReading, plan: Plan): Omit<ImportPreview, 'id' | 'name'> {
  const days = [...new Set(file.entries.map(({ day }) => day))].sort();
  const importedBefore = plan.importedBefore.map((entry): LeftOutRow => {
    const text = `${entry.day} ${shown(entry).title} ${entry.amount}`;
    return { sheet: entry.sheet, row: entry.row, reason: 'imported_before', text };
  });
  return {
    source: file.source,
    entries: file.entries.length,
    ...countsOf(plan),
    totals: totalsOf(file.entries),
    from: days[0] ?? null,
    to: days.at(-1) ?? null,
    first_entries: file.entries.slice(0, FIRST_ENTRIES).map((entry) => ({ ...shown(entry), kind: entry.kind })),
    questions: file.questions,
    gaps: file.gaps,
    reading: file.reading,
    table: file.table,
    categories: plan.mappings.categories.list,
    cards: plan.mappings.cards.list,
    members: plan.mappings.members.list,
    left_out: [...file.leftOut, ...importedBefore].sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
    duplicates: plan.duplicates.map(({ index, row, entry, bills, addAnyway }) => {
      const { id, occurred_on, merchant, note, amount, currency } = entry;
      const title = cut(merchant ?? note, TITLE_LENGTH);
      return {
        index,
        row: shown(row),
        entry: { id, occurred_on, title, amount, currency },
        bills,
        add_anyway: addAnyway,
      };
    }),
  };
}
