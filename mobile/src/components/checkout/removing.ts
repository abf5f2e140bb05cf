import type { NumberFormats } from '@point-sale/core/money/formats';
import { clearCart, removeLine, restoreLine, type Cart, type CartLine } from '@point-sale/core/sales/cart';
import { amountPaid } from '@point-sale/core/sales/settlement';
import { methodLabels } from '@/constants/payment-labels';
import { i18n } from '@/lib/i18n';
import { editCart, useCart } from '@/stores/cart';
import { confirm, removeWithUndo, shieldTaps } from '@/stores/feedback';

/** Money that was taken leaves a cart only by being handed back. */
export function confirmHandBack({ tenders }: Cart, { money }: NumberFormats): Promise<boolean> {
  const payments = tenders.map(({ method, amount }) => `${i18n.t(methodLabels[method])} ${money(amount)}`);
  shieldTaps();
  return confirm({
    title: i18n.t('Hand back {{amount}}', { amount: money(amountPaid(tenders)) }),
    message: i18n.t('This ends the sale, and the customer has paid: {{payments}}.', {
      payments: payments.join(', '),
    }),
    confirmLabel: i18n.t('Handed back'),
    cancelLabel: i18n.t('Keep the sale'),
    danger: true,
  });
}

export async function askToClear(formats: NumberFormats): Promise<void> {
  const { cart } = useCart.getState();
  const question = {
    title: i18n.t('Clear the cart?'),
    message: i18n.t('Every line and discount is removed.'),
    confirmLabel: i18n.t('Clear'),
    danger: true,
  };
  if (await (cart.tenders.length > 0 ? confirmHandBack(cart, formats) : confirm(question)))
    editCart(clearCart);
}

export function binLine({ key, name }: CartLine, formats: NumberFormats): void {
  const before = useCart.getState().cart;
  if (before.lines.every((line) => line.key !== key)) return;
  if (before.lines.length === 1 && before.tenders.length > 0) return void askToClear(formats);
  removeWithUndo(i18n.t('Removed {{name}}', { name }), {
    remove: () => editCart((cart) => removeLine(cart, key)),
    undo: () => editCart((cart) => restoreLine(cart, before, key)),
  });
}
