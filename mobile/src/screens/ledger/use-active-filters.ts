import { billingOf, cycleClosingIn, type EntryFilter, filterRange, type Month, NONE } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useMembersById, useRowsById } from '@/hooks';
import { useFormat } from '@/i18n';
import { inMonth, without } from './ledger-filter';

interface ActiveFilter {
  name: string;
  label: string;
  /** The filter once this part is removed. */
  removed: EntryFilter;
}

/** Each part of the filter that narrows the list, in words. The month has its own switcher. */
export function useActiveFilters(filter: EntryFilter, thisMonth: Month, searching: boolean): ActiveFilter[] {
  const { t } = useTranslation();
  const format = useFormat();
  const members = useMembersById();
  const categories = useRowsById('category');
  const cards = useRowsById('card');
  const trips = useRowsById('trip');
  const { month, cycle, from, to, type, scope, member_id, category_id, card_id, trip_id, pending } = filter;

  function period(): string | undefined {
    if (cycle) {
      const days = cycleClosingIn(cycle, billingOf(filter));
      return t('ledger.cycle', { range: format.dateRange(days.from, days.to) });
    }
    if (from && to) return format.dateRange(from, to);
    if (from) return t('ledger.since', { date: format.date(from) });
    if (to) return t('ledger.until', { date: format.date(to) });
    return filterRange(filter) ? undefined : t('ledger.allTime');
  }

  const labels = {
    type: type && t(`common.${type}`),
    scope: scope && t(`ledger.${scope}`),
    member_id: member_id && format.memberName(members.get(member_id)),
    category_id: category_id && format.categoryName(categories.get(category_id)),
    card_id: card_id && (card_id === NONE ? t('kit.noCard') : (cards.get(card_id)?.name ?? t('ledger.deletedFilter'))),
    trip_id: trip_id && (trips.get(trip_id)?.name ?? t('ledger.deletedFilter')),
    except_trips: filter.except_trips && t('travel.outsideBudgets.filter'),
    merchant: filter.merchant,
    fixed: filter.fixed && t(`ledger.costs.${filter.fixed}`),
    upcoming_on: filter.upcoming_on && t('common.upcoming'),
    pending: pending && t('common.rateNeeded'),
  };
  const parts = (Object.keys(labels) as (keyof typeof labels)[]).flatMap((name) => {
    const label = labels[name];
    return label ? [{ name, label, removed: without(filter, [name]) }] : [];
  });
  const days = searching && (month || cycle || !filterRange(filter)) ? undefined : period();
  return days
    ? [...parts, { name: 'period', label: days, removed: inMonth(filter, month ?? cycle ?? thisMonth) }]
    : parts;
}
