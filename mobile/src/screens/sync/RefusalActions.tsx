import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, confirm, Divider, Icon, Text, toast, useFailureToast } from '../../components';
import { type QueuedChange, useUnsentChanges } from '../../hooks';
import { useFormat } from '../../i18n';

/** Why a change was turned down, and the ways to be done with it. */
export function RefusalActions({ item }: { item: QueuedChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { dismiss, saveAgain } = useUnsentChanges();
  const onError = useFailureToast();
  const saving = useMutation({ mutationFn: () => saveAgain(item), onSuccess: () => toast(t('common.saved')), onError });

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
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button small variant="secondary" label={t('common.discard')} onPress={() => void discard()} />
        {item.refusal === 'newer_edit' && (
          <Button small label={t('sync.keepMine')} busy={saving.isPending} onPress={() => saving.mutate()} />
        )}
      </View>
    </View>
  );
}
