import { create } from 'zustand';
import { serverStorage } from '@/services/storage/server-storage';

const KEY = 'invitation.v1';

/** The invite code that the member arrived with, until they are in a household. */
export const useInvitationStore = create<{ code: string | null }>(() => ({ code: null }));

/** It is stored too, since a phone may close the page while its owner is reading their mail. */
export function keepInvitation(code: string | null): void {
  useInvitationStore.setState({ code });
  const storage = serverStorage();
  (code ? storage.setItem(KEY, code) : storage.multiRemove([KEY])).catch(() => undefined);
}

export async function restoreInvitation(): Promise<void> {
  const code = await serverStorage()
    .getItem(KEY)
    .catch(() => null);
  useInvitationStore.setState({ code });
}
