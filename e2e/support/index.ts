import { test as base, expect } from '@playwright/test';
import { Backend } from './backend';
import type { BackendOptions } from './backend-process';
import type { Client } from './client';
import { Phone, type PhoneOptions } from './phone';

export { Backend, type Couple } from './backend';
export { PHONE, SMALL_PHONE, today } from './browser';
export { Client } from './client';
export { Phone, type PhoneOptions } from './phone';
export { dailyRates, ROUND_RATES } from './rates';
export { expect };

interface TestFixtures {
  /** Opens the app signed in as a client, or signed out on a backend. */
  openPhone(who: Client | Backend, options?: PhoneOptions): Promise<Phone>;
  /** A backend for this test alone: to stop it, or to give it other rates or settings. */
  startBackend(options?: BackendOptions): Promise<Backend>;
}

interface WorkerFixtures {
  /** Shared between tests, each of which makes its own households. */
  backend: Backend;
  /** Serves the sample household. It is shared, so tests only read it. */
  demo: Backend;
}

const SHARED = { scope: 'worker', timeout: 180_000 } as const;

async function share(options: BackendOptions, use: (backend: Backend) => Promise<void>): Promise<void> {
  const backend = await Backend.start(options);
  await use(backend);
  await backend.stop();
}

// Playwright reads a fixture's needs from its first parameter, which must be a destructuring pattern.
/* eslint-disable no-empty-pattern */
export const test = base.extend<TestFixtures, WorkerFixtures>({
  backend: [({}, use) => share({}, use), SHARED],
  demo: [({}, use) => share({ demoEntries: 1000 }, use), SHARED],

  startBackend: async ({}, use) => {
    const started: Backend[] = [];
    await use(async (options) => {
      const backend = await Backend.start(options);
      started.push(backend);
      return backend;
    });
    await Promise.all(started.map((backend) => backend.stop()));
  },

  openPhone: async ({ browser }, use) => {
    const phones: Phone[] = [];
    await use(async (who, options) => {
      const phone = await Phone.open(browser, who, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(phones.flatMap((phone) => phone.faults)).toEqual([]);
  },
});
