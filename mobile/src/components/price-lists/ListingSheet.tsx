import * as field from '@point-sale/core/fields';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { NumberFormats } from '@point-sale/core/money/formats';
import type { ProductVendor } from '@point-sale/core/purchasing/listings';
import { saveListing } from '@point-sale/till/purchasing/listings';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FieldRow, half, NumberField, TextField, ToggleField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { textOf } from '@/components/invoices/invoice-form';
import { useCostFollowingPack } from '@/components/purchasing/useCostFollowingPack';
import { useGoodsText } from '@/components/purchasing/useGoodsText';
import { Button } from '@/components/ui/Button';
import { VendorField } from '@/components/vendors/VendorField';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { typedNumber } from '@/lib/typed-numbers';
import { notifyError, removeWithUndo } from '@/stores/feedback';

const schemaOf = (formats: NumberFormats) =>
  z.object({
    vendorId: field.id.nullable(),
    code: field.shortText,
    packSize: typedNumber(formats, 'quantity', field.positiveQuantity),
    packCost: typedNumber(formats, 'cost', field.unitCost, null),
    preferred: z.boolean(),
  });

interface ListingSheetProps {
  title: string;
  productId: string;
  /** Null asks for one. */
  vendorId: string | null;
  /** Left out where the vendor does not sell it yet. */
  terms?: ProductVendor;
  onClose: () => void;
}

/** How one vendor sells one product. */
export function ListingSheet({ title, productId, vendorId, terms, onClose }: ListingSheetProps) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { unitPrice } = useGoodsText();
  const schema = schemaOf(formats);
  const record = {
    vendorId,
    code: terms?.code ?? '',
    packSize: formats.editable('quantity', terms?.packSize ?? ONE_UNIT),
    packCost: textOf(formats, 'cost', terms?.packCost),
    preferred: terms?.chosen ?? false,
  };
  const form = useRecordForm(
    schema,
    { record },
    async (changed, { values: { packSize, packCost, ...values } }) => {
      // A cost is for the pack that was shown beside it.
      const pack = ('packSize' in changed || 'packCost' in changed) && { packSize, packCost };
      await saveListing(operator, { ...changed, ...pack, productId, vendorId: values.vendorId ?? '' });
      onClose();
    },
  );
  const following = useCostFollowingPack(form.getValues, (cost) =>
    form.setValue('packCost', cost, { shouldDirty: true }),
  );
  const { packSize, packCost } = schema.safeParse(useWatch({ control: form.control })).data ?? {};

  function remove({ code, chosen, vendor }: ProductVendor) {
    const pair = { productId, vendorId: vendor.id };
    onClose();
    removeWithUndo(t('Removed {{name}}', { name: title }), {
      remove: () => void saveListing(operator, { ...pair, removed: true }).catch(notifyError),
      undo: () => void saveListing(operator, { ...pair, code, preferred: chosen }).catch(notifyError),
    });
  }

  return (
    <FormSheet {...{ form, title, onClose }}>
      {!vendorId && <VendorField form={form} name="vendorId" />}
      <TextField
        form={form}
        name="code"
        label={t('Vendor’s code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FieldRow>
        <NumberField form={form} name="packSize" label={t('Pack of')} {...following} className={half} />
        <NumberField
          form={form}
          name="packCost"
          label={t('Cost per pack')}
          hint={packSize && packCost ? unitPrice({ packSize, packCost }) : undefined}
          className={half}
        />
      </FieldRow>
      <ToggleField
        form={form}
        name="preferred"
        label={t('Always prefer this vendor')}
        hint={t('Otherwise the last to deliver it is preferred.')}
      />
      {terms && <Button variant="danger" label={t('No longer sold')} onPress={() => remove(terms)} />}
    </FormSheet>
  );
}
