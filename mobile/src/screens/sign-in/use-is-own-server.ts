import { usePublicUrl, useServer } from '@/hooks/server';

/** Links carry the server's public address, which may not be the one that this device uses. */
export function useIsOwnServer(): (server: string) => boolean {
  const own = [useServer(), usePublicUrl()];
  return (server) => own.includes(server);
}
