import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/hooks';
import { useClashes } from '@/hooks/clashes';
import { useStrandedChanges } from '@/hooks/stranded';
import { Mark } from './Mark';
import { useUnsentLabel } from './use-unsent-label';

export const TROUBLE_TEXT = {
  offline: 'sync.offline',
  unavailable: 'sync.unavailable',
  awaiting_confirmation: 'sync.awaitingOwner',
  storage_full: 'sync.storageFull',
  app_outdated: 'sync.outdated',
  fault: 'sync.fault',
} as const;

/** Nothing while sync works. Otherwise the most pressing trouble, which opens the changes that it concerns. */
export function SyncMark({ className }: { className?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trouble, failed, refusedCount, setAside } = useSyncStatus();
  const unsaved = refusedCount + useStrandedChanges().stranded.length;
  const unsentLabel = useUnsentLabel();
  const clashes = useClashes().length;
  const shared = { className, testID: 'sync-mark', onPress: () => navigation.navigate('UnsentChanges') };
  if (unsaved > 0) {
    return <Mark {...shared} icon="alert-circle" tone="danger" label={t('sync.refusedCount', { count: unsaved })} />;
  }
  if (setAside > 0)
    return <Mark {...shared} icon="alert-circle" tone="danger" label={t('sync.setAside', { count: setAside })} />;
  if (clashes > 0 && !trouble) {
    const label = t('clashes.count', { count: clashes });
    return (
      <Mark
        {...shared}
        icon="git-compare-outline"
        tone="nearText"
        label={label}
        onPress={() => navigation.navigate('Clashes')}
      />
    );
  }
  if (trouble === 'app_outdated' || trouble === 'fault')
    return <Mark {...shared} icon="alert-circle" tone="nearText" label={t(TROUBLE_TEXT[trouble])} />;
  if (failed) return <Mark {...shared} icon="cloud-upload-outline" tone="nearText" label={unsentLabel} />;
  return trouble && <Mark {...shared} icon="cloud-offline-outline" tone="muted" label={t(TROUBLE_TEXT[trouble])} />;
}
