import { CATEGORY_KINDS, effectOf, latestEntryDay, tripsByStatus } from '@family-ledger/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Button,
  CardPicker,
  CategoryPicker,
  DatePicker,
  type Option,
  OptionPicker,
  SettingsRow,
  Sheet,
} from '@/components';
import { useCards, useCategories, useMembers, useRates, useToday, useTrips } from '@/hooks';
import { useFormat } from '@/i18n';
import { type BulkEdit, toCard, toCategory, toDay, toMember, toTrip } from './bulk-edits';
import { useBulkActions } from './use-bulk-actions';
import type { Selection } from './use-selection';

type Destination = 'date' | 'card' | 'trip' | 'member';

interface MoveSheetProps {
  onEdit: (edit: BulkEdit) => void;
  onClose: () => void;
}

/** Asks what to move the entries to: first the kind of place, then the place. */
function MoveSheet({ onEdit, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const cards = useCards();
  const members = useMembers();
  const { book } = useRates();
  const trips = Object.values(tripsByStatus(useTrips(), today)).flat();
  const [destination, setDestination] = useState<Destination>();
  const sheet = { value: undefined, onClose };

  if (destination === 'date')
    return <DatePicker {...sheet} today={today} max={latestEntryDay(today)} onPick={(day) => onEdit(toDay(day))} />;
  if (destination === 'card') return <CardPicker {...sheet} cards={cards} onPick={(id) => onEdit(toCard(id, book))} />;
  if (destination === 'member') {
    const options = members.map((member) => ({
      value: member.id,
      label: format.memberName(member),
      leading: <Avatar member={member} size={32} />,
    }));
    return (
      <OptionPicker {...sheet} title={t('common.member')} options={options} onPick={(id) => onEdit(toMember(id))} />
    );
  }
  if (destination === 'trip') {
    const options: Option<string | null>[] = [
      { value: null, label: t('entry.noTrip'), icon: 'home-outline' },
      ...trips.map(({ id, name }) => ({ value: id, label: name, icon: 'airplane-outline' as const })),
    ];
    const pick = (tripId: string | null) =>
      onEdit(
        toTrip(
          trips.find(({ id }) => id === tripId),
          today,
        ),
      );
    return <OptionPicker {...sheet} title={t('entry.trip')} options={options} onPick={pick} />;
  }
  const rows = [
    { name: 'date', icon: 'calendar-outline', offered: true },
    { name: 'card', icon: 'card-outline', offered: cards.length > 0 },
    { name: 'trip', icon: 'airplane-outline', offered: trips.length > 0 },
    { name: 'member', icon: 'person-outline', offered: members.length > 1 },
  ] as const;
  return (
    <Sheet title={t('ledger.select.move')} onClose={onClose}>
      <View className="-mx-4">
        {rows
          .filter(({ offered }) => offered)
          .map(({ name, icon }) => (
            <SettingsRow
              key={name}
              icon={icon}
              label={t(`ledger.select.to.${name}`)}
              testID={`select-to-${name}`}
              onPress={() => setDestination(name)}
            />
          ))}
      </View>
    </Sheet>
  );
}

export function SelectionActions({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const categories = useCategories();
  const { edit, remove } = useBulkActions(selection);
  const [sheet, setSheet] = useState<'category' | 'move'>();
  const close = () => setSheet(undefined);
  const kinds = CATEGORY_KINDS.filter((kind) => selection.entries.some((entry) => effectOf(entry).total === kind));
  const look = {
    small: true,
    variant: 'secondary',
    disabled: selection.entries.length === 0,
    className: 'flex-1 px-2',
  } as const;
  return (
    <View className="flex-row gap-2">
      <Button {...look} label={t('common.category')} testID="select-category" onPress={() => setSheet('category')} />
      <Button {...look} label={t('ledger.select.move')} testID="select-move" onPress={() => setSheet('move')} />
      <Button {...look} variant="danger" label={t('common.delete')} testID="select-delete" onPress={remove} />
      {sheet === 'category' && (
        <CategoryPicker
          categories={categories}
          kind={kinds.length === 1 ? kinds[0] : undefined}
          value={undefined}
          onPick={(categoryId) => edit(toCategory(categories.find(({ id }) => id === categoryId)))}
          onClose={close}
        />
      )}
      {sheet === 'move' && <MoveSheet onEdit={edit} onClose={close} />}
    </View>
  );
}
