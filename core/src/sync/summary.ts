import type { Change, ChangeKind } from './changes';

/** English, and also translation keys. */
export const kindLabels: Record<ChangeKind, string> = {
  business: 'Business details',
  store: 'Store',
  storeSettings: 'Store settings',
  user: 'User',
  userPin: 'PIN',
  taxRate: 'Tax rate',
  taxPercent: 'Tax percentage',
  category: 'Category',
  product: 'Product',
  vendor: 'Vendor',
  order: 'Purchase order',
  orderLine: 'Order line',
  expense: 'Expense',
  sale: 'Sale',
  refund: 'Refund',
  saleVoid: 'Void',
  stockAdjustment: 'Stock adjustment',
  typedCost: 'Cost',
  orderSent: 'Order sent',
  orderCancelled: 'Order cancelled',
  delivery: 'Delivery',
  vendorReturn: 'Return to vendor',
  vendorEntry: 'Vendor ledger entry',
  reversal: 'Reversal',
  ledgerDigest: 'Vendor ledger entry',
  withdrawal: 'Withdrawal',
};

/** What a person knows a change by, if it has a name or number of its own. */
export function titleOf(change: Change): string | null {
  if (change.kind === 'user') return change.data.displayName;
  if (change.kind === 'expense') return change.data.category;
  if (change.kind === 'withdrawal') return change.data.summary;
  if ('number' in change.data) return change.data.number;
  return 'name' in change.data ? change.data.name : null;
}

/** For a change with no title: the subject of the record that it is about. */
export function namesakeOf(change: Change): string | null {
  switch (change.kind) {
    case 'userPin':
      return `user:${change.data.id}`;
    case 'storeSettings':
      return `store:${change.data.id}`;
    case 'taxPercent':
      return `taxRate:${change.data.rateId}`;
    case 'stockAdjustment':
    case 'typedCost':
      return `product:${change.data.productId}`;
    case 'vendorEntry':
    case 'reversal':
      return `vendor:${change.data.vendorId}`;
    default:
      return null;
  }
}

/** The money that changed hands or is owed, in minor units. */
export function amountOf(change: Change): number | null {
  switch (change.kind) {
    case 'sale':
    case 'refund':
      return change.data.total + change.data.rounding;
    case 'delivery':
    case 'vendorReturn':
      return change.data.total;
    case 'vendorEntry':
    case 'expense':
      return change.data.amount;
    default:
      return null;
  }
}
