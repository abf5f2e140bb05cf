import { listProducts, type ProductFilter, type ProductView } from '@point-sale/till/catalog/product-queries';
import { router } from 'expo-router';
import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { Button } from '@/components/ui/Button';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { usePagedQuery } from '@/hooks/useTillQuery';
import { addProduct } from './asking';
import { inTurn } from './in-turn';
import { ProductTile, TILE_MARGIN } from './ProductTile';

const NARROWEST_TILE = 180;
const ROOM_FOR_CART_BAR = 104;
/** A search draws every tile again at each key, so rows out of sight are drawn only once the grid is scrolled. */
const DRAW_DISTANCE = { atRest: 8, scrolled: 250 };

function NoProducts({ filtered }: { filtered: boolean }) {
  const { t } = useTranslation();
  const { can } = useShop();
  if (filtered) {
    return (
      <EmptyState icon="search" title={t('No match')} message={t('Try another name, SKU or barcode.')} />
    );
  }
  return (
    <EmptyState
      icon="box"
      title={t('Nothing to sell yet')}
      message={t('Products appear here once a manager adds them.')}
    >
      {can('manageCatalog') && (
        <Button label={t('Add first product')} onPress={() => router.push('/products/create')} />
      )}
    </EmptyState>
  );
}

interface ProductGridProps {
  text: string;
  categoryId: string | null;
  width: number;
  /** After any tile is tapped. */
  onPick: () => void;
}

export const ProductGrid = memo(function ProductGrid({ text, categoryId, width, onPick }: ProductGridProps) {
  const { gutter, isTablet, isFlat } = useLayout();
  // A search looks in every category.
  const products = usePagedQuery<ProductFilter, ProductView>(listProducts, text ? { text } : { categoryId });
  const [isScrolled, setScrolled] = useState(false);
  const onScroll = useCallback(() => setScrolled(true), []);
  const choose = useCallback(
    (product: ProductView) => {
      onPick();
      inTurn(() => addProduct(product));
    },
    [onPick],
  );
  const columns = Math.max(2, Math.min(4, Math.floor(width / NARROWEST_TILE)));
  const inset = gutter - TILE_MARGIN;
  const tileWidth = (width - 2 * inset) / columns;
  const padding = useMemo(
    () => ({ paddingHorizontal: inset, paddingBottom: isTablet ? gutter : ROOM_FOR_CART_BAR }),
    [inset, isTablet, gutter],
  );
  const renderTile = useCallback(
    (product: ProductView) => (
      <ProductTile product={product} width={tileWidth} flat={isFlat} onPress={choose} />
    ),
    [tileWidth, isFlat, choose],
  );
  return (
    <List
      query={products}
      numColumns={columns}
      drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atRest}
      onScroll={onScroll}
      contentContainerStyle={padding}
      renderRow={renderTile}
      empty={<NoProducts filtered={!!(text || categoryId)} />}
    />
  );
});
