/** Long enough for the first screen to have what it needs. */
const DELAY_MS = 500;

/** Has the browser keep the app's files, so that it starts with no connection, and never clear its storage to make room. */
export function keepOffline(): void {
  setTimeout(() => {
    // A browser may refuse either, and the app then needs a connection to start.
    void Promise.allSettled([navigator.serviceWorker?.register('/service-worker.js'), navigator.storage?.persist?.()]);
  }, DELAY_MS);
}
