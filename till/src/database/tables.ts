import type { ChangeKind } from '@point-sale/core/sync/changes';
import type { Generated, Kysely } from 'kysely';
import type { CatalogTables } from '../catalog/projection';
import type { RecordTables } from '../log/records';
import type { HeldPhotoTables, PhotoUseTables } from '../photos/projection';
import type { PurchasingTables } from '../purchasing/projection';
import type { ReportsTables } from '../reports/projection';
import type { AlertsTables } from '../alerts/projection';
import type { SalesTables } from '../sales/projection';
import type { StockTables } from '../stock/projection';

export type SyncState = 'pending' | 'synced' | 'failed';

/** Computed from the changes, and can be rebuilt from them. */
export interface DerivedTables
  extends
    RecordTables,
    CatalogTables,
    StockTables,
    SalesTables,
    PurchasingTables,
    ReportsTables,
    PhotoUseTables {}

export interface Tables extends DerivedTables, AlertsTables, HeldPhotoTables {
  /** Every change that this tablet holds. The pending ones are the outbox. */
  changes: {
    position: Generated<number>;
    id: string;
    subject: string;
    kind: ChangeKind;
    storeId: string | null;
    targetId: string | null;
    state: SyncState;
    /** 0 once its effects have been backed out. */
    counts: Generated<0 | 1>;
    failure: string | null;
    body: string;
  };
  /** Changes that had synced before the server was restored from a backup, and that it has not shown since. */
  unrestored: { position: number };
  /** What belongs to this tablet and never syncs. */
  localValues: { key: string; value: string };
  productCosts: { productId: string; unitCost: number };
}

export type Database = Kysely<Tables>;
