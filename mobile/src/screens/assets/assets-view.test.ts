import { viewFor } from './assets-view';

const accounts = [{ kind: 'savings' }, { kind: 'cash' }];
const view = (link) => viewFor(link, { accounts, snapshots: [] }, '2027-03');

test('the chart ends this month, or as many years back as brings the linked month into view', () => {
  expect(['2026-04', '2026-03', '2024-12'].map((month) => view({ month }).last)).toEqual([
    '2027-03',
    '2026-03',
    '2025-03',
  ]);
});

test.each(['2027-04', '2027-13', 'soon', undefined])('a link to the month %s shows this one', (month) => {
  expect(view({ month })).toMatchObject({ month: '2027-03', last: '2027-03' });
});

test('only a kind that has an account narrows the tab', () => {
  expect(['cash', 'investment', 'gold'].map((kind) => view({ kind }).kind)).toEqual(['cash', undefined, undefined]);
});
