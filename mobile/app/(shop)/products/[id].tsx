import { readProduct } from '@point-sale/till/catalog/product-queries';
import { useLocalSearchParams } from 'expo-router';
import { ProductEditor } from '@/components/products/ProductEditor';
import { Loaded } from '@/components/shared/Loaded';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function EditProduct() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useTillQuery(readProduct, id)}>
      {(product) => <ProductEditor key={product.id} product={product} />}
    </Loaded>
  );
}
