import { isOtherHousehold } from '@family-ledger/core';
import type { Caller } from '../auth/caller';
import { ApiError } from '../common/api-error';

export const householdChanged = (message: string) => new ApiError(409, 'household_changed', message);

/** A device may still show a household that its user has left. Call this in the transaction that does the work. */
export function checkNamedHousehold({ namedHousehold }: Caller, actual: string | undefined): void {
  if (isOtherHousehold(namedHousehold, actual))
    throw householdChanged('You are in another household than the one named.');
}
