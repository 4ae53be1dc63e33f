#!/usr/bin/env node
import { Command } from 'commander';
import { resolve } from 'node:path';

import { description, version } from '../../package.json';
import { backUp } from './backup/backup';
import { moveToPostgres, restore, type RestoreOptions } from './backup/restore';
import { runServer } from './cli/serve';
import { takenAt } from './database/files';
import { OperatorError } from './OperatorError';
import { readSettings, type Settings } from './settings';

const SETTINGS_HELP = `
Settings are environment variables:
  PORT                 default 3000
  HOST                 default 127.0.0.1; 0.0.0.0 opens it to your network
  DATA_DIR             where SQLite keeps the data; default ./data
  DATABASE_URL         use PostgreSQL instead: postgres://user:password@host/name
  PUBLIC_URL           the address in sign-in links: https://scores.example.org
  SMTP_URL, MAIL_FROM  send sign-in mail; without them it is printed here
  SMS_WEBHOOK_URL, SMS_WEBHOOK_TOKEN
                       send sign-in texts; without them they are printed here
  PHONE_COUNTRY        the country of numbers typed without a code, such as GB
  TRUST_PROXY          addresses of your reverse proxies, such as loopback
  REQUESTS_PER_MINUTE  for each account; default 6000
  LOG_LEVEL            silent, error, warn (default) or info
  WEB_DIR              another build of the web app to serve`;

const FORCE = ['--force', 'replace existing data, after saving it in DATA_DIR'] as const;

const UNDONE = `Staff's changes, removals and sign-outs since then are undone: make them again.
Phones send the matches that they scored since then when the app is next opened.`;

function settings(): Settings {
  return readSettings(process.env, 'real');
}

function report(done: string, replaced: string | null): void {
  console.log(replaced ? `${done} The data that it replaced is in ${replaced}` : done);
}

const program = new Command('club-scoreboard')
  .description(description)
  .version(version)
  .showHelpAfterError('Run club-scoreboard --help to see the commands.')
  .addHelpText('after', SETTINGS_HELP);

program
  .command('serve', { isDefault: true })
  .description('serve the app and its API (the default)')
  .addHelpText('after', SETTINGS_HELP)
  .action(() => runServer('real'));

program
  .command('demo')
  .description('serve a sample club from ./demo-data, where the code 000000 signs anyone in')
  .action(() => runServer('demo'));

program
  .command('backup <file>')
  .description('copy all data to a new file; the server may be running')
  .action(async (file: string) => {
    await backUp(settings(), resolve(file));
    console.log(`Backed up to ${resolve(file)}`);
  });

program
  .command('restore <file>')
  .description('load a backup; the server must be stopped')
  .option(...FORCE)
  .action(async (file: string, options: RestoreOptions) => {
    report('Restored.', await restore(settings(), resolve(file), options));
    const time = takenAt(file).toISOString().slice(0, 16).replace('T', ' ');
    console.log(`The backup was made on ${time} UTC.\n${UNDONE}`);
  });

program
  .command('move-to-postgres')
  .description('copy the data in DATA_DIR to DATABASE_URL; the server must be stopped')
  .option(...FORCE)
  .action(async (options: RestoreOptions) => {
    const replaced = await moveToPostgres(settings(), options);
    report('Moved. From now on, start the server with DATABASE_URL set.', replaced);
  });

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
