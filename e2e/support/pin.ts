import { expect, type Page } from '@playwright/test';

export async function tapPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await page.getByTestId(`pin-${digit}`).click();
}

export async function choosePin(page: Page, pin: string): Promise<void> {
  await tapPin(page, pin);
  await page.getByTestId('pin-next').click();
  await tapPin(page, pin);
  await expect(page.getByTestId('settings-lock')).toBeChecked();
}

/** Starts and ends on Settings. */
export async function turnLockOn(page: Page, pin: string): Promise<void> {
  await page.getByTestId('settings-lock').click();
  await choosePin(page, pin);
}
