import { byId, groupBy } from '@point-sale/core/collections';
import { amount, documentLines, parseOrRefuse, quantity, day as dayField } from '@point-sale/core/fields';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { stillADraft } from '@point-sale/core/purchasing/checks';
import { standingFigures } from '@point-sale/core/purchasing/documents';
import { isOpen, type LineProgress } from '@point-sale/core/purchasing/history';
import { count, unitsIn, type Count } from '@point-sale/core/purchasing/packs';
import { allUnits, deliveryCostEvents, priceDelivery } from '@point-sale/core/purchasing/pricing';
import { pack, type Pack } from '@point-sale/core/purchasing/schemas';
import { Refusal } from '@point-sale/core/refusal';
import type { WayToPay } from '@point-sale/core/drawer/cash';
import { movingAverageCost } from '@point-sale/core/stock/moving-average';
import type { Day } from '@point-sale/core/time/days';
import { hasChange } from '../log/changes';
import { requirePermission, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import { afterCosts } from '../stock/ordering';
import { placeGoods } from './arrival';
import { recordPaidNow } from './entries';
import { matchInvoice } from './invoice-matching';
import { draftInvoice, type InvoiceDetails } from './invoices';
import {
  readLineSources,
  requireActiveVendor,
  requireNotFuture,
  requireOrder,
  type QueryContext,
} from './purchases';
import { recordShelfPrices, type ShelfPrices } from './shelf-prices';
import { readBalance } from './statement';
import { readVendorTax } from './vendor-tax';
import { storedDeliveryDraft } from './delivery-draft';

/** Of an order's line, at the order's cost and rate unless others are given; or of a product that was not ordered. */
export type ReceivedLine = Count & { free?: number; rateId?: string | null; inclusive?: boolean } & (
    { orderLineId: string; packCost?: number } | (Pack & { productId: string })
  );

export interface DeliveryInput {
  /** Chosen when counting starts, so that a double tap makes one delivery. */
  id: string;
  /** Left out for a delivery with no order, which names its vendor. */
  orderId?: string | null;
  vendorId?: string | null;
  day?: Day;
  lines: readonly ReceivedLine[];
  freight?: number;
  /** Enters the vendor's invoice in the same step. With no number of its own, it takes the delivery's. */
  invoice?: InvoiceDetails | null;
  /** Pays for the delivery in the same step. */
  paidBy?: WayToPay | null;
  /** The receiver has confirmed that more came than was outstanding. */
  acceptExcess?: boolean;
  /** A count on the delivery's own day raised stock because these goods were on the shelf already. */
  includedInCount?: boolean;
  /** Those that were accepted to keep a margin. */
  prices?: ShelfPrices;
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
  const freight = parseOrRefuse(amount, input.freight ?? 0);
  const day = parseOrRefuse(dayField, input.day ?? context.day);
  requireNotFuture(day, context.day);
  const { ordered, ...source } = await readSource(context, input);
  const vendorTax = await readVendorTax(context, source.vendorId);
  const { productOf, rateOf, startingRate } = await readLineSources(context, [
    ...[...ordered.values()].map(({ productId }) => productId),
    ...input.lines.flatMap((line) => ('productId' in line ? line.productId : [])),
  ]);

  function termsOf(line: ReceivedLine) {
    const { rateId, inclusive } = line;
    if (!('orderLineId' in line)) {
      const rate =
        rateId === undefined ? startingRate(line.productId, vendorTax, day) : rateOf(rateId, day, inclusive);
      return { ...line, rate, orderLineId: null, outstandingUnits: Infinity };
    }
    const orderLine = ordered.get(line.orderLineId);
    if (!orderLine) throw new Refusal('invalid', 'The order has no such line.');
    const rate =
      rateId === undefined
        ? rateOf(orderLine.rate?.id ?? null, day, orderLine.rate?.inclusive)
        : rateOf(rateId, day, inclusive);
    return { ...orderLine, rate, orderLineId: orderLine.id, packCost: line.packCost ?? orderLine.packCost };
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
      const free = parseOrRefuse(quantity, input.lines[index]?.free ?? 0);
      return { productId, name, packSize, packCost, rate, units, free, orderLineId, excess };
    });

  const goods = await placeGoods(
    context,
    [...groupBy(counted, ({ productId }) => productId)].map(([productId, group]) => ({
      ...productOf(productId),
      productId,
      units: sumBy(group, allUnits),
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

  const delivery = {
    ...source,
    day,
    freight,
    invoiceNote: null,
    ...priceDelivery(lines, freight, currencyDigits),
  };
  return { delivery, productOf, goods };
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

    const [received, day] = [[{ id, data: delivery }], delivery.day];
    const invoice =
      input.invoice &&
      (await draftInvoice(writer, received, { day, ...input.invoice }, operator.till.currencyDigits));
    const reference = invoice?.number || number;
    if (invoice) {
      const invoiceId = writer.newId();
      writer.record('invoice', { ...invoice, purchaseId: invoiceId, number: reference }, { id: invoiceId });
    }
    if (paidBy)
      await recordPaidNow(writer, received, {
        day,
        amount: (invoice ?? delivery).total,
        method: paidBy,
        reference,
      });
    await recordShelfPrices(writer, delivery, input.prices);
    await storedDeliveryDraft(operator.storeId, input.orderId ?? null).clear(db);
    return id;
  });

export type DeliveryPreview = Awaited<ReturnType<typeof previewDelivery>>;

/** What receiving this would do to stock, cost and the vendor's balance. */
export async function previewDelivery(operator: Operator, input: DeliveryInput) {
  const { db, currencyDigits } = operator.till;
  const context = { ...(await requirePermission(operator, 'purchase')), db };
  const { delivery, productOf, goods } = await draftDelivery(context, input, currencyDigits);
  const received = { id: input.id, data: delivery };
  const match = input.invoice
    ? await matchInvoice(context, [received], { day: delivery.day, ...input.invoice }, currencyDigits)
    : null;
  const standing = standingFigures(received, match?.invoice ?? null);
  const arriving = groupBy(
    deliveryCostEvents({ id: input.id, at: context.now, lines: standing.lines }),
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
  const owed = standing.total;
  return {
    delivery,
    match,
    products,
    owed,
    balance: { before: balance, after: input.paidBy ? balance : balance + owed },
  };
}
