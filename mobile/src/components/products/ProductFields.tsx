import { listCategories } from '@point-sale/till/catalog/categories';
import { useTranslation } from 'react-i18next';
import {
  FieldRow,
  half,
  NumberField,
  SelectField,
  TextField,
  ToggleField,
  wideHalf,
} from '@/components/form/Fields';
import { PhotoField } from '@/components/photos/PhotoField';
import { ScanButton } from '@/components/scanner/ScanButton';
import { ProductTaxField } from '@/components/taxes/ProductTaxField';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import type { ProductForm } from './useProductForm';

export function ProductFields({ form, isNew }: { form: ProductForm; isNew: boolean }) {
  const { t } = useTranslation();
  const { currency } = useShop().formats;
  const { data: categories = [] } = useTillQuery(listCategories);
  const scan = (
    <ScanButton
      onCode={(code, close) => {
        close();
        form.setValue('barcode', code, { shouldDirty: true, shouldValidate: true });
      }}
    />
  );

  return (
    <>
      <TextField form={form} name="name" label={t('Name')} />
      <FieldRow>
        <TextField
          form={form}
          name="sku"
          label={t('SKU')}
          autoCapitalize="characters"
          autoCorrect={false}
          className={wideHalf}
        />
        <TextField
          form={form}
          name="barcode"
          label={t('Barcode')}
          autoCapitalize="none"
          autoCorrect={false}
          // A keyboard-wedge scanner ends with Enter, which must not save a half-filled form.
          onSubmitEditing={() => form.setFocus('salePrice')}
          trailing={scan}
          className={wideHalf}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          form={form}
          name="salePrice"
          label={t('Price')}
          trailing={currency}
          className={wideHalf}
        />
        <NumberField
          form={form}
          name="unitCost"
          label={t('Cost')}
          hint={isNew ? undefined : t('Deliveries keep this as an average. Typing one restarts it.')}
          trailing={currency}
          className={wideHalf}
        />
      </FieldRow>
      <SelectField
        form={form}
        name="categoryId"
        label={t('Category')}
        options={[
          { value: null, label: t('No category') },
          ...categories.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <ProductTaxField form={form} />
      <FieldRow>
        <TextField
          form={form}
          name="unit"
          label={t('Unit')}
          hint={t('Such as each, kg or box.')}
          autoCapitalize="none"
          className={half}
        />
        {isNew && (
          <NumberField
            form={form}
            name="openingStock"
            label={t('Opening stock')}
            placeholder="0"
            className={half}
          />
        )}
        <NumberField
          form={form}
          name="reorderLevel"
          label={t('Reorder level')}
          hint={t('Stock at or below this is low.')}
          placeholder="0"
          className={half}
        />
      </FieldRow>
      <ToggleField
        form={form}
        name="fractional"
        label={t('Sold by weight or measure')}
        hint={t('Checkout asks how much. Other products are sold whole.')}
      />
      <ToggleField form={form} name="asksPrice" label={t('Ask for the price at each sale')} />
      <PhotoField form={form} name="photo" label={t('Photo')} />
    </>
  );
}
