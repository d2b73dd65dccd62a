import { sameAmount } from '@family-ledger/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useRowsById, useToday, useTrips } from '@/hooks';
import { useFormat } from '@/i18n';
import type { IconName } from '@/components/base/Icon';
import { Pill } from '@/components/controls/Pill';
import type { EntryDraft } from './use-entry-draft';
import { usePillsFit } from './use-roominess';

export type PillName = 'date' | 'card' | 'months' | 'trip' | 'segment' | 'note';

/** These hold what members wrote, which can be long. */
const OWN_WORDS: PillName[] = ['card', 'trip', 'note'];

interface Detail {
  field: string;
  /** What has been chosen. Without it the pill shows the field's name. */
  value: string | undefined;
  icon?: IconName;
  /** Whether the value differs from a new entry's. */
  set: boolean;
}

const DetailPill = memo(function DetailPill(props: Detail & { name: PillName; onOpen: (name: PillName) => void }) {
  const { t } = useTranslation();
  const { name, field, value, icon, set, onOpen } = props;
  return (
    <View className={OWN_WORDS.includes(name) ? 'max-w-[132px]' : 'max-w-full'}>
      <Pill
        label={value ?? field}
        aria-label={value ? t('entry.chosen', { field, value }) : field}
        icon={icon}
        selected={set}
        testID={`entry-${name}`}
        onPress={() => onOpen(name)}
      />
    </View>
  );
});

/** Each pill's text, or false where it does not apply. */
function useDetails({ entry, months, trip, previous }: EntryDraft): Record<PillName, Detail | false> {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const hasTrips = useTrips().length > 0;
  const card = useRowsById('card').get(entry.card_id ?? '');
  const { occurred_on: day, trip_segment: segment, note } = entry;
  function monthsText() {
    const total = previous?.shares.length === months ? previous.entry.share_count : null;
    const cutShort = total !== null && total > months && sameAmount(entry, previous?.entry ?? entry);
    if (cutShort) return t('entry.installments.monthsOf', { count: months, total });
    return months > 1 ? t('entry.installments.months', { count: months }) : t('entry.installments.atOnce');
  }
  return {
    date: { field: t('common.date'), value: format.relativeDate(day), set: day !== today },
    // Abroad, paying in cash is a choice that changes the rate, so it is spelled out.
    card:
      trip && !card
        ? { field: t('common.card'), value: t('kit.noCard'), icon: 'cash-outline', set: false }
        : { field: t('common.card'), value: card?.name, icon: 'card-outline', set: card !== undefined },
    months: card !== undefined &&
      entry.type === 'expense' && {
        field: t('entry.installments.title'),
        value: monthsText(),
        set: months > 1,
      },
    trip: hasTrips && {
      field: t('entry.trip'),
      value: trip?.name,
      icon: trip && 'airplane-outline',
      set: Boolean(trip),
    },
    segment: trip !== undefined && {
      field: t('entry.segment'),
      value: segment ? t(`entry.segments.${segment}`) : undefined,
      set: false,
    },
    note: { field: t('common.note'), value: note || undefined, set: note !== '' },
  };
}

interface DetailPillsProps {
  draft: EntryDraft;
  names: readonly PillName[];
  onOpen: (name: PillName) => void;
  /** A pill of the form's own, which goes first. */
  leading?: ReactNode;
}

/** The pills wrap onto two lines. On the shortest phones a home amount needs the second, so the pills scroll sideways. */
export function DetailPills({ draft, names, onOpen, leading }: DetailPillsProps) {
  const details = useDetails(draft);
  const pill = (name: PillName) =>
    details[name] && <DetailPill key={name} name={name} {...details[name]} onOpen={onOpen} />;
  if (usePillsFit(draft.previous !== undefined) || draft.entry.currency === draft.entry.home_currency) {
    return (
      <View className="flex-row flex-wrap justify-center gap-x-1.5">
        {leading}
        {names.map(pill)}
      </View>
    );
  }
  return (
    <View className="flex-row justify-center gap-1.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-ml-4 shrink grow-0"
        contentContainerClassName="gap-1.5 pl-4"
      >
        {leading}
        {names.filter((name) => name !== 'note').map(pill)}
      </ScrollView>
      <View className="max-w-[88px]">{pill('note')}</View>
    </View>
  );
}
