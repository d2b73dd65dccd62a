import { joinShares, type Shares } from '@family-ledger/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, confirm, Divider, Icon, Text, useFailureToast, useSavedToast } from '@/components';
import { type QueuedChange, useEntry, useUnsentChanges } from '@/hooks';
import { useFormat } from '@/i18n';

/** The entry that "Use my version" would replace. */
function WinningEntry({ id }: { id: string | undefined }) {
  const { t } = useTranslation();
  const format = useFormat();
  const found = useEntry(id);
  if (!found) return null;
  const { amount, currency, note } = joinShares(found.shares as Shares);
  const version = [format.money(amount, currency), note].filter(Boolean).join(' · ');
  return <Text size="support">{t('sync.inLedger', { version })}</Text>;
}

/** Why a change was turned down, and the ways to be done with it. */
export function RefusalActions({ item }: { item: QueuedChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { dismiss, saveAgain } = useUnsentChanges();
  const onError = useFailureToast();
  const saySaved = useSavedToast();
  const saving = useMutation({ mutationFn: () => saveAgain(item), onSuccess: () => saySaved(), onError });

  async function discard() {
    const question = { title: t('sync.discardTitle'), message: t('sync.discardMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.discard'), danger: true }))
      await dismiss(item).catch(onError);
  }

  return (
    <View className="gap-3 pt-2">
      <Divider />
      <View className="flex-row gap-1.5">
        <Icon name="alert-circle" size={18} tone="danger" />
        <Text size="support" tone="danger" className="flex-1">
          {format.error(item.refusal)}
        </Text>
      </View>
      {item.refusal === 'newer_edit' && (
        <WinningEntry id={item.change.rows.find(({ entity }) => entity === 'transaction')?.row.id} />
      )}
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button small variant="secondary" label={t('common.discard')} onPress={() => void discard()} />
        {item.refusal === 'newer_edit' && (
          <Button small label={t('sync.keepMine')} busy={saving.isPending} onPress={() => saving.mutate()} />
        )}
      </View>
    </View>
  );
}
