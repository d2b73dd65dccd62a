import type { Change } from '@family-ledger/core';
import type { Send } from '@/services/api/http';

/** A field that only one phone's release has. */
export const LATER_FIELD = 'from_a_later_release';

/** The phone that sends whole rows has never heard of these, and leaves them out. */
const isUnknownToOldPhone = (field: string): boolean =>
  [
    'versions',
    'merchant',
    'refund',
    'goal_is_limit',
    'typed_by',
    'personal',
    'settlement',
    'owed',
    'repaid_by',
    LATER_FIELD,
  ].includes(field);

/** A whole row never changes who spent an entry. */
export const isEditedByOldPhone = (field: string): boolean => field !== 'member_id' && !isUnknownToOldPhone(field);

function asWholeRows({ change_id, if_absent, rows }: Change) {
  const known = (row: object) =>
    Object.fromEntries(Object.entries(row).filter(([field]) => !isUnknownToOldPhone(field)));
  return { change_id, if_absent, rows: rows.map(({ entity, row }) => ({ entity, row: known(row) })) };
}

/** Makes a phone speak as release 1.0 does. */
export const sendingWholeRows =
  (send: Send): Send =>
  (request) =>
    send(
      request.url === '/changes' ? { ...request, data: { changes: request.data.changes.map(asWholeRows) } } : request,
    );
