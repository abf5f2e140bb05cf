import type { LedgerEntry } from '@point-sale/core/purchasing/ledger';
import type { OrderStatus } from '@point-sale/core/purchasing/schemas';

export interface PurchasingTables {
  /** Orders, and deliveries that had none, for lists. Their lines are read from their changes. */
  purchases: {
    id: string;
    storeId: string;
    vendorId: string | null;
    number: string;
    day: string;
    hasOrder: number;
    status: OrderStatus;
    closedShort: number;
    flagged: number;
    expectedOn: string | null;
    total: number;
    orderedUnits: number;
    /** Without any line's excess. */
    receivedUnits: number;
    searchText: string;
  };
  /** What is still to come on open orders, and what drafts would order. */
  awaitedLines: { productId: string; orderId: string; lineId: string; draft: number; units: number };
  /** Of unreversed deliveries. */
  deliveredLines: {
    productId: string;
    at: number;
    deliveryId: string;
    line: number;
    purchaseId: string;
    vendorId: string;
    day: string;
    units: number;
    packSize: number;
    packCost: number;
    rateId: string | null;
  };
  vendorLedger: LedgerEntry;
  vendorBalances: { vendorId: string; balance: number };
  /** Daily totals by rate, which is JSON. Figure 0 is the value without tax; then comes each part's tax. */
  purchaseTax: { storeId: string; day: string; rate: string; parts: number; figure: number; amount: number };
}
