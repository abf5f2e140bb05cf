import { stampForProduct, type Envelope } from '../log/changes';
import { COST_DIGITS, costOfQuantity, nextShare, scale, spread, sum, sumBy } from '../money/arithmetic';
import { Refusal } from '../refusal';
import type { CostEvent } from '../stock/moving-average';
import { taxLine, withoutTax } from '../tax/line-tax';
import type { Delivery, DeliveryLine, ReturnedUnits, VendorEntry } from './ledger-schemas';
import type { OrderLine } from './schemas';

export const priceOrderLine = (
  line: Pick<OrderLine, 'packs' | 'packCost' | 'rate'>,
  currencyDigits: number,
) => taxLine(costOfQuantity(line.packCost, line.packs, currencyDigits), line.rate);

type LineToReceive = Pick<DeliveryLine, 'units' | 'packSize' | 'packCost' | 'rate'>;

/** From the pack's cost in one step, so that a case's price does not drift through a rounded unit cost. */
export const valueOfUnits = ({ units, packSize, packCost }: LineToReceive, currencyDigits: number) =>
  scale(packCost, units, packSize * 10 ** (COST_DIGITS - currencyDigits));

export const priceDeliveryLine = (line: LineToReceive, currencyDigits: number) =>
  taxLine(valueOfUnits(line, currencyDigits), line.rate);

export function priceDelivery<Line extends LineToReceive>(
  received: readonly Line[],
  freight: number,
  currencyDigits: number,
) {
  const lines = received.map((line) => ({ ...line, ...priceDeliveryLine(line, currencyDigits) }));
  return { lines, total: sumBy(lines, (line) => line.total) + freight };
}

/** What a delivery's invoice note has beyond the goods and freight; negative if less. */
export const invoiceDifference = ({ invoiceNote, total }: Pick<Delivery, 'invoiceNote' | 'total'>) =>
  (invoiceNote?.total ?? total) - total;

/** With the free ones. */
export const allUnits = ({ units, free }: Pick<DeliveryLine, 'units' | 'free'>) => units + free;

/** What each line brings to its product's cost: its `value` and share of the freight, both without tax. */
export function landedCosts<Line extends Pick<DeliveryLine, 'units' | 'free' | 'taxes' | 'total'>>(
  lines: readonly Line[],
  freightWithoutTax: number,
) {
  const values = lines.map(withoutTax);
  const shares = spread(freightWithoutTax, sum(values) > 0 ? values : lines.map(allUnits));
  return lines.map((line, index) => ({ ...line, value: (values[index] ?? 0) + (shares[index] ?? 0) }));
}

export type LandedLine = DeliveryLine & { value: number };

export const deliveryCostEvents = (
  delivery: Pick<Envelope, 'id' | 'at' | 'productStamps'> & { lines: readonly LandedLine[] },
) =>
  delivery.lines.map(({ productId, value, base, since, ...line }) => {
    const happenedAt = line.happenedAt ?? stampForProduct(delivery, productId);
    const goods = { documentId: delivery.id, happenedAt, units: allUnits(line) };
    return { productId, event: { kind: 'delivered', ...goods, value, base, since } satisfies CostEvent };
  });

export function deliveredLine<Line>(delivery: { lines: readonly Line[] }, line: number): Line {
  const delivered = delivery.lines[line];
  if (!delivered) throw new Refusal('invalid', 'The delivery has no such line.');
  return delivered;
}

/** A line returned bit by bit credits exactly what it cost. Freight stays owed. */
export function priceReturn(delivery: Pick<Delivery, 'lines'>, returned: readonly ReturnedUnits[]) {
  const lines = returned.map(({ line, units, before }) => {
    const delivered = deliveredLine(delivery, line);
    const share = (amount: number) => nextShare(amount, before, units, allUnits(delivered));
    return { line, units, before, taxes: delivered.taxes.map(share), total: share(delivered.total) };
  });
  return { lines, total: sumBy(lines, (line) => line.total) };
}

/** The part of a charge or credit note that its rate applies to. Negative for a note that is short of its returns. */
export const taxableAmount = ({
  amount,
  returns,
  clears,
}: Pick<VendorEntry, 'amount' | 'returns' | 'clears'>) =>
  amount - sumBy(returns, ({ total }) => total) - sumBy(clears, (cleared) => cleared.amount);
