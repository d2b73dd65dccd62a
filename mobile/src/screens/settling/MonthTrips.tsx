import type { Month } from '@family-ledger/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionTitle, SettingsRow } from '@/components';
import { useEntries, useTrips } from '@/hooks';
import { useSettlingScope } from '@/hooks/settling';

/** The trips that this month's working leaves out, since each is settled by itself. */
export function MonthTrips({ month }: { month: Month }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { range } = useSettlingScope({ month });
  const tripIds = new Set(useEntries({ ...range, type: 'expense', scope: 'travel' })?.map(({ trip_id }) => trip_id));
  const trips = useTrips().filter(({ id }) => tripIds.has(id));
  if (trips.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('settling.trips')} />
      <RowGroup>
        {trips.map(({ id, name }) => (
          <SettingsRow
            key={id}
            icon="airplane-outline"
            label={name}
            testID="settling-trip"
            onPress={() => navigation.dispatch(StackActions.push('SettleUp', { tripId: id }))}
          />
        ))}
      </RowGroup>
    </>
  );
}
