import {
  type Card,
  cashMoveOf,
  type Category,
  EXPORT_CASH_MOVES,
  EXPORT_HEADINGS,
  EXPORT_SEGMENTS,
  EXPORT_TYPES,
  type ExportColumn,
  friendParts,
  fromMinor,
  isSettlement,
  kindOf,
  type Member,
  newestFirst,
  timeOf,
  type Transaction,
  type Trip,
  typistOf,
  wholeEntries,
} from '@family-ledger/core';

import type { Format } from '@/i18n';
import { wallTimeAt } from '@/services/clock/wall-clock';
import type { Language } from '@/i18n/languages';

export interface Names {
  members: ReadonlyMap<string, Member>;
  categories: ReadonlyMap<string, Category>;
  cards: ReadonlyMap<string, Card>;
  trips: ReadonlyMap<string, Trip>;
}

type Cell = string | number | null | undefined;

export interface LedgerTable {
  columns: ExportColumn[];
  headings: string[];
  rows: Cell[][];
}

const owedText = ({ owed, amount, currency }: Transaction) =>
  owed &&
  friendParts(owed, { amount, currency })
    .map((part) => `${part.name} ${fromMinor(part.amount, currency)}`)
    .join('; ');

/** One row per entry, oldest first, in the reader's language. Dates and figures are left plain. */
export function ledgerTable(
  entries: readonly Transaction[],
  names: Names,
  language: Language,
  format: Format,
): LedgerTable {
  const nameOf = (memberId: string) => format.memberName(names.members.get(memberId));
  const owedTexts = new Map(
    wholeEntries(entries.filter(({ owed }) => owed)).map((entry) => [entry.id, owedText(entry)]),
  );
  const cells: Record<ExportColumn, (entry: Transaction) => Cell> = {
    date: (entry) => entry.occurred_on,
    type: (entry) => EXPORT_TYPES[kindOf(entry)][language],
    member: (entry) => nameOf(entry.member_id),
    category: ({ category_id: id }) => id && format.categoryName(names.categories.get(id)),
    note: (entry) => entry.note,
    amount: (entry) => entry.amount,
    currency: (entry) => entry.currency,
    rate: (entry) => entry.rate_to_home,
    homeAmount: (entry) => entry.home_amount,
    homeCurrency: (entry) => entry.home_currency,
    card: ({ card_id: id }) => id && names.cards.get(id)?.name,
    shareNumber: (entry) => entry.share_number,
    shareCount: (entry) => entry.share_count,
    trip: ({ trip_id: id }) => id && names.trips.get(id)?.name,
    segment: ({ trip_segment: segment }) => segment && EXPORT_SEGMENTS[segment][language],
    time: (entry) => timeOf(entry, wallTimeAt),
    merchant: (entry) => entry.merchant,
    id: (entry) => entry.id,
    purchaseId: (entry) => entry.installment_id,
    refundOf: (entry) => entry.refund_of,
    estimate: (entry) => entry.estimate?.home_amount,
    cashMove(entry) {
      const move = cashMoveOf(entry);
      return move && EXPORT_CASH_MOVES[move][language];
    },
    cashMoveOf: (entry) => entry.cash_move_of,
    typedBy: (entry) => nameOf(typistOf(entry)),
    ownOf: (entry) => (entry.personal ? nameOf(entry.member_id) : null),
    settledWith: (entry) => (isSettlement(entry) ? nameOf(entry.settlement.to) : null),
    settledMonth: (entry) => (isSettlement(entry) && entry.trip_id === null ? entry.settlement.month : null),
    owedBy: ({ id }) => owedTexts.get(id),
    repaidBy: (entry) => entry.repaid_by,
  };
  const columns = Object.keys(EXPORT_HEADINGS) as ExportColumn[];
  const oldestFirst = [...entries].sort(newestFirst).reverse();
  return {
    columns,
    headings: columns.map((column) => EXPORT_HEADINGS[column][language]),
    rows: oldestFirst.map((entry) => columns.map((column) => cells[column](entry))),
  };
}
