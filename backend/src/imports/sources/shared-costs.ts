import { readAmount } from '../cells/amounts';
import { fold, plainText } from '../cells/words';
import { isBlank } from '../reading/gaps';
import type { Line } from '../reading/line';
import { defineSource, type Source } from '../reading/source';

const COMMON_HEADINGS = {
  date: 'date 날짜 日付',
  description: 'description',
  category: 'category',
  cost: 'cost',
  currency: 'currency',
};

/** Each column with no other meaning is a member's gain or loss. Whoever gains most paid. */
function payerOf({ table, row, decimalMark }: Line, refunded: boolean): string {
  const taken = new Set(table.columns.values());
  const members = table.headings.flatMap((heading, at) => {
    const effect = taken.has(at) ? null : readAmount(row.cells[at] ?? '', decimalMark);
    const gain = Number(effect?.value ?? 0) * (refunded ? -1 : 1);
    return gain > 0 ? [{ heading, gain }] : [];
  });
  return plainText(members.sort((a, b) => b.gain - a.gain)[0]?.heading ?? '');
}

function sharedCost(line: Line<keyof typeof COMMON_HEADINGS>, settlesUp: boolean) {
  const amount = line.amount('cost');
  return {
    kind: settlesUp ? ('transfer' as const) : ('expense' as const),
    amount,
    currency: line.text('currency'),
    merchant: line.text('description'),
    category: line.text('category'),
    member: payerOf(line, amount.startsWith('-')),
  };
}

export const splitwise: Source = defineSource({
  id: 'splitwise',
  headings: COMMON_HEADINGS,
  needs: ['date', 'cost', 'currency'],
  amountColumns: ['cost'],
  gaps: (lines) => ({ type: isBlank(lines, 'category'), currency: isBlank(lines, 'currency') }),
  reader: () => ({
    dated(line) {
      if (line.cell('cost') === '' && line.row.cells.some((cell) => fold(cell) === 'totalbalance')) return 'total';
      return sharedCost(line, line.word('category') === 'payment');
    },
  }),
});

export const spliit: Source = defineSource({
  id: 'spliit',
  headings: {
    ...COMMON_HEADINGS,
    originalCost: 'originalcost',
    originalCurrency: 'originalcurrency',
    rate: 'conversionrate',
    reimbursement: 'isreimbursement',
    splitMode: 'splitmode',
  },
  needs: ['date', 'cost', 'reimbursement'],
  amountColumns: ['cost', 'originalCost'],
  gaps: (lines) => ({ type: isBlank(lines, 'reimbursement'), currency: isBlank(lines, 'currency') }),
  reader: () => ({
    dated(line) {
      const paid = line.optionalAmount('originalCost');
      const original = paid ? { amount: paid, currency: line.text('originalCurrency') } : undefined;
      return { ...sharedCost(line, /^(yes|true)$/.test(line.word('reimbursement'))), original };
    },
  }),
});
