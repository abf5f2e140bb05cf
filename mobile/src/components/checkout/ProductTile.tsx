import { sumBy } from '@point-sale/core/money/arithmetic';
import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { createContext, memo, use, useId, type ContextType } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { StockBadge } from '@/components/stock/StockBadge';
import { sizeToFit } from '@/components/ui/fit';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useWording } from '@/hooks/useWording';
import { useCart } from '@/stores/cart';

export const TILE_MARGIN = 6;
/** A tile's margins, borders and padding. */
const AROUND_TEXT = 2 * (TILE_MARGIN + 13);
const PRICE_SIZE = 18;

/** The only part of the grid that follows the cart. */
function InCart({ productId, id }: { productId: string; id: string }) {
  const { t, formats } = useWording();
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

const Words = createContext({ initials: '', name: '', price: '' });
const Word = ({ of }: { of: keyof ContextType<typeof Words> }) => use(Words)[of];

// A `Text` is slow to draw. With one of these as its child it stays as it is, and only its words are replaced.
const INITIALS = <Word of="initials" />;
const NAME = <Word of="name" />;
const PRICE = <Word of="price" />;

/** Without a photo, the name's first letters, so that tiles can still be told apart at a glance. */
function pictureOf({ photo }: ProductView) {
  if (photo) return <Photo hash={photo} className="h-24 w-full" />;
  return (
    <Text
      aria-hidden
      variant="total"
      tone="subtle"
      allowFontScaling={false}
      className="bg-muted text-center leading-[96px]"
    >
      {INITIALS}
    </Text>
  );
}

export interface TileSettings {
  /** Of its column. */
  width: number;
  /** Without its picture, where a whole tile would not fit under the search box. */
  flat: boolean;
  onPress: (product: ProductView) => void;
}

type ProductTileProps = TileSettings & { product: ProductView };

/** A search draws a screenful of these at each key, so a tile has no more views than it must. */
export const ProductTile = memo(function ProductTile({ product, width, flat, onPress }: ProductTileProps) {
  const { t, formats } = useWording();
  const price =
    product.asksPrice && product.salePrice === 0 ? t('Ask price') : formats.money(product.salePrice);
  const id = useId();
  const { name } = product;
  return (
    <Words value={{ initials: [...name].slice(0, 2).join(''), name, price }}>
      <Touchable
        label={`${name}, ${price}`}
        describedBy={`${id}stock ${id}cart`}
        onPress={() => onPress(product)}
        className="m-1.5 grow border border-rule"
      >
        {flat ? <View className="h-9 bg-muted" /> : pictureOf(product)}
        {product.stockState !== 'ok' && (
          <View
            id={`${id}stock`}
            className={`absolute left-1.5 top-0 justify-end pb-1.5 ${flat ? 'h-9' : 'h-24'}`}
          >
            <StockBadge product={product} />
          </View>
        )}
        <Text variant="small" numberOfLines={2} className="mx-3 mb-1 mt-3 min-h-10">
          {NAME}
        </Text>
        <Text
          variant="figure"
          size={sizeToFit(price, width - AROUND_TEXT, PRICE_SIZE)}
          className="mx-3 mb-3 mt-auto"
        >
          {product.fractional ? (
            <>
              {PRICE}
              <Text variant="small" tone="subtle">{` /\u00a0${product.unit}`}</Text>
            </>
          ) : (
            PRICE
          )}
        </Text>
        <InCart id={`${id}cart`} productId={product.id} />
      </Touchable>
    </Words>
  );
});
