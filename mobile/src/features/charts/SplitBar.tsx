import type { Minor } from '@family-ledger/core';
import { View } from 'react-native';

import { sharesOf } from './geometry';

/** One bar cut into the parts of a whole. It is decoration: the figures beside it say the same. */
export function SplitBar({ parts }: { parts: readonly { amount: Minor; color: string }[] }) {
  const shares = sharesOf(parts.map(({ amount }) => amount));
  const empty = parts.every(({ amount }) => amount <= 0n);
  return (
    <View aria-hidden className={`h-2 flex-row gap-0.5 rounded-full ${empty ? 'bg-line' : ''}`}>
      {parts.map(
        ({ amount, color }, index) =>
          amount > 0n && (
            <View
              key={index}
              className="min-w-2 rounded-full"
              style={{ flexGrow: shares[index], flexBasis: 0, backgroundColor: color }}
            />
          ),
      )}
    </View>
  );
}
