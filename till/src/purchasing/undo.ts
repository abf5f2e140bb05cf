import { groupBy } from '@point-sale/core/collections';
import { documentLines, parseOrRefuse } from '@point-sale/core/fields';
import { targetMissing } from '@point-sale/core/log/check-kit';
import { sumBy } from '@point-sale/core/money/arithmetic';
import {
  unitsHeld,
  type DeliveryHistory,
  type PurchaseDocument,
} from '@point-sale/core/purchasing/documents';
import { count, unitsIn, type Count } from '@point-sale/core/purchasing/packs';
import { deliveredLine, priceReturn } from '@point-sale/core/purchasing/pricing';
import { returnedUnits } from '@point-sale/core/purchasing/ledger-schemas';
import { Refusal } from '@point-sale/core/refusal';
import { readProducts } from '../catalog/product-queries';
import { hasChange } from '../log/changes';
import type { Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';
import { afterCosts } from '../stock/ordering';
import { dayNotBefore, requireDocument } from './purchases';

export interface ReturnInput {
  /** Chosen when the form opens, so that a double tap makes one return. */
  id: string;
  deliveryId: string;
  /** `line` is an index into the delivery's lines. */
  lines: readonly (Count & { line: number })[];
  /** The vendor will send the goods again, so the order awaits them. */
  replace?: boolean;
  reason?: string;
}

function unitsReturned({ data, returnedUnits: earlier }: DeliveryHistory, lines: ReturnInput['lines']) {
  const counts = parseOrRefuse(documentLines(count), lines);
  return lines.map(({ line }, index) => {
    const units = unitsIn(counts[index] ?? {}, deliveredLine(data, line).packSize);
    return parseOrRefuse(returnedUnits, { line, units, before: earlier[line] ?? 0 });
  });
}

/** What the vendor would credit for these lines, as the delivery's figures now stand. */
export const creditFor = (delivery: DeliveryHistory, lines: ReturnInput['lines']) =>
  priceReturn(delivery, unitsReturned(delivery, lines)).total;

/** The products of which a return would take more than is in stock. One that must be refused anyway has none. */
export async function findShortOfStock(
  operator: Operator,
  delivery: DeliveryHistory,
  lines: ReturnInput['lines'],
) {
  const returned = lines.length === 0 ? [] : unitsReturned(delivery, lines);
  if (returned.some(({ line, units }) => units > unitsHeld(delivery, line))) return [];
  const goods = groupBy(returned, ({ line }) => deliveredLine(delivery, line).productId);
  return (await readProducts(operator, [...goods.keys()]))
    .map(({ id, name, stockQty }) => ({
      name,
      stockQty,
      units: sumBy(goods.get(id) ?? [], ({ units }) => units),
    }))
    .filter(({ units, stockQty }) => units > stockQty);
}

export const returnToVendor = (operator: Operator, input: ReturnInput) =>
  write(operator, async (writer) => {
    writer.require('purchase');
    const { id, deliveryId, replace = false, reason = '' } = input;
    if (await hasChange(writer.db, id)) return id;
    const delivery = await requireDocument(writer.db, deliveryId);
    if (delivery.kind !== 'delivery') throw targetMissing();
    if (input.lines.length === 0) throw new Refusal('invalid', 'Enter how many units go back.');
    // It stores its share of the delivery as received, which holds whatever becomes of the invoice.
    const priced = priceReturn(delivery.data, unitsReturned(delivery, input.lines));
    const after = await afterCosts(
      writer.db,
      priced.lines.map(({ line }) => deliveredLine(delivery.data, line).productId),
    );
    const { vendorId, purchaseId } = delivery.data;
    const stamp = { number: await writer.nextNumber('RT-'), day: dayNotBefore(writer.day, delivery) };
    const data = { ...priced, ...stamp, vendorId, purchaseId, deliveryId, replace, reason };
    return writer.record('vendorReturn', data, { id, after });
  });

interface ReversalInput {
  targetId: string;
  reason: string;
  differenceOnly?: boolean;
  /** For a delivery: withdraws its invoice, and reverses its Paid now payment, in the same step. */
  withInvoice?: boolean;
  withPayment?: boolean;
}

function recordReversal(writer: Writer, target: PurchaseDocument, reason: string, differenceOnly = false) {
  const { vendorId, purchaseId } = target.data;
  const otherPurchaseIds = 'otherPurchaseIds' in target.data ? target.data.otherPurchaseIds : [];
  const day = dayNotBefore(writer.day, target);
  const reversal = {
    vendorId,
    purchaseId,
    otherPurchaseIds,
    day,
    targetId: target.id,
    differenceOnly,
    reason,
  };
  return writer.record('reversal', reversal, { storeId: target.storeId ?? undefined });
}

/** Reverses a delivery, a return or a ledger entry, or withdraws an invoice: whole, once, and in the store that made it. */
export const reverseDocument = (
  operator: Operator,
  { targetId, reason, differenceOnly, ...also }: ReversalInput,
) =>
  write(operator, async (writer) => {
    writer.require('purchase');
    const target = await requireDocument(writer.db, targetId);
    const delivery = target.kind === 'delivery' ? target : null;
    if (target.reversal || (differenceOnly && delivery?.differenceReversal)) {
      throw new Refusal('alreadyReversed', 'This has already been reversed.');
    }
    if (also.withInvoice && delivery?.invoice) recordReversal(writer, delivery.invoice, reason);
    if (also.withPayment && delivery?.paidNow) recordReversal(writer, delivery.paidNow, reason);
    return recordReversal(writer, target, reason, differenceOnly);
  });
