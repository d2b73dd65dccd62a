import { emptyTotal, NONE, ranked } from '@family-ledger/core';
import { differenceOf } from '@family-ledger/core/reports';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategoryDisc, Money, Pill, Text } from '@/components';
import { Breakdown, type BreakdownRow } from '@/features/charts';
import { sharesOf } from '@/features/charts/geometry';
import { useHomeCurrency, useRowsById } from '@/hooks';
import { useFormat } from '@/i18n';
import { TONE_COLORS } from '@/theme';
import { Donut } from './Donut';
import { paramsOf } from './period';
import { ReportCard } from './ReportCard';
import type { ScopedReport } from './use-report';
import { spendingTone, useWording } from './wording';

/** Every category as a ring and a list, against one earlier period. A row leads to its category's own report. */
export function Categories({ report: { figures, comparisons, scope } }: { report: ScopedReport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const navigation = useNavigation();
  const home = useHomeCurrency();
  const categories = useRowsById('category');
  const [kind, setKind] = useState<string>();
  const [touched, setTouched] = useState<string>();
  const compared = comparisons.find((comparison) => comparison.kind === kind) ?? comparisons[0];
  if (figures.byCategory.size === 0) return null;

  // A category that has dropped to nothing is part of the change too.
  const dropped = [...(compared?.then.byCategory.keys() ?? [])].map((id) => [id, emptyTotal()] as const);
  const rows = ranked(new Map([...dropped, ...figures.byCategory])).map(([id, total]): BreakdownRow => {
    const category = categories.get(id ?? '');
    const now = compared?.now.byCategory.get(id);
    const then = compared?.then.byCategory.get(id);
    const difference = (now ?? then) && differenceOf(now, then);
    const key = id ?? NONE;
    const params = { ...paramsOf(scope.period), member_id: scope.memberId, category_id: key };
    return {
      key,
      total,
      label: format.categoryName(category),
      leading: <CategoryDisc category={category} size={36} />,
      color: category?.color ?? 'gray',
      detail: difference && wording.change(difference),
      detailTone: difference && spendingTone(difference),
      testID: `report-category-${key}`,
      onPress: () => navigation.navigate('CategoryReport', params),
    };
  });
  const slices = rows.map(({ key, total, color = 'gray' }) => ({
    key,
    amount: total.amount,
    color: TONE_COLORS[color],
  }));
  const index = rows.findIndex(({ key }) => key === touched);
  const chosen = rows[index];
  const share = sharesOf(slices.map(({ amount }) => amount))[index];
  return (
    <ReportCard title={t('reports.categories')} testID="report-categories">
      <Donut slices={slices} chosen={chosen?.key} onChoose={setTouched} label={t('reports.donut')}>
        <Text size="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.15} testID="report-slice">
          {chosen?.label ?? t('reports.spent')}
        </Text>
        <Money short size="figure" amount={(chosen?.total ?? figures.expense).amount} currency={home} />
        {share !== undefined && (
          <Text size="caption" tone="muted" maxFontSizeMultiplier={1.15}>
            {format.percent(Math.round(share))}
          </Text>
        )}
      </Donut>
      {comparisons.length > 1 && (
        <View
          role="radiogroup"
          aria-label={t('reports.compared.title')}
          className="flex-row flex-wrap justify-center gap-x-2"
        >
          {comparisons.map((comparison) => (
            <Pill
              key={comparison.kind}
              role="radio"
              aria-checked={comparison === compared}
              selected={comparison === compared}
              label={t(
                `reports.against.${scope.period.kind === 'month' && comparison.kind === 'before' ? 'month' : comparison.kind}`,
              )}
              testID={`report-against-${comparison.kind}`}
              onPress={() => setKind(comparison.kind)}
            />
          ))}
        </View>
      )}
      {compared && (
        <Text size="caption" tone="muted" className="pb-1 text-center">
          {t('reports.compared.days', {
            now: compared.partial ? wording.dates(compared.current) : wording.period(scope.period),
            then: wording.earlier(compared, scope.period),
          })}
        </Text>
      )}
      <Breakdown rows={rows} currency={home} />
    </ReportCard>
  );
}
