import { execFile } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../common/testing/loopback';
import { loadSettings } from '../config/load-settings';
import { Mailbox } from '../mail/testing/mailbox';
import { useScratch } from '../testing/scratch';
import { TestUser } from '../testing/test-user';
import { command, MAIN, refusal, useServers } from './testing/processes';

const serve = useServers();
const newScratch = useScratch();
const fileIn = (env) => join(env.DATA_DIR, 'settings.json');

test('setup asks again after a wrong answer, tries the mail, and saves what the server then reads', async () => {
  const { env } = await newScratch();
  const mailbox = new Mailbox();
  const SMTP_URL = await mailbox.open();
  const answers = ['ledger.example.com/path', 'ledger.example.com', 'mina', 'Mina@example.com', SMTP_URL, '', 'yes'];
  const running = promisify(execFile)(process.execPath, [MAIN, 'setup'], { env });
  running.child.stdin.end(`${answers.join('\n')}\n`);
  const { stdout } = await running.finally(() => mailbox.close());

  expect(stdout).toContain('PUBLIC_URL takes a host and no path');
  expect(stdout).toMatch(/for mina@example.com: https:\/\/ledger.example.com\/sign-in#token=\S+\ncode: \d{8}\n/);
  expect(stdout).toMatch(/\n([ ▀▄█]+\n){20,}$/);
  expect(mailbox.received).toMatchObject([{ recipients: ['mina@example.com'] }]);
  expect(statSync(fileIn(env)).mode & 0o777).toBe(0o600);
  expect(readFileSync(fileIn(env), 'utf8')).not.toContain(env.LEDGER_KEY);
  expect(loadSettings(env)).toMatchObject({
    publicUrl: 'https://ledger.example.com',
    signUp: 'invite',
    trustedProxies: 1,
    mail: { smtpUrl: SMTP_URL, from: 'Family Ledger <ledger@ledger.example.com>' },
    ratesFeedUrl: expect.stringContaining('ecb.europa.eu'),
  });
  expect(loadSettings({ ...env, PUBLIC_URL: 'https://other.example' }).publicUrl).toBe('https://other.example');
});

test('without questions, setup refuses in one line and saves nothing', async () => {
  const { env } = await newScratch();
  expect(await command(env, 'setup', '--yes')).toEqual(refusal('--email'));
  const mail = ['--smtp-url', `smtp://127.0.0.1:${await freePort()}`];
  expect(await command(env, 'setup', '--yes', '--email', 'mina@example.com', ...mail)).toEqual(refusal('was not sent'));
  expect(existsSync(fileIn(env))).toBe(false);
});

test('in production with no mail, only the command makes a code, and it lifts a block', async () => {
  const { env } = await newScratch({ NODE_ENV: 'production', PUBLIC_URL: 'https://ledger.example.com' });
  const server = await serve(env);
  const visitor = new TestUser(server);
  const email = 'jun@example.com';
  const type = (code) => visitor.outcome('POST', '/auth/magic-link/verify', { email, code });
  expect(await visitor.call('GET', '/auth/options')).toMatchObject({ delivery: 'operator' });
  expect(await visitor.outcome('POST', '/auth/magic-link', { email })).toBe('204');
  await Promise.all(Array.from({ length: 6 }, () => type('00000000')));

  const [, code] = /^code: (\d{8})$/m.exec(await server.command('sign-in', email));
  expect(await type(code)).toBe('200');
  expect(server.output).not.toMatch(/#token=|code: /);
});
