import { groupBy } from '@point-sale/core/collections';
import { sumBy } from '@point-sale/core/money/arithmetic';
import type { Operator } from '@point-sale/till/operations/operator';
import { listAwaitingCredit, listAwaitingInvoice } from '@point-sale/till/purchasing/awaiting';
import { listBills, payBills, paymentsFor } from '@point-sale/till/purchasing/bills';
import { addVendorEntry } from '@point-sale/till/purchasing/entries';
import { enterInvoice } from '@point-sale/till/purchasing/invoices';
import { listRates } from '@point-sale/till/tax/rates';
import type { Random } from '../simulate/random';

const TWO_PERCENT = 20_000;

const serial = (random: Random) => 10_000 + random.below(90_000);
export const invoiceNumber = (random: Random) => `INV-${serial(random)}`;

/** One invoice for the week's deliveries, with a trade discount and tax on the freight. */
export async function enterWeeklyInvoice(manager: Operator, vendorId: string, random: Random) {
  const deliveries = await listAwaitingInvoice(manager, { vendorId });
  if (deliveries.length === 0) return;
  const standard = (await listRates(manager)).findLast(({ kind }) => kind === 'standard');
  await enterInvoice(manager, {
    id: manager.till.newId(),
    number: invoiceNumber(random),
    deliveryIds: deliveries.map(({ id }) => id),
    discount: { percent: TWO_PERCENT },
    freightRate: standard && { id: standard.id, inclusive: false },
  });
}

export async function enterCreditNotes(manager: Operator, random: Random) {
  for (const [vendorId, returns] of groupBy(await listAwaitingCredit(manager), (made) => made.vendorId)) {
    await addVendorEntry(manager, {
      id: manager.till.newId(),
      vendorId,
      type: 'creditNote',
      reference: `CN-${serial(random)}`,
      amount: sumBy(returns, ({ total }) => total),
      returnIds: returns.map(({ id }) => id),
    });
  }
}

export async function payWhatIsDue(manager: Operator, random: Random, exceptVendorId: string | null) {
  const { bills } = await listBills(manager);
  const due = bills.filter(({ urgency, vendorId }) => urgency === 'overdue' && vendorId !== exceptVendorId);
  const payments = paymentsFor(due, manager.till.newId).map((payment) => ({
    ...payment,
    reference: `Transfer ${serial(random)}`,
  }));
  await payBills(manager, { payments, method: 'other' });
}
