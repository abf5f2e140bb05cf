import { groupBy } from '@point-sale/core/collections';
import { costOfQuantity, ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { wholePacksFor } from '@point-sale/core/purchasing/packs';
import { addDays } from '@point-sale/core/time/days';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';
import { write } from '@point-sale/till/operations/write';
import { recordListings } from '@point-sale/till/purchasing/listings';
import { listOrders, viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { cancelOrder, reopenOrder, saveOrder } from '@point-sale/till/purchasing/orders';
import { receiveDelivery } from '@point-sale/till/purchasing/receiving';
import { readSupply, type Supply } from '@point-sale/till/purchasing/supply';
import { returnToVendor } from '@point-sale/till/purchasing/undo';
import { listVendors, saveVendor } from '@point-sale/till/purchasing/vendors';
import type { Random } from '../simulate/random';
import { enterCreditNotes, enterWeeklyInvoice, invoiceNumber, payWhatIsDue } from './paperwork';

const supplier = (id: string, name: string, termsDays: number, packOf: number, category?: RegExp) => ({
  vendor: {
    id,
    name,
    termsDays,
    leadDays: 2,
    tax: 'included' as const,
    contactName: 'Trade desk',
    email: `orders@${id}.example.com`,
  },
  packSize: packOf * ONE_UNIT,
  category,
});
const bakery = supplier('bakery', 'Mill Lane Bakery', 7, 1, /Bakery/);
const dairy = supplier('dairy', 'Vale Dairy', 14, 6, /Dairy/);
const growers = supplier('growers', 'Market Growers', 7, 1, /Fruit/);
const wholesaler = supplier('wholesale', 'Coastal Wholesale', 30, 12);
type Supplier = typeof wholesaler;

const supplierOf = ({ product }: Supply) =>
  [bakery, dairy, growers].find(({ category }) => category?.test(product.categoryName ?? '')) ?? wholesaler;

const ORDER_BELOW = 40 * ONE_UNIT;
const ORDER_UP_TO = 70 * ONE_UNIT;
/** Routine ordering stops this long before the demo starts, so that the best sellers have run low. */
const QUIET_DAYS = 8;

/** Each supplier's price list. The wholesaler has the dairy's goods too, for a tenth more. */
async function listPrices(manager: Operator, supplies: Supply[]) {
  const listingOf = (
    { product, packCost: unitCost }: Supply,
    index: number,
    { vendor, packSize }: Supplier,
    markUp = 1,
  ) => ({
    productId: product.id,
    vendorId: vendor.id,
    code: `${vendor.id.slice(0, 2).toUpperCase()}-${1000 + 7 * index}`,
    packSize,
    // Vendors quote whole pence, and the demo's rates are inclusive.
    packCost:
      Math.round(
        costOfQuantity(unitCost, packSize, 2) * markUp * (product.rate?.kind === 'standard' ? 1.2 : 1),
      ) * 100,
  });
  const listings = supplies.flatMap((supply, index) => [
    listingOf(supply, index, supplierOf(supply)),
    ...(supplierOf(supply) === dairy ? [listingOf(supply, index, wholesaler, 1.1)] : []),
  ]);
  await write(manager, (writer) => recordListings(writer, listings));
}

async function order(manager: Operator, { vendor }: Supplier, supplies: Supply[], leadDays: number | null) {
  const { day } = await readWorkplace(manager);
  const lines = supplies.map(({ product, productId, packSize, packCost }) => ({
    ...{ productId, packSize, packCost },
    packs: wholePacksFor(Math.max(ORDER_UP_TO - product.stockQty, 24 * ONE_UNIT), packSize),
  }));
  const expectedOn = leadDays === null ? null : addDays(day, leadDays);
  return saveOrder(manager, { vendorId: vendor.id, expectedOn, lines, send: leadDays !== null });
}

async function receive(manager: Operator, orderId: string, random: Random, share = 1) {
  const { lines: ordered = [], vendorId } = (await viewPurchase(manager, orderId)) ?? {};
  const lines = ordered.map(({ id, outstandingUnits, packSize, packCost }) => ({
    orderLineId: id,
    packs: wholePacksFor(outstandingUnits * share, packSize),
    packCost: random.chance(0.1) ? Math.round(packCost / 97) * 100 : packCost,
  }));
  const invoice =
    vendorId === wholesaler.vendor.id ? { freight: 600 } : { invoice: { number: invoiceNumber(random) } };
  const deliveryId = await receiveDelivery(manager, { id: manager.till.newId(), orderId, lines, ...invoice });
  if (share < 1 || random.chance(0.1)) {
    const damaged = { lines: [{ line: 0, looseUnits: 2 * ONE_UNIT }], reason: 'Damaged in transit' };
    await returnToVendor(manager, { id: manager.till.newId(), deliveryId, ...damaged });
  }
}

/** One morning at the back door. The last days leave an order in every state. */
export async function buyStock(manager: Operator, productIds: string[], daysLeft: number, random: Random) {
  if ((await listVendors(manager)).vendors.length === 0) {
    for (const { vendor } of [bakery, dairy, growers]) await saveVendor(manager, vendor);
    await saveVendor(manager, { ...wholesaler.vendor, opening: { amount: 41_250 } });
    await listPrices(manager, await readSupply(manager, productIds));
  }
  const supplies = await readSupply(manager, productIds);
  const someFrom = (wanted: Supplier) => supplies.filter((supply) => supplierOf(supply) === wanted).slice(-4);

  if (daysLeft >= QUIET_DAYS - 1) {
    for (const { id } of await listOrders(manager, { status: 'ordered' })) await receive(manager, id, random);
  }
  if (daysLeft >= QUIET_DAYS && daysLeft % 4 === 0) {
    const low = supplies.filter(({ product }) => product.stockQty < ORDER_BELOW);
    for (const [from, wanted] of groupBy(low, supplierOf)) await order(manager, from, wanted, 1);
  }
  if (daysLeft % 7 === 3) {
    await enterWeeklyInvoice(manager, wholesaler.vendor.id, random);
    await enterCreditNotes(manager, random);
    // The wholesaler goes unpaid for the last weeks, so that something is overdue.
    await payWhatIsDue(manager, random, daysLeft < 40 ? wholesaler.vendor.id : null);
  }

  if (daysLeft === 5) await order(manager, growers, someFrom(growers), 2);
  if (daysLeft === 2)
    await receive(manager, await order(manager, wholesaler, someFrom(wholesaler), 5), random, 0.4);
  if (daysLeft === 1) {
    const orderId = await order(manager, dairy, someFrom(dairy), 3);
    await cancelOrder(manager, orderId);
    await reopenOrder(manager, orderId);
  }
  if (daysLeft === 0) await order(manager, bakery, someFrom(bakery), null);
}
