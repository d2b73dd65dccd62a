import { expect, test } from '../support';
import { everShown, recordText } from '../support/shown-text';

test('check 11: a Japanese device shows Japanese from the first launch', async ({ backend, openPhone }) => {
  const { page } = await openPhone(backend, { locale: 'ja-JP', prepare: recordText });

  await expect(page.getByTestId('sign-in-send')).toHaveText('ログインリンクを受け取る');
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  await expect(page).toHaveTitle('家族の家計簿');
  expect(await everShown(page)).not.toMatch(/[A-Za-z가-힣]/);
});
