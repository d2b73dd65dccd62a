import { isSettlement, isSpending } from '@family-ledger/core';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useMembersById } from '@/hooks';
import { useServerSupports } from '@/hooks/capabilities';
import { useFormat } from '@/i18n';
import { Text } from '@/components/base/Text';
import { Button } from '@/components/controls/Button';
import { Keypad } from '@/components/controls/Keypad';
import { AmountDisplay } from './AmountDisplay';
import { CategoryDiscs } from './CategoryDiscs';
import { DetailPills, type PillName } from './DetailPills';
import { DraftNotice } from './DraftNotice';
import { DraftSheet, type SheetName } from './DraftSheet';
import { MerchantPill, MerchantStrip } from './MerchantStrip';
import { usePaidByNotice } from './PaidBy';
import { useAddCard } from './use-add-card';
import type { EntryDraft } from './use-entry-draft';
import { useKeySize, useRoominess } from './use-roominess';

interface EntryComposerProps {
  draft: EntryDraft;
  pills: readonly PillName[];
  /** Called only for a draft that can be saved. */
  onSave: () => unknown;
  /** Adds a second button, for a member who has more to enter. */
  onSaveAndAdd?: () => unknown;
  notice?: string;
  /** A pill for the whole entry, such as Paste. Keep it stable, or the merchants are drawn again with every key. */
  shortcut?: ReactNode;
  leadingPill?: ReactNode;
}

function useSaveLabel({ problem, amountError, choices }: EntryDraft): string {
  const { t } = useTranslation();
  const format = useFormat();
  if (amountError) return t(/[1-9]/.test(choices.keyed) ? 'entry.checkAmount' : 'entry.enterAmount');
  return problem ? format.error(problem) : t('common.save');
}

/** The body of the entry form and of quick add. It fills the screen, and scrolls only when large text leaves no choice. */
export function EntryComposer(props: EntryComposerProps) {
  const { draft, pills, onSave, onSaveAndAdd, notice, leadingPill, shortcut } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const members = useMembersById();
  const roominess = useRoominess();
  const { keySize, ...measuring } = useKeySize(draft.previous !== undefined);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const paidByNotice = usePaidByNotice(draft);
  const addCard = useAddCard(draft);
  const { entry, problem } = draft;

  const hasMerchant = useServerSupports('transaction.merchant');
  // The shortest phones have no line to spare, so there the merchant is one more pill.
  const hasStrip = hasMerchant && roominess !== 'tight';
  const leadingPills = (
    <>
      {leadingPill}
      {hasMerchant && !hasStrip && (
        <View className="max-w-[132px]">
          <MerchantPill name={entry.merchant} onPress={() => setSheet('merchant')} />
        </View>
      )}
      {!hasStrip && shortcut}
    </>
  );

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
        {hasStrip && (
          <MerchantStrip
            kind={draft.choices.type}
            chosen={entry.merchant}
            previous={draft.previous}
            choose={draft.choose}
            onOpen={setSheet}
            action={shortcut}
          />
        )}
        <AmountDisplay draft={draft} onCurrency={() => setSheet('currency')} onRate={() => setSheet('rate')} />
        <DraftNotice draft={draft} message={[notice, paidByNotice].filter(Boolean).join('\n')} />
        {entry.type === 'transfer' ? (
          <Text size="support" tone="muted" className="px-4 py-3 text-center">
            {isSettlement(entry)
              ? t('settling.payment', { name: format.memberName(members.get(entry.settlement.to)) })
              : t('entry.transferHint')}
          </Text>
        ) : (
          <CategoryDiscs
            kind={isSpending(entry) ? 'expense' : 'income'}
            value={entry.category_id}
            onTrip={entry.trip_id !== null}
            choose={draft.choose}
          />
        )}
        <DetailPills draft={draft} names={pills} leading={leadingPills} onOpen={setSheet} />
        <Keypad currency={entry.currency} keySize={keySize} onKey={draft.press} onSubmit={submit} />
      </ScrollView>
      <View className={`flex-row gap-2 px-4 ${roominess === 'roomy' ? 'pb-3' : 'pb-2'}`}>
        {onSaveAndAdd && (
          <Button
            small
            variant="secondary"
            label={t('entry.merchant.saveAndAdd')}
            disabled={problem !== null}
            testID="entry-save-and-add"
            className="w-[112px] rounded-tile px-2 py-1"
            onPress={onSaveAndAdd}
          />
        )}
        <Button
          label={useSaveLabel(draft)}
          disabled={problem !== null}
          testID="entry-save"
          className="flex-1"
          onPress={submit}
        />
      </View>
      {sheet && <DraftSheet name={sheet} draft={draft} onAddCard={addCard} onClose={() => setSheet(null)} />}
    </View>
  );
}
