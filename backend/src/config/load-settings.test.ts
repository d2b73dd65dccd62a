import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadSettings } from './load-settings';

const LEDGER_KEY = Buffer.alloc(32, 7).toString('base64');
const PRODUCTION = {
  NODE_ENV: 'production',
  LEDGER_KEY,
  SMTP_URL: 'smtps://mail.example.com',
  PUBLIC_URL: 'https://ledger.example.com/',
};

test('by default listens on loopback and knows no outside host', () => {
  expect(loadSettings({ LEDGER_KEY, SMTP_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 3001,
    publicUrl: 'http://127.0.0.1:3001',
    trustedProxies: 0,
    databaseUrl: undefined,
    mail: undefined,
    apple: undefined,
    ratesFeedUrl: undefined,
    crashReportOrigin: undefined,
  });
});

test.each([
  ['0.0.0.0', 'http://localhost:8080'],
  ['::1', 'http://[::1]:8080'],
])('links to a server on %s use %s', (HOST, publicUrl) => {
  expect(loadSettings({ LEDGER_KEY, HOST, PORT: '8080' }).publicUrl).toBe(publicUrl);
});

test('production starts with a key, a mail server and an https address', () => {
  expect(loadSettings(PRODUCTION)).toMatchObject({
    publicUrl: 'https://ledger.example.com',
    mail: { from: 'Family Ledger <ledger@ledger.example.com>' },
  });
});

test.each([
  [{ NODE_ENV: 'production' }, 'set LEDGER_KEY, an https PUBLIC_URL.'],
  [{ ...PRODUCTION, LEDGER_KEY: '' }, 'set LEDGER_KEY.'],
  [{ ...PRODUCTION, SIGN_UP: 'closed' }, 'SIGN_UP must be one of open, invite.'],
  [{ ...PRODUCTION, PUBLIC_URL: 'http://ledger.example.com' }, 'set an https PUBLIC_URL.'],
])('production names what is missing (%#)', (env, message) => {
  expect(() => loadSettings(env)).toThrow(message);
});

test.each([
  [{ PORT: '80a' }, 'PORT must be a whole number from 1 to 65535'],
  [{ PORT: '70000' }, 'PORT must be a whole number from 1 to 65535'],
  [{ LEDGER_KEY: 'hunter2' }, 'LEDGER_KEY must hold 32 bytes in base64'],
  [{ PUBLIC_URL: 'ledger.example.com' }, 'PUBLIC_URL must be a URL'],
  [{ PUBLIC_URL: 'https://example.com/ledger' }, 'PUBLIC_URL takes a host and no path'],
  [{ DATABASE_URL: 'mysql://me:hunter2@db/ledger' }, 'DATABASE_URL must be a URL that begins with postgres://'],
  [{ SMTP_URL: 'smtp://mail', MAIL_FROM: 'Ledger' }, 'MAIL_FROM must hold an address'],
  [{ APPLE_CLIENT_ID: 'app' }, 'needs APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY'],
  [{ LOG_LEVEL: 'loud' }, 'LOG_LEVEL must be one of'],
])('refuses %j without repeating a secret', (env, message) => {
  const load = () => loadSettings({ LEDGER_KEY, ...env });
  expect(load).toThrow(message);
  expect(load).not.toThrow('hunter2');
});

describe('without LEDGER_KEY', () => {
  let folder: string;
  const env = () => ({ DATA_DIR: join(folder, 'data'), LEDGER_KEY_FILE: join(folder, 'ledger.key') });
  beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'ledger-key-'))));
  afterEach(() => rmSync(folder, { recursive: true }));

  test('a private key file is made once and kept', () => {
    const { masterKey } = loadSettings(env());
    expect(masterKey).toHaveLength(32);
    expect(statSync(env().LEDGER_KEY_FILE).mode & 0o777).toBe(0o600);
    expect(loadSettings(env()).masterKey).toEqual(masterKey);
  });

  test('a damaged key file is refused, never replaced', () => {
    writeFileSync(env().LEDGER_KEY_FILE, '');
    expect(() => loadSettings(env())).toThrow('ledger.key must hold 32 bytes');
  });

  test('the key file may not lie beside the data that it protects', () => {
    expect(() => loadSettings({ ...env(), DATA_DIR: folder })).toThrow('must be outside DATA_DIR');
  });
});

test.each([
  [{}, 'open'],
  [{ PUBLIC_URL: 'http://localhost:8080' }, 'open'],
  [{ PUBLIC_URL: 'https://[::1]' }, 'open'],
  [{ PUBLIC_URL: 'https://127.0.0.1.example.com' }, 'invite'],
  [{ HOST: '192.168.0.7' }, 'invite'],
  [{ ...PRODUCTION, SMTP_URL: undefined }, 'invite'],
  [{ ...PRODUCTION, SIGN_UP: 'open' }, 'open'],
])('sign-up with settings %# is as the address suggests, unless SIGN_UP says', (env, signUp) => {
  expect(loadSettings({ LEDGER_KEY, ...env }, { saved: {} }).signUp).toBe(signUp);
});
