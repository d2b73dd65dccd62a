import type { Page } from '@playwright/test';
import { en } from '../mobile/src/i18n/locales/en';
import { ja } from '../mobile/src/i18n/locales/ja';
import { ko } from '../mobile/src/i18n/locales/ko';
import { expect, test } from './support';
import { everShown, recordText } from './support/shown-text';

const SEND = { en: 'Get a sign-in link', ko: '로그인 링크 받기', ja: 'ログインリンクを受け取る' };
type Language = keyof typeof SEND;

const DEVICES: [string[], Language][] = [
  [['ko-JP'], 'ko'],
  [['ja'], 'ja'],
  [['en-GB', 'ja'], 'en'],
  [['zh-CN', 'ko-KR'], 'ko'],
  [['kok-IN'], 'en'],
  [['jam'], 'en'],
  [['zh-Hans-JP'], 'en'],
  [['hu-HU'], 'en'],
];

const setDeviceLanguages = (page: Page, languages: string[]) =>
  page.evaluate((value) => {
    Object.defineProperty(navigator, 'languages', { value, configurable: true });
    dispatchEvent(new Event('languagechange'));
  }, languages);

for (const [languages, detected] of DEVICES) {
  test(`[${languages}] shows ${detected}, or the override, and no other language first`, async ({
    backend,
    openPhone,
  }) => {
    const { page } = await openPhone(backend, { languages, prepare: recordText });
    async function expectOnly(language: Language) {
      await expect(page.getByTestId('sign-in-send')).toHaveText(SEND[language]);
      const shown = await everShown(page);
      expect(Object.values(SEND).filter((text) => shown.includes(text))).toEqual([SEND[language]]);
    }

    await expectOnly(detected);
    for (const override of (['ko', 'en', 'ja'] as const).filter((language) => language !== detected)) {
      await page.getByTestId('language-switch').click();
      await page.getByTestId(`language-${override}`).click();
      await expect(page.getByTestId('sign-in-send')).toHaveText(SEND[override]);
      await page.reload();
      await expectOnly(override);
    }
  });
}

test('the bundled fonts have every character of every language', async ({ backend, openPhone }) => {
  const { page } = await openPhone(backend);
  const characters = [...new Set(`${JSON.stringify([en, ko, ja])}₩¥€£만억万億뷁`)];
  const missing = await page.getByText(SEND.en).evaluate(async (text, characters) => {
    const font = `16px ${getComputedStyle(text).fontFamily}`;
    const faces = await Promise.all(characters.map((character) => document.fonts.load(font, character)));
    return characters.filter((_, index) => faces[index].length === 0);
  }, characters);
  expect(missing).toEqual([]);
});

test('an offline launch on any screen starts in the right language', async ({ backend, openPhone }) => {
  const options = { path: '/budgets', preferences: { language: 'ko' }, locale: 'ja-JP', prepare: recordText };
  const phone = await openPhone(await backend.owner({ display_name: '민아' }), options);
  await expect(phone.page.getByText('식비')).toBeVisible();
  await phone.setOffline(true);
  await phone.page.reload();
  await expect(phone.page.getByText('식비')).toBeVisible();
  expect(await everShown(phone.page)).not.toMatch(/[A-Za-z]{3}|[ぁ-ヺ]/);
});

test('Settings follows the device until a language is chosen, and stays on screen', async ({ backend, openPhone }) => {
  const { page } = await openPhone(await backend.owner(), { path: '/settings' });
  const row = page.getByTestId('settings-language');
  await expect(row).toContainText('Automatic (English)');

  await setDeviceLanguages(page, ['ja-JP']);
  await expect(row).toContainText('自動（日本語）');

  await row.click();
  await page.getByTestId('language-ko').click();
  await expect(page.getByTestId('tab-settings')).toContainText('설정');
  await expect(row).toBeInViewport();

  await setDeviceLanguages(page, ['en-AU']);
  await row.click();
  await expect(page.getByTestId('language-automatic')).toHaveText('자동 (English)');
  await page.getByTestId('language-automatic').click();
  await page.getByTestId('tab-home').click();
  await expect(page.getByText('Add your first entry.')).toBeVisible();
});

test('a Korean and a Japanese phone each read a default category in their own language, until it is renamed', async ({
  backend,
  openPhone,
}) => {
  const { owner, partner } = await backend.couple();
  const category_id = await owner.categoryId('food');
  await owner.spend({ amount: '12000', category_id });
  const korean = (await openPhone(owner, { locale: 'ko-KR', path: '/ledger' })).page.getByTestId('ledger-row');
  const japanese = (await openPhone(partner, { locale: 'ja-JP', path: '/ledger' })).page.getByTestId('ledger-row');
  await expect(korean).toContainText('식비');
  await expect(japanese).toContainText('食費');

  for (const food of (await owner.rows('category')).filter(({ id }) => id === category_id)) {
    await owner.edit('category', food, { name: '집밥', translation_key: null });
  }
  for (const row of [korean, japanese]) await expect(row).toContainText('집밥');
});

test('Hangul being composed survives a redraw, and Enter in mid-composition submits nothing', async ({
  backend,
  openPhone,
}) => {
  const { owner, partner } = await backend.couple();
  const { page, context } = await openPhone(owner, { locale: 'ko-KR', path: '/settings' });
  const keyboard = await context.newCDPSession(page);
  const compose = (text: string) =>
    keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  const field = page.getByTestId('name-field');
  await page.getByTestId('settings-display-name').click();
  await field.fill('');

  await compose('ㅁ');
  await compose('미');
  await partner.call('PATCH', `/households/current/members/${partner.userId}`, { display_name: '준호' });
  await expect(page.getByTestId('settings-member').last()).toContainText('준호');
  await compose('민');
  await keyboard.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 });
  await keyboard.send('Input.insertText', { text: '민' });
  await compose('아');
  await keyboard.send('Input.insertText', { text: '아' });
  await expect(field).toHaveValue('민아');

  await field.press('Enter');
  await expect(page.getByTestId('settings-member').first()).toContainText('민아');
});
