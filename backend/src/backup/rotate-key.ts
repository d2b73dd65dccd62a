import { eq } from 'drizzle-orm';
import type { Settings } from '../config/settings';
import { Database } from '../database/database';
import { installation } from '../database/installation.schema';
import { Keyring, KeyWrapper, SYSTEM_KEY } from '../database/keyring';
import { ledgers } from '../ledger/ledger.schema';

/** Wraps every stored key under `newKey`, in one transaction. Rows are not rewritten, and no one is signed out. */
export async function rotateMasterKey(settings: Settings, newKey: Buffer): Promise<void> {
  await Database.checkServed(settings);
  await Database.use(settings, { alone: true }, (database) =>
    database.transaction(async (tx) => {
      const { wrapper, systemKey } = await Keyring.open(tx, settings);
      const next = new KeyWrapper(newKey);
      await tx.update(installation).set({ wrappedKey: next.wrap(SYSTEM_KEY, systemKey) });
      for (const { householdId, wrappedKey } of await tx.select().from(ledgers)) {
        await tx
          .update(ledgers)
          .set({ wrappedKey: next.wrap(householdId, wrapper.unwrap(householdId, wrappedKey)) })
          .where(eq(ledgers.householdId, householdId));
      }
    }),
  );
}
