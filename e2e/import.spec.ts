import { readFile } from 'node:fs/promises';
import { flowOf, groupBy, type ImportPreview, monthOf, type PastImport } from '@family-ledger/core';
import type { Page } from '@playwright/test';
import { type Client, expect, test } from './support';
import { repeats } from './support/repeats';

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

for (const file of repeats(FILES)) {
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

test('a missing column is warned of, and undoing asks again once an entry was edited', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner();
  const { page } = await openPhone(owner, { path: '/settings' });
  await page.getByTestId('settings-import').click();
  await chooseFile(page, 'card.csv', ['거래일,가맹점명,금액', '2025.03.04,국밥집,9000']);
  await expect(page.getByTestId('import-gaps')).toContainText('Canceled purchases may count as spending.');
  await page.getByTestId('import-apply').click();
  await expect(page.getByTestId('past-import')).toBeVisible();
  const updated_at = new Date().toISOString();
  const edits = (await owner.rows('transaction')).map((entry) => ({ ...entry, note: 'With Jun', updated_at }));
  await owner.push(edits.map((row) => ({ rows: [{ entity: 'transaction', row }] })));

  async function undoAnswering(answer: string) {
    await page.getByTestId('import-undo').click();
    await page.getByTestId('dialog-confirm').click();
    await expect(page.getByText('Some entries were edited since')).toBeVisible();
    await page.getByTestId(answer).click();
  }
  await undoAnswering('dialog-cancel');
  expect(await owner.rows('transaction')).toMatchObject([{ note: 'With Jun' }]);
  await undoAnswering('dialog-confirm');
  await expect(page.getByTestId('past-import')).toHaveCount(0);
  expect(await owner.rows('transaction')).toEqual([]);
});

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

async function flowByMonth(member: Client) {
  const months = groupBy(await member.rows('transaction'), (entry) => monthOf(entry.occurred_on));
  return new Map([...months].map(([month, entries]) => [month, flowOf(entries, 'KRW')]));
}

test('our export, imported into an empty household, gives the same totals for every month', async ({
  demo,
  backend,
  openPhone,
}) => {
  const { owner } = await demo.sampleCouple();
  const { page } = await openPhone(owner, { locale: 'ja-JP', path: '/settings' });
  for (const format of ['settings-export', 'settings-export-xlsx']) {
    const download = page.waitForEvent('download');
    await page.getByTestId(format).click();
    const file = await readFile(await (await download).path());
    const newcomer = await backend.owner();
    const { id } = await newcomer.call<ImportPreview>('POST', '/imports', file);
    const done = await newcomer.call<PastImport>('POST', `/imports/${id}/apply`, {});
    expect(done).toMatchObject({ source: 'family_ledger', added: (await owner.rows('transaction')).length });
    expect(await flowByMonth(newcomer)).toEqual(await flowByMonth(owner));
    expect(await newcomer.rows('installment')).toHaveLength((await owner.rows('installment')).length);
  }
});
