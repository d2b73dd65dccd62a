import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { type ClientConfig, Pool } from 'pg';
import { faultCode } from '../common/faults';
import { OperatorError } from '../common/operator-error';
import { type ChangeListener, type Connection, MIGRATIONS, type OpenOptions } from './connection';
import { ListeningConnection } from './listening-connection';
import { migrateWithCare } from './migrations';

const POOL_SIZE = 10;
const MIGRATION_LOCK = "hashtext('family-ledger migration')";

/** A PostgreSQL server, which any number of backends may share. */
export async function openPostgres(url: string, onChange: ChangeListener, options: OpenOptions): Promise<Connection> {
  const config: ClientConfig = {
    connectionString: url,
    application_name: 'family-ledger',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  };
  const listening = new ListeningConnection(config, onChange, options);
  const pool = new Pool({ ...config, max: POOL_SIZE });
  // A lost connection fails its query and is replaced. Unheard, the event would also end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  const close = async () => void (await Promise.all([listening.close(), pool.end()]));
  try {
    await listening.open();
    await migrateInTurn(pool, options);
  } catch (error) {
    await close();
    throw error instanceof OperatorError ? error : unusable(url, error);
  }
  return {
    db: drizzle(pool),
    // Given the pool itself, Drizzle never returns a connection whose BEGIN failed.
    async transaction(work) {
      const client = await pool.connect();
      return drizzle(client)
        .transaction(work)
        .finally(() => client.release());
    },
    close,
  };
}

async function migrateInTurn(pool: Pool, options: OpenOptions): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
    const db = drizzle(client);
    await migrateWithCare(db, options, () => migrate(db, MIGRATIONS));
  } finally {
    // Ending the connection frees its lock.
    client.release(true);
  }
}

const ADVICE: Record<string, string> = {
  '28000': 'It does not let this user in.',
  '28P01': 'It refused the password.',
  '3D000': 'It has no database of that name.',
  '42501': 'The user must own the database, and either have CREATEROLE or be a member of the role ledger_member.',
};

function unusable(url: string, error: unknown): OperatorError {
  const code = faultCode(error) ?? 'no answer';
  const advice = ADVICE[code] ?? 'Check that it is running.';
  return new OperatorError(`Cannot use PostgreSQL at ${new URL(url).host} (${code}). ${advice} Check DATABASE_URL.`, {
    cause: error,
  });
}
