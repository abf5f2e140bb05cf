import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui/Icon';
import type { Shop } from '@/hooks/useShop';
import { permissionForRoute } from './screens';

export interface Destination {
  href: Href & string;
  icon: IconName;
  /** `label` and `hint` are translation keys. */
  label: string;
  hint?: string;
  /** For a feature that a store can do without. */
  isInUse?: (shop: Shop) => boolean;
}

export const permissionToOpen = ({ href }: Destination) => permissionForRoute(`${href.slice(1)}/index`);

export const tabs: Destination[] = [
  { href: '/dashboard', icon: 'home', label: 'Dashboard' },
  { href: '/products', icon: 'box', label: 'Products' },
  { href: '/checkout', icon: 'shopping-cart', label: 'Checkout' },
  { href: '/sales', icon: 'file-text', label: 'Sales' },
  { href: '/menu', icon: 'menu', label: 'Menu' },
];

const expenses: Destination = {
  href: '/expenses',
  icon: 'credit-card',
  label: 'Expenses',
  hint: 'Rent, power and the rest',
};
const taxReturns: Destination = {
  href: '/tax-returns',
  icon: 'check-square',
  label: 'Tax returns',
  hint: 'What is filed, and what is due',
};
const taxes: Destination = {
  href: '/settings/taxes',
  icon: 'percent',
  label: 'Taxes',
  hint: 'Rates and defaults',
};

export const menuSections: { title: string; destinations: Destination[] }[] = [
  {
    title: 'Stock',
    destinations: [
      { href: '/alerts', icon: 'bell', label: 'Alerts', hint: 'Low and out of stock' },
      { href: '/orders', icon: 'clipboard', label: 'Purchase orders', hint: 'Order and receive goods' },
      { href: '/vendors', icon: 'truck', label: 'Vendors', hint: 'Balances and payments' },
      { href: '/invoices', icon: 'file-text', label: 'Vendor invoices', hint: 'Match them to deliveries' },
      { href: '/bills', icon: 'calendar', label: 'Bills to pay', hint: 'What is due, and when' },
      { href: '/stock/count', icon: 'list', label: 'Count stock', hint: 'A category or the whole shop' },
      {
        href: '/stock/adjust',
        icon: 'sliders',
        label: 'Adjust stock',
        hint: 'Damage, theft and one-off counts',
      },
      { href: '/categories', icon: 'grid', label: 'Categories', hint: 'Group and order products' },
    ],
  },
  {
    title: 'Money',
    destinations: [
      {
        href: '/drawer',
        icon: 'inbox',
        label: 'Cash drawer',
        hint: 'Float, cash in and out, closing',
        isInUse: ({ settings, drawer }) => settings.usesDrawer || drawer !== null,
      },
      { href: '/reports', icon: 'bar-chart-2', label: 'Reports', hint: 'Tax report, Excel and PDF' },
      expenses,
      taxReturns,
      taxes,
    ],
  },
  {
    title: 'Business',
    destinations: [
      { href: '/users', icon: 'users', label: 'Users & roles', hint: 'Staff, PINs and sign-ins' },
      { href: '/stores', icon: 'map-pin', label: 'Stores', hint: 'Codes and time zones' },
      { href: '/settings', icon: 'settings', label: 'Settings', hint: 'Receipts, printer and sync' },
    ],
  },
];

export const settingsSections: typeof menuSections = [
  {
    title: 'This store',
    destinations: [
      {
        href: '/settings/till',
        icon: 'shopping-cart',
        label: 'Till & receipts',
        hint: 'Header, idle lock, discount limit',
      },
      { href: '/settings/printer', icon: 'printer', label: 'Printer', hint: 'Pairing and a test print' },
      { href: '/settings/sync', icon: 'refresh-cw', label: 'Sync', hint: 'Pending and failed changes' },
    ],
  },
  {
    title: 'Whole business',
    destinations: [
      { href: '/settings/business', icon: 'briefcase', label: 'Business', hint: 'Name and tax number' },
      taxes,
      { href: '/settings/tablets', icon: 'tablet', label: 'Tablets', hint: 'Last sync and signing out' },
    ],
  },
];

export const reportScreens: Destination[] = [
  {
    href: '/reports/profit',
    icon: 'trending-up',
    label: 'Profit and losses',
    hint: 'After expenses, damage and theft',
  },
  { href: '/reports/stock', icon: 'package', label: 'Stock value', hint: 'At cost and at shelf prices' },
  { href: '/reports/tax', icon: 'percent', label: 'Tax report', hint: 'For any dates and stores' },
  taxReturns,
  expenses,
];
