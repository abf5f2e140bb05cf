import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnfinishedImport } from '@/components/catalog-file/UnfinishedImport';
import { TwinCategories } from '@/components/categories/TwinCategories';
import { DuplicateCodes } from '@/components/products/DuplicateCodes';
import { ProductBrowser } from '@/components/products/ProductBrowser';
import { ProductLookup } from '@/components/products/ProductLookup';
import { UnknownCodes } from '@/components/products/UnknownCodes';
import { Screen } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';

export default function Products() {
  const { t } = useTranslation();
  const manages = useShop().can('manageCatalog');
  const [lookedUp, setLookedUp] = useState<string | null>(null);
  const actions = manages && (
    <>
      <Button
        variant="outline"
        label={t('Import / export')}
        onPress={() => router.push('/products/import')}
      />
      <Button icon="plus" label={t('New product')} onPress={() => router.push('/products/create')} />
    </>
  );
  return (
    <Screen fill width="list" title={t('Products')} actions={actions}>
      <ProductBrowser onOpen={manages ? (id) => router.push(`/products/${id}`) : setLookedUp}>
        {manages && <UnfinishedImport />}
        {manages && <DuplicateCodes />}
        {manages && <TwinCategories />}
        {manages && <UnknownCodes />}
      </ProductBrowser>
      {!!lookedUp && <ProductLookup id={lookedUp} onClose={() => setLookedUp(null)} />}
    </Screen>
  );
}
