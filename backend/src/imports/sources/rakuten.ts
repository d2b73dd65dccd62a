import { fold } from '../cells/words';
import { isBlank } from '../reading/gaps';
import { defineSource } from '../reading/source';
import { paidAs, shopOf } from './japanese-cards';

export const rakuten = defineSource({
  id: 'rakuten',
  statement: true,
  currency: 'JPY',
  dateOrder: 'ymd',
  headings: {
    date: '利用日',
    shop: '利用店名・商品名',
    user: '利用者',
    method: '支払方法',
    amount: '利用金額',
    fee: '手数料/利息 支払手数料',
    total: '支払総額',
    fresh: '新規サイン',
  },
  needs: ['date', 'shop', 'amount'],
  amountColumns: ['amount'],
  gaps: (lines) => ({ installments: isBlank(lines, 'method') }),
  reader() {
    let cancellations = false;
    return {
      dated(line) {
        const common = { ...shopOf(line.text('shop')), amount: line.amount('amount'), member: line.text('user') };
        if (cancellations) return { ...common, kind: 'refund' };
        return paidAs({ ...common, kind: 'expense' }, line.word('method'));
      },
      undated(line, previous) {
        const section = line.row.cells.map(fold).find((word) => word.startsWith('■'));
        if (section) {
          cancellations = /キャンセル|返品|返金/.test(section);
          return 'heading';
        }
        if (line.cell('date') !== '' || line.cell('amount') !== '') return undefined;
        const local = /現地利用額([\d,]{1,15}(?:\.\d{1,6})?)/.exec(line.word('shop'))?.[1]?.replaceAll(',', '');
        if (previous && local && /^\d/.test(local)) previous.original = { amount: local, currency: '' };
        return 'continuation';
      },
    };
  },
});
