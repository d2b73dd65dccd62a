import type { EntryFilter, Total } from '@family-ledger/core';
import { type Figures, savedPercent } from '@family-ledger/core/reports';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, Money, Text, type TextTone, Touchable } from '@/components';
import { useSpokenTotal } from '@/features/charts';
import { NeedsRateMark } from '@/features/sync';
import { useHomeCurrency } from '@/hooks';
import { useFormat } from '@/i18n';
import { useColors } from '@/theme';

interface PartProps {
  label: string;
  total: Total;
  /** Its colour in the chart beside it. */
  dot?: string;
  tone?: TextTone;
  signed?: boolean;
  right?: boolean;
  onPress: () => void;
  testID: string;
}

/** One of a pair of figures in a row. */
export function Part({ label, total, dot, right, onPress, ...money }: PartProps) {
  const home = useHomeCurrency();
  const spoken = useSpokenTotal(home);
  return (
    <Touchable
      aria-label={`${label}, ${spoken(total)}`}
      onPress={onPress}
      className={`min-h-11 flex-1 py-1.5 ${right ? 'items-end' : 'items-start'}`}
    >
      <View className="max-w-full flex-row items-center gap-1.5">
        {dot && <View className="h-2 w-2 rounded-full" style={{ backgroundColor: dot }} />}
        <Text size="caption" tone="muted" className={`shrink ${right ? 'text-right' : ''}`}>
          {label}
        </Text>
      </View>
      <Money {...money} share={0.47} amount={total.amount} currency={home} />
      <NeedsRateMark count={total.pending} />
    </Touchable>
  );
}

interface FlowFiguresProps {
  figures: Figures;
  onOpen: (filter: EntryFilter) => void;
  /** Starts the test handles. */
  name: string;
  /** Income is in the chart too. */
  incomeCharted?: boolean;
}

/** Everyday beside travel, and income beside what was left of it. */
export function FlowFigures({ figures, onOpen, name, incomeCharted }: FlowFiguresProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { everyday, travel, income, net } = figures;
  const percent = savedPercent(figures);
  const saved = percent ? t('reports.savedPercent', { percent: format.percent(percent) }) : t('reports.saved');
  return (
    <>
      <View className="mt-0.5 flex-row">
        <Part
          label={t('home.everyday')}
          dot={colors.accent}
          total={everyday}
          onPress={() => onOpen({ scope: 'everyday' })}
          testID={`${name}-everyday`}
        />
        <Part
          right
          label={t('home.travel')}
          dot={colors.travel}
          total={travel}
          onPress={() => onOpen({ scope: 'travel' })}
          testID={`${name}-travel`}
        />
      </View>
      <Divider />
      <View className="flex-row">
        <Part
          label={t('common.income')}
          dot={incomeCharted ? colors.muted : undefined}
          tone={income.amount > 0n ? 'good' : 'ink'}
          total={income}
          onPress={() => onOpen({ type: 'income' })}
          testID={`${name}-income`}
        />
        <Part
          right
          signed
          label={net.amount > 0n ? saved : t('home.net')}
          total={net}
          onPress={() => onOpen({ type: undefined })}
          testID={`${name}-net`}
        />
      </View>
    </>
  );
}
