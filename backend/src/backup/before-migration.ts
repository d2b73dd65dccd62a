import { OperatorError } from '../common/operator-error';
import { say } from '../common/terminal';
import type { Settings } from '../config/settings';
import type { Db } from '../database/connection';
import { Keyring } from '../database/keyring';
import { BackupFolder, SPARE_BYTES } from './backup-folder';
import { snapshotOf } from './chunks';
import { writeBackup } from './write-backup';

/** The file is one that the earlier version can restore. Without it, the database is not migrated. */
export async function backUpBeforeMigration(db: Db, settings: Settings): Promise<void> {
  await Keyring.read(db, settings);
  if (!settings.automaticBackups) return;
  const folder = new BackupFolder(settings.backupDir);
  try {
    const file = folder.newFile('before-upgrade');
    const source = snapshotOf((work) => db.transaction(work));
    const { damaged } = await writeBackup(file, settings.masterKey, source, { spareBytes: SPARE_BYTES });
    folder.prune(file);
    say(`Backed up the database to ${file} before upgrading it.`);
    if (damaged.length > 0) say('It holds damaged rows. "family-ledger check" lists them.');
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    throw new OperatorError(
      `The database was not upgraded, because it could not be backed up first. ${error.message} ` +
        'Set BACKUP_DIR to a folder with room, or AUTOMATIC_BACKUPS=off.',
    );
  }
}
