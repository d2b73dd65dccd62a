import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Pill } from '@/components';
import { FILTER_NAMES, FilterPicker, type PickedFilter } from './FilterPicker';
import { useActiveFilters } from './use-active-filters';
import type { LedgerListing } from './use-ledger-listing';

/** The filters in force, each removed with a tap, and then those that can be added. */
export function FilterBar({ view: { filter, setFilter, thisMonth, text } }: { view: LedgerListing }) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState<PickedFilter | null>(null);
  const active = useActiveFilters(filter, thisMonth, text.trim() !== '');
  const unused = (Object.keys(FILTER_NAMES) as PickedFilter[]).filter((field) => !filter[field]);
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
      </ScrollView>
      {picking && (
        <FilterPicker
          field={picking}
          onPick={(id) => setFilter({ ...filter, [picking]: id })}
          onClose={() => setPicking(null)}
        />
      )}
    </View>
  );
}
