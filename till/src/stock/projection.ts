import type { CostEvent } from '@point-sale/core/stock/moving-average';
import type { MovementReason } from '@point-sale/core/stock/schemas';
import type { Change } from '@point-sale/core/sync/changes';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import type { Projection, Rows } from '../log/projection';
import { refreshCosts } from './costs';

export interface StockTables {
  stockMovements: {
    /** Days since 1970. It leads the key so that a sync writes a few pages, and not one for each product. */
    epochDay: number;
    productId: string;
    at: number;
    /** The document to open: for a void or a reversal, the one that it undoes. */
    refId: string;
    reason: MovementReason;
    line: number;
    delta: number;
    userId: string;
  };
  /** `purchased` is the part of `qty` that came from, or went back to, vendors. */
  stock: { productId: string; qty: number; purchased: number };
  costEvents: {
    productId: string;
    at: number;
    tabletId: string;
    changeId: string;
    line: number;
    event: string;
  };
}

const vendorReasons: MovementReason[] = ['receive', 'vendorReturn', 'reversal'];

/** Stock changes only through these rows. */
export function movementRows(
  { at, actorId }: Change,
  refId: string,
  reason: MovementReason,
  moves: { productId: string; delta: number }[],
): Rows {
  const fromVendor = vendorReasons.includes(reason);
  return {
    stockMovements: moves.map(({ productId, delta }, line) => ({
      epochDay: Math.floor(at / DAY_LENGTH),
      productId,
      at,
      refId,
      reason,
      line,
      delta,
      userId: actorId,
    })),
    stock: moves.map(({ productId, delta }) => ({
      productId,
      qty: delta,
      purchased: fromVendor ? delta : 0,
    })),
  };
}

export const costRows = (
  { at, tabletId, id }: Change,
  events: { productId: string; event: CostEvent }[],
): Rows => ({
  costEvents: events.map(({ productId, event }, line) => ({
    productId,
    at,
    tabletId,
    changeId: id,
    line,
    event: JSON.stringify(event),
  })),
});

export const stockProjection: Projection = {
  tables: {
    stockMovements: { key: ['epochDay', 'productId', 'at', 'refId', 'reason', 'line'] },
    stock: { key: ['productId'], sums: ['qty', 'purchased'] },
    costEvents: { key: ['productId', 'at', 'tabletId', 'changeId', 'line'] },
  },
  rowsOf([change]) {
    if (change?.kind === 'stockAdjustment')
      return [movementRows(change, change.id, change.data.reason, [change.data])];
    if (change?.kind !== 'typedCost') return [];
    return [
      costRows(change, [
        { productId: change.data.productId, event: { kind: 'typed', value: change.data.unitCost } },
      ]),
    ];
  },
  afterWrite: (db, { costEvents = [] }, { currencyDigits }) =>
    refreshCosts(db, new Set(costEvents.map(({ productId }) => productId)), currencyDigits),
};
