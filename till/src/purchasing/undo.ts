import { documentLines, parseOrRefuse } from '@point-sale/core/fields';
import { targetMissing } from '@point-sale/core/log/check-kit';
import { findDocument, type DeliveryHistory } from '@point-sale/core/purchasing/history';
import { count, unitsIn, type Count } from '@point-sale/core/purchasing/packs';
import { deliveredLine, priceReturn } from '@point-sale/core/purchasing/pricing';
import { returnedUnits } from '@point-sale/core/purchasing/schemas';
import { Refusal } from '@point-sale/core/refusal';
import type { Database } from '../database/tables';
import { hasChange } from '../log/changes';
import type { Operator } from '../operations/operator';
import { write } from '../operations/write';
import { afterCosts } from '../stock/ordering';
import { dayNotBefore, purchaseIdOf, readPurchase } from './purchases';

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

async function requireDocument(db: Database, documentId: string) {
  const purchaseId = await purchaseIdOf(db, documentId);
  const document = purchaseId && findDocument(await readPurchase(db, purchaseId), documentId);
  if (!document) throw targetMissing();
  return document;
}

/** What the vendor would credit for these lines. */
export function draftReturn({ data, returnedUnits: earlier }: DeliveryHistory, lines: ReturnInput['lines']) {
  const counts = parseOrRefuse(documentLines(count), lines);
  const returned = lines.map(({ line }, index) => {
    const units = unitsIn(counts[index] ?? {}, deliveredLine(data, line).packSize);
    return parseOrRefuse(returnedUnits, { line, units, before: earlier[line] ?? 0 });
  });
  return priceReturn(data, returned);
}

export const returnToVendor = (operator: Operator, input: ReturnInput) =>
  write(operator, async (writer) => {
    writer.require('purchase');
    const { id, deliveryId, replace = false, reason = '' } = input;
    if (await hasChange(writer.db, id)) return id;
    const delivery = await requireDocument(writer.db, deliveryId);
    if (delivery.kind !== 'delivery') throw targetMissing();
    if (input.lines.length === 0) throw new Refusal('invalid', 'Enter how many units go back.');
    const priced = draftReturn(delivery, input.lines);
    const after = await afterCosts(
      writer.db,
      priced.lines.map(({ line }) => deliveredLine(delivery.data, line).productId),
    );
    const { vendorId, purchaseId } = delivery.data;
    const stamp = { number: await writer.nextNumber('RT-'), day: dayNotBefore(writer.day, delivery) };
    const data = { ...priced, ...stamp, vendorId, purchaseId, deliveryId, replace, reason };
    return writer.record('vendorReturn', data, { id, after });
  });

/** Reverses a delivery, a return or a ledger entry, whole and once, in the store that made it. */
export const reverseDocument = (
  operator: Operator,
  {
    targetId,
    reason,
    differenceOnly = false,
  }: { targetId: string; reason: string; differenceOnly?: boolean },
) =>
  write(operator, async ({ db, record, day, require }) => {
    require('purchase');
    const target = await requireDocument(db, targetId);
    if (target.reversal || (differenceOnly && target.kind === 'delivery' && target.differenceReversal)) {
      throw new Refusal('alreadyReversed', 'This has already been reversed.');
    }
    const { vendorId, purchaseId } = target.data;
    const reversal = {
      vendorId,
      purchaseId,
      day: dayNotBefore(day, target),
      targetId,
      differenceOnly,
      reason,
    };
    return record('reversal', reversal, { storeId: target.storeId ?? undefined });
  });
