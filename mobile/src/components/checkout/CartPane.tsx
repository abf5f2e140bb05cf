import { sumBy } from '@point-sale/core/money/arithmetic';
import { emptyCart } from '@point-sale/core/sales/cart';
import { priceCart } from '@point-sale/core/sales/pricing';
import { discountLabel } from '@point-sale/till/receipts/wording';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { FigureLine } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { editCart, useCart } from '@/stores/cart';
import { confirm } from '@/stores/feedback';
import { CartLines } from './CartLines';
import { DiscountSheet, LineSheet } from './CartSheets';
import { ExemptionSheet } from './ExemptionSheet';
import { RepricingNotice } from './Repricing';
import { Totals } from './Totals';
import { useApproval, type CartEdit } from './useApproval';

/** `action` goes at the end of the pane's header. */
export function CartPane({ action }: { action?: ReactNode }) {
  const wording = useWording();
  const { t, formats } = wording;
  const cart = useCart((state) => state.cart);
  const { propose, charge, prompt } = useApproval();
  /** A product's id, or the part of the whole cart that is being edited. */
  const [editing, setEditing] = useState<string | null>(null);
  const priced = priceCart(cart);
  const paid = sumBy(cart.tenders, ({ amount }) => amount);
  const isEmpty = cart.lines.length === 0;
  const line = cart.lines.find(({ productId }) => productId === editing);
  const editor = {
    onClose: () => setEditing(null),
    onEdit(edit: CartEdit) {
      propose(edit);
      setEditing(null);
    },
  };

  async function clear() {
    const message =
      paid > 0
        ? t('Part of this sale has been paid. Give that back first.')
        : t('Every line and discount is removed.');
    const question = { title: t('Clear the cart?'), message, confirmLabel: t('Clear'), danger: true };
    if (await confirm(question)) editCart(({ id }) => emptyCart(id));
  }

  return (
    <View className="flex-1">
      <View className="h-16 flex-row items-center gap-2 border-b border-rule px-4">
        <Text variant="heading" className="flex-1">
          {t('Cart')}
        </Text>
        <IconButton icon="trash-2" label={t('Clear cart')} disabled={isEmpty && paid === 0} onPress={clear} />
        {action}
      </View>
      <RepricingNotice />
      <CartLines lines={cart.lines} priced={priced} onEdit={setEditing} />
      <View className="gap-3 border-t border-foreground p-4">
        {!isEmpty && (
          <View className="flex-row flex-wrap gap-2">
            <Chip
              icon="tag"
              label={discountLabel(t('Discount'), cart.discount, wording)}
              selected={cart.discount !== null}
              onPress={() => setEditing('discount')}
            />
            <Chip
              label={t('Tax exempt')}
              selected={cart.exemption !== null}
              onPress={() => setEditing('exemption')}
            />
          </View>
        )}
        <View>
          {!isEmpty && <Totals priced={priced} exemption={cart.exemption} />}
          <FigureLine total label={t('Total')} value={formats.money(priced.total)} />
          {paid > 0 && <FigureLine label={t('Paid so far')} value={formats.money(paid)} tone="success" />}
        </View>
        <Button
          large
          label={t('Charge {{amount}}', { amount: formats.money(Math.max(priced.total - paid, 0)) })}
          disabled={isEmpty}
          onPress={charge}
        />
      </View>
      {line && <LineSheet line={line} {...editor} />}
      {editing === 'discount' && <DiscountSheet cart={cart} {...editor} />}
      {editing === 'exemption' && <ExemptionSheet cart={cart} {...editor} />}
      {prompt}
    </View>
  );
}
