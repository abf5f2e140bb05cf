import { renameSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { bundleServer } from '../../scripts/bundle-server.js';

const COMMAND = resolve('server/dist/point-sale.js');

async function bundle() {
  // Another worker may be starting the command, and must not find half a file.
  const draft = `${COMMAND}.${process.pid}.js`;
  await bundleServer(draft);
  renameSync(draft, COMMAND);
  rmSync(`${draft}.LEGAL.txt`);
  return COMMAND;
}

let bundled: Promise<string> | undefined;

/** The `point-sale` command as the package has it, made from today's source. It starts far sooner than the source does. */
export const packagedCommand = () => (bundled ??= bundle());
