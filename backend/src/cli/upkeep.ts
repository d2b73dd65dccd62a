import { resolve } from 'node:path';
import type { Contents } from '../backup/backed-up-tables';
import type { Damage, Findings } from '../backup/inspection';
import { restoreBackup } from '../backup/restore';
import { rotateMasterKey } from '../backup/rotate-key';
import { OperatorError } from '../common/operator-error';
import { counted, say } from '../common/terminal';
import { parseMasterKey, replaceKeyFile } from '../config/master-key';
import type { Settings } from '../config/settings';
import { damageLines } from './check';
import { withProgress } from './progress';
import { markOf, upkeepJob } from './server-jobs';

const describe = ({ households, entries }: Contents) =>
  `${counted(households, 'household', 'households')} and ${counted(entries, 'entry', 'entries')}`;

function sayDamage(damaged: Damage[]): void {
  if (damaged.length === 0) return;
  const found = `The backup holds ${counted(damaged.length, 'damaged row', 'damaged rows')}:`;
  say([found, ...damageLines(damaged), 'Keep your earlier backups, and see "family-ledger repair --help".'].join('\n'));
}

export async function backup(settings: Settings, file: string): Promise<void> {
  const backupFile = resolve(file);
  const job = { backupFile, keyMark: markOf(settings.masterKey) };
  const findings = await withProgress('Backing up', (progress) => upkeepJob<Findings>(settings, job, progress));
  say(`Backed up ${describe(findings)} to ${backupFile}. It opens only with the current master key.`);
  sayDamage(findings.damaged);
}

export async function restore(settings: Settings, file: string, options: { replace?: boolean }): Promise<void> {
  const findings = await restoreBackup(settings, file, options);
  say(`Restored ${describe(findings)}.`);
  sayDamage(findings.damaged);
  say("Everyone must sign in again. Each household's owner then confirms its members in Settings.");
}

/** The operator supplies the new key, so no crash can leave the database under a key that nobody has. */
export async function rotateKey(settings: Settings, newKeyText = ''): Promise<void> {
  const newKey = parseMasterKey(newKeyText, 'NEW_LEDGER_KEY');
  if (newKey.equals(settings.masterKey)) throw new OperatorError('NEW_LEDGER_KEY is the key that is already in use.');
  await rotateMasterKey(settings, newKey);
  say('The database now opens only with the new key. Earlier backups still need the old one.');
  const { keyFile } = settings;
  if (keyFile) say(`The new key is in ${keyFile}, and the old one in ${replaceKeyFile(keyFile, newKey)}.`);
  else say('Set LEDGER_KEY to the new key before you start the server.');
}
