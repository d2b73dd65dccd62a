import { isNegative, isZero, negated } from '../cells/amounts';
import { isBlank } from '../reading/gaps';
import { defineSource } from '../reading/source';

const SPLIT_MARK = /^\(split (into \d+|\d+ of \d+)\)\s*/i;

export const actual = defineSource({
  id: 'actual',
  headings: {
    account: 'account',
    date: 'date',
    payee: 'payee',
    notes: 'notes',
    group: 'category_group',
    category: 'category',
    amount: 'amount',
    split: 'split_amount',
    cleared: 'cleared',
  },
  needs: ['account', 'date', 'amount', 'category', 'cleared'],
  amountColumns: ['amount'],
  gaps: (lines) => ({ type: isBlank(lines, 'account') || isBlank(lines, 'payee') || isBlank(lines, 'category') }),
  reader(lines) {
    const accounts = new Set(lines.map((line) => line.word('account')));
    const paidFor = new Set(
      lines.filter((line) => /^[-−(]|-$/.test(line.word('amount'))).map((line) => line.word('category')),
    );
    return {
      dated(line) {
        const amount = line.amount('amount');
        const category = line.word('category');
        if (line.word('notes').startsWith('(splitinto') && isZero(amount)) return 'split_parent';
        if (line.word('payee') === 'startingbalance' || category === 'startingbalances') return 'balance';
        const account = line.text('account');
        const common = { account, merchant: line.text('payee'), note: line.text('notes').replace(SPLIT_MARK, '') };
        if (line.word('payee') !== '' && accounts.has(line.word('payee')))
          return { ...common, kind: 'transfer', amount, leg: isNegative(amount) ? 'out' : 'in' };
        // The exporter that writes no groups shows a refund only by its category having been spent on.
        const earned = line.word('group') ? /income|수입|収入/.test(line.word('group')) : !paidFor.has(category);
        const isIncome = !isNegative(amount) && (earned || category === '' || category === 'income');
        const named = { ...common, category: line.text('category') };
        return isIncome ? { ...named, kind: 'income', amount } : { ...named, kind: 'expense', amount: negated(amount) };
      },
    };
  },
});
