import { negated } from '../cells/amounts';
import { isBlank } from '../reading/gaps';
import { defineSource } from '../reading/source';

export const chase = defineSource({
  id: 'chase',
  statement: true,
  currency: 'USD',
  dateOrder: 'mdy',
  headings: {
    card: 'card',
    date: 'transactiondate transdate',
    posted: 'postdate',
    description: 'description',
    category: 'category',
    type: 'type',
    amount: 'amount',
    memo: 'memo',
  },
  needs: ['date', 'posted', 'type', 'amount'],
  amountColumns: ['amount'],
  gaps: (lines) => ({ type: isBlank(lines, 'type') }),
  reader: () => ({
    dated: (line) => ({
      kind: line.word('type') === 'payment' ? 'transfer' : 'expense',
      amount: negated(line.amount('amount')),
      merchant: line.text('description').replaceAll('&amp;', '&'),
      category: line.text('category'),
      account: line.text('card'),
      note: line.text('memo'),
      abroad: line.word('description').includes('foreigntransaction'),
    }),
  }),
});
