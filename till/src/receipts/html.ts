import { sumBy } from '@point-sale/core/money/arithmetic';
import { renderSVG } from 'uqr';
import { escapeHtml } from '../exports/escape';
import type { Receipt, ReceiptRow } from './receipt';

// In points: a strip of 80 mm paper, as long as its rows need.
const WIDTH = 227;
const MARGIN = 12;
const LINE_HEIGHT = 13;
const CHARACTERS_PER_LINE = 32;
const CODE_LINES = 5;
const LONGEST_PAGE = 2000;

function rowHtml(row: ReceiptRow): string {
  if (row.kind === 'rule') return '<hr>';
  if (row.kind === 'code') return `<p class="code">${renderSVG(row.text)}</p>`;
  if (row.kind !== 'pair') return `<p class="${row.kind}">${escapeHtml(row.text)}</p>`;
  const cells = [row.label, row.value, row.mark ?? ''].map((text) => `<span>${escapeHtml(text)}</span>`);
  return `<p class="pair ${row.style ?? ''}">${cells.join('')}</p>`;
}

function linesIn(row: ReceiptRow): number {
  if (row.kind === 'rule') return 1;
  if (row.kind === 'code') return CODE_LINES + 1;
  const { length } = row.kind === 'pair' ? row.label + row.value : row.text;
  const isLarge = row.kind === 'title' || (row.kind === 'pair' && row.style === 'total');
  return Math.ceil((length + 1) / CHARACTERS_PER_LINE) * (isLarge ? 2 : 1);
}

/** For the PDF and the system's print dialog. */
export function receiptPage({ number, rows }: Receipt) {
  const height = Math.min(sumBy(rows, linesIn) * LINE_HEIGHT + 4 * MARGIN, LONGEST_PAGE);
  const html = `<!doctype html><html><head><meta charset="utf-8"><title>${escapeHtml(number)}</title><style>
@page { size: ${WIDTH}pt ${height}pt; margin: 0 }
body { margin: 0 auto; max-width: ${WIDTH - 2 * MARGIN}pt; padding: ${MARGIN}pt; color: #000; font: 9pt/${LINE_HEIGHT}pt Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums }
p { margin: 0; overflow-wrap: anywhere; break-inside: avoid }
hr { margin: 6pt 0; border: 0; border-top: 1px dashed #000 }
.title, .centered { text-align: center }
.title, .total { font-size: 12pt; line-height: 20pt; font-weight: bold }
.title { text-transform: uppercase }
.pair { display: flex }
.pair :first-child { flex: 1 }
.pair :nth-child(2) { max-width: 75%; padding-left: 6pt; text-align: right }
.pair :last-child { width: 12pt; text-align: right }
.code { width: ${CODE_LINES * LINE_HEIGHT}pt; margin: ${LINE_HEIGHT}pt auto 0 }
.detail { padding-left: 8pt }
</style></head><body>${rows.map(rowHtml).join('\n')}</body></html>`;
  return { name: number, html, size: { width: WIDTH, height }, edgeToEdge: true };
}
