import { roundToStep, sumBy } from '../money/arithmetic';
import { Refusal } from '../refusal';
import type { Payment, PaymentMethod, Payout } from './schemas';

/** What the customer hands over. For cash it may be more than is due. */
export type Tender = Omit<Payment, 'tendered'>;

export interface Settlement {
  payments: Payment[];
  rounding: number;
  /** Still to pay, before any cash rounding. */
  remaining: number;
}

export const dueBy = (method: PaymentMethod, remaining: number, cashStep: number) =>
  method === 'cash' ? roundToStep(remaining, cashStep) : remaining;

/** The store's step, unless that would give the whole sale away. */
export const cashStepFor = (total: number, storeStep: number) =>
  roundToStep(total, storeStep) > 0 ? storeStep : 0;

export const amountPaid = (payments: readonly Payout[]) => sumBy(payments, ({ amount }) => amount);

export const changeGiven = (payments: readonly Payment[]) =>
  sumBy(payments, ({ amount, tendered }) => (tendered ?? amount) - amount);

/** Applies tenders in order. Cash that settles what is left is rounded to the step, and alone gives change. */
export function settle(total: number, tenders: readonly Tender[], cashStep: number): Settlement {
  const settlement: Settlement = { payments: [], rounding: 0, remaining: total };
  for (const { method, amount, takenBy } of tenders) {
    const { remaining } = settlement;
    const due = dueBy(method, remaining, cashStep);
    if (remaining === 0) throw new Refusal('alreadyPaid', 'Nothing is left to pay.');
    if (amount <= 0 && amount !== due) throw new Refusal('invalid', 'Enter more than zero.');
    if (amount > due && method !== 'cash')
      throw new Refusal('overpaid', 'Only cash can be more than is due.');
    if (amount < due && amount >= remaining)
      throw new Refusal('underpaid', 'That is less than the rounded cash total.');

    settlement.payments.push({
      method,
      amount: Math.min(amount, due),
      tendered: method === 'cash' ? amount : null,
      ...(takenBy && { takenBy }),
    });
    settlement.rounding = amount >= due ? due - remaining : 0;
    settlement.remaining = amount >= due ? 0 : remaining - amount;
  }
  return settlement;
}

/** What the payments taken so far leave to pay. Null if the cart has changed so that they no longer fit its total. */
export function leftToPay(total: number, taken: readonly Tender[], cashStep: number): number | null {
  try {
    return settle(total, taken, cashStep).remaining;
  } catch {
    return null;
  }
}

export function settleInFull(total: number, tenders: readonly Tender[], cashStep: number) {
  const { payments, rounding, remaining } = settle(total, tenders, cashStep);
  if (remaining > 0) throw new Refusal('underpaid', 'The payments do not cover the total.');
  return { payments, rounding };
}
