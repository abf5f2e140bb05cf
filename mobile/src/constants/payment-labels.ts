import type { PaymentMethod } from '@point-sale/core/sales/schemas';

export { methodLabels, saleStatusLabels } from '@point-sale/till/receipts/wording';

export const methodIcons = {
  cash: 'dollar-sign',
  card: 'credit-card',
  wallet: 'smartphone',
  other: 'more-horizontal',
} as const satisfies Record<PaymentMethod, string>;
