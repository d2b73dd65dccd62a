import type { EntryFilter, Total } from '@family-ledger/core';
import { View } from 'react-native';

import { Icon, Money, Text, type TextTone, Touchable } from '@/components';
import { useSpokenTotal } from '@/features/charts';
import { NeedsRateMark } from '@/features/sync';
import { useHomeCurrency } from '@/hooks';
import { useLinks } from './use-links';

interface MonthFigureProps {
  label: string;
  total: Total;
  /** Selects the entries that the total adds up. */
  filter: EntryFilter;
  testID: string;
  /** Its colour in the bar above. */
  dot?: string;
  tone?: TextTone;
  signed?: boolean;
  right?: boolean;
  /** The card already says that entries need a rate, so this figure shows only how many. */
  brief?: boolean;
}

export function MonthFigure({ label, total, filter, dot, right, brief, ...money }: MonthFigureProps) {
  const home = useHomeCurrency();
  const spoken = useSpokenTotal(home);
  const open = useLinks();
  return (
    <Touchable
      aria-label={`${label}, ${spoken(total)}`}
      onPress={() => open.ledger(filter)}
      className={`min-h-11 flex-1 py-1.5 ${right ? 'items-end' : 'items-start'}`}
    >
      <View className="flex-row items-center gap-1.5">
        {dot && <View className="h-2 w-2 rounded-full" style={{ backgroundColor: dot }} />}
        <Text size="caption" tone="muted">
          {label}
        </Text>
        {brief && total.pending > 0 && (
          <View className="flex-row items-center gap-0.5">
            <Icon name="time-outline" size={13} tone="nearText" />
            <Text size="caption" tone="nearText">{`+${total.pending}`}</Text>
          </View>
        )}
      </View>
      <Money {...money} share={0.47} amount={total.amount} currency={home} />
      {!brief && <NeedsRateMark count={total.pending} />}
    </Touchable>
  );
}
