import type { Product } from '@point-sale/core/catalog/schemas';
import { byId } from '@point-sale/core/collections';
import { priceKeepingMargin, type CostChange } from '@point-sale/core/purchasing/margins';
import { readProducts } from '../catalog/product-queries';
import { anyOf } from '../database/bulk';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import type { Writer } from '../operations/write';

/** New shelf prices, by product. */
export type ShelfPrices = Record<string, number>;

export interface MovedCost {
  productId: string;
  cost: CostChange;
}

export type PriceOffer = Awaited<ReturnType<typeof readPriceOffers>>[number];

/** For each product that has a fixed price, the one that keeps its margin. The largest moves are first. */
export async function readPriceOffers(operator: Operator, moved: readonly MovedCost[]) {
  await requirePermission(operator, 'purchase');
  const products = byId(
    await readProducts(
      operator,
      moved.map(({ productId }) => productId),
    ),
  );
  return moved
    .flatMap(({ productId, cost }) => {
      const product = products.get(productId);
      if (!product || product.asksPrice || product.salePrice === 0) return [];
      const { name, salePrice: price, rate } = product;
      return { productId, name, price, rate, cost, offered: priceKeepingMargin(price, cost) };
    })
    .sort((a, b) => Math.abs(b.offered / b.price - 1) - Math.abs(a.offered / a.price - 1));
}
readPriceOffers.reads = topics('catalog');

/** Changes the prices that were accepted for a document's products, with that document. */
export async function recordShelfPrices(
  { db, edit }: Writer,
  { lines }: { lines: readonly { productId: string }[] },
  prices: ShelfPrices = {},
): Promise<void> {
  const ids = lines.map(({ productId }) => productId).filter((id) => id in prices);
  if (ids.length === 0) return;
  const rows = await db
    .selectFrom('products')
    .select(['id', 'storeId', 'data'])
    .where('id', 'in', anyOf(ids))
    .execute();
  for (const { id, storeId, data } of rows)
    edit('product', JSON.parse(data) as Product, { salePrice: prices[id] }, { storeId });
}
