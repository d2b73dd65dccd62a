import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, toast } from '../../components';
import { useIsComplete, useOpening } from '../../hooks';
import { LedgerContext, useLedger } from '../../hooks/ledger';
import { FirstSync } from './FirstSync';
import { Notice } from './Notice';

function useRefusalToast(): void {
  const { t } = useTranslation();
  const { status } = useLedger();
  useEffect(
    () =>
      status.subscribe(({ refused }, before) => {
        if (refused.length > before.refused.length) toast(t('sync.refusedToast'), { kind: 'error' });
      }),
    [status, t],
  );
}

function Opened({ children }: { children: ReactNode }) {
  useRefusalToast();
  return useIsComplete() ? children : <FirstSync />;
}

/** Draws its children once the member's whole ledger is on the phone, and until then says what it is waiting for. */
export function LedgerGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { phase, ledger, retry, downloadAgain, takeOver } = useOpening();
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
        <Button label={t('sync.useHere')} onPress={() => void takeOver()} />
      </Notice>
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
