import type { NumberFormats } from '@point-sale/core/money/formats';
import type { Cell, CellKind, Column, ExportDocument, ExportJob, Table } from './document';
import { escapeHtml } from './escape';
import { rowSlicer } from './pacing';

const MOST_PORTRAIT_COLUMNS = 8;
const MOST_ROWS_KEPT_TOGETHER = 12;

/** In points. */
export const PAGE_MARGINS = { top: 40, right: 34, bottom: 40, left: 34 };

const styles = (landscape: boolean) => `
@page {
  size: ${landscape ? 'landscape' : 'portrait'}; margin: ${PAGE_MARGINS.top}pt ${PAGE_MARGINS.left}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 8pt Helvetica, Arial, sans-serif; color: #52525B }
}
body { margin: 0; font: 9pt/1.35 Helvetica, Arial, sans-serif; color: #09090B; background: #FFFFFF }
h1 { margin: 0 0 8pt; padding-bottom: 6pt; border-bottom: 1.5pt solid; font-size: 24pt; line-height: 1.1; letter-spacing: -0.02em; text-transform: uppercase }
h2 { margin: 18pt 0 2pt; font-size: 12pt; text-transform: uppercase; break-after: avoid }
dl { display: flex; flex-wrap: wrap; gap: 6pt 22pt; margin: 0 0 8pt }
dt, th { font-size: 7pt; font-weight: bold; letter-spacing: 0.06em; text-transform: uppercase; color: #52525B }
dd { margin: 0; font-weight: bold; white-space: pre-line; overflow-wrap: anywhere }
p { margin: 3pt 0; color: #52525B; white-space: pre-line; overflow-wrap: anywhere }
table { width: 100%; border-collapse: collapse; font-size: ${landscape ? 8 : 9}pt }
thead { display: table-header-group }
tr, section.short { break-inside: avoid }
table.narrow { max-width: 360pt }
th, td { padding: 3pt 4pt; text-align: left; vertical-align: top }
th:first-child, td:first-child { padding-left: 0 }
th:last-child, td:last-child { padding-right: 0 }
th { border-bottom: 1pt solid #09090B; vertical-align: bottom }
td { border-bottom: 0.5pt solid #E4E4E7 }
td.short { white-space: nowrap }
td.long { min-width: 70pt; overflow-wrap: anywhere }
.figure { text-align: right; font-variant-numeric: tabular-nums }
td.figure { padding-left: 6pt; white-space: nowrap }
.total td { border-bottom: 0; font-weight: bold }
tr:not(.total) + .total td { border-top: 1pt solid #09090B }`;

const isFigure = (kind: CellKind) => !['text', 'day', 'month', 'time'].includes(kind);
const printed = ({ sheetOnly }: Column) => !sheetOnly;

function figureText(value: number, kind: CellKind, formats: NumberFormats): string {
  if (kind === 'money') return formats.amount(value);
  if (kind === 'cost') return formats.costAmount(value);
  return kind === 'quantity' || kind === 'percent' ? formats[kind](value) : String(value);
}

/** Dates and document numbers stay on one line. Anything longer wraps, even with no space in it. */
const UNBROKEN = /^\S{0,24}$/;

function cellHtml(cell: Cell, kind: CellKind, formats: NumberFormats): string {
  const text = typeof cell === 'number' ? figureText(cell, kind, formats) : (cell ?? '');
  const look = isFigure(kind) ? 'figure' : UNBROKEN.test(text) ? 'short' : 'long';
  return `<td class="${look}">${escapeHtml(text)}</td>`;
}

function headHtml({ columns }: Table): string {
  const labels = columns
    .filter(printed)
    .map(({ label, kind }) => `<th${isFigure(kind) ? ' class="figure"' : ''}>${escapeHtml(label)}</th>`);
  return `<thead><tr>${labels.join('')}</tr></thead>`;
}

export const isLandscape = ({ tables }: ExportDocument) =>
  tables.some(({ columns }) => columns.filter(printed).length > MOST_PORTRAIT_COLUMNS);

/** A page to print. Each table's header repeats on every sheet of paper. */
export async function toHtml(document: ExportDocument, job: ExportJob): Promise<string> {
  const inSlices = rowSlicer(document, job);
  const details = document.details.map(
    ([label, value]) => `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  const page = [
    `<!doctype html><html><head><meta charset="utf-8"><title>${escapeHtml(document.fileName)}</title>`,
    `<style>${styles(isLandscape(document))}</style></head><body>`,
    `<h1>${escapeHtml(document.title)}</h1><dl>${details.join('')}</dl>`,
    ...(document.notes ?? []).map((note) => `<p>${escapeHtml(note)}</p>`),
  ];
  for (const table of document.tables) {
    const cells = (row: Cell[]) =>
      table.columns
        .map((column, index) =>
          printed(column) ? cellHtml(row[index] ?? null, column.kind, job.formats) : '',
        )
        .join('');
    page.push(table.rows.length <= MOST_ROWS_KEPT_TOGETHER ? '<section class="short">' : '<section>');
    if (table.title !== document.title) page.push(`<h2>${escapeHtml(table.title)}</h2>`);
    page.push(`<table${table.columns.length <= 2 ? ' class="narrow"' : ''}>${headHtml(table)}<tbody>`);
    await inSlices(table.rows, (slice) => page.push(...slice.map((row) => `<tr>${cells(row)}</tr>`)));
    page.push(
      ...(table.footer ?? []).map((row) => `<tr class="total">${cells(row)}</tr>`),
      '</tbody></table></section>',
    );
  }
  return `${page.join('')}</body></html>`;
}
