import { fork } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';

/** Fewer cases than this do not repay a process's start. */
const CASES_PER_PROCESS = 25;

function fail(message: string): never {
  console.error(message);
  process.exit(2);
}

function readCases(file: string): unknown[] {
  try {
    const cases: unknown = JSON.parse(readFileSync(resolve(process.env.INIT_CWD ?? '', file), 'utf8'));
    return Array.isArray(cases) ? cases : fail(`${file} must hold a JSON list of cases.`);
  } catch (error) {
    return fail(`Cannot read ${file}: ${(error as Error).message}`);
  }
}

const replayInProcess = (cases: unknown[]) =>
  new Promise<object[]>((done, failed) => {
    const worker = fork(new URL('worker.ts', import.meta.url));
    worker.once('message', done).once('disconnect', () => failed(new Error('A replay process ended early.')));
    worker.send(cases);
  });

const cases = readCases(process.argv[2] ?? fail('Usage: npm run -s replay -- FILE'));
const share = Math.max(Math.ceil(cases.length / availableParallelism()), CASES_PER_PROCESS);
const batches = Array.from({ length: Math.ceil(cases.length / share) }, (_, index) =>
  cases.slice(index * share, (index + 1) * share),
);
const results = (await Promise.all(batches.map(replayInProcess))).flat();
results.forEach((result, index) => 'error' in result && console.error(`Case ${index}: ${result.error}`));
console.log(JSON.stringify(results));
