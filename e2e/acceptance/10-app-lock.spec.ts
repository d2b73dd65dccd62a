import { expect, test } from '../support';
import { tapPin, turnLockOn } from '../support/pin';

test('check 10: 61 s away brings the lock, and five wrong PINs shut it for 60 s', async ({ backend, openPhone }) => {
  const phone = await openPhone(await backend.owner(), { path: '/settings', now: new Date() });
  const { page } = phone;
  const message = page.getByTestId('pin-message');
  await turnLockOn(page, '1234');

  await phone.setForeground(false);
  await page.clock.fastForward(61_000);
  await phone.setForeground(true);
  await expect(page.getByText('Enter your PIN')).toBeVisible();
  await expect(page.getByTestId('invite-code')).toBeHidden();

  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await tapPin(page, '0000');
    await expect(message).toHaveText(`Wrong PIN. ${left} left.`);
  }
  await tapPin(page, '0000');
  await expect(message).toHaveText(/^Too many tries. Try again in (60|5\d) s.$/);

  await page.clock.fastForward(30_000);
  await page.reload();
  await expect(page.getByTestId('pin-1')).toBeDisabled();
  await page.keyboard.type('1234');
  await expect(message).toHaveText(/^Too many tries/);

  await page.clock.fastForward(30_000);
  await tapPin(page, '1234');
  await expect(page.getByTestId('invite-code')).toBeVisible();
});
