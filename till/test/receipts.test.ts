import { numberFormats } from '@point-sale/core/money/formats';
import { describe, expect, test } from 'vitest';
import { readPaper } from '../../tools/harness/escpos';
import { fillCart, ringUp } from '../../tools/harness/selling';
import { saveBusiness } from '../src/business/business';
import { saveStoreSettings } from '../src/business/stores';
import { saveProduct } from '../src/catalog/products';
import { encodeReceipt } from '../src/printing/escpos';
import { receiptPage } from '../src/receipts/html';
import { refundReceipt, saleReceipt } from '../src/receipts/receipt';
import { readSale } from '../src/sales/history';
import { sell } from '../src/sales/sell';
import { refundSale } from '../src/sales/undo';
import { changePercent, createRate } from '../src/tax/rates';
import { realServer } from './support/server';

const { newShop } = realServer();
const wording = {
  t: (template, params) => template.replace(/{{(\w+)}}/g, (_, name) => params[name]),
  formats: numberFormats('USD', 'en-US'),
};
const receiptOf = async (owner, saleId) => saleReceipt((await readSale(owner, saleId)).sale, wording);
const paperOf = (receipt, width = 58) => readPaper(encodeReceipt(receipt, width)).lines;

async function mixedSale() {
  const { owner } = await newShop();
  await saveBusiness(owner, { taxNumber: '123456789' });
  await saveStoreSettings(owner, { receiptHeader: '1 High Street', receiptFooter: 'Thank you', cashStep: 5 });
  const parts = [
    { name: 'GST', pct: 50000 },
    { name: 'QST', pct: 99750 },
  ];
  const added = await createRate(owner, { name: 'Sales tax', kind: 'standard', inclusive: false, parts });
  const included = await createRate(owner, {
    name: 'VAT',
    kind: 'standard',
    inclusive: true,
    parts: [{ name: 'VAT', pct: 200000 }],
  });
  const soap = await saveProduct(owner, { name: 'Soap', sku: 'S', salePrice: 1000, taxRateId: added });
  const cream = await saveProduct(owner, {
    name: 'Crème fraîche',
    sku: 'C',
    salePrice: 1200,
    unit: 'kg',
    taxRateId: included,
  });
  const lines = [
    { productId: soap, qty: 2000, discount: { percent: 50000 } },
    { productId: cream, qty: 455 },
  ];
  const tenders = [
    { method: 'card', amount: 1000 },
    { method: 'cash', amount: 2000 },
  ];
  return {
    owner,
    added,
    soap,
    cream,
    saleId: (await sell(owner, await fillCart(owner, lines), tenders)).sale.id,
  };
}

describe('a receipt', () => {
  test('prints each rate’s mark, base and parts, the rounding and the change', async () => {
    const { owner, saleId } = await mixedSale();
    expect(paperOf(await receiptOf(owner, saleId)).join('\n')).toMatchInlineSnapshot(`
      "          Corner Shop
                    Main
               1 High Street
            Tax number 123456789
      --------------------------------
      Receipt   MAIN-20270301-A0001
      Date         2027-03-01 10:00
      Served by               Owner
      --------------------------------
      Soap                    20.00  A
        2 x 10.00
        Discount 5%           -1.00
      Crème fraîche            5.46  B
        0.455 kg x 12.00
      --------------------------------
      Subtotal                25.46
      Line discounts          -1.00
      Sales tax 14.975% added  2.85
      Cash rounding           -0.01
      Total USD               27.30
      Card                    10.00
      Cash                    20.00
      Change                   2.70
      --------------------------------
      A: Sales tax 14.975% added
        Base                  19.00
        GST 5%                 0.95
        QST 9.975%             1.90
      B: VAT 20% included
        Base                   4.55
        VAT 20%                0.91
      --------------------------------
                 Thank you"
    `);
  });

  test('reads the same in a locale whose digits a printer lacks', async () => {
    const { owner, saleId } = await mixedSale();
    const { sale } = await readSale(owner, saleId);
    const paperIn = (locale) =>
      paperOf(saleReceipt(sale, { ...wording, formats: numberFormats('USD', locale) }));
    for (const locale of ['bn-BD', 'ar-EG', 'fa-IR', 'my-MM', 'ne-NP'])
      expect(paperIn(locale)).toEqual(paperIn('en-US'));
  });

  test('for a refund names the sale and the tax that goes back', async () => {
    const { owner, saleId } = await mixedSale();
    await refundSale(owner, {
      id: 'r',
      saleId,
      lines: [{ line: 0, qty: 1000 }],
      method: 'cash',
      reason: 'Damaged',
    });
    const { refunds } = await readSale(owner, saleId);
    expect(paperOf(refundReceipt(refunds[0], wording), 80).join('\n')).toMatchInlineSnapshot(`
      "                  Corner Shop
                            Main
                       1 High Street
                    Tax number 123456789
      ------------------------------------------------
                           Refund
      Number                 RF-MAIN-20270301-A0001
      For sale                  MAIN-20270301-A0001
      Date                         2027-03-01 10:00
      Served by                               Owner
      ------------------------------------------------
      Soap                                    10.93  A
        1 returned
      ------------------------------------------------
      Cash rounding                            0.02
      Total USD                               10.95
      Paid back by                             Cash
                          Damaged
      ------------------------------------------------
      A: Sales tax 14.975% added
        Base                                   9.50
        GST 5%                                 0.48
        QST 9.975%                             0.95
      ------------------------------------------------
                         Thank you"
    `);
  });

  test('is the same after the shop, its prices and its rates have changed', async () => {
    const { owner, saleId, added, soap } = await mixedSale();
    const first = await receiptOf(owner, saleId);
    await saveBusiness(owner, { name: 'Renamed', taxNumber: '9' });
    await saveStoreSettings(owner, { receiptFooter: 'Goodbye', cashStep: 0 });
    await saveProduct(owner, { id: soap, name: 'Hand soap', salePrice: 1 });
    await changePercent(owner, { rateId: added, parts: [{ name: 'HST', pct: 130000 }] });
    expect(await receiptOf(owner, saleId)).toEqual(first);
  });

  test('of an exempt sale gives the reason and no tax', async () => {
    const { owner, cream } = await mixedSale();
    const saleId = await ringUp(owner, [{ productId: cream }], { exemption: 'Cert. 77' });
    const paper = paperOf(await receiptOf(owner, saleId)).join('\n');
    expect(paper).toMatch(/Crème fraîche +10\.00\n.*\n {2}Less included tax[^]*Tax exempt: Cert\. 77/);
    expect(paper).not.toMatch(/VAT/);
  });

  test.each([
    [58, 32],
    [80, 48],
  ])('keeps typed text as text, and within %d mm paper', async (width, columns) => {
    const { owner } = await newShop();
    const name = `<img src=x>\x1bp\x00\x19\x1dV\x00${'W'.repeat(60)}`;
    await saveBusiness(owner, { name });
    const productId = await saveProduct(owner, { name, sku: 'X', salePrice: 10 ** 12 });
    const receipt = await receiptOf(owner, await ringUp(owner, [{ productId }]));
    const { lines, cuts, qrCodes } = readPaper(encodeReceipt(receipt, width));
    expect(qrCodes).toEqual([receipt.number]);
    expect(cuts).toBe(1);
    expect(lines.filter((line) => line.length > columns)).toEqual([]);
    expect(lines.join('').match(/W/g)).toHaveLength(120);
    expect(lines).toContainEqual(expect.stringMatching(/^Total USD +10,000,000,000\.00$/));
    expect(receiptPage(receipt).html).toContain('&lt;img src=x&gt;');
    expect(receiptPage(receipt).html).not.toContain('<img');
  });
});

test('no character reaches the printer as a command', () => {
  const printed = (text) =>
    readPaper(encodeReceipt({ number: '1', rows: [{ kind: 'centered', text }] }, 80))
      .lines.join('')
      .trim();
  // In the printer's code pages, ← is the byte of ESC, and ESC p opens the drawer.
  expect(printed('←p Milk • 2 L')).toBe('?p Milk * 2 L');
  const controlBytesOf437 = '☺☻♥♦♣♠•◘○◙♂♀♪♫☼►◄↕‼¶§▬↨↑↓→←∟↔▲▼⌂';
  expect(printed(controlBytesOf437)).toMatch(/^[?*]{32}$/);
});

test('a printed amount keeps its sign, digits and decimal mark in every language', () => {
  const letters = [...'abcdefghijklmnopqrstuvwxyz'];
  const languages = letters
    .flatMap((first) => letters.map((second) => first + second))
    .flatMap((start) =>
      Intl.NumberFormat.supportedLocalesOf([start, ...letters.map((third) => start + third)]),
    );
  const locales = [...languages, 'ar-EG', 'de-CH', 'ur-IN', 'ff-Adlm'];
  const amounts = new Set(locales.map((locale) => (-1234567.89).toLocaleString(locale)));
  expect(amounts.size).toBeGreaterThan(20);
  for (const value of amounts) {
    const [line] = paperOf({ number: '1', rows: [{ kind: 'pair', label: 'Total', value }] });
    expect(line.replace(/[ .,'](?!89$)/g, '')).toMatch(/^Total-1234567[.,]89$/);
  }
});

test('€ and Europe’s common letters use only code pages that cheap printers have', () => {
  const rows = ['Vale 5 €', 'Œufs 2 €', 'Smørrebrød', 'Żółć', 'Хлеб'].map((text) => ({
    kind: 'centered',
    text,
  }));
  const { lines, codePages } = readPaper(encodeReceipt({ number: '1', rows }, 58));
  expect(lines.join('')).not.toContain('?');
  // PC437, Windows-1252, PC866, PC852 and PC858.
  expect([0, 16, 17, 18, 19]).toEqual(expect.arrayContaining(codePages));
});
