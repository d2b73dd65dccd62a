import { isSpending } from '@family-ledger/core';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useFormat } from '@/i18n';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/controls/Button';
import { Keypad } from '@/components/controls/Keypad';
import { AmountDisplay } from './AmountDisplay';
import { CategoryDiscs } from './CategoryDiscs';
import { DetailPills, type PillName } from './DetailPills';
import { DraftNotice } from './DraftNotice';
import { DraftSheet, type SheetName } from './DraftSheet';
import { useAddCard } from './use-add-card';
import type { EntryDraft } from './use-entry-draft';
import { useKeySize, useRoominess } from './use-roominess';

interface EntryComposerProps {
  draft: EntryDraft;
  pills: readonly PillName[];
  /** Called only for a draft that can be saved. */
  onSave: () => unknown;
  notice?: string;
  leadingPill?: ReactNode;
}

function useSaveLabel({ problem, amountError, choices }: EntryDraft): string {
  const { t } = useTranslation();
  const format = useFormat();
  if (amountError) return t(/[1-9]/.test(choices.keyed) ? 'entry.checkAmount' : 'entry.enterAmount');
  return problem ? format.error(problem) : t('common.save');
}

/** The body of the entry form and of quick add. It fills the screen, and scrolls only when large text leaves no choice. */
export function EntryComposer({ draft, pills, onSave, notice, leadingPill }: EntryComposerProps) {
  const { t } = useTranslation();
  const roominess = useRoominess();
  const { keySize, ...measuring } = useKeySize(draft.previous !== undefined);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const addCard = useAddCard(draft);
  const { entry, problem } = draft;

  // The keypad keeps its props from key to key, so that it is not drawn again.
  const latestSave = useRef(onSave);
  useEffect(() => {
    latestSave.current = () => problem === null && onSave();
  });
  const submit = useCallback(() => void latestSave.current(), []);

  return (
    <View className="flex-1">
      <ScrollView
        {...measuring}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`grow px-4 ${roominess === 'roomy' ? 'gap-2 pb-3' : 'gap-0 pb-1'}`}
      >
        <AmountDisplay draft={draft} onCurrency={() => setSheet('currency')} onRate={() => setSheet('rate')} />
        <DraftNotice draft={draft} message={notice} />
        {entry.type === 'transfer' ? (
          <Text size="support" tone="muted" className="px-4 py-3 text-center">
            {t('entry.transferHint')}
          </Text>
        ) : (
          <CategoryDiscs
            kind={isSpending(entry) ? 'expense' : 'income'}
            value={entry.category_id}
            onTrip={entry.trip_id !== null}
            choose={draft.choose}
          />
        )}
        <DetailPills draft={draft} names={pills} leading={leadingPill} onOpen={setSheet} />
        <Keypad currency={entry.currency} keySize={keySize} onKey={draft.press} onSubmit={submit} />
      </ScrollView>
      <View className={`px-4 ${roominess === 'roomy' ? 'pb-3' : 'pb-2'}`}>
        <Button label={useSaveLabel(draft)} disabled={problem !== null} testID="entry-save" onPress={submit} />
      </View>
      {sheet && <DraftSheet name={sheet} draft={draft} onAddCard={addCard} onClose={() => setSheet(null)} />}
    </View>
  );
}
