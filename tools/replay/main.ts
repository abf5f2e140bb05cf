import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { replayCases } from './replay';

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

const file = process.argv[2] ?? fail('Usage: npm run -s replay -- FILE');
const results = await replayCases(readCases(file));
results.forEach((result, index) => 'error' in result && console.error(`Case ${index}: ${result.error}`));
console.log(JSON.stringify(results));
