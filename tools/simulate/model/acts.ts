export interface Goods {
  productId: string;
  qty: number;
}

/** Money across the counter, as the receipt showed it. */
interface Paid {
  storeId: string;
  /** Who finished the sale. */
  cashierId: string;
  payments: { method: string; amount: number; takenBy?: string }[];
}

/** Something that a user did, in the terms in which they typed it or saw it on the screen. */
export type Act =
  | { did: 'create' | 'edit'; form: string; recordId: string; fields: Record<string, unknown> }
  | { did: 'sell'; goods: Goods[]; paid: Paid; drawerId: string | null }
  | { did: 'invoiceBuyer'; saleId: string; buyer: Record<string, string> }
  | { did: 'refund'; goods: Goods[]; writtenOff: boolean; paid: Paid; drawerId: string | null }
  | { did: 'void'; saleId: string; drawerId: string | null }
  | { did: 'open drawer'; float: number }
  | { did: 'move cash'; drawerId: string; amount: number }
  | { did: 'close drawer'; drawerId: string; counted: number }
  /** A line of a count sheet was counted before it was applied. */
  | ({ did: 'count'; countedAt?: number } & Goods)
  | ({ did: 'adjust' } & Goods)
  | { did: 'send' | 'cancel' | 'reopen'; orderId: string }
  | {
      did: 'receive';
      vendorId: string;
      goods: Goods[];
      day: string;
      lineTotals: number[];
      total: number;
      /** Set when the delivery was dated on an earlier day. */
      backDated: { day: string; timeZone: string } | null;
    }
  | {
      did: 'invoice';
      vendorId: string;
      dueDay: string;
      /** By delivery. */
      lineTotals: Record<string, number[]>;
      total: number;
      replacesId: string | null;
    }
  | {
      did: 'return';
      vendorId: string;
      goods: Goods[];
      deliveryId: string;
      line: number;
      returnedBefore: number;
    }
  | {
      did: 'enter';
      vendorId: string;
      day: string;
      type: string;
      amount: number;
      names: string[];
      returnIds: string[];
    }
  | { did: 'reverse'; targetId: string };

/** With the id of the change that carried it. */
export type NotedAct = Act & {
  id: string;
  /** The acts that had reached its tablet by then. */
  knew: NotedAct[];
  /** When it was done, whatever its tablet's clock said. */
  trueTime: number;
};

/** An act that the server took. */
export type SavedAct = NotedAct & {
  /** Its change's time and stamps. */
  loggedTimes: number[];
  /** When it happened to a product. That is later than its tablet's clock said, if it followed a count from the future. */
  timeFor: (productId: string) => number;
};

export const isReversed = (acts: readonly SavedAct[], id: string) =>
  acts.some(
    (act) =>
      (act.did === 'reverse' && act.targetId === id) || (act.did === 'invoice' && act.replacesId === id),
  );

/** Two tablets may both void a sale, and only the first counts. */
export const voidOf = (acts: readonly SavedAct[], saleId: string) =>
  acts.find((act) => act.did === 'void' && act.saleId === saleId);
