import type { OrderStatus } from '@point-sale/core/purchasing/schemas';

// The values are translation keys.

export const orderStatusLabels: Record<OrderStatus, string> = {
  draft: 'Draft',
  ordered: 'Ordered',
  partially_received: 'Partially received',
  received: 'Received',
  cancelled: 'Cancelled',
};
