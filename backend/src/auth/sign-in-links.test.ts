import { LIMITS } from '../common/attempt-limiter';
import { Mailbox } from '../mail/testing/mailbox';
import { TestBackend } from '../testing/test-backend';
import { TestUser } from '../testing/test-user';

const mailbox = new Mailbox();
let backend: TestBackend;

beforeAll(async () => {
  const PUBLIC_URL = 'https://ledger.example.com';
  const MAIL_FROM = 'Ledger <ledger@example.com>';
  const SMTP_URL = await mailbox.open();
  backend = await TestBackend.start({ SMTP_URL, PUBLIC_URL, MAIL_FROM, SIGN_UP: 'open', LOG_LEVEL: 'silent' });
});
afterAll(() => Promise.all([backend.stop(), mailbox.close()]));
beforeEach(() => backend.query('delete from attempts'));

const ask = (email, language?) => backend.anonymous.outcome('POST', '/auth/magic-link', { email, language });
const verify = (token) => backend.anonymous.request('POST', '/auth/magic-link/verify', { token });
const lastToken = () => /#token=(\S+)/.exec(mailbox.received.at(-1).text)[1];

async function tokenFor(email) {
  expect(await ask(email)).toBe('204');
  return lastToken();
}

test('the mailed link signs its address in, once', async () => {
  const token = await tokenFor('mina@example.com');
  const link = `https://ledger.example.com/sign-in#token=${token}`;
  expect(mailbox.received.at(-1)).toMatchObject({
    recipients: ['mina@example.com'],
    from: { address: 'ledger@example.com' },
    text: expect.stringContaining(link),
    html: expect.stringContaining(`href="${link}"`),
  });

  const answers = await Promise.all([verify(token), verify(token), verify(token)]);
  expect(answers.map(({ body }) => body.code).sort()).toEqual(['link_expired', 'link_expired', undefined]);
  const mina = new TestUser(backend, answers.find(({ status }) => status === 200).body);
  expect(await mina.call('GET', '/me')).toEqual({ user_id: mina.id, email: 'mina@example.com', household_id: null });
});

test.each([
  ['14 minutes 50 seconds', 200],
  ['15 minutes', 401],
])('after %s a link answers %d', async (age, status) => {
  const token = await tokenFor('mina@example.com');
  await backend.query(`update sign_in_links set expires_at = expires_at - interval '${age}'`);
  expect((await verify(token)).status).toBe(status);
});

test.each([
  ['ko', '가족 가계부 로그인 링크', '15분'],
  ['ja-JP', '家族の家計簿のログインリンク', '15分'],
  ['en', 'Sign in to Family Ledger', '15 minutes'],
  ['kok', 'Sign in to Family Ledger', '15 minutes'],
  [undefined, 'Sign in to Family Ledger', '15 minutes'],
])('the mail for language %s is "%s"', async (language, subject, validity) => {
  await ask('mina@example.com', language);
  expect(mailbox.received.at(-1)).toMatchObject({ subject, text: expect.stringContaining(validity) });
});

test('an address is one account in any case or width, and a newer link leaves an older one working', async () => {
  const tokens = [await tokenFor('jun@example.com'), await tokenFor(' Ｊｕｎ＠Example.com ')];
  const first = await verify(tokens[0]);
  const second = await verify(tokens[1]);
  expect([first.status, second.body.user_id]).toEqual([200, first.body.user_id]);
});

test.each(['mina', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 7])(
  'no mail goes to %j',
  async (email) => {
    const before = mailbox.received.length;
    expect(await ask(email)).toBe('400 email_invalid');
    expect(mailbox.received).toHaveLength(before);
  },
);

test("a link's host never comes from the request", async () => {
  const headers = { 'x-forwarded-host': 'other.example', origin: 'https://other.example' };
  await backend.anonymous.request('POST', '/auth/magic-link', { email: 'mina@example.com' }, headers);
  expect(mailbox.received.at(-1).text).toContain('https://ledger.example.com/sign-in');
});

test('the member is told when the mail server refuses', async () => {
  mailbox.refusing = true;
  const outcome = await ask('mina@example.com').finally(() => (mailbox.refusing = false));
  expect(outcome).toBe('503 mail_failed');
});

test('no address or token is stored in a readable form', async () => {
  const { body } = await verify(await tokenFor('private@example.com'));
  const unused = await tokenFor('private@example.com');
  const tables = ['users', 'sessions', 'sign_in_links', 'attempts'];
  const stored = JSON.stringify(await Promise.all(tables.map((table) => backend.query(`select * from ${table}`))));
  expect(stored).toContain(body.user_id);
  for (const secret of ['private', '127.0.0.1', unused, body.refresh_token]) expect(stored).not.toContain(secret);
});

test('one address gets a limited number of mails, until its 15 minutes are up', async () => {
  await Promise.all(Array.from({ length: LIMITS.linkByEmail.attempts }, () => tokenFor('mina@example.com')));
  const before = mailbox.received.length;
  expect(await ask('MINA@example.com')).toBe('429 too_many_attempts');
  expect(mailbox.received).toHaveLength(before);
  expect(await ask('jun@example.com')).toBe('204');

  await backend.query(`update attempts set resets_at = resets_at - interval '15 minutes'`);
  expect(await ask('mina@example.com')).toBe('204');
});

test('a fumbling family of eight behind one address meets no limit', async () => {
  const household = await (await backend.signIn()).createHousehold();
  for (let person = 1; person < 8; person++) {
    const email = `person${person}@example.com`;
    await Promise.all(Array.from({ length: 6 }, () => tokenFor(email)));
    for (let slip = 0; slip < 6; slip++) expect((await verify('an old link')).status).toBe(401);
    const member = new TestUser(backend, (await verify(lastToken())).body);
    for (let slip = 0; slip < 6; slip++)
      await expect(member.join({ invite_code: '000000' })).rejects.toThrow('invite_not_found');
    expect(await member.join(household)).toMatchObject({ id: household.id });
  }
});

describe('the typed code', () => {
  const email = 'mina@example.com';
  const type = (code, address = email) =>
    backend.anonymous.outcome('POST', '/auth/magic-link/verify', { email: address, code });

  async function mailed() {
    const token = await tokenFor(email);
    const [code] = /^\d{8}$/m.exec(mailbox.received.at(-1).text);
    expect(mailbox.received.at(-1).html).toContain(`>${code}<`);
    return { token, code };
  }

  test('works once, for its own address, and is spent with its link', async () => {
    const first = await mailed();
    const second = await mailed();
    expect(await type(first.code, 'jun@example.com')).toBe('401 code_wrong');
    expect(await type(`${first.code.slice(0, 4)} ${first.code.slice(4)}`, 'MINA@example.com')).toBe('200');
    expect(await type(first.code)).toBe('401 code_wrong');
    expect((await verify(first.token)).status).toBe(401);
    expect((await verify(second.token)).status).toBe(200);
    expect(await type(second.code)).toBe('401 code_wrong');
  });

  test("has its link's lifetime, and is not stored readable", async () => {
    const { code } = await mailed();
    expect(JSON.stringify(await backend.query('select * from sign_in_links'))).not.toContain(code);
    await backend.query(`update sign_in_links set expires_at = expires_at - interval '15 minutes'`);
    expect(await type(code)).toBe('401 code_wrong');
  });

  test('allows five wrong guesses at a time and twenty a day, whatever is mailed, and the link still works', async () => {
    for (let round = 0; round < 4; round++) {
      const outcomes = await Promise.all(Array.from({ length: 8 }, () => type('wrong')));
      expect(outcomes.filter((outcome) => outcome === '401 code_wrong')).toHaveLength(5);
      expect(await type((await mailed()).code)).toBe('429 too_many_attempts');
      await backend.query(`update attempts set resets_at = resets_at - interval '15 minutes'`);
    }
    const { token, code } = await mailed();
    expect(await type(code)).toBe('429 too_many_attempts');
    expect((await verify(token)).status).toBe(200);
  });

  test.each([{}, { email }, { code: '12345678' }, { email, code: 12345678 }, { token: null }, { token: '' }])(
    '%j is refused as malformed',
    async (body) =>
      expect(await backend.anonymous.outcome('POST', '/auth/magic-link/verify', body)).toBe('400 bad_request'),
  );
});

describe('devices', () => {
  const IPHONE =
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1';
  const tokenIn = ({ link }) => link.split('#token=')[1];

  async function addDevice(user, userAgent) {
    const { code } = await user.call('POST', '/me/devices/code');
    const headers = { 'user-agent': userAgent };
    const { body } = await backend.anonymous.request(
      'POST',
      '/auth/magic-link/verify',
      { email: user.email, code },
      headers,
    );
    return new TestUser(backend, body);
  }

  test("a member's code signs them in elsewhere, and they can end that device but no one else's", async () => {
    const mina = await backend.signIn();
    const browser = await addDevice(mina, IPHONE);
    const app = await addDevice(mina, 'okhttp/4.12.0');
    const devices = await browser.call('GET', '/me/devices');
    expect(devices).toMatchObject([
      { system: 'iOS', browser: 'Safari', current: true },
      { system: 'Android', browser: null, current: false },
      { system: null, browser: null, current: false },
    ]);
    expect(devices[0].last_used_at).toBe(devices[0].signed_in_at);

    await (await backend.signIn()).call('DELETE', `/me/devices/${devices[1].id}`);
    const unused = await app.call('POST', '/me/devices/code');
    await mina.call('DELETE', `/me/devices/${devices[1].id}`);
    expect(await app.outcome('GET', '/me')).toBe('401 unauthorized');
    expect(await app.outcome('POST', '/auth/refresh', app.tokens)).toBe('401 session_expired');
    expect((await verify(tokenIn(unused))).status).toBe(401);
    expect(await browser.call('GET', '/me')).toMatchObject({ user_id: mina.id });
  });

  test('its link lasts five minutes, ends the one before, and serves an account with no address', async () => {
    const mina = await backend.signIn();
    await backend.query(`update users set email_hash = null, sealed_email = null where id = '${mina.id}'`);
    const replaced = await mina.call('POST', '/me/devices/code');
    const newer = await mina.call('POST', '/me/devices/code');
    expect((await verify(tokenIn(replaced))).status).toBe(401);
    expect((await verify(tokenIn(newer))).body.user_id).toBe(mina.id);

    const late = await mina.call('POST', '/me/devices/code');
    await backend.query(`update sign_in_links set expires_at = expires_at - interval '5 minutes'`);
    expect((await verify(tokenIn(late))).status).toBe(401);
  });
});
