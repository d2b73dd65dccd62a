import { keyOf, planEdit, planRestore, planUndo, purchaseOf } from '..';
import { later } from './stored-ledger';

let changes = 0;

/** What one member's phone holds of a `storedLedger` at this moment. Its edits stay with it until they are sent. */
export function offlineCopy(ledger, userId) {
  const current = new Map(ledger.items().map((item) => [keyOf(item), item]));
  const rowsOf = (entity) => [...current.values()].filter((item) => item.entity === entity).map(({ row }) => row);

  function queue(minute, plan, marks = {}) {
    const version = { change_id: `change ${changes++}`, by: userId, at: later(minute) };
    const before = new Map(current);
    const rows = plan(before, version);
    for (const { entity, row } of rows) current.set(keyOf({ entity, row }), { entity, row });
    const inverse = (now, undoing) => planUndo(rows, { before, current: now }, undoing);
    return {
      rows,
      send: (circumstances = {}) =>
        ledger.apply({ change_id: version.change_id, rows, ...marks }, { userId, ...circumstances }),
      undo: (at) => queue(at, inverse, { undo: true }),
    };
  }

  const get = (entity, id) => current.get(`${entity}/${id}`).row;
  const save = (minute, rows, marks?) => queue(minute, (now, version) => planEdit(rows, now, version), marks);
  return {
    save,
    edit: (minute, entity, { id }, fields, marks?) =>
      save(minute, [{ entity, row: { ...get(entity, id), ...fields } }], marks),
    restore: (minute, clash) => queue(minute, (now, version) => planRestore(clash, now, version)),
    purchase: () =>
      purchaseOf(
        rowsOf('transaction').filter(({ deleted_at }) => !deleted_at),
        rowsOf('installment').find(({ deleted_at }) => !deleted_at),
      ),
    pull: () => ledger.items().forEach((item) => current.set(keyOf(item), item)),
  };
}

export const clashesIn = (ledger) => ledger.items().flatMap(({ entity, row }) => (entity === 'clash' ? [row] : []));

/** Each pair of changes is tried in both orders of arrival. */
export const ORDERS = [
  ['in order', (first, second) => [first, second]],
  ['out of order', (first, second) => [second, first]],
];

export async function sendAll(made) {
  const outcomes = [];
  for (const change of made) outcomes.push(await change.send());
  return outcomes.map(({ code, status }) => code ?? status);
}
