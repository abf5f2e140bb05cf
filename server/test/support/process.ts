import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { packagedCommand } from '../../../tools/harness/command';
import { atEnd } from './clean-ups';

async function launch(environment, args, within = []) {
  const [program, ...words] = [...within, process.execPath, await packagedCommand(), ...args];
  const child = spawn(program, words, {
    env: { ...process.env, ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  atEnd(() => child.kill('SIGKILL'));
  return { child, output: () => output, ended: once(child, 'close').then(([code]) => ({ code, output })) };
}

/** Runs the `point-sale` command to its end. */
export const command = async (environment, ...args) => (await launch(environment, args)).ended;

/** `within` is a command that runs it, such as one that enters another network. */
export async function serveInChild(environment, { args = [], within = [] } = {}) {
  const { child, output, ended } = await launch(environment, args, within);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, printed] = /Open (\S+)\n/.exec(output()) ?? [];
      if (printed) resolve(printed);
    });
    void ended.then(() => reject(new Error(output())));
  });
  return { url, greeting: output(), stop: (signal) => (child.kill(signal), ended) };
}
