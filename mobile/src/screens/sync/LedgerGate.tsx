import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components';
import { useIsComplete, useOpening } from '@/hooks';
import { LedgerContext } from '@/hooks/ledger';
import { useStorageObstacle } from '@/hooks/server';
import { FirstSync } from './FirstSync';
import { Notice } from './Notice';

function Opened({ children }: { children: ReactNode }) {
  return useIsComplete() ? children : <FirstSync />;
}

/** Draws its children once the member's whole ledger is on the phone, and until then says what it is waiting for. */
export function LedgerGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { phase, ledger, retry, downloadAgain, takeOver } = useOpening();
  const takingOver = useMutation({ mutationFn: takeOver });
  const obstacle = useStorageObstacle();
  if (ledger) {
    return (
      <LedgerContext value={ledger}>
        <Opened>{children}</Opened>
      </LedgerContext>
    );
  }
  if (phase === 'other_tab') {
    return (
      <Notice
        icon="browsers-outline"
        title={t('sync.otherTabTitle')}
        message={t('sync.otherTabMessage')}
        testID="other-tab"
        signOut={false}
      >
        <Button label={t('sync.useHere')} busy={takingOver.isPending} onPress={() => takingOver.mutate()} />
      </Notice>
    );
  }
  if (phase === 'other_ledger') {
    return (
      <Notice
        icon="warning-outline"
        title={t('sync.otherLedgerTitle')}
        message={t('sync.otherLedgerMessage')}
        testID="other-ledger"
      >
        <Button variant="danger" label={t('sync.eraseOther')} onPress={() => void downloadAgain()} />
      </Notice>
    );
  }
  if (phase === 'failed' && obstacle) {
    return (
      <Notice
        icon="warning-outline"
        title={t(`signIn.obstacle.${obstacle}.title`)}
        message={t(`signIn.obstacle.${obstacle}.body`)}
        testID="open-failed"
      />
    );
  }
  if (phase === 'failed') {
    return (
      <Notice
        icon="warning-outline"
        title={t('sync.failedTitle')}
        message={t('sync.failedMessage')}
        testID="open-failed"
      >
        <Button label={t('common.retry')} onPress={() => void retry()} />
        <Button variant="secondary" label={t('sync.downloadAgain')} onPress={() => void downloadAgain()} />
      </Notice>
    );
  }
  return <View className="flex-1 bg-page" />;
}
