import { NONE } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { Card, CategoryDisc, Header, Screen } from '@/components';
import { useRowsById } from '@/hooks';
import { useFormat } from '@/i18n';
import type { RootRoutes } from '@/navigation/routes';
import { Members, Merchants } from './breakdowns';
import { CategoryTrend } from './CategoryTrend';
import { Comparisons } from './Comparisons';
import { MemberChoice } from './MemberChoice';
import { paramsOf } from './period';
import { PeriodBar } from './PeriodBar';
import { SpentHeadline } from './SpentHeadline';
import { useReport } from './use-report';
import { useReportParams, useScope } from './use-scope';

/** One category's spending: its total, its months against its budget, and where it went. */
export function CategoryReportScreen() {
  const format = useFormat();
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes, 'CategoryReport'>>();
  const category = useRowsById('category').get(useReportParams().category_id ?? NONE);
  const scope = useScope();
  const report = useReport(scope, category?.id ?? null);
  const filter = { category_id: category?.id ?? NONE };
  const members = (
    <MemberChoice memberId={scope?.memberId} onChange={(id) => navigation.setParams({ member_id: id })} />
  );
  return (
    <Screen
      testID="category-report"
      header={
        <>
          <Header
            back
            left={<CategoryDisc category={category} size={28} />}
            title={format.categoryName(category)}
            right={members}
          />
          {scope && <PeriodBar scope={scope} onChange={(period) => navigation.setParams(paramsOf(period))} />}
        </>
      }
    >
      {report && (
        <>
          <Card hero className="px-5 pb-2 pt-4">
            <SpentHeadline report={report} filter={filter} testID="category-expense" />
          </Card>
          <CategoryTrend scope={report.scope} categoryId={filter.category_id} tone={category?.color ?? 'gray'} />
          <Comparisons report={report} filter={filter} />
          <Merchants report={report} filter={filter} />
          <Members report={report} filter={filter} />
        </>
      )}
    </Screen>
  );
}
