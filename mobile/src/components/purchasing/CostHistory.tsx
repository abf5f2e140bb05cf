import type { ProductVendor } from '@point-sale/core/purchasing/listings';
import { listCostHistory } from '@point-sale/till/purchasing/listing-queries';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDay } from '@/lib/dates';
import { useGoodsText } from './useGoodsText';

const FIRST_DELIVERIES = 5;

/** What one unit came to in each delivery, from all vendors or from one. */
export function CostHistory({ productId, vendors }: { productId: string; vendors: ProductVendor[] }) {
  const { t } = useTranslation();
  const { cost, quantity } = useShop().formats;
  const { price, rise } = useGoodsText();
  const [limit, setLimit] = useState(FIRST_DELIVERIES);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const choices = vendors.flatMap(({ vendor, lastPaid }) =>
    lastPaid ? { value: vendor.id, label: vendor.name } : [],
  );
  const vendorId = choices.find(({ value }) => value === chosenId)?.value ?? null;
  const { data: lines = [] } = useTillQuery(listCostHistory, { productId, vendorId, limit: 2 * limit });
  if (lines.length === 0) return null;

  return (
    <Section title={t('Cost history')}>
      {choices.length > 1 && (
        <ChipGroup
          label={t('Cost history')}
          options={[{ value: null, label: t('All') }, ...choices]}
          value={vendorId}
          onChange={setChosenId}
        />
      )}
      <View>
        {lines.slice(0, limit).map((line, index) => {
          const earlier = lines.slice(index + 1).find(({ vendorName }) => vendorName === line.vendorName);
          const facts = [
            formatDay(line.day),
            t('{{units}} at {{price}}', { units: quantity(line.units), price: price(line) }),
            line.free > 0 && t('{{units}} free', { units: quantity(line.free) }),
          ];
          return (
            <Row
              key={`${line.deliveryId}:${line.line}`}
              title={line.vendorName ?? t('Delivery')}
              subtitle={facts.filter(Boolean).join(' · ')}
              figure={cost(line.unitCost)}
              caption={earlier && rise(earlier.unitCost, line.unitCost)}
              onPress={() => router.push(`/orders/${line.purchaseId}`)}
            />
          );
        })}
      </View>
      <Text variant="small" tone="subtle">
        {t('The cost of one unit, after discounts and freight and without tax.')}
      </Text>
      {lines.length > limit && (
        <Button variant="ghost" label={t('Earlier deliveries')} onPress={() => setLimit(limit * 4)} />
      )}
    </Section>
  );
}
