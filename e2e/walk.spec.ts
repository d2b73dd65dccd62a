import type { BrowserContext } from '@playwright/test';
import { LANGUAGES } from '../mobile/src/i18n/languages';
import { expect, test } from './support';
import { tapPin, turnLockOn } from './support/pin';
import { addressesOf, writtenBy } from './walk/addresses';
import { faultsOn } from './walk/faults';
import { outsizedHousehold } from './walk/outsized-household';
import { open, Walker } from './walk/walker';
import { repeats } from './support/repeats';

const LOCALES = { ko: 'ko-KR', en: 'en-US', ja: 'ja-JP' };

/** Tapping through takes minutes, so the screens are shared out between this many tests. */
const PARTS = 4;

/** The sample household is shared, so whatever the walk's taps change stays on the phone. */
const keepChanges = (context: BrowserContext) =>
  context.route(/\/(changes|households|me)\b/, (route) =>
    route.request().method() === 'GET' ? route.fallback() : route.abort(),
  );

test.describe.configure({ mode: 'parallel' });

const optionsFor = (language) => ({ locale: LOCALES[language], reducedMotion: 'reduce' }) as const;

async function openSample(demo, openPhone, language) {
  const { owner } = await demo.sampleCouple();
  const walker = new Walker({ language, written: await writtenBy(owner) });
  const { page } = await openPhone(owner, { ...optionsFor(language), prepare: keepChanges });
  await expect(page.getByTestId('home-expense')).toBeVisible();
  return { page, walker, screens: await addressesOf(owner) };
}

for (const language of LANGUAGES) {
  test(`every screen of the sample household reads well in ${language}`, async ({ demo, openPhone }) => {
    test.setTimeout(900_000);
    const { page, walker, screens } = await openSample(demo, openPhone, language);
    await walker.visit(page, screens);
    expect(walker.faults).toEqual([]);
  });
}

for (const language of repeats(['ja', 'ko', 'en'] as const)) {
  for (let part = 0; part < PARTS; part++) {
    test(`what each control opens reads well in ${language}, part ${part + 1}`, async ({ demo, openPhone }) => {
      test.setTimeout(900_000);
      const { page, walker, screens } = await openSample(demo, openPhone, language);
      for (const [name, addresses] of screens.filter((_, index) => index % PARTS === part))
        await walker.explore(page, name, addresses.at(-1) ?? '/');
      expect(walker.faults).toEqual([]);
    });
  }
}

for (const language of repeats(['en', 'ko', 'ja'] as const)) {
  const options = optionsFor(language);

  test(`the longest names and very large figures fit in ${language}`, async ({ backend, openPhone }) => {
    test.setTimeout(300_000);
    const owner = await outsizedHousehold(backend);
    const walker = new Walker({ language, written: await writtenBy(owner) });
    const { page } = await openPhone(owner, options);
    await expect(page.getByTestId('home-expense')).toBeVisible();
    await walker.visit(page, await addressesOf(owner));
    expect(walker.faults).toEqual([]);
  });
}

for (const language of repeats(['ko', 'en', 'ja'] as const)) {
  const options = optionsFor(language);

  test(`the way in, an empty ledger and the lock read well in ${language}`, async ({ backend, openPhone }) => {
    test.setTimeout(300_000);
    const newcomer = await backend.signIn();
    const owner = await backend.owner();
    const walker = new Walker({ language, written: [newcomer.email, ...(await writtenBy(owner))] });

    const visitor = (await openPhone(backend, options)).page;
    await walker.explore(visitor, 'Sign in', '/');
    await open(visitor, '/sign-in#token=spent');
    await walker.look(visitor, 'Sign-in link');
    await walker.explore((await openPhone(newcomer, options)).page, 'Onboarding', '/');

    const { page } = await openPhone(owner, options);
    await expect(page.getByTestId('home-expense')).toBeVisible();
    await walker.visit(page, [
      ['Empty', ['/', '/ledger', '/budgets', '/assets', '/cards', '/recurring', '/travel', '/settings']],
    ]);
    await turnLockOn(page, '1234');
    await open(page, '/');
    await tapPin(page, '0000');
    await expect(page.getByTestId('pin-message')).not.toBeEmpty();
    await walker.look(page, 'Lock');
    await page.getByTestId('lock-forgot').click();
    await walker.look(page, 'Forgotten PIN');
    expect(walker.faults).toEqual([]);
  });
}

test('the walk notices each kind of fault', async ({ page }) => {
  await page.setContent(`
    <p>home.spentThisMonth</p>
    <p aria-label="Previous month">Blue card 지출</p>
    <p style="width: 30px; overflow: hidden; white-space: nowrap">이번 달 지출</p>
    <div style="width: 30px; border: 1px solid"><p style="white-space: nowrap">남은 예산 합계</p></div>
    <p style="width: 50px; overflow-wrap: anywhere">₩1,833,500</p>
    <p style="margin: 0; height: 0">수입</p><p style="margin: 0">수지</p>`);
  expect(await faultsOn(page, { language: 'ko', written: ['Blue card'] })).toEqual([
    '"home.spentThisMonth" is a raw key or value',
    '"Previous month" is in another language',
    '"이번 달 지출" is cut short',
    '"남은 예산 합계" overflows',
    expect.stringContaining('"₩1,833,500" breaks inside a figure'),
    '"수입" lies over "수지"',
    '"수지" lies over "수입"',
  ]);
});
