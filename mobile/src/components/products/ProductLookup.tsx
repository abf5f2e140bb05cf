import { priceBreakdown } from '@point-sale/core/tax/breakdown';
import { readProduct } from '@point-sale/till/catalog/product-queries';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { StockBadge } from '@/components/stock/StockBadge';
import { useStockText } from '@/components/stock/useStockText';
import { useRateText } from '@/components/taxes/useRateText';
import { FigureLine } from '@/components/ui/Figures';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

/** What a cashier may see of a product. */
export function ProductLookup({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { withUnit } = useStockText();
  const rateText = useRateText();
  const { data: product } = useTillQuery(readProduct, id);
  if (!product) return null;
  const { salePrice, rate } = product;
  const { withTax } = priceBreakdown(salePrice, rate);
  const facts = [
    [t('Tax'), rate ? rateText.name(rate) : t('No tax')],
    [t('SKU'), product.sku],
    [t('Barcode'), product.barcode],
    [t('Category'), product.categoryName],
  ].filter(([, value]) => value);
  return (
    <Sheet title={product.name} onClose={onClose}>
      {!!product.photo && <Photo hash={product.photo} whole className="h-56" />}
      <View className="gap-2">
        <FigureLine total label={t('Price')} value={formats.money(salePrice)} />
        {withTax !== salePrice && <FigureLine label={t('With tax')} value={formats.money(withTax)} />}
        <FigureLine label={t('In stock')} value={withUnit(product.stockQty, product.unit)} />
        <View className="items-end">
          <StockBadge product={product} />
        </View>
      </View>
      <View className="gap-2 border-t border-rule pt-4">
        {facts.map(([label, value]) => (
          <View key={label} className="flex-row items-baseline gap-4">
            <Text variant="small" tone="subtle">
              {label}
            </Text>
            <Text variant="strong" className="w-0 flex-1 text-right">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
