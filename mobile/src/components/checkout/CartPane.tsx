import { isInUse } from '@point-sale/core/sales/cart';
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
import { usePricedCart } from './usePricedCart';

function Heading({ action }: { action?: ReactNode }) {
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
}

const Adjustments = memo(function Adjustments({ onEdit }: { onEdit: (part: string) => void }) {
  const wording = useWording();
  const { t } = wording;
  const discount = useCart(({ cart }) => cart.discount);
  const isExempt = useCart(({ cart }) => cart.exemption !== null);
  return (
    <View className="mb-3 flex-row flex-wrap gap-2">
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

/** The steps from the lines to the total, and what can be done to the whole cart. */
function Details({ onEdit }: { onEdit: (part: string) => void }) {
  const { isShort } = useLayout();
  const { cart, priced } = usePricedCart();
  if (cart.lines.length === 0) return null;
  return (
    <View className={isShort ? 'p-4' : undefined}>
      <Adjustments onEdit={onEdit} />
      <Totals priced={priced} exemption={cart.exemption} />
    </View>
  );
}

function Total() {
  const { t, formats } = useWording();
  const { isFlat } = useLayout();
  const { priced, paid } = usePricedCart();
  return (
    <>
      {(!isFlat || paid > 0) && (
        <FigureLine total={!isFlat} label={t('Total')} value={formats.money(priced.total)} />
      )}
      {paid > 0 && <FigureLine label={t('Paid so far')} value={formats.money(paid)} tone="success" />}
    </>
  );
}

function ChargeButton({ onPress }: { onPress: () => void }) {
  const { t, formats } = useWording();
  const { cart, priced, paid } = usePricedCart();
  const amount = formats.money(Math.max(priced.total - paid, 0));
  return (
    <Button
      large
      label={t('Charge {{amount}}', { amount })}
      disabled={cart.lines.length === 0}
      onPress={onPress}
    />
  );
}

interface EditorProps {
  /** A line's key, or the part of the whole cart that is being edited. */
  part: string;
  onEdit: (edit: CartEdit) => void;
  onClose: () => void;
}

function Editor({ part, ...editor }: EditorProps) {
  const cart = useCart((state) => state.cart);
  const line = cart.lines.find(({ key }) => key === part);
  if (line) return <LineSheet line={line} {...editor} />;
  if (part === 'discount') return <DiscountSheet cart={cart} {...editor} />;
  return part === 'exemption' && <ExemptionSheet cart={cart} {...editor} />;
}

/** `action` goes at the end of the pane's header, and `children` under it. A scan draws only the parts that follow the cart. */
export function CartPane({ action, children }: { action?: ReactNode; children?: ReactNode }) {
  const { isShort } = useLayout();
  const { propose, charge, prompt } = useApproval();
  const [editing, setEditing] = useState<string | null>(null);
  const details = <Details onEdit={setEditing} />;

  function finishEditing(edit: CartEdit) {
    propose(edit);
    setEditing(null);
  }

  return (
    <View className="flex-1">
      <Heading action={action} />
      {children}
      <CartNotices />
      <CartLines onEdit={setEditing} footer={isShort && details} />
      <View className={`border-t border-foreground px-4 ${isShort ? 'gap-2 py-2' : 'gap-3 py-4'}`}>
        <View>
          {!isShort && details}
          <Total />
        </View>
        <ChargeButton onPress={charge} />
      </View>
      {editing !== null && <Editor part={editing} onEdit={finishEditing} onClose={() => setEditing(null)} />}
      {prompt}
    </View>
  );
}
