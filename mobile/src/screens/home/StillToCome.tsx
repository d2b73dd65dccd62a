import { type Transaction, upcomingFilter, upcomingIn } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, memoByValue, RowGroup, SettingsRow, Sheet } from '@/components';
import { EntryRow } from '@/features/entry-list';
import { useRates, useRules } from '@/hooks';
import { useFormat } from '@/i18n';
import { Section } from './Section';
import { useLinks } from './use-links';
import type { Overview } from './use-overview';

const FIRST_ROWS = 4;
const MORE_ROWS = 20;

const ICONS = { entries: 'receipt-outline', rules: 'repeat' } as const;

/** What is to come lives on two screens: entries in the Ledger, and rules under Recurring. */
interface Part {
  kind: keyof typeof ICONS;
  count: number;
  open: () => void;
}

function PartsSheet({ parts, onClose }: { parts: Part[]; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('home.toCome.title')} onClose={onClose}>
      <RowGroup>
        {parts.map(({ kind, count, open }) => (
          <SettingsRow
            key={kind}
            icon={ICONS[kind]}
            label={t(`home.toCome.${kind}`, { count })}
            detail={t(`home.toCome.counted.${kind}`)}
            testID={`to-come-${kind}`}
            onPress={() => {
              onClose();
              open();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const UpcomingRow = memoByValue(function UpcomingRow({ entry, ruleId }: { entry: Transaction; ruleId?: string }) {
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <EntryRow
      entry={entry}
      detail={format.date(entry.occurred_on)}
      testID="home-upcoming-row"
      onPress={ruleId ? () => navigation.navigate('RuleForm', { id: ruleId }) : undefined}
    />
  );
});

/** Installment shares and other entries dated after today, and the recurring rules whose day has not come. */
export function StillToCome({ overview: { month, startDay, today, home, entries } }: { overview: Overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useLinks();
  const rules = useRules();
  const { book: rates } = useRates();
  const [count, setCount] = useState(FIRST_ROWS);
  const [choosing, setChoosing] = useState(false);
  const upcoming = useMemo(
    () => upcomingIn(month, today, { entries, rules, home, rates, startDay }),
    [month, today, entries, rules, home, rates, startDay],
  );
  if (upcoming.length === 0) return null;

  const expected = upcoming.filter(({ rule }) => rule).length;
  const parts: Part[] = [
    {
      kind: 'entries',
      count: upcoming.length - expected,
      open: () => open.ledger(upcomingFilter(month, today, startDay)),
    },
    { kind: 'rules', count: expected, open: () => navigation.navigate('Rules') },
  ];
  const openAll = parts.find((part) => part.count === upcoming.length)?.open ?? (() => setChoosing(true));
  return (
    <Section flush title={t('home.toCome.title')} testID="home-upcoming" onPress={openAll}>
      {upcoming.slice(0, count).map(({ entry, rule }) => (
        <UpcomingRow key={entry.id} entry={entry} ruleId={rule?.id} />
      ))}
      {upcoming.length > count && (
        <Button
          small
          variant="quiet"
          label={t('home.toCome.more', { count: upcoming.length - count })}
          onPress={() => setCount(count + MORE_ROWS)}
        />
      )}
      {choosing && <PartsSheet parts={parts} onClose={() => setChoosing(false)} />}
    </Section>
  );
}
