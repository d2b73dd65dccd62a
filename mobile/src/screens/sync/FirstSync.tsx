import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button, EasedWidth, Text } from '@/components';
import { TROUBLE_TEXT } from '@/features/sync';
import { useFirstSync } from '@/hooks';
import { useFormat } from '@/i18n';
import { useColors } from '@/theme';
import { Notice } from './Notice';

const LOOKS = {
  working: { icon: 'cloud-download-outline', message: 'sync.firstMessage' },
  offline: { icon: 'cloud-offline-outline', message: 'sync.firstOffline' },
  unavailable: { icon: 'cloud-offline-outline', message: 'sync.firstUnavailable' },
  storage_full: { icon: 'server-outline', message: 'sync.firstStorageFull' },
  app_outdated: { icon: 'arrow-up-circle-outline', message: 'sync.outdatedMessage' },
  fault: { icon: 'warning-outline', message: 'sync.faultMessage' },
  awaiting_confirmation: {
    icon: 'people-outline',
    message: 'errors.awaiting_confirmation',
  },
} as const;

function Progress({ done, total }: { done: number; total: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const percent = Math.floor((done / total) * 100);
  const label = t('sync.progress', { done: format.number(done), total: format.number(total) });
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} className="gap-2">
      <View className="h-1.5 overflow-hidden rounded-full bg-line">
        <EasedWidth percent={percent}>
          <View className="h-1.5 rounded-full bg-accent" />
        </EasedWidth>
      </View>
      <Text tabular size="support" tone="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}

/** Shown until the phone holds the whole ledger, so that no total is ever drawn from a part of it. */
export function FirstSync() {
  const { t } = useTranslation();
  const { accent } = useColors();
  const { pulled, remaining, trouble, retry } = useFirstSync();
  const retrying = useMutation({ mutationFn: retry });
  const { icon, message } = LOOKS[trouble ?? 'working'];
  return (
    <Notice
      icon={icon}
      title={t(trouble ? TROUBLE_TEXT[trouble] : 'sync.firstTitle')}
      message={t(message)}
      testID="first-sync"
    >
      {remaining ? <Progress done={pulled} total={pulled + remaining} /> : null}
      {!remaining && !trouble && <ActivityIndicator aria-label={t('common.loading')} color={accent} />}
      {trouble && <Button label={t('common.retry')} busy={retrying.isPending} onPress={() => retrying.mutate()} />}
    </Notice>
  );
}
