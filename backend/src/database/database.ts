import type { OnApplicationShutdown } from '@nestjs/common';
import { backUpBeforeMigration } from '../backup/before-migration';
import { OperatorError } from '../common/operator-error';
import type { Location, Settings } from '../config/settings';
import type { ChangeListener, Connection, Db, OpenOptions } from './connection';
import { DatabaseInUse } from './database-in-use';
import { hasEmbedded, openEmbedded } from './embedded';
import { hasBeenServed } from './migrations';
import { openPostgres } from './postgres';
import { withPatience } from './try-later';

export function noDatabaseAt({ databaseUrl, dataDir }: Location): OperatorError {
  const place = databaseUrl ? `at ${new URL(databaseUrl).host}${new URL(databaseUrl).pathname}` : `in ${dataDir}`;
  return new OperatorError(
    `There is no database of Family Ledger ${place}. Check DATA_DIR or DATABASE_URL, or start the server first.`,
  );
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

  /** Opens PostgreSQL if the settings name one, and otherwise the embedded database. A migration follows a backup. */
  static async open(settings: Settings | Location, given: OpenOptions = {}): Promise<Database> {
    const { databaseUrl, dataDir } = settings;
    const beforeMigration = 'masterKey' in settings ? (db: Db) => backUpBeforeMigration(db, settings) : undefined;
    const options = { beforeMigration, ...given };
    const listeners: ChangeListener[] = [];
    const onChange: ChangeListener = (householdId) => listeners.forEach((listener) => listener(householdId));
    const connection = databaseUrl
      ? await openPostgres(databaseUrl, onChange, options)
      : await openEmbedded(dataDir, onChange, options);
    return new Database(connection, listeners);
  }

  /** Opens the database for one job. */
  static async use<T>(location: Location, options: OpenOptions, job: (database: Database) => Promise<T>): Promise<T> {
    const database = await Database.open(location, options);
    try {
      return await job(database);
    } finally {
      await database.close();
    }
  }

  /** It creates and migrates nothing. */
  static async hasBeenServed(location: Location): Promise<boolean> {
    if (!location.databaseUrl && !hasEmbedded(location.dataDir)) return false;
    try {
      return await Database.use(location, { unmigrated: true }, ({ system }) => hasBeenServed(system));
    } catch (error) {
      if (error instanceof DatabaseInUse) return true;
      throw error;
    }
  }

  /** Refuses a database that no server has used, where a mistyped setting would seem to have worked. */
  static async checkServed(location: Location): Promise<void> {
    if (!(await Database.hasBeenServed(location))) throw noDatabaseAt(location);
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
