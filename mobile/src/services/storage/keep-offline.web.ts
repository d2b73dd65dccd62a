/** Long enough for the first screen to have what it needs. */
const DELAY_MS = 500;

/** Has the browser keep the app's files, so that it starts with no connection. */
export function keepOffline(): void {
  setTimeout(() => {
    // A browser may refuse, and the app then needs a connection to start.
    void Promise.allSettled([navigator.serviceWorker?.register('/service-worker.js')]);
  }, DELAY_MS);
}
