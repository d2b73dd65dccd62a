import { notifyManager, QueryClient } from '@tanstack/react-query';

// With the default, a timer, the screen that a save returns to is first drawn with its old figures.
notifyManager.setScheduler(queueMicrotask);

/** An action that needs a connection fails at once without one, and is never held back to run later. */
export const queryClient = new QueryClient({ defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } } });
