import type { Day, Month, Transaction } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button, Card, RowGroup, SectionTitle, Text } from '@/components';
import { DayHeading, EntryList, EntryRow } from '@/features/entry-list';
import { useFormat } from '@/i18n';
import { isNarrowed } from '../ledger-filter';
import type { LedgerListing } from '../use-ledger-listing';
import { MonthGrid } from './MonthGrid';
import { useCalendar } from './use-calendar';

/** In a lower window the calendar hides the day's entries, so choosing a day scrolls to them. */
const LEAST_HEIGHT_FOR_BOTH = 780;

/** What recurring rules will add on a day. Each row opens its rule. */
function Expected({ entries }: { entries: Transaction[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="gap-2 pt-1">
      <SectionTitle title={t('ledger.calendar.expected')} />
      <RowGroup>
        {entries.map((entry) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            testID="calendar-expected"
            onPress={() => navigation.navigate('RuleForm', { id: entry.recurring_id ?? undefined })}
          />
        ))}
      </RowGroup>
    </View>
  );
}

interface CalendarListProps extends Pick<ComponentProps<typeof EntryList>, 'entries' | 'header' | 'renderRow'> {
  view: LedgerListing;
  month: Month;
  day: Day | undefined;
  onChoose: (day: Day) => void;
  onAdd: () => void;
}

/** The month as a calendar, over the entries of the chosen day. */
export function CalendarList({ view, month, day, onChoose, onAdd, header, ...list }: CalendarListProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { range, days, expected } = useCalendar(month, view);
  const isLow = useWindowDimensions().height < LEAST_HEIGHT_FOR_BOTH;
  const due = expected.filter((entry) => entry.occurred_on === day);
  const empty = day ? (
    <View>
      <DayHeading day={day} entries={[]} />
      {due.length === 0 && (
        <Card className="items-center py-3">
          <Text size="support" tone="muted" className="text-center">
            {t(isNarrowed(view.shown) ? 'ledger.emptyFilter' : 'ledger.calendar.emptyDay')}
          </Text>
          <Button
            small
            variant="quiet"
            label={t('ledger.calendar.addOn', { date: format.monthDay(day) })}
            testID="calendar-add"
            onPress={onAdd}
          />
        </Card>
      )}
    </View>
  ) : (
    <Text size="support" tone="muted" className="pt-4 text-center">
      {t('ledger.calendar.chooseDay')}
    </Text>
  );
  return (
    <EntryList
      {...list}
      header={
        <View className="gap-2.5">
          {header}
          <MonthGrid range={range} days={days} chosen={day} onChoose={onChoose} />
        </View>
      }
      empty={empty}
      footer={due.length > 0 ? <Expected entries={due} /> : undefined}
      resetKey={month}
      revealKey={isLow ? day : undefined}
      testID="ledger-list"
    />
  );
}
