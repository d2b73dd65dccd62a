import { type AccessLink, readLink } from '@family-ledger/core';
import { create } from 'zustand';
import { forgetOpeningLink, openingLink, watchLinks } from '@/services/device/links';

/** A server's address, typed by itself. */
interface ServerAddress {
  kind: 'server';
  server: string;
}

export type OpenedLink = AccessLink | ServerAddress;

/** What the member opened or pasted, until it is used or put aside. */
export const useOpenedLink = create<{ link: OpenedLink | null }>(() => ({ link: null }));

export const openLink = (link: OpenedLink): void => useOpenedLink.setState({ link });

export function closeLink(): void {
  forgetOpeningLink();
  useOpenedLink.setState({ link: null });
}

/** Returns the function that stops following. */
export function followLinks(): () => void {
  useOpenedLink.setState({ link: readLink(openingLink() ?? '') });
  return watchLinks((address) => {
    const link = readLink(address);
    if (link) openLink(link);
  });
}
