import { Command } from 'commander';
import { say } from '../common/terminal';
import { loadSettings } from '../config/load-settings';
import { newMasterKey } from '../config/master-key';

const settings = () => loadSettings(process.env);
const upkeepSettings = () => loadSettings(process.env, { mayMakeKey: false });

/** Each command loads its own code, so that help and a mistyped command answer at once. */
export const program = new Command('family-ledger')
  .description('The Family Ledger backend. Its settings are environment variables: see docs/hosting.md.')
  .showHelpAfterError();

program
  .command('serve')
  .description('serve the API and the web app (the default)')
  .action(async () => (await import('./serve.js')).serve(settings()));

program
  .command('rates')
  .description('manage exchange rates')
  .command('import')
  .description("load a file of rates: JSON, or the European Central Bank's XML or CSV")
  .argument('<file>')
  .action(async (file: string) => (await import('./import-rates.js')).importRates(settings(), file));

program
  .command('backup')
  .description('write the whole database to a new, encrypted file')
  .argument('<file>')
  .action(async (file: string) => (await import('./upkeep.js')).backup(upkeepSettings(), file));

program
  .command('restore')
  .description('load a backup, with every server stopped')
  .argument('<file>')
  .option('--replace', 'delete what the database holds now')
  .action(async (file: string, options) => (await import('./upkeep.js')).restore(upkeepSettings(), file, options));

const key = program.command('key').description('manage the master key');

key
  .command('new')
  .description('print a fresh key, for LEDGER_KEY')
  .action(() => say(newMasterKey().toString('base64')));

key
  .command('rotate')
  .description('change to the key in NEW_LEDGER_KEY, with every server stopped')
  .action(async () => (await import('./upkeep.js')).rotateKey(upkeepSettings(), process.env.NEW_LEDGER_KEY));
