import { isInUse } from '@point-sale/core/sales/cart';
import { priceCart } from '@point-sale/core/sales/pricing';
import { amountPaid } from '@point-sale/core/sales/settlement';
import { discountLabel } from '@point-sale/till/receipts/wording';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chips';
import { FigureLine } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useWording } from '@/hooks/useWording';
import { useCart } from '@/stores/cart';
import { CartLines } from './CartLines';
import { DiscountSheet, LineSheet } from './CartSheets';
import { ExemptionSheet } from './ExemptionSheet';
import { HoldButton } from './HeldCarts';
import { askToClear } from './removing';
import { CartNotices } from './Repricing';
import { Totals } from './Totals';
import { useApproval, type CartEdit } from './useApproval';

const Heading = memo(function Heading({ action }: { action?: ReactNode }) {
  const { t, formats } = useWording();
  const { isFlat } = useLayout();
  const hasLines = useCart(({ cart }) => cart.lines.length > 0);
  const inUse = useCart(({ cart }) => isInUse(cart));
  return (
    <View className={`flex-row items-center gap-2 border-b border-rule px-4 ${isFlat ? 'h-14' : 'h-16'}`}>
      <Text variant="heading" className="flex-1">
        {t('Cart')}
      </Text>
      {hasLines && <HoldButton />}
      <IconButton
        icon="trash-2"
        label={t('Clear cart')}
        disabled={!inUse}
        onPress={() => askToClear(formats)}
      />
      {action}
    </View>
  );
});

const Adjustments = memo(function Adjustments({ onEdit }: { onEdit: (part: string) => void }) {
  const wording = useWording();
  const { t } = wording;
  const discount = useCart(({ cart }) => cart.discount);
  const isExempt = useCart(({ cart }) => cart.exemption !== null);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        icon="tag"
        label={discountLabel(t('Discount'), discount, wording)}
        selected={discount !== null}
        onPress={() => onEdit('discount')}
      />
      <Chip label={t('Tax exempt')} selected={isExempt} onPress={() => onEdit('exemption')} />
    </View>
  );
});

/** `action` goes at the end of the pane's header, and `children` under it. */
export function CartPane({ action, children }: { action?: ReactNode; children?: ReactNode }) {
  const { t, formats } = useWording();
  const { isShort, isFlat } = useLayout();
  const cart = useCart((state) => state.cart);
  const { propose, charge, prompt } = useApproval();
  /** A line's key, or the part of the whole cart that is being edited. */
  const [editing, setEditing] = useState<string | null>(null);
  const priced = priceCart(cart);
  const paid = amountPaid(cart.tenders);
  const isEmpty = cart.lines.length === 0;
  const line = cart.lines.find(({ key }) => key === editing);
  const editor = {
    onClose: () => setEditing(null),
    onEdit(edit: CartEdit) {
      propose(edit);
      setEditing(null);
    },
  };

  const details = !isEmpty && (
    <View className={`gap-3 ${isShort ? 'p-4' : ''}`}>
      <Adjustments onEdit={setEditing} />
      <View>
        <Totals priced={priced} exemption={cart.exemption} />
      </View>
    </View>
  );

  return (
    <View className="flex-1">
      <Heading action={action} />
      {children}
      <CartNotices />
      <CartLines lines={cart.lines} priced={priced} onEdit={setEditing} footer={isShort && details} />
      <View className={`border-t border-foreground px-4 ${isShort ? 'gap-2 py-2' : 'gap-3 py-4'}`}>
        <View>
          {!isShort && details}
          {(!isFlat || paid > 0) && (
            <FigureLine total={!isFlat} label={t('Total')} value={formats.money(priced.total)} />
          )}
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
