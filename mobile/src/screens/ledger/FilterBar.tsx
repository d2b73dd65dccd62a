import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Pill, RangePicker } from '@/components';
import { useToday, useTrips } from '@/hooks';
import { FILTER_NAMES, FilterPicker, type PickedFilter } from './FilterPicker';
import { overAllTime } from './ledger-filter';
import { useActiveFilters } from './use-active-filters';
import type { LedgerListing } from './use-ledger-listing';

/** The calendar's switch, the filters in force, each removed with a tap, and then those that can be added. */
export function FilterBar({ view }: { view: LedgerListing }) {
  const { filter, setFilter, thisMonth, text, calendarMonth, showCalendar } = view;
  const { t } = useTranslation();
  const [picking, setPicking] = useState<PickedFilter | 'dates' | null>(null);
  const today = useToday();
  const hasTrips = useTrips().length > 0;
  const close = () => setPicking(null);
  const active = useActiveFilters(filter, thisMonth, text.trim() !== '');
  const unused = (Object.keys(FILTER_NAMES) as PickedFilter[]).filter(
    (field) => !filter[field] && (field !== 'trip_id' || hasTrips),
  );
  // A trip's flights and statements lie months from its dates, so choosing one leaves the month.
  const narrow = (field: PickedFilter, id: string) =>
    setFilter({ ...(field === 'trip_id' && filter.month ? overAllTime(filter) : filter), [field]: id });
  return (
    <View className="flex-row items-center">
      {filter.text === undefined && (
        <View className="pl-4 pr-1.5">
          <Pill
            label={undefined}
            icon={calendarMonth ? 'calendar' : 'calendar-outline'}
            role="switch"
            aria-checked={calendarMonth !== undefined}
            aria-label={t('ledger.calendar.title')}
            selected={calendarMonth !== undefined}
            testID="ledger-calendar-toggle"
            onPress={() => showCalendar(calendarMonth === undefined)}
          />
        </View>
      )}
      <ScrollView
        key={active.length}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`gap-1.5 pr-4 ${filter.text === undefined ? 'pl-0' : 'pl-4'}`}
      >
        {active.map(({ name, label, removed }) => (
          <Pill
            key={name}
            selected
            label={label}
            trailingIcon="close"
            aria-label={t('ledger.removeFilter', { filter: label })}
            testID={`remove-${name}`}
            onPress={() => setFilter(removed)}
          />
        ))}
        {unused.map((field) => (
          <Pill
            key={field}
            label={t(FILTER_NAMES[field])}
            trailingIcon="chevron-down"
            testID={`filter-${field}`}
            onPress={() => setPicking(field)}
          />
        ))}
        {!filter.from && !filter.to && (
          <Pill
            label={t('ledger.dates')}
            trailingIcon="chevron-down"
            testID="filter-dates"
            onPress={() => setPicking('dates')}
          />
        )}
      </ScrollView>
      {picking === 'dates' && (
        <RangePicker
          title={t('ledger.dates')}
          today={today}
          value={undefined}
          onPick={(range) => setFilter({ ...overAllTime(filter), ...range })}
          onClose={close}
        />
      )}
      {picking && picking !== 'dates' && (
        <FilterPicker field={picking} onPick={(id) => narrow(picking, id)} onClose={close} />
      )}
    </View>
  );
}
