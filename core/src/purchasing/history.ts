import { compareText, groupBy } from '../collections';
import { ofKind, type Change, type ChangeOf } from '../log/changes';
import { sumBy } from '../money/arithmetic';
import { linesAsSent, type LateEdit } from './as-sent';
import { isNotReversed, readDocuments, type Documents, type DeliveryHistory } from './documents';
import { packsFilledBy, unitsIn } from './packs';
import type { OrderLine, OrderStatus } from './schemas';

export interface LineProgress extends OrderLine {
  orderedUnits: number;
  receivedUnits: number;
  outstandingUnits: number;
}

/** An order with all that followed it. A delivery with no order, an invoice or a lone ledger entry has `order` null. */
export interface Purchase extends Documents {
  order: ChangeOf<'order'> | null;
  vendorId: string | null;
  sent: ChangeOf<'orderSent'> | null;
  /** The first Cancel that no Reopen has undone. */
  cancelled: ChangeOf<'orderCancelled'> | null;
  cancels: ChangeOf<'orderCancelled'>[];
  reopenings: ChangeOf<'orderReopened'>[];
  lines: LineProgress[];
  status: OrderStatus;
  /** The remainder was cancelled before every line was complete. */
  closedShort: boolean;
  /** Made offline on an order that was cancelled or filled meanwhile, and not yet looked at. */
  flaggedDeliveryIds: string[];
  lateEdits: LateEdit[];
  /** The late edits that nobody has looked at yet. */
  flaggedEdits: LateEdit[];
}

export const isOpen = (status: OrderStatus) => status === 'ordered' || status === 'partially_received';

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
  const reopenings = ofKind(changes, 'orderReopened');
  const allCancels = ofKind(changes, 'orderCancelled');
  const cancels = allCancels.filter(({ id }) => !reopenings.some(({ data }) => data.cancelIds.includes(id)));
  const { deliveries, invoices, entries } = readDocuments(changes);
  const standing = deliveries.filter(isNotReversed);
  const arrivals = arrivalsByOrderLine(standing);

  const { lines: ordered, lateEdits } = linesAsSent(ofKind(changes, 'orderLine'), sent);
  const lines = ordered
    .filter(({ id, removed }) => !removed || arrivals.has(id))
    .sort((a, b) => a.position - b.position || compareText(a.id, b.id))
    .map((line): LineProgress => {
      const packs = line.removed ? 0 : line.packs;
      const orderedUnits = unitsIn({ packs }, line.packSize);
      const receivedUnits = Math.max(
        sumBy(arrivals.get(line.id) ?? [], ({ units }) => units),
        0,
      );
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
    cancels: allCancels,
    reopenings,
    lines,
    deliveries,
    invoices,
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
