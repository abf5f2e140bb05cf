import { byId, groupBy } from '@point-sale/core/collections';
import { HUNDRED_PERCENT, ONE_UNIT, scale, sumBy } from '@point-sale/core/money/arithmetic';
import type { ProductVendor } from '@point-sale/core/purchasing/listings';
import { costOfPack, unitsIn } from '@point-sale/core/purchasing/packs';
import {
  daysToCover,
  SALES_DAYS,
  suggestPacks,
  type Demand,
  type ReorderReason,
} from '@point-sale/core/purchasing/reorder';
import type { Pack, VendorTax } from '@point-sale/core/purchasing/schemas';
import { periodsOf } from '@point-sale/core/reports/periods';
import { ratePct } from '@point-sale/core/tax/line-tax';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { addDays } from '@point-sale/core/time/days';
import { readProducts, type ProductView } from '../catalog/product-queries';
import { sql } from 'kysely';
import { anyOf } from '../database/bulk';
import { anyShortId, longId, shortId } from '../log/short-ids';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { readLineRates } from './line-rates';
import { readProductVendors } from './product-vendors';
import { readVendorBook, type QueryContext } from './purchases';
import { readVendorTax } from './vendor-tax';

/** A product as the buyer sees it, with the pack, cost and rate to propose on a new line for one vendor. */
export interface Supply extends Pack, Pick<Demand, 'onOrder' | 'sold'> {
  product: ProductView;
  productId: string;
  rate: AppliedRate | null;
  /** The vendor that was asked about, or else the preferred one. */
  vendorId: string | null;
  vendorName: string | null;
  /** Null if that vendor is not one of the product's. */
  terms: ProductVendor | null;
  /** The drafts that already list the product. */
  draftIds: string[];
  /** What to order now, which may be nothing. */
  packs: number;
  units: number;
  reason: ReorderReason | null;
}

/** Gives each product's recent sales, and the orders that it is on. */
export async function readDemand({ db, store, day }: QueryContext, productIds: readonly string[]) {
  const awaited = await db
    .selectFrom('awaitedLines')
    .selectAll()
    .where('productId', 'in', anyOf(productIds))
    .execute();
  const days = periodsOf({ from: addDays(day, 1 - SALES_DAYS), to: day }, 'day');
  const { rows: sales } = await sql<{ productId: string; qty: number }>`
    select ${longId(sql.ref('sales.productId'))} as productId, sum(qty) as qty from productSales as sales
    where storeId = ${shortId(store.id)} and period in ${anyOf(days)} and sales.productId in ${anyShortId(productIds)}
    group by sales.productId`.execute(db);
  const awaitedOf = groupBy(awaited, ({ productId }) => productId);
  const soldOf = new Map(sales.map(({ productId, qty }) => [productId, qty]));
  return (productId: string) => {
    const lines = awaitedOf.get(productId) ?? [];
    return {
      sold: soldOf.get(productId) ?? 0,
      onOrder: sumBy(lines, ({ draft, units }) => (draft ? 0 : units)),
      draftIds: lines.flatMap(({ draft, orderId }) => (draft ? orderId : [])),
    };
  };
}

/** The vendor's pack and cost, or else the product's own cost, with or without tax as the line will have it. */
function proposedPack(product: ProductView, terms: ProductVendor | null, rate: AppliedRate | null): Pack {
  const packSize = terms?.packSize ?? ONE_UNIT;
  const [packCost, taxIncluded] =
    terms && terms.packCost !== null
      ? [terms.packCost, terms.taxIncluded]
      : [costOfPack({ packSize: ONE_UNIT, packCost: product.unitCost ?? 0 }, packSize), false];
  if (!rate || (taxIncluded ?? rate.inclusive) === rate.inclusive) return { packSize, packCost };
  const withTax = HUNDRED_PERCENT + ratePct(rate);
  return {
    packSize,
    packCost: rate.inclusive
      ? scale(packCost, withTax, HUNDRED_PERCENT)
      : scale(packCost, HUNDRED_PERCENT, withTax),
  };
}

/** In the order of `productIds`. With no `vendorId`, each product is from its preferred vendor. */
export async function readSupply(
  operator: Operator,
  productIds: readonly string[],
  vendorId: string | null = null,
): Promise<Supply[]> {
  const { db } = operator.till;
  const context = { ...(await requirePermission(operator, 'purchase')), db };
  const asked = (await readVendorBook(db)).vendorOf(vendorId);
  const { startingRate } = await readLineRates(context);
  const products = byId(await readProducts(operator, productIds));
  const knownOf = await readProductVendors(db, productIds);
  const demandOf = await readDemand(context, productIds);
  const taxes = new Map<string | null, VendorTax>();

  const supplies: Supply[] = [];
  for (const product of [...new Set(productIds)].flatMap((id) => products.get(id) ?? [])) {
    const { vendors } = knownOf(product.id);
    const terms = vendors.find((other) => (asked ? other.vendorId === asked.id : other.preferred)) ?? null;
    const vendor = asked ?? terms?.vendor ?? null;
    const from = { vendorId: vendor?.id ?? null, vendorName: vendor?.name ?? null, terms };
    const tax = taxes.get(from.vendorId) ?? (await readVendorTax(context, from.vendorId));
    taxes.set(from.vendorId, tax);

    const rate = startingRate(product, tax, context.day);
    const pack = proposedPack(product, terms, rate);
    const demand = demandOf(product.id);
    const suggestion = suggestPacks({ ...product, ...demand }, daysToCover(vendor), pack.packSize);
    const units = unitsIn(suggestion, pack.packSize);
    supplies.push({
      product,
      productId: product.id,
      rate,
      ...from,
      ...pack,
      ...demand,
      ...suggestion,
      units,
    });
  }
  return supplies;
}
readSupply.reads = topics('catalog', 'stock', 'purchasing');
