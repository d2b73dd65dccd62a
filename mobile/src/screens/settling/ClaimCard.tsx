import { type Claim, claimAtHome, repaymentFields, repaymentIdOf, tripStatus } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, choose, Divider, Text, useCommit } from '@/components';
import { EntryRow } from '@/features/entry-list';
import { useRowsById, useToday } from '@/hooks';
import { useRecordOnce } from '@/hooks/record-once';
import { useFormat } from '@/i18n';

/** During a trip a friend may hand over local cash. At any other time they pay in the home currency. */
function useRepay(claim: Claim) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const commit = useCommit();
  const { nextId, record } = useRecordOnce();
  const { purchase, name, amount } = claim;
  const { currency, home_currency: home } = purchase;
  const trip = useRowsById('trip').get(purchase.trip_id ?? '');

  async function paidIn() {
    const converted = claimAtHome(claim);
    if (!converted || currency === home || !trip || tripStatus(trip, today) !== 'active') return home;
    return choose({
      title: t('settling.friends.repaidHow', { name }),
      options: [
        {
          value: currency,
          label: t('settling.friends.inCash', { amount: format.money(amount, currency) }),
          testID: 'repaid-local',
        },
        { value: home, label: format.money(converted, home), variant: 'secondary', testID: 'repaid-home' },
      ],
    });
  }

  return async () => {
    // Taken before the question, so that a partner's repayment that arrives meanwhile is this one.
    const id = await nextId((round) => repaymentIdOf(claim, round));
    const chosen = await paidIn();
    if (!chosen) return;
    const fields = repaymentFields(claim, { today, trip, atHome: chosen !== currency });
    const message = t('settling.friends.hasRepaid', { name, amount: format.money(fields.amount, fields.currency) });
    await commit(() => record(id, fields), message);
  };
}

export function ClaimCard({ claim }: { claim: Claim }) {
  const { t } = useTranslation();
  const format = useFormat();
  const repay = useRepay(claim);
  const { purchase, name, amount } = claim;
  const owes = t('settling.friends.owes', { name, amount: format.money(amount, purchase.currency) });
  return (
    <View testID="claim" className="mb-2.5 rounded-card border border-line bg-card">
      <EntryRow whole entry={purchase} detail={format.date(purchase.occurred_on)} testID="claim-entry" />
      <View className="gap-1.5 px-3.5 pb-2">
        <Divider />
        <View className="flex-row items-center gap-3">
          <Text bold tabular size="support" className="flex-1">
            {owes}
          </Text>
          <Button
            small
            label={t('settling.friends.repaid')}
            accessibilityHint={owes}
            testID="claim-repaid"
            onPress={repay}
          />
        </View>
      </View>
    </View>
  );
}
