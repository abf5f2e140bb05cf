import { targetMissing } from '@point-sale/core/log/check-kit';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { saveProduct } from '@point-sale/till/catalog/products';
import type { Operator } from '@point-sale/till/operations/operator';
import { addVendorEntry } from '@point-sale/till/purchasing/entries';
import { viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { cancelOrder, saveOrder } from '@point-sale/till/purchasing/orders';
import { receiveDelivery } from '@point-sale/till/purchasing/receiving';
import { returnToVendor, reverseDocument } from '@point-sale/till/purchasing/undo';
import { refundSale, voidSale } from '@point-sale/till/sales/undo';
import { countStock } from '@point-sale/till/stock/adjust';
import { changePercent } from '@point-sale/till/tax/rates';
import { ringUp } from '../harness/selling';
import { syncAll } from '../harness/shop';
import type { Step } from './case';
import type { Stage } from './set-up';

type Typed = string | null | undefined;

const discountOf = ({ parse }: NumberFormats, typed?: { percent: string } | { amount: string } | null) => {
  if (!typed) return null;
  return 'percent' in typed
    ? { percent: parse('percent', typed.percent) }
    : { amount: parse('money', typed.amount) };
};

const countOf = ({ parse }: NumberFormats, { qty, units }: { qty?: Typed; units?: Typed }) => ({
  packs: parse('quantity', qty ?? '0'),
  looseUnits: parse('quantity', units ?? '0'),
});

/** The order's screen, as this tablet would show it. */
async function openOrder(operator: Operator, documentId: string) {
  const purchase = await viewPurchase(operator, documentId);
  if (!purchase) throw targetMissing();
  return { ...purchase, lineId: (index: number) => purchase.lines[index]?.id ?? '' };
}

/** Does what a user would, and returns the id of what that made. Throws the app's `Refusal`. */
export async function playStep(
  { tablets, formats, vendorId, labels }: Stage,
  step: Step,
): Promise<string | void> {
  const operator = tablets[step.on];
  const { parse } = formats;
  const id = operator.till.newId();

  switch (step.do) {
    case 'sell': {
      const lines = step.lines.map(({ product, qty, discount }) => ({
        productId: labels('product').idOf(product),
        qty: parse('quantity', qty),
        discount: discountOf(formats, discount),
      }));
      const exemption = step.exempt ? 'Exemption certificate' : null;
      return ringUp(operator, lines, { discount: discountOf(formats, step.discount), exemption });
    }
    case 'refund': {
      const lines = step.lines.map(({ line, qty }) => ({ line, qty: parse('quantity', qty) }));
      return refundSale(operator, {
        id,
        saleId: labels('sell').idOf(step.sale),
        lines,
        method: 'cash',
        reason: '',
      });
    }
    case 'void':
      return voidSale(operator, labels('sell').idOf(step.sale));
    case 'changeRate':
      return changePercent(operator, {
        rateId: labels('rate').idOf(step.rate),
        parts: [{ name: 'Part 1', pct: parse('percent', step.ratePct) }],
        from: step.from ?? undefined,
      });
    case 'edit':
      return saveProduct(operator, {
        id: labels('product').idOf(step.product),
        ...(step.price !== undefined && { salePrice: parse('money', step.price) }),
        ...(step.rate !== undefined && { taxRateId: labels('rate').optionalIdOf(step.rate) }),
        ...(step.reorderLevel !== undefined && { reorderLevel: parse('quantity', step.reorderLevel) }),
      });
    case 'count':
      return countStock(operator, {
        productId: labels('product').idOf(step.product),
        counted: parse('quantity', step.qty),
      });
    case 'order': {
      const lines = step.lines.map(({ product, qty, unitCost, packSize, rate }) => ({
        productId: labels('product').idOf(product),
        packs: parse('quantity', qty),
        packSize: parse('quantity', packSize ?? '1'),
        packCost: parse('cost', unitCost),
        rateId: labels('rate').optionalIdOf(rate),
      }));
      return saveOrder(operator, { vendorId, lines, send: true });
    }
    case 'receive': {
      const order = await openOrder(operator, labels('order').idOf(step.order));
      const lines = step.lines.map(({ line, unitCost, ...counted }) => ({
        orderLineId: order.lineId(line),
        packCost: typeof unitCost === 'string' ? parse('cost', unitCost) : undefined,
        ...countOf(formats, counted),
      }));
      const freight = parse('money', step.freight ?? '0');
      const day = step.day ?? undefined;
      return receiveDelivery(operator, { id, orderId: order.id, lines, freight, day, acceptExcess: true });
    }
    case 'return': {
      const deliveryId = labels('receive').idOf(step.delivery);
      const order = await openOrder(operator, deliveryId);
      const delivered = order.deliveries.find((delivery) => delivery.id === deliveryId)?.data.lines ?? [];
      const lines = step.lines.map(({ line, ...counted }) => ({
        line: delivered.findIndex(({ orderLineId }) => orderLineId === order.lineId(line)),
        ...countOf(formats, counted),
      }));
      return returnToVendor(operator, { id, deliveryId, lines, replace: step.replace });
    }
    case 'reverse': {
      const targetId = step.delivery
        ? labels('receive').idOf(step.delivery)
        : labels('pay').idOf(step.payment);
      return reverseDocument(operator, { targetId, reason: 'Entered by mistake' });
    }
    case 'cancel':
      return cancelOrder(operator, labels('order').idOf(step.order));
    case 'pay':
      return addVendorEntry(operator, {
        id,
        vendorId,
        type: 'payment',
        method: 'cash',
        amount: parse('money', step.amount),
      });
    case 'sync':
      return syncAll(tablets.A, tablets.B);
  }
}
