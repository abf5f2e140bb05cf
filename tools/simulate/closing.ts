import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { listProducts, readProduct } from '@point-sale/till/catalog/product-queries';
import { moveCash } from '@point-sale/till/drawer/move-cash';
import { closeDrawer, openDrawer } from '@point-sale/till/drawer/open-and-close';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';
import { listSheetRows } from '@point-sale/till/stock/count-queries';
import { applyCount, countOnSheet, startCount } from '@point-sale/till/stock/count-sheet';
import { saveForm } from './editing';
import type { Operation } from './scene';

export const openDrawerId = async (operator: Operator) => (await readWorkplace(operator)).drawer?.id ?? null;

/** Whatever comes next for this tablet's drawer: opening it, moving cash or closing it. */
export const workDrawer: Operation = async (scene) => {
  const { operator, random, intend } = scene;
  const { settings, drawer } = await readWorkplace(operator);
  const cash = 1 + random.below(20_000);
  if (!drawer) {
    if (!settings.usesDrawer) await saveForm(scene, { name: 'storeSettings', shown: settings }, 'usesDrawer');
    intend('drawerOpening', { did: 'open drawer', float: cash });
    return openDrawer(operator, cash);
  }
  if (random.chance(0.3)) {
    intend('drawerClosing', { did: 'close drawer', drawerId: drawer.id, counted: cash });
    return closeDrawer(operator, { drawerId: drawer.id, counted: cash });
  }
  const amount = random.chance(0.5) ? cash : -cash;
  intend('cashMovement', { did: 'move cash', drawerId: drawer.id, amount });
  return moveCash(operator, { id: operator.till.newId(), amount, reason: 'Change' });
};

/** The line stays on the sheet while the shop works on. */
export const countALine: Operation = async ({ operator, random }) => {
  const product = random.pick(await listProducts(operator));
  if (!product) return;
  await startCount(operator, null);
  await countOnSheet(operator, { productId: product.id, qty: random.below(30) * ONE_UNIT });
  if ((await readProduct(operator, product.id))?.stockQty !== product.stockQty)
    throw new Error(`The stock of ${product.id} moved before its count was applied.`);
};

export const applySheet: Operation = async ({ operator, intend }) => {
  const rows = await listSheetRows(operator, { counted: true, limit: 1000 });
  for (const { id, line } of rows.toSorted((a, b) => (a.id < b.id ? -1 : 1))) {
    if (line) intend('stockCount', { did: 'count', productId: id, qty: line.counted, countedAt: line.stamp });
  }
  await applyCount(operator);
};
