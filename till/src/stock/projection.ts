import { stampForProduct, type Change } from '@point-sale/core/log/changes';
import type { CostEvent } from '@point-sale/core/stock/moving-average';
import type { MovementReason } from '@point-sale/core/stock/schemas';
import { touched, type Projection, type Rows } from '../log/projection';
import { refreshCosts } from './costs';
import { epochDayOf, refreshStock } from './levels';
import { stockTables } from './tables';

interface Move {
  productId: string;
  delta: number;
  /** If that was before its change was made. */
  happenedAt?: number | null;
}

function timing(change: Change, { productId, happenedAt }: Omit<Move, 'delta'>) {
  const stamp = happenedAt ?? stampForProduct(change, productId);
  return { stamp, ahead: stamp - (happenedAt ?? change.at) };
}

/** Stock changes only through these rows and through counts. */
export const movementRows = (change: Change, refId: string, reason: MovementReason, moves: Move[]): Rows => ({
  stockMovements: moves.map((move, line) => {
    const { productId, delta } = move;
    const { stamp, ahead } = timing(change, move);
    return {
      epochDay: epochDayOf(stamp),
      productId,
      stamp,
      ahead,
      refId,
      reason,
      line,
      delta,
      userId: change.actorId,
    };
  }),
});

/** Goes with the `movementRows` of goods that were neither sold nor bought. */
export const adjustmentRows = (
  change: Change,
  reason: MovementReason,
  moves: (Move & { unitCost?: number })[],
): Rows => ({
  stockAdjustments: moves.map(({ productId, delta, unitCost = null }, line) => ({
    productId,
    ...timing(change, { productId }),
    changeId: change.id,
    line,
    reason,
    delta,
    costThen: unitCost,
  })),
});

export const costRows = (change: Change, events: { productId: string; event: CostEvent }[]): Rows => ({
  costEvents: events.map(({ productId, event }, line) => ({
    productId,
    typed: Number(event.kind === 'typed'),
    stamp: stampForProduct(change, productId),
    tabletId: change.tabletId,
    changeId: change.id,
    line,
    event: JSON.stringify(event),
  })),
});

function rowsOf(change: Change): Rows[] {
  switch (change.kind) {
    case 'stockAdjustment':
      return [
        movementRows(change, change.id, change.data.reason, [change.data]),
        adjustmentRows(change, change.data.reason, [change.data]),
      ];
    case 'stockCount': {
      const { productId, reason, counted, unitCost = null } = change.data;
      const { stamp } = timing(change, change.data);
      return [
        {
          stockCounts: [
            {
              productId,
              stamp,
              ahead: Math.max(stamp - change.at, 0),
              refId: change.id,
              reason,
              counted,
              unitCost,
              userId: change.actorId,
            },
          ],
        },
      ];
    }
    case 'typedCost': {
      const { productId, unitCost } = change.data;
      return [costRows(change, [{ productId, event: { kind: 'typed', value: unitCost } }])];
    }
    default:
      return [];
  }
}

export const stockProjection: Projection = {
  version: 1,
  tables: stockTables,
  rowsOf: (changes) => changes.flatMap(rowsOf),
  async afterWrite(db, changed, { currencyDigits }) {
    await refreshStock(db, changed);
    await refreshCosts(
      db,
      touched(changed, 'costEvents').map(({ productId }) => productId),
      currencyDigits,
    );
  },
};
