import { setTimeout as sleep } from 'node:timers/promises';
import { Mailbox } from '../mail/testing/mailbox';
import { TestBackend } from '../testing/test-backend';
import { TestUser } from '../testing/test-user';
import { IdentitiesService } from './identities.service';

const mailbox = new Mailbox();
let backend: TestBackend;

beforeAll(async () => {
  const PUBLIC_URL = 'https://ledger.example.com';
  backend = await TestBackend.start({ SMTP_URL: await mailbox.open(), PUBLIC_URL, LOG_LEVEL: 'silent' });
});
afterAll(() => Promise.all([backend.stop(), mailbox.close()]));

const ask = (email, invite_code?) => backend.anonymous.outcome('POST', '/auth/magic-link', { email, invite_code });
const verify = (token) => backend.anonymous.request('POST', '/auth/magic-link/verify', { token });
const mailTo = (email) => mailbox.received.find(({ recipients }) => recipients.includes(email));

async function tokenFor(email, inviteCode?) {
  expect(await ask(email, inviteCode)).toBe('204');
  while (!mailTo(email)) await sleep(10);
  return /#token=(\S+)/.exec(mailTo(email).text)[1];
}

test('the server says how it signs people in', async () => {
  expect(await backend.anonymous.call('GET', '/auth/options')).toEqual({
    delivery: 'mail',
    sign_up: 'invite',
    apple: false,
    public_url: 'https://ledger.example.com',
  });
});

test('only one of those who asked while the server was empty becomes its first account', async () => {
  await backend.query('delete from users');
  const tokens = [await tokenFor('first@example.com'), await tokenFor('second@example.com')];
  const answers = await Promise.all(tokens.map(verify));
  expect(answers.map(({ body }) => body.code).sort()).toEqual(['invitation_needed', undefined]);
});

test('a stranger gets the same answers as a member, and no mail', async () => {
  const member = await backend.signIn();
  expect([await ask('stranger@example.com'), await ask('stranger@example.com', '222222')]).toEqual(['204', '204']);
  expect((await verify(await tokenFor(member.email))).body.user_id).toBe(member.id);
  expect(mailTo('stranger@example.com')).toBeUndefined();

  for (const email of [member.email, 'stranger@example.com']) {
    const guess = { email, code: '00000000' };
    expect(await backend.anonymous.outcome('POST', '/auth/magic-link/verify', guess)).toBe('401 code_wrong');
  }
  mailbox.refusing = true;
  const outcomes = await Promise.all([ask(member.email), ask('stranger@example.com')]);
  mailbox.refusing = false;
  expect(outcomes).toEqual(['204', '204']);
});

test('an invitation names its household, makes an account, and comes back with the link', async () => {
  const { invite_code, id } = await (await backend.signIn()).createHousehold({ name: 'Our home' });
  expect(await backend.anonymous.call('POST', '/auth/invitation', { invite_code })).toEqual({ name: 'Our home' });
  const { body } = await verify(await tokenFor('jun@example.com', invite_code.toLowerCase()));
  expect(body.invite_code).toBe(invite_code);
  expect(await new TestUser(backend, body).join(body)).toMatchObject({ id });
});

test('an invitation that is replaced makes no account, even with its link already sent', async () => {
  const owner = await backend.signIn();
  const { invite_code } = await owner.createHousehold();
  const token = await tokenFor('late@example.com', invite_code);
  await owner.call('POST', '/households/current/invite-code');
  expect((await verify(token)).body.code).toBe('invitation_needed');
  expect(await backend.anonymous.outcome('POST', '/auth/invitation', { invite_code })).toBe('404 invite_not_found');
});

test.each([undefined, 'apple@example.com'])('an Apple user with address %s needs an invitation once', async (email) => {
  const { invite_code } = await (await backend.signIn()).createHousehold();
  const identity = { subject: `apple ${email}`, email, refreshToken: 'grant' };
  const identities = backend.app.get(IdentitiesService);
  await expect(identities.forApple(identity)).rejects.toMatchObject({ code: 'invitation_needed' });
  const userId = await identities.forApple(identity, invite_code);
  expect(await identities.forApple(identity)).toBe(userId);
});
