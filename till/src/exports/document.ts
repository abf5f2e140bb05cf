import type { NumberFormats, NumberKind } from '@point-sale/core/money/formats';
import { Refusal, type RefusalParams } from '@point-sale/core/refusal';
import type { DayRange } from '@point-sale/core/time/days';

export type ExportFormat = 'xlsx' | 'pdf';
export type Translate = (template: string, params?: RefusalParams) => string;

/** A `day` cell holds `2027-03-01`, a `month` `2027-03` and a `time` `17:05`. */
export type CellKind = NumberKind | 'text' | 'day' | 'month' | 'time';

/** Numbers are the scaled integers that the till stores. Text that does not fit its column's kind stays text. */
export type Cell = string | number | null;

export interface Column {
  label: string;
  kind: CellKind;
  /** Left out of the PDF, where a page has no room for it. */
  sheetOnly?: boolean;
}

/** One sheet of a workbook, or one section of a PDF. */
export interface Table {
  title: string;
  columns: Column[];
  rows: Cell[][];
  /** Totals, set apart below the rows. */
  footer?: Cell[][];
}

/** What every export is made from. All its text is already translated. */
export interface ExportDocument {
  title: string;
  /** With no extension: see `fileNameOf`. */
  fileName: string;
  /** Whose it is and what it covers. */
  details: [label: string, value: string][];
  notes?: string[];
  tables: Table[];
}

/** One run of an export. */
export interface ExportJob {
  format: ExportFormat;
  t: Translate;
  formats: NumberFormats;
  /** Aborting makes the export reject with a refusal whose code is `cancelled`. */
  signal?: AbortSignal;
  onProgress?: (stage: 'reading' | 'writing', fraction: number) => void;
}

/** A column together with how to fill it from an item. */
export type ColumnOf<Item> = Column & { cell: (item: Item) => Cell; total?: boolean };

export const cellsOf = <Item>(columns: readonly ColumnOf<Item>[], item: Item) =>
  columns.map(({ cell }) => cell(item));

/** With `totalLabel`, a footer adds up the columns marked `total`. */
export function tableOf<Item>(
  title: string,
  columns: ColumnOf<Item>[],
  items: readonly Item[],
  totalLabel?: string,
): Table {
  const rows = items.map((item) => cellsOf(columns, item));
  if (!totalLabel || rows.length === 0) return { title, columns, rows };
  const totals = columns.map(({ total }, index) =>
    total ? rows.reduce((sum, row) => sum + Number(row[index]), 0) : null,
  );
  return { title, columns, rows, footer: [[totalLabel, ...totals.slice(1)]] };
}

/** A list of named amounts. */
export const figuresTable = (
  title: string,
  t: Translate,
  rows: [label: string, amount: number][],
): Table => ({
  title,
  columns: [
    { label: t('Figure'), kind: 'text' },
    { label: t('Amount'), kind: 'money' },
  ],
  rows,
});

const MOST_NAME_LENGTH = 40;
const slug = (text: string) =>
  (text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join('-').slice(0, MOST_NAME_LENGTH);

/** As `sales-log_main_2027-03-01_2027-03-07`, whatever characters the names hold. */
export const fileNameOf = (names: readonly string[], range?: DayRange) =>
  [...names.map(slug), ...new Set(range ? [range.from, range.to] : [])].filter(Boolean).join('_');

/** What a tablet can hold in memory, and what its PDF engine can lay out. */
export const MOST_ROWS: Record<ExportFormat, number> = { xlsx: 200_000, pdf: 5_000 };

/** Call it with a count before reading the rows, so that the refusal comes at once. */
export function requireRoom(rows: number, format: ExportFormat): void {
  const most = MOST_ROWS[format];
  if (rows <= most) return;
  throw new Refusal(
    'tooManyRows',
    rows <= MOST_ROWS.xlsx
      ? 'This comes to {{rows}} rows, and a PDF holds {{most}}. Choose a shorter range, or Excel.'
      : 'This comes to {{rows}} rows, and one file holds {{most}}. Export it in shorter ranges.',
    { rows, most },
  );
}
