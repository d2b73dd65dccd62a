import { isDay } from '@family-ledger/core';
import { fold, numbersIn, shopName } from '../cells/words';
import { isAbsent, isBlank } from '../reading/gaps';
import type { Line } from '../reading/line';
import { defineSource, type Outcome } from '../reading/source';
import { inRound, shopOf } from './japanese-cards';

const HEADINGS = {
  card: 'ご利用者',
  section: 'カテゴリ',
  date: 'ご利用日',
  shop: 'ご利用先など ご利用先',
  amount: 'ご利用金額(¥) ご利用金額(円) ご利用金額(\\) ご利用金額',
  method: '支払区分',
  round: '今回回数',
  correction: '訂正サイン',
  payment: /^お支払い?金額/,
  region: '国内/海外',
  summary: '摘要',
};

const isRepayment = (line: Line) => line.row.cells.some((cell) => /お支払済分ご返金額/.test(fold(cell)));

function readRow(line: Line<keyof typeof HEADINGS>): Outcome {
  if (line.word('correction') === '取消') return 'voided';
  if (isRepayment(line)) return 'total';
  const [, local, currency] = /(\d[\d,]{0,14}(?:\.\d{1,6})?) ?([A-Z]{3})\b/.exec(shopName(line.text('summary'))) ?? [];
  const draft = {
    ...shopOf(line.text('shop')),
    kind: 'expense' as const,
    amount: line.optionalAmount('amount') ?? line.amount('payment'),
    original: local && currency ? { amount: local.replaceAll(',', ''), currency } : undefined,
    abroad: line.word('region') === '海外',
    // The cell holds the number, the card's name and its holder's.
    account: shopName(line.text('card')).replace(/^\S*(\d{4}) (\S+).*$/, '$2 $1'),
  };
  return inRound(draft, numbersIn(line.word('method'))[0], numbersIn(line.word('round'))[0]);
}

export const jcb = defineSource({
  id: 'jcb',
  statement: true,
  currency: 'JPY',
  dateOrder: 'ymd',
  headings: HEADINGS,
  needs: ['date', 'shop', 'amount'],
  amountColumns: ['amount', 'payment'],
  gaps: (lines) => ({
    amount: isBlank(lines, 'amount'),
    installments: isBlank(lines, 'method'),
    cancellation: isAbsent(lines, 'correction'),
  }),
  reader: () => ({
    dated: readRow,
    /** A fee may give only its month, or no date, and then takes that of the row above. */
    undated(line) {
      const isFee = line.text('card') !== '' && /^(\d{4}\/\d{1,2}\/?)?$/.test(line.word('date'));
      if (!isFee) return isRepayment(line) ? 'total' : undefined;
      if (!/\d/.test(line.word('amount') + line.word('payment'))) return undefined;
      const outcome = readRow(line);
      const [year, month] = numbersIn(line.word('date'));
      const day = `${year}-${String(month).padStart(2, '0')}-01`;
      return typeof outcome !== 'string' && isDay(day) ? { ...outcome, day } : outcome;
    },
  }),
});
