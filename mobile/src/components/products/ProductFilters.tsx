import type { ProductFilter } from '@point-sale/till/catalog/product-queries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useCategoryChoices } from '@/components/categories/useCategoryChoices';
import { Chip } from '@/components/ui/Chips';
import { OptionSheet } from '@/components/ui/Select';
import { useShop } from '@/hooks/useShop';

interface ProductFiltersProps {
  filter: ProductFilter;
  onChange: (edit: ProductFilter) => void;
}

export function ProductFilters({ filter, onChange }: ProductFiltersProps) {
  const { t } = useTranslation();
  const { can } = useShop();
  const categories = useCategoryChoices(filter.categoryId, () => onChange({ categoryId: null }));
  const [choosing, setChoosing] = useState(false);
  const category = categories.find(({ id }) => id === filter.categoryId);
  const stockChip = (stock: 'low' | 'out', label: string) => (
    <Chip
      role="checkbox"
      label={label}
      selected={filter.stock === stock}
      onPress={() => onChange({ stock: filter.stock === stock ? null : stock, archived: false })}
    />
  );

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2"
      >
        <Chip
          icon="chevron-down"
          label={category?.name ?? t('All categories')}
          selected={!!category}
          onPress={() => setChoosing(true)}
        />
        {stockChip('low', t('Low stock'))}
        {stockChip('out', t('Out of stock'))}
        {can('manageCatalog') && (
          <Chip
            role="checkbox"
            label={t('Archived')}
            selected={filter.archived}
            onPress={() => onChange({ archived: !filter.archived, stock: null })}
          />
        )}
      </ScrollView>
      {choosing && (
        <OptionSheet
          title={t('Category')}
          options={[
            { value: null, label: t('All categories') },
            ...categories.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.categoryId ?? null}
          onChange={(categoryId) => onChange({ categoryId })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
