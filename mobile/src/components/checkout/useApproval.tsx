import { sumBy } from '@point-sale/core/money/arithmetic';
import { approveCart, discountsOver, missingApproval } from '@point-sale/core/sales/approval';
import type { Cart, CartLine } from '@point-sale/core/sales/cart';
import { priceCart } from '@point-sale/core/sales/pricing';
import { quantityLabel } from '@point-sale/till/receipts/wording';
import { approversIn } from '@point-sale/till/sales/approve';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';
import { editCart, useCart } from '@/stores/cart';
import { useQuestions } from './asking';
import { ManagerPrompt } from './ManagerPrompt';

export type CartEdit = (cart: Cart) => Cart;

const MOST_NAMED = 3;

interface Waiting {
  request: string[];
  edit: CartEdit;
  next?: () => void;
}

/** Edits that may need a manager. One that does waits behind `prompt`, and is dropped if that is closed. */
export function useApproval() {
  const { t } = useTranslation();
  const { can, settings, formats, users, store } = useShop();
  const [waiting, setWaiting] = useState<Waiting | null>(null);
  const limit = settings.maxCashierDiscountPct;

  function nameGoods(lines: CartLine[]): string {
    const named = lines
      .slice(0, MOST_NAMED)
      .map((line) => `${quantityLabel(line, { t, formats })} × ${line.name}`)
      .join(', ');
    return lines.length > MOST_NAMED
      ? t('{{named}} and {{more}} more', { named, more: lines.length - MOST_NAMED })
      : named;
  }

  /** Names all that the PIN will allow, not only what set the prompt off. */
  function describe(cart: Cart): string[] {
    const over = discountsOver(cart, limit);
    const level = Math.max(0, ...over.map((discount) => discount.level));
    const percents = { level: formats.percent(level), limit: formats.percent(limit) };
    const taxWaived = priceCart({ ...cart, exemption: null }).taxTotal;
    return [
      cart.exemption !== null &&
        t('A tax-exempt sale needs a manager. Reason: {{reason}}', { reason: cart.exemption }),
      cart.exemption !== null &&
        t('{{amount}} of tax off {{goods}}.', {
          amount: formats.money(taxWaived),
          goods: nameGoods(cart.lines),
        }),
      over.length > 0 && t('A discount of {{level}} is over the cashier’s limit of {{limit}}.', percents),
      over.length > 0 &&
        t('{{amount}} off {{goods}}.', {
          amount: formats.money(sumBy(over, ({ amount }) => amount)),
          goods: nameGoods(over.sort((a, b) => b.amount - a.amount).map(({ line }) => line)),
        }),
    ].filter((sentence) => sentence !== false);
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
    if (useCart.getState().cart.lines.length === 0 || useQuestions.getState().length > 0) return;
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
