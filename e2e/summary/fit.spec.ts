import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, PHONE, SMALL_PHONE, test } from '../support';
import { faultsOn } from '../walk/faults';
import { type ExtremeHousehold, extremeHousehold } from './extreme-household';
import { repeats } from '../support/repeats';

/** Goes through Home, the calendar, Assets and what they open, stopping to look at each. */
async function tour(page: Page, look: (place: string) => Promise<void>): Promise<void> {
  const stops = [
    [[], 'home-latest-row'],
    [['home-comparison'], 'compared-current'],
    [['sheet-close', 'tab-ledger', 'ledger-calendar-toggle'], 'calendar-trip'],
    [['tab-assets'], 'account-row'],
    [['assets-update-all'], 'balances-amount'],
    [['header-back', 'account-row'], 'balance-row'],
    [['account-update'], 'balance-amount'],
    [['sheet-close', 'account-archive'], 'archive-close'],
    [['dialog-cancel', 'account-edit'], 'account-name'],
  ] as const;
  for (const [taps, shown] of stops) {
    for (const tap of taps) await page.getByTestId(tap).first().click();
    await expect(page.getByTestId(shown).first()).toBeAttached();
    await look(shown);
  }
}

let extreme: ExtremeHousehold;
test.beforeAll(async ({ backend }) => void (extreme = await extremeHousehold(backend)));

for (const language of repeats(['en', 'ko', 'ja'] as const)) {
  test(`with extreme data nothing wraps, overlaps or is cut in ${language}`, async ({ openPhone }) => {
    const { page } = await openPhone(extreme.owner, { locale: language, reducedMotion: 'reduce' });
    await tour(page, async (place) => {
      for (const viewport of [SMALL_PHONE, PHONE.viewport]) {
        await page.setViewportSize(viewport);
        const faults = () => faultsOn(page, { language, written: extreme.written });
        await expect.poll(faults, { message: `${place} at ${viewport.width}` }).toEqual([]);
      }
    });
  });
}

async function audit(page: Page, place: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(found, place).toEqual([]);
}

for (const colorScheme of repeats(['light', 'dark'] as const)) {
  test(`Home and Assets pass axe, full and empty, ${colorScheme}`, async ({ backend, openPhone }) => {
    const options = { colorScheme, reducedMotion: 'reduce', viewport: { width: 390, height: 2600 } } as const;
    const { page } = await openPhone(extreme.owner, options);
    await tour(page, (place) => audit(page, place));

    const { page: empty } = await openPhone(await backend.owner(), options);
    await expect(empty.getByTestId('home-first-entry')).toBeVisible();
    await audit(empty, 'a new household');
  });
}

test('on a small phone, "Add account" is clear of the figures', async ({ demo, openPhone }) => {
  const { page } = await openPhone((await demo.sampleCouple()).owner, { path: '/assets', viewport: SMALL_PHONE });
  await expect(page.getByTestId('assets-total')).toBeVisible();
  const [add, first] = await Promise.all(
    ['assets-add', 'assets-total'].map((id) => page.getByTestId(id).boundingBox()),
  );
  expect(Number(add?.y) + Number(add?.height)).toBeLessThanOrEqual(Number(first?.y));
});

test("Home's main figures are on the first screen, and Add covers none at the end", async ({ demo, openPhone }) => {
  const { page } = await openPhone((await demo.sampleCouple()).owner);
  const last = page.getByTestId('home-latest-row').last();
  await expect(last).toBeAttached();
  const clearOfAdd = async (box: { y: number; height: number } | null, insets = 0) =>
    expect(Number(box?.y) + Number(box?.height) + insets).toBeLessThanOrEqual(
      Number((await page.getByTestId('home-add').boundingBox())?.y),
    );

  // A phone of this size gives 81 points to its status bar and home indicator.
  await clearOfAdd(await page.getByTestId('home-cards').boundingBox(), 81);
  await last.hover();
  await page.mouse.wheel(0, 5000);
  await expect(async () => clearOfAdd(await last.boundingBox())).toPass();
});
