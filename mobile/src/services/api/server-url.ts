import { readServerAddress } from '@family-ledger/core';

const builtFor: string = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3001';

/** Spelled as a link would, so that a link to this server is not taken for another's. */
export const serverUrl: string = readServerAddress(builtFor) ?? builtFor;
