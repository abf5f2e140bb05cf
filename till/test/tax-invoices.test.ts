import { exemptionText } from '@point-sale/core/buyers/exemption';
import { numberFormats } from '@point-sale/core/money/formats';
import { describe, expect, test } from 'vitest';
import { readPaper } from '../../tools/harness/escpos';
import { ringUp } from '../../tools/harness/selling';
import { syncAll } from '../../tools/harness/shop';
import { saveBusiness } from '../src/business/business';
import { saveStoreSettings } from '../src/business/stores';
import { editBuyer, listBuyers, rememberBuyer, searchOf } from '../src/buyers/buyers';
import { issueTaxInvoice, readInvoiceDraft } from '../src/buyers/tax-invoices';
import { saveProduct } from '../src/catalog/products';
import { encodeReceipt } from '../src/printing/escpos';
import { receiptPage } from '../src/receipts/html';
import { paperFor } from '../src/receipts/tax-invoice';
import { readTaxReport } from '../src/reports/tax-report';
import { readSale } from '../src/sales/history';
import { refundSale, voidSale } from '../src/sales/undo';
import { listUnsynced } from '../src/syncing/unsynced';
import { editTax } from '../src/tax/edit-taxes';
import { createRate } from '../src/tax/rates';
import { realServer } from './support/server';
import { withStaff } from './support/staffed-shop';

const { newShop } = realServer();
const wording = {
  t: (template, params) => template.replace(/{{(\w+)}}/g, (_, name) => params[name]),
  formats: numberFormats('USD', 'en-US'),
};
const cafe = { name: 'Café Nord Inc.', address: '4 Quay Street\nMontréal', taxNumber: '987 654 321' };
const receiptOf = async (tablet, saleId, refundId) =>
  paperFor(await readSale(tablet, saleId), wording, refundId).receipt;
const printed = async (...which) => readPaper(encodeReceipt(await receiptOf(...which), 58)).lines.join('\n');

async function mixedSale() {
  const shop = await newShop();
  const { owner } = shop;
  const addRate = (name, inclusive, percents, kind = 'standard') =>
    createRate(owner, {
      name,
      kind,
      inclusive,
      parts: Object.entries(percents).map(([name, pct]) => ({ name, pct })),
    });
  const add = (name, salePrice, taxRateId) => saveProduct(owner, { name, sku: name, salePrice, taxRateId });
  const soap = await add('Soap', 1000, await addRate('Both', false, { GST: 5_0000, QST: 9_9750 }));
  const book = await add('Book', 1299, await addRate('Books', true, { GST: 5_0000 }));
  const bread = await add('Bread', 400, await addRate('Food', false, { Food: 0 }, 'zero'));
  await saveStoreSettings(owner, { receiptHeader: '1 High Street' });
  await saveBusiness(owner, { taxNumber: '123 RT0001' });
  await editTax(owner, 'gst', { number: '123 RT0001' });
  await editTax(owner, 'qst', { number: '456 TQ0001' });
  const lines = [
    { productId: soap, qty: 2000, discount: { percent: 5_0000 } },
    { productId: book, qty: 2000 },
    { productId: bread },
  ];
  return { ...shop, lines, saleId: await ringUp(owner, lines) };
}

describe('a tax invoice', () => {
  test("names both parties, and each line's price without tax, rate and tax", async () => {
    const { owner, saleId, clock } = await mixedSale();
    const scope = { storeId: null, range: { from: '2027-03-01', to: '2027-03-31' }, by: 'day' };
    clock.now += 2 * 86_400_000;
    const before = await readTaxReport(owner, scope);
    await issueTaxInvoice(owner, saleId, cafe);
    expect(await readTaxReport(owner, scope)).toEqual(before);
    expect(await printed(owner, saleId)).toMatchInlineSnapshot(`
      "          Corner Shop
                    Main
               1 High Street
           GST number 123 RT0001
           QST number 456 TQ0001
      --------------------------------
                Tax invoice
      Number    MAIN-20270301-A0001
      Issued             2027-03-03
      Date         2027-03-01 10:00
      Served by               Owner
      --------------------------------
      Sold to
        Café Nord Inc.
        4 Quay Street
        Montréal
        Tax number 987 654 321
      --------------------------------
           Prices are without tax
      Soap                    19.00  A
        2 x 10.00
        Less discount 1.00
        GST 5%                 0.95
        QST 9.975%             1.90
      Book                    24.74  B
        2 x 12.3714
        GST 5%                 1.24
      Bread                    4.00  C
        1 x 4.00
        Food 0%                0.00
      --------------------------------
      Total without tax       47.74
      GST                      2.19
      QST                      1.90
      Total USD               51.83
      Cash                    51.83
      --------------------------------
      A: Both 14.975% added
        Base                  19.00
        GST 5%                 0.95
        QST 9.975%             1.90
      B: Books 5% included
        Base                  24.74
        GST 5%                 1.24
      C: Food 0%
        Base                   4.00"
    `);
  });

  test('makes its refund a credit note that names it', async () => {
    const { owner, saleId } = await mixedSale();
    await issueTaxInvoice(owner, saleId, cafe);
    await refundSale(owner, { id: 'back', saleId, lines: [{ line: 0, qty: 1000 }], reason: 'Dented' });
    expect(await printed(owner, saleId, 'back')).toMatchInlineSnapshot(`
      "          Corner Shop
                    Main
               1 High Street
           GST number 123 RT0001
           QST number 456 TQ0001
      --------------------------------
                Credit note
              For tax invoice
      MAIN-20270301-A0001, 2027-03-01
      Number      RF-MAIN-20270301-
                              A0001
      Date         2027-03-01 10:00
      Served by               Owner
      --------------------------------
      Sold to
        Café Nord Inc.
        4 Quay Street
        Montréal
        Tax number 987 654 321
      --------------------------------
           Prices are without tax
      Soap                     9.50  A
        1 returned
        GST 5%                 0.48
        QST 9.975%             0.95
      --------------------------------
      Total without tax        9.50
      GST                      0.48
      QST                      0.95
      Total USD               10.93
      Paid back by             Cash
                   Dented
      --------------------------------
      A: Both 14.975% added
        Base                   9.50
        GST 5%                 0.48
        QST 9.975%             0.95"
    `);
  });

  test('is issued once by a double tap, and the latest stands on every tablet', async () => {
    const { owner, saleId, addTablet, clock } = await mixedSale();
    await syncAll(owner);
    const other = await addTablet();
    await Promise.all([issueTaxInvoice(owner, saleId, cafe), issueTaxInvoice(owner, saleId, cafe)]);
    expect(await listUnsynced(owner, 'pending')).toHaveLength(2);
    clock.now += 1000;
    await issueTaxInvoice(other, saleId, { ...cafe, address: '<b>5</b> Quay Street' });
    await syncAll(other, owner);
    for (const tablet of [owner, other])
      expect(receiptPage(await receiptOf(tablet, saleId)).html).toMatch(/[^>]b[^>]+5[^<]+ Quay Street/);
  });

  test('that races a void prints as voided, and none is issued after', async () => {
    const { owner, saleId, addTablet } = await mixedSale();
    await syncAll(owner);
    const other = await addTablet();
    await voidSale(owner, saleId);
    await issueTaxInvoice(other, saleId, cafe);
    await syncAll(owner, other);
    expect(await printed(owner, saleId)).toMatch(/Tax invoice\s+Voided/);
    await expect(issueTaxInvoice(other, saleId, cafe)).rejects.toMatchObject({ code: 'voided' });
  });

  test("is a cashier's to issue only for their own sale, and needs a name", async () => {
    const { owner, cashier, productId } = await newShop().then(withStaff);
    const [own, others] = [await ringUp(cashier, [{ productId }]), await ringUp(owner, [{ productId }])];
    await expect(issueTaxInvoice(cashier, others, cafe)).rejects.toMatchObject({ code: 'forbidden' });
    await expect(issueTaxInvoice(cashier, own, { ...cafe, name: ' ' })).rejects.toMatchObject({
      field: 'name',
    });
    await issueTaxInvoice(cashier, own, cafe);
    await syncAll(owner);
    expect(await listUnsynced(owner, 'failed')).toEqual([]);
  });
});

describe('a buyer', () => {
  test('is remembered on every tablet, once, and can be forgotten without changing an invoice', async () => {
    const { owner, saleId, lines, addTablet } = await mixedSale();
    await issueTaxInvoice(owner, saleId, cafe);
    const first = await printed(owner, saleId);
    await issueTaxInvoice(owner, await ringUp(owner, lines), {
      ...cafe,
      name: 'Café Sud',
      taxNumber: '987654321',
    });
    await rememberBuyer(owner, { name: 'CAFE SUD', certificate: 'EX-7' });
    await syncAll(owner);
    const buyers = await listBuyers(await addTablet());
    expect(buyers).toMatchObject([{ address: cafe.address, taxNumber: '987654321', certificate: 'EX-7' }]);
    expect(['café', '987 654', 'ex7', 'nord'].map((text) => searchOf(buyers)(text).length)).toEqual([
      1, 1, 1, 0,
    ]);

    await editBuyer(owner, buyers[0].id, { archived: true });
    expect(await listBuyers(owner)).toEqual([]);
    expect(await printed(owner, saleId)).toBe(first);
  });

  test("keeps an exempt sale's certificate, and starts the invoice of their next", async () => {
    const { owner, lines } = await mixedSale();
    await issueTaxInvoice(owner, await ringUp(owner, lines, { exemption: 'EX-7' }), cafe);
    const [buyer] = await listBuyers(owner);
    const saleId = await ringUp(owner, lines, { exemption: exemptionText(buyer) });
    expect((await readInvoiceDraft(owner, saleId)).buyer).toEqual(cafe);
    await issueTaxInvoice(owner, saleId, cafe);
    const paper = await printed(owner, saleId);
    expect(paper).toMatch(/Book +24\.74\s+2 x 12\.3714\s+Tax exempt +0\.00/);
    expect(paper).toContain('Tax exempt: EX-7 | Café Nord');
  });
});

test('an invoice changes only those details of its buyer that were typed for it', async () => {
  const { owner, saleId, lines } = await mixedSale();
  await issueTaxInvoice(owner, saleId, cafe);
  const [{ id }] = await listBuyers(owner);
  await editBuyer(owner, id, { address: '9 New Road' });

  const { buyer: shown } = await readInvoiceDraft(owner, saleId);
  await issueTaxInvoice(owner, saleId, { ...shown, taxNumber: '111' }, shown);
  const edited = [{ name: cafe.name, address: '9 New Road', taxNumber: '111' }];
  expect(await listBuyers(owner)).toMatchObject(edited);

  await issueTaxInvoice(owner, await ringUp(owner, lines), { name: cafe.name, address: '', taxNumber: '' });
  expect(await listBuyers(owner)).toMatchObject(edited);
});
