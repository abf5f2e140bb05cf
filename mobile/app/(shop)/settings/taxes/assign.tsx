import { listProducts, type ProductFilter } from '@point-sale/till/catalog/product-queries';
import { assignRate } from '@point-sale/till/tax/assign';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NoProducts } from '@/components/products/NoProducts';
import { ProductFilters } from '@/components/products/ProductFilters';
import { List } from '@/components/shared/List';
import { Screen } from '@/components/shared/Screen';
import { RateSelect } from '@/components/taxes/RateSelect';
import { useRateText } from '@/components/taxes/useRateText';
import { Button } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/SearchInput';
import { Toggle } from '@/components/ui/Toggle';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { usePagedQuery } from '@/hooks/useTillQuery';
import { confirm, notify } from '@/stores/feedback';

export default function AssignRate() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const text = useRateText();
  const [filter, setFilter] = useState<ProductFilter>({});
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  const [rateId, setRateId] = useState<string | null>(null);
  const products = usePagedQuery(listProducts, filter);
  const reach = text.reach(chosen.size);
  const narrow = (edit: ProductFilter) => setFilter({ ...filter, ...edit });
  const toggle = (id: string, on: boolean) =>
    setChosen(new Set(on ? [...chosen, id] : [...chosen].filter((other) => other !== id)));

  const selectAll = useAction(async () => {
    const matching = await listProducts(operator, { ...filter, limit: Number.MAX_SAFE_INTEGER });
    setChosen(new Set([...chosen, ...matching.map(({ id }) => id)]));
  });
  const assign = useAction(async () => {
    const question = {
      title: t('Change the tax on {{reach}}?', { reach }),
      message: t(
        'This replaces any rate that was chosen for them. Shelf prices and past sales stay as they are.',
      ),
      confirmLabel: t('Change it'),
    };
    if (!(await confirm(question))) return;
    await assignRate(operator, rateId, [...chosen]);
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
        <View className="gap-3 md:flex-row">
          <RateSelect
            hideLabel
            className="md:flex-1"
            label={t('Tax rate')}
            noneLabel={t('Use the default')}
            value={rateId}
            onChange={setRateId}
          />
          <Button
            label={t('Apply to {{reach}}', { reach })}
            disabled={chosen.size === 0}
            busy={assign.busy}
            onPress={assign.run}
          />
        </View>
      }
    >
      <View className="flex-1 gap-3 px-4 pt-4 md:px-6">
        <SearchInput
          label={t('Search products')}
          value={filter.text ?? ''}
          onChangeText={(typed) => narrow({ text: typed })}
        />
        <View>
          <ProductFilters filter={filter} onChange={narrow} />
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
