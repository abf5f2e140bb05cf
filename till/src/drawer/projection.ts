import type { CashMovement } from '@point-sale/core/drawer/schemas';
import { ofKind, type Change } from '@point-sale/core/log/changes';
import type { Projection, Rows } from '../log/projection';

declare module '../database/tables' {
  interface DerivedTables {
    /** For lists. What a drawer took is in `dayTakings`, and one that is open is also in `records`. */
    drawers: {
      storeId: string;
      at: number;
      id: string;
      tabletId: string;
      float: number;
      closedBy: string | null;
    };
    cashMovements: {
      storeId: string;
      drawerId: string;
      at: number;
      id: string;
      userId: string;
      amount: number;
      reason: string;
      sourceKind: NonNullable<CashMovement['source']>['kind'] | null;
      sourceId: string | null;
    };
  }
}

function rowsOf(change: Change, subject: readonly Change[]): Rows[] {
  if (change.kind !== 'drawerOpening' && change.kind !== 'cashMovement') return [];
  const place = { storeId: change.storeId ?? '', at: change.at, id: change.id };
  if (change.kind === 'drawerOpening') {
    const { tabletId, float } = change.data;
    const closedBy = ofKind(subject, 'drawerClosing')[0]?.actorId ?? null;
    return [{ drawers: [{ ...place, tabletId, float, closedBy }] }];
  }
  const { source, ...movement } = change.data;
  const paidFor = { sourceKind: source?.kind ?? null, sourceId: source?.id ?? null };
  return [{ cashMovements: [{ ...place, ...movement, ...paidFor, userId: change.actorId }] }];
}

export const drawerProjection: Projection = {
  version: 1,
  tables: {
    drawers: {
      topic: 'drawer',
      key: ['storeId', 'at', 'id'],
      create: [
        `create table drawers (
          storeId text not null, at integer not null, id text not null, tabletId text not null, float integer not null,
          closedBy text,
          primary key (storeId, at, id)
        ) without rowid`,
      ],
    },
    cashMovements: {
      topic: 'drawer',
      key: ['storeId', 'drawerId', 'at', 'id'],
      create: [
        `create table cashMovements (
          storeId text not null,
          drawerId text not null,
          at integer not null,
          id text not null,
          userId text not null,
          amount integer not null,
          reason text not null,
          sourceKind text,
          sourceId text,
          primary key (storeId, drawerId, at, id)
        ) without rowid`,
      ],
    },
  },
  rowsOf: (changes) => changes.flatMap((change) => rowsOf(change, changes)),
};
