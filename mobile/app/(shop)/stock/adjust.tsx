import { readProduct } from '@point-sale/till/catalog/product-queries';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProductBrowser } from '@/components/products/ProductBrowser';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { AdjustmentForm } from '@/components/stock/AdjustmentForm';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function StockAdjust() {
  const { t } = useTranslation();
  const { productId = '' } = useLocalSearchParams<{ productId?: string }>();
  const product = useTillQuery(readProduct, productId);
  if (productId)
    return <Loaded query={product}>{(found) => <AdjustmentForm key={found.id} product={found} />}</Loaded>;
  return (
    <Screen
      fill
      width="list"
      back="/menu"
      title={t('Adjust stock')}
      subtitle={t('Choose or scan a product.')}
    >
      <ProductBrowser
        onOpen={(id) => router.push({ pathname: '/stock/adjust', params: { productId: id } })}
      />
    </Screen>
  );
}
