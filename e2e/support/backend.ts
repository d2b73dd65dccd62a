import { randomUUID } from 'node:crypto';
import type { NewHousehold, Tokens } from '@family-ledger/core';
import { freePort } from '../../backend/src/common/testing/loopback';
import { type BackendOptions, BackendProcess } from './backend-process';
import { Client } from './client';
import { call } from './http';

export interface Couple {
  owner: Client;
  partner: Client;
}

const newEmail = () => `${randomUUID()}@example.com`;

/** A running backend, and the people who use it. */
export class Backend extends BackendProcess {
  private sample?: Promise<Couple>;

  static async start(options: BackendOptions = {}): Promise<Backend> {
    const backend = new Backend(await freePort(), options);
    try {
      await backend.start();
    } catch (error) {
      await backend.stop();
      throw error;
    }
    return backend;
  }

  /** The link that the backend prints when this address asks for one during `ask`. */
  async linkPrintedFor(email: string, ask: () => Promise<unknown>): Promise<string> {
    const from = this.output.length;
    await ask();
    return this.printed(`Sign-in link for ${email}:`, from);
  }

  signInLink(email = newEmail()): Promise<string> {
    return this.linkPrintedFor(email, () => call(this.url, 'POST', '/auth/magic-link', { email, language: 'en' }));
  }

  async tokensFor(email: string): Promise<Tokens> {
    const token = new URL(await this.signInLink(email)).hash.replace('#token=', '');
    return call<Tokens>(this.url, 'POST', '/auth/magic-link/verify', { token });
  }

  /** By default a new user, who has no household. */
  async signIn(email = newEmail()): Promise<Client> {
    return new Client(this, email, await this.tokensFor(email));
  }

  async owner(household: Partial<NewHousehold> = {}): Promise<Client> {
    const owner = await this.signIn();
    await owner.call('POST', '/households', {
      name: 'Our home',
      home_currency: 'KRW',
      display_name: 'Mina',
      ...household,
    });
    return owner;
  }

  async couple(household: Partial<NewHousehold> = {}): Promise<Couple> {
    const owner = await this.owner(household);
    return { owner, partner: await owner.invite('Jun') };
  }

  /** The members of the sample household, on a backend started with `demoEntries`. */
  sampleCouple(): Promise<Couple> {
    return (this.sample ??= this.signInSample());
  }

  private async signInSample(): Promise<Couple> {
    const [owner, partner] = Array.from(this.output.matchAll(/^Sign-in link for (\S+):/gm), ([, email]) => email);
    if (!owner || !partner) throw new Error('This backend serves no sample household.');
    return { owner: await this.signIn(owner), partner: await this.signIn(partner) };
  }
}
