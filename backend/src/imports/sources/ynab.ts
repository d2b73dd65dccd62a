import { isNegative, isZero, negated } from '../cells/amounts';
import { isBlank } from '../reading/gaps';
import { defineSource } from '../reading/source';

const INCOME = /^(inflow|income$|readytoassign|tobebudgeted|available(this|next)month)/;

export const ynab = defineSource({
  id: 'ynab',
  headings: {
    account: 'account',
    flag: 'flag',
    date: 'date',
    payee: 'payee',
    group: 'categorygroup mastercategory categorygroup/category',
    category: 'subcategory category',
    memo: 'memo',
    outflow: 'outflow',
    inflow: 'inflow',
    cleared: 'cleared',
  },
  needs: ['account', 'date', 'outflow', 'inflow'],
  amountColumns: ['outflow', 'inflow'],
  gaps: (lines) => ({
    type: isBlank(lines, 'payee') || isBlank(lines, 'category'),
    amount: isBlank(lines, 'outflow') || isBlank(lines, 'inflow'),
  }),
  reader: () => ({
    dated(line) {
      const payee = line.word('payee');
      if (/^(startingbalance|(reconciliation|manual)balanceadjustment)$/.test(payee)) return 'balance';
      const outflow = line.optionalAmount('outflow');
      const spent =
        outflow && !isZero(outflow) ? outflow : negated(line.optionalAmount('inflow') ?? line.amount('outflow'));
      const common = {
        account: line.text('account'),
        merchant: line.text('payee'),
        note: line.text('memo').replace(/^(split \(\d+\/\d+\)|\(split \d+\/\d+\))\s*/i, ''),
      };
      if (payee.startsWith('transfer:'))
        return { ...common, kind: 'transfer', amount: spent, leg: isNegative(spent) ? 'in' : 'out' };
      const uncategorized = /^(uncategorized)?$/.test(line.word('category'));
      if (INCOME.test(line.word('group')) || INCOME.test(line.word('category')) || (uncategorized && isNegative(spent)))
        return { ...common, kind: 'income', amount: negated(spent) };
      return { ...common, kind: 'expense', amount: spent, category: uncategorized ? '' : line.text('category') };
    },
  }),
});
