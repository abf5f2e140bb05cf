import { stampForProduct, type Envelope } from '../log/changes';
import { COST_DIGITS, costOfQuantity, nextShare, scale, spread, sum, sumBy } from '../money/arithmetic';
import { Refusal } from '../refusal';
import type { CostEvent } from '../stock/moving-average';
import { taxLine, withoutTax } from '../tax/line-tax';
import type { Delivery, DeliveryLine, OrderLine, ReturnedUnits } from './schemas';

export const priceOrderLine = (
  line: Pick<OrderLine, 'packs' | 'packCost' | 'rate'>,
  currencyDigits: number,
) => taxLine(costOfQuantity(line.packCost, line.packs, currencyDigits), line.rate);

type LineToReceive = Pick<DeliveryLine, 'units' | 'packSize' | 'packCost' | 'rate'>;

/** From the pack's cost in one step, so that a case's price does not drift through a rounded unit cost. */
export const priceDeliveryLine = (
  { units, packSize, packCost, rate }: LineToReceive,
  currencyDigits: number,
) => taxLine(scale(packCost, units, packSize * 10 ** (COST_DIGITS - currencyDigits)), rate);

export function priceDelivery<Line extends LineToReceive>(
  received: readonly Line[],
  freight: number,
  currencyDigits: number,
) {
  const lines = received.map((line) => ({ ...line, ...priceDeliveryLine(line, currencyDigits) }));
  return { lines, total: sumBy(lines, (line) => line.total) + freight };
}

type Billed = Pick<Delivery, 'invoiceTotal' | 'total'>;

export const billedTotal = ({ invoiceTotal, total }: Billed) => invoiceTotal ?? total;

/** What the vendor billed beyond the goods and freight; negative if less. */
export const invoiceDifference = (delivery: Billed) => billedTotal(delivery) - delivery.total;

/** What each line brings to its product's cost: its value and share of the freight, both without tax. */
export function landedCosts({
  lines,
  freight,
  freightTax,
}: Pick<Delivery, 'lines' | 'freight' | 'freightTax'>) {
  const values = lines.map(withoutTax);
  const shares = spread(freight - freightTax, sum(values) > 0 ? values : lines.map(({ units }) => units));
  return lines.map((line, index) => ({ ...line, value: (values[index] ?? 0) + (shares[index] ?? 0) }));
}

export const deliveryCostEvents = (
  delivery: Pick<Envelope, 'id' | 'at' | 'productStamps'> & { data: Parameters<typeof landedCosts>[0] },
) =>
  landedCosts(delivery.data).map(({ productId, units, value, base, since, ...line }) => {
    const happenedAt = line.happenedAt ?? stampForProduct(delivery, productId);
    return {
      productId,
      event: {
        kind: 'delivered',
        documentId: delivery.id,
        happenedAt,
        units,
        value,
        base,
        since,
      } satisfies CostEvent,
    };
  });

export function deliveredLine(delivery: Delivery, line: number): DeliveryLine {
  const delivered = delivery.lines[line];
  if (!delivered) throw new Refusal('invalid', 'The delivery has no such line.');
  return delivered;
}

/** A line returned bit by bit credits exactly what it cost. Freight stays owed. */
export function priceReturn(delivery: Delivery, returned: readonly ReturnedUnits[]) {
  const lines = returned.map(({ line, units, before }) => {
    const delivered = deliveredLine(delivery, line);
    const share = (amount: number) => nextShare(amount, before, units, delivered.units);
    return { line, units, before, taxes: delivered.taxes.map(share), total: share(delivered.total) };
  });
  return { lines, total: sumBy(lines, (line) => line.total) };
}
