import { magnitude } from '../cells/amounts';
import { joinTexts } from '../cells/words';
import { defineSource } from '../reading/source';

const BALANCE_TYPE = /^차액|balance$|^差額|残高/;
const BALANCE_CATEGORY = /^(modifiedbal|잔고조정|잔액수정|残高修正|残高調整)/;

export const moneyManager = defineSource({
  id: 'money_manager',
  dateOrder: 'dmy',
  headings: {
    date: '기간 날짜 period date 日付 期間',
    account: /^(자산|accounts?|資産|口座)$/,
    category: '분류 category 分類',
    subcategory: '소분류 subcategory 小分類',
    title: '내용 note 内容',
    /** Named after the home currency. */
    home: /^(?!day|tag|ref|fee|tax)[a-z]{3}$/,
    type: '수입/지출 income/expense 収入/支出',
    memo: '추가입력 메모 description memo メモ',
    amount: '금액 amount 金額',
    currency: '화폐 currency 通貨',
  },
  needs: ['date', 'account', 'category', 'type', 'home'],
  amountColumns: ['home', 'amount'],
  reader: () => ({
    dated(line) {
      const type = line.word('type');
      if (BALANCE_TYPE.test(type) || BALANCE_CATEGORY.test(line.word('category'))) return 'balance';
      const spent = line.optionalAmount('amount');
      const common = {
        amount: line.amount('home'),
        currency: line.heading('home'),
        original: spent && line.text('currency') ? { amount: spent, currency: line.text('currency') } : undefined,
        account: line.text('account'),
        merchant: line.text('title'),
      };
      const leg = /^(이체출금|이체|transfer-?out|transfer|引き?出し?|振替出金|振替|出金)$/.test(type) ? 'out' : 'in';
      if (leg === 'out' || /^(이체입금|transfer-?in|預け?入れ?|振替入金|入金)$/.test(type)) {
        const accounts = [line.text('account'), line.text('category')];
        const note = joinTexts((leg === 'out' ? accounts : accounts.reverse()).join(' → '), line.text('memo'));
        return { ...common, kind: 'transfer', amount: magnitude(common.amount), leg, note };
      }
      const details = { category: line.text('category'), note: joinTexts(line.text('subcategory'), line.text('memo')) };
      if (/^(지출|exp|expenses?|支出)$/.test(type)) return { ...common, ...details, kind: 'expense' };
      if (/^(수입|income|収入)$/.test(type)) return { ...common, ...details, kind: 'income' };
      throw line.unreadable('type', 'type');
    },
  }),
});
