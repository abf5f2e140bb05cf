import type { LineError } from './columns';
import { planRows, type PlannedRow, type StoreCatalog } from './plan';
import { readRows, type ImportRow } from './rows';
import { inTurns, type Progress } from './turns';

export interface ImportPreview {
  planned: PlannedRow[];
  errors: LineError[];
  ignoredColumns: string[];
}

/** What a file would do to the catalog that `catalogFor` describes. */
export async function previewFile(
  bytes: Uint8Array,
  currency: string,
  catalogFor: (rows: ImportRow[]) => Promise<StoreCatalog>,
  onProgress?: Progress,
): Promise<ImportPreview> {
  const { rows, errors, ignoredColumns } = await readRows(bytes, currency, (done) => onProgress?.(done / 2));
  const planned: PlannedRow[] = [];
  async function plan(slice: ImportRow[]) {
    const part = planRows(slice, await catalogFor(slice));
    planned.push(...part.planned);
    errors.push(...part.errors);
  }
  await inTurns(rows, plan, (done) => onProgress?.((1 + done) / 2));
  return { planned, errors: errors.sort((a, b) => a.line - b.line), ignoredColumns };
}
