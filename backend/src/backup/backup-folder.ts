import { existsSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { format } from 'date-fns/format';
import { faultCode } from '../common/faults';
import { OperatorError } from '../common/operator-error';
import { MEGABYTE } from '../database/data-disk';

export type BackupKind = 'daily' | 'before-upgrade';

const KEPT = { days: 7, months: 6, upgrades: 3 };
const NAME = /^ledger-(\d{4}-\d\d-\d\d)-\d{9}-(daily|before-upgrade)\.backup$/;
const ABANDONED_AFTER_MS = 15 * 60_000;

/** An automatic backup stops here, well before the database would refuse writes for want of room. */
export const SPARE_BYTES = 100 * MEGABYTE;

const dayOf = (name: string) => NAME.exec(name)?.[1] ?? '';
const isOfKind = (name: string, kind: BackupKind) => NAME.exec(name)?.[2] === kind;

/** The first name of each group, for the last `count` groups. */
function firstOfEach(names: string[], groupOf: (name: string) => string, count: number): string[] {
  const firsts = names.filter((name, index) => groupOf(name) !== groupOf(names[index - 1] ?? ''));
  return firsts.slice(-count);
}

/** The automatic backups in BACKUP_DIR. Files of any other name are left alone. */
export class BackupFolder {
  constructor(readonly path: string) {}

  newFile(kind: BackupKind, now = new Date()): string {
    try {
      mkdirSync(this.path, { recursive: true, mode: 0o700 });
    } catch (error) {
      throw new OperatorError(`Cannot write to ${this.path} (${faultCode(error)}). Check BACKUP_DIR.`);
    }
    this.removeAbandonedDrafts();
    return join(this.path, `ledger-${format(now, 'yyyy-MM-dd-HHmmssSSS')}-${kind}.backup`);
  }

  hasDailyOf(day: string): boolean {
    return this.names('daily').some((name) => dayOf(name) === day);
  }

  newestFirst(): string[] {
    return this.names()
      .reverse()
      .map((name) => join(this.path, name));
  }

  /** Counts backups and not the calendar, so a server that was off for a year loses none by that. */
  prune(justMade: string): void {
    const daily = this.names('daily');
    const kept = new Set([
      ...firstOfEach(daily, dayOf, KEPT.days),
      ...firstOfEach(daily, (name) => dayOf(name).slice(0, 7), KEPT.months),
      ...this.names('before-upgrade').slice(-KEPT.upgrades),
    ]);
    for (const name of this.names())
      if (!kept.has(name) && join(this.path, name) !== justMade) rmSync(join(this.path, name), { force: true });
  }

  private removeAbandonedDrafts(): void {
    for (const name of readdirSync(this.path).filter((entry) => /^ledger-.*\.partial$/.test(entry))) {
      const draft = join(this.path, name);
      if (Date.now() - statSync(draft).mtimeMs > ABANDONED_AFTER_MS) rmSync(draft, { force: true });
    }
  }

  private names(kind?: BackupKind): string[] {
    const names = existsSync(this.path) ? readdirSync(this.path) : [];
    return names.filter((name) => (kind ? isOfKind(name, kind) : NAME.test(name))).sort();
  }
}
