import type { Allowance } from '@family-ledger/core';
import { View } from 'react-native';

import { ProgressBar } from '@/components';

/** Nothing without a budget. The figures beside it say what it shows. */
export function BudgetBar({ allowance, className }: { allowance: Allowance | null | undefined; className: string }) {
  if (!allowance?.progress) return null;
  const { percent, state } = allowance.progress;
  return (
    <View className={className}>
      <ProgressBar tone="accent" percent={percent} over={state === 'over'} />
    </View>
  );
}
