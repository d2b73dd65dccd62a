import type { Tokens } from '@family-ledger/core';
import type { Backend } from '../../../e2e/support';
import { createHttp, type Send, sendThrough } from '@/services/api/http';
import { createFamily, SPEC_RATES } from '../family';
import { sendToFake } from '../test-phone';

/** A backend with a new household, and the addresses of its three members, the owner's first. */
export interface Server {
  send: Send;
  emails: string[];
  tokensFor(email: string): Promise<Tokens>;
}

export async function realServer(backend: Backend): Promise<Server> {
  const { owner, partner } = await backend.couple();
  const third = await owner.invite('Old phone');
  return {
    send: sendThrough(createHttp(backend.url)),
    emails: [owner, partner, third].map(({ email }) => email),
    tokensFor: (email) => backend.tokensFor(email),
  };
}

/** It merges with the same code as the real one, and is several times as quick. */
export function fakeServer(): Server {
  const { backend, household, me, partner } = createFamily();
  const third = backend.accounts.userOf('old-phone@example.com');
  backend.households.join(third, { invite_code: household.invite_code, display_name: 'Old phone' });
  backend.setRates(SPEC_RATES);
  return {
    send: sendToFake(backend),
    emails: [me, partner, third].map(({ email }) => email),
    tokensFor: async (email) => backend.accounts.issue(backend.accounts.userOf(email).id),
  };
}
