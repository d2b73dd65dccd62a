import { expect, test } from '../support';

test('check 12: a user from another household gets no row for a known transaction id', async ({
  backend,
  openPhone,
}) => {
  const owner = await backend.owner();
  const stranger = await backend.owner();
  const { id } = await owner.spend({ amount: '12000', note: 'Private' });
  expect(await owner.request('GET', `/transactions/${id}`)).toMatchObject({ status: 200, body: { note: 'Private' } });

  const answer = await stranger.request('GET', `/transactions/${id}`);
  expect(answer).toEqual({ status: 404, body: { status: 404, code: 'not_found', message: expect.any(String) } });
  expect(await stranger.rows('transaction')).toEqual([]);

  const { page } = await openPhone(stranger, { path: `/entry/${id}` });
  await expect(page.getByText('That no longer exists.')).toBeVisible();
  await expect(page.getByText(/Private|12,000/)).toHaveCount(0);
});
