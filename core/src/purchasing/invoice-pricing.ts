import { ONE_UNIT, spread, sum, sumBy } from '../money/arithmetic';
import { Refusal } from '../refusal';
import { priceCart } from '../sales/pricing';
import { taxLine, type TaxedLine } from '../tax/line-tax';
import { valueOfUnits } from './pricing';
import type { Delivery, Invoice, InvoiceTerms } from './ledger-schemas';

export const deliveryIdsOf = ({ lines }: Pick<InvoiceTerms, 'lines'>) => [
  ...new Set(lines.map(({ deliveryId }) => deliveryId)),
];

/** The invoice that would match these deliveries, which are in the order they were made. */
export const termsAsDelivered = (
  deliveries: readonly { id: string; data: Pick<Delivery, 'lines' | 'freight'> }[],
): InvoiceTerms => ({
  lines: deliveries.flatMap(({ id: deliveryId, data }) =>
    data.lines.map(({ productId, name, units, free, packSize, packCost, rate }, line) => {
      return { deliveryId, line, productId, name, units, free, packSize, packCost, rate, discount: null };
    }),
  ),
  discount: null,
  freight: { amount: sumBy(deliveries, ({ data }) => data.freight), rate: null },
  printedTaxes: [],
  printedTotal: null,
});

/** Each place where one of these names carries tax. */
export const partsNamed = <Line extends TaxedLine>(lines: readonly Line[], names: readonly string[]) =>
  lines.flatMap((line) =>
    (line.rate?.parts ?? []).flatMap(({ name }, part) =>
      names.includes(name) ? { line, part, tax: line.taxes[part] ?? 0 } : [],
    ),
  );

/** Replaces the computed taxes in `lines` with their shares of the printed ones. */
function applyPrintedTaxes(lines: readonly TaxedLine[], printedTaxes: InvoiceTerms['printedTaxes']): void {
  const changed = new Set<TaxedLine>();
  for (const { names, amount } of printedTaxes) {
    const carriers = partsNamed(lines, names);
    const computed = carriers.map(({ tax }) => tax);
    if (sum(computed) === 0) {
      throw new Refusal('invalid', 'No line carries {{tax}}. Give a line its rate first.', {
        tax: names[0] ?? '',
      });
    }
    const shares = spread(amount, computed);
    for (const [index, { line, part, tax }] of carriers.entries()) {
      line.taxes[part] = shares[index] ?? 0;
      if (!line.rate?.inclusive) line.total += line.taxes[part] - tax;
      changed.add(line);
    }
  }
  if ([...changed].some(({ taxes, total }) => sum(taxes) > total))
    throw new Refusal('invalid', 'That is more tax than the lines can include.');
}

export type PricedInvoice = Pick<Invoice, keyof InvoiceTerms | 'taxTotal' | 'remainder' | 'total'>;

/** An invoice is a cart with one of each line's value, and then its freight, which no discount reaches. */
export function priceInvoice(terms: InvoiceTerms, currencyDigits: number): PricedInvoice {
  const { discount, printedTaxes, printedTotal } = terms;
  const goods = terms.lines.map((billed) => {
    const unitPrice = valueOfUnits(billed, currencyDigits);
    return { billed, qty: ONE_UNIT, unitPrice, rate: billed.rate, discount: billed.discount };
  });
  const lines = priceCart({ lines: goods, discount, exemption: null }).lines.map(
    ({ billed, gross, lineDiscount, cartDiscount, taxes, total }) => {
      return { ...billed, gross, lineDiscount, cartDiscount, taxes, total };
    },
  );
  const freight = { ...terms.freight, ...taxLine(terms.freight.amount, terms.freight.rate) };
  const all = [...lines, freight];
  applyPrintedTaxes(all, printedTaxes);

  const explained = sumBy(all, (line) => line.total);
  const total = printedTotal ?? explained;
  const taxTotal = sumBy(all, ({ taxes }) => sum(taxes));
  return {
    lines,
    discount,
    freight,
    printedTaxes,
    printedTotal,
    taxTotal,
    remainder: total - explained,
    total,
  };
}
