import { useTranslation } from 'react-i18next';

import { useLedger } from '@/hooks/ledger';
import { rewordToast, toast } from './Toast';

/** Gives the function that confirms a save. Of a change that cannot be sent it says only that this device has it. */
export function useSavedToast(): (undo?: () => unknown, where?: string) => void {
  const { t } = useTranslation();
  const { status } = useLedger();
  return (undo, where) => {
    const withPlace = (text: string) => (where ? `${text} · ${where}` : text);
    const saved = withPlace(t('common.saved'));
    const savedHere = withPlace(t('common.savedHere'));
    if (status.getState().trouble) return toast(savedHere, { undo });
    toast(saved, { undo });
    // Sending this very change may be what finds the connection gone.
    const stop = status.subscribe(({ trouble, unsent }) => {
      if (trouble && unsent.length > 0) rewordToast(saved, savedHere);
      if (trouble || unsent.length === 0) stop();
    });
  };
}
