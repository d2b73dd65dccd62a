import { useFailureToast } from '@/components/overlays/use-failure-toast';

/** Waits for an action, and says in a toast why it failed. Answers whether it worked. */
export function useAttempt(): (action: Promise<unknown>) => Promise<boolean> {
  const explain = useFailureToast();
  return async (action) => {
    try {
      await action;
      return true;
    } catch (error) {
      explain(error);
      return false;
    }
  };
}
