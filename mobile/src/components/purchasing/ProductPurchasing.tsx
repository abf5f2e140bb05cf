import { readProductPurchases } from '@point-sale/till/purchasing/supply';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/shared/Loaded';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { FigureLine } from '@/components/ui/Figures';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDay } from '@/lib/dates';
import { useGoodsText } from './useGoodsText';

const FIRST_DELIVERIES = 5;

/** What is on order for a product, and what it has been bought for. */
export function ProductPurchasing({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const { quantity } = useShop().formats;
  const { price } = useGoodsText();
  const [limit, setLimit] = useState(FIRST_DELIVERIES);
  return (
    <Section title={t('Purchases')}>
      <Loaded query={useTillQuery(readProductPurchases, productId, limit + 1)}>
        {({ onOrder, awaited, delivered }) => (
          <>
            <FigureLine label={t('On order')} value={quantity(onOrder)} />
            <View>
              {awaited.map(({ orderId, lineId, vendorName, number, expectedOn, units }) => (
                <Row
                  key={lineId}
                  title={vendorName ?? number}
                  subtitle={expectedOn ? t('Expected {{day}}', { day: formatDay(expectedOn) }) : number}
                  badges={<Badge label={t('Awaited')} />}
                  figure={quantity(units)}
                  onPress={() => router.push(`/orders/${orderId}`)}
                />
              ))}
              {delivered.slice(0, limit).map((line) => (
                <Row
                  key={`${line.deliveryId}:${line.line}`}
                  title={line.vendorName ?? t('Delivery')}
                  subtitle={formatDay(line.day)}
                  figure={quantity(line.units)}
                  caption={price(line)}
                  onPress={() => router.push(`/orders/${line.purchaseId}`)}
                />
              ))}
            </View>
            {delivered.length === 0 && <Text tone="subtle">{t('No deliveries yet.')}</Text>}
            {delivered.length > limit && (
              <Button variant="ghost" label={t('Earlier deliveries')} onPress={() => setLimit(limit * 4)} />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}
