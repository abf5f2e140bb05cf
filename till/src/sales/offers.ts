import { DEFAULT_UNIT, type Product } from '@point-sale/core/catalog/schemas';
import { productsOfLines } from '@point-sale/core/log/kind';
import { Refusal } from '@point-sale/core/refusal';
import type { Cart, CartItem, Offer } from '@point-sale/core/sales/cart';
import { labelledPack, type ScaleLabel } from '@point-sale/core/sales/scale-labels';
import { businessDay } from '@point-sale/core/time/days';
import { readProducts, type ProductView } from '../catalog/product-queries';
import { anyOf } from '../database/bulk';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import type { Writer } from '../operations/write';
import { readStoreRates } from '../tax/rate-book';

/** All that a cart needs of a product. */
export type RatedProduct = Product & Pick<ProductView, 'rate'>;

export const cartItemOf = ({ id, name, sku, unit, salePrice, rate, fractional, archived }: RatedProduct) => ({
  productId: id,
  name,
  sku,
  unit,
  unitPrice: salePrice,
  rate,
  fractional,
  archived,
});

/** A product on its way to the cart, whose weight or price may be yet to be typed. */
export interface Picked {
  item: CartItem;
  asksPrice: boolean;
  qty?: number;
}

export function pickProduct(product: RatedProduct, qty?: number, label?: ScaleLabel | null): Picked {
  const { asksPrice } = product;
  if (!label) return { item: cartItemOf(product), asksPrice, qty };
  const [item, packed] = labelledPack(cartItemOf(product), label);
  return { item, asksPrice: asksPrice && label.holds === 'weight', qty: packed };
}

interface UnknownGoods {
  code: string;
  unitPrice: number;
  categoryId: string | null;
  /** What the line is called if it has no category to be named after. */
  name: string;
}

/** Goods whose barcode no product has, at a typed price and their category's tax. */
export async function unknownItem(operator: Operator, goods: UnknownGoods): Promise<CartItem> {
  const workplace = await requirePermission(operator, 'sell');
  if (!workplace.settings.sellsUnknownCodes)
    throw new Refusal('forbidden', 'This store does not sell unknown barcodes.');
  const { categories, rateFor } = await readStoreRates(operator.till.db, workplace);
  const category = categories.get(goods.categoryId ?? '');
  return {
    productId: null,
    categoryId: category?.id,
    name: category?.name ?? goods.name,
    sku: goods.code,
    unit: DEFAULT_UNIT,
    unitPrice: goods.unitPrice,
    ownPrice: true,
    rate: rateFor({ taxRateId: null, categoryId: goods.categoryId }).rate,
  };
}

/** The categories whose rates a cart's unknown barcodes have. */
export const categoriesOfLines = ({ lines }: Cart) =>
  lines.filter(({ productId }) => !productId).map(({ categoryId }) => categoryId ?? null);

/** Today's price and rate of each product, and rate of each category. */
export async function readOffers(
  operator: Operator,
  productIds: string[],
  categoryIds: (string | null)[],
): Promise<Offer[]> {
  const products = productIds.length === 0 ? [] : (await readProducts(operator, productIds)).map(cartItemOf);
  if (categoryIds.length === 0) return products;
  const { rateFor } = await readStoreRates(operator.till.db, await requirePermission(operator, 'sell'));
  const categories = categoryIds.map((categoryId) => ({
    productId: null,
    categoryId: categoryId ?? undefined,
    rate: rateFor({ taxRateId: null, categoryId }).rate,
  }));
  return [...products, ...categories];
}
readOffers.reads = topics('catalog');

/** A sale's day and its rates come from one moment, so a cart from before midnight sells only if its rates still hold. */
export async function requireTodaysRates(writer: Writer, cart: Cart): Promise<void> {
  if (businessDay(cart.startedAt, writer.store.timeZone) === writer.day) return;
  const { rateFor } = await readStoreRates(writer.db, writer);
  const products = await writer.db
    .selectFrom('products')
    .select(['id', 'taxRateId', 'categoryId'])
    .where('id', 'in', anyOf(productsOfLines(cart)))
    .execute();
  for (const { productId, categoryId = null, rate } of cart.lines) {
    const goods = productId ? products.find(({ id }) => id === productId) : { taxRateId: null, categoryId };
    if (goods && JSON.stringify(rateFor(goods).rate) !== JSON.stringify(rate))
      throw new Refusal('newRates', 'Tax changed at midnight. Check the new total, then confirm.');
  }
}
