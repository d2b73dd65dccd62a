import { errorCode } from '../../hooks';
import { useFormat } from '../../i18n';
import { toast } from '../overlays/Toast';

/** Waits for an action, and says in a toast why it failed. Answers whether it worked. */
export function useAttempt(): (action: Promise<unknown>) => Promise<boolean> {
  const format = useFormat();
  return async (action) => {
    try {
      await action;
      return true;
    } catch (error) {
      toast(format.error(errorCode(error)), { kind: 'error' });
      return false;
    }
  };
}
