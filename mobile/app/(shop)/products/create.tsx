import { useLocalSearchParams } from 'expo-router';
import { ProductEditor } from '@/components/products/ProductEditor';
import type { KnownFields } from '@/components/products/useProductForm';

export default function NewProduct() {
  return <ProductEditor known={useLocalSearchParams<KnownFields>()} />;
}
