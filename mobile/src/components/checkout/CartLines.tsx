import { useCallback, useRef, type ComponentProps, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '@/components/shared/EmptyState';
import { useWording } from '@/hooks/useWording';
import { useCart } from '@/stores/cart';
import { CartRow } from './CartRow';
import { usePricedCart } from './usePricedCart';

/** Of the lines above the latest, this much stays in view. */
const LEAD = 128;

function Rows(handlers: Pick<ComponentProps<typeof CartRow>, 'onEdit' | 'onLatest'>) {
  const { cart, priced } = usePricedCart();
  return cart.lines.map((line, index) => (
    <CartRow
      key={line.key}
      line={line}
      gross={priced.lines[index]?.gross ?? 0}
      lineDiscount={priced.lines[index]?.lineDiscount ?? 0}
      {...handlers}
    />
  ));
}

interface CartLinesProps {
  onEdit: (key: string) => void;
  /** Scrolls with the lines, below them. */
  footer?: ReactNode;
}

export function CartLines({ onEdit, footer }: CartLinesProps) {
  const { t } = useWording();
  const isEmpty = useCart(({ cart }) => cart.lines.length === 0);
  const scroller = useRef<ScrollView>(null);
  const list = useRef<View>(null);
  const reveal = useCallback((row: View) => {
    if (!list.current) return;
    row.measureLayout(list.current, (_, top) =>
      scroller.current?.scrollTo({ y: top - LEAD, animated: false }),
    );
  }, []);

  return (
    <ScrollView
      ref={scroller}
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
    >
      {isEmpty ? (
        <EmptyState
          icon="shopping-cart"
          title={t('Cart is empty')}
          message={t('Scan a barcode or tap a product.')}
        />
      ) : (
        <View ref={list} role="list" aria-label={t('Cart')} collapsable={false}>
          <Rows onEdit={onEdit} onLatest={reveal} />
        </View>
      )}
      {footer}
    </ScrollView>
  );
}
