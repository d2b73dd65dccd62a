import { QueryClient } from '@tanstack/react-query';

/** An action that needs a connection fails at once without one, and is never held back to run later. */
export const queryClient = new QueryClient({ defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } } });
