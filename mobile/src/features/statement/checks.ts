import { checkedAgainstStatement, type Transaction, withCard, withoutStatementCheck } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useRates } from '@/hooks';
import { useRevise } from '@/hooks/revisions';
import { useFormat } from '@/i18n';
import { useCommit } from '@/components/forms/use-commit';

/** Each answers whether it was saved, and offers Undo. */
export function useStatementChecks() {
  const { t } = useTranslation();
  const format = useFormat();
  const commit = useCommit();
  const revise = useRevise();
  const { book } = useRates();
  const onCard = (whole: Transaction, cardId: string | null) => withCard(whole, whole.card_id ?? cardId, book);
  return {
    /** An entry that was logged as cash moves to `billingCardId`. */
    check: (entry: Transaction, billed: string, billingCardId: string | null = null) =>
      commit(
        () => revise([entry], (whole) => checkedAgainstStatement(onCard(whole, billingCardId), billed)),
        t('travel.statement.checkedToast', { amount: format.money(billed, entry.home_currency) }),
      ),
    moveToCard: (entry: Transaction, cardId: string) => commit(() => revise([entry], (whole) => onCard(whole, cardId))),
    uncheck: (entry: Transaction) =>
      commit(
        () => revise([entry], (whole) => withoutStatementCheck(whole, book)),
        t('travel.statement.uncheckedToast'),
      ),
  };
}
