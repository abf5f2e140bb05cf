import type { Letterhead } from '@point-sale/core/sales/schemas';
import type { Workplace } from '../operations/operator';

export const letterheadOf = ({
  business,
  store,
  settings,
  user,
}: Pick<Workplace, 'business' | 'store' | 'settings' | 'user'>): Letterhead => ({
  businessName: business.name,
  storeName: store.name,
  taxNumber: business.taxNumber,
  header: settings.receiptHeader,
  footer: settings.receiptFooter,
  timeZone: store.timeZone,
  servedBy: user.displayName,
});
