import { quantityLabel } from '@point-sale/till/receipts/wording';
import type { ReportScope } from '@point-sale/till/reports/scope';
import { readTopProducts, type TopProduct } from '@point-sale/till/reports/top-products';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/shared/Loaded';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTillQuery } from '@/hooks/useTillQuery';
import { useWording } from '@/hooks/useWording';

/** `most` is the best seller's revenue, which fills the bar. */
function RankedProduct({ product, rank, most }: { product: TopProduct; rank: number; most: number }) {
  const { t } = useTranslation();
  const wording = useWording();
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <Text variant="figure" tone="subtle" className="min-w-6">
        {rank}
      </Text>
      <View className="flex-1">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="strong" numberOfLines={2}>
              {product.name ?? t('Unknown product')}
            </Text>
          </View>
          <Text variant="figure">{wording.formats.money(product.revenue)}</Text>
        </View>
        <View className="flex-row items-center gap-3">
          <View className="h-1.5 flex-1 bg-muted">
            <View className="h-full bg-foreground" style={{ width: `${(100 * product.revenue) / most}%` }} />
          </View>
          <Text variant="small" tone="subtle" numberOfLines={1} className="w-28 text-right">
            {t('{{quantity}} sold', { quantity: quantityLabel(product, wording) })}
          </Text>
        </View>
      </View>
    </View>
  );
}

export function TopProducts({ scope }: { scope: ReportScope }) {
  const { t } = useTranslation();
  const title = t('Top 10 products');
  return (
    <Section title={title}>
      <Loaded query={useTillQuery(readTopProducts, scope)}>
        {(products) => {
          const [best] = products;
          if (!best) return <Text tone="subtle">{t('No product brought in revenue in this range.')}</Text>;
          return (
            <View role="list" aria-label={title} className="gap-2">
              {products.map((product, index) => (
                <RankedProduct
                  key={product.productId}
                  product={product}
                  rank={index + 1}
                  most={best.revenue}
                />
              ))}
            </View>
          );
        }}
      </Loaded>
    </Section>
  );
}
