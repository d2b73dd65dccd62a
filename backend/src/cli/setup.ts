import { OperatorError } from '../common/operator-error';
import { say } from '../common/terminal';
import { Environment } from '../config/environment';
import { dataDirOf, isLoopback, loadSettings, localUrl } from '../config/load-settings';
import { readSavedSettings, type SavedSettings, saveSettings, settingsFileIn } from '../config/saved-settings';
import type { Settings } from '../config/settings';
import { sendTestMail } from '../mail/smtp';
import { Questions } from './questions';
import { makePass, readEmail, showPass } from './sign-in';

const ECB_FEED = 'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-hist-90d.xml';

export interface SetupOptions {
  url?: string;
  email?: string;
  smtpUrl?: string;
  mailFrom?: string;
  ratesFeed?: string;
  yes?: boolean;
}

const unlessNo = (answer: string) => (/^(no?|none)?$/i.test(answer) ? undefined : answer);

/** The settings as the answers so far make them. Each answer passes the checks of the server's own start. */
class Draft {
  settings: Settings;

  constructor(
    private readonly env: NodeJS.ProcessEnv,
    public saved: SavedSettings,
  ) {
    this.settings = this.load(saved);
  }

  answer(values: SavedSettings): void {
    this.settings = this.load({ ...this.saved, ...values });
    this.saved = { ...this.saved, ...values };
  }

  /** Names that the environment sets otherwise. It wins when the server starts. */
  get overridden(): string[] {
    const env = new Environment(this.env);
    return Object.keys(this.saved).filter((name) => env.text(name) && env.text(name) !== this.saved[name]);
  }

  private load(saved: SavedSettings): Settings {
    return loadSettings({ ...this.env, ...saved }, { saved: {} });
  }
}

function askAddress(questions: Questions, draft: Draft, given?: string): Promise<void> {
  questions.explain('Phones need an https address, which a reverse proxy such as Caddy gives this server.');
  return questions.ask('Address that your family will open', { given, usual: draft.settings.publicUrl }, (answer) => {
    const url = answer.includes('://') ? answer : `https://${answer}`;
    const secure = /^https:/i.test(url);
    // This server speaks only http, so an https address has a proxy in front.
    draft.answer({ PUBLIC_URL: url, TRUSTED_PROXIES: secure ? String(draft.settings.trustedProxies || 1) : undefined });
  });
}

function askMail(questions: Questions, draft: Draft, email: string, options: SetupOptions): Promise<void> {
  questions.explain('Mail is optional. Without it, you make each sign-in code with "family-ledger sign-in EMAIL".');
  const usual = draft.settings.mail?.smtpUrl;
  const question = 'Mail server, as smtps://user:password@host, or "none"';
  const shown = usual ? new URL(usual).host : 'none';
  return questions.ask(question, { given: options.smtpUrl, usual, shown }, async (answer) => {
    draft.answer({ SMTP_URL: unlessNo(answer) });
    if (!draft.settings.mail) return;
    const sender = { given: options.mailFrom, usual: draft.settings.mail.from };
    await questions.ask('Sender', sender, (from) => draft.answer({ MAIL_FROM: from }));
    await sendTestMail(draft.settings.mail, email);
    say(`A test message is on its way to ${email}.`);
  });
}

function askRates(questions: Questions, draft: Draft, given?: string): Promise<void> {
  questions.explain('The server contacts no one unless you say so. Without a feed, you load exchange rates by hand.');
  const question = 'Fetch rates from the European Central Bank? "yes", "no", or the URL of another feed';
  return questions.ask(question, { given, usual: draft.settings.ratesFeedUrl ?? 'no' }, (answer) =>
    draft.answer({ RATES_FEED_URL: /^(y|yes|ecb)$/i.test(answer) ? ECB_FEED : unlessNo(answer) }),
  );
}

function nextSteps({ publicUrl, host, port, keyFile }: Settings): string[] {
  const steps = ['Start the server, or restart it: "family-ledger", or "npm start" in a checkout.'];
  if (publicUrl.startsWith('https:'))
    steps.push(`For https, run: caddy reverse-proxy --from ${publicUrl} --to ${new URL(localUrl(host, port)).host}`);
  else if (isLoopback(publicUrl)) steps.push('Only this machine can open that address.');
  else steps.push('Browsers cannot keep the ledger over plain http, so the web app will not work at that address.');
  if (keyFile) steps.push(`Keep a copy of the key in ${keyFile}: nothing can be read without it.`);
  return steps;
}

function ownerEmail(answer: string): string {
  if (!answer) throw new OperatorError("Give the owner's email address, here or with --email.");
  return readEmail(answer);
}

/** Saves nothing until every answer is right. Run again, it offers the saved answers. */
export async function setup(env: NodeJS.ProcessEnv, options: SetupOptions): Promise<void> {
  const dataDir = dataDirOf(env);
  const draft = new Draft(env, readSavedSettings(dataDir));
  const questions = new Questions(!options.yes);
  let email: string;
  try {
    await askAddress(questions, draft, options.url);
    email = await questions.ask('Your email address, to sign in with', { given: options.email }, ownerEmail);
    await askMail(questions, draft, email, options);
    await askRates(questions, draft, options.ratesFeed);
  } finally {
    questions.close();
  }

  const { settings } = draft;
  const pass = await makePass(settings, email);
  saveSettings(dataDir, draft.saved);
  say(`\nSaved the settings in ${settingsFileIn(dataDir)}`);
  for (const name of draft.overridden) say(`${name} is set in the environment, which wins over the saved answer.`);
  say(`${nextSteps(settings).join('\n')}\n`);
  // A server that was already running made the link, with the address that it started with.
  showPass(email, { ...pass, link: pass.link.replace(new URL(pass.link).origin, settings.publicUrl) });
}
