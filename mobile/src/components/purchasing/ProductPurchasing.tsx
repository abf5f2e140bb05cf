import { readProductPurchases } from '@point-sale/till/purchasing/listing-queries';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListingRow } from '@/components/price-lists/ListingRow';
import { ListingSheet } from '@/components/price-lists/ListingSheet';
import { Loaded } from '@/components/shared/Loaded';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDay } from '@/lib/dates';
import { CostHistory } from './CostHistory';

/** Who sells a product, what is on order, and what it has been bought for. */
export function ProductPurchasing({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const { quantity } = useShop().formats;
  const [open, setOpen] = useState<{ vendorId: string | null; title: string } | null>(null);
  return (
    <Loaded query={useTillQuery(readProductPurchases, productId)}>
      {({ vendors, awaited }) => (
        <>
          <Section title={t('Vendors')}>
            <View>
              {vendors.map((terms) => (
                <ListingRow
                  key={terms.id}
                  title={terms.vendor.name}
                  terms={terms}
                  onPress={() => setOpen({ vendorId: terms.vendorId, title: terms.vendor.name })}
                />
              ))}
              {vendors.length === 0 && <Text tone="subtle">{t('Its first delivery adds one.')}</Text>}
            </View>
            <Button
              variant="outline"
              icon="plus"
              label={t('Add vendor')}
              onPress={() => setOpen({ vendorId: null, title: t('Add vendor') })}
            />
          </Section>
          {awaited.length > 0 && (
            <Section title={t('On order')}>
              <View>
                {awaited.map(({ orderId, lineId, vendorName, number, expectedOn, units }) => (
                  <Row
                    key={lineId}
                    title={vendorName ?? number}
                    subtitle={expectedOn ? t('Expected {{day}}', { day: formatDay(expectedOn) }) : number}
                    figure={quantity(units)}
                    onPress={() => router.push(`/orders/${orderId}`)}
                  />
                ))}
              </View>
            </Section>
          )}
          <CostHistory {...{ productId, vendors }} />
          {open && (
            <ListingSheet
              {...open}
              productId={productId}
              terms={vendors.find(({ vendorId }) => vendorId === open.vendorId)}
              onClose={() => setOpen(null)}
            />
          )}
        </>
      )}
    </Loaded>
  );
}
