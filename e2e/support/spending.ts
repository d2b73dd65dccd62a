import type { Page } from '@playwright/test';
import { keyIn, saveEntry } from './entry-form';

/** Opens the entry form from Home or the Ledger, and keys in an amount. */
export async function keyInExpense(page: Page, amount: string): Promise<void> {
  await page.getByTestId(/^(home|ledger)-add$/).click();
  await keyIn(page, amount);
}

export async function addExpense(page: Page, amount: string): Promise<void> {
  await keyInExpense(page, amount);
  await saveEntry(page);
}
