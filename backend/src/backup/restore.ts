import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { sessions, signInLinks, users } from '../auth/auth.schema';
import { attempts } from '../common/attempts.schema';
import { OperatorError } from '../common/operator-error';
import { Secrets } from '../common/secrets';
import type { Settings } from '../config/settings';
import { type Db, insertJson } from '../database/connection';
import { Database } from '../database/database';
import { installation } from '../database/installation.schema';
import { Keyring } from '../database/keyring';
import { InviteCodes } from '../households/invite-codes';
import { currentMembers, setConfirmed } from '../households/membership';
import { ledgers } from '../ledger/ledger.schema';
import { runOnLedger } from '../ledger/open-ledger';
import { BACKED_UP, type Contents, contentsOf } from './backed-up-tables';
import { readChunks } from './backup-file';

/** All or nothing: after a wrong key or a damaged file, the database is as it was. */
export const restoreBackup = (settings: Settings, file: string, { replace = false } = {}): Promise<Contents> =>
  Database.use(settings, { alone: true }, (database) =>
    database.transaction(async (tx) => {
      if (!replace && (await tx.$count(users)) > 0)
        throw new OperatorError('This database is not empty. To put the backup in its place, add --replace.');
      await tx.execute(sql`truncate ${sql.join([...BACKED_UP.values(), sessions, signInLinks, attempts], sql`, `)}`);
      for await (const { table: name, records } of readChunks(file, settings.masterKey)) {
        const table = BACKED_UP.get(name);
        if (!table) throw new OperatorError(`${file} needs a newer Family Ledger.`);
        await tx.execute(insertJson(table, records));
      }
      await startEpoch(tx, await Keyring.open(tx, settings));
      return contentsOf(tx);
    }),
  );

/** The backup may hold members and invite codes that were withdrawn since, so none of them is trusted. */
async function startEpoch(tx: Db, keyring: Keyring): Promise<void> {
  await tx.update(installation).set({ epoch: randomUUID() });
  const codes = new InviteCodes(new Secrets(keyring));
  for (const head of await tx.select().from(ledgers)) {
    await runOnLedger(tx, keyring, head, async (ledger) => {
      await codes.replace(ledger);
      for (const member of await currentMembers(ledger))
        if (member.role !== 'owner') await setConfirmed(ledger, member, false);
    });
  }
}
