import { product as rules } from '@point-sale/core/catalog/schemas';
import * as field from '@point-sale/core/fields';
import type { NumberFormats, NumberKind } from '@point-sale/core/money/formats';
import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { blankProduct, saveProduct } from '@point-sale/till/catalog/products';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { goBack } from '@/components/shared/Screen';
import { usePricePreview } from '@/components/taxes/usePricePreview';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { typedNumber } from '@/lib/typed-numbers';
import { notify } from '@/stores/feedback';
import { noteProductCreated } from './created-product';

const formSchema = (formats: NumberFormats) =>
  rules.omit({ id: true, archived: true }).extend({
    barcode: field.shortText.transform((text) => text || null),
    salePrice: typedNumber(formats, 'money', rules.shape.salePrice),
    unitCost: typedNumber(formats, 'cost', field.unitCost, 0),
    reorderLevel: typedNumber(formats, 'quantity', rules.shape.reorderLevel, 0),
    openingStock: typedNumber(formats, 'quantity', field.quantity, 0),
  });

export type ProductForm = ReturnType<typeof useProductForm>;
type Typed = z.input<ReturnType<typeof formSchema>>;

/** What a new product's form starts with. */
export type KnownFields = { barcode?: string; price?: string; categoryId?: string };

function asTyped(formats: NumberFormats, product?: ProductView, known: KnownFields = {}): Typed {
  const { categoryId, asksPrice, taxRateId, unit, fractional, photo } = product ?? blankProduct;
  const text = (kind: NumberKind, value?: number | null) => (value ? formats.editable(kind, value) : '');
  return {
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    barcode: product?.barcode ?? known.barcode ?? '',
    salePrice: product ? formats.editable('money', product.salePrice) : (known.price ?? ''),
    unitCost: text('cost', product?.unitCost),
    reorderLevel: text('quantity', product?.reorderLevel),
    openingStock: '',
    categoryId: known.categoryId ?? categoryId,
    taxRateId,
    asksPrice,
    unit,
    fractional,
    photo,
  };
}

export function useProductForm(product?: ProductView, known?: KnownFields) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const agreesToPrices = usePricePreview();
  const record = asTyped(formats, product, known);

  return useRecordForm(formSchema(formats), { record, isNew: !product }, async (changed, { values }) => {
    if (product && !(await agreesToPrices({ products: [{ ...changed, id: product.id }] }))) return;
    const id = await saveProduct(operator, { ...changed, id: product?.id });
    if (!product) noteProductCreated(id);
    notify(t('{{name}} saved.', { name: values.name }));
    goBack('/products');
  });
}
