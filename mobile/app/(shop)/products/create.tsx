import { useLocalSearchParams } from 'expo-router';
import { ProductEditor } from '@/components/products/ProductEditor';

export default function NewProduct() {
  const { barcode } = useLocalSearchParams<{ barcode?: string }>();
  return <ProductEditor barcode={barcode} />;
}
