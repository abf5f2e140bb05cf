import { byId, groupBy } from '@point-sale/core/collections';
import { documentLines, parseOrRefuse, day as dayField } from '@point-sale/core/fields';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { stillADraft } from '@point-sale/core/purchasing/checks';
import { isOpen, type LineProgress } from '@point-sale/core/purchasing/history';
import { count, unitsIn, type Count } from '@point-sale/core/purchasing/packs';
import { billedTotal, deliveryCostEvents, priceDelivery } from '@point-sale/core/purchasing/pricing';
import { invoice, pack, type Invoice, type Pack } from '@point-sale/core/purchasing/schemas';
import { Refusal } from '@point-sale/core/refusal';
import type { PaymentMethod } from '@point-sale/core/sales/schemas';
import { movingAverageCost } from '@point-sale/core/stock/moving-average';
import type { Day } from '@point-sale/core/time/days';
import { hasChange } from '../log/changes';
import { requirePermission, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import { afterCosts } from '../stock/ordering';
import { placeGoods } from './arrival';
import {
  readLineSources,
  requireActiveVendor,
  requireNotFuture,
  requireOrder,
  type QueryContext,
} from './purchases';
import { findInvoice, readBalance } from './statement';
import { storedDeliveryDraft } from './delivery-draft';

/** Of an order's line, at the order's cost unless another was billed; or of a product that was not ordered. */
export type ReceivedLine = Count &
  ({ orderLineId: string; packCost?: number } | (Pack & { productId: string; rateId?: string | null }));

export interface DeliveryInput extends Partial<Invoice> {
  /** Chosen when counting starts, so that a double tap makes one delivery. */
  id: string;
  /** Left out for a delivery with no order, which names its vendor. */
  orderId?: string | null;
  vendorId?: string | null;
  day?: Day;
  lines: readonly ReceivedLine[];
  /** Pays for the delivery in the same step. */
  paidBy?: PaymentMethod | null;
  /** The receiver has confirmed that more came than was outstanding. */
  acceptExcess?: boolean;
  /** A count on the delivery's own day raised stock because these goods were on the shelf already. */
  includedInCount?: boolean;
}

async function readSource({ db }: QueryContext, { id, orderId, vendorId = null }: DeliveryInput) {
  if (!orderId) {
    const vendor = await requireActiveVendor(db, vendorId);
    return { purchaseId: id, vendorId: vendor.id, ordered: new Map<string, LineProgress>() };
  }
  const { sent, status, lines } = await requireOrder(db, orderId);
  if (!sent) throw stillADraft();
  if (!isOpen(status)) throw new Refusal('notOpen', 'Only an order that is still awaited can be received.');
  return { purchaseId: orderId, vendorId: sent.data.vendorId, ordered: byId(lines) };
}

async function draftDelivery(context: QueryContext, input: DeliveryInput, currencyDigits: number) {
  const { invoiceNumber = '', invoiceTotal = null, freight = 0, freightTax = 0 } = input;
  const billed = parseOrRefuse(invoice, { invoiceNumber, invoiceTotal, freight, freightTax });
  const day = parseOrRefuse(dayField, input.day ?? context.day);
  requireNotFuture(day, context.day);
  const { ordered, ...source } = await readSource(context, input);
  const { productOf, rateOf } = await readLineSources(context, [
    ...[...ordered.values()].map(({ productId }) => productId),
    ...input.lines.flatMap((line) => ('productId' in line ? line.productId : [])),
  ]);

  function termsOf(line: ReceivedLine) {
    if (!('orderLineId' in line)) {
      const rate = rateOf(line.rateId ?? null, day);
      return { ...line, rate, orderLineId: null, outstandingUnits: Infinity };
    }
    const orderLine = ordered.get(line.orderLineId);
    if (!orderLine) throw new Refusal('invalid', 'The order has no such line.');
    return { ...orderLine, orderLineId: orderLine.id, packCost: line.packCost ?? orderLine.packCost };
  }
  const counts = parseOrRefuse(documentLines(count), input.lines);
  const counted = input.lines
    .map(termsOf)
    .map(({ productId, rate, orderLineId, outstandingUnits, ...terms }, index) => {
      const { packSize, packCost } = parseOrRefuse(pack, terms);
      const units = unitsIn(counts[index] ?? {}, packSize);
      if (units === 0) throw new Refusal('invalid', 'Enter more than zero.');
      const { name } = productOf(productId);
      const excess = Math.max(units - outstandingUnits, 0);
      return { productId, name, packSize, packCost, rate, units, orderLineId, excess };
    });

  const goods = await placeGoods(
    context,
    [...groupBy(counted, ({ productId }) => productId)].map(([productId, group]) => ({
      ...productOf(productId),
      productId,
      units: sumBy(group, ({ units }) => units),
    })),
    { day, includedInCount: input.includedInCount ?? false },
  );
  const placements = new Map(goods.map(({ productId, placement }) => [productId, placement]));
  const lines = counted.map((line) => ({
    happenedAt: null,
    since: null,
    base: 0,
    ...line,
    ...placements.get(line.productId),
  }));

  return {
    delivery: { ...source, ...billed, day, ...priceDelivery(lines, freight, currencyDigits) },
    productOf,
    goods,
  };
}

/** Makes a delivery and returns its id. Giving the same id again does nothing. */
export const receiveDelivery = (operator: Operator, input: DeliveryInput) =>
  write(operator, async (writer) => {
    writer.require('purchase');
    const { id, paidBy } = input;
    const { db } = writer;
    if (await hasChange(db, id)) return id;
    const { delivery } = await draftDelivery(writer, input, operator.till.currencyDigits);
    const excessive = delivery.lines.find(({ excess }) => excess > 0);
    if (excessive && !input.acceptExcess) {
      throw new Refusal('excess', 'That is more of {{name}} than is outstanding.', { name: excessive.name });
    }
    const after = await afterCosts(
      db,
      delivery.lines.map(({ productId }) => productId),
    );
    const number = await writer.nextNumber('DL-');
    writer.record('delivery', { ...delivery, number }, { id, after });

    const { vendorId, purchaseId, day } = delivery;
    const amount = billedTotal(delivery);
    if (paidBy && amount > 0) {
      const details = {
        day,
        amount,
        tax: 0,
        method: paidBy,
        reference: delivery.invoiceNumber || number,
        note: '',
      };
      writer.record('vendorEntry', { type: 'payment', vendorId, purchaseId, ...details });
    }
    await storedDeliveryDraft(operator.storeId, input.orderId ?? null).clear(db);
    return id;
  });

export type DeliveryPreview = Awaited<ReturnType<typeof previewDelivery>>;

/** What receiving this would do to stock, cost and the vendor's balance. */
export async function previewDelivery(operator: Operator, input: DeliveryInput) {
  const { db, currencyDigits } = operator.till;
  const context = { ...(await requirePermission(operator, 'purchase')), db };
  const { delivery, productOf, goods } = await draftDelivery(context, input, currencyDigits);
  const arriving = groupBy(
    deliveryCostEvents({ id: input.id, at: context.now, data: delivery }),
    ({ productId }) => productId,
  );
  const products = goods.map(({ productId, stock, mayBeCounted, earlier }) => {
    const events = (arriving.get(productId) ?? []).map(({ event }) => event);
    const cost = {
      before: movingAverageCost(earlier, currencyDigits),
      after: movingAverageCost([...earlier, ...events], currencyDigits),
    };
    return { productId, name: productOf(productId).name, stock, cost, mayBeCounted };
  });

  const balance = await readBalance(db, delivery.vendorId);
  const owed = billedTotal(delivery);
  return {
    delivery,
    products,
    owed,
    balance: { before: balance, after: input.paidBy ? balance : balance + owed },
    /** An earlier delivery with this invoice number. */
    repeated: await findInvoice(db, delivery.vendorId, delivery.invoiceNumber),
  };
}
