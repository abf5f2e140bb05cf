import { listProducts, type ProductFilter } from '@point-sale/till/catalog/product-queries';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { List } from '@/components/shared/List';
import { useLayout } from '@/hooks/useLayout';
import { usePagedQuery } from '@/hooks/useTillQuery';
import { NoProducts } from './NoProducts';
import { ProductFilters } from './ProductFilters';
import { ProductRow } from './ProductRow';
import { ProductSearch } from './ProductSearch';

/** Search, filters and the list that they narrow. Its children go between them. */
export function ProductBrowser({ onOpen, children }: { onOpen: (id: string) => void; children?: ReactNode }) {
  const { gutter } = useLayout();
  const [filter, setFilter] = useState<ProductFilter>({});
  const products = usePagedQuery(listProducts, filter);
  const narrow = (edit: ProductFilter) => setFilter((current) => ({ ...current, ...edit }));
  return (
    <>
      <View className="gap-3 px-4 pb-2 pt-4 md:px-6">
        <ProductSearch
          text={filter.text ?? ''}
          onChangeText={(text) => narrow({ text })}
          onFound={({ id }) => onOpen(id)}
        />
        <ProductFilters filter={filter} onChange={narrow} />
        {children}
      </View>
      <List
        query={products}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: gutter }}
        renderRow={(product) => <ProductRow product={product} onPress={() => onOpen(product.id)} />}
        empty={<NoProducts filter={filter} onClear={() => setFilter({})} />}
      />
    </>
  );
}
