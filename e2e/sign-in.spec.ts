import { randomUUID } from 'node:crypto';
import { expect, test } from './support';
import { tap } from './support/entry-form';
import { call } from './support/http';

const fullWidth = (text: string) => text.replace(/[!-~]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0));
const newAddress = () => `${randomUUID()}@example.com`;

test('a wrong address is kept with its error, and a full-width one is accepted', async ({ backend, openPhone }) => {
  const { page } = await openPhone(backend);
  const field = page.getByTestId('sign-in-email');
  const email = newAddress();
  await field.fill('mina@');
  await page.getByTestId('sign-in-send').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a valid email address.');
  await expect(field).toHaveValue('mina@');

  await field.fill(fullWidth(email.toUpperCase()));
  await field.press('Enter');
  await expect(page.getByTestId('sign-in-sent')).toHaveText(email);
});

test('the mail is asked for in the language on screen', async ({ backend, openPhone }) => {
  const { page } = await openPhone(backend, { locale: 'ja-JP', preferences: { language: 'ko' } });
  await page.getByTestId('sign-in-email').fill(newAddress());
  const asked = page.waitForRequest('**/auth/magic-link');
  await page.getByTestId('sign-in-send').click();
  expect((await asked).postDataJSON()).toMatchObject({ language: 'ko' });
});

test('opening a link spends nothing, continuing does, and it works once', async ({ backend, openPhone }) => {
  const path = await backend.signInLink(newAddress());
  const scanner = await openPhone(backend, { path });
  await expect(scanner.page.getByText('Open the app')).toBeVisible();

  const { page } = await openPhone(backend, { path });
  await page.getByTestId('sign-in-continue').click();
  await expect(page.getByText('Set up your household')).toBeVisible();
  expect(page.url()).not.toContain('token');

  await scanner.page.getByTestId('sign-in-continue').click();
  await expect(scanner.page.getByText(/has expired or was already used/)).toBeVisible();
  await scanner.page.getByText('Get a new link').click();
  await expect(scanner.page.getByTestId('sign-in-email')).toBeVisible();
});

test('a link opened in a tab that is already on Sign in leads a member to Home', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const phone = await openPhone(backend, { path: '/sign-in' });
  const { page } = phone;
  await expect(page.getByTestId('sign-in-email')).toBeVisible();
  await page.goto(await backend.signInLink(owner.email));

  await phone.setOffline(true);
  await page.getByTestId('sign-in-continue').click();
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await phone.setOffline(false);
  await page.getByTestId('sign-in-continue').click();
  await expect(page.getByTestId('home-expense')).toHaveText('₩0');
});

test("another user's link says that it replaces the session, and shows none of the first ledger", async ({
  backend,
  openPhone,
}) => {
  const first = await backend.owner();
  const second = await backend.owner();
  await first.spend({ amount: '12000' });
  const { page } = await openPhone(first);
  await expect(page.getByTestId('home-expense')).toHaveText('₩12,000');

  await page.goto(await backend.signInLink(second.email));
  await expect(page.getByText(/already signed in here/)).toBeVisible();
  await page.getByTestId('sign-in-continue').click();
  await expect(page.getByTestId('home-expense')).toHaveText('₩0');
});

test("Onboarding suggests the region's currency, and takes a code in any width", async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const newcomer = await backend.signIn();
  const { invite_code } = await owner.household();
  const { page } = await openPhone(newcomer, { locale: 'en-SG' });
  await expect(page.getByTestId('onboarding-currency')).toContainText('SGD');
  await page.getByLabel('Display name').fill('Jun');

  await page.getByText('Join with code').click();
  await page.getByTestId('onboarding-code').fill('222222');
  await page.getByTestId('onboarding-submit').click();
  await expect(page.getByRole('alert')).toContainText('No household has this code');

  await page.getByTestId('onboarding-code').fill(fullWidth([...invite_code.toLowerCase()].join(' ')));
  await page.getByTestId('onboarding-submit').click();
  await expect(page.getByTestId('home-expense')).toBeVisible();
  expect((await owner.rows('member')).map((member) => member.display_name)).toContain('Jun');
});

test('a window that cannot keep the ledger says why, and leaves the link unspent', async ({ backend, openPhone }) => {
  const path = await backend.signInLink(newAddress());
  for (const [script, cause] of [
    ['navigator.storage.getDirectory = () => Promise.reject(new DOMException("", "SecurityError"))', /private window/],
    ['Object.defineProperty(window, "isSecureContext", { value: false })', /plain http/],
  ] as const) {
    const { page } = await openPhone(backend, { path, prepare: (context) => context.addInitScript(script) });
    await expect(page.getByText(cause)).toBeVisible();
    await expect(page.getByTestId('sign-in-continue')).toBeHidden();
  }
  await call(backend.url, 'POST', '/auth/magic-link/verify', { token: path.split('#token=')[1] });
});

test('a code from Settings signs in a second device, which the first then signs out', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner();
  const first = (await openPhone(owner, { path: '/settings' })).page;
  await tap(first, 'settings-devices', 'device-add');
  const second = (await openPhone(backend)).page;
  await second.getByTestId('sign-in-email').fill(owner.email);
  await tap(second, 'sign-in-have-code');
  await second.getByTestId('sign-in-code').fill(await first.getByTestId('device-code').innerText());
  await expect(second.getByTestId('home-expense')).toBeVisible();
  await expect(first.getByTestId('device-sheet')).toBeHidden();

  await first.getByTestId('device').filter({ hasText: 'Chrome' }).getByTestId('device-end').click();
  await tap(first, 'dialog-confirm');
  await expect(second.getByTestId('sign-in-email')).toBeVisible();
});
