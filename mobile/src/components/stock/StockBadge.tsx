import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useShop } from '@/hooks/useShop';

/** Nothing while stock is fine. */
export function StockBadge({ product }: { product: Pick<ProductView, 'stockQty' | 'stockState'> }) {
  const { t } = useTranslation();
  const quantity = useShop().formats.quantity(product.stockQty);
  if (product.stockState === 'ok') return null;
  if (product.stockState === 'low')
    return <Badge tone="warning" label={t('Low: {{quantity}}', { quantity })} />;
  return (
    <Badge
      tone="danger"
      label={product.stockQty < 0 ? t('Negative: {{quantity}}', { quantity }) : t('Out of stock')}
    />
  );
}
