import { type EntryFilter, NONE, ranked } from '@family-ledger/core';
import { merchantTotals } from '@family-ledger/core/reports';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, CategoryDisc, IconTile } from '@/components';
import { useHomeCurrency, useMembersById, useRowsById } from '@/hooks';
import { useFormat } from '@/i18n';
import { PaletteScope, useScheme } from '@/theme';
import { TRAVEL_PALETTES } from '@/theme/tokens';
import { Ranking } from './Ranking';
import { type ScopedReport, useLast, useOwnTallies } from './use-report';
import { useOpenEntries } from './use-scope';
import { useWording } from './wording';

interface Props {
  report: ScopedReport;
}

export function Merchants({ report: { scope, figures }, filter }: Props & { filter?: EntryFilter }) {
  const { t } = useTranslation();
  const format = useFormat();
  const home = useHomeCurrency();
  const open = useOpenEntries(scope);
  const tallies = useOwnTallies(scope.memberId, [scope.range], true);
  const categoryId = filter?.category_id;
  const merchants = useMemo(() => {
    const own = categoryId ? tallies?.filter((tally) => (tally.category_id ?? NONE) === categoryId) : tallies;
    return own && merchantTotals(own, home);
  }, [tallies, categoryId, home]);
  const rows = (useLast(merchants) ?? []).map(({ name, total, count }) => ({
    key: name,
    label: name,
    total,
    detail: t('ledger.count', { count, number: format.number(count) }),
    testID: 'report-merchant',
    onPress: () => open({ ...filter, merchant: name }),
  }));
  return (
    <Ranking title={t('reports.merchants')} rows={rows} whole={figures.expense.amount} testID="report-merchants" />
  );
}

/** Left out when it would name one member only. */
export function Members({ report: { scope, figures }, filter }: Props & { filter?: EntryFilter }) {
  const { t } = useTranslation();
  const format = useFormat();
  const members = useMembersById();
  const open = useOpenEntries(scope);
  if (scope.memberId || members.size < 2) return null;
  const rows = ranked(figures.byMember).map(([id, total]) => ({
    key: id,
    label: format.memberName(members.get(id)),
    leading: <Avatar member={members.get(id)} size={36} />,
    color: members.get(id)?.color,
    total,
    testID: `report-member-${id}`,
    onPress: () => open({ ...filter, member_id: id }),
  }));
  return <Ranking title={t('home.whoSpent')} rows={rows} whole={figures.expense.amount} testID="report-members" />;
}

/** Left out when no card was used. */
export function Cards({ report: { scope, figures } }: Props) {
  const { t } = useTranslation();
  const cards = useRowsById('card');
  const open = useOpenEntries(scope);
  if ([...figures.byCard.keys()].every((id) => id === null)) return null;
  const rows = ranked(figures.byCard).map(([id, total]) => ({
    key: id ?? NONE,
    label: id === null ? t('kit.noCard') : (cards.get(id)?.name ?? t('common.card')),
    leading: <IconTile name={id === null ? 'cash' : 'card'} />,
    total,
    testID: `report-card-${id ?? NONE}`,
    onPress: () => open({ card_id: id ?? NONE }),
  }));
  return <Ranking title={t('reports.cards')} rows={rows} whole={figures.expense.amount} testID="report-cards" />;
}

/** What each trip cost within the period, which for a trip that straddles it is less than its own total. */
export function Trips({ report: { scope, figures } }: Props) {
  const { t } = useTranslation();
  const wording = useWording();
  const palette = TRAVEL_PALETTES[useScheme()];
  const trips = useRowsById('trip');
  const open = useOpenEntries(scope);
  const rows = ranked(figures.byTrip).map(([id, total]) => {
    const trip = trips.get(id);
    return {
      key: id,
      label: trip?.name ?? t('home.travel'),
      leading: <IconTile name="airplane" />,
      detail: trip && wording.dates({ from: trip.start_on, to: trip.end_on }),
      total,
      testID: `report-trip-${id}`,
      onPress: () => open({ trip_id: id }),
    };
  });
  return (
    rows.length > 0 && (
      <PaletteScope palette={palette} className="">
        <Ranking title={t('reports.trips')} rows={rows} whole={figures.travel.amount} testID="report-trips" />
      </PaletteScope>
    )
  );
}

export function IncomeSources({ report: { scope, figures } }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = useRowsById('category');
  const open = useOpenEntries(scope);
  const rows = ranked(figures.incomeByCategory).map(([id, total]) => {
    const category = categories.get(id ?? '');
    return {
      key: id ?? NONE,
      label: format.categoryName(category),
      leading: <CategoryDisc category={category} size={36} />,
      color: category?.color ?? 'gray',
      total,
      testID: `report-source-${id ?? NONE}`,
      onPress: () => open({ type: 'income', category_id: id ?? NONE }),
    };
  });
  return (
    <Ranking title={t('reports.incomeSources')} rows={rows} whole={figures.income.amount} testID="report-sources" />
  );
}
