import { mergeChange } from '..';
import { HOUSEHOLD, NOW, OWNER, PARTNER, SPEC_RATES } from './rows';

/** A household in memory that takes changes through the merge rule. */
export function storedLedger(given = {}) {
  const items = new Map();
  const put = (entity, row) => items.set(`${entity}/${row.id}`, { entity, row });
  const rows = (entity) => [...items.values()].filter((item) => item.entity === entity).map(({ row }) => row);
  const get = (entity, id) => items.get(`${entity}/${id}`)?.row;
  const household = { id: HOUSEHOLD, owner_id: OWNER, home_currency: 'KRW' };
  for (const id of [OWNER, PARTNER]) put('member', { id, deleted_at: null });
  for (const [entity, row] of Object.entries(given)) put(entity, row);

  async function apply(change, circumstances = {}) {
    const outcome = await mergeChange(JSON.parse(JSON.stringify(change)), {
      household,
      userId: OWNER,
      now: '2027-03-20T18:00:00.000Z',
      rates: SPEC_RATES,
      find: async (entity, id) => get(entity, id),
      sharesOf: async (id) => rows('transaction').filter((row) => row.installment_id === id),
      entriesOfTrip: async (id) => rows('transaction').filter((row) => row.trip_id === id),
      balancesOf: async (id) => rows('asset_snapshot').filter((row) => row.account_id === id),
      ...circumstances,
    });
    for (const { entity, row } of outcome.writes) put(entity, row);
    return outcome;
  }

  return {
    household,
    put,
    get,
    apply,
    items: () => [...items.values()],
    live: () => rows('transaction').filter((row) => row.deleted_at === null),
    save: (entity, row, circumstances) => apply({ rows: [{ entity, row }] }, circumstances),
  };
}

export const later = (minutes) => new Date(Date.parse(NOW) + minutes * 60_000).toISOString();
