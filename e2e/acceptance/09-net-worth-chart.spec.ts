import { expect, test } from '../support';

const MONTHS = ['2026-01', '2026-02', '2026-03'];

for (const [locale, figures] of [
  ['en-US', ['1.0M', '1.0M', '1.5M']],
  ['ko-KR', ['100만', '100만', '150만']],
  ['ja-JP', ['100万', '100万', '150万']],
] as const) {
  test(`check 9: January's balance holds through February until March's, ${locale}`, async ({ backend, openPhone }) => {
    const owner = await backend.owner({ home_currency: 'KRW' });
    const { id: account_id } = await owner.add('asset_account', { name: 'Savings', kind: 'savings' });
    await owner.add('asset_snapshot', { account_id, as_of: '2026-01-15', balance: '1000000' });
    await owner.add('asset_snapshot', { account_id, as_of: '2026-03-10', balance: '1500000' });
    const { page } = await openPhone(owner, { locale, now: '2026-03-20T12:00:00+09:00' });
    await page.getByTestId('tab-assets').click();

    await expect(page.getByTestId(new RegExp(`^assets-month-(${MONTHS.join('|')})$`))).toHaveText([...figures]);
    await expect(page.getByTestId('assets-month-2025-12')).toHaveText('0');

    const chart = page.getByTestId('assets-chart');
    const width = (await chart.boundingBox())?.width ?? 0;
    for (const [index, worth] of ['₩1,000,000', '₩1,000,000', '₩1,500,000'].entries()) {
      await chart.click({ position: { x: (width * (index + 9.5)) / 12, y: 50 } });
      await expect(chart).toHaveAttribute('aria-valuenow', String(index + 9));
      await expect(page.getByTestId('assets-total')).toHaveText(worth);
    }
  });
}
