import { LIMITS } from '../limits';
import { ofKind, type Change } from '../log/changes';
import { conflict, requireFigures, targetMissing, type Check } from '../log/check-kit';
import { sum } from '../money/arithmetic';
import { Refusal } from '../refusal';
import { averageCost } from '../stock/moving-average';
import { ratePct } from '../tax/line-tax';
import { TAX_TOO_HIGH } from '../tax/schemas';
import { quantityText } from './amending';
import {
  findDocument,
  isNotReversed,
  purchaseIdsOf,
  readDocuments,
  standingFigures,
  statedTaxOf,
} from './documents';
import { listingId } from './listings';
import { unitsIn } from './packs';
import {
  allUnits,
  deliveredLine,
  invoiceDifference,
  priceDelivery,
  priceOrderLine,
  priceReturn,
  taxableAmount,
  type LandedLine,
} from './pricing';
import { statesTax } from './ledger-schemas';

// These run on the server too, so they hold only what stays true whatever another tablet did meanwhile.
// That an order is still open, or how much of it has arrived, is for the till's operations to check.

const tooLarge = () => new Refusal('tooLarge', 'That number is too large.');
export const stillADraft = () => new Refusal('draft', 'This order is still a draft. Send it first.');

function requireOrder(earlier: readonly Change[]) {
  if (ofKind(earlier, 'order').length === 0) throw targetMissing();
}

export function requireVendor(vendorId: string, documents: readonly { data: { vendorId: string } }[]) {
  if (!documents.some(({ data }) => data.vendorId === vendorId)) {
    throw new Refusal('invalid', 'That document belongs to another vendor.');
  }
}

function requireSent(vendorId: string, earlier: readonly Change[]) {
  requireOrder(earlier);
  const sends = ofKind(earlier, 'orderSent');
  if (sends.length === 0) throw stillADraft();
  requireVendor(vendorId, sends);
}

function requireDistinct(lines: readonly (string | number)[]) {
  if (new Set(lines).size < lines.length) throw new Refusal('invalid', 'A line is listed twice.');
}

function requireNotBefore(day: string, target: { data: { day: string } }) {
  if (day < target.data.day)
    throw new Refusal('invalid', 'It cannot be dated before the document that it undoes.');
}

/** A cost past the limit would make every later sale of the product invalid. */
export function requireCostsInLimit(
  lines: readonly Pick<LandedLine, 'units' | 'free' | 'value'>[],
  currencyDigits: number,
) {
  const unitCosts = lines.map((line) =>
    averageCost(0, 0, { ...line, units: allUnits(line) }, currencyDigits),
  );
  if (unitCosts.some((unitCost) => unitCost > LIMITS.unitCost)) throw tooLarge();
}

/** What undoes a document must be read wherever that document is. */
export function requireSameReach(undoing: Parameters<typeof purchaseIdsOf>[0], target: typeof undoing) {
  const reached = purchaseIdsOf(undoing);
  if (!purchaseIdsOf(target).every((id) => reached.includes(id)))
    throw new Refusal('invalid', 'It must name every purchase of the document that it undoes.');
}

export const checkOrderLine: Check<'orderLine'> = ({ data: line }, { earlier, currencyDigits }) => {
  requireOrder(earlier);
  const units = unitsIn(line, line.packSize);
  if (units === 0) throw new Refusal('invalid', 'Enter more than zero.');
  if (units > LIMITS.quantity || priceOrderLine(line, currencyDigits).total > LIMITS.amount) throw tooLarge();
};

export const checkOrderSent: Check<'orderSent'> = (_, { earlier }) => requireOrder(earlier);

export const checkOrderCancelled: Check<'orderCancelled'> = ({ data }, { earlier }) =>
  requireSent(data.vendorId, earlier);

export const checkOrderReopened: Check<'orderReopened'> = ({ data }, { earlier }) => {
  requireSent(data.vendorId, earlier);
  if (!ofKind(earlier, 'orderCancelled').some(({ id }) => data.cancelIds.includes(id))) throw targetMissing();
};

export const checkListing: Check<'listing'> = ({ data }) => {
  if (data.id !== listingId(data)) throw new Refusal('invalid', 'That is not a valid id.');
};

export const checkDelivery: Check<'delivery'> = ({ id, data: delivery }, { earlier, currencyDigits }) => {
  if (delivery.purchaseId !== id) requireSent(delivery.vendorId, earlier);
  const orderLineIds = new Set(ofKind(earlier, 'orderLine').map(({ data }) => data.id));
  if (delivery.lines.some(({ orderLineId }) => orderLineId !== null && !orderLineIds.has(orderLineId))) {
    throw targetMissing();
  }
  requireDistinct(delivery.lines.flatMap(({ orderLineId }) => orderLineId ?? []));
  requireFigures(delivery, priceDelivery(delivery.lines, delivery.freight, currencyDigits));
  requireCostsInLimit(standingFigures({ id, data: delivery }, null).lines, currencyDigits);
};

export const checkReturn: Check<'vendorReturn'> = ({ data }, { earlier }) => {
  const delivery = readDocuments(earlier).deliveries.find(({ id }) => id === data.deliveryId);
  if (!delivery) throw targetMissing();
  if (!isNotReversed(delivery)) throw conflict('A reversed delivery cannot be returned.');
  requireVendor(data.vendorId, [delivery]);
  requireNotBefore(data.day, delivery);
  requireDistinct(data.lines.map(({ line }) => line));
  requireFigures(data, priceReturn(delivery.data, data.lines));
  for (const { line, units, before } of data.lines) {
    const { name, ...delivered } = deliveredLine(delivery.data, line);
    const left = allUnits(delivered) - Math.max(delivery.returnedUnits[line] ?? 0, before);
    if (units > left)
      throw conflict('Only {{left}} of {{name}} can be returned.', { left: quantityText(left), name });
  }
};

export const checkEntry: Check<'vendorEntry'> = ({ data: entry }, { earlier }) => {
  const { rate, taxes, returns } = entry;
  const taxable = statesTax(entry.type) ? taxableAmount(entry) : 0;
  if (taxes.some((tax) => tax * taxable < 0) || Math.abs(sum(taxes)) > Math.abs(taxable))
    throw new Refusal('invalid', TAX_TOO_HIGH).at('tax');
  if (rate ? taxes.length !== rate.parts.length : taxes.length > 1)
    throw new Refusal('invalid', 'The tax does not fit its rate.').at('tax');

  requireDistinct(returns.map(({ id }) => id));
  const made = readDocuments(earlier).deliveries.flatMap((delivery) => delivery.returns);
  for (const { id, purchaseId } of returns) {
    const named = made.find((other) => other.id === id && other.data.purchaseId === purchaseId);
    if (!named) throw targetMissing();
    if (named.creditNote)
      throw conflict('{{number}} already has a credit note.', { number: named.data.number });
  }
};

export const checkTaxAssignment: Check<'taxAssignment'> = ({ data }, { earlier }) => {
  const target = findDocument(readDocuments(earlier), data.targetId);
  if (!target) throw targetMissing();
  if (statedTaxOf(target) === 0) throw new Refusal('invalid', 'That document states no tax without a rate.');
  if (ratePct(data.rate) === 0) throw new Refusal('invalid', 'Choose a rate above 0%.').at('rateId');
};

export const checkReversal: Check<'reversal'> = ({ data }, { earlier }) => {
  const target = findDocument(readDocuments(earlier), data.targetId);
  if (!target) throw targetMissing();
  requireVendor(data.vendorId, [target]);
  requireNotBefore(data.day, target);
  requireSameReach(data, target.data);
  if (data.differenceOnly) {
    if (target.kind === 'delivery' && invoiceDifference(target.data) !== 0) return;
    throw new Refusal('invalid', 'That document has no invoice difference.');
  }
  if (target.kind === 'delivery' && target.returns.some(isNotReversed)) {
    throw conflict('A delivery with a return cannot be reversed. Reverse the return first.');
  }
  if (target.kind === 'delivery' && target.invoice) {
    throw conflict('A delivery with an invoice cannot be reversed. Withdraw the invoice first.');
  }
};
