import { amount as amountRule, parseOrRefuse } from '@point-sale/core/fields';
import { LIMITS } from '@point-sale/core/limits';
import { Refusal } from '@point-sale/core/refusal';
import type { Cart } from '@point-sale/core/sales/cart';
import { looksScanned } from '@point-sale/core/sales/cash';
import { priceCart } from '@point-sale/core/sales/pricing';
import type { PaymentMethod } from '@point-sale/core/sales/schemas';
import { cashStepFor, changeGiven, dueBy, leftToPay, settle } from '@point-sale/core/sales/settlement';
import { useState } from 'react';
import { useShop } from '@/hooks/useShop';
import { errorText } from '@/lib/errors';

/** The payment that is being entered, and what taking it would come to. A blank amount is all that is due. */
export function usePayment(cart: Cart) {
  const { formats, settings, user } = useShop();
  // The step stays as it was first shown, even if a sync changes the store's.
  const [storeStep] = useState(settings.cashStep);
  const [entry, setEntry] = useState<{ method: PaymentMethod; typed: string }>({ method: 'cash', typed: '' });
  const { method, typed } = entry;
  const priced = priceCart(cart);
  const cashStep = cashStepFor(priced.total, storeStep);
  const left = leftToPay(priced.total, cart.tenders, cashStep);
  const due = dueBy(method, left ?? 0, cashStep);

  function tryOut() {
    if (left === null)
      throw new Refusal('overpaid', 'The payments taken are more than the total. Hand one back.');
    const amount = typed.trim() ? parseOrRefuse(amountRule, formats.parse('money', typed)) : due;
    if (looksScanned(typed, amount, due, formats.digits))
      throw new Refusal('scanned', 'That looks like a barcode, not an amount.');
    const tenders =
      left + amount > 0 ? [...cart.tenders, { method, amount, takenBy: user.id }] : cart.tenders;
    const { payments, rounding, remaining } = settle(priced.total, tenders, cashStep);
    if (remaining > 0 && tenders.length >= LIMITS.paymentsPerSale) {
      throw new Refusal('invalid', 'This last payment must cover the rest.');
    }
    return { tenders, amount, rounding, remaining, change: changeGiven(payments) };
  }

  const state = {
    ...entry,
    priced,
    cashStep,
    left,
    due,
    choose: (chosen: PaymentMethod) => setEntry({ method: chosen, typed: '' }),
    type: (text: string) => setEntry({ method, typed: text }),
  };
  try {
    return { ...state, outcome: tryOut(), error: undefined, looksScanned: false };
  } catch (error) {
    return {
      ...state,
      outcome: null,
      error: errorText(error),
      looksScanned: error instanceof Refusal && error.code === 'scanned',
    };
  }
}

export type PaymentState = ReturnType<typeof usePayment>;
