import { readProduct } from '@point-sale/till/catalog/product-queries';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { StockBadge } from '@/components/stock/StockBadge';
import { FigureLine } from '@/components/ui/Figures';
import { Sheet } from '@/components/ui/Sheet';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

/** What a cashier may see of a product. */
export function ProductLookup({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { data: product } = useTillQuery(readProduct, id);
  if (!product) return null;
  return (
    <Sheet title={product.name} onClose={onClose}>
      {!!product.photo && <Photo hash={product.photo} whole className="h-56" />}
      <FigureLine total label={t('Price')} value={formats.money(product.salePrice)} />
      <View className="gap-2">
        <FigureLine label={t('Tax')} value={product.rate?.name ?? t('No tax')} />
        <FigureLine label={t('SKU')} value={product.sku} />
        {!!product.barcode && <FigureLine label={t('Barcode')} value={product.barcode} />}
        {!!product.categoryName && <FigureLine label={t('Category')} value={product.categoryName} />}
        <FigureLine label={t('In stock')} value={`${formats.quantity(product.stockQty)} ${product.unit}`} />
        <View className="items-end">
          <StockBadge product={product} />
        </View>
      </View>
    </Sheet>
  );
}
