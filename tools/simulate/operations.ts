import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { addDays } from '@point-sale/core/time/days';
import { setOwnPin } from '@point-sale/till/access/pins';
import { listCategories, moveCategory } from '@point-sale/till/catalog/categories';
import { listProducts, readProduct } from '@point-sale/till/catalog/product-queries';
import { saveProduct } from '@point-sale/till/catalog/products';
import { readWorkplace } from '@point-sale/till/operations/operator';
import { saveListing } from '@point-sale/till/purchasing/listings';
import { listVendors } from '@point-sale/till/purchasing/vendors';
import { adjustStock, countStock } from '@point-sale/till/stock/adjust';
import { approveFailed, retryFailed } from '@point-sale/till/syncing/failed';
import { listUnsynced } from '@point-sale/till/syncing/unsynced';
import { changePercent, createRate, listRates } from '@point-sale/till/tax/rates';
import { randomPurchasingStep } from '../random-purchasing';
import { applySheet, countALine, workDrawer } from './closing';
import { addBuyer, addCategory, addExpense, addProduct, addUser, addVendor } from './creating';
import { saveForm } from './editing';
import { anyPin, anyText, forms } from './forms';
import type { Operation, Scene } from './scene';
import { invoiceRecentSale, refund, sell, voidRecentSale } from './selling';

const idsOf = (records: readonly { id: string }[]) => records.map(({ id }) => id);

const onAnyProduct =
  (operation: (scene: Scene, productId: string, stockQty: number) => Promise<unknown>): Operation =>
  async (scene) => {
    const product = scene.random.pick(await listProducts(scene.operator));
    return product && operation(scene, product.id, product.stockQty);
  };

const count = onAnyProduct(async ({ operator, random, intend }, productId, stockQty) => {
  const qty = random.chance(0.2) ? Math.max(stockQty, 0) : random.below(30) * ONE_UNIT;
  intend('stockCount', { did: 'count', productId, qty });
  await countStock(operator, { productId, counted: qty });
  if ((await readProduct(operator, productId))?.stockQty !== qty) {
    throw new Error(`The stock of ${productId} is not what was just counted.`);
  }
});

const adjust = onAnyProduct(({ operator, random, intend }, productId) => {
  const delta = random.below(9000) - 4500;
  intend('stockAdjustment', { did: 'adjust', productId, qty: delta });
  return adjustStock(operator, { productId, delta, reason: delta < 0 ? 'damage' : 'return', note: '' });
});

const typeCost = onAnyProduct(({ operator, random }, id) =>
  saveProduct(operator, { id, unitCost: random.below(90_000) }),
);

const giveVendorCode = onAnyProduct(async (scene, productId) => {
  const vendorId = scene.random.pick((await listVendors(scene.operator)).vendors)?.id ?? '';
  const fields = { code: anyText(scene) };
  scene.intend('listing', { did: 'edit', form: 'listing', recordId: `${productId}:${vendorId}`, fields });
  return saveListing(scene.operator, { ...fields, productId, vendorId, preferred: scene.random.chance(0.5) });
});

const purchase: Operation = async ({ operator, random, intend }) =>
  randomPurchasingStep(operator, random.next, {
    vendorIds: idsOf((await listVendors(operator)).vendors),
    productIds: idsOf(await listProducts(operator)),
    rateIds: idsOf(await listRates(operator)),
    intend,
  });

const editTaxes: Operation = async (scene) => {
  const { operator, random } = scene;
  const parts = [{ name: 'Tax', pct: random.below(250_000) }];
  const rate = random.pick([...(await listRates(operator)), null]);
  const from = addDays((await readWorkplace(operator)).day, random.below(3));
  if (rate) return changePercent(operator, { rateId: rate.id, parts, from });
  return createRate(operator, {
    name: anyText(scene),
    kind: 'standard',
    inclusive: random.chance(0.5),
    parts,
  });
};

/** Someone who is deactivated goes on working on other tablets, and the server refuses what they make. */
const deactivateOrReactivate: Operation = async (scene) => {
  const shown = scene.random.pick(await forms.user.list(scene.operator));
  return shown && saveForm(scene, { name: 'user', shown }, 'active');
};

const dragCategory: Operation = async ({ operator, random }) =>
  moveCategory(operator, random.pick(await listCategories(operator))?.id ?? '', random.chance(0.5) ? 1 : -1);

const resendFailed: Operation = async ({ operator, random }) => {
  const failed = random.pick(await listUnsynced(operator, 'failed'));
  return (
    failed && (random.chance(0.5) ? approveFailed(operator, [failed.id]) : retryFailed(operator, failed.id))
  );
};

export const cashierOperations = [
  [5, { name: 'sale', run: sell }],
  [1, { name: 'drawer', run: workDrawer }],
] as const;

const byWeight = {
  sale: [10, sell],
  refund: [10, refund],
  'tax invoice': [3, invoiceRecentSale],
  void: [4, voidRecentSale],
  count: [8, count],
  'line on a count sheet': [5, countALine],
  'count sheet applied': [4, applySheet],
  drawer: [14, workDrawer],
  'stock adjustment': [2, adjust],
  'typed cost': [1, typeCost],
  purchasing: [30, purchase],
  'vendor’s code': [3, giveVendorCode],
  'new product': [3, (scene) => addProduct(scene, `SKU-${scene.random.below(6)}`, ONE_UNIT)],
  'new cashier': [2, (scene) => addUser(scene, 'cashier')],
  'new buyer': [1, addBuyer],
  'new category': [1, addCategory],
  'new vendor': [1, addVendor],
  'new expense': [2, addExpense],
  'category dragged': [2, dragCategory],
  'tax edit': [4, editTaxes],
  'user deactivated or reactivated': [6, deactivateOrReactivate],
  'new PIN': [1, (scene) => setOwnPin(scene.operator, anyPin(scene))],
  'retry or approval': [4, resendFailed],
} satisfies Record<string, [number, Operation]>;

export const managerOperations = Object.entries(byWeight).map(
  ([name, [weight, run]]) => [weight, { name, run }] as const,
);
