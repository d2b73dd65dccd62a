import { expect, type Page } from '@playwright/test';

const KEY_NAMES: Record<string, string> = { '+': 'plus', '-': 'minus', '*': 'times', '/': 'divide', '.': 'point' };

/** Taps each of the handles in turn. */
export async function tap(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await page.getByTestId(testId).click();
}

/** Taps out an amount or a sum, such as "1200+350", on the keypad. */
export const keyIn = (page: Page, keys: string) => tap(page, ...[...keys].map((key) => `key-${KEY_NAMES[key] ?? key}`));

export const pickCurrency = (page: Page, currency: string) => tap(page, 'entry-currency', `currency-${currency}`);

/** Opens a pill's list and chooses from it. */
export async function pickOption(page: Page, pill: string, name: string): Promise<void> {
  await tap(page, pill);
  await page.getByRole('radio', { name }).click();
}

export async function writeNote(page: Page, note: string): Promise<void> {
  await tap(page, 'entry-note');
  await page.getByTestId('note-text').fill(note);
  await tap(page, 'note-done');
}

/** The address follows the screen a moment later, and a reload before that would open the form again. */
export async function saveEntry(page: Page): Promise<void> {
  await tap(page, 'entry-save');
  await expect(page.getByTestId('entry-save')).toBeHidden();
  await expect(page).not.toHaveURL(/\/(entry|add)\b/);
}
