import { HUNDRED_PERCENT } from '../money/arithmetic';
import type { StoreSettings } from './schemas';

export const defaultStoreSettings = (storeId: string): StoreSettings => ({
  id: storeId,
  receiptHeader: '',
  receiptFooter: '',
  idleLockMin: 5,
  maxCashierDiscountPct: HUNDRED_PERCENT / 10,
  cashStep: 0,
  sellsUnknownCodes: true,
  scaleLabels: 'off',
  usesDrawer: false,
});
