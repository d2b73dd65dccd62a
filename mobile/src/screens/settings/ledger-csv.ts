import { newestFirst, type Card, type Category, type Member, type Transaction, type Trip } from '@family-ledger/core';
import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';

import type { Format } from '@/i18n';

interface Names {
  members: ReadonlyMap<string, Member>;
  categories: ReadonlyMap<string, Category>;
  cards: ReadonlyMap<string, Card>;
  trips: ReadonlyMap<string, Trip>;
}

/** Without this mark Excel reads the file in the system's legacy encoding, which garbles Hangul and kana. */
const BYTE_ORDER_MARK = '\ufeff';

/** Japanese Excel also starts a formula at the full-width signs. */
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** One row per entry, oldest first. Dates and figures are left plain, so that a spreadsheet can sort and sum them. */
export function ledgerCsv(entries: readonly Transaction[], names: Names, t: TFunction, f: Format): string {
  const types = { expense: t('common.expense'), income: t('common.income'), transfer: t('common.transfer') };
  const columns: [heading: string, cell: (entry: Transaction) => string | number | null | undefined][] = [
    [t('common.date'), (entry) => entry.occurred_on],
    [t('common.type'), (entry) => types[entry.type]],
    [t('common.member'), (entry) => f.memberName(names.members.get(entry.member_id))],
    [t('common.category'), ({ category_id: id }) => id && f.categoryName(names.categories.get(id))],
    [t('common.note'), (entry) => entry.note],
    [t('common.amount'), (entry) => entry.amount],
    [t('common.currency'), (entry) => entry.currency],
    [t('settings.export.rate'), (entry) => entry.rate_to_home],
    [t('settings.export.homeAmount'), (entry) => entry.home_amount],
    [t('settings.homeCurrency.title'), (entry) => entry.home_currency],
    [t('common.card'), ({ card_id: id }) => id && names.cards.get(id)?.name],
    // Two columns, because Excel would read "1/3" as a date.
    [t('settings.export.shareNumber'), (entry) => entry.share_number],
    [t('settings.export.shareCount'), (entry) => entry.share_count],
    [t('settings.export.trip'), ({ trip_id: id }) => id && names.trips.get(id)?.name],
  ];
  const oldestFirst = [...entries].sort(newestFirst).reverse();
  const rows = oldestFirst.map((entry) => columns.map(([, cell]) => cell(entry)));
  return BYTE_ORDER_MARK + unparse([columns.map(([heading]) => heading), ...rows], { escapeFormulae: FORMULA_START });
}
