import { joinTexts } from '../cells/words';
import { isAbsent, isBlank } from '../reading/gaps';
import { defineSource } from '../reading/source';

export const zaim = defineSource({
  id: 'zaim',
  currency: 'JPY',
  dateOrder: 'ymd',
  headings: {
    date: '日付',
    method: '方法',
    category: 'カテゴリ',
    subcategory: 'カテゴリの内訳 ジャンル',
    from: '支払元',
    to: '入金先',
    item: '品目 商品',
    memo: 'メモ',
    shop: 'お店 場所',
    currency: '通貨',
    income: '収入',
    expense: '支出',
    transfer: '振替',
    counted: '集計の設定',
  },
  needs: ['date', 'method', 'income', 'expense'],
  amountColumns: ['income', 'expense', 'transfer'],
  gaps: (lines) => ({ currency: isAbsent(lines, 'currency'), exclusion: isBlank(lines, 'counted') }),
  reader: () => ({
    dated(line) {
      const method = line.word('method');
      const common = {
        currency: line.text('currency'),
        merchant: line.text('shop'),
        note: joinTexts(line.text('item') || line.text('subcategory'), line.text('memo')),
      };
      if (method === 'balance') return 'balance';
      if (method === 'transfer') {
        const note = joinTexts(`${line.text('from')} → ${line.text('to')}`, common.note);
        return { ...common, kind: 'transfer', amount: line.amount('transfer'), note };
      }
      if (line.word('counted').includes('含めない')) return 'excluded';
      const category = line.text('category');
      if (method === 'payment')
        return { ...common, kind: 'expense', amount: line.amount('expense'), category, account: line.text('from') };
      if (method === 'income')
        return { ...common, kind: 'income', amount: line.amount('income'), category, account: line.text('to') };
      throw line.unreadable('type', 'method');
    },
  }),
});
