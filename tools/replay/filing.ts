import { listFiledReturns, readTaxReturn } from '@point-sale/till/filing/returns';
import type { Operator } from '@point-sale/till/operations/operator';
import { readTaxReport } from '@point-sale/till/reports/tax-report';
import { listTaxes } from '@point-sale/till/tax/taxes';
import type { Stage } from './set-up';

const ALL_DAYS = { from: '0000-01-01', to: '9999-12-31' };

/** What Tax returns and the tax report show on one tablet. */
export async function readTaxState({ formats, labels }: Stage, operator: Operator) {
  const money = (amount = 0) => formats.plain('money', amount);
  const bothSides = (figures?: { collected: number; paid: number } | null) => ({
    collected: money(figures?.collected),
    paid: money(figures?.paid),
  });
  const filed = await listFiledReturns(operator);
  const report = await readTaxReport(operator, { storeId: null, range: ALL_DAYS, by: 'month' });
  const paidOn = (id: string) => money(report.balances.find(({ taxId }) => taxId === id)?.paid);
  return {
    filings: Object.fromEntries(
      [...labels('file')].map(([label, id]) => [
        label,
        bothSides(filed.find(({ filing }) => filing.id === id)),
      ]),
    ),
    taxReport: {
      ...bothSides(report),
      paidByTax: Object.fromEntries((await listTaxes(operator)).map(({ id, name }) => [name, paidOn(id)])),
      adjustments: bothSides((await readTaxReturn(operator, {}))?.adjustments),
    },
  };
}
