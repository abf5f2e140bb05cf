import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { addToCart, type Cart } from '@point-sale/core/sales/cart';
import { priceCart } from '@point-sale/core/sales/pricing';
import { paymentMethods } from '@point-sale/core/sales/schemas';
import { cashStepFor, dueBy, type Tender } from '@point-sale/core/sales/settlement';
import { issueTaxInvoice } from '@point-sale/till/buyers/tax-invoices';
import { listProducts, readProduct } from '@point-sale/till/catalog/product-queries';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';
import { readSale } from '@point-sale/till/sales/history';
import { sell as sellCart } from '@point-sale/till/sales/sell';
import { refundSale, voidSale } from '@point-sale/till/sales/undo';
import { fillCart } from '../harness/selling';
import { openDrawerId } from './closing';
import { anyText } from './forms';
import type { Operation, Scene } from './scene';

/** One of the last few, so that two tablets often reach for the same sale. */
async function recentSaleId({ operator: { till, storeId }, random }: Scene) {
  const sales = till.db.selectFrom('sales').select('id').where('storeId', '=', storeId);
  return random.pick(await sales.orderBy('id', 'desc').limit(3).execute())?.id ?? '';
}

async function readSaved(operator: Operator, saleId: string) {
  const history = await readSale(operator, saleId);
  if (!history) throw new Error(`There is no receipt for ${saleId}, which was just saved.`);
  return history;
}

/** Now and then the first line has a scale's price label, or a barcode that no product has is sold too. */
function withOddLines(cart: Cart, { random }: Scene): Cart {
  const [first, ...others] = cart.lines;
  if (!first) return cart;
  if (random.chance(0.1))
    return { ...cart, lines: [{ ...first, labelPrice: random.below(2000) }, ...others] };
  const unknown = { ...first, productId: null, sku: `99${random.below(5)}`, unitPrice: random.below(900) };
  return random.chance(0.1) ? addToCart(cart, unknown) : cart;
}

/** Now and then a colleague has taken part of the money. */
async function tendersFor(cart: Cart, { operator, random }: Scene): Promise<Tender[]> {
  const { settings, users } = await readWorkplace(operator);
  const { total } = priceCart(cart);
  const step = cashStepFor(total, settings.cashStep);
  const anyMethod = () => random.pick(paymentMethods) ?? 'cash';
  const part = total > step && random.chance(0.3) ? random.below(total - step) : 0;
  const method = anyMethod();
  return [
    ...(part > 0 ? [{ method: anyMethod(), amount: part, takenBy: random.pick(users)?.id }] : []),
    ...(total > 0 ? [{ method, amount: dueBy(method, total - part, step) }] : []),
  ];
}

export const sell: Operation = async (scene) => {
  const { operator, random, intend } = scene;
  const products = (await listProducts(operator)).filter((_, index) => index === 0 || random.chance(0.4));
  const lines = products.map(({ id }) => ({
    productId: id,
    qty: random.pick([ONE_UNIT, 2 * ONE_UNIT, 1250]) ?? 0,
    discount: random.chance(0.2) ? { percent: random.below(140_000) } : null,
  }));
  const cart = withOddLines(await fillCart(operator, lines), scene);
  const payments = await tendersFor(cart, scene);
  const paid = { storeId: operator.storeId, cashierId: operator.userId, payments };
  intend('sale', { did: 'sell', goods: lines, paid, drawerId: await openDrawerId(operator) });
  await sellCart(operator, cart, payments);
  for (const [index, { productId, qty }] of lines.entries()) {
    if ((await readProduct(operator, productId))?.stockQty !== (products[index]?.stockQty ?? 0) - qty) {
      throw new Error(`The sale ${cart.id} did not come off the stock that its tablet showed.`);
    }
  }
};

export const refund: Operation = async (scene) => {
  const { operator, random, intend } = scene;
  const [id, saleId] = [operator.till.newId(), await recentSaleId(scene)];
  const method = random.chance(0.5) ? random.pick(paymentMethods) : null;
  const writtenOff = random.chance(0.25);
  const drawerId = await openDrawerId(operator);
  intend('refund', async (till) => {
    const { sale, refunds } = await readSaved({ ...operator, till }, saleId);
    const { lines = [], payments = [] } = refunds.find((made) => made.id === id)?.data ?? {};
    const goods = lines.flatMap(({ productId, qty }) => (productId ? { productId, qty } : []));
    const paid = { storeId: operator.storeId, cashierId: sale.actorId, payments };
    return { did: 'refund', goods, writtenOff, paid, drawerId };
  });
  const lines = [{ line: 0, qty: random.pick([ONE_UNIT, 500]) ?? 0 }];
  return refundSale(operator, { id, saleId, lines, method, writtenOff, reason: '' });
};

export const invoiceRecentSale: Operation = async (scene) => {
  const saleId = await recentSaleId(scene);
  const buyer = { name: anyText(scene), address: anyText(scene), taxNumber: anyText(scene) };
  scene.intend('taxInvoice', { did: 'invoiceBuyer', saleId, buyer });
  return issueTaxInvoice(scene.operator, saleId, buyer);
};

export const voidRecentSale: Operation = async (scene) => {
  const saleId = await recentSaleId(scene);
  scene.intend('saleVoid', { did: 'void', saleId, drawerId: await openDrawerId(scene.operator) });
  return voidSale(scene.operator, saleId);
};
