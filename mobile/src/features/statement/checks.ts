import { checkedAgainstStatement, type Transaction, withoutStatementCheck } from '@family-ledger/core';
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
  return {
    check: (entry: Transaction, billed: string) =>
      commit(
        () => revise([entry], (whole) => checkedAgainstStatement(whole, billed)),
        t('travel.statement.checkedToast', { amount: format.money(billed, entry.home_currency) }),
      ),
    uncheck: (entry: Transaction) =>
      commit(
        () => revise([entry], (whole) => withoutStatementCheck(whole, book)),
        t('travel.statement.uncheckedToast'),
      ),
  };
}
