import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { Badge } from '@/components/ui/Badge';
import { useSyncStatus } from '@/hooks/useShop';
import { useWording } from '@/hooks/useWording';

/** Nothing while stock is fine, or not known yet. */
export function StockBadge({ product }: { product: Pick<ProductView, 'stockQty' | 'stockState'> }) {
  const { t, formats } = useWording();
  const isKnown = useSyncStatus(({ history }) => history === null);
  if (product.stockState === 'ok' || !isKnown) return null;
  const quantity = formats.quantity(product.stockQty);
  if (product.stockState === 'low')
    return <Badge tone="warning" label={t('Low: {{quantity}}', { quantity })} />;
  return (
    <Badge
      tone="danger"
      label={product.stockQty < 0 ? t('Negative: {{quantity}}', { quantity }) : t('Out of stock')}
    />
  );
}
