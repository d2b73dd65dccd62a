import { useRef } from 'react';

import { useSave, type Undo, type Written } from '@/hooks';
import { ignoreSecondTap } from '../overlays/TapShield';
import { toast } from '../overlays/Toast';
import { useFailureToast } from '../overlays/use-failure-toast';
import { useSavedToast } from '../overlays/use-saved-toast';

/** The toast's words, or what to add to "Saved" about where the saved thing is now. */
type Message = string | { where: string | undefined };
type Write = Written[] | (() => Promise<Undo | undefined>);

/**
 * Saves rows as one change, or runs another write, and tells how it went in a toast that offers Undo. It answers false
 * when nothing was written: after a failure, and for a second tap while the first is still saving.
 */
export function useCommit(): (write: Write, message?: Message) => Promise<boolean> {
  const save = useSave();
  const saving = useRef(false);
  const explain = useFailureToast();
  const saySaved = useSavedToast();
  return async (write, message) => {
    if (saving.current) return false;
    saving.current = true;
    ignoreSecondTap();
    try {
      const undo = await (Array.isArray(write) ? save(write) : write());
      const takeBack = undo && (() => undo().catch(explain));
      if (typeof message === 'string') toast(message, { undo: takeBack });
      else saySaved(takeBack, message?.where);
      return true;
    } catch (error) {
      explain(error);
      return false;
    } finally {
      saving.current = false;
    }
  };
}
