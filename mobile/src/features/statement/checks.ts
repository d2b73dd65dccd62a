import {
  cashMoveOf,
  checkedAgainstStatement,
  partsOfLine,
  splitBilled,
  type Transaction,
  withCard,
  withoutStatementCheck,
} from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useRates } from '@/hooks';
import { useLedger } from '@/hooks/ledger';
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
  const { view } = useLedger();
  const onCard = (whole: Transaction, cardId: string | null) => withCard(whole, whole.card_id ?? cardId, book);

  async function partsOf(line: Transaction) {
    const { trip_id } = line;
    return partsOfLine(line, trip_id && cashMoveOf(line) === 'withdrawal' ? await view.readEntries({ trip_id }) : []);
  }

  async function bill(line: Transaction, billed: string, cardId: string | null) {
    const parts = await partsOf(line);
    const split = splitBilled(parts, billed);
    return revise(parts, (whole) => checkedAgainstStatement(onCard(whole, cardId), split.get(whole.id) ?? billed));
  }

  return {
    /** An entry that was logged as cash moves to `billingCardId`. */
    check: (entry: Transaction, billed: string, billingCardId: string | null = null) =>
      commit(
        () => bill(entry, billed, billingCardId),
        t('travel.statement.checkedToast', { amount: format.money(billed, entry.home_currency) }),
      ),
    moveToCard: (entry: Transaction, cardId: string) => commit(() => revise([entry], (whole) => onCard(whole, cardId))),
    uncheck: (entry: Transaction) =>
      commit(
        async () => revise(await partsOf(entry), (whole) => withoutStatementCheck(whole, book)),
        t('travel.statement.uncheckedToast'),
      ),
  };
}
