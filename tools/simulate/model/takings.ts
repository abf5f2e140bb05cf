import { readDashboard } from '@point-sale/till/reports/dashboard';
import { ALL_DAYS } from '../world';
import { voidOf } from './acts';
import { addTo, type Figure, type Subject } from './subject';

/** A store took what its receipts say, less its refunds, and nothing for a voided sale. A payment is its taker's. */
export const takings: Subject = {
  untouched: 0,

  predict(acts) {
    const sums = new Map<string, number>();
    for (const act of acts) {
      if ((act.did !== 'sell' && act.did !== 'refund') || voidOf(acts, act.id)) continue;
      const { storeId, cashierId, payments } = act.paid;
      const sign = act.did === 'sell' ? 1 : -1;
      addTo(sums, `${act.did === 'sell' ? 'sales' : 'refunds'} in ${storeId}`, 1);
      for (const { method, amount, takenBy = cashierId } of payments) {
        addTo(sums, `revenue in ${storeId}`, sign * amount);
        addTo(sums, `${method} in ${storeId}`, sign * amount);
        addTo(sums, `${method} of ${takenBy} in ${storeId}`, sign * amount);
      }
    }
    return sums;
  },

  async read(operator) {
    const { storeId } = operator;
    const { saleCount, refundCount, revenue, byMethod, cashiers } = await readDashboard(operator, {
      storeId,
      range: ALL_DAYS,
    });
    return [
      [`sales in ${storeId}`, saleCount],
      [`refunds in ${storeId}`, refundCount],
      [`revenue in ${storeId}`, revenue],
      ...byMethod.map(({ method, amount }): Figure => [`${method} in ${storeId}`, amount]),
      ...cashiers.flatMap((cashier) =>
        cashier.byMethod.map(({ method, amount }): Figure => [
          `${method} of ${cashier.id} in ${storeId}`,
          amount,
        ]),
      ),
    ];
  },
};
