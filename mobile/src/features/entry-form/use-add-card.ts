import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useCards, useMe } from '@/hooks';
import type { EntryDraft } from './use-entry-draft';

/** Opens the card form. The card that is saved there becomes the draft's. */
export function useAddCard({ choose }: EntryDraft): () => void {
  const navigation = useNavigation();
  const cards = useCards();
  const me = useMe();
  const known = useRef<Set<string> | null>(null);
  useEffect(() => {
    const added = cards.find(({ id, owner_id }) => known.current?.has(id) === false && owner_id === me.id);
    if (!added) return;
    known.current = null;
    choose({ cardId: added.id });
  }, [cards, me.id, choose]);
  return () => {
    known.current = new Set(cards.map(({ id }) => id));
    navigation.navigate('CardForm');
  };
}
