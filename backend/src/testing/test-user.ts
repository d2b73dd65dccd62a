import { randomUUID } from 'node:crypto';
import { editStamp } from '@family-ledger/core';

export const change = (...rows) => ({ change_id: randomUUID(), rows });

/** Someone who talks to a backend over HTTP. Without tokens, they are not signed in. */
export class TestUser {
  readonly id: string;

  constructor(
    private readonly backend: { url: string },
    readonly tokens?,
    readonly email?: string,
  ) {
    this.id = tokens?.user_id;
  }

  /** The same session, at another backend. */
  at(backend) {
    return new TestUser(backend, this.tokens, this.email);
  }

  /** A string body is sent as it is. */
  async request(method, path, body?, headers = {}) {
    const response = await fetch(this.backend.url + path, {
      method,
      body: typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        ...(this.tokens && { authorization: `Bearer ${this.tokens.access_token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson ? JSON.parse(text) : text, headers: response.headers };
  }

  /** The body of an answer that must be a success. */
  async call(method, path, body?) {
    const answer = await this.request(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  /** An answer's status and error code, such as "403 owner_only". */
  async outcome(method, path, body?) {
    const answer = await this.request(method, path, body);
    return `${answer.status} ${answer.body.code ?? ''}`.trim();
  }

  createHousehold(fields = {}) {
    return this.call('POST', '/households', { name: 'Home', home_currency: 'KRW', display_name: 'Mina', ...fields });
  }

  join({ invite_code }, display_name = 'Jun') {
    return this.call('POST', '/households/join', { invite_code, display_name });
  }

  /** Every page after `since`, as one. */
  async pull(since = '') {
    const page = await this.call('GET', `/sync?since=${since}`);
    if (!page.has_more) return page;
    const rest = await this.pull(page.next_since);
    return { ...rest, changes: [...page.changes, ...rest.changes] };
  }

  /** An entity's rows, tombstones included. */
  async rows(entity, since?) {
    return (await this.pull(since)).changes.filter((item) => item.entity === entity).map((item) => item.row);
  }

  async push(...changes) {
    return (await this.call('POST', '/changes', { changes })).results;
  }

  /** Sends one change, which must be accepted, and gives its first row as stored. */
  async save(...items) {
    const [result] = await this.push(change(...items));
    if (result.status !== 200) throw new Error(`The change was refused: ${result.code}`);
    return result.rows.find(({ entity, row }) => entity === items[0].entity && row.id === items[0].row.id);
  }

  edit(item, fields) {
    return this.save(edited(item, fields));
  }
}

export const edited = ({ entity, row }, fields) => ({
  entity,
  row: { ...row, updated_at: editStamp(Date.now(), row.updated_at), ...fields },
});
