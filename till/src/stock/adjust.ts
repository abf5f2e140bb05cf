import type { StockAdjustment } from '@point-sale/core/stock/schemas';
import type { Operator } from '../access/operator';
import { write } from '../log/write';

export const adjustStock = (operator: Operator, adjustment: StockAdjustment) =>
  write(operator, ({ record }) => record('stockAdjustment', adjustment));
