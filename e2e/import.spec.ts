import type { Page } from '@playwright/test';
import { expect, test } from './support';

async function chooseFile(page: Page, name: string, lines: string[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('import-choose').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });
}

const FILES = [
  {
    locale: 'en-US',
    home_currency: 'USD',
    lines: ['Date,Payee,Amount', '03/04/2025,Deli,-8.50', '03/05/2025,Cinema,-12.00', '03/06/2025,Kiosk,n/a'],
    order: 'mdy',
    spent: '$20.50',
    apply: 'Import 2 entries',
  },
  {
    locale: 'ko-KR',
    home_currency: 'KRW',
    lines: [
      '거래일,가맹점명,금액,매입구분',
      '2025.03.04,국밥집,9000,승인',
      '2025.03.05,꽃집,30000,승인',
      '2025.03.06,서점,?,',
    ],
    spent: '₩39,000',
    apply: '2건 가져오기',
  },
  {
    locale: 'ja-JP',
    home_currency: 'JPY',
    lines: ['利用日,利用店名・商品名,利用金額', '2025/03/04,ﾏﾙﾔ,820', '2025/03/05,花屋,2000', '2025/03/06,書店,?'],
    spent: '¥2,820',
    apply: '2件を取り込む',
  },
] as const;

for (const file of FILES) {
  test(`a file goes from choice to undo in ${file.locale}`, async ({ backend, openPhone }) => {
    const owner = await backend.owner({ home_currency: file.home_currency });
    const { page } = await openPhone(owner, { locale: file.locale, path: '/settings' });
    await page.getByTestId('settings-import').click();
    await chooseFile(page, 'march.csv', [...file.lines]);
    if ('order' in file) {
      await expect(page.getByTestId('import-apply')).toBeDisabled();
      await page.getByTestId('import-answer').click();
      await page.getByTestId(`import-order-${file.order}`).click();
    }
    await expect(page.getByTestId('import-expenses')).toHaveText(file.spent);
    await page.getByTestId('import-unreadable').click();
    await expect(page.getByTestId('left-out-row')).toContainText('4');
    await page.getByTestId('sheet-close').click();
    expect(await owner.rows('transaction')).toEqual([]);

    await expect(page.getByTestId('import-apply')).toHaveText(file.apply);
    await page.getByTestId('import-apply').click();
    await expect(page.getByTestId('past-import')).toContainText('march.csv');
    expect((await owner.rows('transaction')).map((entry) => entry.occurred_on)).toEqual(['2025-03-04', '2025-03-05']);

    await page.getByTestId('import-undo').click();
    await page.getByTestId('dialog-confirm').click();
    await expect(page.getByTestId('past-import')).toHaveCount(0);
    expect(await owner.rows('transaction')).toEqual([]);
  });
}

test("a trip's statement check takes a file", async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const card = await owner.add('card', { name: 'Green', billing_day: 15 });
  const dates = { start_on: '2025-03-01', end_on: '2025-03-05' };
  const trip = await owner.add('trip', { name: 'Osaka', local_currency: 'JPY', ...dates });
  const onTrip = { trip_id: trip.id, trip_segment: 'on_trip', card_id: card.id, occurred_on: '2025-03-02' } as const;
  await owner.spend({ amount: '10000', currency: 'JPY', ...onTrip });
  const { page } = await openPhone(owner, { path: `/travel/trip/${trip.id}?segment=statement` });

  await page.getByTestId('statement-file').click();
  await chooseFile(page, 'card.csv', [
    '거래일,가맹점명,금액,거래통화,해외이용금액',
    '2025.03.03,HOTEL,92400,JPY,10000',
  ]);
  await expect(page.getByTestId('import-apply')).toHaveText('Fill in 1 billed amount');
  await page.getByTestId('import-apply').click();
  await expect(page.getByTestId('trip-total')).toHaveText('₩92,400');
  await expect(page.getByTestId('statement-checked')).toHaveCount(1);
});
