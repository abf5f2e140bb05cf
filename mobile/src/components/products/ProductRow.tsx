import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { Photo } from '@/components/photos/Photo';
import { StockBadge } from '@/components/stock/StockBadge';
import { useStockText } from '@/components/stock/useStockText';
import { Row } from '@/components/ui/Row';
import { useShop } from '@/hooks/useShop';

export function ProductRow({ product, onPress }: { product: ProductView; onPress?: () => void }) {
  const { formats } = useShop();
  const { held } = useStockText();
  return (
    <Row
      leading={<Photo hash={product.photo} className="h-14 w-14" />}
      title={product.name}
      subtitle={[product.sku, product.categoryName].filter(Boolean).join(' · ')}
      badges={!product.archived && <StockBadge product={product} />}
      figure={formats.money(product.salePrice)}
      caption={held(product.stockQty, product.unit)}
      onPress={onPress}
    />
  );
}
