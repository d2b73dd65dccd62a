const NAME = 'family-ledger-tab';
/** Long enough for a page that is being reloaded to let go. */
const CLAIM_TIMEOUT_MS = 1000;
/** A page's database worker closes its files a moment after the page has lost the lock. */
const HANDOVER_MS = 400;

const channel = new BroadcastChannel(NAME);
let held = false;

// Only the end of a page closes its worker's files. Reloaded, this tab offers to take over in its turn.
channel.onmessage = () => held && window.location.reload();

function acquire(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    const holdForGood = (lock: Lock | null) => (lock ? new Promise(() => resolve((held = true))) : resolve(false));
    navigator.locks.request(NAME, options, holdForGood).catch(() => resolve(false));
  });
}

export const claimIfFree = (): Promise<boolean> => acquire({ ifAvailable: true });

/** The browser lets one tab at a time have the database open. */
export const tabLock = {
  claim: async (): Promise<boolean> =>
    held || (await claimIfFree()) || acquire({ signal: AbortSignal.timeout(CLAIM_TIMEOUT_MS) }),

  async takeOver(): Promise<void> {
    const acquired = acquire({});
    channel.postMessage('leave');
    await acquired;
    await new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
  },
};
