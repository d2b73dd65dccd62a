import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components';

interface ReportCardProps {
  title: string;
  /** A few words beside the title. */
  aside?: string;
  children: ReactNode;
  testID: string;
}

export function ReportCard({ title, aside, children, testID }: ReportCardProps) {
  return (
    <Card testID={testID} className="pb-2 pt-3.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-1.5">
        <Text bold role="heading" aria-level={2}>
          {title}
        </Text>
        {aside && (
          <Text size="caption" tone="muted">
            {aside}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
