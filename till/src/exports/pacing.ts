import { sumBy } from '@point-sale/core/money/arithmetic';
import { Refusal } from '@point-sale/core/refusal';
import { sleep } from '../sleep';
import { requireRoom, type Cell, type ExportDocument, type ExportJob } from './document';

const ROWS_PER_SLICE = 250;

/** Returns the function to await after each slice of work: it reports progress and lets the till run. */
export function pacer({ signal, onProgress }: ExportJob, stage: 'reading' | 'writing', total: number) {
  let done = 0;
  return async (count: number) => {
    done += count;
    onProgress?.(stage, Math.min(done / Math.max(total, 1), 1));
    await sleep();
    if (signal?.aborted) throw new Refusal('cancelled', 'The export was cancelled.');
  };
}

/** Returns the function that hands a table's rows to a writer a slice at a time. */
export function rowSlicer(document: ExportDocument, job: ExportJob) {
  const total = sumBy(document.tables, ({ rows }) => rows.length);
  requireRoom(Math.max(0, ...document.tables.map(({ rows }) => rows.length)), job.format);
  const advance = pacer(job, 'writing', total);
  return async (rows: Cell[][], write: (slice: Cell[][], start: number) => void) => {
    for (let start = 0; start < rows.length; start += ROWS_PER_SLICE) {
      const slice = rows.slice(start, start + ROWS_PER_SLICE);
      write(slice, start);
      await advance(slice.length);
    }
  };
}
