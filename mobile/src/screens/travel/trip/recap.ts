import { type Trip, TRIP_SEGMENTS, tripStatus, type TripSummary } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components';
import { useSpokenTotal } from '@/features/charts';
import { useHomeCurrency, useToday } from '@/hooks';
import { useFormat } from '@/i18n';
import { shareText } from '@/services/device/share';
import { useBreakdowns } from './breakdowns';
import { tripFacts } from './trip-facts';

/** Hands the trip's figures to another app as text, in the member's language. */
export function useShareRecap(trip: Trip, summary: TripSummary): () => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const closed = tripStatus(trip, useToday()) === 'closed';
  const written = useSpokenTotal(home);
  const { byCategory, byMember, byCurrency } = useBreakdowns(summary);

  function recap(): string {
    const line = (label: string, value: string) => t('travel.recap.line', { label, value });
    const list = (title: string, lines: string[]) => (lines.length > 0 ? [title, ...lines] : []);
    const { total, segments, dailyAverage } = summary;
    const paragraphs = [
      [trip.name, format.dateRange(trip.start_on, trip.end_on)],
      [
        line(t('travel.recap.total'), written(total)),
        ...tripFacts(summary, closed).map(({ name, amount, signed }) =>
          line(t(`travel.facts.${name}`), format.money(amount, home, { signed })),
        ),
        ...(dailyAverage ? [line(t('travel.trip.dailyAverage'), format.money(dailyAverage, home))] : []),
      ],
      TRIP_SEGMENTS.map((segment) => line(t(`entry.segments.${segment}`), written(segments[segment]))),
      list(
        t('travel.trip.byCategory'),
        byCategory.map((row) => line(row.label, written(row.total))),
      ),
      list(
        t('travel.trip.byMember'),
        byMember.map((row) => line(row.label, written(row.total))),
      ),
      list(
        t('travel.trip.byCurrency'),
        byCurrency.map((row) => line(row.label, row.id === home ? row.spent : `${row.spent} → ${written(row.total)}`)),
      ),
    ];
    return paragraphs
      .filter((lines) => lines.length > 0)
      .map((lines) => lines.join('\n'))
      .join('\n\n');
  }

  return async () => {
    try {
      if ((await shareText(recap())) === 'copied') toast(t('travel.trip.copied'));
    } catch {
      toast(format.error('internal'), { kind: 'error' });
    }
  };
}
