type Report = (thrown: unknown) => void;

let reporter: Promise<Report | null> = Promise.resolve(null);

/** Without a DSN, Sentry is never loaded. With one it loads beside the app, which never waits for it. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  reporter = import('./sentry-client').then(({ startSentry }) => startSentry(dsn)).catch(() => null);
}

export function reportCrash(thrown: unknown): void {
  void reporter.then((report) => report?.(thrown));
}
