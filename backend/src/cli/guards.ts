import { existsSync, readdirSync } from 'node:fs';
import { OperatorError } from '../common/operator-error';
import { dataDirOf, KeyMissing, loadSettings } from '../config/load-settings';
import { readSavedSettings } from '../config/saved-settings';
import { Database, noDatabaseAt } from '../database/database';
import { hasEmbedded } from '../database/embedded';

/** A key file is made only for a database that has never had a key. A new key could not open any other. */
export async function checkKey(env: NodeJS.ProcessEnv): Promise<void> {
  try {
    loadSettings(env, { mayMakeKey: false });
  } catch (error) {
    // Any other fault is for the command to report.
    if (!(error instanceof KeyMissing && (await Database.hasBeenServed(error.location)))) return;
    throw new OperatorError(
      `There is a database but no key in ${error.keyFile}. ` +
        'Put its key there, or set LEDGER_KEY or LEDGER_KEY_FILE. Nothing was changed.',
    );
  }
}

/** A command other than "serve" and "setup" starts an embedded database only in an empty folder that was made for it. */
export function checkDataDir(env: NodeJS.ProcessEnv): void {
  const dataDir = dataDirOf(env);
  if (env.DATABASE_URL?.trim() || readSavedSettings(dataDir).DATABASE_URL || hasEmbedded(dataDir)) return;
  if (!existsSync(dataDir) || readdirSync(dataDir).length > 0) throw noDatabaseAt({ dataDir });
}
