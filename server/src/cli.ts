import { Command } from 'commander';

import { version } from '../../package.json';
import { runServer } from './cli/serve';
import { OperatorError } from './OperatorError';

const program = new Command('club-scoreboard')
  .description('Keep score for a club night of table tennis and carrom.')
  .version(version);

program
  .command('serve', { isDefault: true })
  .description('serve the app and its API (the default)')
  .action(() => runServer('real'));

program
  .command('demo')
  .description('serve a sample club from ./demo-data, where the code 000000 signs anyone in')
  .action(() => runServer('demo'));

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
});
