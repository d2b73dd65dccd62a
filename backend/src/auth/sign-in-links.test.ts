import { LIMITS } from '../common/attempt-limiter';
import { Mailbox } from '../mail/testing/mailbox';
import { TestBackend } from '../testing/test-backend';
import { TestUser } from '../testing/test-user';

const mailbox = new Mailbox();
let backend: TestBackend;

beforeAll(async () => {
  const PUBLIC_URL = 'https://ledger.example.com';
  const MAIL_FROM = 'Ledger <ledger@example.com>';
  backend = await TestBackend.start({ SMTP_URL: await mailbox.open(), PUBLIC_URL, MAIL_FROM, LOG_LEVEL: 'silent' });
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
