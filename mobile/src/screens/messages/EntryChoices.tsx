import type { Transaction } from '@family-ledger/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CardPicker, CategoryPicker, Pill, Text } from '@/components';
import { useCards, useCategories, useRowsById } from '@/hooks';
import { useFormat } from '@/i18n';

interface EntryChoicesProps {
  entry: Transaction;
  onCard: (cardId: string | null) => void;
  onCategory: (categoryId: string | null) => void;
}

/** The two things that a message cannot tell the first time: which of the household's cards it was, and the category. */
export function EntryChoices({ entry, onCard, onCategory }: EntryChoicesProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const cards = useCards();
  const categories = useCategories();
  const trip = useRowsById('trip').get(entry.trip_id ?? '');
  const [picking, setPicking] = useState<'card' | 'category'>();
  const close = () => setPicking(undefined);
  const card = cards.find(({ id }) => id === entry.card_id);
  const category = categories.find(({ id }) => id === entry.category_id);
  const named = entry.message?.card;
  const months = entry.message?.months;

  function addCard() {
    close();
    navigation.navigate('CardForm');
  }

  return (
    <View className="px-3.5 pb-1.5">
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Pill
          icon="pricetag-outline"
          label={category ? format.categoryName(category) : t('common.category')}
          selected={category !== undefined}
          testID="message-category"
          onPress={() => setPicking('category')}
        />
        <Pill
          icon="card-outline"
          label={card?.name ?? t('messages.chooseCard')}
          selected={card !== undefined}
          testID="message-card"
          onPress={() => setPicking('card')}
        />
        {trip && <Pill disabled icon="airplane-outline" label={trip.name} testID="message-trip" />}
      </View>
      {months && !card ? (
        <Text size="caption" tone="nearText" className="pb-1.5">
          {t('messages.needsCard', { count: months })}
        </Text>
      ) : null}
      {picking === 'category' && (
        <CategoryPicker
          categories={categories}
          kind="expense"
          value={entry.category_id}
          onPick={onCategory}
          onClose={close}
        />
      )}
      {picking === 'card' && (
        <CardPicker
          title={named ? t('messages.whichCard', { name: named }) : undefined}
          cards={cards}
          value={entry.card_id}
          onPick={onCard}
          onClose={close}
          footer={<Button variant="secondary" icon="add" label={t('entry.addCard')} onPress={addCard} />}
        />
      )}
    </View>
  );
}
