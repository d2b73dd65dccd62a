import { isNegative, negated } from '../cells/amounts';
import { joinTexts, shopName } from '../cells/words';
import { isBlank } from '../reading/gaps';
import { defineSource } from '../reading/source';

const named = (category: string) => (category === '未分類' ? '' : category);

const flagOf = (word: string) => Number.parseFloat(word.replace('true', '1').replace('false', '0'));

export const moneyForward = defineSource({
  id: 'money_forward',
  currency: 'JPY',
  dateOrder: 'ymd',
  headings: {
    counted: '計算対象',
    date: '日付',
    merchant: '内容',
    amount: '金額(円) 金額',
    account: '保有金融機関',
    category: '大項目',
    subcategory: '中項目',
    memo: 'メモ',
    transfer: '振替',
    id: 'id',
  },
  needs: ['date', 'amount', 'category', 'transfer'],
  amountColumns: ['amount'],
  gaps: (lines) => ({
    type: isBlank(lines, 'transfer') || isBlank(lines, 'category') || isBlank(lines, 'subcategory'),
    exclusion: isBlank(lines, 'counted'),
  }),
  reader: () => ({
    dated(line) {
      const amount = line.amount('amount');
      const category = named(line.text('category'));
      const subcategory = named(line.text('subcategory'));
      const common = {
        // Excel turns an id that starts with a dash into #NAME?.
        id: /^[\w-]+$/.test(line.text('id')) ? line.text('id') : undefined,
        merchant: shopName(line.text('merchant')),
        account: line.text('account'),
        note: line.text('memo'),
      };
      if (flagOf(line.word('transfer')) === 1)
        return { ...common, kind: 'transfer', amount, leg: isNegative(amount) ? 'out' : 'in' };
      if (flagOf(line.word('counted')) === 0) return 'excluded';
      if (!isNegative(amount) && (category === '収入' || category === '')) {
        const returned = /返金|返品|払い?戻/.test(subcategory);
        return returned
          ? { ...common, kind: 'refund', amount }
          : { ...common, kind: 'income', amount, category: subcategory };
      }
      const note = joinTexts(subcategory === category ? '' : subcategory, common.note);
      return { ...common, kind: 'expense', amount: negated(amount), category, note };
    },
  }),
});
