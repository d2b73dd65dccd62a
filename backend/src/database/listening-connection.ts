import { Client, type ClientConfig } from 'pg';
import { type ChangeListener, CHANGES_CHANNEL, type OpenOptions } from './connection';
import { DatabaseInUse } from './database-in-use';

const RECONNECT_MS = 1000;
const IN_USE_LOCK = "hashtext('family-ledger in use')";

/** A process's one lasting connection to PostgreSQL. It hears of every write, and marks the database as in use. */
export class ListeningConnection {
  private client?: Client;
  private retry?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly config: ClientConfig,
    private readonly onChange: ChangeListener,
    private readonly options: OpenOptions,
  ) {}

  async open(): Promise<void> {
    const client = (this.client = new Client(this.config));
    client.on('error', () => undefined).on('notification', ({ payload }) => this.onChange(payload));
    await client.connect();
    const take = this.options.alone ? 'pg_try_advisory_lock' : 'pg_try_advisory_lock_shared';
    const { rows } = await client.query<{ taken: boolean }>(`select ${take}(${IN_USE_LOCK}) as taken`);
    if (!rows[0]?.taken) {
      throw new DatabaseInUse(
        this.options.alone
          ? 'Another process is using this database. Stop every backend first.'
          : 'A restore or a key rotation is using this database. Start again when it has finished.',
      );
    }
    await client.query(`listen ${CHANGES_CHANNEL}`);
    client.once('end', () => this.reopenSoon());
  }

  async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    await this.client?.end();
  }

  private reopenSoon(): void {
    if (!this.closed) this.retry = setTimeout(() => void this.reopen(), RECONNECT_MS);
  }

  private async reopen(): Promise<void> {
    try {
      await this.open();
      this.onChange();
    } catch {
      await this.client?.end();
      this.reopenSoon();
    }
  }
}
