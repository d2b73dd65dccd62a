import { isExchange, newestFirst, type Transaction, wholeEntries } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, RowGroup, SectionTitle, Text } from '@/components';
import { EntryRow } from '@/features/entry-list';
import { NeedsRateMark } from '@/features/sync';
import { useTripEntries } from '@/hooks';
import { type Settled, useReckoning, useSettlingScope } from '@/hooks/settling';
import { DebtCard, EvenCard } from './DebtCard';
import { Working } from './Working';

const FIRST_ROWS = 3;
const MORE_ROWS = 20;

function Entries({ title, entries, testID }: { title: string; entries: Transaction[]; testID: string }) {
  const { t } = useTranslation();
  const [count, setCount] = useState(FIRST_ROWS);
  if (entries.length === 0) return null;
  const shown = wholeEntries(entries).sort(newestFirst);
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {shown.slice(0, count).map((entry) => (
          <EntryRow key={entry.id} dated entry={entry} testID={testID} />
        ))}
      </RowGroup>
      {shown.length > count && (
        <Button small variant="quiet" label={t('common.more')} onPress={() => setCount(count + MORE_ROWS)} />
      )}
    </>
  );
}

/** Who owes whom for a trip or a month, the working, and what has been paid or left out. */
export function Settling(settled: Settled) {
  const { t } = useTranslation();
  const scope = useSettlingScope(settled);
  const reckoning = useReckoning(scope);
  const exchanged = useTripEntries(scope.tripId)?.some(isExchange);
  if (!reckoning) return null;
  const { debts, standings, settlements, own, pending } = reckoning;
  const hasShared = settlements.length > 0 || pending > 0 || standings.some(({ paid }) => paid !== 0n);
  return (
    <>
      {debts.map((debt) => (
        <DebtCard key={`${debt.from}/${debt.to}`} scope={scope} reckoning={reckoning} debt={debt} />
      ))}
      {hasShared && debts.length === 0 && <EvenCard settled={settlements.length > 0} />}
      <NeedsRateMark count={pending} className="self-center" />
      {hasShared ? (
        <Working reckoning={reckoning} />
      ) : (
        <EmptyState icon="people-outline" message={t('settling.nothing')} />
      )}
      {hasShared && exchanged && (
        <Text size="caption" tone="muted" className="px-1">
          {t('settling.working.cash')}
        </Text>
      )}
      <Entries title={t('settling.payments')} entries={settlements} testID="settlement-row" />
      <Entries title={t('settling.leftOut')} entries={own} testID="own-row" />
    </>
  );
}
