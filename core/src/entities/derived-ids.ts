import { v5 } from 'uuid';
import type { Day, Month } from '../calendar/days';

// These ids are stored on every phone and backend: changing the namespace or a key's spelling would make twins.
const NAMESPACE = '6f0c5a52-8d1b-4c7e-9a44-2b7d3e91f6a8';
const derive = (...key: (string | number)[]): string => v5(key.join('/'), NAMESPACE);

export const isDerivedId = (id: string): boolean => id[14] === '5';

export const budgetId = (categoryId: string, month: Month): string => derive('budget', categoryId, month);

export const snapshotId = (accountId: string, day: Day): string => derive('snapshot', accountId, day);

export const typedRateId = (currency: string, home: string, day: Day): string => derive('rate', currency, home, day);

export const recurringEntryId = (ruleId: string, month: Month): string => derive('recurring', ruleId, month);

export const cashEntryId = (...key: string[]): string => derive('cash', ...key);

/** `scope` is a trip's id or a month, and `pair` the two members' ids in order. */
export const settlementId = (scope: string, pair: string[], round: number): string =>
  derive('settlement', scope, ...pair, round);

export const repaymentId = (purchaseId: string, friend: string, round: number): string =>
  derive('repayment', purchaseId, JSON.stringify(friend), round);

export const clashId = ({ by, change_id }: { by: string; change_id: string }, rowId: string, loser: string): string =>
  derive('clash', by, JSON.stringify(change_id), rowId, loser);

/** The first share has the purchase's own id, so splitting an entry and editing it unsplit meet on one row. */
export const shareId = (purchaseId: string, number: number): string =>
  number === 1 ? purchaseId : derive('share', purchaseId, number);
