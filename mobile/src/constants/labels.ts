import type { Role } from '@point-sale/core/access/schemas';

// The values are translation keys.

export const roleLabels: Record<Role, string> = { owner: 'Owner', manager: 'Manager', cashier: 'Cashier' };
