import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components';
import { useLedger } from '@/hooks/ledger';

/** Tells the member, on whichever screen, as soon as one of their changes is turned down. */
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
  return null;
}
