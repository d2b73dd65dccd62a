import { expect, test } from './support';
import { tap } from './support/entry-form';
import { repeats } from './support/repeats';

// The messages are invented, and each household has a card named after the company.
const CASES = [
  {
    locale: 'ko-KR',
    home: 'KRW',
    card: '삼성 생활비',
    text: '[Web발신]\n삼성5150승인 이*솔\n4,100원 일시불\n01/05 09:30 언덕빵집\n누적88,020원',
    entry: { amount: '4100', merchant: '언덕빵집', occurred_time: '09:30' },
    repeated: '이미 받은 문자예요',
  },
  {
    locale: 'ja-JP',
    home: 'JPY',
    card: '三井住友',
    text: 'ご利用カード：三井住友カード\n◇利用日：2026/01/05 18:02\n◇利用先：みなと書房\n◇利用取引：買物\n◇利用金額：1,650円',
    entry: { amount: '1650', merchant: 'みなと書房', occurred_time: '18:02' },
    repeated: '取り込み済みです',
  },
  {
    locale: 'en-US',
    home: 'USD',
    card: 'Chase',
    text: 'Chase Slate: You made a $6.10 transaction with MILL CAFE on Jan 5, 2026 at 8:40 PM ET.',
    entry: { amount: '6.10', merchant: 'MILL CAFE', occurred_time: '20:40' },
    repeated: 'Already received',
  },
] as const;

for (const { locale, home, card, text, entry, repeated } of repeats(CASES)) {
  test(`Add, Paste, Save records a purchase offline, and only once, in ${locale}`, async ({ backend, openPhone }) => {
    const { owner } = await backend.couple({ home_currency: home });
    const { id } = await owner.add('card', { name: card, billing_day: 15 });
    const phone = await openPhone(owner, { locale, permissions: ['clipboard-read', 'clipboard-write'] });
    const { page } = phone;
    await expect(page.getByTestId('home-expense')).toBeVisible();
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await phone.setOffline(true);

    await tap(page, 'home-add', 'entry-paste', 'paste-save');
    await expect(page.getByTestId('entry-form')).toHaveCount(0);
    await tap(page, 'home-add', 'entry-paste');
    await expect(page.getByText(repeated)).toBeVisible();
    await expect(page.getByTestId('paste-save')).toBeDisabled();

    await phone.setOffline(false);
    await expect.poll(() => owner.rows('transaction')).toMatchObject([{ ...entry, card_id: id }]);
  });
}
