import type { Timestamp } from '@family-ledger/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Money, Text } from '@/components';
import type { Written } from '@/hooks';
import { useFormat } from '@/i18n';
import { useChangeDescription } from './describe-change';

const joined = (parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' · ');

interface ChangeCardProps {
  rows: Written[];
  at: Timestamp;
  testID: string;
  children?: ReactNode;
}

/** One change as it was typed. Its text is shown whole, and can be copied. */
export function ChangeCard({ rows, at, testID, children }: ChangeCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const description = useChangeDescription(rows);
  if (!description) return null;
  const { entity, deleted, title, money, details } = description;
  return (
    <Card testID={testID} className="mb-2.5 gap-1">
      <Text size="caption" tone="muted">
        {joined([t(`sync.kinds.${entity}`), deleted && t('sync.deletion'), format.dateTime(at)])}
      </Text>
      <View className="flex-row items-start gap-3">
        <Text selectable className={`flex-1 ${deleted ? 'line-through' : ''}`}>
          {title}
        </Text>
        {money?.amount ? <Money selectable amount={money.amount} currency={money.currency} /> : null}
      </View>
      <Text selectable size="support" tone="muted">
        {joined(details)}
      </Text>
      {children}
    </Card>
  );
}
