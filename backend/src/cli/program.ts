import { Command } from 'commander';
import { say } from '../common/terminal';
import { loadSettings } from '../config/load-settings';
import { newMasterKey } from '../config/master-key';

async function firstUseSettings() {
  await (await import('./guards.js')).checkKey(process.env);
  return loadSettings(process.env);
}

async function settings() {
  (await import('./guards.js')).checkDataDir(process.env);
  return firstUseSettings();
}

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
  .action(async (options) => {
    await (await import('./guards.js')).checkKey(process.env);
    await (await import('./setup.js')).setup(process.env, options);
  });

program
  .command('sign-in')
  .description('make a sign-in link and code for someone, and their account if they have none')
  .argument('<email>')
  .action(async (email: string) => (await import('./sign-in.js')).signIn(await settings(), email));

program
  .command('serve')
  .description('serve the API and the web app (the default)')
  .action(async () => (await import('./serve.js')).serve(await firstUseSettings()));

const rates = program.command('rates').description('manage exchange rates');

rates
  .command('import')
  .description("load a file of rates: JSON, or the European Central Bank's XML or CSV")
  .argument('<file>')
  .option('--allow-jumps', 'accept a rate that is far from those of the days around it')
  .action(async (file: string, options) =>
    (await import('./import-rates.js')).importRates(await settings(), file, options),
  );

rates
  .command('remove')
  .description("remove one day's rates")
  .argument('<day>', 'as YYYY-MM-DD')
  .action(async (day: string) => (await import('./import-rates.js')).removeRates(await settings(), day));

program
  .command('check')
  .description('open every sealed row, and report damage, free space, the last backup and the age of the rates')
  .action(async () => (await import('./check.js')).check(upkeepSettings()));

program
  .command('repair')
  .description('replace damaged rows with their good copies in a backup, and change nothing else')
  .argument('<file>')
  .option('--older', "also take a copy from before the row's last change")
  .action(async (file: string, options) => (await import('./check.js')).repair(upkeepSettings(), file, options));

program
  .command('import')
  .description("add another app's export or a card statement to a member's ledger: see docs/importing.md")
  .argument('<file>')
  .option('--member <email>', 'whose file it is, where the server has more than one member')
  .option('--dry-run', 'show what it would add, and change nothing')
  .option('--add-duplicates', 'add the rows that look like entries already in the ledger too')
  .option('--date-order <order>', 'dmy, mdy or ymd, for dates such as 03/04/2026')
  .option('--decimal-mark <mark>', '. or , for amounts such as 1.234')
  .option('--currency <code>', 'of amounts that name none')
  .option('--encoding <name>', 'such as utf-8, cp949 or cp932, where the text comes out garbled')
  .option('--columns <list>', 'for a table of no known source, such as date=1,merchant=2,amount=4')
  .option('--spending-sign <sign>', 'negative or positive, for such a table')
  .action(async (file: string, options) =>
    (await import('./import-file.js')).importFile(await settings(), file, options),
  );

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
