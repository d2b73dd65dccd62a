import { type EntryFilter, filterRange, kindOf, matcherFor, periodOf, type Transaction } from '@family-ledger/core';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembersById, useRowsById, useSearchedNames } from '@/hooks';
import { useFormat } from '@/i18n';

/** The filter of the screen that is in view, or that the entry form lies over. */
let shown: EntryFilter = {};

/** Tells the entry form which entries this screen shows. */
export function useShowsEntries(filter: EntryFilter): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      shown = filter;
      return () => {
        const top = (navigation.getParent() ?? navigation).getState()?.routes.at(-1);
        if (shown === filter && top?.name !== 'Entry') shown = {};
      };
    }, [navigation, filter]),
  );
}

const NARROWING = ['type', 'scope', 'trip_id', 'card_id', 'category_id', 'member_id'] as const;

/** Gives the function that says where a saved purchase is listed, if none of its rows is on the screen behind. */
export function useWhereListed(): (rows: Transaction[]) => string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const members = useMembersById();
  const categories = useRowsById('category');
  const cards = useRowsById('card');
  const trips = useRowsById('trip');
  const searchedNames = useSearchedNames();

  function placeOf(entry: Transaction): string | undefined {
    const trip = trips.get(entry.trip_id ?? '')?.name ?? t('ledger.everyday');
    const names = {
      type: t(`common.${kindOf(entry)}`),
      scope: trip,
      trip_id: trip,
      card_id: cards.get(entry.card_id ?? '')?.name ?? t('kit.noCard'),
      category_id: format.categoryName(categories.get(entry.category_id ?? '')),
      member_id: format.memberName(members.get(entry.member_id)),
    };
    const missed = NARROWING.find((field) => !matcherFor({ [field]: shown[field] })(entry));
    if (missed) return names[missed];
    const month = periodOf(entry.occurred_on, shown.start_day ?? 1);
    if (shown.month && shown.month !== month) return format.month(month);
    return filterRange(shown) || shown.text || shown.pending ? format.date(entry.occurred_on) : undefined;
  }

  return (rows) => {
    const [first] = rows;
    const place = first && !rows.some(matcherFor(shown, searchedNames)) && placeOf(first);
    return place ? t('common.listedUnder', { place }) : undefined;
  };
}
