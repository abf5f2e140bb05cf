import { listProducts, type ProductFilter, type ProductView } from '@point-sale/till/catalog/product-queries';
import { router } from 'expo-router';
import { createContext, memo, use, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/EmptyState';
import { List } from '@/components/shared/List';
import { Button } from '@/components/ui/Button';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { useStableHandler } from '@/hooks/useStableHandler';
import { usePagedQuery } from '@/hooks/useTillQuery';
import { addProduct } from './asking';
import { inTurn } from './in-turn';
import { ProductTile, TILE_MARGIN, type TileSettings } from './ProductTile';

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

const Products = createContext<readonly ProductView[] | undefined>(undefined);

const knownPlaces: { id: string; index: number }[] = [];
/** Always the same object, or the list would draw its cell again. */
const placeAt = (index: number) => (knownPlaces[index] ??= { id: String(index), index });

/** A place in the grid, which stays while a search changes the product that is in it. */
function Place({ index, ...settings }: TileSettings & { index: number }) {
  const product = use(Products)?.[index];
  return product && <ProductTile product={product} {...settings} />;
}

interface GridProps {
  width: number;
  /** After any tile is tapped. */
  onPick: () => void;
}

interface PlacesProps extends GridProps {
  /** Unknown until the first answer. */
  count?: number;
  filtered: boolean;
  error: unknown;
  refetch: () => unknown;
  loadMore: () => void;
}

/** The list knows only how many products there are, so most keys neither draw nor measure it again. */
const Places = memo(function Places({ count, filtered, width, onPick, ...query }: PlacesProps) {
  const { gutter, isTablet, isFlat } = useLayout();
  const places = useMemo(
    () => (count === undefined ? undefined : Array.from({ length: count }, (_, index) => placeAt(index))),
    [count],
  );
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
  const renderPlace = useCallback(
    ({ index }: { index: number }) => (
      <Place index={index} width={tileWidth} flat={isFlat} onPress={choose} />
    ),
    [tileWidth, isFlat, choose],
  );
  return (
    <List
      query={{ ...query, data: places }}
      numColumns={columns}
      drawDistance={isScrolled ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.atRest}
      onScroll={onScroll}
      contentContainerStyle={padding}
      renderRow={renderPlace}
      empty={<NoProducts filtered={filtered} />}
    />
  );
});

interface ProductGridProps extends GridProps {
  text: string;
  categoryId: string | null;
}

export const ProductGrid = memo(function ProductGrid({ text, categoryId, ...grid }: ProductGridProps) {
  // A search looks in every category.
  const { data, error, refetch, loadMore } = usePagedQuery<ProductFilter, ProductView>(
    listProducts,
    text ? { text } : { categoryId },
  );
  return (
    <Products value={data}>
      <Places
        {...grid}
        {...{ error, refetch }}
        count={data?.length}
        filtered={!!(text || categoryId)}
        loadMore={useStableHandler(loadMore)}
      />
    </Products>
  );
});
