import { isBlank } from '../reading/gaps';
import { defineSource } from '../reading/source';
import { paidAs, shopOf } from './japanese-cards';

export const paypay = defineSource({
  id: 'paypay',
  statement: true,
  currency: 'JPY',
  dateOrder: 'ymd',
  headings: {
    date: '利用日/キャンセル日 利用日',
    shop: '利用店名・商品名',
    user: '利用者',
    method: '支払区分',
    amount: '利用金額',
    fee: '手数料',
    total: '支払総額',
    due: '当月お支払日',
  },
  needs: ['date', 'method', 'amount'],
  amountColumns: ['amount'],
  gaps: (lines) => ({ installments: isBlank(lines, 'method') }),
  reader: () => ({
    dated(line) {
      const common = {
        ...shopOf(line.text('shop')),
        amount: line.amount('amount'),
        member: line.text('user').replace('*', ''),
      };
      if (/^(paypay)?(残高)?チャージ$/.test(line.word('shop'))) return { ...common, kind: 'transfer' };
      return paidAs({ ...common, kind: 'expense' }, line.word('method'));
    },
  }),
});
