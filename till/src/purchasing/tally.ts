import type { PaymentMethod } from '@point-sale/core/sales/schemas';
import { requirePermission, type Operator } from '../access/operator';
import { localValue } from '../database/local-values';
import { hasChange } from '../log/changes';

/** One line's fields, as they were typed. */
export interface TallyLine {
  packs: string;
  looseUnits: string;
  packCost: string;
}

/** A product that came without having been ordered. */
export interface ExtraLine {
  id: string;
  productId: string;
  name: string;
  unit: string;
  packSize: number;
  packCost: number;
  rateId: string | null;
}

/** A delivery that is still being counted. It stays on this tablet, through a lock or a restart. */
export interface Tally {
  /** Becomes the delivery's id. */
  id: string;
  vendorId: string | null;
  /** By the id of an order's line or of an extra line. */
  lines: Record<string, TallyLine>;
  extras: ExtraLine[];
  /** Null for the day on which it is confirmed. */
  day: string | null;
  invoiceNumber: string;
  invoiceTotal: string;
  freight: string;
  freightTax: string;
  paidBy: PaymentMethod | null;
}

export const storedTally = (storeId: string, orderId: string | null) =>
  localValue<Tally>(`tally:${storeId}:${orderId ?? 'no-order'}`);

export const emptyTally = (id: string): Tally => ({
  id,
  vendorId: null,
  lines: {},
  extras: [],
  day: null,
  invoiceNumber: '',
  invoiceTotal: '',
  freight: '',
  freightTax: '',
  paidBy: null,
});

export async function loadTally(operator: Operator, orderId: string | null): Promise<Tally> {
  await requirePermission(operator, 'purchase');
  const { till, storeId } = operator;
  const tally = await storedTally(storeId, orderId).read(till.db);
  return tally && !(await hasChange(till.db, tally.id)) ? tally : emptyTally(till.newId());
}

export const saveTally = ({ till, storeId }: Operator, orderId: string | null, tally: Tally) =>
  storedTally(storeId, orderId).write(till.db, tally);
