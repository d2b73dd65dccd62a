import { isDay, type Trip, tripLength, tripsByStatus } from '@family-ledger/core';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useHomeCurrency, useToday, useTrips } from '@/hooks';
import { useFormat } from '@/i18n';
import { Hint } from '../Hint';
import { useDailyCosts } from '../use-daily-costs';

const MOST_CANDIDATES = 3;

/** What an earlier trip cost a day, to set a budget by: the latest in the same currency, or else the latest. */
export function PastCost({ control }: { control: Control<Trip> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const [id, start_on, end_on, currency] = useWatch({ control, name: ['id', 'start_on', 'end_on', 'local_currency'] });
  const { closed } = tripsByStatus(useTrips(), useToday());
  const alike = closed.filter((trip) => trip.local_currency === currency);
  const past = useDailyCosts([...new Set([...alike, ...closed])].slice(0, MOST_CANDIDATES))?.[0];
  if (!past || closed.some((trip) => trip.id === id)) return null;

  const days = isDay(start_on) && isDay(end_on) ? tripLength({ start_on, end_on }) : 0;
  const { amount } = past.all;
  const lines = [
    t('travel.form.pastCost', { name: past.trip.name, amount: format.money(amount, home) }),
    ...(days > 1 ? [t('travel.form.atThatPace', { days, amount: format.money(amount * BigInt(days), home) })] : []),
  ];
  return <Hint icon="stats-chart-outline" text={lines.join('\n')} testID="trip-past-cost" />;
}
