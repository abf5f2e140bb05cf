import { LATEST_CLOCK } from '../fields';
import { purchasingChecks } from '../purchasing/checks';
import { Refusal } from '../refusal';
import { checkRefund, checkSale, checkSaleVoid } from '../sales/checks';
import type { Check, CheckContext, Checks } from './check-kit';
import { businessWideKinds, isDefinition, type Change, type ChangeKind } from './changes';

const checkBusiness: Check<'business'> = ({ data }, { currency }) => {
  if (data.currency !== currency) throw new Refusal('invalid', 'A business cannot change its currency.');
};

const checks: Checks = {
  ...purchasingChecks,
  business: checkBusiness,
  sale: checkSale,
  refund: checkRefund,
  saleVoid: checkSaleVoid,
};

function isInItsStore(change: Change, earlier: readonly Change[]): boolean {
  if (businessWideKinds.includes(change.kind)) return change.storeId === null;
  if (change.kind === 'store' || change.kind === 'storeSettings') return change.storeId === change.data.id;
  return change.storeId !== null && earlier.every(({ storeId }) => storeId === change.storeId);
}

/** Checks a change by its own stamped day, rates and limits, never by today's. */
export function checkChange(change: Change, context: CheckContext): void {
  if (!isInItsStore(change, context.earlier))
    throw new Refusal('forbidden', 'That record belongs to another store.');
  if (isDefinition(change) && change.at > Math.max(LATEST_CLOCK, (context.earlier.at(-1)?.at ?? 0) + 1))
    throw new Refusal('invalid', 'That change is dated too far ahead.');
  (checks[change.kind] as Check<ChangeKind> | undefined)?.(change, context);
}
