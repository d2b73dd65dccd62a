import type { OnApplicationShutdown } from '@nestjs/common';
import type { Settings } from '../config/settings';
import type { ChangeListener, Connection, Db, OpenOptions } from './connection';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

type Location = Pick<Settings, 'databaseUrl' | 'dataDir'>;

export class Database implements OnApplicationShutdown {
  /** Passes row-level security: for sign-in, rates and upkeep. Ledger code goes through `MemberLedgers`. */
  readonly system: Db;

  private constructor(
    private readonly connection: Connection,
    private readonly listeners: ChangeListener[],
  ) {
    this.system = connection.db;
  }

  /** Opens and migrates PostgreSQL if the settings name one, and otherwise the embedded database. */
  static async open({ databaseUrl, dataDir }: Location, options: OpenOptions = {}): Promise<Database> {
    const listeners: ChangeListener[] = [];
    const onChange: ChangeListener = (householdId) => listeners.forEach((listener) => listener(householdId));
    const connection = databaseUrl
      ? await openPostgres(databaseUrl, onChange, options)
      : await openEmbedded(dataDir, onChange);
    return new Database(connection, listeners);
  }

  /** Opens the database for one job. */
  static async use<T>(location: Location, options: OpenOptions, job: (database: Database) => Promise<T>): Promise<T> {
    const database = await Database.open(location, options);
    return job(database).finally(() => database.close());
  }

  /** The embedded database has one connection: inside `work`, a query on `system` would wait for ever. */
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<T> {
    return this.connection.transaction(work);
  }

  onChange(listener: ChangeListener): void {
    this.listeners.push(listener);
  }

  close(): Promise<void> {
    return this.connection.close();
  }

  onApplicationShutdown(): Promise<void> {
    return this.close();
  }
}
