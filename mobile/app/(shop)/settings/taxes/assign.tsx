import { listProductIds, listProducts, type ProductFilter } from '@point-sale/till/catalog/product-queries';
import { assignRate } from '@point-sale/till/tax/assign';
import { listRates } from '@point-sale/till/tax/rates';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoProducts } from '@/components/products/NoProducts';
import { ProductFilters } from '@/components/products/ProductFilters';
import { List } from '@/components/shared/List';
import { Screen } from '@/components/shared/Screen';
import { RateSelect } from '@/components/taxes/RateSelect';
import { usePricePreview } from '@/components/taxes/usePricePreview';
import { useRateText } from '@/components/taxes/useRateText';
import { Button } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/SearchInput';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useAction } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { usePagedQuery, useTillQuery } from '@/hooks/useTillQuery';
import { notify } from '@/stores/feedback';

export default function AssignRate() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const { isFlat } = useLayout();
  const text = useRateText();
  const [filter, setFilter] = useState<ProductFilter>({});
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  // Null is a choice too, "Use the default".
  const [rateId, setRateId] = useState<string | null>();
  const agreesToPrices = usePricePreview();
  const products = usePagedQuery(listProducts, filter);
  const { data: rates = [] } = useTillQuery(listRates);
  const listed = useTillQuery(listProductIds, chosen.size > 0 ? filter : null);
  const ticked = useMemo(() => listed.data?.filter((id) => chosen.has(id)) ?? [], [listed.data, chosen]);
  const hiddenCount = listed.isPlaceholderData ? 0 : chosen.size - ticked.length;
  const reach = text.reach(ticked.length);
  const narrow = (edit: ProductFilter) => setFilter({ ...filter, ...edit });
  const toggle = (id: string, on: boolean) =>
    setChosen(new Set(on ? [...chosen, id] : [...chosen].filter((other) => other !== id)));

  const selectAll = useAction(async () =>
    setChosen(new Set([...chosen, ...(await listProductIds(operator, filter))])),
  );
  const assign = useAction(async () => {
    if (rateId === undefined) return notify(t('Choose the rate to give them.'));
    const rate = rates.find(({ id }) => id === rateId);
    const lead = rate
      ? t('{{reach}} will get {{rate}}.', { reach, rate: text.name(rate) })
      : t('{{reach}} will use the default.', { reach });
    if (!(await agreesToPrices({ products: ticked.map((id) => ({ id, taxRateId: rateId })) }, { lead })))
      return;
    await assignRate(operator, rateId, ticked);
    notify(t('Rate set for {{reach}}.', { reach }));
    setChosen(new Set());
  });

  return (
    <Screen
      title={t('Assign a rate')}
      back="/settings/taxes"
      width="list"
      fill
      actions={
        <>
          {chosen.size > 0 && (
            <Button variant="ghost" label={t('Clear')} onPress={() => setChosen(new Set())} />
          )}
          <Button variant="outline" label={t('Select all')} busy={selectAll.busy} onPress={selectAll.run} />
        </>
      }
      footer={
        <View className="gap-3">
          {hiddenCount > 0 && (
            <Text variant="small" tone="warning" aria-live="polite">
              {t('{{count}} ticked products are hidden by the search, and will be left alone.', {
                count: hiddenCount,
                defaultValue_one: '1 ticked product is hidden by the search, and will be left alone.',
              })}
            </Text>
          )}
          <View className="gap-3 md:flex-row md:items-end">
            <RateSelect
              hideLabel={isFlat}
              className="md:flex-1"
              label={t('Tax rate')}
              noneLabel={t('Use the default')}
              value={rateId}
              onChange={setRateId}
            />
            <Button
              label={t('Apply to {{reach}}', { reach })}
              disabled={ticked.length === 0 || listed.isPlaceholderData}
              busy={assign.busy}
              onPress={assign.run}
            />
          </View>
        </View>
      }
    >
      <View className="flex-1 gap-3 px-4 pt-4 md:px-6">
        <View className={isFlat ? 'flex-row gap-3' : 'gap-3'}>
          <SearchInput
            className={isFlat ? 'w-64' : ''}
            label={t('Search products')}
            value={filter.text ?? ''}
            onChangeText={(typed) => narrow({ text: typed })}
          />
          <View className={isFlat ? 'flex-1' : ''}>
            <ProductFilters filter={filter} onChange={narrow} />
          </View>
        </View>
        <List
          query={products}
          extraData={chosen}
          empty={<NoProducts filter={filter} onClear={() => setFilter({})} />}
          renderRow={({ id, name, categoryName, rate }) => (
            <View className="border-b border-rule py-2">
              <Toggle
                label={name}
                hint={[categoryName, rate ? text.name(rate) : t('No tax')].filter(Boolean).join(' · ')}
                value={chosen.has(id)}
                onChange={(on) => toggle(id, on)}
              />
            </View>
          )}
        />
      </View>
    </Screen>
  );
}
