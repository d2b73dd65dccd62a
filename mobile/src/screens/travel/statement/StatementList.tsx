import type { Transaction, TripSummary } from '@family-ledger/core';
import type { TFunction } from 'i18next';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FLOATING_CLEARANCE, List, Pill, SectionTitle, Text } from '@/components';
import { useServerSupports } from '@/hooks/capabilities';
import { BilledSheet, differenceText, StatementRow, useStatementChecks } from '@/features/statement';
import { useFormat } from '@/i18n';
import { Hint } from '../Hint';
import { useTravelNavigation } from '../navigation';
import type { TripParts } from '../trip-data';

/** About one card: more beyond the screen's edge only slows the switch to this view. */
const DRAW_DISTANCE = 110;

type Kind = 'charges' | 'unchecked' | 'checked';
type Item = { kind: Kind; entry: Transaction } | { kind: 'title'; title: string };

/** What is left to do comes first. Each section is oldest first, like the statement itself. */
function itemsOf({ entries, unchecked, checked }: TripSummary, t: TFunction): Item[] {
  const listed = new Set([...unchecked, ...checked]);
  const charges = entries.filter((entry) => entry.trip_segment === 'statement' && !listed.has(entry));
  const section = (kind: Kind, members: Transaction[]): Item[] =>
    members.length === 0
      ? []
      : [
          { kind: 'title', title: t(`travel.statement.${kind}`, { count: members.length }) },
          ...members.map((entry) => ({ kind, entry })).reverse(),
        ];
  return [...section('unchecked', unchecked), ...section('charges', charges), ...section('checked', checked)];
}

export function StatementList({ trip, summary, header }: TripParts) {
  const navigation = useTravelNavigation();
  const { t } = useTranslation();
  const hasImports = useServerSupports('imports');
  const format = useFormat();
  const { check, uncheck } = useStatementChecks();
  const [billing, setBilling] = useState<Transaction | null>(null);
  const items = useMemo(() => itemsOf(summary, t), [summary, t]);

  function actionsOf(kind: Kind, entry: Transaction) {
    const { home_amount: estimate } = entry;
    if (kind === 'charges') return undefined;
    return (
      <View className="-mt-2 flex-row flex-wrap items-center justify-end gap-x-2 px-4 pb-1.5">
        {kind === 'checked' ? (
          <>
            <Text size="support" tone="muted" testID="statement-difference" className="flex-1">
              {differenceText(entry, t, format)}
            </Text>
            <Pill
              icon="arrow-undo-outline"
              label={t('travel.statement.uncheck')}
              testID="statement-uncheck"
              onPress={() => uncheck(entry)}
            />
          </>
        ) : (
          <>
            {estimate !== null && (
              <Pill
                icon="checkmark"
                label={t('travel.statement.same')}
                testID="statement-same"
                onPress={() => check(entry, estimate)}
              />
            )}
            <Pill
              label={t('travel.statement.enterBilled')}
              testID="statement-billed"
              onPress={() => setBilling(entry)}
            />
          </>
        )}
      </View>
    );
  }

  return (
    <View className="flex-1">
      <List
        data={items}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(item) => (item.kind === 'title' ? item.title : `${item.kind}/${item.entry.id}`)}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: FLOATING_CLEARANCE }}
        ListHeaderComponent={header}
        ListFooterComponent={
          hasImports ? (
            <Button
              small
              variant="quiet"
              icon="document-text-outline"
              label={t('imports.statementFile')}
              testID="statement-file"
              onPress={() => navigation.navigate('Import', { tripId: trip.id })}
            />
          ) : null
        }
        ListEmptyComponent={<Hint icon="card-outline" text={t('travel.trip.empty.statement')} />}
        renderItem={({ item }) => (
          <View testID={`statement-${item.kind}`} className="pb-2">
            {item.kind === 'title' ? (
              <SectionTitle title={item.title} />
            ) : (
              <StatementRow entry={item.entry} below={actionsOf(item.kind, item.entry)} />
            )}
          </View>
        )}
      />
      {billing && <BilledSheet entry={billing} onClose={() => setBilling(null)} />}
    </View>
  );
}
