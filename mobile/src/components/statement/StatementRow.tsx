import { awaitsStatement } from '@family-ledger/core';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n';
import { EntryRow } from '../entry';
import { RowGroup } from '../layout/Card';

/** A whole entry in a card of its own, dated as a statement would date it. */
export function StatementRow(row: Pick<ComponentProps<typeof EntryRow>, 'entry' | 'onPress' | 'below'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { home_amount, home_currency, occurred_on } = row.entry;
  const amount = awaitsStatement(row.entry) && home_amount && format.money(home_amount, home_currency);
  return (
    <RowGroup>
      <EntryRow
        {...row}
        whole
        detail={format.date(occurred_on)}
        subAmount={amount ? t('travel.statement.estimate', { amount }) : undefined}
      />
    </RowGroup>
  );
}
