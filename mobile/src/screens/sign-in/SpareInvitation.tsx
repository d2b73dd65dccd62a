import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components';
import { useHousehold } from '@/hooks';
import { useInvitation } from '@/hooks/server';
import { keepInvitation } from '@/stores/invitation';

/** Members reopen their own invitation to get to the app, which needs no word. Another household's does. */
export function SpareInvitation() {
  const { t } = useTranslation();
  const { code, household, error } = useInvitation();
  const own = useHousehold().invite_code === code;
  useEffect(() => {
    if (household && !own) toast(t('signIn.invited.otherHousehold'), { kind: 'error' });
    if (household || own || error) keepInvitation(null);
  }, [household, own, error, t]);
  return null;
}
