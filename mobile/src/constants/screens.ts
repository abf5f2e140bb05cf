import type { Permission } from '@point-sale/core/access/permissions';

/** What each route needs. The longest matching prefix decides, for menus and typed addresses alike. */
const routePermissions: Record<string, Permission> = {
  alerts: 'purchase',
  bills: 'purchase',
  categories: 'manageCatalog',
  dashboard: 'viewReports',
  deliveries: 'purchase',
  expenses: 'manageExpenses',
  invoices: 'purchase',
  orders: 'purchase',
  'price-lists': 'purchase',
  products: 'manageCatalog',
  'products/index': 'viewProducts',
  reports: 'viewReports',
  'sales/[id]/refund': 'undoSales',
  settings: 'manageSettings',
  'settings/business': 'manageBusiness',
  'settings/tablets': 'manageBusiness',
  'settings/taxes': 'manageTaxes',
  stock: 'adjustStock',
  stores: 'manageStores',
  'tax-returns': 'manageTaxes',
  users: 'manageUsers',
  vendors: 'purchase',
  'to-check': 'purchase',
};

export function permissionForRoute(routeName: string): Permission {
  const prefixes = Object.keys(routePermissions).filter((prefix) => `${routeName}/`.startsWith(`${prefix}/`));
  return routePermissions[prefixes.sort().at(-1) ?? ''] ?? 'sell';
}

export const stackOptions = { headerShown: false, animation: 'none' } as const;
