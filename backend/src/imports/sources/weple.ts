import { joinTexts } from '../cells/words';
import { isBlank } from '../reading/gaps';
import { defineSource } from '../reading/source';

const KINDS = new Map(Object.entries({ 지출: 'expense', 수입: 'income', 이체: 'transfer' } as const));

export const weple = defineSource({
  id: 'weple',
  dateOrder: 'ymd',
  currency: 'KRW',
  headings: {
    member: '사용자',
    date: '거래일',
    type: '수입/지출',
    amount: '금액',
    category: '분류',
    subcategory: '하위분류',
    merchant: '내역',
    paidBy: '지불',
    card: '카드',
    memo: '메모',
  },
  needs: ['date', 'type', 'amount'],
  amountColumns: ['amount'],
  gaps: (lines) => ({ type: isBlank(lines, 'category') }),
  reader: () => ({
    dated(line) {
      const kind = KINDS.get(line.word('type'));
      if (!kind) throw line.unreadable('type', 'type');
      if (kind === 'expense' && line.word('category') === '카드대금') return 'card_bill';
      return {
        kind,
        amount: line.amount('amount'),
        merchant: line.text('merchant'),
        category: line.text('category'),
        account: line.text('card') || line.text('paidBy'),
        byCard: line.word('paidBy').includes('카드'),
        member: line.text('member'),
        note: joinTexts(line.text('subcategory'), line.text('memo')),
      };
    },
  }),
});
