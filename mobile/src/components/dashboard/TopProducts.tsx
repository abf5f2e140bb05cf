import { DEFAULT_UNIT } from '@point-sale/core/catalog/schemas';
import type { ReportScope } from '@point-sale/till/reports/scope';
import { readTopProducts } from '@point-sale/till/reports/top-products';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Loaded } from '@/components/shared/Loaded';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useColors } from '@/hooks/useTheme';
import { useTillQuery } from '@/hooks/useTillQuery';

export function TopProducts({ scope }: { scope: ReportScope }) {
  const { t } = useTranslation();
  const { money, quantity } = useShop().formats;
  const colors = useColors();
  const query = useTillQuery(readTopProducts, scope);
  const most = query.data?.[0]?.revenue ?? 1;
  return (
    <Section title={t('Top 10 products')}>
      <Loaded query={query}>
        {(products) =>
          products.length === 0 ? (
            <Text tone="subtle">{t('No product brought in revenue in this range.')}</Text>
          ) : (
            <View role="list" aria-label={t('Top 10 products')} className="gap-3">
              {products.map(({ productId, name, unit, qty, revenue }, index) => (
                <View key={productId} accessible role="listitem" className="flex-row gap-3">
                  <Text variant="figure" tone="subtle" className="min-w-6">
                    {index + 1}
                  </Text>
                  <View className="flex-1 gap-1">
                    <View className="flex-row items-center gap-3">
                      <Text variant="strong" numberOfLines={1} className="flex-1">
                        {name ?? t('Unknown product')}
                      </Text>
                      <Text variant="small" tone="subtle">
                        {unit && unit !== DEFAULT_UNIT ? `${quantity(qty)} ${unit}` : `× ${quantity(qty)}`}
                      </Text>
                      <Text variant="figure">{money(revenue)}</Text>
                    </View>
                    <Svg width="100%" height={6}>
                      <Rect width="100%" height={6} fill={colors.muted} />
                      <Rect width={`${(100 * revenue) / most}%`} height={6} fill={colors.foreground} />
                    </Svg>
                  </View>
                </View>
              ))}
            </View>
          )
        }
      </Loaded>
    </Section>
  );
}
