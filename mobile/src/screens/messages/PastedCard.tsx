import type { Transaction } from '@family-ledger/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, Segmented, SettingsRow, Text } from '@/components';
import { EntryRow } from '@/features/entry-list';
import { EntryChoices } from './EntryChoices';
import { MessageText } from './MessageText';
import type { Pasted, PastedMessages } from './use-pasted';

interface PastedCardProps {
  item: Pasted;
  pasted: PastedMessages;
}

function PastedEntry({ item, pasted, entry }: PastedCardProps & { entry: Transaction }) {
  const { t } = useTranslation();
  const { included, separate, wasDeleted } = item;
  const existing = item.outcome === 'matched' && item.existing;
  const options = (['same', 'separate'] as const).map((value) => ({
    value,
    label: t(`messages.${value}`),
    testID: `message-${value}`,
  }));
  return (
    <>
      <EntryRow
        dated
        whole
        entry={{ ...entry, share_count: entry.message?.months ?? null }}
        selected={included}
        testID="pasted-row"
        onPress={() => pasted.answer(item, { included: !included })}
      />
      {wasDeleted && (
        <Text size="caption" tone="muted" className="px-3.5 pb-2">
          {t('messages.paste.deleted')}
        </Text>
      )}
      {included && existing && (
        <>
          <Divider className="mx-3.5" />
          <Text size="caption" tone="nearText" className="px-3.5 pt-2.5">
            {t('messages.matched')}
          </Text>
          <EntryRow dated whole entry={existing} onPress={null} />
          <View className="px-3.5 pb-3">
            <Segmented
              label={t('messages.matched')}
              options={options}
              value={separate ? 'separate' : 'same'}
              onChange={(value) => pasted.answer(item, { separate: value === 'separate' })}
            />
          </View>
        </>
      )}
      {included && (!existing || separate) && (
        <EntryChoices
          entry={entry}
          onCard={(cardId) => pasted.chooseCard(entry, cardId)}
          onCategory={(categoryId) => pasted.chooseCategory(entry, categoryId)}
        />
      )}
    </>
  );
}

/** One pasted message, and what saving will do with it. */
export function PastedCard({ item, pasted }: PastedCardProps) {
  const { t } = useTranslation();
  const { entry, message, outcome, included } = item;
  const reason = outcome === 'repeated' ? 'repeated' : message.kind === 'refused' ? 'refused' : 'notPayment';
  return (
    <Card className="overflow-hidden p-0">
      {entry ? (
        <PastedEntry item={item} pasted={pasted} entry={entry} />
      ) : outcome === 'unreadable' ? (
        <>
          <MessageText open reason={t('messages.unreadable')} text={message.text} />
          <Divider className="mx-3.5" />
          <SettingsRow
            label={t('messages.paste.keep')}
            checked={included}
            testID="pasted-keep"
            onPress={() => pasted.answer(item, { included: !included })}
          />
        </>
      ) : (
        <MessageText reason={t(`messages.paste.${reason}`)} text={message.text} />
      )}
    </Card>
  );
}
