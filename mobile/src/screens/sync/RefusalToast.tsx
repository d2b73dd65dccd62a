import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components';
import { useClashes } from '@/hooks/clashes';
import { useLedger } from '@/hooks/ledger';

/** Tells the member, on whichever screen, as soon as one of their changes is turned down or replaced. */
export function RefusalToast() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useLedger();
  useEffect(() => {
    const action = { label: t('sync.view'), onPress: () => navigation.navigate('UnsentChanges') };
    return status.subscribe(({ refused }, before) => {
      if (refused.length > before.refused.length) toast(t('sync.refusedToast'), { kind: 'error', action });
    });
  }, [status, navigation, t]);

  const clashes = useClashes().length;
  const told = useRef(clashes);
  useEffect(() => {
    const action = { label: t('sync.view'), onPress: () => navigation.navigate('Clashes') };
    if (clashes > told.current) toast(t('clashes.toast'), { kind: 'warning', action });
    told.current = clashes;
  }, [clashes, navigation, t]);
  return null;
}
