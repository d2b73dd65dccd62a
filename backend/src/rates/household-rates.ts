import type { RateBook } from '@family-ledger/core';
import type { Ledger } from '../ledger/ledger';

/** The published rates, with those that this household's members have typed. */
export const householdRates = async (ledger: Ledger, published: RateBook): Promise<RateBook> =>
  published.withTyped(await ledger.all('typed_rate'));
