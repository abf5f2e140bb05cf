import { chooseStore } from '@point-sale/till/business/stores';
import type { Operator } from '@point-sale/till/operations/operator';
import { notifyError } from '@/stores/feedback';
import { visitStore } from '@/stores/session';

/** Unlike a visit, this outlasts the lock. */
export const moveTablet = (operator: Operator, storeId: string) =>
  chooseStore(operator, storeId).then(() => visitStore(storeId), notifyError);
