import { createPrivateKey } from 'node:crypto';
import { existsSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { join, resolve, sep } from 'node:path';
import envPaths from 'env-paths';
import { OperatorError } from '../common/operator-error';
import { Environment } from './environment';
import { ensureKeyFile, parseMasterKey } from './master-key';
import { readSavedSettings, type SavedSettings } from './saved-settings';
import type { AppleSettings, Location, MailSettings, Settings } from './settings';

const WEB = ['http', 'https'];
const USER_FOLDERS = envPaths('family-ledger', { suffix: '' });
const APPLE_NAMES = ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'];

export class KeyMissing extends OperatorError {
  constructor(
    readonly keyFile: string,
    readonly location: Location,
  ) {
    super(`There is no key in ${keyFile}. Set LEDGER_KEY to the key that the server uses.`);
  }
}

interface Loading {
  /** With false a missing key is refused, for a command that a new key would be of no use to. */
  mayMakeKey?: boolean;
  /** In place of those that "family-ledger setup" saved. */
  saved?: SavedSettings;
}

export const dataDirOf = (values: NodeJS.ProcessEnv): string =>
  resolve(new Environment(values).text('DATA_DIR') ?? USER_FOLDERS.data);

export const isLoopback = (url: string): boolean =>
  /^((.+\.)?localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

/** The environment wins over the saved settings. */
export function loadSettings(values: NodeJS.ProcessEnv, { mayMakeKey = true, saved }: Loading = {}): Settings {
  const dataDir = dataDirOf(values);
  const given = Object.entries(values).filter(([, value]) => value?.trim());
  const env = new Environment({ ...(saved ?? readSavedSettings(dataDir)), ...Object.fromEntries(given) });
  const production = env.text('NODE_ENV') === 'production';
  if (production) requireProductionSettings(env);

  const host = env.text('HOST') ?? '127.0.0.1';
  const port = env.integer('PORT', 1, 65535) ?? 3001;
  const publicUrl = readPublicUrl(env) ?? localUrl(host, port);
  const databaseUrl = env.url('DATABASE_URL', ['postgres', 'postgresql']);
  const sentryDsn = env.url('EXPO_PUBLIC_SENTRY_DSN', WEB);
  return {
    production,
    host,
    port,
    publicUrl,
    signUp: env.choice('SIGN_UP', ['open', 'invite'] as const) ?? (isLoopback(publicUrl) ? 'open' : 'invite'),
    trustedProxies: env.integer('TRUSTED_PROXIES', 0, 10) ?? 0,
    dataDir,
    databaseUrl,
    backupDir: resolve(env.text('BACKUP_DIR') ?? join(dataDir, 'backups')),
    automaticBackups: env.choice('AUTOMATIC_BACKUPS', ['on', 'off']) !== 'off',
    mail: readMail(env, publicUrl),
    apple: readApple(env),
    ratesFeedUrl: env.url('RATES_FEED_URL', WEB),
    webDir: resolve(env.text('WEB_DIR') ?? join(__dirname, '../../../mobile/dist')),
    crashReportOrigin: sentryDsn && new URL(sentryDsn).origin,
    logLevel: env.choice('LOG_LEVEL', ['info', 'warn', 'error', 'silent'] as const) ?? 'info',
    ...readKey(env, { dataDir, databaseUrl }, mayMakeKey),
  };
}

/** The address at which this machine reaches its own server. */
export function localUrl(host: string, port: number): string {
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

function requireProductionSettings(env: Environment): void {
  const missing = env.text('LEDGER_KEY') ? [] : ['LEDGER_KEY'];
  if (!/^https:\/\//i.test(env.text('PUBLIC_URL') ?? '')) missing.push('an https PUBLIC_URL');
  if (missing.length > 0) throw new OperatorError(`With NODE_ENV=production, set ${missing.join(', ')}.`);
}

function readPublicUrl(env: Environment): string | undefined {
  const text = env.url('PUBLIC_URL', WEB);
  if (text === undefined) return undefined;
  const { origin, href } = new URL(text);
  if (href !== `${origin}/`) throw new OperatorError(`PUBLIC_URL takes a host and no path, such as ${origin}`);
  return origin;
}

function readKey(env: Environment, location: Location, mayMakeKey: boolean): Pick<Settings, 'masterKey' | 'keyFile'> {
  const given = env.text('LEDGER_KEY');
  if (given) return { masterKey: parseMasterKey(given, 'LEDGER_KEY') };
  const keyFile = resolve(env.text('LEDGER_KEY_FILE') ?? join(USER_FOLDERS.config, 'ledger.key'));
  if (keyFile.startsWith(join(location.dataDir, sep))) {
    throw new OperatorError(`The key file ${keyFile} must be outside DATA_DIR. Change DATA_DIR or LEDGER_KEY_FILE.`);
  }
  if (!mayMakeKey && !existsSync(keyFile)) throw new KeyMissing(keyFile, location);
  return { masterKey: ensureKeyFile(keyFile), keyFile };
}

function readMail(env: Environment, publicUrl: string): MailSettings | undefined {
  const smtpUrl = env.url('SMTP_URL', ['smtp', 'smtps']);
  if (!smtpUrl) return undefined;
  const from = env.text('MAIL_FROM') ?? `Family Ledger <ledger@${new URL(publicUrl).hostname}>`;
  if (!from.includes('@')) throw new OperatorError('MAIL_FROM must hold an address, such as ledger@example.com');
  return { smtpUrl, from };
}

function readApple(env: Environment): AppleSettings | undefined {
  const missing = APPLE_NAMES.filter((name) => !env.text(name));
  if (missing.length === APPLE_NAMES.length) return undefined;
  const [clientId, teamId, keyId, pem] = APPLE_NAMES.map((name) => env.text(name));
  if (!clientId || !teamId || !keyId || !pem) throw new OperatorError(`Apple sign-in needs ${missing.join(', ')} too.`);
  const privateKey = pem.replaceAll('\\n', '\n');
  try {
    createPrivateKey(privateKey);
  } catch {
    throw new OperatorError('APPLE_PRIVATE_KEY must hold the text of the .p8 file that Apple issued.');
  }
  return { clientId, teamId, keyId, privateKey, baseUrl: env.url('APPLE_URL', WEB) ?? 'https://appleid.apple.com' };
}
