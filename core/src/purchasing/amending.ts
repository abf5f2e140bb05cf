import { QUANTITY_DIGITS } from '../money/arithmetic';
import { decimalText } from '../money/decimal';
import { Refusal } from '../refusal';
import type { LineProgress } from './history';
import { packsFilledBy } from './packs';
import type { OrderLine } from './schemas';

export const quantityText = (quantity: number) => decimalText(quantity, QUANTITY_DIGITS, 0);

/** A sent order's line can be raised, or lowered to what has arrived. Only the till can tell what has. */
export function checkAmendment(sent: LineProgress, amended: OrderLine): void {
  const { name, receivedUnits } = sent;
  const sameTerms =
    amended.productId === sent.productId &&
    amended.packSize === sent.packSize &&
    amended.packCost === sent.packCost &&
    amended.rate?.id === sent.rate?.id;
  if (!sameTerms) {
    throw new Refusal('alreadySent', 'Only the quantity of {{name}} can change once the order is sent.', {
      name,
    });
  }
  const belowArrived = amended.removed
    ? receivedUnits > 0
    : amended.packs < Math.min(sent.packs, packsFilledBy(receivedUnits, sent.packSize));
  if (belowArrived) {
    throw new Refusal('belowReceived', '{{received}} of {{name}} have already arrived.', {
      received: quantityText(receivedUnits),
      name,
    });
  }
}
