import type { Database } from '../database/tables';
import type { News } from './news';
import type { Projection, ProjectionContext } from './projection';

/** Who is waiting for the screen. The app sets it, and long jobs size their slices by it. */
export type Attention = 'selling' | 'betweenSales' | 'browsing' | 'nobody';

/** One business's changes on this tablet, and all that is derived from them. */
export interface Log extends ProjectionContext, News {
  db: Database;
  projections: readonly Projection[];
  attention: Attention;
}
