import { z } from 'zod';
import { compareText } from '../collections';
import * as field from '../fields';

const LONGEST_RUN = 10_000;

/** Document numbers that follow each other, as the first and how many. A tablet's whole day is usually one run. */
export const numberRuns = z.array(z.tuple([field.documentNumber, z.int().min(1).max(LONGEST_RUN)]));
export type NumberRuns = z.infer<typeof numberRuns>;

const advanced = (number: string, steps: number) =>
  number.replace(/\d{1,9}$/, (digits) => String(Number(digits) + steps).padStart(digits.length, '0'));

export function toRuns(numbers: Iterable<string>): NumberRuns {
  const runs: NumberRuns = [];
  for (const number of [...numbers].sort(compareText)) {
    const last = runs.at(-1);
    if (last && last[1] < LONGEST_RUN && advanced(...last) === number) last[1] += 1;
    else runs.push([number, 1]);
  }
  return runs;
}

export const fromRuns = (runs: NumberRuns) =>
  runs.flatMap(([first, length]) => Array.from({ length }, (_, steps) => advanced(first, steps)));
