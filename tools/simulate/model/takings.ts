import { readDashboard } from '@point-sale/till/reports/dashboard';
import { ALL_DAYS } from '../world';
import { voidOf } from './acts';
import { addTo, type Figure, type Subject } from './subject';

/** A store took what its receipts say, less its refunds, and nothing for a voided sale. */
export const takings: Subject = {
  untouched: 0,

  predict(acts) {
    const sums = new Map<string, number>();
    for (const act of acts) {
      if ((act.did !== 'sell' && act.did !== 'refund') || voidOf(acts, act.id)) continue;
      const { storeId, method } = act.paid;
      const amount = act.did === 'sell' ? act.paid.amount : -act.paid.amount;
      addTo(sums, `${act.did === 'sell' ? 'sales' : 'refunds'} in ${storeId}`, 1);
      addTo(sums, `revenue in ${storeId}`, amount);
      addTo(sums, `${method} in ${storeId}`, amount);
    }
    return sums;
  },

  async read(operator) {
    const { storeId } = operator;
    const { saleCount, refundCount, revenue, byMethod } = await readDashboard(operator, {
      storeId,
      range: ALL_DAYS,
    });
    return [
      [`sales in ${storeId}`, saleCount],
      [`refunds in ${storeId}`, refundCount],
      [`revenue in ${storeId}`, revenue],
      ...byMethod.map(({ method, amount }): Figure => [`${method} in ${storeId}`, amount]),
    ];
  },
};
