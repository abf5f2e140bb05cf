import type { Projection } from '../log/projection';

export type ReportsTables = Record<never, never>;

export const reportsProjection: Projection = { tables: {}, rowsOf: () => [] };
