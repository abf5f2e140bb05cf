import { discountLevels } from '@point-sale/core/sales/approval';
import { approveCart, missingApproval, type Cart } from '@point-sale/core/sales/cart';
import { priceCart } from '@point-sale/core/sales/pricing';
import { approversIn } from '@point-sale/till/sales/approve';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';
import { editCart, useCart } from '@/stores/cart';
import { ManagerPrompt } from './ManagerPrompt';

export type CartEdit = (cart: Cart) => Cart;

interface Waiting {
  request: string;
  edit: CartEdit;
  next?: () => void;
}

/** Edits that may need a manager. One that does waits behind `prompt`, and is dropped if that is closed. */
export function useApproval() {
  const { t } = useTranslation();
  const { can, settings, formats, users, store } = useShop();
  const [waiting, setWaiting] = useState<Waiting | null>(null);
  const limit = settings.maxCashierDiscountPct;

  /** Names all that the PIN will allow, not only what set the prompt off. */
  function describe(cart: Cart): string {
    const level = Math.max(...discountLevels(priceCart(cart)));
    const percents = { level: formats.percent(level), limit: formats.percent(limit) };
    return [
      cart.exemption !== null &&
        t('A tax-exempt sale needs a manager. Reason: {{reason}}', { reason: cart.exemption }),
      level > limit && t('A discount of {{level}} is over the cashier’s limit of {{limit}}.', percents),
    ]
      .filter(Boolean)
      .join('\n');
  }

  function propose(edit: CartEdit, next?: () => void) {
    const cart = edit(useCart.getState().cart);
    const stillCounts = approversIn(users, store.id).some(({ id }) => id === cart.approval?.approverId);
    if (!can('approve') && missingApproval(stillCounts ? cart : { ...cart, approval: null }, limit)) {
      return setWaiting({ request: describe(cart), edit, next });
    }
    if (cart !== useCart.getState().cart) editCart(() => cart);
    next?.();
  }

  function charge() {
    if (useCart.getState().cart.lines.length === 0) return;
    propose(
      (cart) => cart,
      () => router.navigate('/checkout/payment'),
    );
  }

  const prompt = waiting && (
    <ManagerPrompt
      request={waiting.request}
      onClose={() => setWaiting(null)}
      onApproved={(approverId) => {
        setWaiting(null);
        editCart((cart) => approveCart(waiting.edit(cart), approverId));
        waiting.next?.();
      }}
    />
  );
  return { propose, charge, prompt };
}
