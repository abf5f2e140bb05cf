import type { MovementReason } from '@point-sale/core/stock/schemas';

/** The values are translation keys. */
export const movementLabels: Record<MovementReason, string> = {
  count: 'Count',
  damage: 'Damage',
  theft: 'Theft',
  return: 'Return',
  sale: 'Sale',
  refund: 'Refund',
  void: 'Void',
  receive: 'Delivery',
  vendorReturn: 'Return to vendor',
};
