import type { WayToPay } from '@point-sale/core/drawer/cash';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { localValue } from '../database/local-values';
import { hasChange } from '../log/changes';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import type { InvoiceDetails } from './invoices';
import { viewPurchase } from './order-queries';
import type { ShelfPrices } from './shelf-prices';

/** One line's fields, as they were typed. */
export interface DraftLine {
  packs: string;
  looseUnits: string;
  packCost: string;
  free?: number;
  /** If another was chosen than the one that the line started with. */
  rate?: AppliedRate | null;
  /** Its one loose unit is the scan that found the line, so typing packs replaces it. */
  onlyScanned?: boolean;
}

/** A product that came without having been ordered. */
export interface ExtraLine {
  id: string;
  productId: string;
  name: string;
  packSize: string;
  /** The vendor's cost, which holds unless another cost is typed. */
  packCost: number;
  rateId: string | null;
  inclusive?: boolean;
}

/** A delivery that is still being counted. It stays on this tablet, through a lock or a restart. */
export interface DeliveryDraft {
  /** Becomes the delivery's id. */
  id: string;
  vendorId: string | null;
  /** By the id of an order's line or of an extra line. */
  lines: Record<string, DraftLine>;
  extras: ExtraLine[];
  /** Null for the day on which it is confirmed. */
  day: string | null;
  invoiceNumber: string;
  invoiceTotal: string;
  freight: string;
  /** What else the invoice says, and the `count` that its lines were matched against. */
  invoiceDetails: (Partial<InvoiceDetails> & { count: string }) | null;
  paidBy: WayToPay | null;
  includedInCount: boolean;
  prices: ShelfPrices;
}

export const uncounted: DraftLine = { packs: '', looseUnits: '', packCost: '' };

export const storedDeliveryDraft = (storeId: string, orderId: string | null) =>
  localValue<DeliveryDraft>(`deliveryDraft:${storeId}:${orderId ?? 'no-order'}`);

export const emptyDeliveryDraft = (id: string, lineIds: readonly string[]): DeliveryDraft => ({
  id,
  vendorId: null,
  lines: Object.fromEntries(lineIds.map((lineId) => [lineId, { ...uncounted }])),
  extras: [],
  day: null,
  invoiceNumber: '',
  invoiceTotal: '',
  freight: '',
  invoiceDetails: null,
  paidBy: null,
  includedInCount: false,
  prices: {},
});

/** The count so far, with the order that it is of. Null if there is no such order. */
export async function openDeliveryDraft(operator: Operator, orderId: string | null) {
  const { till, storeId } = operator;
  await requirePermission(operator, 'purchase');
  const purchase = orderId ? await viewPurchase(operator, orderId) : null;
  if (orderId && !purchase?.order) return null;
  const blank = emptyDeliveryDraft(till.newId(), purchase?.lines.map(({ id }) => id) ?? []);
  const stored = await storedDeliveryDraft(storeId, orderId).read(till.db);
  const unfinished = stored && !(await hasChange(till.db, stored.id));
  return {
    purchase,
    draft: unfinished ? { ...blank, ...stored, lines: { ...blank.lines, ...stored.lines } } : blank,
  };
}
openDeliveryDraft.reads = topics('purchasing');

export const saveDeliveryDraft = (
  { till, storeId }: Operator,
  orderId: string | null,
  draft: DeliveryDraft,
) => storedDeliveryDraft(storeId, orderId).write(till.db, draft);
