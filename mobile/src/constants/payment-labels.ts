import type { PaymentMethod, SaleStatus } from '@point-sale/core/sales/schemas';

export { methodLabels } from '@point-sale/till/receipts/wording';

/** Translation keys. */
export const saleStatusLabels: Record<SaleStatus, string> = {
  completed: 'Completed',
  voided: 'Voided',
  refunded: 'Refunded',
  partially_refunded: 'Partly refunded',
};

export const methodIcons = {
  cash: 'dollar-sign',
  card: 'credit-card',
  wallet: 'smartphone',
  other: 'more-horizontal',
} as const satisfies Record<PaymentMethod, string>;
