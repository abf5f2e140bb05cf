import { ringUp } from '../../../tools/harness/selling';
import { syncAll } from '../../../tools/harness/shop';
import { saveProduct } from '../../src/catalog/products';
import { saveExpense } from '../../src/expenses/expenses';
import { taxReturnDocument } from '../../src/filing/return-document';
import { createRate, listRates } from '../../src/tax/rates';
import { exportJob } from './exports';

/** Two tablets of a shop that sells a 100.00 mug with GST and QST added. */
export async function inQuebec(shop) {
  const { owner, clock } = shop;
  const parts = [
    { name: 'GST', pct: 50000 },
    { name: 'QST', pct: 99750 },
  ];
  const rateId = await createRate(owner, {
    name: 'Both',
    kind: 'standard',
    inclusive: false,
    parts,
    isDefault: true,
  });
  const productId = await saveProduct(owner, { name: 'Mug', sku: 'MUG', salePrice: 10000 });
  await syncAll(owner);
  return {
    ...shop,
    rateId,
    productId,
    other: await shop.addTablet(),
    sell: (tablet, extras = {}) => ringUp(tablet, [{ productId }], extras),
    async spend(tablet, id, day = '2027-03-01') {
      const [rate] = await listRates(tablet);
      return saveExpense(tablet, { id, day, category: 'Office', amount: 2300, rateId: rate.id });
    },
    moveTo: (day) => (clock.now = Date.parse(`${day}T10:00:00Z`)),
  };
}

export async function sheetsOfReturn(operator, which) {
  const { tables } = await taxReturnDocument(operator, which, exportJob('xlsx', 'CAD'));
  return Object.fromEntries(tables.map(({ title, rows, footer = [] }) => [title, [...rows, ...footer]]));
}
