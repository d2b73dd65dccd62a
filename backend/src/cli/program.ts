import { Command } from 'commander';
import { say } from '../common/terminal';
import { loadSettings } from '../config/load-settings';
import { newMasterKey } from '../config/master-key';

const settings = () => loadSettings(process.env);
const upkeepSettings = () => loadSettings(process.env, { mayMakeKey: false });

/** Each command loads its own code, so that help and a mistyped command answer at once. */
export const program = new Command('family-ledger')
  .description('The Family Ledger backend. Start with "setup", and see docs/hosting.md for every setting.')
  .showHelpAfterError();

program
  .command('setup')
  .description("ask for the main settings, save them, and show the owner's sign-in QR code")
  .option('--url <url>', 'the address that members open')
  .option('--email <email>', "the owner's email address")
  .option('--smtp-url <url>', 'the mail server, or "none"')
  .option('--mail-from <sender>', 'the sender of sign-in mail')
  .option('--rates-feed <url>', 'a feed of exchange rates, "ecb" for the European Central Bank\'s, or "none"')
  .option('-y, --yes', 'ask nothing: take the saved or default value for the rest')
  .action(async (options) => (await import('./setup.js')).setup(process.env, options));

program
  .command('sign-in')
  .description('make a sign-in link and code for someone, and their account if they have none')
  .argument('<email>')
  .action(async (email: string) => (await import('./sign-in.js')).signIn(settings(), email));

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
