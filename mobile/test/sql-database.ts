import initSqlJs from 'sql.js';
import type { Database, SqlValue } from '@/services/store/database';

const sqlite = initSqlJs();

/** Real SQLite in memory, behind the calls that the app makes of expo-sqlite. */
export async function openSqlDatabase(
  file?: Uint8Array,
): Promise<Database & { file(): Uint8Array; closeAsync(): Promise<void> }> {
  const db = new (await sqlite).Database(file);
  return {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, params) => db.run(sql, params),
    async getFirstAsync<Row>(sql: string, params: SqlValue[]) {
      const statement = db.prepare(sql, params);
      try {
        return statement.step() ? (statement.getAsObject() as Row) : null;
      } finally {
        statement.free();
      }
    },
    async withTransactionAsync(task) {
      db.exec('BEGIN');
      try {
        await task();
        db.exec('COMMIT');
      } catch (error) {
        db.exec('ROLLBACK');
        throw error;
      }
    },
    file: () => db.export(),
    closeAsync: async () => db.close(),
  };
}
