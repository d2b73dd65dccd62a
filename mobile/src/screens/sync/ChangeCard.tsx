import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Money, Text } from '@/components';
import type { QueuedChange } from '@/hooks';
import { useFormat } from '@/i18n';
import { useChangeDescription } from './describe-change';

const joined = (parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' · ');

/** One change as it was typed. Its text is shown whole, and can be copied. */
export function ChangeCard({ item, children }: { item: QueuedChange; children?: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const description = useChangeDescription(item.change);
  if (!description) return null;
  const { entity, deleted, title, money, details } = description;
  return (
    <Card testID={item.refusal ? 'refused-change' : 'waiting-change'} className="mb-2.5 gap-1">
      <Text size="caption" tone="muted">
        {joined([t(`sync.kinds.${entity}`), deleted && t('sync.deletion'), format.dateTime(item.savedAt)])}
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
