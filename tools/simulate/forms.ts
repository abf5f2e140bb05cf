import type { Product } from '@point-sale/core/catalog/schemas';
import type { Expense } from '@point-sale/core/expenses/schemas';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { DefinitionKind } from '@point-sale/core/log/changes';
import type { Listing } from '@point-sale/core/purchasing/schemas';
import { addDays } from '@point-sale/core/time/days';
import { saveUser } from '@point-sale/till/access/users';
import { saveBusiness } from '@point-sale/till/business/business';
import { saveStore, saveStoreSettings } from '@point-sale/till/business/stores';
import { editBuyer, listBuyers } from '@point-sale/till/buyers/buyers';
import { listCategories, saveCategory } from '@point-sale/till/catalog/categories';
import { listProducts } from '@point-sale/till/catalog/product-queries';
import { saveProduct } from '@point-sale/till/catalog/products';
import { deleteExpense, listExpenses, readExpense, saveExpense } from '@point-sale/till/expenses/expenses';
import { listExpenseRates } from '@point-sale/till/expenses/tax';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';
import { saveListing } from '@point-sale/till/purchasing/listings';
import { listOrders, viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { saveOrder } from '@point-sale/till/purchasing/orders';
import { listVendorChoices, saveVendor } from '@point-sale/till/purchasing/vendors';
import { assignRate } from '@point-sale/till/tax/assign';
import { editTax } from '@point-sale/till/tax/edit-taxes';
import { editRate, listRates } from '@point-sale/till/tax/rates';
import { listTaxes } from '@point-sale/till/tax/taxes';
import type { Scene } from './scene';
import { ALL_DAYS } from './world';

/** A screen on which one kind of definition is edited. */
interface Form<Shown> {
  list: (operator: Operator) => Promise<Shown[]>;
  /** What a user might type into each field. */
  fields: { [Field in keyof Shown]?: (scene: Scene, shown: Shown) => Shown[Field] | Promise<Shown[Field]> };
  /** Fields that are valid only together: changing one saves the others as the form shows them. */
  together?: (keyof Shown)[];
  save: (scene: Scene, edit: Partial<Shown> & { id: string }, shown: Shown) => Promise<unknown>;
}

export type Shown = { id: string } & Record<string, unknown>;
const form = <Record extends { id: string }>(described: Form<Record>) => described as unknown as Form<Shown>;

const limit = 1000;
export const anyText = ({ random }: Scene) => `Text ${random.below(1_000_000)}`;
export const anyPin = ({ random }: Scene) => String(100_000 + random.below(900_000));
const upTo =
  (most: number, unit = 1) =>
  ({ random }: Scene) =>
    (1 + random.below(most)) * unit;
const anyRate = async ({ operator, random }: Scene) =>
  random.pick([...(await listRates(operator)), null]) ?? null;
const anyRateId = async (scene: Scene) => (await anyRate(scene))?.id ?? null;

export const listAllProducts = async (operator: Operator) => [
  ...(await listProducts(operator, { limit })),
  ...(await listProducts(operator, { limit, archived: true })),
];

export async function listPurchases(operator: Operator) {
  const orders = await listOrders(operator, { limit });
  return (await Promise.all(orders.map(({ id }) => viewPurchase(operator, id)))).flatMap(
    (purchase) => purchase ?? [],
  );
}

const asEntered = ({ rate, typedTaxes, ...expense }: Expense) => ({
  ...expense,
  rateId: rate?.id ?? null,
  firstTax: typedTaxes?.[0] ?? null,
});

/** Each vendor's code and cost as they were typed, whatever deliveries have taught since. */
async function listListings({ till, storeId }: Operator) {
  const rows = await till.db.selectFrom('listings').select('data').where('storeId', '=', storeId).execute();
  return rows
    .map(({ data }) => JSON.parse(data) as Listing)
    .map((listing) => ({ ...listing, code: listing.code ?? '', packCost: listing.quote?.packCost }));
}

/** A PIN and a day's percentages are each typed whole, so they have no fields to merge. */
export type FormName = Exclude<DefinitionKind, 'userPin' | 'taxPercent'>;

export const forms: Record<FormName, Form<Shown>> = {
  business: form({
    list: async (operator: Operator) => [(await readWorkplace(operator)).business],
    fields: { name: anyText, taxNumber: anyText, defaultRateId: anyRateId },
    save: ({ operator }, edit) => saveBusiness(operator, edit),
  }),
  store: form({
    list: async (operator: Operator) => [(await readWorkplace(operator)).store],
    fields: { name: anyText, defaultRateId: anyRateId },
    save: ({ operator }, edit) => saveStore(operator, edit),
  }),
  storeSettings: form({
    list: async (operator: Operator) => [(await readWorkplace(operator)).settings],
    fields: {
      receiptFooter: anyText,
      maxCashierDiscountPct: upTo(20, 10_000),
      cashStep: ({ random }) => random.pick([0, 5, 100]) ?? 0,
      sellsUnknownCodes: (_, { sellsUnknownCodes }) => !sellsUnknownCodes,
      usesDrawer: (_, { usesDrawer }) => !usesDrawer,
      scaleLabels: ({ random }) => random.pick(['weight', 'price'] as const) ?? 'off',
    },
    save: ({ operator }, edit) => saveStoreSettings(operator, edit),
  }),
  user: form({
    list: async (operator: Operator) =>
      (await readWorkplace(operator)).users.filter(({ role }) => role !== 'owner'),
    fields: {
      displayName: anyText,
      active: (_, { active }) => !active,
      storeIds({ shop: { storeIds: all, movesManagers }, random }, { role, storeIds }) {
        if (role === 'manager' && !movesManagers) return storeIds;
        return random.pick([all, all.slice(1), all.slice(0, 1)]) ?? all;
      },
    },
    together: ['role', 'storeIds'],
    save: (scene, edit) => saveUser(scene.operator, { ...edit, pin: anyPin(scene) }),
  }),
  tax: form({
    list: listTaxes,
    fields: { number: anyText },
    save: ({ operator }, { id, ...edit }) => editTax(operator, id, edit),
  }),
  taxRate: form({
    list: listRates,
    fields: { name: anyText, inclusive: (_, { inclusive }) => !inclusive },
    save: ({ operator }, { id, ...edit }) => editRate(operator, id, edit),
  }),
  buyer: form({
    list: listBuyers,
    fields: { address: anyText, taxNumber: anyText, certificate: anyText, archived: () => true },
    save: ({ operator }, { id, ...edit }) => editBuyer(operator, id, edit),
  }),
  category: form({
    list: (operator: Operator) => listCategories(operator),
    fields: { name: anyText, defaultRateId: anyRateId },
    save: ({ operator }, edit) => saveCategory(operator, edit),
  }),
  product: form<Product>({
    list: listAllProducts,
    fields: {
      name: anyText,
      salePrice: upTo(2000),
      asksPrice: (_, { asksPrice }) => !asksPrice,
      fractional: (_, { fractional }) => !fractional,
      reorderLevel: upTo(30, ONE_UNIT),
      taxRateId: anyRateId,
      categoryId: async ({ operator, random }) => random.pick(await listCategories(operator))?.id ?? null,
      archived: (_, { archived }) => !archived,
    },
    save: ({ operator, random }, edit) =>
      edit.taxRateId !== undefined && random.chance(0.5)
        ? assignRate(operator, edit.taxRateId, [edit.id])
        : saveProduct(operator, edit),
  }),
  vendor: form({
    list: listVendorChoices,
    fields: { name: anyText, phone: anyText, termsDays: upTo(60) },
    save: ({ operator }, edit) => saveVendor(operator, edit),
  }),
  listing: form({
    list: listListings,
    fields: { code: anyText, packCost: upTo(10 ** 9) },
    save: ({ operator }, edit, { productId, vendorId }) =>
      saveListing(operator, { ...edit, productId, vendorId }),
  }),
  order: form({
    list: async (operator: Operator) =>
      (await listPurchases(operator)).flatMap(({ order }) => order?.data ?? []),
    fields: { note: anyText, expectedOn: ({ random }, { day }) => addDays(day, random.below(30)) },
    save: ({ operator }, edit) => saveOrder(operator, edit),
  }),
  orderLine: form({
    list: async (operator: Operator) => (await listPurchases(operator)).flatMap(({ lines }) => lines),
    fields: { packs: upTo(9, ONE_UNIT), packCost: upTo(300_000) },
    save: ({ operator }, edit, { orderId }) => saveOrder(operator, { id: orderId, lines: [edit] }),
  }),
  expense: form({
    list: async (operator: Operator) =>
      (await listExpenses(operator, { range: ALL_DAYS, limit })).map(asEntered),
    fields: {
      category: anyText,
      note: anyText,
      amount: upTo(90_000),
      firstTax: ({ random }, { amount }) => (random.chance(0.3) ? null : 1 + random.below(amount)),
      rateId: async ({ operator, random }, { day }) =>
        random.pick(await listExpenseRates(operator, day))?.id ?? null,
      archived: ({ random }) => random.chance(0.5),
    },
    together: ['amount', 'firstTax', 'rateId'],
    async save({ operator }, { archived, firstTax, ...edit }) {
      if (archived) return deleteExpense(operator, edit.id);
      const stored = await readExpense(operator, edit.id);
      const kept = edit.rateId === undefined ? undefined : (stored?.typedTaxes ?? []);
      return saveExpense(operator, { ...edit, typedTaxes: firstTax === undefined ? kept : [firstTax] });
    },
  }),
};
