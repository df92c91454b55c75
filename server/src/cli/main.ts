#!/usr/bin/env node
import { resolve } from 'node:path';
import { Command } from 'commander';
import { description, version } from '../../../package.json';
import { readConfig } from '../platform/config';
import { ApiError } from '../platform/http/ApiError';
import { OperatorError } from '../platform/operatorError';
import { SETTINGS_HELP } from './settingsHelp';

/** npm runs scripts in the package's folder and leaves the caller's in INIT_CWD. */
const fromCaller = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

// Each command loads its own code, which keeps --help and a refused setting quick.
const program = new Command('art-jobs')
  .description(description)
  .version(version)
  .showHelpAfterError()
  .addHelpText('after', SETTINGS_HELP);

program
  .command('demo')
  .description('run on sample data that is forgotten on exit')
  .action(async () => (await import('./demo')).demo(process.env));

program
  .command('start')
  .description('run the server and the web app')
  .action(async () => {
    const config = readConfig(process.env);
    await (await import('./start')).start(config);
  });

program
  .command('admin')
  .description('manage admins')
  .command('add')
  .description("create an admin or reset one's password, read from a prompt or standard input")
  .argument('<email>')
  .action(async (email: string) => (await import('./admin')).admin(readConfig(process.env), email));

program
  .command('backup')
  .description('write all records and media to a new file, even while the server runs')
  .argument('<file>', 'the file to create', fromCaller)
  .action(async (file: string) => (await import('./backup')).backup(readConfig(process.env), file));

program
  .command('restore')
  .description('fill an empty install from a backup')
  .argument('<file>', 'a file that "backup" wrote', fromCaller)
  .action(async (file: string) =>
    (await import('./backup')).restore(readConfig(process.env), file),
  );

// Whatever the commands create holds personal data.
process.umask(0o077);

try {
  await program.parseAsync();
} catch (error) {
  console.error(
    error instanceof OperatorError || error instanceof ApiError ? error.message : error,
  );
  process.exit(1);
}
