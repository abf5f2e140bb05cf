import { targetMissing } from '@point-sale/core/log/check-kit';
import type { NumberFormats } from '@point-sale/core/money/formats';
import type { Operator } from '@point-sale/till/operations/operator';
import { addVendorEntry } from '@point-sale/till/purchasing/entries';
import { enterInvoice } from '@point-sale/till/purchasing/invoices';
import { viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { cancelOrder, saveOrder } from '@point-sale/till/purchasing/orders';
import { receiveDelivery } from '@point-sale/till/purchasing/receiving';
import { returnToVendor, reverseDocument } from '@point-sale/till/purchasing/undo';
import { listTaxes } from '@point-sale/till/tax/taxes';
import type { Step } from './case';
import { discountOf } from './discount';
import type { Stage } from './set-up';

type PurchasingStep = Extract<
  Step,
  { do: 'order' | 'receive' | 'invoice' | 'withdraw' | 'return' | 'reverse' | 'cancel' | 'pay' }
>;
type Typed = string | null | undefined;

/** A field that a step leaves out stays as the screen proposes it. */
function fieldsOf({ formats: { parse }, labels }: Stage) {
  return {
    typed: (kind: Parameters<NumberFormats['parse']>[0], text: Typed) =>
      typeof text === 'string' ? parse(kind, text) : undefined,
    rateIdOf: (label: Typed) => (label === undefined ? undefined : labels('rate').optionalIdOf(label)),
    countOf: ({ qty, units }: { qty?: Typed; units?: Typed }) => ({
      packs: parse('quantity', qty ?? '0'),
      looseUnits: parse('quantity', units ?? '0'),
    }),
  };
}

/** The order's screen, as this tablet would show it. */
async function openOrder(operator: Operator, documentId: string) {
  const purchase = await viewPurchase(operator, documentId);
  if (!purchase) throw targetMissing();
  return { ...purchase, lineId: (index: number) => purchase.lines[index]?.id ?? '' };
}

/** Where a delivery has one of its order's lines. */
async function lineOfDelivery(operator: Operator, deliveryId: string, orderLine: number) {
  const order = await openOrder(operator, deliveryId);
  const delivered = order.deliveries.find(({ id }) => id === deliveryId)?.lines ?? [];
  return delivered.findIndex(({ orderLineId }) => orderLineId === order.lineId(orderLine));
}

async function playInvoice(stage: Stage, step: Extract<Step, { do: 'invoice' }>) {
  const { tablets, formats, labels } = stage;
  const operator = tablets[step.on];
  const { typed, rateIdOf } = fieldsOf(stage);
  function rateOf(label: Typed) {
    const id = rateIdOf(label);
    return typeof id === 'string' ? { id } : id;
  }
  const lines = [];
  for (const { delivery, line, unitCost, rate, discount } of step.lines ?? []) {
    const deliveryId = labels('receive').idOf(delivery);
    const billed = {
      packCost: typed('cost', unitCost),
      rate: rateOf(rate),
      discount: discountOf(formats, discount),
    };
    lines.push({ deliveryId, line: await lineOfDelivery(operator, deliveryId, line), ...billed });
  }
  const taxIds = new Map((await listTaxes(operator)).map(({ id, name }) => [name, id]));
  const taxes = Object.entries(step.taxes ?? {}).map(
    ([name, amount]) => [taxIds.get(name) ?? name, formats.parse('money', amount)] as const,
  );
  const id = operator.till.newId();
  return enterInvoice(operator, {
    id,
    number: id,
    deliveryIds: step.deliveries.map((label) => labels('receive').idOf(label)),
    lines,
    discount: discountOf(formats, step.discount),
    freight: typed('money', step.freight),
    freightRate: rateOf(step.freightRate),
    taxes: Object.fromEntries(taxes),
    total: typed('money', step.total),
    day: step.day ?? undefined,
    dueDay: step.due ?? undefined,
  });
}

export async function playPurchasingStep(stage: Stage, step: PurchasingStep): Promise<string | void> {
  const { tablets, formats, vendorId, labels } = stage;
  const operator = tablets[step.on];
  const { typed, rateIdOf, countOf } = fieldsOf(stage);
  const id = operator.till.newId();
  const reverse = (targetId: string) => reverseDocument(operator, { targetId, reason: 'Entered by mistake' });

  switch (step.do) {
    case 'order': {
      const lines = step.lines.map(({ product, qty, unitCost, packSize, rate }) => ({
        productId: labels('product').idOf(product),
        packs: typed('quantity', qty),
        packSize: typed('quantity', packSize ?? '1'),
        packCost: typed('cost', unitCost),
        rateId: rateIdOf(rate),
      }));
      return saveOrder(operator, { vendorId, lines, send: true });
    }
    case 'receive': {
      const order = await openOrder(operator, labels('order').idOf(step.order));
      const lines = step.lines.map(({ line, unitCost, free, rate, ...counted }) => ({
        orderLineId: order.lineId(line),
        packCost: typed('cost', unitCost),
        free: typed('quantity', free),
        rateId: rateIdOf(rate),
        ...countOf(counted),
      }));
      const details = { freight: typed('money', step.freight), day: step.day ?? undefined };
      return receiveDelivery(operator, { id, orderId: order.id, lines, ...details, acceptExcess: true });
    }
    case 'invoice':
      return playInvoice(stage, step);
    case 'withdraw':
      return reverse(labels('invoice').idOf(step.invoice));
    case 'return': {
      const deliveryId = labels('receive').idOf(step.delivery);
      const lines = [];
      for (const { line, ...counted } of step.lines)
        lines.push({ line: await lineOfDelivery(operator, deliveryId, line), ...countOf(counted) });
      return returnToVendor(operator, { id, deliveryId, lines, replace: step.replace });
    }
    case 'reverse':
      return reverse(
        step.delivery ? labels('receive').idOf(step.delivery) : labels('pay').idOf(step.payment),
      );
    case 'cancel':
      return cancelOrder(operator, labels('order').idOf(step.order));
    case 'pay': {
      const billIds = (step.for ?? []).map(
        (label) => labels('invoice').get(label) ?? labels('receive').idOf(label),
      );
      const amount = formats.parse('money', step.amount);
      return addVendorEntry(operator, { id, vendorId, type: 'payment', method: 'cash', amount, billIds });
    }
  }
}
