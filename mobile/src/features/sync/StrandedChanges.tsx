import { isCurrency, isLive, subjectOf, valueOf } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Money } from '@/components/base/Money';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/controls/Button';
import { Card, Divider } from '@/components/layout/Card';
import { confirm } from '@/components/overlays/Dialog';
import { useFailureToast } from '@/components/overlays/use-failure-toast';
import type { QueuedChange } from '@/hooks';
import { useStrandedChanges } from '@/hooks/stranded';
import { useFormat } from '@/i18n';

/** The first of these fields that the row has filled in. */
const textOf = (row: object, ...fields: string[]) =>
  fields
    .map((field) => valueOf(row, field))
    .find((value): value is string => typeof value === 'string' && value !== '');

/** The household's categories and cards are gone from this phone, so it shows only what the change itself holds. */
function StrandedChange({ item }: { item: QueuedChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const subject = subjectOf(item.change.rows);
  if (!subject || subject.entity === 'clash') return null;
  const { entity, row } = subject;
  const kind = t(`sync.kinds.${entity}`);
  const amount = textOf(row, 'amount', 'balance', 'budget', 'goal');
  const currency = textOf(row, 'currency', 'home_currency');
  const day = textOf(row, 'occurred_on', 'as_of');
  const details = [kind, !isLive(row) && t('sync.deletion'), day ? format.date(day) : format.dateTime(item.savedAt)];
  return (
    <View testID="stranded-change" className="gap-0.5">
      <Divider />
      <View className="flex-row items-start gap-3 pt-1.5">
        <Text selectable className="flex-1">
          {textOf(row, 'note', 'merchant', 'name') ?? kind}
        </Text>
        {amount && isCurrency(currency) ? <Money selectable amount={amount} currency={currency} /> : null}
      </View>
      <Text size="caption" tone="muted">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

/** Nothing, unless changes were left unsent when the member's household changed. */
export function StrandedChanges({ className = '' }: { className?: string }) {
  const { t } = useTranslation();
  const explain = useFailureToast();
  const { stranded, discard } = useStrandedChanges();
  if (stranded.length === 0) return null;
  const title = t('sync.stranded', { count: stranded.length });

  async function askToDiscard() {
    const question = { title, message: t('sync.discardMessage'), confirmLabel: t('common.discard'), danger: true };
    if (await confirm(question)) await discard().catch(explain);
  }

  return (
    <Card className={`gap-2 ${className}`}>
      <Text bold>{title}</Text>
      <Text size="support" tone="muted">
        {t('sync.strandedMessage')}
      </Text>
      {stranded.map((item) => (
        <StrandedChange key={item.key} item={item} />
      ))}
      <Button small variant="secondary" label={t('common.discard')} className="self-end" onPress={askToDiscard} />
    </Card>
  );
}
