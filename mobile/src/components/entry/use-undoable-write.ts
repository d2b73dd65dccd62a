import { useRef, useState } from 'react';

import { errorCode, type Undo } from '../../hooks';
import { useFormat } from '../../i18n';
import { toast } from '../overlays/Toast';

/** Makes one write however often it is asked to, and offers Undo. A failure is shown, and may be tried again. */
export function useUndoableWrite() {
  const format = useFormat();
  const started = useRef(false);
  const [finished, setFinished] = useState(false);
  const showFailure = (error: unknown) => toast(format.error(errorCode(error)), { kind: 'error' });

  async function write(change: () => Promise<Undo>, done: string): Promise<boolean> {
    if (started.current) return false;
    started.current = true;
    setFinished(true);
    try {
      const undo = await change();
      toast(done, { undo: () => undo().catch(showFailure) });
      return true;
    } catch (error) {
      started.current = false;
      setFinished(false);
      showFailure(error);
      return false;
    }
  }
  return { write, finished };
}
