export type StockState = 'ok' | 'low' | 'out';

export const stockState = (stockQty: number, reorderLevel: number): StockState =>
  stockQty <= 0 ? 'out' : stockQty <= reorderLevel ? 'low' : 'ok';
