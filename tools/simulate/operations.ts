import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { paymentMethods } from '@point-sale/core/sales/schemas';
import { adjustmentReasons } from '@point-sale/core/stock/schemas';
import { addDays } from '@point-sale/core/time/days';
import { setOwnPin } from '@point-sale/till/access/pins';
import { saveUser } from '@point-sale/till/access/users';
import { saveBusiness } from '@point-sale/till/business/business';
import { saveStore, saveStoreSettings } from '@point-sale/till/business/stores';
import { listCategories, saveCategory } from '@point-sale/till/catalog/categories';
import { listProducts } from '@point-sale/till/catalog/product-queries';
import { saveProduct } from '@point-sale/till/catalog/products';
import { deleteExpense, saveExpense } from '@point-sale/till/expenses/expenses';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';
import { listVendors, saveVendor } from '@point-sale/till/purchasing/vendors';
import { refundSale, voidSale } from '@point-sale/till/sales/undo';
import { adjustStock } from '@point-sale/till/stock/adjust';
import { approveFailed, retryFailed } from '@point-sale/till/syncing/failed';
import { listUnsynced } from '@point-sale/till/syncing/unsynced';
import { changePercent, createRate, listRates } from '@point-sale/till/tax/rates';
import { ringUp } from '../harness/selling';
import { randomPurchasingStep } from '../random-purchasing';
import type { Random } from './random';
import type { Shop } from './shop';

interface Scene {
  operator: Operator;
  random: Random;
  shop: Shop;
  confirmSale: (saleId: string) => void;
}
type Operation = (scene: Scene) => Promise<unknown>;

const idsOf = (records: readonly { id: string }[]) => records.map(({ id }) => id);
const anyProductId = async ({ operator, random }: Scene) =>
  random.pick(await listProducts(operator))?.id ?? '';

/** One of the last few, so that two tablets often reach for the same sale. */
async function recentSaleId({ operator: { till, storeId }, random }: Scene) {
  const sales = till.db.selectFrom('sales').select('id').where('storeId', '=', storeId);
  return random.pick(await sales.orderBy('id', 'desc').limit(3).execute())?.id ?? '';
}

const sell: Operation = async ({ operator, random, confirmSale }) => {
  const products = (await listProducts(operator)).filter((_, index) => index === 0 || random.chance(0.4));
  const lines = products.map(({ id }) => ({
    productId: id,
    qty: random.pick([ONE_UNIT, 2 * ONE_UNIT, 1250]),
    discount: random.chance(0.2) ? { percent: random.below(140_000) } : null,
  }));
  confirmSale(await ringUp(operator, lines, { method: random.pick(paymentMethods) }));
};

const refund: Operation = async (scene) => {
  const { operator, random } = scene;
  const lines = [{ line: 0, qty: random.pick([ONE_UNIT, 500]) ?? 0 }];
  const saleId = await recentSaleId(scene);
  return refundSale(operator, { id: operator.till.newId(), saleId, lines, method: 'cash', reason: '' });
};

const editProduct: Operation = async (scene) => {
  const { operator, random } = scene;
  const edit = random.pick([
    { salePrice: random.below(2000) },
    { unitCost: random.below(90_000) },
    { categoryId: random.pick(await listCategories(operator))?.id ?? null },
    { taxRateId: random.pick(await listRates(operator))?.id ?? null },
    { archived: random.chance(0.3) },
  ]);
  return saveProduct(operator, { id: await anyProductId(scene), ...edit });
};

const purchase: Operation = async ({ operator, random }) =>
  randomPurchasingStep(operator, random.next, {
    vendorIds: idsOf((await listVendors(operator)).vendors),
    productIds: idsOf(await listProducts(operator)),
    rateIds: idsOf(await listRates(operator)),
  });

const expense: Operation = async ({ operator, random }) => {
  const id = `${operator.storeId}:${random.below(4)}`;
  if (random.chance(0.2)) return deleteExpense(operator, id);
  const { day } = await readWorkplace(operator);
  return saveExpense(operator, { id, day, category: 'Rent', amount: 1 + random.below(90_000) });
};

const editTaxes: Operation = async ({ operator, random }) => {
  const parts = [{ name: 'Tax', pct: random.below(250_000) }];
  const rate = random.pick([...(await listRates(operator)), null]);
  const from = addDays((await readWorkplace(operator)).day, random.below(3));
  if (rate) return changePercent(operator, { rateId: rate.id, parts, from });
  const name = `Rate ${random.below(1000)}`;
  return createRate(operator, { name, kind: 'standard', inclusive: random.chance(0.5), parts });
};

export const someStores = ({ storeIds }: Shop, random: Random) =>
  random.pick([storeIds, storeIds.slice(1), storeIds.slice(0, 1)]) ?? storeIds;

const editStaff: Operation = async ({ operator, random, shop }) => {
  const staff = (await readWorkplace(operator)).users.filter(({ role }) => role !== 'owner');
  const user = random.pick(staff);
  if (user && random.chance(0.55)) return saveUser(operator, { ...user, active: !user.active });
  if (user?.role === 'cashier' && random.chance(0.7)) {
    return saveUser(operator, { ...user, storeIds: someStores(shop, random) });
  }
  const pin = String(1000 + random.below(9000));
  const displayName = `Cashier ${pin}`;
  return saveUser(operator, {
    displayName,
    role: 'cashier',
    storeIds: [operator.storeId],
    active: true,
    pin,
  });
};

const editSettings: Operation = async ({ operator, random }) => {
  const name = `Name ${random.below(100)}`;
  const { store } = await readWorkplace(operator);
  return random.pick([
    () => saveStoreSettings(operator, { cashStep: random.pick([0, 5, 100]) ?? 0 }),
    () => saveStore(operator, { ...store, name }),
    () => saveBusiness(operator, { name }),
    () => saveCategory(operator, { name }),
    () => saveVendor(operator, { name }),
    () => setOwnPin(operator, String(1000 + random.below(9000))),
  ])?.();
};

const resendFailed: Operation = async ({ operator, random }) => {
  const failed = random.pick(await listUnsynced(operator, 'failed'));
  return (
    failed && (random.chance(0.5) ? approveFailed(operator, [failed.id]) : retryFailed(operator, failed.id))
  );
};

export const cashierOperations = [[1, { name: 'sale', run: sell }]] as const;

const byWeight = {
  sale: [10, sell],
  refund: [10, refund],
  void: [4, async (scene) => voidSale(scene.operator, await recentSaleId(scene))],
  'new product': [
    3,
    ({ operator, random }) => {
      const sku = `SKU-${random.below(6)}`;
      return saveProduct(operator, { name: sku, sku, salePrice: random.below(900), openingStock: ONE_UNIT });
    },
  ],
  'product edit': [6, editProduct],
  'stock adjustment': [
    3,
    async (scene) =>
      adjustStock(scene.operator, {
        productId: await anyProductId(scene),
        delta: scene.random.below(9000) - 4500,
        reason: scene.random.pick(adjustmentReasons) ?? 'count',
        note: '',
      }),
  ],
  purchasing: [30, purchase],
  expense: [4, expense],
  'tax edit': [4, editTaxes],
  'staff edit': [10, editStaff],
  'settings edit': [6, editSettings],
  'retry or approval': [4, resendFailed],
} satisfies Record<string, [number, Operation]>;

export const managerOperations = Object.entries(byWeight).map(
  ([name, [weight, run]]) => [weight, { name, run }] as const,
);
