// Expo installs the loader that `import()` needs in a browser, and this may run before anything else has loaded it.
import 'expo';

type Report = (thrown: unknown) => void;

let reporter: Promise<Report | null> = Promise.resolve(null);

const start = async (dsn: string): Promise<Report> => (await import('./sentry-client')).startSentry(dsn);

/** Without a DSN, Sentry is never loaded. With one it loads beside the app, which never waits for it. */
export function startCrashReports(dsn: string | undefined): void {
  if (dsn) reporter = start(dsn).catch(() => null);
}

export function reportCrash(thrown: unknown): void {
  void reporter.then((report) => report?.(thrown));
}
