import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { changeLine, type CartLine } from '@point-sale/core/sales/cart';
import { discountLabel } from '@point-sale/till/receipts/wording';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWording } from '@/hooks/useWording';
import { editCart, useCart } from '@/stores/cart';
import { inTurn } from './in-turn';
import { binLine } from './removing';

interface CartRowProps {
  line: CartLine;
  gross: number;
  lineDiscount: number;
  onEdit: (key: string) => void;
  /** Asks for the row to be scrolled into view. */
  onLatest: (row: View) => void;
}

type RowFrameProps = Pick<CartRowProps, 'line' | 'onLatest'> & { children: ReactNode };

/** Marks the latest line. It is apart from the row, which need not be drawn again when the mark moves on. */
function RowFrame({ line: { key, qty }, onLatest, children }: RowFrameProps) {
  const isLatest = useCart(({ latestKey }) => latestKey === key);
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
      {children}
    </View>
  );
}

export const CartRow = memo(function CartRow({ line, gross, lineDiscount, onEdit, onLatest }: CartRowProps) {
  const wording = useWording();
  const { t, formats } = wording;
  const { key, name, qty } = line;
  // What is weighed has no "one more": it is weighed again.
  const isCounted = !line.fractional;
  const stepsDown = isCounted && qty > ONE_UNIT;
  const step = (by: number) =>
    inTurn(() => {
      const current = useCart.getState().cart.lines.find((other) => other.key === key);
      if (current && current.qty + by > 0)
        editCart((cart) => changeLine(cart, key, { qty: current.qty + by }));
    });
  const earlierPrice = useCart(({ repriced }) => repriced[key]);

  return (
    <RowFrame line={line} onLatest={onLatest}>
      <View className="flex-row items-center rounded-lg border border-rule bg-background">
        <IconButton
          variant="ghost"
          icon={stepsDown ? 'minus' : 'trash-2'}
          label={stepsDown ? t('One less {{name}}', { name }) : t('Remove {{name}}', { name })}
          onPress={() => (stepsDown ? step(-ONE_UNIT) : binLine(line, formats))}
        />
        <Touchable
          label={t('{{qty}} of {{name}}, type a quantity', { qty: formats.quantity(qty), name })}
          onPress={() => onEdit(key)}
          className={`h-12 items-center justify-center ${isCounted ? 'min-w-12' : 'w-24'}`}
        >
          <Text variant="figure">{formats.quantity(qty)}</Text>
          {!isCounted && (
            <Text variant="small" tone="subtle" numberOfLines={1} className="-mt-1">
              {line.unit}
            </Text>
          )}
        </Touchable>
        {isCounted && (
          <IconButton
            variant="ghost"
            icon="plus"
            label={t('One more {{name}}', { name })}
            onPress={() => step(ONE_UNIT)}
          />
        )}
      </View>
      <Touchable
        label={t('Edit {{name}}', { name })}
        onPress={() => onEdit(key)}
        className="min-h-16 flex-1 justify-center py-2"
      >
        <Text variant="strong" numberOfLines={2} className="leading-5">
          {name}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="small" tone="subtle">
            {`× ${formats.money(line.unitPrice)}${isCounted ? '' : ` / ${line.unit}`}`}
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
        {line.archived && (
          <View className="flex-row">
            <Badge tone="warning" label={t('Archived')} />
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
    </RowFrame>
  );
});
