import { byId } from '@point-sale/core/collections';
import { LIMITS } from '@point-sale/core/limits';
import { checkAmendment } from '@point-sale/core/purchasing/amending';
import { isOpen, type Purchase } from '@point-sale/core/purchasing/history';
import { orderLine, type Order, type OrderLine } from '@point-sale/core/purchasing/schemas';
import { parseOrRefuse } from '@point-sale/core/fields';
import { Refusal } from '@point-sale/core/refusal';
import type { Operator } from '../access/operator';
import { write, type Writer } from '../log/write';
import { readLineSources, readPurchase, requireActiveVendor, requireOrder } from './purchases';

export interface OrderLineInput extends Pick<OrderLine, 'productId' | 'packs' | 'packSize' | 'packCost'> {
  id?: string;
  rateId?: string | null;
}

/** Whatever is left out stays as it is, so that an edit does not undo what another tablet did meanwhile. */
export interface OrderInput extends Partial<Pick<Order, 'id' | 'vendorId' | 'expectedOn' | 'note'>> {
  /** The lines that are new or changed. */
  lines?: readonly OrderLineInput[];
  removedLineIds?: readonly string[];
  /** Marks a draft as ordered in the same step. */
  send?: boolean;
}

const sameData = (a: object, b: object | undefined) => JSON.stringify(a) === JSON.stringify(b);

/** Returns how many lines the order then has. */
async function recordLines(writer: Writer, orderId: string, purchase: Purchase, input: OrderInput) {
  const { lines = [], removedLineIds = [] } = input;
  const held = byId(purchase.lines);
  const { productOf, rateOf } = await readLineSources(
    writer,
    lines.map(({ productId }) => productId),
  );
  let position = purchase.lines.at(-1)?.position ?? -1;
  const edited = lines.map(({ id = writer.newId(), rateId = null, ...line }) => {
    const stored = held.get(id);
    return {
      ...line,
      id,
      orderId,
      name: stored?.productId === line.productId ? stored.name : productOf(line.productId).name,
      rate: stored?.rate?.id === rateId ? stored.rate : rateOf(rateId, writer.day),
      position: stored?.position ?? ++position,
      removed: false,
    };
  });
  const standing = purchase.lines.filter(({ removed }) => !removed);
  const removed = standing.flatMap((line) =>
    removedLineIds.includes(line.id) ? { ...line, removed: true } : [],
  );

  for (const line of [...edited, ...removed].map((edit) => parseOrRefuse(orderLine, edit))) {
    const stored = held.get(line.id);
    if (stored && sameData({ ...stored, ...line }, stored)) continue;
    if (stored && purchase.sent) checkAmendment(stored, line);
    writer.record('orderLine', line);
  }
  return new Set([...standing, ...edited].map(({ id }) => id)).size - removed.length;
}

export async function recordOrder(writer: Writer, input: OrderInput): Promise<string> {
  writer.require('purchase');
  const { db, day } = writer;
  const id = input.id ?? writer.newId();
  const purchase = await readPurchase(db, id);
  if (purchase.cancelled) throw new Refusal('cancelled', 'A cancelled order cannot be changed.');

  const stored = purchase.order?.data;
  const {
    vendorId = purchase.vendorId,
    expectedOn = stored?.expectedOn ?? null,
    note = stored?.note ?? '',
  } = input;
  if (purchase.sent && vendorId !== purchase.vendorId) {
    throw new Refusal('alreadySent', 'The vendor cannot change once the order is sent.').at('vendorId');
  }
  if (vendorId !== null && vendorId !== purchase.vendorId) await requireActiveVendor(db, vendorId);
  const head = stored ?? { id, number: await writer.nextNumber('PO-'), day, keptDeliveryIds: [] };
  const order = { ...head, vendorId, expectedOn, note, archived: false };
  if (!sameData(order, stored)) writer.record('order', order);

  const lineCount = await recordLines(writer, id, purchase, input);
  if (lineCount > LIMITS.linesPerDocument) {
    throw new Refusal('tooManyLines', 'An order holds at most {{most}} lines.', {
      most: LIMITS.linesPerDocument,
    });
  }
  if (lineCount === 0 && (input.send || purchase.sent))
    throw new Refusal('invalid', 'Add at least one line.');
  if (input.send && !purchase.sent) {
    const vendor = await requireActiveVendor(db, vendorId);
    writer.record('orderSent', { orderId: id, vendorId: vendor.id, day, deliveryIds: [] });
  }
  return id;
}

/** Creates a draft, edits one, or amends a sent order. Saving the same input again changes nothing. */
export const saveOrder = (operator: Operator, input: OrderInput) =>
  write(operator, (writer) => recordOrder(writer, input));

export const sendOrder = (operator: Operator, orderId: string) =>
  saveOrder(operator, { id: orderId, send: true });

/** A new draft with the same vendor and lines, at today's tax percentages. */
export const duplicateOrder = (operator: Operator, orderId: string) =>
  write(operator, async (writer) => {
    const { vendorId, order, lines } = await requireOrder(writer.db, orderId);
    const copies = lines
      .filter(({ removed }) => !removed)
      .map(({ productId, packs, packSize, packCost, rate }) => ({
        productId,
        packs,
        packSize,
        packCost,
        rateId: rate?.id,
      }));
    return recordOrder(writer, { vendorId, note: order.data.note, lines: copies });
  });

export const discardDraft = (operator: Operator, orderId: string) =>
  write(operator, async ({ db, record }) => {
    const { order, status } = await requireOrder(db, orderId);
    if (status !== 'draft') throw new Refusal('alreadySent', 'A sent order is cancelled, not discarded.');
    record('order', { ...order.data, archived: true });
  });

/** Cancels an order, or its remainder once some of it has arrived. */
export const cancelOrder = (operator: Operator, orderId: string) =>
  write(operator, async ({ db, record, day }) => {
    const { sent, status, deliveries } = await requireOrder(db, orderId);
    if (!sent || !isOpen(status)) {
      throw new Refusal('notOpen', 'Only an order that is still awaited can be cancelled.');
    }
    const deliveryIds = deliveries.map(({ id }) => id);
    record('orderCancelled', { orderId, vendorId: sent.data.vendorId, day, deliveryIds });
  });

/** Clears an order's flag: its deliveries are all real. */
export const keepFlaggedDeliveries = (operator: Operator, orderId: string) =>
  write(operator, async ({ db, record }) => {
    const { order, flaggedDeliveryIds } = await requireOrder(db, orderId);
    record('order', {
      ...order.data,
      keptDeliveryIds: [...order.data.keptDeliveryIds, ...flaggedDeliveryIds],
    });
  });
