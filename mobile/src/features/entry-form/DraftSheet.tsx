import { currenciesOf, latestEntryDay } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';

import { useCards, useToday } from '@/hooks';
import { Button } from '@/components/controls/Button';
import { CardPicker } from '@/components/pickers/CardPicker';
import { CurrencySheet } from '@/components/pickers/CurrencySheet';
import { DatePicker } from '@/components/pickers/DatePicker';
import type { PillName } from './DetailPills';
import { InstallmentsSheet } from './InstallmentsSheet';
import { MerchantSheet } from './MerchantSheet';
import { NoteSheet } from './NoteSheet';
import { RateSheet } from './RateSheet';
import { SegmentPicker, TripPicker } from './trip-pickers';
import type { EntryDraft } from './use-entry-draft';

export type SheetName = PillName | 'currency' | 'merchant' | 'rate';

const OWN_SHEETS = {
  merchant: MerchantSheet,
  months: InstallmentsSheet,
  note: NoteSheet,
  rate: RateSheet,
  trip: TripPicker,
  segment: SegmentPicker,
};

interface DraftSheetProps {
  name: SheetName;
  draft: EntryDraft;
  onAddCard: () => void;
  onClose: () => void;
}

/** The sheet that sets one of a draft's choices. */
export function DraftSheet({ name, draft, onAddCard, onClose }: DraftSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const cards = useCards();
  const { choices, choose, trip, wallets, entry } = draft;

  if (name === 'date') {
    const limits = { today, max: latestEntryDay(draft.openedOn) };
    return <DatePicker {...limits} value={choices.day} onPick={(day) => choose({ day })} onClose={onClose} />;
  }
  if (name === 'currency') {
    const pinned = [...new Set([...(trip && wallets ? currenciesOf(trip, wallets) : []), entry.home_currency])];
    return (
      <CurrencySheet
        pinned={pinned}
        value={choices.currency}
        onPick={(currency) => choose({ currency })}
        onClose={onClose}
      />
    );
  }
  if (name === 'card') {
    const addCard = () => {
      onClose();
      onAddCard();
    };
    return (
      <CardPicker
        cards={cards}
        value={entry.card_id}
        onPick={(cardId) => choose({ cardId })}
        onClose={onClose}
        footer={<Button variant="secondary" icon="add" label={t('entry.addCard')} onPress={addCard} />}
      />
    );
  }
  const Sheet = OWN_SHEETS[name];
  return <Sheet draft={draft} onClose={onClose} />;
}
