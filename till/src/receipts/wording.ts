import { DEFAULT_UNIT } from '@point-sale/core/catalog/schemas';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { asciiNumerals } from '@point-sale/core/money/numerals';
import type { Discount, PaymentMethod, SaleStatus } from '@point-sale/core/sales/schemas';
import { ratePct } from '@point-sale/core/tax/line-tax';
import type { AppliedRate, TaxPart } from '@point-sale/core/tax/schemas';
import type { Translate } from '../exports/document';

// The words that the cart, a sale's page and its receipt share.

export interface Wording {
  t: Translate;
  formats: NumberFormats;
}

/** Translation keys. */
export const methodLabels: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  wallet: 'Mobile wallet',
  other: 'Other',
};

export const methodsLabel = (payments: readonly { method: PaymentMethod }[], t: Translate) =>
  [...new Set(payments.map(({ method }) => t(methodLabels[method])))].join(', ');

/** Translation keys. */
export const saleStatusLabels: Record<SaleStatus, string> = {
  completed: 'Completed',
  voided: 'Voided',
  refunded: 'Refunded',
  partially_refunded: 'Partly refunded',
};

export function partLabel({ name, pct }: TaxPart, { formats }: Wording): string {
  const percent = formats.percent(pct);
  return asciiNumerals(name).split(/\s+/).includes(asciiNumerals(percent)) ? name : `${name} ${percent}`;
}

export function rateLabel(rate: AppliedRate, wording: Wording): string {
  const { t } = wording;
  if (rate.kind === 'exempt') return t('{{name}} (exempt)', { name: rate.name });
  const name = partLabel({ name: rate.name, pct: ratePct(rate) }, wording);
  if (rate.kind === 'zero') return name;
  return rate.inclusive ? t('{{name}} included', { name }) : t('{{name}} added', { name });
}

export const quantityLabel = ({ qty, unit }: { qty: number; unit: string }, { formats }: Wording) =>
  unit === DEFAULT_UNIT ? formats.quantity(qty) : `${formats.quantity(qty)} ${unit}`;

export const discountLabel = (name: string, discount: Discount | null, { formats }: Wording) =>
  discount && 'percent' in discount ? `${name} ${formats.percent(discount.percent)}` : name;
