import { isNegative, negated } from '../cells/amounts';
import { joinTexts } from '../cells/words';
import { isBlank } from '../reading/gaps';
import { defineSource } from '../reading/source';

const named = (category: string) => (category === '미분류' ? '' : category);

export const banksalad = defineSource({
  id: 'banksalad',
  currency: 'KRW',
  dateOrder: 'ymd',
  headings: {
    date: '날짜',
    time: '시간',
    type: '타입',
    category: '대분류',
    subcategory: '소분류',
    merchant: '내용',
    amount: '금액',
    currency: '화폐',
    account: '결제수단',
    memo: '메모',
  },
  needs: ['date', 'type', 'category', 'amount'],
  amountColumns: ['amount'],
  gaps: (lines) => ({ currency: isBlank(lines, 'currency') }),
  reader: () => ({
    dated(line) {
      const amount = line.amount('amount');
      const common = {
        currency: line.text('currency'),
        merchant: line.text('merchant'),
        category: named(line.text('category')),
        account: line.text('account'),
        note: joinTexts(named(line.text('subcategory')), line.text('memo')),
      };
      switch (line.word('type')) {
        case '지출':
          return { ...common, kind: 'expense', amount: negated(amount) };
        case '수입':
          return { ...common, kind: 'income', amount };
        case '이체':
          return { ...common, kind: 'transfer', amount, leg: isNegative(amount) ? 'out' : 'in' };
        default:
          throw line.unreadable('type', 'type');
      }
    },
  }),
});
