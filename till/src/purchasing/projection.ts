import type { Projection } from '../log/projection';

export type PurchasingTables = Record<never, never>;

export const purchasingProjection: Projection = { tables: {}, rowsOf: () => [] };
