import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useShop, useSyncStatus } from '@/hooks/useShop';

/** Nothing while stock is fine, or not known yet. */
export function StockBadge({ product }: { product: Pick<ProductView, 'stockQty' | 'stockState'> }) {
  const { t } = useTranslation();
  const quantity = useShop().formats.quantity(product.stockQty);
  const isKnown = useSyncStatus(({ history }) => history === null);
  if (product.stockState === 'ok' || !isKnown) return null;
  if (product.stockState === 'low')
    return <Badge tone="warning" label={t('Low: {{quantity}}', { quantity })} />;
  return (
    <Badge
      tone="danger"
      label={product.stockQty < 0 ? t('Negative: {{quantity}}', { quantity }) : t('Out of stock')}
    />
  );
}
