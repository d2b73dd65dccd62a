import type { ImportGap } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components';

/** What the totals may get wrong, because the file lacks a column. */
export function Gaps({ gaps }: { gaps: ImportGap[] }) {
  const { t } = useTranslation();
  if (gaps.length === 0) return null;
  return (
    <Card hero tint="accent" className="gap-2" testID="import-gaps">
      <Text bold>{t('imports.gaps.title')}</Text>
      {gaps.map((gap) => (
        <Text key={gap} size="support">
          {t(`imports.gaps.${gap}`)}
        </Text>
      ))}
      <Text size="support" tone="muted">
        {t('imports.gaps.advice')}
      </Text>
    </Card>
  );
}
