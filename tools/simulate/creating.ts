import type { Role } from '@point-sale/core/access/schemas';
import { saveUser } from '@point-sale/till/access/users';
import { rememberBuyer } from '@point-sale/till/buyers/buyers';
import { saveCategory } from '@point-sale/till/catalog/categories';
import { saveProduct } from '@point-sale/till/catalog/products';
import { saveExpense } from '@point-sale/till/expenses/expenses';
import { listExpenseRates } from '@point-sale/till/expenses/tax';
import { readWorkplace } from '@point-sale/till/operations/operator';
import { saveVendor } from '@point-sale/till/purchasing/vendors';
import { anyPin, anyText, type FormName } from './forms';
import type { Scene } from './scene';

/** Gives a new record its id, and tells the model what was typed. */
function newRecord<Fields extends Record<string, unknown>>(
  { operator, intend }: Scene,
  form: FormName,
  fields: Fields,
) {
  const id = operator.till.newId();
  intend(form, { did: 'create', form, recordId: id, fields });
  return { ...fields, id };
}

export function addProduct(scene: Scene, sku: string, openingStock: number) {
  const { operator, random, intend } = scene;
  const typed = { name: sku, sku, salePrice: random.below(900), reorderLevel: random.below(20_000) };
  const product = newRecord(scene, 'product', { ...typed, categoryId: null, taxRateId: null });
  intend('stockCount', { did: 'count', productId: product.id, qty: openingStock });
  return saveProduct(operator, { ...product, openingStock, unitCost: random.below(90_000) });
}

export function addUser(scene: Scene, role: Role) {
  const typed = { displayName: anyText(scene), role, storeIds: [scene.operator.storeId], active: true };
  return saveUser(scene.operator, { ...newRecord(scene, 'user', typed), pin: anyPin(scene) });
}

export const addBuyer = (scene: Scene) =>
  rememberBuyer(
    scene.operator,
    newRecord(scene, 'buyer', { name: anyText(scene), certificate: anyText(scene) }),
  );

export const addCategory = (scene: Scene) =>
  saveCategory(scene.operator, newRecord(scene, 'category', { name: anyText(scene), defaultRateId: null }));

export const addVendor = (scene: Scene) =>
  saveVendor(scene.operator, newRecord(scene, 'vendor', { name: anyText(scene), phone: '', termsDays: 30 }));

export async function addExpense(scene: Scene) {
  const { operator, random } = scene;
  const { day } = await readWorkplace(operator);
  const amount = 1 + random.below(90_000);
  const rateId = random.pick(await listExpenseRates(operator, day))?.id ?? null;
  const firstTax = rateId && random.chance(0.5) ? random.below(Math.ceil(amount / 2)) : null;
  const typed = newRecord(scene, 'expense', { day, category: 'Rent', note: '', amount, rateId, firstTax });
  return saveExpense(operator, { ...typed, typedTaxes: [firstTax] });
}
