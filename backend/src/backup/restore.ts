import { randomUUID } from 'node:crypto';
import { type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { sessions, signInLinks, users } from '../auth/auth.schema';
import { attempts } from '../common/attempts.schema';
import { OperatorError } from '../common/operator-error';
import { Secrets } from '../common/secrets';
import type { Settings } from '../config/settings';
import { type Db } from '../database/connection';
import { Database } from '../database/database';
import { installation } from '../database/installation.schema';
import { Keyring } from '../database/keyring';
import { InviteCodes } from '../households/invite-codes';
import { currentMembers, setConfirmed } from '../households/membership';
import { settleBatch } from '../ledger/holds';
import { ENTITY_TABLES, holds, ledgers } from '../ledger/ledger.schema';
import { runOnLedger } from '../ledger/open-ledger';
import { BACKED_UP } from './backed-up-tables';
import { readChunks } from './backup-file';
import { type Findings, inspect } from './inspection';

/** All or nothing: after a wrong key or a damaged file, the database is as it was. */
export const restoreBackup = (settings: Settings, file: string, { replace = false } = {}): Promise<Findings> =>
  Database.use(settings, { alone: true }, (database) =>
    database.transaction(async (tx) => {
      if (!replace && (await tx.$count(users)) > 0)
        throw new OperatorError('This database is not empty. To put the backup in its place, add --replace.');
      await tx.execute(
        sql`truncate ${sql.join([...BACKED_UP.values(), sessions, signInLinks, attempts], sql`, `)} cascade`,
      );
      const findings = await inspect(async (sink) => {
        for await (const chunk of readChunks(file, settings.masterKey)) {
          const table = BACKED_UP.get(chunk.table);
          if (!table) throw new OperatorError(`${file} needs a newer Family Ledger.`);
          await tx.execute(insertRecords(table, chunk.records));
          await sink(chunk);
        }
      }, settings.masterKey);
      await settleHolds(tx);
      await countRows(tx);
      await startEpoch(tx, await Keyring.open(tx, settings), findings);
      return findings;
    }),
  );

/** A column that was added after the backup was made takes its default. */
function insertRecords(table: PgTable, records: string): SQL {
  const [first = {}] = JSON.parse(records) as object[];
  const columns = sql.join(Object.keys(first).map(sql.identifier), sql`, `);
  return sql`insert into ${table} (${columns})
    select ${columns} from json_populate_recordset(null::${table}, ${records}::text::json)`;
}

/** A snapshot may have caught long work half-way. */
async function settleHolds(tx: Db): Promise<void> {
  for (const hold of await tx.select().from(holds)) while (!(await settleBatch(tx, hold)));
  await tx.execute(sql`set local synchronous_commit to default`);
}

async function countRows(tx: Db): Promise<void> {
  const counts = Object.values(ENTITY_TABLES).map(
    (table) => sql`(select count(*) from ${table} where household_id = ledgers.household_id)`,
  );
  await tx.update(ledgers).set({ rowCount: sql.join(counts, sql` + `) });
}

/** The backup may hold members and invite codes that were withdrawn since, so none of them is trusted. */
async function startEpoch(tx: Db, keyring: Keyring, { damaged }: Findings): Promise<void> {
  await tx.update(installation).set({ epoch: randomUUID() });
  await tx.update(ledgers).set({ inviteHash: null });
  const codes = new InviteCodes(new Secrets(keyring));
  for (const head of await tx.select().from(ledgers)) {
    // A household whose key is damaged stays shut, and does not keep the others from coming back.
    if (damaged.some(({ table, id }) => table === 'ledgers' && id === head.householdId)) continue;
    await runOnLedger(tx, keyring, head, async (ledger) => {
      if (await ledger.find('household', ledger.id)) await codes.replace(ledger);
      for (const member of await currentMembers(ledger))
        if (member.role !== 'owner') await setConfirmed(ledger, member, false);
    });
  }
}
