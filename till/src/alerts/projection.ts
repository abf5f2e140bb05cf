import type { Projection } from '../log/projection';

export type AlertsTables = Record<never, never>;

export const alertsProjection: Projection = { tables: {}, rowsOf: () => [] };
