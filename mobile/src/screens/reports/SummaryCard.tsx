import { Card } from '@/components';
import { SplitBar } from '@/features/charts';
import { useColors } from '@/theme';
import { FlowFigures } from './FlowFigures';
import { SpentHeadline } from './SpentHeadline';
import type { ScopedReport } from './use-report';
import { useOpenEntries } from './use-scope';

/** `name` starts the test handles. */
export function SummaryCard({ report, name }: { report: ScopedReport; name: string }) {
  const colors = useColors();
  const open = useOpenEntries(report.scope);
  const { figures } = report;
  return (
    <Card hero className="px-5 pb-1 pt-4">
      <SpentHeadline report={report} testID={`${name}-expense`} />
      <SplitBar
        parts={[
          { amount: figures.everyday.amount, color: colors.accent },
          { amount: figures.travel.amount, color: colors.travel },
        ]}
      />
      <FlowFigures figures={figures} onOpen={open} name={name} />
    </Card>
  );
}
