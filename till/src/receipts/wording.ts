import type { PaymentMethod } from '@point-sale/core/sales/schemas';

/** Translation keys. */
export const methodLabels: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  wallet: 'Mobile wallet',
  other: 'Other',
};
