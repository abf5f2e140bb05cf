import { byId } from '@point-sale/core/collections';
import { LIMITS } from '@point-sale/core/limits';
import { ofKind } from '@point-sale/core/log/changes';
import { purchaseSubject } from '@point-sale/core/log/subjects';
import { checkAmendment } from '@point-sale/core/purchasing/amending';
import { isOpen, type LineProgress, type Purchase } from '@point-sale/core/purchasing/history';
import { orderLine, type Order, type OrderLine } from '@point-sale/core/purchasing/schemas';
import { parseOrRefuse } from '@point-sale/core/fields';
import { Refusal } from '@point-sale/core/refusal';
import { readLogged } from '../log/changes';
import type { Operator } from '../operations/operator';
import { write, type Writer } from '../operations/write';
import { readVendorTax } from './vendor-tax';
import { readLineSources, readPurchase, requireActiveVendor, requireOrder } from './purchases';

/** A new line, or the fields to change of the one with `id`. */
export interface OrderLineInput extends Partial<
  Pick<OrderLine, 'productId' | 'packs' | 'packSize' | 'packCost'>
> {
  id?: string;
  /** Left out, a new line starts with the rate that its vendor's tax gives it. */
  rateId?: string | null;
  /** Whether the cost includes the rate's tax, if not as the rate itself says. */
  inclusive?: boolean;
}

/** Whatever is left out stays as it is, so that an edit does not undo what another tablet did meanwhile. */
export interface OrderInput extends Partial<Pick<Order, 'id' | 'vendorId' | 'expectedOn' | 'note'>> {
  /** The lines that are new or changed. */
  lines?: readonly OrderLineInput[];
  removedLineIds?: readonly string[];
  /** Marks a draft as ordered in the same step. */
  send?: boolean;
}

function editLine({ edit }: Writer, { sent }: Purchase, line: LineProgress, fields: Partial<OrderLine>) {
  const edited = edit('orderLine', line, { ...fields, amended: sent !== null });
  if (sent) checkAmendment(line, edited);
}

/** Returns how many lines the order then has. */
async function recordLines(writer: Writer, orderId: string, purchase: Purchase, input: OrderInput) {
  const { lines = [], removedLineIds = [] } = input;
  const held = byId(purchase.lines);
  const vendorTax = await readVendorTax(writer, input.vendorId ?? purchase.vendorId);
  const { productOf, rateOf, startingRate } = await readLineSources(
    writer,
    lines.flatMap(({ productId }) => productId ?? []),
  );
  const listed = new Set(purchase.lines.filter(({ removed }) => !removed).map(({ id }) => id));
  let position = purchase.lines.at(-1)?.position ?? -1;

  for (const { id = writer.newId(), productId, rateId, inclusive, packs, packSize, packCost } of lines) {
    const stored = held.get(id);
    const keepsRate =
      rateId === undefined ||
      (rateId === stored?.rate?.id && (inclusive ?? stored.rate.inclusive) === stored.rate.inclusive);
    const rate =
      stored || !productId ? (stored?.rate ?? null) : startingRate(productId, vendorTax, writer.day);
    const terms = {
      packs,
      packSize,
      packCost,
      rate: keepsRate ? rate : rateOf(rateId, writer.day, inclusive),
      removed: false,
    };
    if (stored) {
      editLine(writer, purchase, stored, terms);
    } else if (productId) {
      const line = {
        ...terms,
        id,
        orderId,
        productId,
        name: productOf(productId).name,
        position: ++position,
      };
      writer.record('orderLine', parseOrRefuse(orderLine, { ...line, amended: purchase.sent !== null }));
    } else {
      throw new Refusal('lineRemoved', 'Another tablet has removed a line that you changed.');
    }
    listed.add(id);
  }
  for (const line of purchase.lines.filter(({ id, removed }) => !removed && removedLineIds.includes(id))) {
    editLine(writer, purchase, line, { removed: true });
    listed.delete(line.id);
  }
  return listed.size;
}

async function recordSend({ db, record, day, changes }: Writer, orderId: string, vendorId: string | null) {
  const vendor = await requireActiveVendor(db, vendorId);
  const stored = (await readLogged(db, [purchaseSubject(orderId)])).get(purchaseSubject(orderId)) ?? [];
  const lineChanges = ofKind([...stored, ...changes], 'orderLine').filter(
    ({ data }) => data.orderId === orderId,
  );
  record('orderSent', { orderId, vendorId: vendor.id, day, lineChangeIds: lineChanges.map(({ id }) => id) });
}

export async function recordOrder(writer: Writer, input: OrderInput): Promise<string> {
  writer.require('purchase');
  const { db, day } = writer;
  const id = input.id ?? writer.newId();
  const purchase = await readPurchase(db, id);
  if (purchase.cancelled)
    throw new Refusal('cancelled', 'A cancelled order cannot be changed. Reopen it first.');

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
  const fields = { vendorId, expectedOn, note, archived: false };
  if (stored) writer.edit('order', stored, fields);
  else
    writer.record('order', {
      ...fields,
      id,
      number: await writer.nextNumber('PO-'),
      day,
      keptDeliveryIds: [],
      reviewedEditIds: [],
    });

  const lineCount = await recordLines(writer, id, purchase, input);
  if (lineCount > LIMITS.linesPerDocument) {
    throw new Refusal('tooManyLines', 'An order holds at most {{most}} lines.', {
      most: LIMITS.linesPerDocument,
    });
  }
  if (lineCount === 0 && (input.send || purchase.sent))
    throw new Refusal('invalid', 'Add at least one line.');
  if (input.send && !purchase.sent) await recordSend(writer, id, vendorId);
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
        rateId: rate?.id ?? null,
        inclusive: rate?.inclusive,
      }));
    return recordOrder(writer, { vendorId, note: order.data.note, lines: copies });
  });

export const discardDraft = (operator: Operator, orderId: string) =>
  write(operator, async ({ db, edit }) => {
    const { order, status } = await requireOrder(db, orderId);
    if (status !== 'draft') throw new Refusal('alreadySent', 'A sent order is cancelled, not discarded.');
    edit('order', order.data, { archived: true });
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

/** Undoes a Cancel, so that what is outstanding is awaited again. */
export const reopenOrder = (operator: Operator, orderId: string) =>
  write(operator, async ({ db, record, day, require }) => {
    require('purchase');
    const { cancelled, cancels } = await requireOrder(db, orderId);
    if (!cancelled) return;
    const { vendorId } = cancelled.data;
    record('orderReopened', { orderId, vendorId, day, cancelIds: cancels.map(({ id }) => id) });
  });

/** Clears an order's flag: its deliveries are all real. */
export const keepFlaggedDeliveries = (operator: Operator, orderId: string) =>
  write(operator, async ({ db, edit }) => {
    const { order, flaggedDeliveryIds } = await requireOrder(db, orderId);
    edit('order', order.data, { keptDeliveryIds: [...order.data.keptDeliveryIds, ...flaggedDeliveryIds] });
  });
