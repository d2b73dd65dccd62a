import { resolve } from 'node:path';
import { say } from '../common/terminal';
import type { Settings } from '../config/settings';
import type { ImportOptions } from '../imports/import-job';
import { importJob, markOf } from './server-jobs';

export async function importFile(settings: Settings, file: string, options: ImportOptions): Promise<void> {
  say(await importJob(settings, { importFile: resolve(file), options, keyMark: markOf(settings.masterKey) }));
}
