import { CALENDAR_QUARTERS, filingPeriod } from '@point-sale/core/filing/rhythm';
import { addDays, utcDay } from '@point-sale/core/time/days';
import { saveProduct } from '@point-sale/till/catalog/products';
import { receiveDelivery } from '@point-sale/till/purchasing/receiving';
import { saveVendor } from '@point-sale/till/purchasing/vendors';
import { syncOnce } from '@point-sale/till/sync/engine';
import { ringUp } from '../tools/harness/selling';
import { backdate } from '../tools/harness/shop';
import { exportWorkbook } from './support/exports';
import { expect, test } from './support/fixtures';
import { button, field, openTill, text } from './support/steps';

const quarterBefore = (day) =>
  filingPeriod(CALENDAR_QUARTERS, addDays(filingPeriod(CALENDAR_QUARTERS, day).from, -1));
const second = quarterBefore(utcDay(Date.now()));
const first = quarterBefore(second.from);

// A mug is 120.00 on the shelf. The first quarter has two sales and a purchase of 100.00 before tax.
// The second has one sale of its own, and one of the first quarter's that syncs late.
const shops = [
  {
    shape: 'VAT',
    percentage: '20',
    reclaims: true,
    firstReturn: ['VAT, Collected 40.00, Paid 20.00, Net payable 20.00'],
    adjustment: 'VAT, Collected 20.00, Paid 0.00, Net payable 20.00',
    secondReturn: [['VAT', 40, 0, 40]],
  },
  {
    shape: 'GST + QST',
    reclaims: true,
    firstReturn: [
      'GST, Collected 12.00, Paid 5.00, Net payable 7.00',
      'QST, Collected 23.94, Paid 9.98, Net payable 13.96',
    ],
    adjustment: 'QST, Collected 11.97, Paid 0.00, Net payable 11.97',
    secondReturn: [
      ['GST', 12, 0, 12],
      ['QST', 23.94, 0, 23.94],
    ],
  },
  {
    shape: 'Sales tax',
    percentage: '8.875',
    reclaims: false,
    firstReturn: ['Sales tax, Collected 21.30'],
    adjustment: 'Sales tax, Collected 10.65',
    secondReturn: [['Sales tax', 21.3, 0, 21.3]],
  },
];

/** Two quarters of trade on the shop's other tablet, which is left holding a sale of each. */
async function trade({ owner }) {
  const { newId } = owner.till;
  await syncOnce(owner.till);
  const productId = await saveProduct(owner, { name: 'Mug', sku: 'MUG', salePrice: 12000 });
  const vendorId = await saveVendor(owner, { name: 'Pottery' });
  async function on(day, work = () => ringUp(owner, [{ productId }])) {
    backdate(owner, () => Date.parse(`${day}T12:00:00Z`));
    await work();
    backdate(owner, Date.now);
  }
  const lines = [{ productId, packs: 2000, packSize: 1000, packCost: 50_0000 }];
  await on(first.from, () => receiveDelivery(owner, { id: newId(), vendorId, lines }));
  for (const day of [first.from, first.to]) await on(day);
  await syncOnce(owner.till);
  for (const day of [first.to, second.to]) await on(day);
}

async function markAsFiled(page, reference) {
  await button(page, 'Mark as filed').click();
  await field(page, 'Reference').fill(reference);
  await button(page.getByRole('dialog'), 'Mark as filed').click();
  await expect(text(page, new RegExp(`Reference: ${reference}`))).toBeVisible();
}

async function traceToDocument(page, figure, document, address) {
  await button(page, figure).click();
  await button(page, document).click();
  await expect(page).toHaveURL(address);
  await expect(text(page, /Mug/).first()).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Close').click();
}

for (const { shape, percentage, reclaims, firstReturn, adjustment, secondReturn } of shops) {
  test(`a ${shape} shop files two quarters, and a late sale once`, async ({ page, shop }) => {
    const expectFirstReturn = () =>
      Promise.all(firstReturn.map((row) => expect(button(page, row)).toBeVisible()));
    await openTill(page, shop);
    await field(page, 'Menu').click();
    await button(page, 'Taxes').click();
    await button(page, shape).click();
    if (percentage) await field(page, 'Percentage').fill(percentage);
    await button(page, 'Save').click();
    await button(page, /No registration number/)
      .first()
      .click();
    await field(page, 'Registration number').fill('REG 123');
    await button(page, 'Save').click();
    await expect(button(page, /REG 123/)).toBeVisible();
    await button(page, 'Back').click();
    await field(page, 'Dashboard').click();
    await button(page, reclaims ? 'We reclaim it' : 'We do not').click();
    await expect(button(page, 'We do not')).toHaveCount(0);
    await expect(text(page, 'Synced')).toBeVisible();
    await trade(shop);

    await button(page, /^Tax owed so far/).click();
    await page.getByRole('radio', { name: 'Nothing filed yet' }).click();
    await button(page, 'Start').click();
    await text(page, 'Ready to file').click();
    await expectFirstReturn();
    await expect(button(page, /^1 delivery awaits an invoice/)).toHaveCount(reclaims ? 1 : 0);
    await markAsFiled(page, 'R-1');
    if (reclaims) await traceToDocument(page, /^Tax paid: /, /^Pottery/, /orders\//);

    await syncOnce(shop.owner.till);
    await button(page, 'Back').click();
    await button(page, /With adjustments/).click();
    await traceToDocument(
      page,
      adjustment,
      new RegExp(`^MAIN-${first.to.replaceAll('-', '')}-A0002`),
      /sales\//,
    );
    await markAsFiled(page, 'R-2');
    const { sheets } = await exportWorkbook(page);
    expect(sheets['Payable by tax'].slice(0, -1).map(Object.values)).toEqual(secondReturn);
    expect(sheets.About.map((row) => row['Tax return'])).toEqual(expect.arrayContaining(['R-2', 'REG 123']));
    expect('Purchase register' in sheets).toBe(reclaims);

    await button(page, 'Withdraw').click();
    await field(page, 'Reason').fill('Not sent yet');
    await button(page, 'Withdraw return').click();
    await expect(text(page, /counts as never filed: Not sent yet/)).toBeVisible();
    await button(page, 'Back').click();
    await expect(text(page, 'Ready to file')).toBeVisible();
    await button(page, /R-1/).click();
    await expectFirstReturn();
  });
}
