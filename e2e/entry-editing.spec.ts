import { dailyRates, expect, ROUND_RATES, test, type Client } from './support';
import { keyIn, pickOption, tap, writeNote } from './support/entry-form';

const ON_LEDGER = { path: '/ledger', now: '2026-11-20T12:00:00+09:00' };
const TODAY = { occurred_on: '2026-11-20' };
const YEN = { ...TODAY, amount: '1000', currency: 'JPY' } as const;

const amounts = (client: Client) => async () =>
  (await client.rows('transaction')).map((row) => `${row.occurred_on} ${row.amount}`).sort();

async function buySofa(owner: Client) {
  const card = await owner.add('card', { name: 'Blue', billing_day: 15 });
  return owner.spend({ amount: '90000', occurred_on: '2026-10-20', card_id: card.id, note: 'Sofa' }, { months: 3 });
}

test('an edit keeps who spent and the rate, and a new date only offers its own', async ({
  startBackend,
  openPhone,
}) => {
  const cheaperYen = { asOf: '2026-11-19', rates: { ...ROUND_RATES, JPY: 200 } };
  const backend = await startBackend({ rates: [cheaperYen, ...dailyRates(ROUND_RATES, '2026-11-20')] });
  const { owner, partner } = await backend.couple();
  await partner.spend(YEN);
  const { page } = await openPhone(owner, ON_LEDGER);
  const homeAmount = page.getByTestId('entry-home-amount');

  await tap(page, 'ledger-row');
  await expect(page.getByTestId('entry-made-by')).toContainText('Jun');
  await keyIn(page, '2000');
  await tap(page, 'entry-date');
  await page.getByRole('button', { name: 'Yesterday' }).click();
  await expect(page.getByTestId('entry-reprice')).toHaveText(/Use the rate of Nov 19/);
  await expect(homeAmount).toHaveText('₩18,125');
  await tap(page, 'entry-reprice');
  await expect(homeAmount).toHaveText('₩14,500');
  await tap(page, 'entry-save');

  await expect
    .poll(() => owner.rows('transaction'))
    .toMatchObject([{ member_id: partner.userId, home_amount: '14500', occurred_on: '2026-11-19' }]);
});

test('any share opens its purchase, which splits again', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  await buySofa(owner);
  const { page } = await openPhone(owner, ON_LEDGER);
  await tap(page, 'ledger-row');
  await expect(page.getByTestId('entry-amount')).toHaveText('₩90,000');
  await tap(page, 'entry-months', 'number-2', 'installments-done', 'entry-save');
  await expect(page.getByTestId('ledger-row')).toHaveText([/2\/2.*₩45,000/]);
  await expect.poll(amounts(owner)).toEqual(['2026-10-20 45000', '2026-11-20 45000']);
});

test('deleting installments asks for all or only future ones, and can be undone', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  await buySofa(owner);
  const { page } = await openPhone(owner, ON_LEDGER);

  await tap(page, 'ledger-row', 'entry-delete', 'delete-all');
  await expect(page.getByTestId('ledger-row')).toHaveCount(0);
  await tap(page, 'toast-action');
  await tap(page, 'ledger-row', 'entry-delete', 'dialog-cancel', 'entry-delete', 'delete-future');
  await expect.poll(amounts(owner)).toEqual(['2026-10-20 30000', '2026-11-20 30000']);
});

test('a partner’s change while the form is open is kept beside the member’s own', async ({ backend, openPhone }) => {
  const { owner, partner } = await backend.couple();
  const entry = await owner.spend({ ...TODAY, amount: '5000' });
  const { page } = await openPhone(owner, ON_LEDGER);
  await tap(page, 'ledger-row');
  await keyIn(page, '6000');
  await partner.edit('transaction', entry, { note: 'Taxi' });
  await expect(page.getByTestId('entry-notice')).toContainText('just changed');
  await tap(page, 'entry-save');
  await expect.poll(() => owner.rows('transaction')).toMatchObject([{ amount: '6000', note: 'Taxi' }]);
});

test('an entry that the partner deletes while it is open can be saved back', async ({ backend, openPhone }) => {
  const { owner, partner } = await backend.couple();
  const entry = await owner.spend({ ...TODAY, amount: '5000' });
  const { page } = await openPhone(owner, ON_LEDGER);
  await tap(page, 'ledger-row');
  await writeNote(page, 'Flowers');
  await partner.edit('transaction', entry, { deleted_at: new Date().toISOString() });
  await expect(page.getByTestId('entry-notice')).toContainText('just deleted');
  await tap(page, 'entry-save');
  await expect(page.getByTestId('ledger-row')).toHaveText([/Flowers/]);
  await expect.poll(() => owner.rows('transaction')).toMatchObject([{ id: entry.id, note: 'Flowers' }]);
});

test('a closed trip takes a new entry only under Card statements', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const trip = await owner.add('trip', {
    name: 'Tokyo',
    start_on: '2026-10-01',
    end_on: '2026-10-05',
    local_currency: 'JPY',
  });
  const { page } = await openPhone(owner, { ...ON_LEDGER, path: `/entry?tripId=${trip.id}&segment=lodging` });
  await keyIn(page, '4500');
  await expect(page.getByTestId('entry-save')).toHaveText(/This trip has ended/);
  await tap(page, 'entry-segment');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
  await tap(page, 'segment-statement', 'entry-save');
  await expect.poll(() => owner.rows('transaction')).toMatchObject([{ trip_id: trip.id, trip_segment: 'statement' }]);

  await tap(page, 'tab-ledger', 'ledger-row');
  await pickOption(page, 'entry-trip', 'No trip');
  await tap(page, 'entry-save');
  await expect.poll(() => owner.rows('transaction')).toMatchObject([{ trip_id: null, trip_segment: null }]);
});

test('approximate amounts are updated together, and only when asked', async ({ startBackend, openPhone }) => {
  const backend = await startBackend({ rates: [{ asOf: '2026-10-01', rates: { ...ROUND_RATES, JPY: 200 } }] });
  const owner = await backend.owner();
  await owner.spend(YEN);
  await owner.spend({ ...YEN, amount: '2000' });
  await backend.loadRates(...dailyRates(ROUND_RATES, '2026-11-20'));
  const { page } = await openPhone(owner, ON_LEDGER);

  await expect(page.getByTestId('rates-offer')).toContainText('Difference +₩5,438');
  await expect(page.getByTestId('ledger-row')).toHaveText([/≈ ₩14,500/, /≈ ₩7,250/]);
  await tap(page, 'rates-review', 'rates-update');
  await expect(page.getByTestId('ledger-expense')).toHaveText('₩27,188');
  await expect(page.getByTestId('rates-offer')).toHaveCount(0);
});

test('a statement charge that is already logged is matched, not counted twice', async ({ backend, openPhone }) => {
  const owner = await backend.owner();
  const card = await owner.add('card', { name: 'Blue', billing_day: 15 });
  const trip = await owner.add('trip', {
    name: 'Tokyo',
    start_on: '2026-11-01',
    end_on: '2026-11-05',
    local_currency: 'JPY',
  });
  await owner.spend({ ...YEN, amount: '10000', card_id: card.id, trip_id: trip.id, trip_segment: 'on_trip' });
  const { page } = await openPhone(owner, { ...ON_LEDGER, path: '/entry' });
  await keyIn(page, '92400');
  await pickOption(page, 'entry-trip', 'Tokyo');
  await pickOption(page, 'entry-card', 'Blue');
  await tap(page, 'entry-save', 'match-accept');
  await expect.poll(() => owner.rows('transaction')).toMatchObject([{ home_amount: '92400', statement_checked: true }]);
});
