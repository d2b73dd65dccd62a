import { type Debt, type Reckoning, settlementFields, settlementIdOf, type SettlingScope } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, Icon, Text, useCommit } from '@/components';
import { useDebtText } from '@/features/settling';
import { useMembersById, useToday } from '@/hooks';
import { useRecordOnce } from '@/hooks/record-once';

interface DebtCardProps {
  scope: SettlingScope;
  reckoning: Reckoning;
  debt: Debt;
}

export function DebtCard({ scope, reckoning, debt }: DebtCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const members = useMembersById();
  const debtText = useDebtText();
  const commit = useCommit();
  const { nextId, record } = useRecordOnce();

  async function settle() {
    const id = await nextId((round) => settlementIdOf(scope, debt, round));
    return record(id, settlementFields(scope, reckoning, debt, today));
  }

  return (
    <Card hero tint="accent" className="gap-3">
      <View aria-hidden className="flex-row items-center justify-center gap-3 pt-1">
        <Avatar member={members.get(debt.from)} size={44} />
        <Icon name="arrow-forward" size={20} tone="muted" />
        <Avatar member={members.get(debt.to)} size={44} />
      </View>
      <Text bold tabular size="title" testID="settling-debt" className="text-center">
        {debtText(debt, reckoning.currency)}
      </Text>
      <Button
        label={t('settling.record')}
        testID="settling-record"
        onPress={() => commit(settle, debtText(debt, reckoning.currency, 'hasPaid'))}
      />
    </Card>
  );
}

export function EvenCard({ settled }: { settled: boolean }) {
  const { t } = useTranslation();
  return (
    <Card hero testID="settling-even" className="items-center gap-2 py-6">
      <Icon name="checkmark-circle" size={40} tone="good" />
      <Text bold size="title" className="text-center">
        {t(settled ? 'settling.settled' : 'settling.even')}
      </Text>
    </Card>
  );
}
