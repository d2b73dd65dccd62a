import { useTranslation } from 'react-i18next';

import { useLedger } from '@/hooks/ledger';
import { rewordToast, toast } from './Toast';

/** Gives the function that confirms a save. Of a change that cannot be sent it says only that this device has it. */
export function useSavedToast(): (undo?: () => unknown) => void {
  const { t } = useTranslation();
  const { status } = useLedger();
  return (undo) => {
    const saved = t('common.saved');
    const savedHere = t('common.savedHere');
    if (status.getState().trouble) return toast(savedHere, { undo });
    toast(saved, { undo });
    // Sending this very change may be what finds the connection gone.
    const stop = status.subscribe(({ trouble, unsent }) => {
      if (trouble && unsent.length > 0) rewordToast(saved, savedHere);
      if (trouble || unsent.length === 0) stop();
    });
  };
}
