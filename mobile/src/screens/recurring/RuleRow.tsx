import { nextDueDay, type RecurringRule } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, CategoryDisc, Money, Text, Touchable } from '@/components';
import { useMembersById, useRowsById, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { useScheduleText } from './use-schedule-text';

const TRANSFER = { icon: 'swap-horizontal', color: 'gray' } as const;

export function RuleRow({ rule }: { rule: RecurringRule }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const category = useRowsById('category').get(rule.category_id ?? '');
  const keeper = useMembersById().get(rule.member_id);
  const next = nextDueDay(rule, useToday());
  const schedule = useScheduleText(rule);
  const income = rule.type === 'income';
  return (
    <Touchable
      testID="rule-row"
      onPress={() => navigation.navigate('RuleForm', { id: rule.id })}
      className="flex-row items-center gap-3 px-4 py-3"
    >
      <CategoryDisc category={rule.type === 'transfer' ? TRANSFER : category} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text bold numberOfLines={2} className="flex-1">
            {rule.name}
          </Text>
          <Money
            amount={rule.amount}
            currency={rule.currency}
            signed={income}
            tone={!next ? 'muted' : income ? 'good' : 'ink'}
          />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Avatar member={keeper} size={16} />
          <Text size="caption" tone="muted" className="grow">
            {schedule}
          </Text>
          <Text size="caption" tone="muted">
            {next
              ? t('recurring.next', { date: format.date(next) })
              : t(rule.active ? 'recurring.ended' : 'recurring.stopped')}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
