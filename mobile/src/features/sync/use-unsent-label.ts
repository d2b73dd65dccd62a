import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { hasNetwork } from '@/services/sync/connectivity';

const subscribe = (changed: () => void) => onlineManager.subscribe(changed);

/** With no network, waiting is expected. "Couldn't save" would invite typing the entry again. */
export function useUnsentLabel(): string {
  const { t } = useTranslation();
  return t(useSyncExternalStore(subscribe, hasNetwork) ? 'common.willRetry' : 'sync.notSentYet');
}
