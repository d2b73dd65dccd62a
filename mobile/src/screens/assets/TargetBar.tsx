import { type AssetAccount, historiesOf, targetProgress } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components';
import { useSnapshots, useToday } from '@/hooks';
import { useFormat } from '@/i18n';

/** How an account stands against its target today, in figures and in a sentence. Null without one, and once archived. */
export function useTarget(account: AssetAccount) {
  const { t } = useTranslation();
  const format = useFormat();
  const progress = targetProgress(account, historiesOf(useSnapshots()).get(account.id) ?? [], useToday());
  if (!progress || account.archived) return null;
  const { state, perMonth, remaining } = progress;
  const amount = format.money(perMonth ?? remaining, account.currency);
  return { ...progress, remark: t(`assets.target.${perMonth === null ? state : 'perMonth'}`, { amount }) };
}

export type Target = NonNullable<ReturnType<typeof useTarget>>;

const REMARK_TONES = { open: 'muted', reached: 'good', overdue: 'nearText' } as const;

export function TargetBar({ target: { percent, state, remark } }: { target: Target }) {
  const format = useFormat();
  return (
    <View className="gap-1 pt-1">
      <ProgressBar percent={percent} color={state === 'reached' ? 'good' : 'accent'} />
      <View className="flex-row gap-2">
        <Text size="caption" tone={REMARK_TONES[state]} testID="target-remark" className="flex-1">
          {remark}
        </Text>
        <Text bold tabular size="caption" tone="muted" testID="target-percent">
          {format.percent(percent)}
        </Text>
      </View>
    </View>
  );
}
