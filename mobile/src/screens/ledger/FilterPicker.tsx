import { ascending, ENTRY_TYPES, NONE } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { Avatar, CategoryDisc, inDisplayOrder, type Option, OptionPicker } from '@/components';
import { useAllMembers, useCards, useCategories, useTrips } from '@/hooks';
import { useFormat } from '@/i18n';

export const FILTER_NAMES = {
  member_id: 'common.member',
  category_id: 'common.category',
  card_id: 'common.card',
  type: 'ledger.type',
  trip_id: 'ledger.trip',
} as const;
export type PickedFilter = keyof typeof FILTER_NAMES;

const TYPE_ICONS = { expense: 'arrow-up', income: 'arrow-down', transfer: 'swap-horizontal' } as const;

interface FilterPickerProps {
  field: PickedFilter;
  onPick: (id: string) => void;
  onClose: () => void;
}

/** Former members and archived categories and cards are offered too, last, since their entries stay. */
export function FilterPicker({ field, ...picker }: FilterPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const members = useAllMembers();
  const categories = useCategories();
  const cards = useCards();
  const trips = useTrips();
  const archivedLast = <Row extends { archived: boolean }>(rows: Row[]) =>
    rows.sort((a, b) => Number(a.archived) - Number(b.archived));
  const detail = ({ archived }: { archived: boolean }) => (archived ? t('common.archived') : undefined);

  const options: Record<PickedFilter, Option<string>[]> = {
    member_id: members.map((member) => ({
      value: member.id,
      label: format.memberName(member),
      leading: <Avatar member={member} size={36} />,
    })),
    category_id: [...archivedLast(inDisplayOrder(categories, format)), undefined].map((category) => ({
      value: category?.id ?? NONE,
      label: format.categoryName(category),
      detail: category && detail(category),
      leading: <CategoryDisc category={category} size={36} />,
    })),
    card_id: [
      ...archivedLast([...cards].sort((a, b) => format.compareNames(a.name, b.name))).map((card) => ({
        value: card.id,
        label: card.name,
        detail: detail(card),
        icon: 'card-outline' as const,
      })),
      { value: NONE, label: t('kit.noCard'), icon: 'cash-outline' },
    ],
    type: ENTRY_TYPES.map((type) => ({
      value: type,
      label: t(`common.${type}`),
      icon: TYPE_ICONS[type],
      testID: `filter-type-${type}`,
    })),
    trip_id: [...trips]
      .sort(ascending((trip) => trip.start_on))
      .reverse()
      .map((trip) => ({
        value: trip.id,
        label: trip.name,
        detail: format.dateRange(trip.start_on, trip.end_on),
        icon: 'airplane-outline',
      })),
  };
  return <OptionPicker {...picker} title={t(FILTER_NAMES[field])} options={options[field]} value={undefined} />;
}
