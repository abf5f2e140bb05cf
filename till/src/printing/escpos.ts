import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import { asciiNumerals } from '@point-sale/core/money/numerals';
import type { PairRow, Receipt } from '../receipts/receipt';
import { CODE_PAGES } from './code-pages';
import type { PaperWidth } from './paired-printer';

export const columnsOn: Record<PaperWidth, number> = { 58: 32, 80: 48 };
const MARK_WIDTH = 3;
const SHORTEST_LABEL = 8;

/** The printer's code pages keep these in the bytes of its commands: ← is sent as ESC. */
const SYMBOLS_IN_CONTROL_BYTES = /[☺☻♥♦♣♠◘○◙♂♀♪♫☼►◄↕‼¶§▬↨↑↓→←∟↔▲▼⌂]/g;

/** The encoder passes control bytes through, so a product's name could otherwise open the drawer. */
const printable = (text: string) =>
  asciiNumerals(text.normalize('NFC'))
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .replace(/•/g, '*')
    .replace(SYMBOLS_IN_CONTROL_BYTES, '?')
    .replace(/[–—]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');

function addPair(encoder: ReceiptPrinterEncoder, row: PairRow, columns: number): void {
  const value = printable(row.value);
  const indent = row.style === 'detail' ? 2 : 0;
  const room = columns - indent - MARK_WIDTH;
  const valueWidth = Math.min(value.length + 1, room - SHORTEST_LABEL);
  const isTotal = row.style === 'total';
  const cell = (text: string) =>
    isTotal ? (inner: ReceiptPrinterEncoder) => void inner.bold(true).text(text).bold(false) : text;
  encoder.table(
    [
      { width: room - valueWidth, marginLeft: indent },
      { width: valueWidth, align: 'right' },
      { width: MARK_WIDTH, align: 'right' },
    ],
    [[cell(printable(row.label)), cell(value), row.mark ?? '']],
  );
}

export function encodeReceipt({ rows }: Receipt, paper: PaperWidth): Uint8Array {
  const columns = columnsOn[paper];
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns,
    feedBeforeCut: 4,
    codepageCandidates: CODE_PAGES,
  });
  encoder.initialize().codepage('auto');
  for (const row of rows) {
    if (row.kind === 'rule') encoder.line('-'.repeat(columns));
    else if (row.kind === 'pair') addPair(encoder, row, columns);
    else if (row.kind === 'code') encoder.newline().align('center').qrcode(row.text).align('left');
    else {
      const isTitle = row.kind === 'title';
      encoder
        .align('center')
        .bold(isTitle)
        .height(isTitle ? 2 : 1);
      encoder.line(printable(row.text)).height(1).bold(false).align('left');
    }
  }
  return encoder.cut().encode();
}
