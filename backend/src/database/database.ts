import type { OnApplicationShutdown } from '@nestjs/common';
import { OperatorError } from '../common/operator-error';
import type { Settings } from '../config/settings';
import type { ChangeListener, Connection, Db, OpenOptions } from './connection';
import { hasEmbedded, openEmbedded } from './embedded';
import { installation } from './installation.schema';
import { openPostgres } from './postgres';
import { withPatience } from './try-later';

type Location = Pick<Settings, 'databaseUrl' | 'dataDir'>;

interface JobOptions extends OpenOptions {
  /** Refuses a database that no server has used, where a mistyped setting would seem to have worked. */
  existing?: boolean;
}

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
  static async use<T>(location: Location, options: JobOptions, job: (database: Database) => Promise<T>): Promise<T> {
    const { databaseUrl, dataDir } = location;
    const place = databaseUrl ? `at ${new URL(databaseUrl).host}${new URL(databaseUrl).pathname}` : `in ${dataDir}`;
    const missing = new OperatorError(
      `There is no database of Family Ledger ${place}. Check DATA_DIR or DATABASE_URL.`,
    );
    if (options.existing && !databaseUrl && !hasEmbedded(dataDir)) throw missing;
    const database = await Database.open(location, options);
    try {
      if (options.existing && (await database.system.$count(installation)) === 0) throw missing;
      return await job(database);
    } finally {
      await database.close();
    }
  }

  /**
   * The embedded database has one connection: inside `work`, a query on `system` would wait for ever.
   * `work` starts again when it meets a household that long work holds.
   */
  transaction<T>(work: (tx: Db) => Promise<T>): Promise<T> {
    return withPatience(() => this.connection.transaction(work));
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
