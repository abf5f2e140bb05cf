import type { ProductFilter } from '@point-sale/till/catalog/product-queries';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/shared/EmptyState';
import { Button } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';

const LOOKS_LIKE_A_BARCODE = /^\d{8,14}$/;

export function NoProducts({ filter, onClear }: { filter: ProductFilter; onClear: () => void }) {
  const { t } = useTranslation();
  const manages = useShop().can('manageCatalog');
  const barcode = filter.text?.trim() ?? '';

  if (Object.values(filter).some(Boolean)) {
    return (
      <EmptyState
        icon="search"
        title={t('No products match')}
        message={t('Try other words, or clear the filters.')}
      >
        {manages && LOOKS_LIKE_A_BARCODE.test(barcode) && (
          <Button
            label={t('Add with this barcode')}
            onPress={() => router.push({ pathname: '/products/create', params: { barcode } })}
          />
        )}
        <Button variant="outline" label={t('Clear filters')} onPress={onClear} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="box"
      title={t('No products yet')}
      message={
        manages
          ? t('Add what you sell, one by one or from a spreadsheet.')
          : t('A manager adds the products.')
      }
    >
      {manages && <Button label={t('Add first product')} onPress={() => router.push('/products/create')} />}
      {manages && (
        <Button
          variant="ghost"
          label={t('Import a CSV file')}
          onPress={() => router.push('/products/import')}
        />
      )}
    </EmptyState>
  );
}
