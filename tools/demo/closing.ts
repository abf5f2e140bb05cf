import { expectedCash } from '@point-sale/core/drawer/cash';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { saveStoreSettings } from '@point-sale/till/business/stores';
import { listCategories } from '@point-sale/till/catalog/categories';
import { listProducts } from '@point-sale/till/catalog/product-queries';
import { takenInto } from '@point-sale/till/drawer/contents';
import { readDrawer } from '@point-sale/till/drawer/drawers';
import { moveCash } from '@point-sale/till/drawer/move-cash';
import { closeDrawer, openDrawer } from '@point-sale/till/drawer/open-and-close';
import { saveExpense } from '@point-sale/till/expenses/expenses';
import type { Operator } from '@point-sale/till/operations/operator';
import { adjustStock } from '@point-sale/till/stock/adjust';
import { applyCount, countOnSheet, startCount } from '@point-sale/till/stock/count-sheet';

const FLOAT = 10_000;
/** How far out the drawer was on each of the last days, today first. */
const DIFFERENCES = [0, -150, 0, 0, 20, 0, 0];

/** Returns the drawer's id, on the days since the store began to count it. */
export async function openDay(manager: Operator, daysAgo: number): Promise<string | null> {
  if (daysAgo >= DIFFERENCES.length) return null;
  await saveStoreSettings(manager, { usesDrawer: true });
  return openDrawer(manager, FLOAT);
}

async function countAShelf(manager: Operator) {
  const categoryId = (await listCategories(manager))[0]?.id ?? null;
  const [dropped, stolen, ...others] = await listProducts(manager, { categoryId });
  if (!dropped || !stolen) return;
  const oneLess = { delta: -ONE_UNIT, note: '' };
  await adjustStock(manager, { ...oneLess, productId: dropped.id, reason: 'damage', note: 'Dropped' });
  await adjustStock(manager, { ...oneLess, productId: stolen.id, reason: 'theft' });
  await startCount(manager, categoryId);
  for (const [index, { id, stockQty }] of others.entries())
    await countOnSheet(manager, { productId: id, qty: Math.max(stockQty - (index % 3 ? 0 : ONE_UNIT), 0) });
  await applyCount(manager);
}

export async function closeDay(manager: Operator, drawerId: string, daysAgo: number): Promise<void> {
  const { newId } = manager.till;
  if (daysAgo === 0) {
    await saveExpense(manager, { id: newId(), category: 'Supplies', amount: 640, fromDrawer: true });
    await countAShelf(manager);
  }
  await moveCash(manager, { id: newId(), amount: -2000, reason: 'To the safe' });
  const drawer = await readDrawer(manager, drawerId);
  if (!drawer) return;
  const takings = await takenInto(manager, drawerId);
  const expected = expectedCash(drawer.opening, { takings, movements: drawer.movements, unfinished: 0 });
  await closeDrawer(manager, { drawerId, counted: expected + (DIFFERENCES[daysAgo] ?? 0) });
}
