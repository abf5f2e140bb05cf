import type { MovementReason } from '@point-sale/core/stock/schemas';
import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { listMovements, type Movement } from '@point-sale/till/stock/movements';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { movementLabels } from '@/constants/stock-labels';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDateTime } from '@/lib/dates';
import { StockBadge } from './StockBadge';
import { useStockText } from './useStockText';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

const documentFolders: Partial<Record<MovementReason, 'sales' | 'orders'>> = {
  sale: 'sales',
  refund: 'sales',
  void: 'sales',
  receive: 'orders',
  vendorReturn: 'orders',
};

function MovementRow({
  movement: { at, refId, reason, delta, counted, userName, note, stockAfter },
}: {
  movement: Movement;
}) {
  const { t } = useTranslation();
  const { formats, store } = useShop();
  const { change } = useStockText();
  const quantity = formats.quantity(stockAfter);
  const folder = documentFolders[reason];
  return (
    <Row
      title={t(movementLabels[reason])}
      note={note}
      subtitle={[formatDateTime(at, store.timeZone), userName].filter(Boolean).join(' · ')}
      figure={change(delta)}
      caption={
        counted === null ? t('{{quantity}} left', { quantity }) : t('{{quantity}} counted', { quantity })
      }
      onPress={folder && (() => router.push(`/${folder}/${refId}`))}
    />
  );
}

/** A product's stock, and the movements that made it. */
export function ProductStock({ product }: { product: ProductView }) {
  const { t } = useTranslation();
  const { withUnit } = useStockText();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const { data: movements = [] } = useTillQuery(listMovements, { productId: product.id, limit: shown + 1 });
  return (
    <Section title={t('Stock')}>
      <View className="flex-row flex-wrap items-center gap-3">
        <Text variant="total" className="max-w-full">
          {withUnit(product.stockQty, product.unit)}
        </Text>
        <StockBadge product={product} />
        <Button
          variant="outline"
          className="ml-auto"
          label={t('Adjust stock')}
          onPress={() => router.push({ pathname: '/stock/adjust', params: { productId: product.id } })}
        />
      </View>
      <View>
        {movements.slice(0, shown).map((movement) => (
          <MovementRow key={movement.id} movement={movement} />
        ))}
      </View>
      {movements.length > shown && (
        <Button
          variant="ghost"
          label={t('Show earlier movements')}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Section>
  );
}
