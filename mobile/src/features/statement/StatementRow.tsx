import { awaitsStatement, cashMoveOf, feeBilledWith } from '@family-ledger/core';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useRowsById, useTripEntries } from '@/hooks';
import { useFormat } from '@/i18n';
import { EntryRow } from '@/features/entry-list';
import { RowGroup } from '@/components/layout/Card';

/** A whole entry in a card of its own, with what finds it on a statement: its date and its card. */
export function StatementRow(row: Pick<ComponentProps<typeof EntryRow>, 'entry' | 'onPress' | 'below'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { home_amount, home_currency, occurred_on } = row.entry;
  const card = useRowsById('card').get(row.entry.card_id ?? '');
  const cash = row.entry.trip_segment !== 'statement' && t('kit.noCard');
  const beside = useTripEntries(cashMoveOf(row.entry) === 'withdrawal' ? row.entry.trip_id : null);
  const withFee = feeBilledWith(row.entry, beside ?? []) && t('wallet.withFee');
  const amount = awaitsStatement(row.entry) && home_amount && format.money(home_amount, home_currency);
  return (
    <RowGroup>
      <EntryRow
        {...row}
        whole
        detail={[format.monthDay(occurred_on), card?.name ?? cash, withFee].filter(Boolean).join(' · ')}
        subAmount={amount ? t('travel.statement.estimate', { amount }) : undefined}
      />
    </RowGroup>
  );
}
