import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave, type Undo, type Written } from '../../hooks';
import { toast } from '../overlays/Toast';
import { useFailureToast } from '../overlays/use-failure-toast';

type Write = Written[] | (() => Promise<Undo | undefined>);

/**
 * Saves rows as one change, or runs another write, and tells how it went in a toast that offers Undo. It answers false
 * when nothing was written: after a failure, and for a second tap while the first is still saving.
 */
export function useCommit(): (write: Write, message?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const save = useSave();
  const saving = useRef(false);
  const explain = useFailureToast();
  return async (write, message = t('common.saved')) => {
    if (saving.current) return false;
    saving.current = true;
    try {
      const undo = await (Array.isArray(write) ? save(write) : write());
      toast(message, { undo: undo && (() => undo().catch(explain)) });
      return true;
    } catch (error) {
      explain(error);
      return false;
    } finally {
      saving.current = false;
    }
  };
}
