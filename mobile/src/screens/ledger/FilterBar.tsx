import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Pill, RangePicker } from '@/components';
import { useToday, useTrips } from '@/hooks';
import { FILTER_NAMES, FilterPicker, type PickedFilter } from './FilterPicker';
import { overAllTime } from './ledger-filter';
import { useActiveFilters } from './use-active-filters';
import type { LedgerListing } from './use-ledger-listing';

/** The filters in force, each removed with a tap, and then those that can be added. */
export function FilterBar({ view: { filter, setFilter, thisMonth, text } }: { view: LedgerListing }) {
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
    <View>
      <ScrollView
        key={active.length}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4"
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
