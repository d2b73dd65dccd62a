import { type EntityRow, toTimestamp, tripStatus } from '@family-ledger/core';

/** A trip's status is not stored. Answers carry it as of today in UTC; phones work it out for their own day. */
export function withTripStatus(item: EntityRow): EntityRow {
  if (item.entity !== 'trip') return item;
  const row = { ...item.row, status: tripStatus(item.row, toTimestamp(Date.now()).slice(0, 10)) };
  return { entity: 'trip', row };
}
