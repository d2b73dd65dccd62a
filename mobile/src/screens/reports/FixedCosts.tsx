import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SplitBar } from '@/features/charts';
import { sharesOf } from '@/features/charts/geometry';
import { useFormat } from '@/i18n';
import { useColors } from '@/theme';
import { Part } from './FlowFigures';
import { ReportCard } from './ReportCard';
import type { ScopedReport } from './use-report';
import { useOpenEntries } from './use-scope';

/** Left out when no rule or installment falls in the period. */
export function FixedCosts({ report: { scope, figures } }: { report: ScopedReport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const open = useOpenEntries(scope);
  const { fixed, variable } = figures;
  if (fixed.amount === 0n && fixed.pending === 0) return null;
  const [share = 0] = sharesOf([fixed.amount, variable.amount]);
  return (
    <ReportCard
      title={t('reports.fixed.title')}
      aside={t('reports.fixed.share', { percent: format.percent(Math.round(share)) })}
      testID="report-fixed-costs"
    >
      <View className="pb-1 pt-1.5">
        <SplitBar
          parts={[
            { amount: fixed.amount, color: colors.accent },
            { amount: variable.amount, color: colors.muted },
          ]}
        />
      </View>
      <View className="flex-row gap-2">
        <Part
          label={t('reports.fixed.fixed')}
          dot={colors.accent}
          total={fixed}
          onPress={() => open({ fixed: 'fixed' })}
          testID="report-fixed"
        />
        <Part
          right
          label={t('reports.fixed.variable')}
          dot={colors.muted}
          total={variable}
          onPress={() => open({ fixed: 'variable' })}
          testID="report-variable"
        />
      </View>
    </ReportCard>
  );
}
