// First, so that it compiles every schema: checking a pushed sale then takes a fraction of the time.
import 'zod/compile';
import { runCommand } from './operating/commands';
import { SetupError } from './setup-error';

runCommand(process.argv.slice(2), process.env).then(console.log, (error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
});
