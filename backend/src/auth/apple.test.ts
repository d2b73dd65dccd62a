import { randomUUID } from 'node:crypto';
import { TestBackend } from '../testing/test-backend';
import { TestUser } from '../testing/test-user';
import { AppleStandIn, newSigningKey } from './testing/apple-stand-in';

const apple = new AppleStandIn();
let backend: TestBackend;
let sub: string;

beforeAll(async () => (backend = await TestBackend.start({ ...(await apple.open()), LOG_LEVEL: 'silent' })));
afterAll(() => Promise.all([backend.stop(), apple.close()]));
beforeEach(() => {
  sub = randomUUID();
  apple.down = false;
  apple.grants.clear();
});

const outcomeOf = (credential) => backend.anonymous.outcome('POST', '/auth/apple', credential);
const signIn = async (claims = {}) =>
  new TestUser(
    backend,
    await backend.anonymous.call('POST', '/auth/apple', await apple.credential({ sub, ...claims })),
  );

test("while Apple's keys cannot be fetched, the answer is to try again", async () => {
  apple.down = true;
  expect(await outcomeOf(await apple.credential({ sub }))).toBe('503 apple_failed');
});

test("an account is keyed on Apple's subject, with or without an address", async () => {
  const first = await signIn();
  expect(await first.call('GET', '/me')).toMatchObject({ email: null });
  expect((await signIn({ email: 'later@example.com', email_verified: true })).id).toBe(first.id);
  expect((await signIn({ sub: 'someone else' })).id).not.toBe(first.id);
});

test.each([
  [true, true],
  ['true', true],
  ['false', false],
  [undefined, false],
])("with email_verified %j, joining that address's account is %s", async (email_verified, joins) => {
  const { id, email } = await backend.signIn();
  expect((await signIn({ email, email_verified })).id === id).toBe(joins);
});

test('a second Apple ID with the same address does not get the account', async () => {
  const claims = { email: 'reused@example.com', email_verified: true };
  const first = await signIn(claims);
  expect((await signIn({ ...claims, sub: 'its next holder' })).id).not.toBe(first.id);
});

test.each([
  ['for another app', () => apple.credential({ sub, aud: 'com.example.other' })],
  ['from another issuer', () => apple.credential({ sub, iss: 'https://example.com' })],
  ['that has expired', () => apple.credential({ sub, exp: 1 })],
  ['that Apple did not sign', () => apple.credential({ sub }, newSigningKey().privateKey)],
  ['with another nonce', () => apple.credential({ sub, nonce: 'other' })],
  ['with no nonce', () => apple.credential({ sub, nonce: undefined })],
  ['that is not a token', async () => ({ ...(await apple.credential({ sub })), identity_token: 'a.b.c' })],
  [
    "with someone else's code",
    async () => ({
      ...(await apple.credential({ sub })),
      authorization_code: (await apple.credential({ sub: 'other' })).authorization_code,
    }),
  ],
])('a token %s is refused', async (_, credential) => {
  expect(await outcomeOf(await credential())).toBe('401 apple_failed');
});

test('a copied request does not sign in again', async () => {
  const credential = await apple.credential({ sub });
  expect([await outcomeOf(credential), await outcomeOf(credential)]).toEqual(['200', '401 apple_failed']);
});

test("deleting the account revokes Apple's grant, and waits for Apple to be reachable", async () => {
  const user = await signIn();
  apple.down = true;
  expect(await user.outcome('DELETE', '/me')).toBe('503 apple_failed');
  expect([await user.outcome('GET', '/me'), [...apple.grants.values()]]).toEqual(['200', [sub]]);

  apple.down = false;
  expect(await user.outcome('DELETE', '/me')).toBe('204');
  expect([await user.outcome('GET', '/me'), apple.grants.size]).toEqual(['401 unauthorized', 0]);
  expect((await signIn()).id).not.toBe(user.id);
});

test('a deletion that is refused revokes nothing', async () => {
  const owner = await signIn();
  await (await backend.signIn()).join(await owner.createHousehold());
  expect(await owner.outcome('DELETE', '/me')).toMatch('owner_has_members');
  expect(apple.grants.size).toBe(1);
});
