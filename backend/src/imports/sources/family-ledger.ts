import {
  addMonths,
  EXPORT_CASH_MOVES,
  EXPORT_HEADINGS,
  EXPORT_SEGMENTS,
  EXPORT_TYPES,
  type ExportColumn,
  monthOf,
} from '@family-ledger/core';
import { isZero } from '../cells/amounts';
import { readDay } from '../cells/dates';
import { fold, numbersIn } from '../cells/words';
import { isBlank } from '../reading/gaps';
import type { Line } from '../reading/line';
import { defineSource, type Draft } from '../reading/source';
import type { Headings } from '../reading/table';

type Wordings<Key extends string> = Record<Key, Record<string, string>>;

const spellings = <Key extends string>(wordings: Wordings<Key>) =>
  (Object.keys(wordings) as Key[]).map((key) => ({ key, words: Object.values(wordings[key]).map(fold) }));

const meanings = <Key extends string>(wordings: Wordings<Key>) =>
  new Map(spellings(wordings).flatMap(({ key, words }) => words.map((word) => [word, key] as const)));

const KINDS = meanings(EXPORT_TYPES);
const SEGMENTS = meanings(EXPORT_SEGMENTS);
const CASH_MOVES = meanings(EXPORT_CASH_MOVES);
const HEADINGS = Object.fromEntries(spellings(EXPORT_HEADINGS).map(({ key, words }) => [key, words.join(' ')]));

function shareOf(line: Line<ExportColumn>): Draft['share'] {
  const [number] = numbersIn(line.word('shareNumber'));
  const [count] = numbersIn(line.word('shareCount'));
  if (!number || !count) return undefined;
  // The first release's export has no id for a purchase.
  const day = readDay(line.cell('date'), 'ymd');
  const firstMonth = day && addMonths(monthOf(day), 1 - number);
  const purchase = line.text('purchaseId') || [firstMonth, count, line.text('card'), line.text('note')].join('|');
  return { purchase, number, count };
}

/** This app's own export, in any of its languages. */
export const familyLedger = defineSource({
  id: 'family_ledger',
  headings: HEADINGS as Headings<ExportColumn>,
  needs: ['date', 'type', 'amount', 'currency', 'homeAmount'],
  amountColumns: ['amount', 'homeAmount'],
  gaps: (lines) => ({ currency: isBlank(lines, 'currency') }),
  reader: () => ({
    dated(line) {
      const kind = KINDS.get(line.word('type'));
      if (!kind) throw line.unreadable('type', 'type');
      const spent = { amount: line.amount('amount'), currency: line.text('currency') };
      const home = line.optionalAmount('homeAmount');
      const converted = home && !isZero(home) && line.word('homeCurrency') !== line.word('currency');
      return {
        ...(converted ? { amount: home, currency: line.text('homeCurrency'), original: spent } : spent),
        kind: kind === 'income' && line.text('trip') ? 'refund' : kind,
        id: line.text('id') || undefined,
        merchant: line.text('merchant'),
        note: line.text('note'),
        category: line.text('category'),
        account: line.text('card'),
        byCard: true,
        member: line.text('member'),
        trip: line.text('trip'),
        segment: SEGMENTS.get(line.word('segment')),
        share: shareOf(line),
        refundOf: line.text('refundOf') || undefined,
        cashMove: CASH_MOVES.get(line.word('cashMove')),
        cashMoveOf: line.text('cashMoveOf') || undefined,
        estimate: line.optionalAmount('estimate') ?? undefined,
      };
    },
  }),
});
