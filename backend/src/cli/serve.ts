import { once } from 'node:events';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DailyBackups } from '../backup/daily-backups';
import { Log } from '../common/log';
import { Shutdown } from '../common/shutdown';
import { say } from '../common/terminal';
import { localUrl } from '../config/load-settings';
import type { Settings } from '../config/settings';
import { MailService } from '../mail/mail.service';
import { RatesFeed } from '../rates/rates.feed';
import { createApp } from '../server/create-app';
import { checkPort, drain, listen } from '../server/listen';
import { acceptJobs } from './server-jobs';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const STOP_WITHIN_MS = 12_000;

/** Runs with the database open and the port still closed. Gives the lines to print once the port is open. */
type Preparation = (app: NestExpressApplication) => Promise<string[]>;

/** Serves until the process is told to stop, then finishes the requests in progress and closes the database. */
export async function serve(settings: Settings, prepare?: Preparation): Promise<void> {
  const stop = new AbortController();
  const stopped = once(stop.signal, 'abort');
  for (const signal of STOP_SIGNALS) process.on(signal, () => stop.abort());

  void stopped.then(() => setTimeout(giveUp, STOP_WITHIN_MS).unref());

  await checkPort(settings);
  const app = await createApp(settings);
  try {
    void stopped.then(() => app.get(Shutdown).begin());
    const lines = (await prepare?.(app)) ?? [];
    if (stop.signal.aborted) return;
    await listen(app.getHttpServer(), settings);
    say([greeting(settings), ...lines].join('\n'));
    checkMailAndRates(app);
    app.get(DailyBackups).start();
    const jobs = acceptJobs(app);
    await stopped;
    app.get(Log).info('stopping');
    await Promise.all([drain(app.getHttpServer()), jobs, app.get(DailyBackups).idle()]);
  } finally {
    await app.close();
  }
}

/** A database that hangs cannot be closed. What was committed is safe, as after any kill. */
function giveUp(): never {
  say('The database did not close in time, so the server stops without it.');
  process.exit(1);
}

function greeting({ host, port, publicUrl, keyFile }: Settings): string {
  const address = localUrl(host, port);
  const running = `Family Ledger is running at ${publicUrl}${address === publicUrl ? '' : ` (listening at ${address})`}`;
  return keyFile ? `${running}\nIts key is in ${keyFile}. Keep a copy: nothing can be read without it.` : running;
}

function checkMailAndRates(app: NestExpressApplication): void {
  Promise.all([app.get(MailService).announce(), app.get(RatesFeed).start()]).catch((error: unknown) =>
    app.get(Log).failure('start-up check failed', error),
  );
}
