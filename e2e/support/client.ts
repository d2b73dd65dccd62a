import { randomUUID } from 'node:crypto';
import {
  type Change,
  type ChangeResult,
  type DefaultCategoryKey,
  editStamp,
  type Entity,
  type EntityRow,
  type Household,
  isLive,
  MAX_CHANGES_PER_REQUEST,
  newRow,
  purchaseRows,
  type Rows,
  type SyncPage,
  type Tokens,
  type Transaction,
  type WritableEntity,
} from '@family-ledger/core';
import type { BackendProcess } from './backend-process';
import { type Answer, bodyOf, request } from './http';
import { seededRow } from './seeded-row';

/** What a client needs of the backend that it talks to. */
interface SignInServer extends BackendProcess {
  tokensFor(email: string): Promise<Tokens>;
  signIn(): Promise<Client>;
}

/** One user, talking to the API directly. */
export class Client {
  readonly userId: string;
  private readonly known = new Map<string, EntityRow>();
  private since?: string;

  constructor(
    readonly backend: SignInServer,
    readonly email: string,
    private tokens: Tokens,
  ) {
    this.userId = tokens.user_id;
  }

  async request<Body = unknown>(method: string, path: string, body?: unknown): Promise<Answer<Body>> {
    const { url } = this.backend;
    const send = () => request<Body>(url, method, path, body, this.tokens.access_token);
    const answer = await send();
    if (answer.status !== 401) return answer;
    const renewed = await request<Tokens>(url, 'POST', '/auth/refresh', { refresh_token: this.tokens.refresh_token });
    if (renewed.status !== 200) return answer;
    this.tokens = renewed.body;
    return send();
  }

  /** Like `request`, but gives the body and throws on a refusal. */
  async call<Body = unknown>(method: string, path: string, body?: unknown): Promise<Body> {
    return bodyOf(await this.request<Body>(method, path, body));
  }

  /** What a signed-in phone has stored. Phones on the sample household share a session, to stay within sign-in limits. */
  async phoneSession(): Promise<{ tokens: Tokens; householdId: string | null }> {
    const { household_id } = await this.call<{ household_id: string | null }>('GET', '/me');
    const shared = this.backend.options.demoEntries !== undefined;
    return { tokens: shared ? this.tokens : await this.backend.tokensFor(this.email), householdId: household_id };
  }

  /** The live rows that the backend has now. */
  async rows<E extends Entity>(entity: E): Promise<Rows[E][]> {
    for (let more = true; more;) {
      const page = await this.call<SyncPage>('GET', this.since ? `/sync?since=${this.since}` : '/sync');
      for (const item of page.changes) this.known.set(`${item.entity}/${item.row.id}`, item);
      [this.since, more] = [page.next_since, page.has_more];
    }
    return [...this.known.values()].flatMap((item) =>
      item.entity === entity && isLive(item.row) ? [item.row as Rows[E]] : [],
    );
  }

  async household(): Promise<Household> {
    const [household] = await this.rows('household');
    if (!household) throw new Error('This user has no household.');
    return household;
  }

  async categoryId(key: DefaultCategoryKey): Promise<string> {
    const category = (await this.rows('category')).find((row) => row.translation_key === key);
    if (!category) throw new Error(`The household has no default category "${key}".`);
    return category.id;
  }

  /** A new user who has joined this one's household. */
  async invite(display_name: string): Promise<Client> {
    const [member, { invite_code }] = await Promise.all([this.backend.signIn(), this.household()]);
    await member.call('POST', '/households/join', { invite_code, display_name });
    return member;
  }

  /** Sends changes, and throws unless every one is applied. Gives the rows as the backend stored them. */
  async push(changes: Pick<Change, 'rows' | 'if_absent'>[]): Promise<EntityRow[]> {
    const results: ChangeResult[] = [];
    for (let start = 0; start < changes.length; start += MAX_CHANGES_PER_REQUEST) {
      const batch = changes.slice(start, start + MAX_CHANGES_PER_REQUEST);
      const body = { changes: batch.map((change) => ({ change_id: randomUUID(), ...change })) };
      results.push(...(await this.call<{ results: ChangeResult[] }>('POST', '/changes', body)).results);
    }
    const refused = results.find(({ status }) => status !== 200);
    if (refused) throw new Error(`A change was refused: ${refused.status} ${refused.code}`);
    return results.flatMap(({ rows }) => rows);
  }

  /** A row that is ready to be sent. */
  async draft<E extends WritableEntity>(entity: E, fields: Partial<Rows[E]>): Promise<Rows[E]> {
    return seededRow(entity, fields, await this.household(), this.userId);
  }

  async add<E extends WritableEntity>(entity: E, fields: Partial<Rows[E]>): Promise<Rows[E]> {
    return this.save(entity, await this.draft(entity, fields));
  }

  /** Set `deleted_at` to delete. */
  edit<E extends WritableEntity>(entity: E, row: Rows[E], fields: Partial<Rows[E]>): Promise<Rows[E]> {
    return this.save(entity, newRow(entity, { ...row, updated_at: editStamp(Date.now(), row.updated_at), ...fields }));
  }

  /** Adds an entry, by default an expense of today in the home currency. Gives its first share. */
  async spend(fields: Partial<Transaction>, { months = 1 } = {}): Promise<Transaction> {
    const entry = await this.draft('transaction', fields);
    const stored = await this.push([{ rows: purchaseRows(entry, months, entry.updated_at) }]);
    return storedAs('transaction', entry.id, stored);
  }

  private async save<E extends WritableEntity>(entity: E, row: Rows[E]): Promise<Rows[E]> {
    return storedAs(entity, row.id, await this.push([{ rows: [{ entity, row } as EntityRow<WritableEntity>] }]));
  }
}

const storedAs = <E extends Entity>(entity: E, id: string, rows: EntityRow[]) =>
  rows.find((item) => item.entity === entity && item.row.id === id)?.row as Rows[E];
