import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { paymentMethods } from '@point-sale/core/sales/schemas';
import { listProducts, readProduct } from '@point-sale/till/catalog/product-queries';
import type { Operator } from '@point-sale/till/operations/operator';
import { readSale } from '@point-sale/till/sales/history';
import { refundSale, voidSale } from '@point-sale/till/sales/undo';
import { ringUp } from '../harness/selling';
import type { Operation, Scene } from './scene';

/** One of the last few, so that two tablets often reach for the same sale. */
async function recentSaleId({ operator: { till, storeId }, random }: Scene) {
  const sales = till.db.selectFrom('sales').select('id').where('storeId', '=', storeId);
  return random.pick(await sales.orderBy('id', 'desc').limit(3).execute())?.id ?? '';
}

/** The receipt of a sale, or of one of its refunds. */
async function readReceipt(operator: Operator, saleId: string, receiptId = saleId) {
  const history = await readSale(operator, saleId);
  const receipt = history && [history.sale, ...history.refunds].find(({ id }) => id === receiptId);
  if (!receipt) throw new Error(`There is no receipt for ${receiptId}, which was just saved.`);
  return { lines: receipt.data.lines, amount: receipt.data.total + receipt.data.rounding };
}

export const sell: Operation = async ({ operator, random, intend }) => {
  const products = (await listProducts(operator)).filter((_, index) => index === 0 || random.chance(0.4));
  const lines = products.map(({ id }) => ({
    productId: id,
    qty: random.pick([ONE_UNIT, 2 * ONE_UNIT, 1250]) ?? 0,
    discount: random.chance(0.2) ? { percent: random.below(140_000) } : null,
  }));
  const [id, method] = [operator.till.newId(), random.pick(paymentMethods) ?? 'cash'];
  intend('sale', async (till) => {
    const { amount } = await readReceipt({ ...operator, till }, id);
    return { did: 'sell', goods: lines, paid: { storeId: operator.storeId, method, amount } };
  });
  await ringUp(operator, lines, { id, method });
  for (const [index, { productId, qty }] of lines.entries()) {
    if ((await readProduct(operator, productId))?.stockQty !== (products[index]?.stockQty ?? 0) - qty) {
      throw new Error(`The sale ${id} did not come off the stock that its tablet showed.`);
    }
  }
};

export const refund: Operation = async (scene) => {
  const { operator, random, intend } = scene;
  const [id, saleId] = [operator.till.newId(), await recentSaleId(scene)];
  const method = random.pick(paymentMethods) ?? 'cash';
  intend('refund', async (till) => {
    const { lines, amount } = await readReceipt({ ...operator, till }, saleId, id);
    return { did: 'refund', goods: lines, paid: { storeId: operator.storeId, method, amount } };
  });
  const lines = [{ line: 0, qty: random.pick([ONE_UNIT, 500]) ?? 0 }];
  return refundSale(operator, { id, saleId, lines, method, reason: '' });
};

export const voidRecentSale: Operation = async (scene) => {
  const saleId = await recentSaleId(scene);
  scene.intend('saleVoid', { did: 'void', saleId });
  return voidSale(scene.operator, saleId);
};
