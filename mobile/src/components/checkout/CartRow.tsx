import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { changeLine, type CartLine } from '@point-sale/core/sales/cart';
import { discountLabel } from '@point-sale/till/receipts/wording';
import { memo, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWording } from '@/hooks/useWording';
import { editCart, useCart } from '@/stores/cart';
import { inTurn } from './in-turn';

interface CartRowProps {
  line: CartLine;
  gross: number;
  lineDiscount: number;
  onEdit: (productId: string) => void;
  /** Asks for the row to be scrolled into view. */
  onLatest: (row: View) => void;
}

const step = (productId: string, by: number) =>
  inTurn(() =>
    editCart((cart) => {
      const qty = cart.lines.find((line) => line.productId === productId)?.qty ?? 0;
      return changeLine(cart, productId, { qty: qty + by });
    }),
  );

export const CartRow = memo(function CartRow({ line, gross, lineDiscount, onEdit, onLatest }: CartRowProps) {
  const wording = useWording();
  const { t, formats } = wording;
  const { productId, name, qty } = line;
  const isLatest = useCart(({ latestId }) => latestId === productId);
  const earlierPrice = useCart(({ repriced }) => repriced[productId]);
  const row = useRef<View>(null);
  useEffect(() => {
    if (isLatest && row.current) onLatest(row.current);
  }, [isLatest, qty, onLatest]);

  return (
    <View
      ref={row}
      role="listitem"
      className={`flex-row items-center gap-3 border-b border-rule px-4 ${isLatest ? 'bg-muted' : 'bg-background'}`}
    >
      <View className="flex-row items-center rounded-lg border border-rule bg-background">
        <IconButton
          variant="ghost"
          icon={qty > ONE_UNIT ? 'minus' : 'trash-2'}
          label={qty > ONE_UNIT ? t('One less {{name}}', { name }) : t('Remove {{name}}', { name })}
          onPress={() => step(productId, -ONE_UNIT)}
        />
        <Touchable
          label={t('{{qty}} of {{name}}, type a quantity', { qty: formats.quantity(qty), name })}
          onPress={() => onEdit(productId)}
          className="h-12 min-w-12 items-center justify-center"
        >
          <Text variant="figure">{formats.quantity(qty)}</Text>
        </Touchable>
        <IconButton
          variant="ghost"
          icon="plus"
          label={t('One more {{name}}', { name })}
          onPress={() => step(productId, ONE_UNIT)}
        />
      </View>
      <Touchable
        label={t('Edit {{name}}', { name })}
        onPress={() => onEdit(productId)}
        className="min-h-16 flex-1 justify-center py-2"
      >
        <Text variant="strong" numberOfLines={2} className="leading-5">
          {name}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="small" tone="subtle">
            {`× ${formats.money(line.unitPrice)}`}
          </Text>
          <Text variant="figure" className="ml-auto">
            {formats.money(gross)}
          </Text>
        </View>
        {lineDiscount > 0 && (
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="small" tone="success">
              {discountLabel(t('Discount'), line.discount, wording)}
            </Text>
            <Text variant="small" tone="success">
              {formats.money(-lineDiscount)}
            </Text>
          </View>
        )}
        {earlierPrice !== undefined && (
          <View className="flex-row">
            <Badge
              tone="warning"
              label={
                earlierPrice === line.unitPrice
                  ? t('New tax rate')
                  : t('Was {{price}}', { price: formats.money(earlierPrice) })
              }
            />
          </View>
        )}
      </Touchable>
    </View>
  );
});
