import { catalogProjection } from '../catalog/projection';
import { photosProjection } from '../photos/projection';
import { purchasingProjection } from '../purchasing/projection';
import { reportsProjection } from '../reports/projection';
import { alertsProjection } from '../alerts/projection';
import { salesProjection } from '../sales/projection';
import { stockProjection } from '../stock/projection';
import type { Projection } from './projection';
import { recordsProjection } from './records';

export const projections: Projection[] = [
  recordsProjection,
  catalogProjection,
  stockProjection,
  salesProjection,
  purchasingProjection,
  reportsProjection,
  alertsProjection,
  photosProjection,
];
