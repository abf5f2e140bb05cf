import { compareText, groupBy } from '../collections';
import { ofKind, type Change, type ChangeOf } from '../log/changes';
import { sumBy } from '../money/arithmetic';
import { linesAsSent, type LateEdit } from './as-sent';
import { packsFilledBy, unitsIn } from './packs';
import { deliveredLine } from './pricing';
import type { OrderLine, OrderStatus } from './schemas';

type Reversal = ChangeOf<'reversal'>;

/** A document, with the first reversal if two tablets made one. */
export type Reversible<Kind extends 'delivery' | 'vendorReturn' | 'vendorEntry'> = ChangeOf<Kind> & {
  reversal: Reversal | null;
};

export type DeliveryHistory = Reversible<'delivery'> & {
  differenceReversal: Reversal | null;
  returns: Reversible<'vendorReturn'>[];
  /** For each line, the units of its unreversed returns. */
  returnedUnits: number[];
};

export interface LineProgress extends OrderLine {
  orderedUnits: number;
  receivedUnits: number;
  outstandingUnits: number;
}

/** An order with all that followed it. A delivery with no order, or a lone ledger entry, has `order` null. */
export interface Purchase {
  order: ChangeOf<'order'> | null;
  vendorId: string | null;
  sent: ChangeOf<'orderSent'> | null;
  cancelled: ChangeOf<'orderCancelled'> | null;
  lines: LineProgress[];
  deliveries: DeliveryHistory[];
  entries: Reversible<'vendorEntry'>[];
  status: OrderStatus;
  /** The remainder was cancelled before every line was complete. */
  closedShort: boolean;
  /** Made offline on an order that was cancelled or filled meanwhile, and not yet looked at. */
  flaggedDeliveryIds: string[];
  lateEdits: LateEdit[];
  /** The late edits that nobody has looked at yet. */
  flaggedEdits: LateEdit[];
}

export const isNotReversed = ({ reversal }: { reversal: Reversal | null }) => reversal === null;
export const isOpen = (status: OrderStatus) => status === 'ordered' || status === 'partially_received';

/** A purchase's delivery, return or ledger entry. */
export const findDocument = ({ deliveries, entries }: Purchase, documentId: string) =>
  [...deliveries, ...deliveries.flatMap(({ returns }) => returns), ...entries].find(
    ({ id }) => id === documentId,
  );

/** What a delivery's line still holds, and so can be returned. */
export const unitsHeld = ({ data, returnedUnits }: DeliveryHistory, line: number) =>
  deliveredLine(data, line).units - (returnedUnits[line] ?? 0);

/** A reversal that races a return counts for nothing until the server has chosen between them. */
export function changesInEffect(changes: readonly Change[]): Change[] {
  const reversedIds = new Set(ofKind(changes, 'reversal').map(({ data }) => data.targetId));
  const returnedFrom = new Set(
    ofKind(changes, 'vendorReturn').flatMap(({ id, data }) => (reversedIds.has(id) ? [] : data.deliveryId)),
  );
  return changes.filter(
    ({ kind, data }) => kind !== 'reversal' || data.differenceOnly || !returnedFrom.has(data.targetId),
  );
}

function readDocuments(changes: readonly Change[]) {
  const reversals = ofKind(changesInEffect(changes), 'reversal');
  const reversalOf = (id: string, differenceOnly = false) =>
    reversals.find(({ data }) => data.targetId === id && data.differenceOnly === differenceOnly) ?? null;
  const withReversal = <Fact extends Change>(fact: Fact) => ({ ...fact, reversal: reversalOf(fact.id) });

  const returnsByDelivery = groupBy(
    ofKind(changes, 'vendorReturn').map(withReversal),
    ({ data }) => data.deliveryId,
  );
  const deliveries = ofKind(changes, 'delivery').map((delivery): DeliveryHistory => {
    const returns = returnsByDelivery.get(delivery.id) ?? [];
    const returnedUnits = delivery.data.lines.map(() => 0);
    for (const { line, units } of returns.filter(isNotReversed).flatMap(({ data }) => data.lines)) {
      returnedUnits[line] = (returnedUnits[line] ?? 0) + units;
    }
    return {
      ...withReversal(delivery),
      differenceReversal: reversalOf(delivery.id, true),
      returns,
      returnedUnits,
    };
  });
  return { deliveries, entries: ofKind(changes, 'vendorEntry').map(withReversal) };
}

/** What each unreversed delivery line did for its order line. A return counts only if it is to be replaced. */
function arrivalsByOrderLine(deliveries: readonly DeliveryHistory[]) {
  const arrivals = deliveries.flatMap(({ id, data, returns }) => {
    const toReplace = groupBy(
      returns.flatMap((made) => (isNotReversed(made) && made.data.replace ? made.data.lines : [])),
      ({ line }) => line,
    );
    return data.lines.map(({ orderLineId, units, excess }, index) => {
      const sentBack = sumBy(toReplace.get(index) ?? [], (line) => line.units);
      return { deliveryId: id, orderLineId, units: units - sentBack, excess };
    });
  });
  return groupBy(arrivals, ({ orderLineId }) => orderLineId);
}

function statusOf(sent: boolean, cancelled: boolean, delivered: boolean, complete: boolean): OrderStatus {
  if (delivered) return complete || cancelled ? 'received' : 'partially_received';
  return cancelled ? 'cancelled' : sent ? 'ordered' : 'draft';
}

/** `changes` are one purchase's, in the order they were made; any of them may be yet to arrive. */
export function purchaseHistory(changes: readonly Change[]): Purchase {
  const order = ofKind(changes, 'order').at(-1) ?? null;
  const [sent = null] = ofKind(changes, 'orderSent');
  const cancels = ofKind(changes, 'orderCancelled');
  const { deliveries, entries } = readDocuments(changes);
  const standing = deliveries.filter(isNotReversed);
  const arrivals = arrivalsByOrderLine(standing);

  const { lines: ordered, lateEdits } = linesAsSent(ofKind(changes, 'orderLine'), sent);
  const lines = ordered
    .filter(({ id, removed }) => !removed || arrivals.has(id))
    .sort((a, b) => a.position - b.position || compareText(a.id, b.id))
    .map((line): LineProgress => {
      const packs = line.removed ? 0 : line.packs;
      const orderedUnits = unitsIn({ packs }, line.packSize);
      const receivedUnits = sumBy(arrivals.get(line.id) ?? [], ({ units }) => units);
      const outstandingUnits = Math.max(orderedUnits - receivedUnits, 0);
      return { ...line, packs, orderedUnits, receivedUnits, outstandingUnits };
    });
  const complete = lines.every(({ outstandingUnits }) => outstandingUnits === 0);

  const overfilling = lines.flatMap(({ id, packs, packSize, orderedUnits, receivedUnits }) => {
    const arrived = arrivals.get(id) ?? [];
    const confirmed = sumBy(arrived, ({ excess }) => excess);
    const unconfirmed = receivedUnits - confirmed;
    // Packs have three decimals, so a line lowered to what has arrived can be a hair short of it.
    const overfilled = unconfirmed > orderedUnits && packsFilledBy(unconfirmed, packSize) > packs;
    return overfilled ? arrived.map(({ deliveryId }) => deliveryId) : [];
  });
  const unseenByCancel = (id: string) =>
    cancels.length > 0 && !cancels.some(({ data }) => data.deliveryIds.includes(id));

  return {
    order,
    // A stale edit of the draft cannot move an order that has been sent.
    vendorId: (sent ?? order ?? deliveries[0] ?? entries[0])?.data.vendorId ?? null,
    sent,
    cancelled: cancels[0] ?? null,
    lines,
    deliveries,
    entries,
    // A delivery with no order is over once it is reversed.
    status: statusOf(sent !== null, cancels.length > 0 || order === null, standing.length > 0, complete),
    closedShort: cancels.length > 0 && standing.length > 0 && !complete,
    lateEdits,
    flaggedEdits: lateEdits.filter(({ change }) => !order?.data.reviewedEditIds.includes(change.id)),
    flaggedDeliveryIds: standing
      .map(({ id }) => id)
      .filter(
        (id) => (overfilling.includes(id) || unseenByCancel(id)) && !order?.data.keptDeliveryIds.includes(id),
      ),
  };
}

export const isFlagged = ({ flaggedDeliveryIds, flaggedEdits }: Purchase) =>
  flaggedDeliveryIds.length + flaggedEdits.length > 0;
