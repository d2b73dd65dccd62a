import { upcomingIn } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { EntryRow } from '../../components/entry';
import { useRates, useRules } from '../../hooks';
import { useFormat } from '../../i18n';
import { Section } from './Section';
import type { Overview } from './use-overview';

const FIRST_ROWS = 4;
const MORE_ROWS = 20;

/** Installment shares and other entries dated after today, and the recurring rules whose day has not come. */
export function StillToCome({ overview: { month, today, home, entries } }: { overview: Overview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const rules = useRules();
  const { book: rates } = useRates();
  const [count, setCount] = useState(FIRST_ROWS);
  const upcoming = useMemo(
    () => upcomingIn(month, today, { entries, rules, home, rates }),
    [month, today, entries, rules, home, rates],
  );
  if (upcoming.length === 0) return null;
  return (
    <Section flush title={t('home.toCome.title')} testID="home-upcoming" onPress={() => navigation.navigate('Rules')}>
      {upcoming.slice(0, count).map(({ entry, rule }) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          detail={format.date(entry.occurred_on)}
          testID="home-upcoming-row"
          onPress={rule ? () => navigation.navigate('RuleForm', { id: rule.id }) : undefined}
        />
      ))}
      {upcoming.length > count && (
        <Button
          small
          variant="quiet"
          label={t('home.toCome.more', { count: upcoming.length - count })}
          onPress={() => setCount(count + MORE_ROWS)}
        />
      )}
    </Section>
  );
}
