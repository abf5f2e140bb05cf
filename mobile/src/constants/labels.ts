import type { Role } from '@point-sale/core/access/schemas';

// The values are translation keys.

export const roleLabels: Record<Role, string> = { owner: 'Owner', manager: 'Manager', cashier: 'Cashier' };

export const roleHints: Record<Role, string> = {
  owner: 'Everything, in every store.',
  manager: 'Runs their stores: products, purchasing, refunds, reports and staff.',
  cashier: 'Sells, looks up products and sees their own sales.',
};
