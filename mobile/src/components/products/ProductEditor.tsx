import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { saveProduct } from '@point-sale/till/catalog/products';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormScreen } from '@/components/form/Form';
import { ProductPurchasing } from '@/components/purchasing/ProductPurchasing';
import { ProductStock } from '@/components/stock/ProductStock';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { confirm } from '@/stores/feedback';
import { ProductFields } from './ProductFields';
import { useProductForm, type KnownFields } from './useProductForm';

function ArchiveButton({ product: { id, name, archived } }: { product: ProductView }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const question = {
    title: t('Archive {{name}}?', { name }),
    message: t(
      'It leaves checkout and the alerts. Its sales and stock history stay, and you can restore it.',
    ),
    confirmLabel: t('Archive'),
    danger: true,
  };
  const toggle = useAction(async () => {
    if (archived || (await confirm(question))) await saveProduct(operator, { id, archived: !archived });
  });
  return (
    <Button
      variant="outline"
      icon="archive"
      label={archived ? t('Restore') : t('Archive')}
      onPress={toggle.run}
    />
  );
}

export function ProductEditor({ product, known }: { product?: ProductView; known?: KnownFields }) {
  const { t } = useTranslation();
  const form = useProductForm(product, known);
  if (!product) {
    return (
      <FormScreen form={form} back="/products" title={t('New product')}>
        <ProductFields form={form} isNew />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      form={form}
      back="/products"
      width="full"
      title={t('Edit product')}
      actions={<ArchiveButton product={product} />}
    >
      {product.archived && <Banner text={t('This product is archived. Restore it to sell it again.')} />}
      <View className="gap-10 lg:flex-row">
        <View className="gap-6 lg:flex-[3]">
          <ProductFields form={form} isNew={false} />
        </View>
        <View className="gap-8 lg:flex-[2]">
          <ProductStock product={product} />
          <ProductPurchasing productId={product.id} />
        </View>
      </View>
    </FormScreen>
  );
}
