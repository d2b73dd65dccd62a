import { addMonths, localDay, monthOf, purchaseRows } from '@family-ledger/core';
import { act, waitFor } from '@testing-library/react-native';
import { createFamily } from '@test/family';
import { renderLedgerHook } from '@test/render-signed-in';
import { queryClient } from '@/services/cache/query-client';
import { useLedgerLifecycle } from '@/stores/ledger-lifecycle';
import { useEntries, useEntry, useHasEntries, useLatestEntries, useMonthEntries, useTripEntries } from './entries';
import { useRemove, useSave } from './writes';

const today = localDay(new Date());
const month = monthOf(today);
const notes = (entries) => entries?.map((entry) => entry.note);
const asRows = (row) => [{ entity: 'transaction', row }];

test('a saved entry shows at once offline, and Undo takes it away', async () => {
  const { result, family } = await renderLedgerHook(() => ({
    entries: useMonthEntries(month),
    any: useHasEntries(),
    save: useSave(),
  }));
  await waitFor(() => expect(result.current).toMatchObject({ entries: [], any: false }));
  family.backend.offline = true;

  const undo = await act(() => result.current.save(asRows(family.buildEntry({ note: 'Lunch' }))));
  await waitFor(() => expect(result.current).toMatchObject({ entries: [{ note: 'Lunch' }], any: true }));
  await act(undo);
  await waitFor(() => expect(result.current).toMatchObject({ entries: [], any: false }));
});

test("a partner's entry is patched in, and the other entries and months keep their identity", async () => {
  const family = createFamily();
  family.putEntry({ note: 'Old', occurred_on: `${month}-01`, created_at: '2020-01-01T00:00:00.000Z' });
  family.putEntry({ note: 'Earlier', occurred_on: `${addMonths(month, -1)}-05` });
  const { result } = await renderLedgerHook(
    () => [useMonthEntries(month), useMonthEntries(addMonths(month, -1))],
    family,
  );
  await waitFor(() => expect(result.current.map(notes)).toEqual([['Old'], ['Earlier']]));
  const [[old], lastMonth] = result.current;

  family.putEntry({ note: 'New', member_id: family.partner.id });
  await waitFor(() => expect(notes(result.current[0])).toEqual(['New', 'Old']));
  expect(result.current[0][1]).toBe(old);
  expect(result.current[1]).toBe(lastMonth);
});

test('an entry moved to another date leaves one list and joins the other', async () => {
  const family = createFamily();
  const entry = family.putEntry({ note: 'Moved' });
  family.putEntry({ note: 'Stays', occurred_on: '2024-06-01' });
  const { result } = await renderLedgerHook(
    () => ({ lists: [useMonthEntries(month), useEntries({ month: '2024-05' }), useLatestEntries(1)], save: useSave() }),
    family,
  );
  await waitFor(() => expect(result.current.lists.map(notes)).toEqual([['Moved'], [], ['Moved']]));
  await act(() => result.current.save(asRows({ ...entry, occurred_on: '2024-05-31' })));
  await waitFor(() => expect(result.current.lists.map(notes)).toEqual([[], ['Moved'], ['Stays']]));
});

test('a search finds notes and category names across all time, however they are typed', async () => {
  const family = createFamily();
  family.putEntry({ note: 'ＣＡＦＥ 100%', occurred_on: '2023-02-01' });
  family.putEntry({ note: 'Latte', occurred_on: '2024-02-01', category_id: family.category('cafe').id });
  family.putEntry({ note: 'Bus' });
  const { result } = await renderLedgerHook(() => [useEntries({ text: 'cafe' }), useEntries({ text: '%' })], family);
  await waitFor(() => expect(result.current.map(notes)).toEqual([['Latte', 'ＣＡＦＥ 100%'], ['ＣＡＦＥ 100%']]));
});

test('a share comes with its purchase and every other share', async () => {
  const family = createFamily();
  const card = family.put('card', { name: 'Visa', billing_day: 15 });
  const entry = family.buildEntry({ amount: '100000', card_id: card.id });
  family.ledger.put(...purchaseRows(entry, 3, entry.updated_at));
  const { result } = await renderLedgerHook(() => useEntry(entry.id), family);
  await waitFor(() => expect(result.current?.shares.map(({ amount }) => amount)).toEqual(['33334', '33333', '33333']));
  expect(result.current.purchase.months).toBe(3);
});

test('the entries of a trip that was deleted offline are shown detached', async () => {
  const family = createFamily();
  const trip = family.put('trip', { name: 'Tokyo', start_on: today, end_on: today, local_currency: 'JPY' });
  family.putEntry({ trip_id: trip.id, trip_segment: 'on_trip' });
  const { result } = await renderLedgerHook(
    () => ({ ofTrip: useTripEntries(trip.id), ofMonth: useMonthEntries(month), remove: useRemove() }),
    family,
  );
  await waitFor(() => expect(result.current.ofTrip).toHaveLength(1));
  family.backend.offline = true;
  await act(() => result.current.remove([{ entity: 'trip', row: trip }]));
  await waitFor(() => expect(result.current).toMatchObject({ ofTrip: [], ofMonth: [{ trip_id: null }] }));
});

test('an idle poll redraws nothing', async () => {
  let draws = 0;
  const { result } = await renderLedgerHook(() => {
    draws++;
    return [useMonthEntries(month), useLatestEntries(3)];
  });
  await waitFor(() => expect(result.current).toEqual([[], []]));
  const before = draws;
  await act(() => useLedgerLifecycle.getState().ledger.loop.syncNow());
  expect(draws).toBe(before);
});

test('paging through years keeps only a few months in memory', async () => {
  const { result, rerender } = await renderLedgerHook((shown = month) => useMonthEntries(shown));
  for (let back = 1; back <= 24; back++) {
    rerender(addMonths(month, -back));
    await waitFor(() => expect(result.current).toEqual([]));
  }
  const cached = () => queryClient.getQueryCache().findAll({ queryKey: ['entries'] });
  const around = [-23, -24, -25, -26].map((step) => addMonths(month, step));
  await waitFor(() => expect(cached().map(({ queryKey }) => queryKey[2].month)).toEqual(around));
});
