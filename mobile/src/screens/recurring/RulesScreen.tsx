import { ENTRY_TYPES, groupBy, nextDueDay } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, FloatingButton, Header, RowGroup, Screen, SectionTitle } from '@/components';
import { useRules, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { MonthlyAverage } from './MonthlyAverage';
import { RuleRow } from './RuleRow';

const SECTIONS = [...ENTRY_TYPES, 'inactive'] as const;

export function RulesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const rules = [...useRules()].sort((a, b) => a.day_of_month - b.day_of_month || format.compareNames(a.name, b.name));
  const groups = groupBy(rules, (rule) => (nextDueDay(rule, today) ? rule.type : 'inactive'));
  const add = { label: t('recurring.add'), testID: 'rule-add', onPress: () => navigation.navigate('RuleForm') };
  return (
    <Screen
      header={<Header back title={t('recurring.title')} />}
      floating={rules.length > 0 && <FloatingButton {...add} />}
    >
      {rules.length === 0 && <EmptyState icon="repeat" message={t('recurring.empty')} action={add} />}
      {SECTIONS.filter((section) => groups.has(section)).map((section) => (
        <Fragment key={section}>
          <SectionTitle
            title={section === 'inactive' ? t('recurring.inactive') : t(`common.${section}`)}
            right={
              section !== 'inactive' && (
                <MonthlyAverage rules={groups.get(section) ?? []} testID={`rules-${section}-monthly`} />
              )
            }
          />
          <RowGroup>
            {groups.get(section)?.map((rule) => (
              <RuleRow key={rule.id} rule={rule} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
