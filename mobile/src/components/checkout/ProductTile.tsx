import { sumBy } from '@point-sale/core/money/arithmetic';
import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { StockBadge } from '@/components/stock/StockBadge';
import { sizeToFit } from '@/components/ui/fit';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useShop } from '@/hooks/useShop';
import { i18n } from '@/lib/i18n';
import { useCart } from '@/stores/cart';

export const TILE_MARGIN = 6;
/** A tile's margins, borders and padding. */
const AROUND_TEXT = 2 * (TILE_MARGIN + 13);
const PRICE_SIZE = 18;

/** The only part of the grid that follows the cart. */
function InCart({ productId, id }: { productId: string; id: string }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const qty = useCart(({ cart }) =>
    sumBy(cart.lines, (line) => (line.productId === productId ? line.qty : 0)),
  );
  if (!qty) return null;
  return (
    <View
      id={id}
      role="img"
      aria-label={t('{{qty}} in the cart', { qty: formats.quantity(qty) })}
      className="absolute right-0 top-0 h-9 min-w-9 items-center justify-center bg-primary px-2"
    >
      <Text variant="figure" tone="inverse">
        {formats.quantity(qty)}
      </Text>
    </View>
  );
}

/** In place of a photo, so that tiles can still be told apart at a glance. */
const Monogram = ({ name }: { name: string }) => (
  <View aria-hidden className="h-24 items-center justify-center bg-muted">
    <Text variant="total" tone="subtle">
      {[...name].slice(0, 2).join('')}
    </Text>
  </View>
);

interface ProductTileProps {
  product: ProductView;
  /** Of its column. */
  width: number;
  /** Without its picture, where a whole tile would not fit under the search box. */
  flat: boolean;
  onPress: (product: ProductView) => void;
}

export const ProductTile = memo(function ProductTile({ product, width, flat, onPress }: ProductTileProps) {
  const { formats } = useShop();
  const price =
    product.asksPrice && product.salePrice === 0 ? i18n.t('Ask price') : formats.money(product.salePrice);
  const id = useId();
  const picture = product.photo ? (
    <Photo hash={product.photo} className="h-24 w-full" />
  ) : (
    <Monogram name={product.name} />
  );
  return (
    <Touchable
      label={`${product.name}, ${price}`}
      describedBy={`${id}stock ${id}cart`}
      onPress={() => onPress(product)}
      className="m-1.5 grow border border-rule"
    >
      <View>
        {flat ? <View className="h-9 bg-muted" /> : picture}
        <View id={`${id}stock`} className="absolute bottom-1.5 left-1.5">
          <StockBadge product={product} />
        </View>
      </View>
      <View className="grow justify-between gap-1 p-3">
        <Text variant="small" numberOfLines={2} className="min-h-10">
          {product.name}
        </Text>
        <Text variant="figure" size={sizeToFit(price, width - AROUND_TEXT, PRICE_SIZE)}>
          {price}
          {product.fractional && <Text variant="small" tone="subtle">{` /\u00a0${product.unit}`}</Text>}
        </Text>
      </View>
      <InCart id={`${id}cart`} productId={product.id} />
    </Touchable>
  );
});
