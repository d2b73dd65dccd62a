import { type Purchase, refundablePart, refundedPart, sumOf, toMinor, type Transaction } from '@family-ledger/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, choose, Pill, RowGroup, Sheet } from '@/components';
import { EntryRow } from '@/features/entry-list';
import { useEntry, useRefundsOf, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import type { RootRoutes } from '@/navigation/routes';

/** Shows another entry's form in place of this one, so that Save returns to the list. */
function useSwitchForm() {
  const navigation = useNavigation();
  return (params: RootRoutes['Entry']) => navigation.dispatch(StackActions.replace('Entry', params));
}

/** A card either goes on billing the installments and pays the refund in full, or drops those that are still to come. */
function useStartRefund({ entry, shares }: Purchase) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const switchForm = useSwitchForm();
  const future = shares.filter((share) => share.occurred_on > today);

  function askAboutShares() {
    const amount = format.money(
      sumOf(future, (share) => toMinor(share.amount, entry.currency)),
      entry.currency,
    );
    return choose({
      title: t('entry.refund.dropTitle'),
      message: t('entry.refund.dropAbout', { count: future.length, amount }),
      options: [
        { value: 'drop', label: t('entry.refund.drop'), testID: 'refund-drop-shares' },
        { value: 'keep', label: t('entry.refund.keep'), variant: 'secondary', testID: 'refund-keep-shares' },
      ],
    });
  }

  return async () => {
    const running = future.length > 0 && future.length < shares.length;
    const answer = running ? await askAboutShares() : 'keep';
    if (answer) switchForm({ refundOf: entry.id, ...(answer === 'drop' && { futureShares: 'drop' }) });
  };
}

/** Starts a refund of a saved expense. Once it has some, it shows them. */
export function RefundControl({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { entry } = purchase;
  const refunds = useRefundsOf(entry.id) ?? [];
  const startRefund = useStartRefund(purchase);
  const switchForm = useSwitchForm();
  const [listing, setListing] = useState(false);

  if (refunds.length === 0) {
    return <Pill icon="arrow-undo-outline" label={t('common.refund')} testID="refund-start" onPress={startRefund} />;
  }
  const refunded = t('entry.refund.refunded', { amount: format.money(refundedPart(entry, refunds), entry.currency) });
  const openRefund = ({ id }: Transaction) => {
    setListing(false);
    switchForm({ id });
  };
  const refundMore = () => {
    setListing(false);
    return startRefund();
  };
  const footer = refundablePart(entry, refunds) > 0n && (
    <Button label={t('entry.refund.more')} testID="refund-start" onPress={refundMore} />
  );
  return (
    <>
      <Pill selected label={refunded} testID="refund-list" className="shrink" onPress={() => setListing(true)} />
      {listing && (
        <Sheet title={refunded} footer={footer} onClose={() => setListing(false)}>
          <RowGroup>
            {refunds.map((refund) => (
              <EntryRow key={refund.id} dated entry={refund} testID="refund-row" onPress={openRefund} />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

export function PurchaseLink({ id }: { id: string }) {
  const { t } = useTranslation();
  const switchForm = useSwitchForm();
  if (!useEntry(id)) return null;
  return (
    <Pill
      label={t('entry.refund.purchase')}
      trailingIcon="chevron-forward"
      testID="refund-purchase"
      onPress={() => switchForm({ id })}
    />
  );
}
