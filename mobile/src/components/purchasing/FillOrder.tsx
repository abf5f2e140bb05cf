import { suggestOrder, suggestWithoutVendor } from '@point-sale/till/purchasing/reorder';
import type { Supply } from '@point-sale/till/purchasing/supply';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { notify } from '@/stores/feedback';
import type { OrderForm } from './order-form';
import type { OrderLines } from './useOrderLines';

const OFFER = 'w-full gap-2 border border-rule bg-muted p-3';

/** Adds what the shop needs from the order's vendor, and then offers what it left out. */
export function FillOrder({ form, orderId, lines }: { form: OrderForm; orderId: string; lines: OrderLines }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const { vendorId } = lines;
  const [last, setLast] = useState<{ vendorId: string; others: Supply[]; knowsProducts: boolean }>();
  const filled = last?.vendorId === vendorId ? last : undefined;
  const others = lines.notListed(filled?.others ?? []);

  function add(wanted: readonly Supply[]) {
    const missing = lines.notListed(wanted).length;
    const count = lines.addAll(wanted);
    if (count < missing) notify(t('The order is full. Send it, and fill another with the rest.'));
    else if (count === 0) notify(t('Nothing more is needed.'));
    else notify(t('{{count}} lines added.', { count, defaultValue_one: '1 line added.' }));
  }

  const fill = useAction(async () => {
    if (!vendorId) return form.setError('vendorId', { message: 'Choose a vendor.' });
    form.clearErrors('vendorId');
    const { lines: needed, expectedOn, ...rest } = await suggestOrder(operator, vendorId, orderId);
    setLast({ ...rest, vendorId });
    if (rest.knowsProducts) add(needed);
    if (!form.getValues('expectedOn')) form.setValue('expectedOn', expectedOn);
  });
  const addLow = useAction(async () => add(await suggestWithoutVendor(operator, vendorId)));

  return (
    <>
      <Button
        variant={lines.fields.length === 0 ? 'primary' : 'outline'}
        label={t('Fill order')}
        icon="zap"
        busy={fill.busy}
        onPress={fill.run}
        className="grow self-end"
      />
      {others.length > 0 && (
        <View className={OFFER}>
          <Text variant="small">
            {t('They sell {{count}} more that you need, but buy elsewhere or have on another draft.', {
              count: others.length,
            })}
          </Text>
          <Button variant="outline" label={t('Add them')} onPress={() => add(others)} />
        </View>
      )}
      {filled && !filled.knowsProducts && lines.fields.length === 0 && (
        <View className={OFFER}>
          <Text variant="small">
            {t(
              'This vendor has no products yet. Import their price list, or start from all that is low and has no vendor.',
            )}
          </Text>
          <Button
            variant="outline"
            label={t('Price list')}
            onPress={() => router.push(`/price-lists/${filled.vendorId}`)}
          />
          <Button variant="outline" label={t('Add low stock')} busy={addLow.busy} onPress={addLow.run} />
        </View>
      )}
    </>
  );
}
