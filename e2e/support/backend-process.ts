import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { PHONE } from './browser';
import { dailyRates, type RateDay } from './rates';

const ROOT = resolve(__dirname, '../..');
export const MAIN = join(ROOT, 'backend/dist/main.js');
export const DEMO = join(ROOT, 'backend/dist/demo/main.js');
const WEB_BUILD = join(ROOT, 'mobile/dist');

export interface BackendOptions {
  /** By default the round rates, on every day up to today. */
  rates?: RateDay[] | 'starter';
  /** Serves the sample household, with this many entries. */
  demoEntries?: number;
  env?: NodeJS.ProcessEnv;
  /** An installed `family-ledger` command, to run in place of the checkout's build. */
  program?: string;
}

/** The built backend in a process of its own, on a free loopback port, with a scratch database and key. */
export class BackendProcess {
  /** Standard output and standard error so far. */
  output = '';
  readonly url: string;
  readonly folder = mkdtempSync(join(tmpdir(), 'ledger-e2e-'));
  private readonly env: NodeJS.ProcessEnv;
  private readonly events = new EventEmitter().setMaxListeners(0);
  private child?: ChildProcess;

  constructor(
    port: number,
    readonly options: BackendOptions,
  ) {
    this.url = `http://127.0.0.1:${port}`;
    // Nothing is inherited, so a developer's own database, mail server or feed is never touched.
    this.env = {
      TZ: PHONE.timezoneId,
      PORT: String(port),
      TMPDIR: this.folder,
      DATA_DIR: join(this.folder, 'data'),
      WEB_DIR: options.program ? undefined : join(this.folder, 'web'),
      LEDGER_KEY: randomBytes(32).toString('base64'),
      AUTOMATIC_BACKUPS: 'off',
      ...options.env,
    };
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  async start(): Promise<void> {
    const { demoEntries, rates = dailyRates() } = this.options;
    const ratesFile = rates === 'starter' ? undefined : this.writeRates(rates);
    // A copy, so that a build made during the test does not take its files away.
    if (existsSync(WEB_BUILD)) cpSync(WEB_BUILD, join(this.folder, 'web'), { recursive: true });
    if (demoEntries !== undefined) {
      return this.run(DEMO, '--entries', String(demoEntries), ...(ratesFile ? ['--rates', ratesFile] : []));
    }
    await this.resume();
    if (ratesFile) await this.command('rates', 'import', ratesFile);
  }

  /** Starts the process again, on the same port and data, after `kill`. */
  resume(): Promise<void> {
    return this.run(this.options.program ?? MAIN, 'serve');
  }

  private async run(...command: string[]): Promise<void> {
    const from = this.output.length;
    const child = (this.child = spawn(process.execPath, command, { env: this.env }));
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        this.output += text;
        this.events.emit('change');
      });
    }
    child.on('close', () => {
      this.child = undefined;
      this.events.emit('change');
    });
    await this.printed('Family Ledger is running at', from);
  }

  /** Waits for a line with this beginning, printed after `from` in the output, and gives the rest of it. */
  async printed(beginning: string, from: number): Promise<string> {
    for (;;) {
      const lines = this.output.slice(from).split('\n').slice(0, -1);
      const line = lines.find((candidate) => candidate.startsWith(beginning));
      if (line) return line.slice(beginning.length).trim();
      if (!this.child) throw new Error(`The backend has stopped:\n${this.output}`);
      await once(this.events, 'change');
    }
  }

  /** Runs a `family-ledger` command with this backend's settings. */
  async command(...args: string[]): Promise<string> {
    return (await promisify(execFile)(process.execPath, [this.options.program ?? MAIN, ...args], { env: this.env }))
      .stdout;
  }

  async loadRates(...days: RateDay[]): Promise<void> {
    await this.command('rates', 'import', this.writeRates(days));
  }

  private writeRates(days: RateDay[]): string {
    const file = join(this.folder, 'rates.json');
    writeFileSync(file, JSON.stringify(days.map((day) => ({ base: 'EUR', ...day }))));
    return file;
  }

  /** Gives the exit status, which is null when the signal itself ended the process. */
  async kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    return this.child?.kill(signal) ? (await once(this.child, 'close'))[0] : null;
  }

  async stop(): Promise<void> {
    await this.kill();
    rmSync(this.folder, { recursive: true, force: true });
  }
}
