import { useTranslation } from 'react-i18next';

import { useDeleteAccount, useSignOut } from '@/hooks';
import type { Leaving } from '@/services/api/routes';
import { confirm } from '@/components/overlays/Dialog';
import { useAttempt } from './use-attempt';

/** Signing out and deleting the account. Each asks first, with the caller's words on what will be lost. */
export function useAccountExits() {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  return {
    async signOut(message?: string) {
      const question = { title: t('settings.signOut.title'), message, confirmLabel: t('settings.signOut.action') };
      if (await confirm(question)) await attempt(signOut.mutateAsync());
    },
    async deleteAccount(message: string, leaving: Leaving, sendUnsent?: () => Promise<unknown>) {
      const question = { title: t('settings.deleteAccount.title'), message, confirmLabel: t('common.delete') };
      if (!(await confirm({ ...question, danger: true, irreversible: true }))) return;
      await sendUnsent?.();
      await attempt(deleteAccount.mutateAsync(leaving));
    },
  };
}
