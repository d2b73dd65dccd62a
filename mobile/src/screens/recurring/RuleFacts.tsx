import { monthOf, type RecurringRule } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { Card, Header, Money, RowGroup, Screen, SettingsRow, Text } from '@/components';
import { useMembersById, useRowsById } from '@/hooks';
import { useFormat } from '@/i18n';
import { useScheduleText } from './use-schedule-text';

/** Another member's rule, which can be read but not changed. */
export function RuleFacts({ rule }: { rule: RecurringRule }) {
  const { t } = useTranslation();
  const format = useFormat();
  const schedule = useScheduleText(rule);
  const facts = {
    'common.member': format.memberName(useMembersById().get(rule.member_id)),
    'common.type': t(`common.${rule.type}`),
    'common.category': format.categoryName(useRowsById('category').get(rule.category_id ?? '')),
    'common.card': useRowsById('card').get(rule.card_id ?? '')?.name ?? t('common.none'),
    'recurring.start': format.month(monthOf(rule.start_month)),
    'recurring.end': rule.end_month ? format.month(monthOf(rule.end_month)) : t('recurring.noEnd'),
  };
  return (
    <Screen header={<Header back title={rule.name} />}>
      <Card hero className="items-center">
        <Text size="support" tone="muted">
          {rule.active ? schedule : t('recurring.stopped')}
        </Text>
        <Money amount={rule.amount} currency={rule.currency} size="hero" />
      </Card>
      <RowGroup>
        {(Object.keys(facts) as (keyof typeof facts)[]).map((label) => (
          <SettingsRow key={label} label={t(label)} value={facts[label]} />
        ))}
      </RowGroup>
      <Text size="support" tone="muted" className="px-1">
        {t('errors.keeper_only')}
      </Text>
    </Screen>
  );
}
