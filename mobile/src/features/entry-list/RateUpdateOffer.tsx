import {
  flowChange,
  groupShares,
  type Purchase,
  purchaseDay,
  madeOn,
  purchaseOf,
  type Repricing,
  repricings,
  revisionRows,
  rowsOfPurchase,
} from '@family-ledger/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApproximateEntries, useHomeCurrency, useNow, useRates, useRowsById, useSaveEach } from '@/hooks';
import { useFormat } from '@/i18n';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/controls/Button';
import { useCommit } from '@/components/forms/use-commit';
import { Card } from '@/components/layout/Card';
import { List } from '@/components/layout/List';
import { Sheet } from '@/components/overlays/Sheet';
import { EntryRow } from './EntryRow';

type Update = Repricing & { purchase: Purchase };

function useUpdates(tripId: string | undefined): Update[] {
  const entries = useApproximateEntries();
  const installments = useRowsById('installment');
  const home = useHomeCurrency();
  const purchases = useMemo(() => {
    const own = entries?.filter((entry) => entry.home_currency === home && (!tripId || entry.trip_id === tripId));
    return groupShares(own ?? []).map((shares) => purchaseOf(shares, installments.get(shares[0].installment_id ?? '')));
  }, [entries, installments, home, tripId]);
  const { book } = useRates(purchases.map(({ entry }) => purchaseDay(entry)));
  return useMemo(
    () =>
      purchases.flatMap((purchase) => repricings([purchase.entry], book).map((change) => ({ ...change, purchase }))),
    [purchases, book],
  );
}

interface UpdateSheetProps {
  updates: Update[];
  difference: string;
  onClose: () => void;
}

function UpdateSheet({ updates, difference, onClose }: UpdateSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const saveEach = useSaveEach();
  const now = useNow();
  const home = useHomeCurrency();
  const commit = useCommit();
  const money = (amount: string | null) => format.money(amount ?? '0', home);
  async function update() {
    const changes = updates.map(({ purchase, after }) =>
      madeOn(revisionRows(purchase, after, now()), rowsOfPurchase(purchase)),
    );
    if (await commit(() => saveEach(changes), t('entry.update.done'))) onClose();
  }
  return (
    <Sheet
      tall
      scroll={false}
      title={t('entry.update.title')}
      top={<Text tone="muted">{difference}</Text>}
      footer={
        <Button label={t('entry.update.confirm', { count: updates.length })} testID="rates-update" onPress={update} />
      }
      onClose={onClose}
    >
      <List
        data={updates}
        keyExtractor={({ after }) => after.id}
        contentContainerStyle={{ paddingHorizontal: 6 }}
        renderItem={({ item: { before, after } }) => (
          <EntryRow
            whole
            entry={after}
            detail={`${format.date(after.occurred_on)} · ${t('entry.update.was', { amount: money(before.home_amount) })}`}
            onPress={null}
          />
        )}
      />
    </Sheet>
  );
}

/** Offers to reprice the approximate entries, of one trip or of all, that now have a closer rate. */
export function RateUpdateOffer({ tripId, className = '' }: { tripId?: string; className?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const updates = useUpdates(tripId);
  const [reviewing, setReviewing] = useState(false);
  if (updates.length === 0) return null;

  const { expense, income } = flowChange(updates, home);
  const signed = (amount: bigint) => ({ amount: format.money(amount, home, { signed: true }) });
  const differences = [
    (expense !== 0n || income === 0n) && t('entry.update.difference', signed(expense)),
    income !== 0n && t('entry.update.incomeDifference', signed(income)),
  ];
  const difference = differences.filter(Boolean).join(' · ');
  return (
    <Card tint="accent" testID="rates-offer" className={`flex-row items-center gap-3 py-3 ${className}`}>
      <View className="flex-1">
        <Text size="support">{t('entry.update.offer', { count: updates.length })}</Text>
        <Text bold size="support">
          {difference}
        </Text>
      </View>
      <Button small label={t('entry.update.review')} testID="rates-review" onPress={() => setReviewing(true)} />
      {reviewing && <UpdateSheet updates={updates} difference={difference} onClose={() => setReviewing(false)} />}
    </Card>
  );
}
